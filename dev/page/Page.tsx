import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import type { BrowserPhone } from '../browser/phone';
import { Controls } from './around/Controls';
import { NotesApp } from './around/NotesApp';
import { Notifiers } from './around/Notifiers';
import { PhoneClipboard } from './around/PhoneClipboard';
import { PhoneDownloads } from './around/PhoneDownloads';
import { useDesk } from './desk';
import { Guide } from './Guide';
import { AppIcon } from './kit/AppIcon';
import { MacPanel } from './mac/MacPanel';
import './page.css';
import { PHONE_BOOTED, PhoneContext } from './phoneContext';

export function Page(): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<BrowserPhone | null>(null);
  const desk = useDesk(({ state }) => state);

  useLayoutEffect(() => {
    frame.current?.addEventListener(PHONE_BOOTED, (event) => setPhone((event as CustomEvent<BrowserPhone>).detail));
  }, []);

  function restart(): void {
    setPhone(null);
    frame.current?.contentWindow?.location.reload();
  }

  return (
    <PhoneContext value={phone}>
      <main className="page">
        <header className="masthead">
          <AppIcon size={40} />
          <div>
            <h1>Hitherly</h1>
            <p className="hint">The real app, beside a stand-in Mac</p>
          </div>
        </header>
        <div className="guide">{phone && <Guide />}</div>
        <section className="around" aria-labelledby="around-title">
          <h2 id="around-title">Elsewhere on the phone</h2>
          {phone && (
            <>
              <NotesApp />
              <PhoneClipboard />
              <Controls onRestart={restart} />
              <Notifiers />
              <PhoneDownloads />
            </>
          )}
        </section>
        <div className="handset">
          <iframe ref={frame} title="Phone" src="/phone" />
        </div>
        {desk && <MacPanel {...desk} />}
      </main>
    </PhoneContext>
  );
}
