function requireVariable(name, value) {
  if (!value) {
    throw new Error(
      `Environment variable ${name} is not set; see .env.example`,
    );
  }
  return value;
}

/**
 * Returns the release configuration, or throws with the name of a missing
 * variable. Metro inlines only the literal form `process.env.EXPO_PUBLIC_…`,
 * so a variable cannot be looked up by its name.
 */
export function readConfiguration() {
  return {
    firebaseConfig: {
      apiKey: requireVariable(
        'EXPO_PUBLIC_FIREBASE_API_KEY',
        process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      ),
      projectId: requireVariable(
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
      appId: requireVariable(
        'EXPO_PUBLIC_FIREBASE_APP_ID',
        process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
      ),
    },
    supportEmail: requireVariable(
      'EXPO_PUBLIC_SUPPORT_EMAIL',
      process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
    ),
    googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    mapboxAccessToken: process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN,
  };
}
