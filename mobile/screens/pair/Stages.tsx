import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { MacDrawing } from '@/components/Drawings';
import { Banner, Button, Message, Spinner, TaskPage } from '@/components/ui';
import { useAskFor } from '@/hooks/useAskFor';
import { useAttempt } from '@/hooks/useAttempt';
import { useShell } from '@/hooks/useShell';

export function AskNearby({ macName, onDone }: { macName: string; onDone(): void }): ReactElement {
  const shell = useShell();
  const attempt = useAttempt();
  const [asking, setAsking] = useState(false);

  async function ask(): Promise<void> {
    setAsking(true);
    await attempt(shell.ask('nearby'));
    onDone();
  }

  return (
    <TaskPage
      buttons={
        <>
          <Button label="Continue" busy={asking} onPress={ask} />
          <Button kind="text" label="Skip" disabled={asking} onPress={onDone} />
        </>
      }
    >
      <Message
        picture="bluetooth-searching"
        title="Allow Nearby devices"
        body={`It lets Hitherly reach ${macName} over Bluetooth, even with no network. It is never used for your location. If you skip it, both need the same Wi-Fi.`}
      />
    </TaskPage>
  );
}

export function Connecting({ macName, onCancel }: { macName: string; onCancel(): void }): ReactElement {
  return (
    <TaskPage buttons={<Button kind="soft" label="Cancel" onPress={onCancel} />}>
      <Message
        picture={<MacDrawing lit={false} />}
        title={`Connecting to ${macName}…`}
        body="Keep the Mac awake and close by."
      >
        <Spinner />
      </Message>
    </TaskPage>
  );
}

export function Unreachable({
  macName,
  onRetry,
  onScanAgain,
}: {
  macName: string;
  onRetry(): void;
  onScanAgain(): void;
}): ReactElement {
  const nearbyAllowed = useStore(useShell().grants, ({ nearby }) => nearby === 'granted');
  const askFor = useAskFor();

  return (
    <TaskPage
      buttons={
        <>
          <Button label="Try again" onPress={onRetry} />
          <Button kind="text" label="Scan again" onPress={onScanAgain} />
        </>
      }
    >
      <Message
        picture={<MacDrawing lit={false} />}
        title={`Could not reach ${macName}`}
        body="The code is fine. Check that the Mac is awake, and on the same Wi-Fi or close by with Bluetooth on."
      />
      {!nearbyAllowed && (
        <Banner
          icon="bluetooth-disabled"
          body="Bluetooth was not tried, because Nearby devices is not allowed."
          actions={{ 'Allow Nearby devices': () => askFor('nearby') }}
        />
      )}
    </TaskPage>
  );
}

export function Mismatched({ onScanAgain }: { onScanAgain(): void }): ReactElement {
  return (
    <TaskPage buttons={<Button label="Scan again" onPress={onScanAgain} />}>
      <Message
        picture="gpp-maybe"
        tone="warning"
        title="Nothing was paired"
        body="Different codes can mean that another device answered. Show a new code on your Mac and scan that one."
      />
    </TaskPage>
  );
}
