import type { ReactElement } from 'react';
import type { MacView } from '../../launcher/contract';
import { tellMac } from '../desk';
import { Banner } from '../kit/Banner';
import { Card } from '../kit/Card';
import { LineForm } from './LineForm';
import { outcomeOf } from './outcome';

export function NotificationsWindow({ notifications, sent }: MacView): ReactElement {
  const lastReply = sent.find(({ kind }) => kind === 'reply');
  return (
    <Card title="Notifications">
      {notifications.length === 0 && (
        <p className="hint">
          None yet. In the app’s Settings, turn on Notification mirroring and choose Chat. Then click Post under Apps
          that notify.
        </p>
      )}
      {notifications.map(({ key, canReply, ...content }) => (
        <Banner key={key} {...content}>
          {canReply && (
            <LineForm label="Reply" action="Send" onSubmit={(text) => tellMac({ do: 'reply', key, text })} />
          )}
        </Banner>
      ))}
      <output className="hint" aria-label="Last reply">
        {lastReply && `Reply: ${outcomeOf(lastReply)}`}
      </output>
    </Card>
  );
}
