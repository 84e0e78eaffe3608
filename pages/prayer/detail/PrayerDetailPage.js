import {useSnackbar} from '../../../components/popups/useSnackbar';
import {
  useDeletePrayerRequest,
  usePrayerRequest,
  useRestorePrayerRequest,
} from '../../../data/prayerRequests';
import {translate} from '../../../logic/localization/translate';
import {MissingRequestPage} from '../MissingRequestPage';
import {PrayerDetail} from './PrayerDetail';

export function PrayerDetailPage({navigation, route}) {
  const {requestId} = route.params;
  const {data: request, isPending} = usePrayerRequest(requestId);
  const {mutate: deleteRequest, isSuccess: isExiting} =
    useDeletePrayerRequest();
  const {mutate: restoreRequest} = useRestorePrayerRequest();
  const {showSnackbar} = useSnackbar();

  function exitPage() {
    navigation.goBack();
    showSnackbar({
      message: translate('prayer.actions.deleted'),
      actionLabel: translate('common.undo'),
      onAction: () => restoreRequest(requestId),
    });
  }

  if (!request) {
    return <MissingRequestPage isLoading={isPending || isExiting} />;
  }
  return (
    <PrayerDetail
      request={request}
      onDelete={() => deleteRequest(requestId, {onSuccess: exitPage})}
    />
  );
}
