import {createPlanFields} from '../../functions/billing/planFields.js';
import {HOST_PRODUCT_IDS} from '../../functions/domain/billing.js';
import {writePlan} from './groups.mjs';
import {createMember} from './members.mjs';

/** Creates a member with a yearly App Store subscription. `fields` include its `expiresAt`. */
export async function createSubscriber({now = Date.now(), ...fields}) {
  const member = await createMember({profile: true});
  const subscription = {
    store: 'appStore',
    productId: HOST_PRODUCT_IDS.yearly,
    status: 'active',
    willRenew: true,
    ...fields,
  };
  await writePlan({
    userId: member.uid,
    ...createPlanFields({subscription, now}),
  });
  return member;
}
