import {useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {ErrorState} from '../../../components/states/ErrorState';
import {useMediaUrl} from '../../../data/media/mediaHooks';
import {translate} from '../../../logic/localization/translate';
import {useServices} from '../../../services/ServicesContext';
import {useIsOnline} from '../../../services/useIsOnline';
import {SPACING} from '../../../styles/metrics';
import {ZoomablePhoto} from './ZoomablePhoto';

export function ViewerPage({attachment, size, isActive, ...zoomProps}) {
  const {colors} = useTheme();
  const {media} = useServices();
  const isOnline = useIsOnline();
  const {url, isUnavailable, retry} = useMediaUrl(attachment.storagePath);
  const [isUnplayable, setIsUnplayable] = useState(false);

  function renderFailure(reason) {
    const textKey = `media.${isOnline ? reason : 'offline'}`;
    return (
      <ErrorState
        icon="cloud-off-outline"
        title={translate(`${textKey}.title`)}
        message={translate(`${textKey}.message`)}
        onRetry={() => retry().then(() => setIsUnplayable(false))}
        style={styles.failure}
      />
    );
  }

  function renderContent() {
    if (isUnavailable || isUnplayable) {
      return renderFailure(isUnavailable ? 'unavailable' : 'unplayable');
    }
    if (!url) {
      return (
        <ActivityIndicator
          accessible
          accessibilityLabel={translate('common.loading')}
          color={colors.onSurface}
        />
      );
    }
    if (attachment.kind === 'image') {
      return (
        <ZoomablePhoto
          url={url}
          aspectRatio={attachment.width / attachment.height}
          size={size}
          {...zoomProps}
        />
      );
    }
    const VideoPlayer = media.getVideoPlayer();
    return (
      isActive && (
        <VideoPlayer
          uri={url}
          onError={() => setIsUnplayable(true)}
          style={size}
        />
      )
    );
  }

  return (
    <View aria-hidden={!isActive} style={[styles.page, size]}>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {justifyContent: 'center', overflow: 'hidden'},
  failure: {margin: SPACING.lg},
});
