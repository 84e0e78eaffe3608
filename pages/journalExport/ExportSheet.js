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

export function ExportSheet({journalExport}) {
  const {status, progress, result, startExport, closeExport} = journalExport;
  const opening = useMutation({mutationFn: (file) => file.open(), gcTime: 0});

  if (status === 'idle') {
    return null;
  }
  const canRetry = status === 'failed' || result?.missingPhotoCount > 0;
  const hasOpeningFailed =
    opening.isError && opening.variables === result?.file;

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
          {result && (
            <Button
              label={translate(`journalExport.ready.${result.file.action}`)}
              variant={canRetry ? 'tonal' : 'primary'}
              onPress={() => opening.mutate(result.file)}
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
      {result && <ExportSummary {...result} />}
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
