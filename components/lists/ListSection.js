import {SectionHeader} from '../text/SectionHeader';
import {ListCard} from './ListCard';

/** Renders a titled `ListCard` as two children of a page. */
export function ListSection({title, children}) {
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>{children}</ListCard>
    </>
  );
}
