import {useState} from 'react';
import {translate} from '../../logic/localization/translate';
import {Button} from '../buttons/Button';
import {ListCard} from './ListCard';

const PAGE_SIZE = 25;

/** Renders a `ListCard` of the first `initialCount` items, and a button that adds a page. `renderItem` sets the key. */
export function PagedListCard({
  items,
  renderItem,
  initialCount = PAGE_SIZE,
  ...cardProps
}) {
  const [visibleCount, setVisibleCount] = useState(initialCount);

  return (
    <ListCard {...cardProps}>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          label={translate('common.showMore')}
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
