import { ROUTE_NAMES } from '@hitherly/core/links/status';
import type { DragEvent, ReactElement } from 'react';
import type { DeskState, MacView } from '../../launcher/contract';
import { dropOnMac, tellMac, useDesk } from '../desk';
import { Button } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { CloudWindows } from './CloudWindows';
import { ClipboardWindow } from './ClipboardWindow';
import { FilesWindow } from './FilesWindow';
import './mac.css';
import { NotificationsWindow } from './NotificationsWindow';
import { PairingWindow } from './PairingWindow';

const linksInWords = ({ asleep, linksUp }: MacView): string =>
  asleep ? 'Asleep' : linksUp.map((route) => ROUTE_NAMES[route]).join(' and ') || 'No link';

function takeFiles(event: DragEvent): void {
  if (!event.dataTransfer.types.includes('Files')) return;
  event.preventDefault();
  if (event.type === 'drop') void dropOnMac(Array.from(event.dataTransfer.files));
}

export function MacPanel({ mac, mail }: DeskState): ReactElement {
  const refusal = useDesk((desk) => desk.refusal);
  return (
    <section className="mac" aria-label="Mac" onDragOver={takeFiles} onDrop={takeFiles}>
      <div className="row wrap menu-bar">
        <Icon name="laptop-mac" />
        <h2>{mac.name}</h2>
        <output className="hint" aria-label="Links">
          {linksInWords(mac)}
        </output>
        <Button
          look="plain"
          icon="swap-horiz"
          title={`Now at ${mac.address}`}
          disabled={mac.asleep}
          onClick={() => tellMac({ do: 'changeAddress' })}
        >
          Change address
        </Button>
        {mac.asleep ? (
          <Button look="filled" icon="wb-sunny" onClick={() => tellMac({ do: 'wake' })}>
            Wake
          </Button>
        ) : (
          <Button look="plain" icon="bedtime" onClick={() => tellMac({ do: 'sleep' })}>
            Sleep
          </Button>
        )}
      </div>
      {refusal && (
        <p className="refusal" role="alert">
          {refusal}
        </p>
      )}
      <div className="desktop" inert={mac.asleep}>
        <PairingWindow {...mac} />
        <ClipboardWindow {...mac} />
        <FilesWindow {...mac} />
        <NotificationsWindow {...mac} />
        <CloudWindows email={mac.email} mail={mail} />
      </div>
    </section>
  );
}
