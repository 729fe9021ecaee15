import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorRole, RADIUS, TONES } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Action {
  label: string;
  onPress(): void;
}

interface Props extends Action {
  kind?: 'strong' | 'soft' | 'text';
  /** The ink of a text button. */
  color?: ColorRole;
  icon?: IconName;
  /** Tells a screen reader what it acts on, where many buttons share a label. */
  hint?: string;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'strong',
  color = 'primary',
  icon,
  hint,
  busy,
  disabled,
}: Props): ReactElement {
  const palette = usePalette();
  const tone = kind === 'text' ? undefined : TONES[kind];
  const ink = tone?.ink ?? (disabled ? 'onSurfaceVariant' : color);

  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, tone && [styles.filled, { backgroundColor: palette[tone.fill] }]]}
    >
      {busy ? <Spinner size={18} color={ink} /> : icon && <Icon name={icon} size={18} color={ink} />}
      <Text size={tone ? 'body' : 'small'} color={ink} medium centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ label, icon, onPress }: Action & { icon: IconName }): ReactElement {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} color="onSurface" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS.button,
  },
  filled: { minHeight: 52, paddingHorizontal: 24, paddingVertical: 8 },
  label: { flexShrink: 1 },
});
