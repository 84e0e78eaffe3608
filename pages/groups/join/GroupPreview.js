import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {Card} from '../../../components/layout/Card';
import {Page} from '../../../components/layout/Page';
import {ListCard} from '../../../components/lists/ListCard';
import {LandscapeTile} from '../../../components/media/LandscapeTile';
import {Notice} from '../../../components/states/Notice';
import {AppText} from '../../../components/text/AppText';
import {LinkedText} from '../../../components/text/LinkedText';
import {useHiddenUserIds} from '../../../data/blocks';
import {useJoinGroup, useMyGroup} from '../../../data/groups';
import {describeGroup} from '../../../logic/groups/groupText';
import {getRefusalMessage} from '../../../logic/localization/refusalMessage';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {MemberRow} from '../../profiles/MemberRow';
import {useOpenGroupHome} from '../useOpenGroupHome';

export function GroupPreview({preview, inviteCode}) {
  const openGroupHome = useOpenGroupHome();
  const hiddenUserIds = useHiddenUserIds();
  const {data: ownGroup} = useMyGroup(preview.id);
  const {mutate: joinGroup, error, isIdle, isPending} = useJoinGroup();
  const openGroup = () => openGroupHome(preview.id);

  const footer =
    ownGroup && isIdle ? (
      <Button label={translate('groups.join.open')} onPress={openGroup} />
    ) : (
      <>
        {error && (
          <Notice
            icon="information-outline"
            message={getRefusalMessage(error, 'groups')}
          />
        )}
        <Button
          label={translate('groups.join.join')}
          isLoading={isPending}
          onPress={() => joinGroup({inviteCode}, {onSuccess: openGroup})}
        />
      </>
    );

  return (
    <Page
      title={translate('groups.join.title')}
      footer={footer}
      testID="groupPreview.page">
      <Card style={styles.card}>
        <View style={styles.cover}>
          <LandscapeTile seed={preview.id} size={128} />
        </View>
        <AppText variant="display" role="heading" aria-level={2} align="center">
          {preview.name}
        </AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant" align="center">
          {describeGroup(preview)}
        </AppText>
        {Boolean(preview.description) && (
          <LinkedText align="center">{preview.description}</LinkedText>
        )}
      </Card>
      {!hiddenUserIds.has(preview.hostId) && (
        <ListCard>
          <MemberRow
            userId={preview.hostId}
            subtitle={translate('groups.roles.host')}
          />
        </ListCard>
      )}
      <AppText variant="caption" align="center" style={styles.privacyNote}>
        {translate('groups.join.privacy')}
      </AppText>
    </Page>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACING.xxl},
  cover: {alignSelf: 'center', marginBottom: SPACING.sm},
  privacyNote: {paddingHorizontal: SPACING.lg},
});
