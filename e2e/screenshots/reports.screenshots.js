import {seedSampleReport} from '../../dev/seed/sampleReports.mjs';
import {createFeatureCapture, signIn, test} from '../support';
import {tapButton} from '../support/account';
import {createReportGroup} from '../support/reports';

const captureWhenVisible = createFeatureCapture('reports');

test('reporting and the queue', async ({page}) => {
  const {groupId, host, reporter, author} = await createReportGroup();
  await seedSampleReport({
    groupId,
    authorId: author.uid,
    reporterId: reporter.uid,
  });
  await signIn(page, host);
  await page.goto(`/groups/${groupId}/reports`);
  await captureWhenVisible(page, 'Peter Novak', 'queue');
  await tapButton(page, 'Remove');
  await captureWhenVisible(page, 'Remove this from the group?', 'removal');
  await tapButton(page.getByRole('dialog'), 'Remove');
  await captureWhenVisible(page, 'Nothing to review', 'queue-empty');
  await page.goto(`/profiles/${author.uid}`);
  await page.getByTestId('reportAction').tap();
  await page.getByTestId('report.reason.danger').tap();
  await captureWhenVisible(page, 'emergency number', 'sheet');
});
