import {SectionHeader} from '../../../components/text/SectionHeader';
import {PlanCard} from './PlanCard';

export function PlanGroup({title, entries}) {
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      {entries.map((entry) => (
        <PlanCard key={entry.plan.id} {...entry} />
      ))}
    </>
  );
}
