import {useMutation} from '@tanstack/react-query';

import {Button} from '../../../components/buttons/Button';
import {Sheet} from '../../../components/popups/Sheet';
import {Notice} from '../../../components/states/Notice';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {ArchiveSummary} from './ArchiveSummary';
import {DownloadProgress} from './DownloadProgress';

export function DownloadSheet({task}) {
  const {status, progress, result} = task;
  const sharing = useMutation({mutationFn: () => result.file.shareFile()});
  const isIncomplete = status === 'failed' || result?.missingFileCount > 0;

  return (
    <Sheet
      title={translate(`ownData.download.${status}.title`)}
      onClose={task.closeExport}
      footer={
        <>
          {isIncomplete && (
            <Button
              label={translate('common.tryAgain')}
              onPress={task.startExport}
            />
          )}
          {result ? (
            <Button
              label={translate('journalExport.ready.share')}
              variant={isIncomplete ? 'tonal' : 'primary'}
              onPress={() => sharing.mutate()}
            />
          ) : (
            <Button
              label={translate('common.cancel')}
              variant="tonal"
              onPress={task.closeExport}
            />
          )}
        </>
      }
      testID="dataDownload.sheet">
      {progress && <DownloadProgress {...progress} />}
      {result && <ArchiveSummary {...result} />}
      {result && sharing.isError && (
        <Notice tone="error" message={translate('journalExport.shareFailed')} />
      )}
      {status === 'failed' && (
        <AppText color="onSurfaceVariant">
          {translate('ownData.download.failed.message')}
        </AppText>
      )}
    </Sheet>
  );
}
