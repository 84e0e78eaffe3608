import {useNavigation} from '@react-navigation/native';

import {Button} from '../../../components/buttons/Button';
import {Page} from '../../../components/layout/Page';
import {getCheckRowProps} from '../../../components/lists/getCheckRowProps';
import {PagedListCard} from '../../../components/lists/PagedListCard';
import {EmptyState} from '../../../components/states/EmptyState';
import {Notice} from '../../../components/states/Notice';
import {RefusalNotice} from '../../../components/states/RefusalNotice';
import {translate} from '../../../logic/localization/translate';
import {MemberRow} from '../../profiles/MemberRow';
import {LiveQueryGate} from '../../sync/LiveQueryGate';
import {useHabitSharing} from './useHabitSharing';

export function HabitSharingForm({habit}) {
  const navigation = useNavigation();
  const {
    friendsQuery,
    activityQuery,
    partners,
    selectedIds,
    setSelectedIds,
    isEdited,
    isSaving,
    error,
    saveSelection,
  } = useHabitSharing(habit);
  const hasPartners = partners.length > 0;

  const partnerList = (
    <>
      <Notice
        tone="info"
        icon="account-eye-outline"
        message={translate('activity.habit.explanation')}
      />
      <PagedListCard
        items={partners}
        renderItem={({userId, role}) => (
          <MemberRow
            key={userId}
            userId={userId}
            subtitle={translate(`friends.accepted.${role}`)}
            {...getCheckRowProps({
              id: userId,
              selectedIds,
              onChange: setSelectedIds,
            })}
          />
        )}
      />
      <RefusalNotice error={error} feature="activity" />
    </>
  );
  const emptyState = (
    <EmptyState
      icon="account-heart-outline"
      title={translate('activity.habit.noPartnersTitle')}
      message={translate('activity.habit.noPartnersMessage')}
      actionLabel={translate('activity.habit.findFriends')}
      onAction={() => navigation.navigate('Friends')}
    />
  );

  return (
    <Page
      leading="close"
      title={translate('activity.habit.sharingTitle')}
      subtitle={habit.name}
      footer={
        hasPartners && (
          <Button
            label={translate('common.save')}
            isDisabled={!isEdited}
            isLoading={isSaving}
            onPress={saveSelection}
            testID="habitSharing.saveButton"
          />
        )
      }
      testID="habitSharing.page">
      <LiveQueryGate query={friendsQuery}>
        <LiveQueryGate query={activityQuery}>
          {hasPartners ? partnerList : emptyState}
        </LiveQueryGate>
      </LiveQueryGate>
    </Page>
  );
}
