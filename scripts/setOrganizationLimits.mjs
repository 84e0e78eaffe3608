import {parseArgs} from 'node:util';
import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {findAccount} from './accounts/findAccount.mjs';
import {
  endOrganizationPlan,
  parseLimits,
  setOrganizationLimits,
} from './accounts/organizationPlan.mjs';
import {runScript} from './support/processes.mjs';

const USAGE = `Usage: npm run organization:set-limits -- <project ID> <email> <options>
  One or more of --groups <count>, --members <count>, --assistant-requests <count>; or --end`;

const OPTIONS = {
  groups: {type: 'string'},
  members: {type: 'string'},
  'assistant-requests': {type: 'string'},
  end: {type: 'boolean', default: false},
};

await runScript(async (args) => {
  const {positionals, values} = parseArgs({
    args,
    options: OPTIONS,
    allowPositionals: true,
  });
  const {end: isEnding, ...limitOptions} = values;
  const limits = parseLimits(limitOptions);
  const hasLimits = Object.keys(limits).length > 0;
  const hasOneAction = isEnding !== hasLimits;
  if (positionals.length !== 2 || !hasOneAction) {
    throw new Error(USAGE);
  }
  const [projectId, email] = positionals;
  const app = initializeApp({projectId});
  const {uid: userId} = await findAccount(getAuth(app), email);
  const context = {firestore: getFirestore(app), userId, now: Date.now()};
  const result = isEnding
    ? await endOrganizationPlan(context)
    : await setOrganizationLimits({...context, limits});
  const {groupCount, memberCount, assistantRequestCount} = result.limits;
  console.log(
    `${email} (${userId}): plan ${result.plan}, groups ${groupCount}, members per group ${memberCount}, assistant requests per day ${assistantRequestCount}.`,
  );
});
