import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { RADIUS, SPACE, WIDTH } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { IconButton } from './Button';
import { useBottomPadding } from './Screen';
import { Text } from './Text';

const CLOSING_DRAG = 96;
const CLOSING_SPEED = 800;

/** Dims what is behind a sheet or a dialog. Those have a button that closes them, so readers skip this. */
export function Scrim({ onPress }: { onPress(): void }): ReactElement {
  const backgroundColor = `${usePalette().scrim}73`;
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor }]}
    />
  );
}

export function Sheet({
  title,
  onClose,
  children,
}: PropsWithChildren<{ title: string; onClose(): void }>): ReactElement {
  const palette = usePalette();
  const drop = useSharedValue(useWindowDimensions().height / 2);
  const dropped = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withTiming(0, { duration: 220 })), [drop]);

  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING_DRAG || velocityY > CLOSING_SPEED) scheduleOnRN(onClose);
      else drop.set(withTiming(0));
    });

  return (
    <View style={[styles.stage, { paddingTop: useSafeAreaInsets().top + SPACE.groups }]}>
      <Scrim onPress={onClose} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, { backgroundColor: palette.surfaceContainer }, dropped]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View style={[styles.handle, { backgroundColor: palette.outline }]} />
            <View style={styles.bar}>
              <Text role="heading" size="title" style={styles.title}>
                {title}
              </Text>
              <IconButton label="Close" icon="close" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView contentContainerStyle={[styles.content, useBottomPadding()]}>{children}</ScrollView>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: WIDTH.list,
    borderTopLeftRadius: RADIUS.dialog,
    borderTopRightRadius: RADIUS.dialog,
  },
  handle: { width: 32, height: 4, alignSelf: 'center', marginTop: 12, borderRadius: 2 },
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.wideGutter, paddingRight: 8, paddingBottom: 8 },
  title: { flex: 1 },
  content: { gap: 12, paddingHorizontal: SPACE.gutter },
});
