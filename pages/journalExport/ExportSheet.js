import {useMutation} from '@tanstack/react-query';

import {Button} from '../../components/buttons/Button';
import {Sheet} from '../../components/popups/Sheet';
import {Notice} from '../../components/states/Notice';
import {AppText} from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {ExportProgress} from './ExportProgress';
import {ExportSummary} from './ExportSummary';

function getTitle({status, result}) {
  return result?.missingPhotoCount > 0
    ? translate('journalExport.ready.incompleteTitle', {
        count: result.missingPhotoCount,
      })
    : translate(`journalExport.${status}.title`);
}

/** Returns the `label` and `open` of the main button, or null: a print dialog takes one volume at a time. */
function getMainAction({volumes, shareVolumes}) {
  const [{action, open}] = volumes;
  if (volumes.length === 1) {
    return {label: translate(`journalExport.ready.${action}`), open};
  }
  const label = translate('journalExport.ready.shareVolumes', {
    count: volumes.length,
  });
  return action === 'share' ? {label, open: shareVolumes} : null;
}

export function ExportSheet({journalExport}) {
  const {status, progress, result, startExport, closeExport} = journalExport;
  const opening = useMutation({mutationFn: ({open}) => open(), gcTime: 0});

  if (status === 'idle') {
    return null;
  }
  const canRetry = status === 'failed' || result?.missingPhotoCount > 0;
  const hasOpeningFailed =
    opening.isError && opening.variables.result === result;
  const mainAction = result && getMainAction(result);
  const handleOpen = ({open}) => opening.mutate({open, result});

  return (
    <Sheet
      title={getTitle(journalExport)}
      onClose={closeExport}
      footer={
        <>
          {canRetry && (
            <Button
              label={translate('common.tryAgain')}
              onPress={startExport}
            />
          )}
          {mainAction && (
            <Button
              label={mainAction.label}
              variant={canRetry ? 'tonal' : 'primary'}
              onPress={() => handleOpen(mainAction)}
              testID="journalExport.openButton"
            />
          )}
          <Button
            label={translate(result ? 'common.done' : 'common.cancel')}
            variant={result ? 'text' : 'tonal'}
            onPress={closeExport}
          />
        </>
      }
      testID="journalExport.sheet">
      {progress && <ExportProgress {...progress} />}
      {result && <ExportSummary {...result} onOpenVolume={handleOpen} />}
      {status === 'failed' && (
        <AppText color="onSurfaceVariant">
          {translate('journalExport.failed.message')}
        </AppText>
      )}
      {hasOpeningFailed && (
        <Notice tone="error" message={translate('journalExport.shareFailed')} />
      )}
    </Sheet>
  );
}
