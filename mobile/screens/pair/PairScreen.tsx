import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';
import { Screen } from '@/components/ui';
import { useAttempt } from '@/hooks/useAttempt';
import { useHitherly } from '@/hooks/useHitherly';
import type { ScreenProps } from '@/navigation/routes';
import { CheckCode } from './CheckCode';
import { Scan } from './Scan';
import { AskNearby, Connecting, Mismatched, Unreachable } from './Stages';
import { usePairFlow } from './usePairFlow';

export function PairScreen({ navigation }: ScreenProps): ReactElement {
  const { pairing } = useHitherly();
  const attempt = useAttempt();

  // Leaving by any way, the system's Back included, abandons the handshake.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const { step } = pairing.state.getState();
        if (step !== 'unpaired' && step !== 'paired') void attempt(pairing.cancel());
      }),
    [navigation, pairing, attempt],
  );

  return (
    <Screen title="Pair with Mac" onBack={navigation.goBack}>
      <CurrentStage onCancel={navigation.goBack} />
    </Screen>
  );
}

function CurrentStage({ onCancel }: { onCancel(): void }): ReactElement {
  const state = useStore(useHitherly().pairing.state);
  const { stage, onCode, connect, confirm, rejectCheckCode, scanAgain } = usePairFlow();

  if (state.step === 'connecting') return <Connecting macName={state.macName} onCancel={onCancel} />;
  if (state.step !== 'unpaired') {
    return (
      <CheckCode
        macName={state.macName}
        code={state.checkCode}
        confirmed={state.step !== 'comparing'}
        onConfirm={confirm}
        onReject={rejectCheckCode}
        onCancel={onCancel}
      />
    );
  }

  switch (stage.name) {
    case 'scanning':
      return <Scan problem={stage.problem} onCode={onCode} />;
    case 'askingNearby':
      return <AskNearby macName={stage.scanned.macName} onDone={() => connect(stage.scanned)} />;
    case 'connecting':
      return <Connecting macName={stage.scanned.macName} onCancel={onCancel} />;
    case 'unreachable':
      return (
        <Unreachable macName={stage.scanned.macName} onRetry={() => connect(stage.scanned)} onScanAgain={scanAgain} />
      );
    case 'mismatched':
      return <Mismatched onScanAgain={scanAgain} />;
  }
}
