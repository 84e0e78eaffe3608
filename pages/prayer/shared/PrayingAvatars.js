import {StyleSheet, View} from 'react-native';

import {Row} from '../../../components/layout/Row';
import {AppText} from '../../../components/text/AppText';
import {useSession} from '../../../data/session/SessionContext';
import {usePrayingIds} from '../../../data/sharedPrayers';
import {SPACING} from '../../../styles/metrics';
import {ProfileAvatar} from '../../profiles/ProfileAvatar';
import {getPrayingLabel} from './getPrayingLabel';

const MAX_AVATAR_COUNT = 3;

/** Renders the praying count of a shared `request`, with the first few avatars. */
export function PrayingAvatars({request, style}) {
  const {userId} = useSession();
  const prayingIds = usePrayingIds(request);

  return (
    <Row gap={SPACING.xs} style={style}>
      {prayingIds.slice(0, MAX_AVATAR_COUNT).map((prayingId, index) => (
        <View key={prayingId} style={index > 0 && styles.overlapping}>
          <ProfileAvatar userId={prayingId} size={30} />
        </View>
      ))}
      <AppText variant="caption" style={styles.label}>
        {getPrayingLabel({request, prayingIds, userId})}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  overlapping: {marginLeft: -SPACING.md},
  label: {flexShrink: 1},
});
