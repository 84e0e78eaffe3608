import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {createFakeBilling} from '../../dev/fakes/billing';
import {createFakeClock} from '../../dev/fakes/clock';
import {createMember} from '../../dev/seed/members.mjs';
import {createSubscriber} from '../../dev/seed/subscriptions.mjs';
import {billing as browserBilling} from '../../services/browser/billing';
import {renderApp} from '../support/renderApp';
import {createTestServices} from '../support/services';

async function renderPlanPage({subscription, billing = createFakeBilling()}) {
  const member = subscription
    ? await createSubscriber({
        now: createFakeClock().getNow(),
        expiresAt: Date.parse('2027-03-02T03:00:00Z'),
        ...subscription,
      })
    : await createMember();
  await renderApp({
    member,
    path: 'billing',
    services: createTestServices({billing}),
  });
}

test('the web app says that subscriptions are bought on the phone', async () => {
  await renderPlanPage({billing: browserBilling});

  await screen.findByText(/bought on your phone/);

  expect(screen.queryByLabelText(/Subscribe|Restore/)).toBeNull();
});

test('a canceled subscription shows its last day in the member’s time zone', async () => {
  await renderPlanPage({subscription: {willRenew: false}});

  expect(
    await screen.findByText(/You have Host until March 1, 2027/),
  ).toBeOnTheScreen();
});

test('Manage subscription opens the subscription in Google Play', async () => {
  Linking.openURL.mockResolvedValue();
  await renderPlanPage({
    subscription: {store: 'playStore'},
    billing: createFakeBilling({store: 'playStore'}),
  });

  fireEvent.press(await screen.findByLabelText('Manage subscription'));

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://play.google.com/store/account/subscriptions?sku=streamside.host.yearly&package=app.streamside.mobile',
  );
});

test('Try again loads the prices of a store that was unavailable', async () => {
  const billing = createFakeBilling({outcome: 'unavailable'});
  await renderPlanPage({billing});
  const retryButton = await screen.findByLabelText('Try again');
  billing.setOutcome('purchased');

  fireEvent.press(retryButton);

  expect(await screen.findByText('$4.99 a month')).toBeOnTheScreen();
});
