import {ListCard} from '../../../components/lists/ListCard';
import {HelplineRow} from './HelplineRow';

export function HelplineList({helplines}) {
  return (
    <ListCard>
      {helplines.map((helpline) => (
        <HelplineRow key={helpline.id} helpline={helpline} />
      ))}
    </ListCard>
  );
}
