import {PLAN_LIMITS} from '@streamside/functions/domain/plans';

import {Page} from '../../components/layout/Page';
import {LinkRow} from '../../components/lists/LinkRow';
import {ListCard} from '../../components/lists/ListCard';
import {IconTile} from '../../components/media/IconTile';
import {usePlanUsage} from '../../data/plans';
import {translate} from '../../logic/localization/translate';
import {CurrentPlanCard} from './current/CurrentPlanCard';
import {HostCheckout} from './host/HostCheckout';
import {PlanBenefits} from './PlanBenefits';

export function PlanPage() {
  const {plan, limits} = usePlanUsage();
  const isOrganization = plan === 'organization';

  return (
    <Page title={translate('billing.title')} testID="plan.page">
      <CurrentPlanCard />
      {plan === 'personal' ? (
        <PlanBenefits plan="host" limits={PLAN_LIMITS.host} />
      ) : (
        <PlanBenefits plan={plan} limits={limits} isCurrent />
      )}
      {!isOrganization && <HostCheckout isSubscribed={plan === 'host'} />}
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
