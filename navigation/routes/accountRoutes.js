export const SIGNED_OUT_ROUTES = [
  {
    name: 'Welcome',
    path: '',
    getComponent: () => require('../../pages/account/WelcomePage').WelcomePage,
  },
  {
    name: 'SignUp',
    path: 'sign-up',
    getComponent: () => require('../../pages/account/SignUpPage').SignUpPage,
  },
  {
    name: 'SignIn',
    path: 'sign-in',
    getComponent: () => require('../../pages/account/SignInPage').SignInPage,
  },
  {
    name: 'PasswordReset',
    path: 'reset-password',
    getComponent: () =>
      require('../../pages/account/PasswordResetPage').PasswordResetPage,
  },
];

export const FIRST_RUN_ROUTES = [
  {
    name: 'FirstRun',
    path: '',
    getComponent: () =>
      require('../../pages/onboarding/FirstRunPage').FirstRunPage,
  },
];

export const LEGAL_ROUTES = [
  {
    name: 'Terms',
    path: 'terms',
    getComponent: () => require('../../pages/legal/TermsPage').TermsPage,
  },
  {
    name: 'Privacy',
    path: 'privacy',
    getComponent: () => require('../../pages/legal/PrivacyPage').PrivacyPage,
  },
];
