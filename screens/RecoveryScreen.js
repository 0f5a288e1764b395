import Backdrop from "../components/common/Backdrop.js";
import Button from "../components/common/Button.js";
import EmptyState from "../components/common/EmptyState.js";
import { discardOfflineCopy } from "../stores/offlineCopy.js";
import { hideOverlay } from "../stores/overlayStore.js";

/** Replaces the app after a render error. */
export default function RecoveryScreen({ resetErrorBoundary }) {
  function handleRestart() {
    hideOverlay();
    resetErrorBoundary();
  }

  async function handleClearAndRestart() {
    await discardOfflineCopy();
    handleRestart();
  }

  return (
    <Backdrop>
      <EmptyState
        title="Something went wrong"
        message="Your games and your rank are safe. Restart to carry on."
      >
        <Button label="Restart Rimside" icon="refresh" isCompact onPress={handleRestart} />
        <Button
          label="Clear saved data and restart"
          variant="link"
          onPress={handleClearAndRestart}
        />
      </EmptyState>
    </Backdrop>
  );
}
