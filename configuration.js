// Expo inlines a variable only where its full name follows `process.env.`.
const variables = {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_WEB_ORIGIN: process.env.EXPO_PUBLIC_WEB_ORIGIN,
  EXPO_PUBLIC_CONTACT_EMAIL: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
  EXPO_PUBLIC_GOOGLE_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
  EXPO_PUBLIC_APPLE_CLIENT_ID: process.env.EXPO_PUBLIC_APPLE_CLIENT_ID,
  // app.config.js passes these two to the native Maps SDKs, which crash without a key.
  EXPO_PUBLIC_ANDROID_MAPS_API_KEY: process.env.EXPO_PUBLIC_ANDROID_MAPS_API_KEY,
  EXPO_PUBLIC_IOS_MAPS_API_KEY: process.env.EXPO_PUBLIC_IOS_MAPS_API_KEY,
};

export const missingVariableNames = Object.keys(variables).filter((name) => !variables[name]);

export const configuration = {
  firebaseOptions: {
    apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  },
  webOrigin: variables.EXPO_PUBLIC_WEB_ORIGIN,
  contactEmail: variables.EXPO_PUBLIC_CONTACT_EMAIL,
  googleClientId: variables.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
  googleAuthorizationUrl: "https://accounts.google.com/o/oauth2/v2/auth",
  appleClientId: variables.EXPO_PUBLIC_APPLE_CLIENT_ID,
  appleAuthorizationUrl: "https://appleid.apple.com/auth/authorize",
};
