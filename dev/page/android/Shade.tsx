import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Icon, type IconName } from '../kit/Icon';
import { usePhone } from '../phoneContext';
import { Notices } from './Notices';
import { RADIOS, SETTINGS } from './switches';

interface TileProps {
  label: string;
  icon: IconName;
  note: string;
  lit?: boolean;
  disabled?: boolean;
  onClick(): void;
}

const Tile = ({ label, icon, note, lit = false, ...button }: TileProps): ReactElement => (
  <button className="tappable tile" data-lit={lit} {...button}>
    <Icon name={icon} />
    <span className="grow">
      {label} <small>{note}</small>
    </span>
  </button>
);

export function Shade(): ReactElement {
  const { system, presence, openReader } = usePhone();
  const settings = useStore(system.settings);
  const paired = useStore(presence.state, ({ service }) => service !== null);
  const close = (): void => system.display.setState({ shadeOpen: false });

  function sendClipboard(): void {
    close();
    void openReader();
  }

  return (
    <div className="over scrim" onClick={({ target, currentTarget }) => target === currentTarget && close()}>
      <div className="stack shade" role="dialog" aria-label="Shade">
        <div className="tiles" role="group" aria-label="Quick Settings">
          {RADIOS.map((name) => (
            <Tile
              key={name}
              {...SETTINGS[name]}
              note={settings[name] ? 'On' : 'Off'}
              lit={settings[name]}
              onClick={() => system.settings.setState({ [name]: !settings[name] })}
            />
          ))}
          {settings.grants.tile === 'granted' ? (
            <Tile
              label="Send clipboard"
              icon="content-paste-go"
              note={paired ? 'Hitherly' : 'Unavailable'}
              disabled={!paired}
              onClick={sendClipboard}
            />
          ) : (
            <Tile label="Add a tile" icon="add" note="Hitherly" onClick={() => system.setGrant('tile', 'granted')} />
          )}
        </div>
        <Notices onSendClipboard={sendClipboard} />
      </div>
    </div>
  );
}
