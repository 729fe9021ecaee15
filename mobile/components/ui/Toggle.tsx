import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from './Icon';

const SLIDE = { duration: 150 };

/** The picture of a Material 3 switch, since React Native's own is Material 2. The row around it is the control. */
export function Toggle({ on }: { on: boolean }): ReactElement {
  const palette = usePalette();
  const slid = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? 20 : 0, SLIDE) }, { scale: withTiming(on ? 1 : 2 / 3, SLIDE) }],
  }));
  const track = on
    ? { backgroundColor: palette.primary, borderColor: palette.primary }
    : { backgroundColor: palette.surfaceContainerHighest, borderColor: palette.outline };

  return (
    <View style={[styles.track, track]}>
      <Animated.View style={[styles.thumb, { backgroundColor: on ? palette.onPrimary : palette.outline }, slid]}>
        {on && <Icon name="check" size={16} color="primary" />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, padding: 2, borderWidth: 2, borderRadius: 16 },
  thumb: { width: 24, height: 24, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
});
