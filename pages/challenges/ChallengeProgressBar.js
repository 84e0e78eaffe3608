import {ProgressBar} from '../../components/media/ProgressBar';
import {formatProgress} from './challengeText';

export function ChallengeProgressBar({progress, style}) {
  return (
    <ProgressBar
      progress={progress.completedCount / progress.dayCount}
      label={formatProgress(progress)}
      style={style}
    />
  );
}
