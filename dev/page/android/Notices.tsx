import type { Notice } from '@hitherly/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../kit/Banner';
import { Button } from '../kit/Button';
import { usePhone } from '../phoneContext';

export function Notices({ onSendClipboard }: { onSendClipboard(): void }): ReactElement {
  const { system, presence, shade, downloads } = usePhone();
  const allowed = useStore(system.settings, ({ grants }) => grants.notifications === 'granted');
  const { service, notices } = useStore(presence.state);
  const { active } = useStore(shade.state);

  function open({ tag, file }: Notice): void {
    presence.dismiss(tag);
    system.display.setState({ shadeOpen: false });
    if (file) void downloads.open(file.uri);
    else system.display.setState({ stack: [] });
  }

  return (
    <>
      {allowed && service && (
        <Banner {...service}>
          <Button onClick={onSendClipboard}>Send clipboard</Button>
        </Banner>
      )}
      {allowed &&
        notices.map((notice) => (
          <Banner key={notice.tag} title={notice.title} text={notice.text}>
            <Button onClick={() => open(notice)}>Open</Button>
            <Button onClick={() => presence.dismiss(notice.tag)}>Dismiss</Button>
          </Banner>
        ))}
      {active.map(({ key, pkg, title, text }) => (
        <Banner key={key} pkg={pkg} title={title ?? ''} text={text ?? ''}>
          <Button onClick={() => shade.dismiss(key)}>Dismiss</Button>
        </Banner>
      ))}
      {!allowed && (
        <div className="row">
          <p className="hint grow">Hitherly may not show its notices yet.</p>
          <Button onClick={() => system.setGrant('notifications', 'granted')}>Show them</Button>
        </div>
      )}
    </>
  );
}
