import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/buttons/Button';
import {Page} from '../../components/layout/Page';
import {Row} from '../../components/layout/Row';
import {ProgressBar} from '../../components/media/ProgressBar';
import {AppText} from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {BAR_FONT_SCALE} from '../../styles/metrics';
import {AndroidBackHandler} from './AndroidBackHandler';
import {NameStep} from './NameStep';
import {SnapshotStep} from './SnapshotStep';
import {TimeStep} from './TimeStep';
import {useOnboarding} from './useOnboarding';

const STEPS = [NameStep, TimeStep, SnapshotStep];

export function OnboardingPage() {
  const {
    control,
    stepIndex,
    isSaving,
    showPreviousStep,
    showNextStep,
    confirmMorningTime,
    startSnapshot,
    skipSnapshot,
  } = useOnboarding();
  const Step = STEPS[stepIndex];
  const isFirstStep = stepIndex === 0;
  const isLastStep = stepIndex === STEPS.length - 1;
  const progressLabel = translate('onboarding.progress', {
    number: stepIndex + 1,
    total: STEPS.length,
  });

  return (
    <Page
      key={stepIndex}
      leading={isFirstStep ? 'none' : 'back'}
      onBack={showPreviousStep}
      headerContent={
        <Row>
          <View style={styles.progress}>
            <ProgressBar
              progress={(stepIndex + 1) / STEPS.length}
              label={progressLabel}
            />
          </View>
          <AppText
            variant="caption"
            maxFontSizeMultiplier={BAR_FONT_SCALE}
            aria-hidden>
            {progressLabel}
          </AppText>
        </Row>
      }
      footer={
        isLastStep ? (
          <>
            <Button
              label={translate('onboarding.snapshot.start')}
              isDisabled={isSaving}
              onPress={startSnapshot}
              testID="onboarding.snapshotButton"
            />
            <Button
              label={translate('onboarding.snapshot.skip')}
              variant="text"
              isDisabled={isSaving}
              onPress={skipSnapshot}
              testID="onboarding.skipButton"
            />
          </>
        ) : (
          <Button
            label={translate('common.continue')}
            onPress={Step === TimeStep ? confirmMorningTime : showNextStep}
            testID="onboarding.continueButton"
          />
        )
      }
      testID="onboarding.page">
      <Step control={control} onSubmit={showNextStep} />
      {!isFirstStep && <AndroidBackHandler onBack={showPreviousStep} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  progress: {flex: 1},
});
