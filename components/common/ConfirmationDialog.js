import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { hideOverlay, showOverlay, useOverlayStore } from "../../stores/overlayStore.js";
import { layout } from "../../styles/layout.js";
import { spacing } from "../../styles/theme.js";
import AppText from "./AppText.js";
import Button from "./Button.js";
import IconDisc from "./IconDisc.js";
import { Dialog } from "./OverlayPanels.js";

/** Asks a question. The dialog shows progress until `onConfirm`, which must not reject, settles. */
export function showConfirmation(props) {
  Keyboard.dismiss();
  showOverlay(<ConfirmationDialog key={props.title} {...props} />);
}

function ConfirmationDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = "Not now",
  isDestructive = false,
  onConfirm,
}) {
  const [isPending, setIsPending] = useState(false);

  async function handleConfirm() {
    const { element } = useOverlayStore.getState();
    setIsPending(true);
    await onConfirm();
    // During a slow call the player may have dismissed this dialog and opened another.
    if (useOverlayStore.getState().element === element) hideOverlay();
  }

  return (
    <Dialog>
      <View style={[layout.center, layout.tightColumn]}>
        <IconDisc icon={icon} color={isDestructive ? "dangerText" : "accent"} />
        <AppText variant="heading" role="heading" style={layout.centerText}>
          {title}
        </AppText>
        <AppText color="secondary" style={layout.centerText}>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button
          label={cancelLabel}
          variant="secondary"
          isDisabled={isPending}
          onPress={hideOverlay}
          style={layout.fill}
        />
        <Button
          label={confirmLabel}
          variant={isDestructive ? "danger" : "primary"}
          isPending={isPending}
          onPress={handleConfirm}
          style={layout.fill}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: spacing.small, marginTop: spacing.small },
});
