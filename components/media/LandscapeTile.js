import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../styles/metrics';
import {Landscape} from './Landscape';

/** Renders the square crop of the landscape of `seed`, with `children` centered on it. */
export function LandscapeTile({seed, size = 64, children}) {
  return (
    <View style={[styles.tile, {width: size, height: size}]}>
      <Landscape seed={seed} isTile style={styles.landscape} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
  landscape: {borderRadius: RADIUS.tile},
});
