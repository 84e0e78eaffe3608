import {Page} from '../../components/layout/Page';
import {LinkRow} from '../../components/lists/LinkRow';
import {ListCard} from '../../components/lists/ListCard';
import {IconTile} from '../../components/media/IconTile';
import {usePlanUsage} from '../../data/plans';
import {translate} from '../../logic/localization/translate';
import {CurrentPlanCard} from './current/CurrentPlanCard';
import {HostPlanCard} from './host/HostPlanCard';

export function PlanPage() {
  const {plan} = usePlanUsage();
  const isOrganization = plan === 'organization';

  return (
    <Page title={translate('billing.title')} testID="plan.page">
      <CurrentPlanCard />
      {!isOrganization && <HostPlanCard isSubscribed={plan === 'host'} />}
      <ListCard>
        <LinkRow
          routeName="OrganizationInquiry"
          leading={<IconTile icon="church-outline" color="bible" />}
          title={translate(
            isOrganization
              ? 'billing.organization.changeTitle'
              : 'billing.organization.title',
          )}
          subtitle={translate(
            isOrganization
              ? 'billing.organization.changeSubtitle'
              : 'billing.organization.subtitle',
          )}
        />
      </ListCard>
    </Page>
  );
}
