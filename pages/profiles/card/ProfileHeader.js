import {StyleSheet, View} from 'react-native';

import {Card} from '../../../components/layout/Card';
import {Landscape} from '../../../components/media/Landscape';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {RADIUS, SPACING} from '../../../styles/metrics';
import {ProfileAvatar} from '../ProfileAvatar';

const AVATAR_SIZE = 96;

/** Renders the cover, photo, name and handle, with `children` below them. */
export function ProfileHeader({userId, profile, children}) {
  return (
    <Card style={styles.card}>
      <View style={styles.cover}>
        <Landscape seed={userId} />
      </View>
      <View style={styles.identity}>
        <ProfileAvatar userId={userId} size={AVATAR_SIZE} />
        <View style={styles.names}>
          <AppText variant="headline" role="heading" align="center">
            {profile.displayName}
          </AppText>
          <AppText color="onSurfaceVariant" align="center" selectable>
            {translate('profiles.handle', {handle: profile.handle})}
          </AppText>
        </View>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, gap: 0},
  cover: {
    width: '100%',
    aspectRatio: 2.2,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  identity: {
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: -AVATAR_SIZE / 2,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
  names: {alignSelf: 'stretch'},
});
