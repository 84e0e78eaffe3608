/** The Google sign-in service of a platform that has no OAuth client ID. */
export const unavailableGoogleSignIn = {
  isAvailable: false,

  async getIdToken() {
    throw new Error('googleSignIn.getIdToken requires isAvailable to be true');
  },

  async signOut() {},
};
