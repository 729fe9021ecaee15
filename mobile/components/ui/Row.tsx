import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

/** Below this width, counted in dp of ordinary text, a symbol would squeeze words until they break. */
const CRAMPED_WIDTH = 240;

interface ContentProps {
  title: string;
  detail?: string;
  icon?: IconName | ReactElement;
  destructive?: boolean;
}

function Content({ title, detail, icon, destructive }: ContentProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / fontScale >= CRAMPED_WIDTH;
  const color = destructive ? 'error' : undefined;
  return (
    <>
      {typeof icon === 'string' ? roomy && <Icon name={icon} color={color} /> : icon}
      <View style={styles.words}>
        <Text color={color}>{title}</Text>
        {detail !== undefined && (
          <Text size="small" color="onSurfaceVariant">
            {detail}
          </Text>
        )}
      </View>
    </>
  );
}

/** A button when it has `onPress`, and otherwise a plain fact. */
export function Row({ onPress, ...content }: ContentProps & { onPress?(): void }): ReactElement {
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        <Content {...content} />
      </View>
    );
  }
  return (
    <Touchable label={content.title} accessibilityHint={content.detail} onPress={() => onPress()} style={styles.row}>
      <Content {...content} />
      {!content.destructive && <Icon name="chevron-right" />}
    </Touchable>
  );
}

export function SwitchRow({
  on,
  onChange,
  ...content
}: ContentProps & { on: boolean; onChange(on: boolean): void }): ReactElement {
  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.detail}
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={styles.row}
    >
      <Content {...content} />
      {/* Keyed, so that it does not slide when a list recycles the row. */}
      <Toggle key={content.title} on={on} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 10,
  },
  words: { flex: 1 },
});
