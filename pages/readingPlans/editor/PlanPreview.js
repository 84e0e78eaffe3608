import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {Card} from '../../../components/layout/Card';
import {AppText} from '../../../components/text/AppText';
import {useToday} from '../../../data/localTime';
import {translate} from '../../../logic/localization/translate';
import {previewPlan} from '../../../logic/readingPlans/planForm';
import {useFormatters} from '../../../services/useFormatters';
import {SPACING} from '../../../styles/metrics';

/** Renders the pace and the end date that the form's current values give. */
export function PlanPreview({control}) {
  const {formatDate} = useFormatters();
  const values = useWatch({control});
  const preview = previewPlan(values, useToday());

  return (
    <Card
      tone="hero"
      style={styles.card}
      aria-live="polite"
      testID="planEditor.preview">
      <AppText variant="overline" color="heroAccent">
        {translate(`readingPlans.kinds.${values.kind}.title`)}
      </AppText>
      <AppText variant="headline" color="onHero">
        {preview
          ? translate('readingPlans.pace', {count: preview.minutes})
          : translate('readingPlans.editor.noPreviewTitle')}
      </AppText>
      <AppText variant="note" color="onHeroVariant">
        {preview
          ? translate('readingPlans.editor.summary', {
              count: preview.dayCount,
              date: formatDate(preview.endDate),
            })
          : translate(
              values.bookIds.length > 0
                ? 'readingPlans.editor.adjustSchedule'
                : 'readingPlans.editor.beginWithBooks',
            )}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs},
});
