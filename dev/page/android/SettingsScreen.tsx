import type { Grant, SystemScreen } from '@hitherly/mobile/shell';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { Switch } from '../kit/Switch';
import { usePhone } from '../phoneContext';
import { SettingSwitch } from './SettingSwitch';
import { GRANTS } from './switches';

const SCREENS: Record<SystemScreen, { title: string; hint?: string }> = {
  wifi: { title: 'Wi-Fi' },
  bluetooth: { title: 'Bluetooth' },
  app: { title: 'App permissions', hint: 'A permission that was refused twice can be given only here.' },
  accessibility: {
    title: 'Accessibility',
    hint: 'To the app, switching this off is the same as the system stopping the service.',
  },
  notificationAccess: {
    title: 'Notification access',
    hint: 'To the app, switching this off is the same as the system taking the access away.',
  },
};

function Menu(): ReactElement[] {
  const { system } = usePhone();
  return (Object.keys(SCREENS) as SystemScreen[]).map((screen) => (
    <button key={screen} className="tappable" onClick={() => system.open(screen)}>
      <span className="grow">{SCREENS[screen].title}</span>
      <Icon name="chevron-right" />
    </button>
  ));
}

function Permissions(): ReactElement[] {
  const { system } = usePhone();
  const grants = useStore(system.settings, (settings) => settings.grants);
  return (Object.keys(GRANTS) as Grant[]).map((grant) => (
    <Switch
      key={grant}
      {...GRANTS[grant]}
      on={grants[grant] === 'granted'}
      onChange={(on) => system.setGrant(grant, on ? 'granted' : 'askable')}
    />
  ));
}

type Screen = SystemScreen | 'settings';

function Rows({ screen }: { screen: Screen }): ReactElement {
  if (screen === 'settings') return <Menu />;
  return screen === 'app' ? <Permissions /> : <SettingSwitch name={screen} />;
}

export function SettingsScreen({ screen }: { screen: Screen }): ReactElement {
  const { system } = usePhone();
  const { title, hint } = screen === 'settings' ? { title: 'Android settings' } : SCREENS[screen];
  return (
    <div className="over system-settings" role="dialog" aria-label="Android settings">
      <Button icon="arrow-back" onClick={system.back}>
        Back
      </Button>
      <h2>{title}</h2>
      <div className="rows">
        <Rows screen={screen} />
      </div>
      {hint && <p className="hint">{hint}</p>}
    </div>
  );
}
