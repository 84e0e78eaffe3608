import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {Row} from '../../../components/layout/Row';
import {AppIcon} from '../../../components/media/AppIcon';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {formatDuration} from '../../../logic/media/duration';
import {RADIUS, SPACING, TOUCH_TARGET} from '../../../styles/metrics';
import {SeekBar} from './SeekBar';
import {useVoicePlayback} from './useVoicePlayback';

const DISC_SIZE = 32;

export function VoicePlayer({attachment, style}) {
  const {colors} = useTheme();
  const {durationSec, waveform} = attachment;
  const playback = useVoicePlayback(attachment);
  const {isPlaying, isLoading, positionSec} = playback;

  return (
    <View style={style} testID="voiceNote">
      <Row gap={SPACING.sm}>
        <AppPressable
          aria-label={translate(`media.voice.${isPlaying ? 'pause' : 'play'}`)}
          aria-busy={isLoading}
          onPress={isPlaying ? playback.pausePlayback : playback.startPlayback}
          style={styles.button}>
          <View style={[styles.disc, {backgroundColor: colors.primary}]}>
            {isLoading ? (
              <ActivityIndicator aria-hidden color={colors.onPrimary} />
            ) : (
              <AppIcon
                name={isPlaying ? 'pause' : 'play'}
                size={20}
                color="onPrimary"
              />
            )}
          </View>
        </AppPressable>
        <SeekBar
          waveform={waveform}
          durationSec={durationSec}
          positionSec={positionSec}
          onSeek={playback.seekPlayback}
        />
        <AppText variant="caption" style={styles.time}>
          {formatDuration(isPlaying || positionSec ? positionSec : durationSec)}
        </AppText>
      </Row>
      {playback.hasFailed && (
        <AppText variant="caption" role="alert">
          {translate('media.voice.failed')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    padding: (TOUCH_TARGET - DISC_SIZE) / 2,
    marginHorizontal: (DISC_SIZE - TOUCH_TARGET) / 2,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  time: {fontVariant: ['tabular-nums']},
});
