import {
  getEffectivePlan,
  getPlanLimits,
} from '@streamside/functions/domain/plans';

import {useServices} from '../services/ServicesContext';
import {useClockValue} from '../services/useClockValue';
import {useMyGroups} from './groups';
import {useUser} from './users';

/** Returns the member's `{plan, limits, hostedGroupCount}`, and renders again when the plan expires. */
export function usePlanUsage() {
  const {clock} = useServices();
  const {data: user} = useUser();
  const {data: groups = []} = useMyGroups();
  return {
    plan: useClockValue((now) => getEffectivePlan(user, now)),
    limits: getPlanLimits(user, clock.getNow()),
    hostedGroupCount: groups.filter(({role}) => role === 'host').length,
  };
}
