import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {AppPressable} from '../components/buttons/AppPressable';
import {AppIcon} from '../components/media/AppIcon';
import {useSnackbarOffset} from '../components/popups/useSnackbarOffset';
import {AppText} from '../components/text/AppText';
import {translate} from '../logic/localization/translate';
import {
  FIXED_SHAPE_FONT_SCALE,
  RADIUS,
  SPACING,
  TAB_BAR_HEIGHT,
} from '../styles/metrics';
import {TabBadge} from './TabBadge';
import {TABS} from './tabs';

function TabButton({tab, isSelected, onPress}) {
  const {colors} = useTheme();
  const label = translate(tab.labelKey);
  const unreadCount = tab.useUnreadCount?.() ?? 0;
  const color = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';
  const backgroundColor = isSelected ? colors.primaryContainer : colors.surface;

  return (
    <AppPressable
      role="tab"
      aria-label={label}
      accessibilityHint={
        unreadCount > 0
          ? translate('inbox.unreadCount', {count: unreadCount})
          : undefined
      }
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
      testID={`tabBar.${tab.name}`}>
      <View style={[styles.indicator, {backgroundColor}]}>
        <AppIcon name={tab.icon} color={color} />
        {unreadCount > 0 && (
          <TabBadge count={unreadCount} testID={`tabBar.${tab.name}.badge`} />
        )}
      </View>
      <AppText
        variant="badge"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
        {label}
      </AppText>
    </AppPressable>
  );
}

export function TabBar({state, navigation, insets}) {
  const {colors} = useTheme();
  useSnackbarOffset(TAB_BAR_HEIGHT);
  const barStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.outlineVariant,
    height: TAB_BAR_HEIGHT + insets.bottom,
    paddingBottom: insets.bottom,
  };

  function selectTab(route) {
    // On this event the selected tab's stack returns to its root.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          tab={TABS[index]}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: SPACING.xs},
  tab: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2},
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
