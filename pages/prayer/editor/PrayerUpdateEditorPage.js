import {usePrayerRequest} from '../../../data/prayerRequests';
import {MissingRequestPage} from '../MissingRequestPage';
import {UpdateForm} from './UpdateForm';

/** Adds an update to the request `requestId`, or edits its update `updateId`. */
export function PrayerUpdateEditorPage({route}) {
  const {requestId, updateId} = route.params;
  const {data: request, isPending} = usePrayerRequest(requestId);

  if (!request) {
    return <MissingRequestPage isLoading={isPending} />;
  }
  return (
    <UpdateForm
      key={`${requestId}/${updateId}`}
      request={request}
      updateId={updateId}
    />
  );
}
