import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { Banner, Button, Message, TaskPage, Text } from '@/components/ui';
import palette from '@/constants/palette.json';
import { RADIUS, SPACE } from '@/constants/theme';
import { useAttempt } from '@/hooks/useAttempt';
import { useShell } from '@/hooks/useShell';

const CORNERS = 'M16 30v-8a6 6 0 0 1 6-6h8M70 16h8a6 6 0 0 1 6 6v8M84 70v8a6 6 0 0 1-6 6h-8M30 84h-8a6 6 0 0 1-6-6v-8';
const CAMERA_USE = 'Hitherly needs the camera only to scan the code on your Mac. It keeps no pictures.';

export function Scan({ problem, onCode }: { problem?: string; onCode(code: string): void }): ReactElement {
  const shell = useShell();
  const allowed = useStore(shell.grants, ({ camera }) => camera === 'granted');
  const [broken, setBroken] = useState(false);

  if (!allowed) return <AskCamera />;
  if (broken) {
    return (
      <TaskPage buttons={<Button label="Try again" onPress={() => setBroken(false)} />}>
        <Message
          picture="no-photography"
          tone="error"
          title="The camera did not start"
          body="Another app may be using it. Close that app and try again."
        />
      </TaskPage>
    );
  }

  return (
    <TaskPage>
      <View style={styles.viewfinder}>
        <shell.Scanner onCode={onCode} onFailure={() => setBroken(true)} />
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Path
              d={CORNERS}
              fill="none"
              stroke={problem ? palette.dark.error : palette.dark.primary}
              strokeWidth={1.2}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </View>
      {problem !== undefined && <Banner tone="error" icon="error-outline" body={problem} />}
      <View style={styles.guidance}>
        <Text size="lead" medium centered>
          Point at the QR code on your Mac
        </Text>
        <Text size="small" color="onSurfaceVariant" centered>
          Open Hitherly in the Mac’s menu bar to show it.
        </Text>
      </View>
    </TaskPage>
  );
}

/** Shows the system's prompt on arrival, with the reason behind it. */
function AskCamera(): ReactElement {
  const shell = useShell();
  const attempt = useAttempt();
  const askable = useStore(shell.grants, ({ camera }) => camera === 'askable');
  const [asking, setAsking] = useState(askable);

  useEffect(() => {
    if (asking) void attempt(shell.ask('camera')).then(() => setAsking(false));
  }, [asking, attempt, shell]);

  if (asking) {
    return (
      <TaskPage>
        <Message picture="photo-camera" title="Allow the camera" body={CAMERA_USE} />
      </TaskPage>
    );
  }

  return (
    <TaskPage
      buttons={
        <>
          <Button label="Open settings" onPress={() => shell.openSystemScreen('app')} />
          {askable && <Button kind="text" label="Ask me again" onPress={() => setAsking(true)} />}
        </>
      }
    >
      <Message
        picture="no-photography"
        tone="warning"
        title="Camera permission is off"
        body={`${CAMERA_USE} Allow it under Permissions in the app’s settings.`}
      />
    </TaskPage>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 240,
    borderRadius: RADIUS.dialog,
    overflow: 'hidden',
    backgroundColor: palette.dark.surfaceContainerHigh,
  },
  overlay: { pointerEvents: 'none' },
  guidance: { gap: 4, paddingBottom: SPACE.groups },
});
