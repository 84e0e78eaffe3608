import {createCallable} from './createCallable.js';
import {createRefusal} from './refusal.js';

/** Like `createCallable`, but also refuses a caller whose token lacks the custom claim `role`. */
export function createStaffCallable({role, handler, ...options}) {
  return createCallable({
    ...options,
    handler(request) {
      if (request.claims[role] !== true) {
        throw createRefusal({
          code: 'permission-denied',
          reason: 'staff-role-required',
          message: `user ${request.userId} lacks the claim ${role}`,
        });
      }
      return handler(request);
    },
  });
}
