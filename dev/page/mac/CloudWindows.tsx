import { useState, type ReactElement } from 'react';
import type { Mail } from '../../mailbox';
import { tellMac } from '../desk';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { LineForm } from './LineForm';

function SignIn(): ReactElement {
  const [email, setEmail] = useState<string | null>(null);

  async function requestCode(address: string): Promise<boolean> {
    const sent = await tellMac({ do: 'requestCode', email: address });
    if (sent) setEmail(address);
    return sent;
  }

  return email === null ? (
    <>
      <p className="hint">Sign in here and on the phone with the same address. Any address will do.</p>
      <LineForm key="email" label="Email" action="Send code" onSubmit={requestCode} />
    </>
  ) : (
    <>
      <p className="hint">The code for {email} is in the Mailbox.</p>
      <LineForm key="code" label="Code" action="Sign in" onSubmit={(code) => tellMac({ do: 'signIn', email, code })} />
      <Button look="plain" onClick={() => setEmail(null)}>
        Start again
      </Button>
    </>
  );
}

const Mailbox = ({ mail }: { mail: readonly Mail[] }): ReactElement => (
  <Card title="Mailbox">
    {mail.length === 0 && (
      <p className="hint">Sign-in codes for both devices arrive here. No mail leaves this computer.</p>
    )}
    <ul className="list files">
      {mail.map(({ to, text, code, receivedAt }) => (
        <li key={receivedAt} className="row" title={text}>
          <span className="hint grow">
            {to.join(', ')}
            <br />
            {new Date(receivedAt).toLocaleTimeString()}
          </span>
          <code className="digits">{code}</code>
        </li>
      ))}
    </ul>
  </Card>
);

export function CloudWindows({ email, mail }: { email: string | null; mail: readonly Mail[] | null }): ReactElement {
  if (mail === null) {
    return (
      <Card title="Cloud sync">
        <p className="hint">
          Wi-Fi and Bluetooth need no server. To try the cloud route too, start again with the address of a PostgreSQL
          database:
        </p>
        <code className="clip">DATABASE_URL=postgres://localhost/hitherly npm run dev</code>
      </Card>
    );
  }
  return (
    <>
      <Card title="Cloud sync">
        {email === null ? (
          <SignIn />
        ) : (
          <>
            <span className="address">Signed in as {email}</span>
            <p className="hint">The phone takes this route when its Wi-Fi and Bluetooth are off.</p>
            <Button onClick={() => tellMac({ do: 'signOut' })}>Sign out</Button>
          </>
        )}
      </Card>
      <Mailbox mail={mail} />
    </>
  );
}
