import type { ReactElement } from 'react';
import { AppIcon } from '../kit/AppIcon';
import { Icon } from '../kit/Icon';
import { usePhone } from '../phoneContext';

export function Launcher(): ReactElement {
  const { system } = usePhone();
  return (
    <div className="over launcher" role="dialog" aria-label="Launcher">
      <p>Hitherly has no screen open. What you copy on the Mac still arrives.</p>
      <div className="row">
        <button className="tappable stack" onClick={system.back}>
          <AppIcon size={56} />
          Hitherly
        </button>
        <button className="tappable stack" onClick={() => system.open('settings')}>
          <span className="disc">
            <Icon name="settings" size={30} />
          </span>
          Settings
        </button>
      </div>
    </div>
  );
}
