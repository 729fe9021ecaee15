import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { SettingSwitch } from '../android/SettingSwitch';
import { RADIOS } from '../android/switches';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Switch } from '../kit/Switch';
import { usePhone } from '../phoneContext';

export function Controls({ onRestart }: { onRestart(): void }): ReactElement {
  const { display, open } = usePhone().system;
  const { on, shadeOpen } = useStore(display);
  return (
    <Card title="System">
      <div className="switches">
        {RADIOS.map((name) => (
          <SettingSwitch key={name} name={name} />
        ))}
        <Switch label="Screen" icon="smartphone" on={on} onChange={(next) => display.setState({ on: next })} />
      </div>
      <div className="row wrap">
        <Button aria-expanded={shadeOpen} onClick={() => display.setState({ on: true, shadeOpen: !shadeOpen })}>
          Shade and tile
        </Button>
        <Button onClick={() => open('settings')}>Android settings</Button>
        <Button onClick={onRestart}>Restart</Button>
      </div>
    </Card>
  );
}
