import {useNavigation} from '@react-navigation/native';
import {getCommitId} from '@streamside/functions/domain/prayerCommits';

import {FloatingButton} from '../../../components/buttons/FloatingButton';
import {Page} from '../../../components/layout/Page';
import {VirtualList} from '../../../components/lists/VirtualList';
import {EmptyState} from '../../../components/states/EmptyState';
import {useGroupRequests} from '../../../data/sharedPrayers';
import {translate} from '../../../logic/localization/translate';
import {FirstPullGate} from '../../sync/FirstPullGate';
import {SharedRequestCard} from './SharedRequestCard';

export function GroupPrayers({group}) {
  const navigation = useNavigation();
  const requests = useGroupRequests(group);
  const groupId = group.id;
  const addLabel = translate('sharedPrayer.group.add');

  function openEditor() {
    navigation.navigate('PrayerEditor', {groupId});
  }

  const emptyState = (
    <FirstPullGate
      collection="groupPrayers"
      groupId={groupId}
      offlineMessage={translate('sharedPrayer.offline')}>
      <EmptyState
        icon="hands-pray"
        title={translate('sharedPrayer.group.emptyTitle')}
        message={translate('sharedPrayer.group.emptyMessage')}
        actionLabel={addLabel}
        actionIcon="plus"
        onAction={openEditor}
      />
    </FirstPullGate>
  );

  return (
    <Page
      title={translate('sharedPrayer.group.title')}
      subtitle={group.name}
      isScrollable={false}
      floatingButton={
        requests?.length > 0 && (
          <FloatingButton icon="plus" label={addLabel} onPress={openEditor} />
        )
      }
      testID="groupPrayers.page">
      {requests && (
        <VirtualList
          data={requests}
          keyExtractor={getCommitId}
          renderItem={({item}) => (
            <SharedRequestCard
              request={item}
              groupId={groupId}
              testID={`groupPrayers.request.${item.id}`}
            />
          )}
          ListEmptyComponent={emptyState}
          hasFloatingButton
        />
      )}
    </Page>
  );
}
