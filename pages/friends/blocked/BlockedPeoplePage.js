import {StyleSheet} from 'react-native';

import {Page} from '../../../components/layout/Page';
import {SectionedList} from '../../../components/lists/SectionedList';
import {EmptyState} from '../../../components/states/EmptyState';
import {AppText} from '../../../components/text/AppText';
import {useBlockedUserIds} from '../../../data/blocks';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {MemberRow} from '../../profiles/MemberRow';
import {UnblockButton} from '../UnblockButton';

function renderRow(userId) {
  return (
    <MemberRow
      userId={userId}
      trailing={
        <UnblockButton key={userId} userId={userId} variant="text" isCompact />
      }
    />
  );
}

export function BlockedPeoplePage() {
  const blockedUserIds = useBlockedUserIds();

  return (
    <Page
      title={translate('friends.blocked.title')}
      isScrollable={false}
      testID="blockedPeople.page">
      <SectionedList
        sections={[{items: [...blockedUserIds].reverse()}]}
        getKey={(userId) => userId}
        renderRow={renderRow}
        ListEmptyComponent={
          <EmptyState
            icon="shield-check-outline"
            title={translate('friends.blocked.emptyTitle')}
            message={translate('friends.blocked.emptyMessage')}
          />
        }
        ListFooterComponent={
          blockedUserIds.length > 0 ? (
            <AppText variant="caption" align="center" style={styles.caption}>
              {translate('friends.blocked.caption')}
            </AppText>
          ) : null
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  caption: {padding: SPACING.md},
});
