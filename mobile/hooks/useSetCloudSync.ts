import { useNavigation } from '@react-navigation/native';
import { useAttempt } from './useAttempt';
import { useHitherly } from './useHitherly';

/** Turns cloud sync on or off, by way of Sign-in when there is no session. */
export function useSetCloudSync(): (on: boolean) => void {
  const { account } = useHitherly();
  const navigation = useNavigation();
  const attempt = useAttempt();

  return (on) => {
    if (on && account.state.getState().step !== 'signedIn') navigation.navigate('SignIn');
    else void attempt(account.setCloudEnabled(on));
  };
}
