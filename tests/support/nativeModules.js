// Stubs the native modules that react-native-maps and the Android pickers require at import.
import { TurboModuleRegistry } from "react-native";

export const androidPicker = { open: jest.fn(), dismiss: jest.fn() };

const STUB_BY_NAME = {
  RNMapsAirModule: {},
  RNCDatePicker: androidPicker,
  RNCTimePicker: androidPicker,
  RNCMaterialDatePicker: androidPicker,
  RNCMaterialTimePicker: androidPicker,
};

const { getEnforcing } = TurboModuleRegistry;
TurboModuleRegistry.getEnforcing = (name) => STUB_BY_NAME[name] ?? getEnforcing(name);
