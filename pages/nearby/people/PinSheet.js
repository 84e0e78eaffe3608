import {ListCard} from '../../../components/lists/ListCard';
import {Sheet} from '../../../components/popups/Sheet';
import {translate} from '../../../logic/localization/translate';
import {PersonRow} from './PersonRow';

export function PinSheet({people, presence, onOpenPerson, onClose}) {
  return (
    <Sheet
      title={translate('nearby.people.count', {count: people.length})}
      onClose={onClose}
      testID="nearby.pinSheet">
      <ListCard>
        {people.map((person) => (
          <PersonRow
            key={person.userId}
            person={person}
            presence={presence}
            onOpen={onOpenPerson}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
