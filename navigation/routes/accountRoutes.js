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
    privateParams: ['email'],
    getComponent: () =>
      require('../../pages/account/PasswordResetPage').PasswordResetPage,
  },
  // It has the path of DeleteAccount, which therefore opens after sign-in.
  {
    name: 'DeletionSignIn',
    path: 'delete-account',
    continuesAfterSignIn: true,
    getComponent: () =>
      require('../../pages/ownData/deletion/DeletionSignInPage')
        .DeletionSignInPage,
  },
];

export const DELETED_ROUTES = [
  {
    name: 'AccountDeleted',
    path: '',
    getComponent: () =>
      require('../../pages/ownData/deletion/AccountDeletedPage')
        .AccountDeletedPage,
  },
];

export const SUSPENDED_ROUTES = [
  {
    name: 'AccountSuspended',
    path: '',
    getComponent: () =>
      require('../../pages/account/AccountSuspendedPage').AccountSuspendedPage,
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
  {
    name: 'Guidelines',
    path: 'guidelines',
    getComponent: () =>
      require('../../pages/legal/GuidelinesPage').GuidelinesPage,
  },
  {
    name: 'About',
    path: 'about',
    getComponent: () => require('../../pages/about/AboutPage').AboutPage,
  },
  {
    name: 'Licenses',
    path: 'about/licenses',
    getComponent: () => require('../../pages/about/LicensesPage').LicensesPage,
  },
];
