import {CONTENT_COLLECTIONS} from '@streamside/functions/domain/content';

import {CalendarPage} from './calendar/CalendarPage';
import {CONTENT_KINDS} from './content/contentKinds';
import {ContentItemPage} from './content/form/ContentItemPage';
import {ContentListPage} from './content/list/ContentListPage';
import {InquiriesPage} from './moderation/InquiriesPage';
import {ReportsPage} from './moderation/ReportsPage';
import {SuspensionsPage} from './moderation/SuspensionsPage';

export const ROUTES_BY_ROLE = {
  editor: [
    ...CONTENT_COLLECTIONS.flatMap((collection) => [
      {
        name: CONTENT_KINDS[collection].listRoute,
        path: `editor/${CONTENT_KINDS[collection].path}`,
        children: () => <ContentListPage collection={collection} />,
      },
      {
        name: CONTENT_KINDS[collection].itemRoute,
        path: `editor/${CONTENT_KINDS[collection].path}/:itemId`,
        children: ({route: {params}}) => (
          <ContentItemPage
            collection={collection}
            itemId={params.itemId}
            date={params.date}
          />
        ),
      },
    ]),
    {name: 'Calendar', path: 'editor/calendar', component: CalendarPage},
  ],
  moderator: [
    {name: 'Reports', path: 'editor/reports', component: ReportsPage},
    {
      name: 'Suspensions',
      path: 'editor/suspensions',
      component: SuspensionsPage,
    },
    {name: 'Inquiries', path: 'editor/inquiries', component: InquiriesPage},
  ],
};
