import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Field, Halves, useSnackbar } from '@/components/ui';
import { TYPE } from '@/constants/theme';
import { useHitherly } from '@/hooks/useHitherly';
import { useSubmit } from './useSubmit';

const RESEND_AFTER_SECONDS = 30;

interface Props {
  email: string;
  onSignedIn(): void;
  onChangeEmail(): void;
}

export function CodeForm({ email, onSignedIn, onChangeEmail }: Props): ReactElement {
  const { account } = useHitherly();
  const say = useSnackbar();
  const submit = useSubmit();
  const [code, setCode] = useState('');
  const [resends, setResends] = useState(0);

  const signIn = (): Promise<void> => submit.run(() => account.signIn(email, code).then(onSignedIn));

  const resend = (): Promise<void> =>
    submit.run(async () => {
      await account.requestCode(email);
      setCode('');
      setResends(resends + 1);
      say({ text: 'A new code is on its way' });
    });

  return (
    <>
      {/* No maxLength: it would cut the end off a code pasted with spaces. */}
      <Field
        label="Code"
        value={code}
        error={submit.error}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={(text) => {
          setCode(text);
          submit.clearError();
        }}
        onSubmitEditing={signIn}
        style={styles.code}
      />
      <View style={styles.buttons}>
        <Button label="Sign in" busy={submit.busy} onPress={signIn} />
        <Halves>
          <Button kind="text" label="Change email" onPress={onChangeEmail} />
          <ResendButton key={resends} onPress={resend} />
        </Halves>
      </View>
    </>
  );
}

function ResendButton({ onPress }: { onPress(): void }): ReactElement {
  const [seconds, setSeconds] = useState(RESEND_AFTER_SECONDS);

  useEffect(() => {
    // Counted by the clock, because timers stop while the user is away reading their mail.
    const readyAt = Date.now() + RESEND_AFTER_SECONDS * 1000;
    const timer = setInterval(() => setSeconds(Math.max(0, Math.round((readyAt - Date.now()) / 1000))), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Button
      kind="text"
      label={seconds > 0 ? `Resend in ${seconds} s` : 'Resend code'}
      disabled={seconds > 0}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  code: { fontSize: TYPE.title.fontSize, letterSpacing: 6 },
  buttons: { gap: 8 },
});
