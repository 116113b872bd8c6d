import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { ReceivedMail } from '../../server/mailInbox';
import { callDevApi } from './devApi';
import { PanelSection } from './PanelControls';

const POLL_INTERVAL_MS = 1500;
const MAX_MAIL_COUNT = 5;

export function MailSection(): ReactElement {
  const { data, error } = useQuery({
    queryKey: ['mail'],
    queryFn: () => callDevApi<{ items: ReceivedMail[] }>('/mail'),
    refetchInterval: POLL_INTERVAL_MS,
  });
  return (
    <PanelSection title="Latest e-mails" error={error}>
      {data?.items.length === 0 && <p>Sign-in codes and notices appear here.</p>}
      {data?.items.slice(0, MAX_MAIL_COUNT).map((mail, index) => (
        <article key={index}>
          <strong>{mail.subject}</strong>
          <p>
            To {mail.to} at {new Date(mail.receivedAt).toLocaleTimeString()}
          </p>
          <p>{mail.text.trim()}</p>
        </article>
      ))}
    </PanelSection>
  );
}
