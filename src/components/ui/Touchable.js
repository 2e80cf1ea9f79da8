import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with a role and visible pressed and disabled states. */
export function Touchable({
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  disabled,
  ...props
}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
