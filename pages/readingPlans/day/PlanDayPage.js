import {Page} from '../../../components/layout/Page';
import {useReadingPlan} from '../../../data/readingPlans';
import {MissingPlanState} from '../MissingPlanState';
import {PlanDayReader} from './PlanDayReader';

export function PlanDayPage({route}) {
  const {planId, dayId} = route.params;
  const {data: entry, isPending} = useReadingPlan(planId);
  const day = entry?.days.find(({id}) => id === dayId);

  if (!day) {
    return <Page>{!isPending && <MissingPlanState />}</Page>;
  }
  return <PlanDayReader key={day.reading} day={day} {...entry} />;
}
