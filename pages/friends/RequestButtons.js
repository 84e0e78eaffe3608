import {StyleSheet} from 'react-native';

import {Button} from '../../components/buttons/Button';
import {Row} from '../../components/layout/Row';
import {useShowRefusal} from '../../components/popups/useShowRefusal';
import {useAcceptFriendship, useRemoveFriendship} from '../../data/friends';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/metrics';

/** Renders Decline and Accept for a received request, and Cancel for a sent one. */
export function RequestButtons({connection, isCompact, style}) {
  const onError = useShowRefusal('friends');
  const acceptance = useAcceptFriendship({onError});
  const removal = useRemoveFriendship({onError});
  const isReceived = connection.state === 'received';
  const input = {otherId: connection.userId};

  return (
    <Row gap={SPACING.sm} style={style}>
      <Button
        label={translate(
          isReceived ? 'friends.decline' : 'friends.cancelRequest',
        )}
        variant="tonal"
        isCompact={isCompact}
        isLoading={removal.isPending}
        isDisabled={acceptance.isPending}
        onPress={() => removal.mutate(input)}
        style={styles.button}
      />
      {isReceived && (
        <Button
          label={translate('friends.accept')}
          isCompact={isCompact}
          isLoading={acceptance.isPending}
          isDisabled={removal.isPending}
          onPress={() => acceptance.mutate(input)}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1},
});
