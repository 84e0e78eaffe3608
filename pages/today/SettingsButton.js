import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {AppPressable} from '../../components/buttons/AppPressable';
import {Avatar} from '../../components/media/Avatar';
import {useUserField} from '../../data/users';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/metrics';

export function SettingsButton() {
  const navigation = useNavigation();
  const displayName = useUserField('displayName');

  return (
    <AppPressable
      aria-label={translate('today.openSettings')}
      onPress={() => navigation.navigate('Settings')}
      style={styles.button}
      testID="today.settingsButton">
      <Avatar name={displayName} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {marginRight: SPACING.sm},
});
