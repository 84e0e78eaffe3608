import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {AppPressable} from '../../components/buttons/AppPressable';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/metrics';
import {OwnAvatar} from '../media/OwnAvatar';

export function SettingsButton() {
  const navigation = useNavigation();

  return (
    <AppPressable
      aria-label={translate('today.openSettings')}
      onPress={() => navigation.navigate('Settings')}
      style={styles.button}
      testID="today.settingsButton">
      <OwnAvatar />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {marginRight: SPACING.sm},
});
