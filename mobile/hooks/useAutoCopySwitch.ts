import type { AutoCopyState } from '@hitherly/core';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useAttempt } from './useAttempt';
import { useHitherly } from './useHitherly';

/** Every way of turning Auto-copy on goes through the consent screen. */
export function useAutoCopySwitch(): { state: AutoCopyState; set(on: boolean): void } {
  const { autoCopy } = useHitherly();
  const navigation = useNavigation();
  const attempt = useAttempt();

  return {
    state: useStore(autoCopy.state),
    set: (on) => (on ? navigation.navigate('AutoCopy') : void attempt(autoCopy.turnOff())),
  };
}
