import {seedOperatorQueues} from '../dev/seed/sampleOperatorQueues.mjs';
import {createMember, expect, signIn, test} from './support';
import {fillCredentials, tapButton} from './support/account';
import {getFrame} from './support/content';
import {
  clickButton,
  confirmAction,
  DESKTOP_OPTIONS,
  fillFields,
  getButton,
  getField,
  PHONE_VIEWPORT,
  publishItem,
  saveDraft,
  signInWithRole,
  submitEditorSignIn,
  trackContentChanges,
} from './support/editor';
import {navigateInApp} from './support/routes';

const DEVOTIONAL_FIELDS = {
  Passage: 'ps 23:1-3',
  Text: 'The shepherd sets the pace.',
  'Reflection question': 'Where could you slow down?',
};

test.use(DESKTOP_OPTIONS);

async function openMemberPhone(openDevice, {now, records} = {}) {
  const phone = await openDevice({viewport: PHONE_VIEWPORT, now});
  await signIn(phone, await createMember({records}));
  return phone;
}

/** Returns the path at which members read the item that `page` edits. */
function getMemberPath(page) {
  return new URL(page.url()).pathname.replace('/editor', '');
}

test('a member without a role is refused', async ({page}) => {
  await submitEditorSignIn(page, await createMember());

  await expect(page.getByText('This is for editors')).toBeVisible();
  await expect(page.getByRole('navigation')).toBeHidden();
});

