import {StyleSheet, View} from 'react-native';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {AppIcon} from '../../../components/media/AppIcon';
import {PendingMarker} from '../../../components/states/PendingMarker';
import {AppText} from '../../../components/text/AppText';
import {useRetryMessage} from '../../../data/chat/outbox';
import {useUploadSummary} from '../../../data/media/mediaHooks';
import {translate} from '../../../logic/localization/translate';
import {useIsOnline} from '../../../services/useIsOnline';
import {SPACING, TOUCH_TARGET} from '../../../styles/metrics';
import {UploadMarker} from '../../media/UploadMarker';

/** Says why a message of the outbox is not sent yet. */
export function MessageStatus({message}) {
  const isOnline = useIsOnline();
  const {mutate: retryMessage} = useRetryMessage();
  const attachments = message.attachment ? [message.attachment] : [];
  const upload = useUploadSummary(attachments);

  if (message.status === 'failed') {
    return (
      <AppPressable
        onPress={() => retryMessage(message)}
        style={styles.retryButton}>
        <AppIcon name="alert-circle-outline" size={16} color="error" />
        <AppText variant="captionStrong" color="error">
          {translate('chat.status.failed')}
        </AppText>
      </AppPressable>
    );
  }
  return (
    <View style={styles.marker}>
      {upload.status ? (
        <UploadMarker attachments={attachments} />
      ) : (
        <PendingMarker
          icon="clock-outline"
          label={translate(`chat.status.${isOnline ? 'sending' : 'waiting'}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  retryButton: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  marker: {maxWidth: '100%', paddingTop: SPACING.xs},
});
