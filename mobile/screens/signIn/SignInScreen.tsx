import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Field, IconDisc, Screen, TaskPage, Text, useSnackbar } from '@/components/ui';
import { useHitherly } from '@/hooks/useHitherly';
import type { ScreenProps } from '@/navigation/routes';
import { CodeForm } from './CodeForm';
import { useSubmit } from './useSubmit';

export function SignInScreen({ navigation }: ScreenProps): ReactElement {
  const { account } = useHitherly();
  const say = useSnackbar();
  const submit = useSubmit();
  const [email, setEmail] = useState('');
  const [sentTo, setSentTo] = useState<string>();

  const sendCode = (): Promise<void> =>
    submit.run(() => account.requestCode(email).then(() => setSentTo(email.trim())));

  function finish(): void {
    say({ text: 'Cloud sync is on' });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen title="Sign in" onBack={navigation.goBack}>
      <TaskPage>
        <View style={styles.intro}>
          <IconDisc name={sentTo ? 'mail-outline' : 'cloud-queue'} size={56} />
          <Text role="heading" size="headline" style={styles.title}>
            {sentTo ? 'Check your email' : 'Sync from anywhere'}
          </Text>
          <Text color="onSurfaceVariant">
            {sentTo
              ? `Within 10 minutes, enter the 6-digit code sent to ${sentTo}.`
              : 'Cloud sync needs only an email, with no password. Use the same one on your Mac.'}
          </Text>
        </View>
        {sentTo ? (
          <CodeForm email={sentTo} onSignedIn={finish} onChangeEmail={() => setSentTo(undefined)} />
        ) : (
          <>
            <Field
              label="Email"
              value={email}
              error={submit.error}
              autoFocus
              autoComplete="email"
              inputMode="email"
              enterKeyHint="send"
              submitBehavior="submit"
              onChangeText={(text) => {
                setEmail(text);
                submit.clearError();
              }}
              onSubmitEditing={sendCode}
            />
            <Button label="Send code" busy={submit.busy} onPress={sendCode} />
          </>
        )}
      </TaskPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 6 },
  title: { marginTop: 10 },
});
