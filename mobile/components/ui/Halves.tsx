import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';

/** Two things of equal width side by side. They stack when either needs more than its half, as with large text. */
export function Halves({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={styles.half}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.tiles / 2 },
  // Just under a half, so that rounding never wraps them.
  half: { flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', padding: SPACE.tiles / 2 },
});
