import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {Row} from '../../components/layout/Row';
import {AppIcon} from '../../components/media/AppIcon';
import {MediaImage} from '../../components/media/MediaImage';
import {AppText} from '../../components/text/AppText';
import {useMediaUrl} from '../../data/media/mediaHooks';
import {translate} from '../../logic/localization/translate';
import {formatDuration} from '../../logic/media/duration';
import {useIsOnline} from '../../services/useIsOnline';
import {FIXED_SHAPE_FONT_SCALE, RADIUS, SPACING} from '../../styles/metrics';

/** Fills its parent with a photo, or with a video's poster and duration. */
export function AttachmentTile({attachment, children}) {
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const isVideo = attachment.kind === 'video';
  const {url, isUnavailable} = useMediaUrl(
    isVideo ? attachment.posterPath : attachment.storagePath,
  );

  return (
    <View style={[styles.tile, {backgroundColor: colors.primaryContainer}]}>
      {url ? (
        <MediaImage url={url} testID="attachment.image" />
      ) : (
        <AppIcon
          name={isVideo ? 'video-outline' : 'image-outline'}
          color="onPrimaryContainer"
        />
      )}
      {isUnavailable && (
        <AppText
          variant="caption"
          color="onPrimaryContainer"
          align="center"
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
          {translate(`media.${isOnline ? 'unavailable' : 'offline'}.title`)}
        </AppText>
      )}
      {isVideo && !isUnavailable && (
        <Row
          gap={2}
          style={[styles.badge, {backgroundColor: colors.photoScrim}]}>
          <AppIcon name="play" size={18} color="onHero" />
          <AppText
            variant="captionStrong"
            color="onHero"
            maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
            {formatDuration(attachment.durationSec)}
          </AppText>
        </Row>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  badge: {
    position: 'absolute',
    left: SPACING.sm,
    bottom: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
