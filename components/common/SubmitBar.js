import BottomBar from "./BottomBar.js";
import Button from "./Button.js";

/** A bottom bar with one button, which runs `action` from `useAction`. */
export default function SubmitBar({
  action,
  hint,
  offlineHint = "Reconnect to continue.",
  ...buttonProps
}) {
  return (
    <BottomBar hint={hint} offlineHint={offlineHint}>
      <Button requiresNetwork onPress={action.run} isPending={action.isPending} {...buttonProps} />
    </BottomBar>
  );
}
