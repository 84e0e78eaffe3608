import {z} from 'zod';

import {createStaffCallable} from '../callable/createStaffCallable.js';
import {compoundIdSchema, documentIdSchema} from '../domain/ids.js';
import {listInquiries, markInquiry} from './inquiries.js';
import {
  listOperatorReports,
  OPERATOR_ACTIONS,
  resolveOperatorReport,
} from './operatorReports.js';
import {liftSuspension, listSuspensions} from './suspensions.js';

export function createModerationFunctions(dependencies) {
  const createModeratorCallable = (handler, inputFields = {}) =>
    createStaffCallable({
      role: 'moderator',
      schema: z.object(inputFields),
      handler,
      dependencies,
    });

  return {
    listOperatorReports: createModeratorCallable(listOperatorReports),
    resolveOperatorReport: createModeratorCallable(resolveOperatorReport, {
      reportId: z.hash('sha256'),
      action: z.enum(OPERATOR_ACTIONS),
    }),
    listSuspensions: createModeratorCallable(listSuspensions),
    liftSuspension: createModeratorCallable(liftSuspension, {
      memberId: documentIdSchema,
    }),
    listInquiries: createModeratorCallable(listInquiries),
    markInquiry: createModeratorCallable(markInquiry, {
      inquiryId: compoundIdSchema,
      isHandled: z.boolean(),
    }),
  };
}
