import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Icon } from '../kit/Icon';
import { usePhone } from '../phoneContext';
import { RADIOS, SETTINGS } from './switches';

export function StatusBar(): ReactElement {
  const { system, shade, presence } = usePhone();
  const settings = useStore(system.settings);
  const shadeOpen = useStore(system.display, (display) => display.shadeOpen);
  const fromOthers = useStore(shade.state, ({ active }) => active.length);
  const own = useStore(presence.state, ({ notices }) => notices.length);
  const waiting = fromOthers + (settings.grants.notifications === 'granted' ? own : 0);

  return (
    <button
      className="tappable status-bar"
      aria-label="Shade"
      aria-expanded={shadeOpen}
      onClick={() => system.display.setState({ shadeOpen: !shadeOpen })}
    >
      Shade
      <Icon name={shadeOpen ? 'expand-less' : 'expand-more'} size={16} />
      {waiting > 0 && <span className="count">{waiting}</span>}
      <span className="grow" />
      {RADIOS.map((name) => settings[name] && <Icon key={name} name={SETTINGS[name].icon} size={14} />)}
      <Icon name="battery-full" size={14} />
    </button>
  );
}
