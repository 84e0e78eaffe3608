import {useNavigation} from '@react-navigation/native';

import {Card} from '../../../components/layout/Card';
import {useBibleTranslation} from '../../../data/bible';
import {translate} from '../../../logic/localization/translate';
import {formatReading} from '../../../logic/readingPlans/passages';
import {getProgress} from '../../../logic/readingPlans/progress';
import {PlanHeading} from '../PlanHeading';
import {PlanProgress} from '../PlanProgress';

export function PlanCard({plan, days}) {
  const navigation = useNavigation();
  const translation = useBibleTranslation();
  const progress = getProgress(days);
  const caption = progress.nextDay
    ? translate('readingPlans.list.next', {
        reading: formatReading(progress.nextDay.reading, translation),
      })
    : translate('readingPlans.detail.finishedTitle');

  return (
    <Card
      onPress={() =>
        navigation.navigate('ReadingPlanDetail', {planId: plan.id})
      }
      testID={`readingPlans.plan.${plan.id}`}>
      <PlanHeading plan={plan} caption={caption} titleVariant="subheadline" />
      <PlanProgress plan={plan} progress={progress} />
    </Card>
  );
}
