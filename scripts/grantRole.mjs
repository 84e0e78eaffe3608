import {parseArgs} from 'node:util';
import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {findAccount} from './accounts/findAccount.mjs';
import {ROLES, setRole} from './accounts/setRole.mjs';
import {runScript} from './support/processes.mjs';

const USAGE = `Usage: npm run role:grant -- <project ID> <email> <${ROLES.join('|')}> [--revoke]`;

await runScript(async (args) => {
  const {positionals, values} = parseArgs({
    args,
    options: {revoke: {type: 'boolean'}},
    allowPositionals: true,
  });
  if (positionals.length !== 3) {
    throw new Error(USAGE);
  }
  const [projectId, email, role] = positionals;
  const auth = getAuth(initializeApp({projectId}));
  const account = await findAccount(auth, email);
  await setRole({auth, account, role, isGranted: !values.revoke});
  console.log(
    `${email} (${account.uid}): role ${role} ${values.revoke ? 'revoked' : 'granted'}, effective at the next sign-in or within an hour.`,
  );
});
