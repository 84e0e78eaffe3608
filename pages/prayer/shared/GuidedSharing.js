import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../styles/metrics';
import {AddedByText} from './AddedByText';
import {PrayingAvatars} from './PrayingAvatars';

/** Renders who added a shared `request` and who is praying, for guided prayer. */
export function GuidedSharing({request}) {
  return (
    <View style={styles.sharing}>
      <AddedByText request={request} variant="caption" align="center" />
      <PrayingAvatars request={request} />
    </View>
  );
}

const styles = StyleSheet.create({
  sharing: {alignItems: 'center', gap: SPACING.sm},
});
