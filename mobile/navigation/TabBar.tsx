import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName, Text, Touchable } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, IconName> = { Home: 'laptop-mac', History: 'history', Settings: 'settings' };

/** Material 3's navigation bar. Unlike the navigator's own, it grows with the text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const palette = usePalette();

  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: palette.surfaceContainer, paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index;
        const press = (): void => {
          const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!selected && !event.defaultPrevented) navigation.navigate(name);
        };
        return (
          <Touchable key={key} role="tab" label={name} aria-selected={selected} onPress={press} style={styles.tab}>
            <View
              style={[
                styles.pill,
                { backgroundColor: selected ? palette.secondaryContainer : palette.surfaceContainer },
              ]}
            >
              <Icon name={ICONS[name as keyof TabRoutes]} color={selected ? 'primary' : 'onSurfaceVariant'} />
            </View>
            <Text size="caption" color={selected ? 'onSurface' : 'onSurfaceVariant'} medium={selected}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center' },
  tab: { flex: 1, maxWidth: 168, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: 8 },
  pill: { width: 64, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.group },
});
