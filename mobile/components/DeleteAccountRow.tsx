import { messageOf } from '@hitherly/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useTransition } from 'react';
import { useStore } from 'zustand';
import { useHitherly } from '@/hooks/useHitherly';
import { Row, Spinner, useDialog, useSnackbar } from './ui';

export function DeleteAccountRow(): ReactElement {
  const { account } = useHitherly();
  const session = useStore(account.state);
  const navigation = useNavigation();
  const showDialog = useDialog();
  const say = useSnackbar();
  const [deleting, whileDeleting] = useTransition();

  const remove = (): void =>
    whileDeleting(async () => {
      const text = await account.deleteAccount().then(
        () => 'Your account is deleted',
        (error: unknown) => `The server did not confirm the deletion. ${messageOf(error)}`,
      );
      say({ text });
    });

  function ask(): void {
    showDialog(
      session.step === 'signedIn'
        ? {
            title: 'Delete your account?',
            body: `The server erases ${session.email} and signs out all your devices. This cannot be undone. Wi-Fi and Bluetooth keep working.`,
            confirm: { label: 'Delete', destructive: true, onPress: remove },
          }
        : {
            title: 'You are not signed in',
            body: 'If you have used cloud sync, sign in first so that the server knows which account to delete. If not, it holds nothing of yours.',
            confirm: { label: 'Sign in', onPress: () => navigation.navigate('SignIn') },
          },
    );
  }

  return deleting ? (
    <Row icon={<Spinner size={24} />} title="Deleting your account…" />
  ) : (
    <Row destructive icon="delete-outline" title="Delete account and data" onPress={ask} />
  );
}
