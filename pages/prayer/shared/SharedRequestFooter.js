import {StyleSheet} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {Row} from '../../../components/layout/Row';
import {SPACING} from '../../../styles/metrics';
import {PrayedButton} from '../PrayedButton';
import {useLastPrayed} from '../useLastPrayed';
import {useStepBackAction} from './useStepBackAction';

export function SharedRequestFooter({request}) {
  const {hasPrayedToday} = useLastPrayed(request);
  const stepBackAction = useStepBackAction(request);

  return (
    <Row gap={SPACING.sm} isWrapping>
      {stepBackAction && (
        <Button variant="outlined" style={styles.button} {...stepBackAction} />
      )}
      <PrayedButton
        request={request}
        hasPrayedToday={hasPrayedToday}
        style={styles.button}
        testID="sharedPrayer.prayedButton"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1, paddingHorizontal: SPACING.md},
});
