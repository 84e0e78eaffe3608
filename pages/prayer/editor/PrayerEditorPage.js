import {usePrayerRequest} from '../../../data/prayerRequests';
import {getRequestValues} from '../../../logic/prayer/requestForm';
import {MissingRequestPage} from '../MissingRequestPage';
import {RequestForm} from './RequestForm';

/** Edits the request `requestId`, or creates one prefilled with `osis`, `title`, `details` and the audience `groupId`. */
export function PrayerEditorPage({route}) {
  const {requestId, osis, title, details, groupId} = route.params ?? {};
  const {data: request, isPending} = usePrayerRequest(requestId);

  if (!requestId) {
    const audience = groupId && {visibility: 'groups', audienceIds: [groupId]};
    return (
      <RequestForm
        defaultValues={getRequestValues({osis, title, details, ...audience})}
      />
    );
  }
  if (!request) {
    return <MissingRequestPage isLoading={isPending} />;
  }
  return (
    <RequestForm
      key={requestId}
      requestId={requestId}
      defaultValues={getRequestValues(request)}
    />
  );
}
