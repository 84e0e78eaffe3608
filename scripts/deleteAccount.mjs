import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {deleteSuspendedAccount} from './accounts/deleteSuspendedAccount.mjs';
import {findAccount} from './accounts/findAccount.mjs';
import {runScript} from './support/processes.mjs';

const USAGE = 'Usage: npm run account:delete -- <project ID> <email>';

await runScript(async (args) => {
  if (args.length !== 2) {
    throw new Error(USAGE);
  }
  const [projectId, email] = args;
  const app = initializeApp({projectId});
  const auth = getAuth(app);
  const {uid: userId} = await findAccount(auth, email);
  await deleteSuspendedAccount({
    firestore: getFirestore(app),
    auth,
    userId,
    now: Date.now(),
  });
  console.log(`${email} (${userId}): deletion started.`);
});
