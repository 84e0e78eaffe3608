import {unavailableGoogleSignIn} from '../unavailableGoogleSignIn';

const AUTHORIZATION_URL = 'https://accounts.google.com/o/oauth2/v2/auth';
const REDIRECT_PATH = '/google-sign-in.html';
const CLOSE_POLL_INTERVAL_MS = 500;

/** Resolves with the parameters that `popup` posts, or with null once it is closed. */
function waitForResponse(popup) {
  return new Promise((resolve) => {
    const timer = setInterval(() => {
      if (popup.closed) {
        finishWaiting(null);
      }
    }, CLOSE_POLL_INTERVAL_MS);

    function finishWaiting(response) {
      clearInterval(timer);
      window.removeEventListener('message', handleMessage);
      popup.close();
      resolve(response);
    }

    function handleMessage({source, origin, data}) {
      if (source === popup && origin === window.location.origin) {
        finishWaiting(new URLSearchParams(data.googleResponse));
      }
    }

    window.addEventListener('message', handleMessage);
  });
}

/** Returns the Google sign-in service, which runs OpenID Connect in a popup. */
export function createGoogleSignIn(clientId) {
  if (!clientId) {
    return unavailableGoogleSignIn;
  }

  return {
    isAvailable: true,

    /** Resolves with a Google ID token, or with null when the user cancels. */
    async getIdToken() {
      const state = window.crypto.randomUUID();
      const query = new URLSearchParams({
        client_id: clientId,
        redirect_uri: window.location.origin + REDIRECT_PATH,
        response_type: 'id_token',
        scope: 'openid email profile',
        prompt: 'select_account',
        nonce: window.crypto.randomUUID(),
        state,
      });
      const popup = window.open(
        `${AUTHORIZATION_URL}?${query}`,
        '_blank',
        'popup,width=500,height=640',
      );
      if (!popup) {
        throw new Error('window.open returned null; the popup is blocked');
      }

      const response = await waitForResponse(popup);
      if (!response || response.get('error') === 'access_denied') {
        return null;
      }
      if (response.get('state') !== state) {
        throw new Error('The response state differs from the request state');
      }
      if (!response.has('id_token')) {
        throw new Error(
          `The response has no id_token; error is ${response.get('error')}`,
        );
      }
      return response.get('id_token');
    },

    // The app keeps no Google session in a browser.
    async signOut() {},
  };
}
