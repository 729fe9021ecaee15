import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorRole } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

export function Spinner({ size = 40, color = 'primary' }: { size?: number; color?: ColorRole }): ReactElement {
  return <ActivityIndicator aria-label="Working" size={size} color={usePalette()[color]} />;
}
