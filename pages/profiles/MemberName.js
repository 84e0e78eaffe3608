import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {AppPressable} from '../../components/buttons/AppPressable';
import {AppText} from '../../components/text/AppText';
import {useDisplayName} from '../../data/profiles';
import {translate} from '../../logic/localization/translate';
import {TOUCH_TARGET} from '../../styles/metrics';
import {TYPOGRAPHY} from '../../styles/typography';

/** Renders a member's name, which opens their profile card. `style` applies to the link, and other props to its `AppText`. */
export function MemberName({userId, variant = 'title', style, ...textProps}) {
  const navigation = useNavigation();
  const name = useDisplayName(userId);
  // The touch target extends beyond the line without moving its neighbors.
  const inset = (TOUCH_TARGET - TYPOGRAPHY[variant].lineHeight) / 2;

  return (
    <AppPressable
      role="link"
      aria-label={name === '' ? translate('common.loading') : undefined}
      onPress={() => navigation.navigate('Profile', {userId})}
      style={[
        styles.link,
        {paddingVertical: inset, marginVertical: -inset},
        style,
      ]}>
      <AppText variant={variant} numberOfLines={1} {...textProps}>
        {name}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    maxWidth: '100%',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
  },
});
