import {useKeepAwake} from 'expo-keep-awake';

import {ProgressBar} from '../../components/media/ProgressBar';
import {AppText} from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';

const STAGE_INTERVALS = {
  entries: [0.05, 0.2],
  photos: [0.2, 0.85],
  file: [0.85, 1],
};

export function ExportProgress({stage, index, total}) {
  // A locked screen would suspend the export.
  useKeepAwake('journalExport', {suppressDeactivateWarnings: true});
  const [start, end] = STAGE_INTERVALS[stage];
  const label = translate(`journalExport.running.${stage}`, {
    number: index + 1,
    total,
  });

  return (
    <>
      <AppText color="onSurfaceVariant">{label}</AppText>
      <ProgressBar
        progress={start + ((end - start) * index) / total}
        label={label}
      />
    </>
  );
}
