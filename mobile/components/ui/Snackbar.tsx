import { type PropsWithChildren, type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, AppState, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, TOUCH_TARGET, WIDTH } from '@/constants/theme';
import { requiredContext } from '@/hooks/requiredContext';
import { usePalette } from '@/hooks/usePalette';
import { Button } from './Button';
import { Text } from './Text';

const SHOWN_MS = 6000;
const ABOVE_TAB_BAR = 100;

interface Snack {
  text: string;
  /** Offers Undo. Exactly one of the two is called: `commit` when the offer ends untaken. */
  undoable?: { undo(): void; commit(): void };
}

const [SnackbarContext, useSnackbar] = requiredContext<(snack: Snack) => void>('The snackbar');
export { useSnackbar };

export function SnackbarHost({ children }: PropsWithChildren): ReactElement {
  const [snack, setSnack] = useState<Snack>();
  const offer = useRef<Snack['undoable']>(undefined);

  const show = useCallback((next?: Snack): void => {
    offer.current?.commit();
    offer.current = next?.undoable;
    setSnack(next);
    if (next) AccessibilityInfo.announceForAccessibility(next.text);
  }, []);

  useEffect(() => {
    if (!snack) return;
    const timer = setTimeout(() => show(), SHOWN_MS);
    // Timers stop in the background, and the app may never come back.
    const leaving = AppState.addEventListener('change', (state) => state === 'background' && show());
    return () => {
      clearTimeout(timer);
      leaving.remove();
    };
  }, [snack, show]);

  function undo(): void {
    offer.current?.undo();
    offer.current = undefined;
    show();
  }

  return (
    <SnackbarContext value={show}>
      {children}
      {snack && <Snackbar text={snack.text} onUndo={snack.undoable && undo} />}
    </SnackbarContext>
  );
}

function Snackbar({ text, onUndo }: { text: string; onUndo?(): void }): ReactElement {
  const palette = usePalette();
  const bottom = useSafeAreaInsets().bottom + ABOVE_TAB_BAR;

  return (
    <KeyboardStickyView
      offset={{ opened: bottom - SPACE.gutter }}
      pointerEvents={onUndo ? 'box-none' : 'none'}
      style={[styles.stage, { bottom }]}
    >
      <View style={[styles.snackbar, { backgroundColor: palette.inverseSurface }]}>
        <Text role="alert" size="small" color="inverseOnSurface" style={styles.text}>
          {text}
        </Text>
        {onUndo && <Button kind="text" color="inversePrimary" label="Undo" onPress={onUndo} />}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', left: SPACE.gutter, right: SPACE.gutter, alignItems: 'center' },
  snackbar: {
    width: '100%',
    maxWidth: WIDTH.task,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderRadius: RADIUS.field,
  },
  text: { flex: 1, paddingHorizontal: SPACE.gutter, paddingVertical: 12 },
});
