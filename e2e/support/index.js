export {expect} from '@playwright/test';
export {adminAuth, adminFirestore} from '../../dev/seed/admin.mjs';
export {writeRecords} from '../../dev/seed/documents.mjs';
export {createMember} from '../../dev/seed/members.mjs';
export {captureScreen, createFeatureCapture} from './captureScreen';
export {test} from './fixtures';
export {goOffline, goOnline} from './network';
export {signIn, signInAt} from './signIn';
export {waitForStoredText} from './storage';
