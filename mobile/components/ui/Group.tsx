import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { Text } from './Text';

export function GroupTitle({ children, style }: { children: string; style?: StyleProp<TextStyle> }): ReactElement {
  return (
    <Text role="heading" size="small" color="primary" medium style={[styles.aside, style]}>
      {children}
    </Text>
  );
}

/** Rows in an outlined box, with a line between each two. */
export function Group({ title, note, children }: PropsWithChildren<{ title?: string; note?: string }>): ReactElement {
  const line = { borderColor: usePalette().outlineVariant };
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.group}>
      {title !== undefined && <GroupTitle>{title}</GroupTitle>}
      <View style={[styles.box, line]}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && [styles.divided, line]}>
            {row}
          </View>
        ))}
      </View>
      {note !== undefined && (
        <Text size="caption" color="onSurfaceVariant" style={styles.aside}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  aside: { paddingHorizontal: SPACE.gutter },
  box: { borderWidth: 1, borderRadius: RADIUS.group, overflow: 'hidden' },
  divided: { borderTopWidth: 1 },
});
