import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

function ScreenVisibility({children}) {
  const isFocused = useIsFocused();

  return (
    <View style={[styles.screen, !isFocused && styles.covered]}>
      {children}
    </View>
  );
}

/**
 * Hides a covered screen with `visibility` instead of detaching it with
 * `display: none`, under which FlashList measures every row as 0 high, renders
 * all of them and loses its scroll offset.
 */
export const stackConfiguration = {
  screenOptions: {detachPreviousScreen: false},
  screenLayout: ({children}) => <ScreenVisibility>{children}</ScreenVisibility>,
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  covered: {visibility: 'hidden'},
});
