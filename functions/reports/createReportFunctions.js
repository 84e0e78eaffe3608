import {z} from 'zod';

import {createCallable} from '../callable/createCallable.js';
import {generatedIdSchema} from '../domain/ids.js';
import {reportDetailsSchema} from '../domain/reports.js';
import {createReport} from './createReport.js';
import {listGroupReports} from './listGroupReports.js';
import {reportTargetSchema} from './reportKinds.js';
import {REPORT_ACTIONS, resolveReport} from './resolveReport.js';

export function createReportFunctions(dependencies) {
  return {
    createReport: createCallable({
      schema: reportDetailsSchema.extend({target: reportTargetSchema}),
      handler: createReport,
      dependencies,
    }),
    listGroupReports: createCallable({
      schema: z.object({groupId: generatedIdSchema}),
      handler: listGroupReports,
      dependencies,
    }),
    resolveReport: createCallable({
      schema: z.object({
        reportId: z.hash('sha256'),
        action: z.enum(Object.keys(REPORT_ACTIONS)),
      }),
      handler: resolveReport,
      dependencies,
    }),
  };
}
