import {useKeepAwake} from 'expo-keep-awake';

import {ProgressBar} from '../../components/media/ProgressBar';
import {AppText} from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';

/** The bar's extent when every entry has been read; the last file is written after that. */
const MAX_PROGRESS = 0.9;

export function ExportProgress({stage, number, total, fraction}) {
  // A locked screen would suspend the export.
  useKeepAwake('journalExport', {suppressDeactivateWarnings: true});
  const label = translate(`journalExport.running.${stage}`, {number, total});

  return (
    <>
      <AppText color="onSurfaceVariant">{label}</AppText>
      <ProgressBar progress={MAX_PROGRESS * fraction} label={label} />
    </>
  );
}
