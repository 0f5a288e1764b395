import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { showConfirmation } from "../components/common/ConfirmationDialog.js";

/**
 * Asks before leaving the screen discards what the player entered in `form`.
 * Returns a function that lets the screen close without asking, as after a save.
 */
export function useDiscardGuard(form) {
  const navigation = useNavigation();
  const isExitAllowedRef = useRef(false);

  usePreventRemove(form.formState.isDirty, ({ data }) => {
    const exitScreen = () => navigation.dispatch(data.action);
    if (isExitAllowedRef.current) {
      exitScreen();
      return;
    }
    showConfirmation({
      icon: "trash-outline",
      title: "Discard changes?",
      message: "What you entered won't be saved.",
      cancelLabel: "Keep editing",
      confirmLabel: "Discard",
      isDestructive: true,
      onConfirm: exitScreen,
    });
  });

  return function allowExit() {
    isExitAllowedRef.current = true;
  };
}
