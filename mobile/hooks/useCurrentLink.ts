import { ROUTE_NAMES } from '@hitherly/core';
import { useStore } from 'zustand';
import { useHitherly } from './useHitherly';

export function useCurrentLink(): { online: boolean; name: string } {
  const current = useStore(useHitherly().connection.state, (state) => state.current);
  return current === 'offline' ? { online: false, name: 'Offline' } : { online: true, name: ROUTE_NAMES[current] };
}
