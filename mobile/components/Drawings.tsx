import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import palettes from '@/constants/palette.json';
import { usePalette } from '@/hooks/usePalette';

/** The path of `assets/mark.svg`, 24 square. */
const MARK =
  'M3.6 3.4a1.4 1.4 0 0 1 2.8 0v4.05A6.9 6.9 0 0 1 17.4 13v4.22l1.21-1.21a1.4 1.4 0 0 1 1.98 1.98l-3.6 3.6a1.4 1.4 0 0 1-1.98 0l-3.6-3.6a1.4 1.4 0 0 1 1.98-1.98l1.21 1.21V13a4.1 4.1 0 0 0-8.2 0v7.6a1.4 1.4 0 0 1-2.8 0z';

export function Logo(): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={86} height={86} viewBox="-7 -7 38 38">
        <Rect x={-7} y={-7} width={38} height={38} rx={11} fill={palettes.seed} />
        <Path d={MARK} fill={palettes.light.onPrimary} />
      </Svg>
    </View>
  );
}

/** A laptop whose display is lit while it can be reached. */
export function MacDrawing({ lit }: { lit: boolean }): ReactElement {
  const palette = usePalette();
  const { light, dark, seed } = palettes;
  const [sky, wave, mark] = lit
    ? [seed, light.primaryContainer, light.onPrimary]
    : [dark.surfaceContainerHigh, dark.outlineVariant, dark.outline];

  return (
    <View aria-hidden>
      <Svg width={156} height={96} viewBox="0 0 156 96">
        <Path
          d="M15 88V9a8 8 0 0 1 8-8h110a8 8 0 0 1 8 8v79z"
          fill={dark.surfaceContainerLowest}
          stroke={palette.outline}
          strokeWidth={1.5}
        />
        <Path d="M19.5 82V9.5a4 4 0 0 1 4-4h109a4 4 0 0 1 4 4V82z" fill={sky} />
        <Path d="M19.5 52c22-16 38 14 62 10s34-30 55-32v52h-117z" fill={wave} opacity={0.2} />
        <Path d="M19.5 72c26-14 42 4 66 2s34-14 51-18v26h-117z" fill={wave} opacity={0.35} />
        <Rect x={69} y={3} width={18} height={6} rx={2} fill={dark.surfaceContainerLowest} />
        <Path d={MARK} fill={mark} transform="translate(63 23) scale(1.25)" />
        <Path d="M1 87h154v2a6 6 0 0 1-6 6H7a6 6 0 0 1-6-6z" fill={light.outlineVariant} />
        <Path d="M65 87h26a3.5 3.5 0 0 1-3.5 3.5h-19A3.5 3.5 0 0 1 65 87z" fill={dark.outline} />
      </Svg>
    </View>
  );
}
