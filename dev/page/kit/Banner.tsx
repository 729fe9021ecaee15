import type { ReactElement, ReactNode } from 'react';
import { APPS } from '../../browser/apps';
import { AppIcon } from './AppIcon';

interface BannerProps {
  /** Without it, the notification is Hitherly's own. */
  pkg?: string;
  title: string;
  text: string;
  children: ReactNode;
}

export function Banner({ pkg, title, text, children }: BannerProps): ReactElement {
  const app = Object.values(APPS).find(({ packageName }) => packageName === pkg);
  return (
    <article className="banner" aria-label={title}>
      {app ? <img src={app.icon} alt={app.label} width={28} height={28} /> : <AppIcon size={28} />}
      <div className="grow">
        <strong>{title}</strong>
        <p className="hint">{text}</p>
        <div className="row">{children}</div>
      </div>
    </article>
  );
}
