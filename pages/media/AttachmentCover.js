import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {AppText} from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {AttachmentTile} from './AttachmentTile';
import {describeAttachment, isVisual} from './describeAttachment';

const MAX_TILE_COUNT = 3;

/** Previews photos and videos across the top of a card. It handles no press. */
export function AttachmentCover({attachments, height = 120, style}) {
  const {colors} = useTheme();
  const visuals = attachments.filter(isVisual);
  const hiddenCount = visuals.length - MAX_TILE_COUNT;
  if (visuals.length === 0) {
    return null;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={
        visuals.length === 1
          ? describeAttachment(visuals[0])
          : translate('media.cover', {count: visuals.length})
      }
      style={[styles.cover, {height}, style]}>
      {visuals.slice(0, MAX_TILE_COUNT).map((attachment, index) => (
        <AttachmentTile key={attachment.id} attachment={attachment}>
          {hiddenCount > 0 && index === MAX_TILE_COUNT - 1 && (
            <View style={[styles.more, {backgroundColor: colors.photoScrim}]}>
              <AppText variant="title" color="onHero">
                {translate('media.more', {count: hiddenCount})}
              </AppText>
            </View>
          )}
        </AttachmentTile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {flexDirection: 'row', gap: 2, overflow: 'hidden'},
  more: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
