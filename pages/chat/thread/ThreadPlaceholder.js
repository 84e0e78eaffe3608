import {ScrollView, StyleSheet, View} from 'react-native';

import {Skeleton} from '../../../components/states/Skeleton';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {LiveQueryGate} from '../../sync/LiveQueryGate';

/** Renders the loading, offline or error state of `query`, and `children` once it has data. */
export function ThreadPlaceholder({query, children}) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <LiveQueryGate
        query={query}
        offlineMessage={translate('chat.offlineMessage')}
        skeleton={
          <View style={styles.bubbles}>
            <Skeleton height={66} width="70%" />
            <Skeleton height={44} width="55%" style={styles.ownBubble} />
            <Skeleton height={44} width="45%" />
          </View>
        }>
        {children}
      </LiveQueryGate>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  bubbles: {flex: 1, justifyContent: 'flex-end', gap: SPACING.md},
  ownBubble: {alignSelf: 'flex-end'},
});
