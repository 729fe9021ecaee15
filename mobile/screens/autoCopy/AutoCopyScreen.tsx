import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';
import { RestrictedSettingsHelp } from '@/components/RestrictedSettingsHelp';
import { Button, Message, Screen, TaskPage, useSnackbar } from '@/components/ui';
import { useAttempt } from '@/hooks/useAttempt';
import { useHitherly } from '@/hooks/useHitherly';
import { useShell } from '@/hooks/useShell';
import type { ScreenProps } from '@/navigation/routes';
import { Consent } from './Consent';

export function AutoCopyScreen({ navigation }: ScreenProps): ReactElement {
  const { autoCopy } = useHitherly();
  const shell = useShell();
  const say = useSnackbar();
  const attempt = useAttempt();
  const state = useStore(autoCopy.state);
  const openAccessibility = (): void => shell.openSystemScreen('accessibility');

  useEffect(() => {
    if (state !== 'on') return;
    say({ text: 'Auto-copy is on' });
    navigation.goBack();
  }, [state, navigation, say]);

  function giveUp(): void {
    navigation.goBack();
    void attempt(autoCopy.turnOff());
  }

  return (
    <Screen title="Auto-copy" onBack={navigation.goBack}>
      {state === 'off' || state === 'stopped' ? (
        <Consent onAgree={() => attempt(autoCopy.agree().then(openAccessibility))} onCancel={navigation.goBack} />
      ) : (
        <TaskPage
          buttons={
            <>
              <Button label="Open accessibility settings" onPress={openAccessibility} />
              <Button kind="text" label="Cancel" onPress={giveUp} />
            </>
          }
        >
          <Message
            picture="accessibility-new"
            title="One step left"
            body="In Accessibility settings, find Hitherly among the downloaded apps and turn it on. Auto-copy stays off until then."
          />
          <RestrictedSettingsHelp />
        </TaskPage>
      )}
    </Screen>
  );
}
