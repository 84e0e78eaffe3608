import {useIsFocused} from '@react-navigation/native';
import {DRAFT_SCHEMAS} from '@streamside/functions/domain/content';

import {translate} from '../../../../logic/localization/translate';
import {LiveQueryGate} from '../../../../pages/sync/LiveQueryGate';
import {EditorPage} from '../../layout/EditorPage';
import {createContentItem} from '../contentItems';
import {CONTENT_KINDS} from '../contentKinds';
import {useContentItems} from '../useContentItems';
import {ContentEditor} from './ContentEditor';

/** `date` comes from the address, so an invalid one is ignored. */
function createNewItem({collection, id, date}) {
  const item = createContentItem({collection, id});
  const {data: fields} = DRAFT_SCHEMAS[collection].safeParse({
    ...item.fields,
    date,
  });
  return {...item, fields: {...item.fields, ...fields}};
}

/** A covered page unmounts its form, so that an item's unsaved work has one writer. */
export function ContentItemPage({collection, itemId, date}) {
  const query = useContentItems(collection);
  const isFocused = useIsFocused();
  const section = CONTENT_KINDS[collection].listRoute;

  if (!isFocused) {
    return null;
  }
  if (!query.data || query.error) {
    return (
      <EditorPage
        section={section}
        title={translate(`editor.sections.${section}.title`)}>
        <LiveQueryGate query={query} />
      </EditorPage>
    );
  }
  const item =
    query.data.find(({id}) => id === itemId) ??
    createNewItem({collection, id: itemId, date});
  return <ContentEditor key={itemId} item={item} items={query.data} />;
}
