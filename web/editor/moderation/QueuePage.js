import {StyleSheet} from 'react-native';

import {IconButton} from '../../../components/buttons/IconButton';
import {EmptyState} from '../../../components/states/EmptyState';
import {useModerationQueue} from '../../../data/editor/moderationQueues';
import {translate} from '../../../logic/localization/translate';
import {LiveQueryGate} from '../../../pages/sync/LiveQueryGate';
import {SPACING} from '../../../styles/metrics';
import {EditorPage} from '../layout/EditorPage';

/** Lists the result of the callable `functionName`. `renderItem` sets the key. */
export function QueuePage({
  section,
  functionName,
  isIncluded = () => true,
  renderItem,
  actions,
  children,
}) {
  const query = useModerationQueue(functionName);
  const items = query.data?.filter(isIncluded) ?? [];
  const getText = (key) => translate(`editor.sections.${section}.${key}`);

  return (
    <EditorPage
      section={section}
      title={getText('title')}
      subtitle={getText('subtitle')}
      actions={
        <>
          {actions}
          <IconButton
            icon="refresh"
            label={translate('editor.refresh')}
            onPress={() => query.retry()}
          />
        </>
      }>
      {children}
      <LiveQueryGate query={query}>
        {items.length > 0 ? (
          items.map(renderItem)
        ) : (
          <EmptyState
            icon="check-circle-outline"
            title={getText('emptyTitle')}
            message={getText('emptyMessage')}
            style={styles.empty}
          />
        )}
      </LiveQueryGate>
    </EditorPage>
  );
}

const styles = StyleSheet.create({
  empty: {
    width: 420,
    maxWidth: '100%',
    alignSelf: 'center',
    marginTop: SPACING.xxxl,
  },
});
