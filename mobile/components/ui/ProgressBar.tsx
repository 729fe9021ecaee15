import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { usePalette } from '@/hooks/usePalette';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const palette = usePalette();
  // A transform moves without laying the row out again.
  const grown = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(fraction, { duration: 200, easing: Easing.linear }) }],
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      style={[styles.track, { backgroundColor: palette.secondaryContainer }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: palette.primary }, grown]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: 2, overflow: 'hidden' },
  bar: { flex: 1, transformOrigin: 'left' },
});
