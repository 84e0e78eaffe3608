import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {Landscape} from '../../../components/media/Landscape';
import {createVideoSource} from '../../../logic/library/videoSource';
import {translate} from '../../../logic/localization/translate';
import {RADIUS, SPACING} from '../../../styles/metrics';
import {PlayBadge} from '../PlayBadge';
import {RemoteView} from './RemoteView';

/** Renders a poster, and contacts the video's host only after the member presses it. */
export function LibraryVideo({item}) {
  const {colors} = useTheme();
  const [isStarted, setIsStarted] = useState(false);

  if (isStarted) {
    return (
      <RemoteView
        source={createVideoSource(item.url)}
        title={translate('library.item.player')}
        style={[styles.frame, {backgroundColor: colors.scrim}]}
      />
    );
  }
  return (
    <AppPressable
      aria-label={translate('library.item.play')}
      onPress={() => setIsStarted(true)}
      style={[styles.frame, styles.poster]}
      testID="libraryItem.playButton">
      <Landscape seed={item.id} />
      <PlayBadge size={64} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    marginHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  poster: {alignItems: 'center', justifyContent: 'center'},
});
