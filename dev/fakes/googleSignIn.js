/** The Auth emulator accepts the claims of an ID token as unsigned JSON. */
export function createFakeGoogleSignIn({
  email = 'google-member@example.com',
  name = 'Grace Okafor',
} = {}) {
  return {
    isAvailable: true,
    getIdToken: async () =>
      JSON.stringify({sub: email, email, email_verified: true, name}),
    signOut: async () => {},
  };
}
