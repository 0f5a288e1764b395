import FakeDateTimePicker from "./FakeDateTimePicker.js";
import { FakeMapMarker, FakeMapView } from "./FakeMap.js";
import { createFakeNetwork } from "./fakeNetwork.js";
import { fakeShareSheet } from "./fakeShareSheet.js";

/** Returns the stand-in adapters that the browser preview and the screen tests share. */
export function createStandIns() {
  return {
    DateTimePicker: FakeDateTimePicker,
    MapMarker: FakeMapMarker,
    MapView: FakeMapView,
    haptics: { playSuccess() {}, playSelection() {} },
    network: createFakeNetwork(),
    shareSheet: fakeShareSheet,
  };
}
