import {Keyboard, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {AppPressable} from '../../components/buttons/AppPressable';
import {AppIcon} from '../../components/media/AppIcon';
import {usePopup} from '../../components/popups/usePopup';
import {translate} from '../../logic/localization/translate';
import {RADIUS, SPACING, TOUCH_TARGET} from '../../styles/metrics';
import {AttachmentTile} from './AttachmentTile';
import {describeAttachment} from './describeAttachment';
import {MediaViewer} from './viewer/MediaViewer';
import {pauseVoiceNotes} from './voice/useVoicePlayback';

const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 2;

function getWideStyle({width, height}) {
  const aspectRatio = Math.min(
    Math.max(width / height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  return {width: '100%', aspectRatio};
}

/** Lays out photos and videos in two columns. With an odd count, the first spans both. */
export function AttachmentGrid({attachments, onRemove}) {
  const {colors} = useTheme();
  const viewer = usePopup();
  const isFirstWide = attachments.length % 2 === 1;

  function openViewer(index) {
    Keyboard.dismiss();
    pauseVoiceNotes();
    viewer.open(index);
  }

  return (
    <View style={styles.grid}>
      {attachments.map((attachment, index) => (
        <View
          key={attachment.id}
          style={[
            styles.cell,
            index === 0 && isFirstWide && getWideStyle(attachment),
          ]}>
          <AppPressable
            aria-label={describeAttachment(attachment)}
            onPress={() => openViewer(index)}
            style={styles.tile}>
            <AttachmentTile attachment={attachment} />
          </AppPressable>
          {onRemove && (
            <AppPressable
              aria-label={translate(`media.kinds.${attachment.kind}.remove`)}
              onPress={() => onRemove(attachment)}
              style={styles.removeButton}>
              <View style={[styles.disc, {backgroundColor: colors.photoScrim}]}>
                <AppIcon name="close" size={18} color="onHero" />
              </View>
            </AppPressable>
          )}
        </View>
      ))}
      {viewer.isOpen && (
        <MediaViewer
          attachments={attachments}
          initialIndex={viewer.value}
          onClose={viewer.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs},
  cell: {width: '50%', aspectRatio: 4 / 3, padding: SPACING.xs},
  tile: {flex: 1, borderRadius: RADIUS.tile, overflow: 'hidden'},
  removeButton: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {padding: SPACING.xs, borderRadius: RADIUS.pill},
});
