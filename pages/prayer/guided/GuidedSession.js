import {useState} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {Row} from '../../../components/layout/Row';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {PrayedButton} from '../PrayedButton';
import {Countdown} from './Countdown';
import {GuidedEnding} from './GuidedEnding';
import {GuidedRequest} from './GuidedRequest';
import {KeepAwake} from './KeepAwake';
import {NightScene} from './NightScene';
import {SessionProgress} from './SessionProgress';

export function GuidedSession({requests, endTime}) {
  const [index, setIndex] = useState(0);
  const [prayedCount, setPrayedCount] = useState(0);
  const request = requests[index];

  function showNextRequest() {
    setIndex(index + 1);
    // The screen reader's focus stays on the footer's button.
    AccessibilityInfo.announceForAccessibility(
      requests[index + 1]?.title ?? translate('prayer.guided.endTitle'),
    );
  }

  function handlePrayed() {
    setPrayedCount(prayedCount + 1);
    showNextRequest();
  }

  if (!request) {
    return <GuidedEnding prayedCount={prayedCount} />;
  }
  return (
    <>
      <KeepAwake />
      <NightScene
        scrollKey={request.id}
        actions={endTime && <Countdown endTime={endTime} />}
        progress={
          <SessionProgress position={index + 1} total={requests.length} />
        }
        footer={
          <Row>
            <Button
              label={translate('common.skip')}
              variant="outlined"
              onPress={showNextRequest}
              style={styles.skipButton}
              testID="guidedPrayer.skipButton"
            />
            <PrayedButton
              request={request}
              onPrayed={handlePrayed}
              style={styles.prayedButton}
              testID="guidedPrayer.prayedButton"
            />
          </Row>
        }>
        <GuidedRequest request={request} />
      </NightScene>
    </>
  );
}

const styles = StyleSheet.create({
  skipButton: {paddingHorizontal: SPACING.xxxl},
  prayedButton: {flex: 1},
});
