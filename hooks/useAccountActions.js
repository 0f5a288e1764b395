import { hideMessage } from "react-native-flash-message";
import { showConfirmation } from "../components/common/ConfirmationDialog.js";
import { useAdapters, useServices } from "../contexts/DependenciesContext.js";
import { SECOND_MS } from "../functions/domain/durations.js";
import { showSuccess } from "../utils/flashMessages.js";
import { waitForSettlement } from "../utils/promises.js";
import { useAction } from "./useAction.js";

// Offline, a Firestore write never settles, and signing out must still work.
const UNREGISTER_TIMEOUT_MS = 3 * SECOND_MS;

/** Returns the Google and Apple sign-in actions. Cancelling at the provider is not an error. */
export function useProviderSignIn() {
  const { oauth } = useAdapters();
  const { authService } = useServices();
  return {
    googleAction: useAction(async () => {
      const authorization = await oauth.authorizeWithGoogle();
      if (authorization) await authService.signInWithGoogle(authorization);
    }),
    appleAction: useAction(async () => {
      const authorization = await oauth.authorizeWithApple();
      if (authorization) await authService.signInWithApple(authorization);
    }),
  };
}

export function useSignOut() {
  const { authService, pushService } = useServices();
  return async function signOut() {
    await waitForSettlement(pushService.unregister(), UNREGISTER_TIMEOUT_MS);
    hideMessage();
    await authService.signOut();
  };
}

/** Returns a function that explains what deletion does, and deletes the account if confirmed. */
export function useDeleteAccountConfirmation() {
  const { oauth } = useAdapters();
  const { authService } = useServices();
  const deleteAction = useAction(async () => {
    // Apple requires revoking its token, which takes a new authorization code.
    const authorization = authService.usesAppleSignIn()
      ? await oauth.authorizeWithApple()
      : { code: null };
    if (!authorization) return;
    await authService.deleteAccount(authorization.code);
    await authService.signOut();
    showSuccess("Your account was deleted");
  });

  return () =>
    showConfirmation({
      icon: "trash-outline",
      title: "Delete your account?",
      message:
        'You lose your name, photo, rank and follows for good. Games you organise are cancelled and you leave the others. Past games show you as "Former player".',
      cancelLabel: "Keep it",
      confirmLabel: "Delete",
      isDestructive: true,
      onConfirm: deleteAction.run,
    });
}
