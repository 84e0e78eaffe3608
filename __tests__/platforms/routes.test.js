import {act, screen, waitFor, within} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {createTestPost} from '../../dev/seed/feed.mjs';
import {createTestGroup, createTestId} from '../../dev/seed/groups.mjs';
import {createHabitRecords} from '../../dev/seed/habitRecords.mjs';
import {createEntryRecord} from '../../dev/seed/journalRecords.mjs';
import {createMember} from '../../dev/seed/members.mjs';
import {createPrayerRecords} from '../../dev/seed/prayerRecords.mjs';
import {createPlanRecord} from '../../dev/seed/readingPlanRecords.mjs';
import {createSampleRecords as createSnapshotRecords} from '../../dev/seed/snapshot.sample.mjs';
import {MAIN_ROUTES} from '../../navigation/MainNavigation';
import {SIGNED_OUT_ROUTES} from '../../navigation/routes/accountRoutes';
import {renderApp} from '../support/renderApp';
import {createTestServices} from '../support/services';
import {readCollection} from '../support/starterContent';

const TODAY = '2027-01-22';
const NOW = Date.parse(TODAY);
// With an empty cache, one test compiles every page.
const TEST_TIMEOUT_MS = 480_000;

function listPageRoutes(routes) {
  return routes.flatMap((route) =>
    route.routes ? listPageRoutes(route.routes) : route,
  );
}

/** Resolves a member and the path params that identify their records. */
async function createMemberWithRecords() {
  const userId = createTestId();
  const member = await createMember({
    userId,
    profile: true,
    records: {
      ...createHabitRecords(TODAY, [{pattern: 'DD?'}]),
      ...createPrayerRecords({userId, now: NOW}, [{}]),
      ...createSnapshotRecords({now: NOW}),
      journalEntries: [createEntryRecord()],
      readingPlans: [createPlanRecord(TODAY)],
    },
  });
  const group = await createTestGroup({hostId: userId});
  const post = await createTestPost({groupId: group.id, authorId: userId});
  const params = {
    challengeId: readCollection('challenges')[0].id,
    conversationId: group.id,
    groupId: group.id,
    habitId: 'habit1',
    handle: member.handle,
    entryId: 'entry1',
    inviteCode: group.inviteCode,
    itemId: readCollection('libraryItems')[0].id,
    planId: 'plan1',
    postId: post.id,
    requestId: 'request1',
    resultId: 'sampleResult0',
    userId,
  };
  return {member, params};
}

function openLink(path) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  act(() => listener({url: `streamside://${path}`}));
}

/** Opens each route by its link. A param that `params` lacks identifies a missing record. */
async function loadPages(routes, params = {}) {
  for (const {path, getComponent} of listPageRoutes(routes)) {
    openLink(path.replace(/:(\w+)/g, (_, key) => params[key] ?? 'missing'));
    const page = within(screen.UNSAFE_getByType(getComponent()));
    await waitFor(() => {
      if (page.queryAllByLabelText('Loading').length > 0) {
        throw new Error(`path "${path}" is still loading`);
      }
    });
    // Pops the page, which keeps the tree small.
    openLink('');
  }
}

function renderWithoutAnimation(member) {
  const stackConfiguration = {screenOptions: {animation: 'none'}};
  return renderApp({
    member,
    services: createTestServices({stackConfiguration}),
  });
}

test('every signed-out page renders without an error', async () => {
  const {crashReporter} = await renderWithoutAnimation();
  await screen.findByTestId('welcome.page');

  await loadPages(SIGNED_OUT_ROUTES);

  expect(crashReporter.errors).toEqual([]);
});

test(
  'every page of a member renders without an error',
  async () => {
    const {member, params} = await createMemberWithRecords();
    const {crashReporter} = await renderWithoutAnimation(member);
    await screen.findByTestId('today.page');

    await loadPages(MAIN_ROUTES, params);

    expect(crashReporter.errors).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);

test(
  'every page of a missing record renders without an error',
  async () => {
    const member = await createMember({profile: true});
    const {crashReporter} = await renderWithoutAnimation(member);
    await screen.findByTestId('today.page');

    await loadPages(
      listPageRoutes(MAIN_ROUTES).filter(({path}) => path.includes(':')),
    );

    expect(crashReporter.errors).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
