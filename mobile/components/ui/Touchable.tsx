import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a label, a thumb-sized target and a ripple. */
export function Touchable({ label, role = 'button', style, ...rest }: TouchableProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role={role}
      aria-label={label}
      android_ripple={{ color: `${palette.onSurface}1F`, foreground: true }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, overflow: 'hidden' },
  pressed: { opacity: 0.8 },
});
