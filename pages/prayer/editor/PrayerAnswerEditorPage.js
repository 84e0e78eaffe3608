import {usePrayerRequest} from '../../../data/prayerRequests';
import {MissingRequestPage} from '../MissingRequestPage';
import {AnswerForm} from './AnswerForm';

/** Marks the request `requestId` answered, or edits the note of its answer. */
export function PrayerAnswerEditorPage({route}) {
  const {data: request, isPending} = usePrayerRequest(route.params.requestId);

  return request ? (
    <AnswerForm key={request.id} request={request} />
  ) : (
    <MissingRequestPage isLoading={isPending} />
  );
}
