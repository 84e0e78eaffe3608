import {useEffect} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {MediaImage} from '../../../components/media/MediaImage';
import {translate} from '../../../logic/localization/translate';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;

/** Fits a photo in `size`. A pinch or a double tap zooms it, and a drag then pans it. */
export function ZoomablePhoto({
  url,
  aspectRatio,
  size,
  isZoomed,
  onZoomChange,
}) {
  const {width, height} = size;
  const photoWidth = Math.min(width, height * aspectRatio);
  const scale = useSharedValue(1);
  const offset = useSharedValue({x: 0, y: 0});

  function movePhoto(changeX, changeY) {
    'worklet';
    const scaledWidth = photoWidth * scale.get();
    const maxX = Math.max(scaledWidth - width, 0) / 2;
    const maxY = Math.max(scaledWidth / aspectRatio - height, 0) / 2;
    const {x, y} = offset.get();
    offset.set({
      x: clamp(x + changeX, -maxX, maxX),
      y: clamp(y + changeY, -maxY, maxY),
    });
  }

  const pinch = Gesture.Pinch()
    .onChange(({scaleChange}) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
      movePhoto(0, 0);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({changeX, changeY}) => movePhoto(changeX, changeY));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(() => {
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      scheduleOnRN(onZoomChange, !isZoomed);
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: offset.get().x},
      {translateY: offset.get().y},
      {scale: scale.get()},
    ],
  }));

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1));
      offset.set(withTiming({x: 0, y: 0}));
    }
  }, [isZoomed, scale, offset]);

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
      touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View
        accessible
        role="img"
        aria-label={translate('media.kinds.image.label')}
        collapsable={false}>
        <Animated.View style={[size, zoomStyle]}>
          <MediaImage url={url} contentFit="contain" allowDownscaling={false} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
