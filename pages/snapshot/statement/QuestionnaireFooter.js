import {StyleSheet} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {Row} from '../../../components/layout/Row';
import {translate} from '../../../logic/localization/translate';
import {SPACING, TOUCH_TARGET} from '../../../styles/metrics';

/** Renders Previous, and Next or the submit button, at a constant height. */
export function QuestionnaireFooter({questionnaire}) {
  const {index, isAnswered, isLast, isSubmitting, canShowNext} = questionnaire;

  return (
    <Row style={styles.footer}>
      {index > 0 && (
        <Button
          label={translate('snapshot.statement.previous')}
          variant="text"
          isCompact
          isDisabled={isSubmitting}
          onPress={questionnaire.showPrevious}
          style={styles.previous}
          testID="snapshot.previousButton"
        />
      )}
      {canShowNext && (
        <Button
          label={translate('common.next')}
          variant="text"
          isCompact
          onPress={questionnaire.showNext}
          style={styles.next}
          testID="snapshot.nextButton"
        />
      )}
      {isLast && (
        <Button
          label={translate('snapshot.statement.submit')}
          isDisabled={!isAnswered}
          isLoading={isSubmitting}
          onPress={questionnaire.submitAnswers}
          style={styles.submit}
          testID="snapshot.submitButton"
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: {minHeight: TOUCH_TARGET},
  previous: {marginLeft: -SPACING.sm},
  next: {marginLeft: 'auto', marginRight: -SPACING.sm},
  submit: {flex: 1, minHeight: TOUCH_TARGET},
});
