import {QUOTA_GIGABYTES} from '@streamside/functions/domain/media';

import {PendingMarker} from '../../components/states/PendingMarker';
import {useUploadSummary} from '../../data/media/mediaHooks';
import {translate} from '../../logic/localization/translate';

const STATUS_ICONS = {
  uploading: 'cloud-upload-outline',
  'media-unconfigured': 'cellphone',
  'quota-exceeded': 'cloud-alert-outline',
};

/** Says why an item, or one of its `attachments`, is not in the account yet. */
export function UploadMarker({attachments, isRecordPending = false}) {
  const {status, percentage} = useUploadSummary(attachments);

  if (status in STATUS_ICONS) {
    return (
      <PendingMarker
        icon={STATUS_ICONS[status]}
        label={translate(`media.upload.${status}`, {
          percentage,
          limit: QUOTA_GIGABYTES,
        })}
      />
    );
  }
  return status === 'waiting' || isRecordPending ? <PendingMarker /> : null;
}
