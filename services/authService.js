import {
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from "firebase/auth";

export function createAuthService({ auth, callFunction }) {
  function signInWithProvider(providerId, tokens) {
    return signInWithCredential(auth, new OAuthProvider(providerId).credential(tokens));
  }

  return {
    subscribeToUserId: (onChange) =>
      onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null)),

    getEmail: () => auth.currentUser?.email ?? null,

    usesAppleSignIn: () =>
      auth.currentUser.providerData.some(({ providerId }) => providerId === "apple.com"),

    requestCode: (email) => callFunction("requestCode", { email }),

    async signInWithCode(email, code) {
      const { token } = await callFunction("verifyCode", { email, code });
      await signInWithCustomToken(auth, token);
    },

    /** @param {{ code: string, codeVerifier: string, nonce: string }} authorization */
    async signInWithGoogle(authorization) {
      const { idToken } = await callFunction("exchangeGoogleCode", authorization);
      await signInWithProvider("google.com", { idToken });
    },

    signInWithApple: ({ idToken, rawNonce }) =>
      signInWithProvider("apple.com", { idToken, rawNonce }),

    signOut: () => signOut(auth),

    deleteAccount: (appleAuthorizationCode) =>
      callFunction("deleteAccount", { appleAuthorizationCode }),
  };
}
