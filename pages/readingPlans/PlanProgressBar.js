import {ProgressBar} from '../../components/media/ProgressBar';
import {translate} from '../../logic/localization/translate';

export function PlanProgressBar({plan, progress, style}) {
  return (
    <ProgressBar
      progress={progress.readCount / progress.dayCount}
      label={translate('readingPlans.progressLabel', {name: plan.name})}
      style={style}
    />
  );
}
