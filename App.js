import { StatusBar } from "expo-status-bar";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import FlashMessageHost from "./components/common/FlashMessageHost.js";
import OverlayHost from "./components/common/OverlayHost.js";
import { ClockProvider } from "./contexts/ClockContext.js";
import { DependenciesContext } from "./contexts/DependenciesContext.js";
import RootNavigator from "./navigation/RootNavigator.js";
import RecoveryScreen from "./screens/RecoveryScreen.js";

/** @param {{ dependencies: { services: object, adapters: object, configuration: object } }} props */
export default function App({ dependencies }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <ErrorBoundary FallbackComponent={RecoveryScreen}>
          <DependenciesContext value={dependencies}>
            <ClockProvider>
              <RootNavigator />
              <OverlayHost />
              <FlashMessageHost />
            </ClockProvider>
          </DependenciesContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
