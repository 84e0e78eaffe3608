import {StyleSheet} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {usePopup} from '../../../components/popups/usePopup';
import {useSnackbar} from '../../../components/popups/useSnackbar';
import {AppText} from '../../../components/text/AppText';
import {useFunctionMutation} from '../../../data/backend/useFunctionMutation';
import {useDisplayName} from '../../../data/profiles';
import {getRefusalMessage} from '../../../logic/localization/refusalMessage';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {UpgradePrompt} from '../../plans/UpgradePrompt';
import {useExpiryDate} from './useExpiryDate';

const PLAN_REASONS = ['handoff-member-limit', 'handoff-group-limit'];

export function ReceivedOfferCard({group, handoff}) {
  const {showSnackbar} = useSnackbar();
  const name = useDisplayName(handoff.fromId);
  const date = useExpiryDate(handoff);
  const upgradePopup = usePopup();
  const input = {groupId: group.id, handoffId: handoff.id};

  function showRefusal(error) {
    const message = getRefusalMessage(error, 'groups');
    if (PLAN_REASONS.includes(error.details?.reason)) {
      upgradePopup.open(message);
    } else {
      showSnackbar({message});
    }
  }

  const acceptance = useFunctionMutation('acceptHandoff', {
    onSuccess: () =>
      showSnackbar({
        message: translate('groups.handoff.accepted', {groupName: group.name}),
      }),
    onError: showRefusal,
  });
  const rejection = useFunctionMutation('declineHandoff', {
    onSuccess: () =>
      showSnackbar({message: translate('groups.handoff.declined', {name})}),
    onError: showRefusal,
  });

  return (
    <Card tone="hero" testID="receivedOffer">
      <AppText variant="overline" color="heroAccent">
        {translate('groups.handoff.expiry', {date})}
      </AppText>
      <AppText variant="headline" color="onHero">
        {translate('groups.handoff.receivedTitle', {name})}
      </AppText>
      <AppText variant="bodySmall" color="onHeroVariant">
        {translate('groups.handoff.receivedMessage')}
      </AppText>
      <Row gap={SPACING.sm} isWrapping style={styles.buttons}>
        <Button
          label={translate('groups.handoff.accept')}
          variant="heroLight"
          isLoading={acceptance.isPending}
          isDisabled={rejection.isPending}
          onPress={() => acceptance.mutate(input)}
          style={styles.button}
        />
        <Button
          label={translate('groups.handoff.decline')}
          variant="heroOutlined"
          isLoading={rejection.isPending}
          isDisabled={acceptance.isPending}
          onPress={() => rejection.mutate(input)}
          style={styles.button}
        />
      </Row>
      <UpgradePrompt
        isOpen={upgradePopup.isOpen}
        title={translate('groups.handoff.limitTitle')}
        message={upgradePopup.value}
        onClose={upgradePopup.close}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: {marginTop: SPACING.sm},
  button: {flexGrow: 1},
});
