import type { PostedNotification } from '@hitherly/core';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { APPS } from '../../browser/apps';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { usePhone } from '../phoneContext';

interface Script extends Partial<Omit<PostedNotification, 'key'>> {
  app: (typeof APPS)[keyof typeof APPS];
  /** Each post or update takes the next one. */
  texts: string[];
}

const SCRIPTS: Script[] = [
  {
    app: APPS.chat,
    title: 'Lunch group',
    canReply: true,
    texts: ['Noodles at one?', 'Or half past?', 'We have a table.'],
  },
  { app: APPS.mail, title: 'Your parcel', texts: ['It has left the depot.', 'It arrives today.', 'It was delivered.'] },
  {
    app: APPS.podcasts,
    title: 'Downloading an episode',
    showsProgress: true,
    texts: ['25% done', '50% done', '75% done'],
  },
];

function Notifier({ app, texts, ...fields }: Script): ReactElement {
  const { shade } = usePhone();
  const key = `${app.packageName}|1`;
  const [posts, setPosts] = useState(0);
  const showing = useStore(shade.state, ({ active }) => active.some((notification) => notification.key === key));
  const reply = useStore(shade.state, ({ replies }) => replies.findLast((posted) => posted.key === key)?.reply);

  function post(): void {
    shade.post({ ...fields, key, pkg: app.packageName, text: texts[posts % texts.length] });
    setPosts(posts + 1);
  }

  return (
    <div role="group" aria-label={app.label}>
      <div className="row">
        <img src={app.icon} alt="" width={22} height={22} />
        <span className="grow">{app.label}</span>
        <Button onClick={post}>{showing ? 'Update' : 'Post'}</Button>
        <Button look="plain" disabled={!showing} onClick={() => shade.dismiss(key)}>
          Dismiss
        </Button>
      </div>
      {reply !== undefined && <output className="hint grow">Reply from the Mac: {reply}</output>}
    </div>
  );
}

export const Notifiers = (): ReactElement => (
  <Card title="Apps that notify">
    <div className="list">
      {SCRIPTS.map((script) => (
        <Notifier key={script.app.packageName} {...script} />
      ))}
    </div>
  </Card>
);
