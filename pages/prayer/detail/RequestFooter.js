import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {Row} from '../../../components/layout/Row';
import {useSnackbar} from '../../../components/popups/useSnackbar';
import {
  useReopenPrayerRequest,
  useUnarchivePrayerRequest,
} from '../../../data/prayerRequests';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {PrayedButton} from '../PrayedButton';
import {useLastPrayed} from '../useLastPrayed';

/** Renders the main actions for the status of `request`. */
export function RequestFooter({request}) {
  const navigation = useNavigation();
  const {showSnackbar} = useSnackbar();
  const {hasPrayedToday} = useLastPrayed(request);
  const {mutate: reopenRequest} = useReopenPrayerRequest();
  const {mutate: unarchiveRequest} = useUnarchivePrayerRequest();

  function handleReopen() {
    const message = translate('prayer.actions.reopened');
    reopenRequest(request.id, {onSuccess: () => showSnackbar({message})});
  }

  if (request.status === 'archived') {
    return (
      <Button
        label={translate('prayer.actions.unarchive')}
        icon="archive-arrow-up-outline"
        onPress={() => unarchiveRequest(request.id)}
        testID="prayerDetail.unarchiveButton"
      />
    );
  }
  if (request.status === 'answered') {
    return (
      <Button
        label={translate('prayer.actions.reopen')}
        icon="restore"
        variant="tonal"
        onPress={handleReopen}
        testID="prayerDetail.reopenButton"
      />
    );
  }
  return (
    <Row gap={SPACING.sm} isWrapping>
      <Button
        label={translate('prayer.answer.mark')}
        variant="outlined"
        onPress={() =>
          navigation.navigate('PrayerAnswerEditor', {requestId: request.id})
        }
        style={styles.answerButton}
        testID="prayerDetail.answerButton"
      />
      <PrayedButton
        request={request}
        hasPrayedToday={hasPrayedToday}
        style={styles.prayedButton}
        testID="prayerDetail.prayedButton"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  answerButton: {flexGrow: 1},
  // The basis fits the longest label, so a press does not change the wrapping.
  prayedButton: {flexGrow: 1, flexBasis: 160},
});
