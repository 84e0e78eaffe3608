import {FieldValue} from 'firebase-admin/firestore';
import {createPlanFields} from '../../functions/billing/planFields.js';
import {getPlanLimits} from '../../functions/domain/plans.js';

const LIMIT_FIELDS = {
  groups: 'groupCount',
  members: 'memberCount',
  'assistant-requests': 'assistantRequestCount',
};

/** Converts command-line options, such as `{members: '1,200'}`, to a user's `limits`. */
export function parseLimits(options) {
  return Object.fromEntries(
    Object.entries(options).map(([option, text]) => {
      if (!/^[1-9]\d*(,\d{3})*$/.test(text)) {
        throw new RangeError(
          `--${option} must be a positive integer, received "${text}"`,
        );
      }
      return [LIMIT_FIELDS[option], Number(text.replaceAll(',', ''))];
    }),
  );
}

function updatePlan({firestore, userId, now}, getChanges) {
  const reference = firestore.doc(`users/${userId}`);
  return firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(reference)).data();
    if (!user) {
      throw new Error(`Document ${reference.path} does not exist`);
    }
    const {isOrganization, limits} = getChanges(user);
    const fields = {
      ...createPlanFields({
        subscription: user.subscription,
        isOrganization,
        now,
      }),
      limits,
    };
    transaction.update(reference, fields);
    return {plan: fields.plan, limits: getPlanLimits(fields, now)};
  });
}

/** Grants the Organization plan; a limit absent from `limits` is unchanged. Resolves `{plan, limits}`. */
export function setOrganizationLimits({limits, ...context}) {
  return updatePlan(context, (user) => ({
    isOrganization: true,
    limits: {...user.limits, ...limits},
  }));
}

/** Returns the account to the plan of its subscription, if any. Resolves `{plan, limits}`. */
export function endOrganizationPlan(context) {
  return updatePlan(context, () => ({
    isOrganization: false,
    limits: FieldValue.delete(),
  }));
}
