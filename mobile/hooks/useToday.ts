import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const startOfToday = (): number => dayjs().startOf('day').valueOf();

function watchDate(check: () => void): () => void {
  const timer = setInterval(check, 60_000);
  const foreground = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** The last midnight, so that "Today" does not go stale in an app that stays open for days. */
export const useToday = (): number => useSyncExternalStore(watchDate, startOfToday);
