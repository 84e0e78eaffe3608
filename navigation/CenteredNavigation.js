import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {Column} from '../components/layout/Column';
import {RootNavigation} from './RootNavigation';

/** Renders the member's screens, in a centered column on a wide browser window. */
export function CenteredNavigation() {
  const {colors} = useTheme();

  return (
    <View style={[styles.window, {backgroundColor: colors.background}]}>
      <Column>
        <RootNavigation />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({window: {flex: 1}});
