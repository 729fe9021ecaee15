import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, WIDTH } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { IconButton } from './Button';
import { Text } from './Text';

/** Keeps a field's error and the button under it above the keyboard too. */
const ROOM_UNDER_FIELD = 140;

interface Props extends PropsWithChildren {
  title?: string;
  onBack?(): void;
  action?: ReactNode;
}

/** The ground and the top bar. Content scrolls under the system's bottom bar, so that inset is left to it. */
export function Screen({ title, onBack, action, children }: Props): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: usePalette().surface, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.column}>
        {title !== undefined && (
          <View style={styles.bar}>
            {onBack && <IconButton label="Back" icon="arrow-back" onPress={onBack} />}
            <Text role="heading" size="title" style={[styles.fill, !onBack && styles.firstTitle]}>
              {title}
            </Text>
            {action}
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

/** For content that reaches the bottom of the display, with no tab bar under it. */
export function useBottomPadding(): { paddingBottom: number } {
  return { paddingBottom: useSafeAreaInsets().bottom + SPACE.gutter };
}

/** A page with one thing to read or do. Its buttons rest at the bottom, and scroll with it when it is long. */
export function TaskPage({ buttons, children }: PropsWithChildren<{ buttons?: ReactNode }>): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={ROOM_UNDER_FIELD}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
    >
      <View style={[styles.task, useBottomPadding()]}>
        <View style={styles.taskBody}>{children}</View>
        {buttons !== undefined && <View style={styles.buttons}>{buttons}</View>}
      </View>
    </KeyboardAwareScrollView>
  );
}

/** A tab's scrolling column of groups. */
export function ListPage({ children }: PropsWithChildren): ReactElement {
  return <ScrollView contentContainerStyle={styles.list}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { flex: 1, width: '100%', maxWidth: WIDTH.list, alignSelf: 'center' },
  bar: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: 4, padding: 4 },
  firstTitle: { paddingLeft: 12 },
  task: {
    flexGrow: 1,
    width: '100%',
    maxWidth: WIDTH.task,
    alignSelf: 'center',
    gap: SPACE.groups,
    paddingHorizontal: SPACE.wideGutter,
    paddingTop: 8,
  },
  taskBody: { flexGrow: 1, gap: SPACE.groups },
  buttons: { gap: 8 },
  list: { flexGrow: 1, gap: SPACE.groups, paddingHorizontal: SPACE.gutter, paddingTop: 4, paddingBottom: SPACE.groups },
});
