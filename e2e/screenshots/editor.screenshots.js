import {seedOperatorQueues} from '../../dev/seed/sampleOperatorQueues.mjs';
import {
  captureScreen,
  createFeatureCapture,
  createMember,
  test,
} from '../support';
import {getFrame} from '../support/content';
import {
  clickButton,
  DESKTOP_OPTIONS,
  fillFields,
  publishItem,
  saveDraft,
  signInWithRole,
  submitEditorSignIn,
  trackContentChanges,
} from '../support/editor';

let restoreContent;

test.use(DESKTOP_OPTIONS);
test.beforeEach(async ({page}) => {
  restoreContent = await trackContentChanges(page);
});
test.afterEach(() => restoreContent());

const captureWhenVisible = createFeatureCapture('editor');

test('sign-in and refusal', async ({page}) => {
  await page.goto('/editor');
  await captureWhenVisible(page, 'Forgot', 'sign-in');
  await submitEditorSignIn(page, await createMember());
  await captureWhenVisible(page, 'This is for editors', 'no-role');
});

test('the list and the forms', async ({page}) => {
  await signInWithRole(page, 'editor');
  await captureWhenVisible(page, 'A certain place', 'list');
  await page.getByLabel('Search titles').fill('zeppelin');
  await captureWhenVisible(page, 'Nothing matches', 'list-no-match');
  await clickButton(page, 'New devotional');
  await fillFields(page, {Passage: 'Psalm 151'});
  await clickButton(page, 'Publish');
  await captureWhenVisible(page, 'Fill this in', 'errors');
  await page.goto('/editor/devotionals/01-planted-by-the-water');
  await captureWhenVisible(page, 'Blessed is the man', 'devotional');
  await page.goto('/editor/challenges/a-week-of-quiet-prayer');
  await captureWhenVisible(page, 'Daily tasks', 'challenge');
  await page.goto('/editor/themes/prayer');
  await captureWhenVisible(page, 'Suggested habit', 'theme');
  await page.goto('/editor/library/your-first-fast');
  await getFrame(page, 'Your first fast').getByRole('main').waitFor();
  await page
    .getByRole('toolbar')
    .evaluate((element) => element.scrollIntoView({block: 'center'}));
  await captureScreen(page, 'editor/article');
});

test('the calendar and a conflict', async ({page, openDevice}) => {
  await signInWithRole(page, 'editor');
  await clickButton(page, 'Calendar');
  await clickButton(page, 'Next month');
  await page.getByRole('button', {name: / 10, /}).click();
  await fillFields(page, {
    Title: 'Dust and mercy',
    Passage: 'Psalm 103:13-14',
    Text: 'He remembers.',
    'Reflection question': 'What are you carrying?',
  });
  await publishItem(page);
  await clickButton(page, 'Calendar');
  await page.getByRole('button', {name: / 14, /}).click();
  await fillFields(page, {Title: 'Love is patient', Passage: '1 Cor 13:4-7'});
  await saveDraft(page);
  const otherPage = await openDevice();
  await signInWithRole(otherPage, 'editor');
  await otherPage.goto(page.url());
  await fillFields(page, {Title: 'Love takes its time'});
  await fillFields(otherPage, {Passage: '1 Cor 13:4-8'});
  await saveDraft(otherPage);
  await captureWhenVisible(page, 'Compare versions', 'conflict');
  await clickButton(page, 'Compare versions');
  await captureWhenVisible(page, 'Keep mine', 'conflict-comparison');
  await clickButton(page, 'Use theirs');
  await clickButton(page, 'Calendar');
  await captureWhenVisible(page, 'Dust and mercy', 'calendar');
});

test('the queues', async ({page}) => {
  const {author} = await seedOperatorQueues();
  await signInWithRole(page, 'moderator');
  await captureWhenVisible(page, author.handle, 'reports');
  await clickButton(
    page.getByRole('article').filter({hasText: author.handle}),
    'Suspend account',
  );
  await captureWhenVisible(page, 'Suspend this account?', 'suspend');
  await clickButton(page.getByRole('dialog'), 'Suspend account');
  await clickButton(page, 'Suspensions');
  await captureWhenVisible(page, 'Lift suspension', 'suspensions');
  await clickButton(page, 'Inquiries');
  await captureWhenVisible(page, 'Riverbend', 'inquiries');
});
