import {Button} from '../../../../components/buttons/Button';
import {Skeleton} from '../../../../components/states/Skeleton';
import {translate} from '../../../../logic/localization/translate';
import {LiveQueryGate} from '../../../../pages/sync/LiveQueryGate';
import {EditorPage} from '../../layout/EditorPage';
import {CONTENT_KINDS} from '../contentKinds';
import {useContentItems} from '../useContentItems';
import {useOpenItem} from '../useOpenItem';
import {ContentList} from './ContentList';

export function ContentListPage({collection}) {
  const query = useContentItems(collection);
  const openItem = useOpenItem(collection);
  const section = CONTENT_KINDS[collection].listRoute;

  return (
    <EditorPage
      section={section}
      title={translate(`editor.sections.${section}.title`)}
      subtitle={translate(`editor.sections.${section}.subtitle`)}
      actions={
        <Button
          label={translate(`editor.new.${collection}`)}
          icon="plus"
          isCompact
          onPress={() => openItem()}
        />
      }>
      <LiveQueryGate query={query} skeleton={<Skeleton rowCount={8} />}>
        <ContentList
          collection={collection}
          items={query.data}
          onOpen={openItem}
        />
      </LiveQueryGate>
    </EditorPage>
  );
}
