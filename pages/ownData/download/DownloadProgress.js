import {useKeepAwake} from 'expo-keep-awake';

import {ProgressBar} from '../../../components/media/ProgressBar';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';

const RECORDS_SHARE = 0.3;

export function DownloadProgress({stage, index, total}) {
  // A locked screen would suspend the export.
  useKeepAwake('accountExport', {suppressDeactivateWarnings: true});
  const label = translate(`ownData.download.running.${stage}`, {
    number: index + 1,
    total,
  });
  const fraction = index / total;
  const progress =
    stage === 'records'
      ? RECORDS_SHARE * fraction
      : RECORDS_SHARE + (1 - RECORDS_SHARE) * fraction;

  return (
    <>
      <AppText color="onSurfaceVariant">{label}</AppText>
      <ProgressBar progress={progress} label={label} />
      <AppText variant="caption">
        {translate('ownData.download.running.hint')}
      </AppText>
    </>
  );
}
