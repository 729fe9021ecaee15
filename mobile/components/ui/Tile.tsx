import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { RADIUS, type Tone, TONES } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const SPRING = { duration: 200, dampingRatio: 0.7 };

export function Tile({ tone, style, ...rest }: TouchableProps & { tone: Tone }): ReactElement {
  const palette = usePalette();
  const scale = useSharedValue(1);
  const sprung = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View style={[styles.fill, sprung]}>
      <Touchable
        onPressIn={() => scale.set(withSpring(0.95, SPRING))}
        onPressOut={() => scale.set(withSpring(1, SPRING))}
        style={[styles.fill, styles.tile, { backgroundColor: palette[TONES[tone].fill] }, style]}
        {...rest}
      />
    </Animated.View>
  );
}

export function SmallTile({
  icon,
  detail,
  ...rest
}: TouchableProps & { icon: IconName; detail: string }): ReactElement {
  return (
    <Tile tone="soft" style={styles.small} {...rest}>
      <Icon name={icon} color="onSecondaryContainer" />
      <View style={styles.words}>
        <Text medium>{rest.label}</Text>
        <Text size="caption" color="onSecondaryContainer">
          {detail}
        </Text>
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.tile },
  small: { minHeight: 80, flexDirection: 'row', gap: 10, padding: 12 },
  words: { flexShrink: 1 },
});
