import {useEventListener} from 'expo';
import {useVideoPlayer, VideoView} from 'expo-video';
import {useEffect} from 'react';

/** Plays `uri` at once, with the platform's controls. */
export function VideoPlayer({uri, onError, style}) {
  const player = useVideoPlayer(uri);

  useEventListener(player, 'statusChange', ({status}) => {
    if (status === 'error') {
      onError();
    }
  });
  useEffect(() => {
    player.play();
  }, [player]);

  return (
    <VideoView
      player={player}
      contentFit="contain"
      nativeControls
      playsInline
      style={style}
    />
  );
}