test.describe('an editor', () => {
  let restoreContent;

  test.beforeEach(async ({page}) => {
    restoreContent = await trackContentChanges(page);
    await signInWithRole(page, 'editor');
  });
  test.afterEach(() => restoreContent());

  test('publishes a devotional, which a member receives on its date', async ({
    page,
    openDevice,
  }) => {
    await clickButton(page, 'New devotional');
    await fillFields(page, {
      Title: 'An unhurried shepherd',
      ...DEVOTIONAL_FIELDS,
    });
    await page.getByTestId('contentForm.date').fill('2025-05-06');
    await publishItem(page);

    const phone = await openMemberPhone(openDevice, {
      now: Date.parse('2025-05-06T15:00:00Z'),
    });

    await expect(phone.getByText('An unhurried shepherd')).toBeVisible();
    await expect(phone.getByText('Psalm 23:1–3')).toBeVisible();
  });

  test('publishes a challenge, and edits it without affecting a member who joined', async ({
    page,
    openDevice,
  }) => {
    await clickButton(page, 'Challenges');
    await clickButton(page, 'New challenge');
    await clickButton(page, 'Add a day');
    await fillFields(page, {
      Title: 'Two letters',
      Summary: 'Write twice.',
      'Day 1': 'Write to a friend',
      'Day 2': 'Write to a teacher',
    });
    // A parallel test counts the challenges of the default discipline, prayer.
    await page.getByRole('radio', {name: 'Serving'}).click();
    await publishItem(page);
    const phone = await openMemberPhone(openDevice);
    await navigateInApp(phone, getMemberPath(page));
    await phone.getByRole('button', {name: /^Join/}).tap();
    await phone
      .getByText('0 of 2 days done')
      .first()
      .waitFor({state: 'attached'});

    await confirmAction(page, 'Remove day 2');
    await fillFields(page, {Summary: 'Write once.'});
    await publishItem(page);

    await expect(phone.getByText('Write once.')).toBeVisible();
    await expect(phone.getByText('Write to a teacher')).toBeVisible();
  });

  test('publishes an article, which a member has until it is unpublished', async ({
    page,
    openDevice,
  }) => {
    await clickButton(page, 'Library');
    await clickButton(page, 'New library item');
    await fillFields(page, {
      Title: 'Walking prayers',
      Summary: 'Pray on foot.',
    });
    await page
      .getByRole('group', {name: 'Text'})
      .locator('[contenteditable=true]')
      .fill('Start at your own door.');
    await publishItem(page);
    const phone = await openMemberPhone(openDevice);
    await navigateInApp(phone, getMemberPath(page));
    await expect(
      getFrame(phone, 'Walking prayers').getByText('Start at your own door.'),
    ).toBeVisible();

    await confirmAction(page, 'Unpublish');

    await expect(phone.getByTestId('libraryItem.page')).toBeHidden();
  });

  test('publishes a Theme, which a member sees on their result', async ({
    page,
    openDevice,
  }) => {
    await page.goto('/editor/themes/worship');
    await fillFields(page, {Summary: 'Begin with one line of praise.'});
    await publishItem(page);
    const scores = {
      prayer: 50,
      bible: 50,
      journaling: 50,
      serving: 50,
      fasting: 50,
      worship: 50,
    };
    const result = {
      id: 'result1',
      answers: Array(24).fill(3),
      scores,
      themeId: 'worship',
      takenAt: Date.now(),
    };

    const phone = await openMemberPhone(openDevice, {
      records: {snapshotResults: [result]},
    });
    await navigateInApp(phone, '/snapshot/results/result1');

    await expect(phone.getByTestId('snapshotResult.theme')).toContainText(
      'Begin with one line of praise.',
    );
  });

  test('sees a reference checked and previewed while typing', async ({
    page,
  }) => {
    await clickButton(page, 'New devotional');

    await fillFields(page, {Passage: 'John 11:99'});
    await expect(page.getByRole('alert')).toContainText('Enter one passage');
    await fillFields(page, {Passage: 'John 11:35'});

    await expect(
      page.getByRole('region', {name: 'Member’s view'}),
    ).toContainText('Jesus wept');
  });

  test('keeps unsaved work after a reload', async ({page}) => {
    await clickButton(page, 'New devotional');
    await fillFields(page, {Title: 'Half a thought'});
    await expect(
      page.getByRole('region', {name: 'Member’s view'}),
    ).toContainText('Half a thought');

    await page.reload();

    await expect(getField(page, 'Title')).toHaveValue('Half a thought');
  });

  test('keeps unsaved work when a second tab follows another editor', async ({
    page,
    openDevice,
  }) => {
    await clickButton(page, 'New devotional');
    await fillFields(page, {Title: 'Original'});
    await saveDraft(page);
    const secondTab = await page.context().newPage();
    await secondTab.goto(page.url());
    await expect(getField(secondTab, 'Title')).toHaveValue('Original');
    const otherPage = await openDevice();
    await signInWithRole(otherPage, 'editor');
    await otherPage.goto(page.url());
    await fillFields(page, {Title: 'Half a thought'});

    await fillFields(otherPage, {Title: 'Second editor'});
    await saveDraft(otherPage);
    await expect(getField(secondTab, 'Title')).toHaveValue('Second editor');
    await page.reload();

    await expect(getField(page, 'Title')).toHaveValue('Half a thought');
  });

  test('restores the unsaved work of each tab after its reload', async ({
    page,
  }) => {
    await clickButton(page, 'New devotional');
    await fillFields(page, {Title: 'First tab'});
    const secondTab = await page.context().newPage();
    await secondTab.goto(page.url());
    await fillFields(secondTab, {Title: 'Second tab'});

    await page.reload();
    await expect(getField(page, 'Title')).toHaveValue('First tab');
    await secondTab.reload();
    await expect(getField(secondTab, 'Title')).toHaveValue('Second tab');
  });

  test('duplicates a draft and deletes the copy', async ({page}) => {
    await clickButton(page, 'New devotional');
    await fillFields(page, {Title: 'Zarephath'});
    await saveDraft(page);
    await clickButton(page, 'Duplicate');
    await expect(getField(page, 'Title')).toHaveValue('Zarephath (copy)');

    await confirmAction(page, 'Delete');

    await page.getByLabel('Search titles').fill('zarephath');
    await expect(page.getByRole('button', {name: /Zarephath/})).toHaveCount(1);
  });

  test('must choose a version after another editor saves', async ({
    page,
    openDevice,
  }) => {
    await clickButton(page, 'New devotional');
    await fillFields(page, {Title: 'Original'});
    await saveDraft(page);
    const otherPage = await openDevice();
    await signInWithRole(otherPage, 'editor');
    await otherPage.goto(page.url());
    await fillFields(page, {Title: 'First editor'});
    await fillFields(otherPage, {Title: 'Second editor'});

    await saveDraft(otherPage);

    await expect(getButton(page, 'Save draft')).toBeDisabled();
    await clickButton(page, 'Compare versions');
    await expect(page.getByRole('dialog')).toContainText('Second editor');
    await clickButton(page, 'Keep mine');
    await saveDraft(page);
    await expect(getField(otherPage, 'Title')).toHaveValue('First editor');
  });
});

test.describe('a moderator', () => {
  test('suspends a reported account, whose owner then sees the suspension page', async ({
    page,
    openDevice,
  }) => {
    const {author} = await seedOperatorQueues();
    await signInWithRole(page, 'moderator');
    const report = page.getByRole('article').filter({hasText: author.handle});

    await confirmAction(page, 'Suspend account', report);

    await expect(page.getByText('Account suspended')).toBeVisible();
    await expect(report).toBeHidden();
    const authorPage = await openDevice();
    await authorPage.goto('/sign-in');
    await fillCredentials(authorPage, author);
    await tapButton(authorPage, 'Sign in');
    await expect(
      authorPage.getByText('Your account is suspended'),
    ).toBeVisible();
  });

  test('marks an inquiry as handled', async ({page}) => {
    const {reporter} = await seedOperatorQueues();
    await signInWithRole(page, 'moderator');
    await clickButton(page, 'Inquiries');
    const inquiry = page.getByRole('article').filter({hasText: reporter.email});

    await clickButton(inquiry, 'Mark handled');

    await expect(inquiry).toBeHidden();
    await page.getByRole('radio', {name: 'Handled'}).click();
    await expect(inquiry).toBeVisible();
  });
});
