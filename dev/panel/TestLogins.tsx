import { useEffect, useState, type ReactElement } from 'react';
import accounts from '../../server/dev/accounts.json';
import { findCode, parseJsonLines, type Mail } from '../mail';
import { updateSettings, useSettings } from '../settingsStore';

const INBOX_POLL_INTERVAL_MS = 1000;

function useLatestCodeMail(): Mail | undefined {
  const [inbox, setInbox] = useState('');
  useEffect(() => {
    const interval = setInterval(async () => {
      const response = await fetch('/inbox');
      setInbox(await response.text());
    }, INBOX_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return parseJsonLines<Mail>(inbox).findLast(findCode);
}

export function TestLogins(): ReactElement {
  const mail = useLatestCodeMail();
  const { socialEmail } = useSettings();
  return (
    <section className="logins">
      <h2>Test logins</h2>
      <p className="code">
        <output>{mail ? findCode(mail) : '······'}</output>
        {mail
          ? `Latest code, sent to ${mail.to}`
          : 'Enter an address in the app. Its code appears here.'}
      </p>
      <ul>
        {accounts.map(({ email, handle }) => (
          <li key={email}>
            <code>{email}</code>
            <span>@{handle}</span>
          </li>
        ))}
      </ul>
      <label>
        Apple and Google
        <input
          value={socialEmail}
          placeholder="Cancel the sign-in"
          onChange={event =>
            updateSettings({ socialEmail: event.target.value })
          }
        />
      </label>
    </section>
  );
}
