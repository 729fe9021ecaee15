import { useColorScheme } from 'react-native';
import palette from '@/constants/palette.json';
import type { Palette } from '@/constants/theme';

export const useIsDark = (): boolean => useColorScheme() === 'dark';

export const usePalette = (): Palette => (useIsDark() ? palette.dark : palette.light);
