import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type ColorRole, TYPE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

interface Props extends TextProps {
  size?: keyof typeof TYPE;
  color?: ColorRole;
  medium?: boolean;
  centered?: boolean;
}

export function Text({ size = 'body', color = 'onSurface', medium, centered, style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      style={[
        styles.base,
        styles[size],
        { color: palette[color] },
        medium && styles.medium,
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  base: { maxWidth: '100%', textAlign: 'left' },
  medium: { fontWeight: '500' },
  centered: { textAlign: 'center' },
});
