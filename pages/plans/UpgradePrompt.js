import {useNavigation} from '@react-navigation/native';
import {PLAN_LIMITS} from '@streamside/functions/domain/plans';

import {Button} from '../../components/buttons/Button';
import {ListCard} from '../../components/lists/ListCard';
import {ListRow} from '../../components/lists/ListRow';
import {IconTile} from '../../components/media/IconTile';
import {Sheet} from '../../components/popups/Sheet';
import {AppText} from '../../components/text/AppText';
import {usePlanUsage} from '../../data/plans';
import {translate} from '../../logic/localization/translate';

const PLAN_TILES = {
  personal: {icon: 'sprout-outline', color: 'fasting'},
  host: {icon: 'account-group-outline', color: 'primary'},
  organization: {icon: 'church-outline', color: 'bible'},
};

/** Renders a sheet with each plan's limits. `title` and `message` name the limit that was reached. */
export function UpgradePrompt({message, onClose, ...sheetProps}) {
  const {plan: currentPlan} = usePlanUsage();
  const navigation = useNavigation();

  function openPlanPage() {
    onClose();
    navigation.navigate('Plan');
  }

  return (
    <Sheet
      onClose={onClose}
      footer={
        <>
          <Button label={translate('billing.open')} onPress={openPlanPage} />
          <Button
            label={translate('groups.upgrade.dismiss')}
            variant="text"
            onPress={onClose}
          />
        </>
      }
      testID="upgradePrompt"
      {...sheetProps}>
      <AppText color="onSurfaceVariant">{message}</AppText>
      <ListCard>
        {Object.entries(PLAN_TILES).map(([plan, tile]) => (
          <ListRow
            key={plan}
            leading={<IconTile {...tile} />}
            title={translate(`groups.upgrade.${plan}.name`)}
            subtitle={translate(
              `groups.upgrade.${plan}.limits`,
              PLAN_LIMITS[plan],
            )}>
            {plan === currentPlan && (
              <AppText variant="captionStrong" color="primary">
                {translate('groups.upgrade.currentPlan')}
              </AppText>
            )}
          </ListRow>
        ))}
      </ListCard>
      <AppText variant="caption">
        {translate('groups.upgrade.footnote')}
      </AppText>
    </Sheet>
  );
}
