import {useOpenHandoff} from '../../../data/groupMembers';
import {useSession} from '../../../data/session/SessionContext';
import {ReceivedOfferCard} from './ReceivedOfferCard';
import {SentOfferNotice} from './SentOfferNotice';

/** Renders the group's open handoff for its two parties. */
export function HandoffStatus({group}) {
  const {userId} = useSession();
  const handoff = useOpenHandoff(group.id);

  if (handoff?.toId === userId) {
    return (
      <ReceivedOfferCard key={handoff.id} group={group} handoff={handoff} />
    );
  }
  return handoff?.fromId === userId && <SentOfferNotice handoff={handoff} />;
}
