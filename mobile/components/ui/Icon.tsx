import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorRole, type Tone, TONES } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 24, color = 'onSurfaceVariant' }: Props & { color?: ColorRole }): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}

export function IconDisc({ name, size = 40, tone = 'soft' }: Props & { tone?: Tone }): ReactElement {
  const { fill, ink } = TONES[tone];
  return (
    <View
      style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor: usePalette()[fill] }]}
    >
      <Icon name={name} size={size / 2} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
