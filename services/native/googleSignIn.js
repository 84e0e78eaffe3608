import {
  GoogleSignin,
  isCancelledResponse,
} from '@react-native-google-signin/google-signin';
import {Platform} from 'react-native';

import {unavailableGoogleSignIn} from '../unavailableGoogleSignIn';

/** Returns the Google sign-in service. Android needs `webClientId`; iOS needs both IDs. */
export function createGoogleSignIn({webClientId, iosClientId}) {
  if (!webClientId || (Platform.OS === 'ios' && !iosClientId)) {
    return unavailableGoogleSignIn;
  }

  GoogleSignin.configure({webClientId, iosClientId});

  return {
    isAvailable: true,

    /** Resolves with a Google ID token, or with null when the user cancels. */
    async getIdToken() {
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (isCancelledResponse(response)) {
        return null;
      }
      if (!response.data.idToken) {
        throw new Error(
          'GoogleSignin.signIn returned no idToken; webClientId must identify an OAuth client of type Web',
        );
      }
      return response.data.idToken;
    },

    async signOut() {
      await GoogleSignin.signOut();
    },
  };
}
