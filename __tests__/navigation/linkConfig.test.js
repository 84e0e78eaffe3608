import {getPathFromState} from '@react-navigation/native';

import {createLinkConfig} from '../../navigation/linkConfig';
import {SIGNED_OUT_ROUTES} from '../../navigation/routes/accountRoutes';
import {ASSISTANT_ROUTES} from '../../navigation/routes/assistantRoutes';
import {PRAYER_ROUTES} from '../../navigation/routes/prayerRoutes';

const LINK_CONFIG = createLinkConfig([
  ...SIGNED_OUT_ROUTES,
  ...ASSISTANT_ROUTES,
  ...PRAYER_ROUTES,
]);

test.each([
  ['Assistant', {prayerText: 'My diagnosis'}, '/assistant'],
  ['PasswordReset', {email: 'ana@example.com'}, '/reset-password'],
  [
    'PrayerEditor',
    {title: 'Surgery', details: 'Monday', addedDetails: 'Amen', osis: 'Ps.23'},
    '/prayer/edit?osis=Ps.23',
  ],
])(
  'the path of %s omits what the member wrote',
  (name, params, expectedPath) => {
    const state = {routes: [{name, params}]};

    expect(getPathFromState(state, LINK_CONFIG)).toBe(expectedPath);
  },
);
