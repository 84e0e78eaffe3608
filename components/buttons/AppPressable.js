import {Pressable, StyleSheet} from 'react-native';

/** Renders the base of every control, dimmed while pressed or disabled. */
export function AppPressable({
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({pressed}) => [
        isDisabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});
