import {StyleSheet, View} from 'react-native';

import {describeConnection} from '../../../logic/friends/connections';
import {SPACING} from '../../../styles/metrics';
import {MemberRow} from '../../profiles/MemberRow';
import {RequestButtons} from '../RequestButtons';

export function ConnectionRow({connection}) {
  const {userId, state} = connection;

  return (
    <View testID={`friends.${state}`}>
      <MemberRow userId={userId} subtitle={describeConnection(connection)} />
      {state === 'received' && (
        <RequestButtons
          key={userId}
          connection={connection}
          isCompact
          style={styles.buttons}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
});
