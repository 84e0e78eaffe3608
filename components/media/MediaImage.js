import {Image} from 'expo-image';
import {StyleSheet} from 'react-native';

/** Fills its parent. It has no disk cache, which would outlast sign-out. */
export function MediaImage({url, ...imageProps}) {
  return (
    <Image
      source={{uri: url}}
      recyclingKey={url}
      cachePolicy="memory"
      accessibilityLabel=""
      draggable={false}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
