import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {Row} from '../../../components/layout/Row';
import {AppIcon} from '../../../components/media/AppIcon';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {RADIUS, SPACING, TOUCH_TARGET} from '../../../styles/metrics';

export function SidebarLink({routeName, icon, isCurrent, onNavigate}) {
  const {colors} = useTheme();
  const navigation = useNavigation();
  const color = isCurrent ? 'onPrimaryContainer' : 'onSurfaceVariant';
  const label = translate(`editor.sections.${routeName}.title`);

  function openSection() {
    onNavigate();
    navigation.navigate(routeName, undefined, {pop: true});
  }

  return (
    <AppPressable
      aria-label={label}
      aria-current={isCurrent ? 'page' : undefined}
      onPress={openSection}>
      <Row
        style={[
          styles.link,
          isCurrent && {backgroundColor: colors.primaryContainer},
        ]}>
        <AppIcon name={icon} size={22} color={color} />
        <AppText
          variant={isCurrent ? 'bodyStrong' : 'bodyMedium'}
          color={color}>
          {label}
        </AppText>
      </Row>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.tile,
  },
});
