import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Switch } from '../kit/Switch';
import { usePhone } from '../phoneContext';
import { SETTINGS } from './switches';

export function SettingSwitch({ name }: { name: keyof typeof SETTINGS }): ReactElement {
  const { settings } = usePhone().system;
  const on = useStore(settings, (state) => state[name]);
  return <Switch {...SETTINGS[name]} on={on} onChange={(next) => settings.setState({ [name]: next })} />;
}
