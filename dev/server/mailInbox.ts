import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { waitUntil } from './waitUntil';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  headerLines: string[];
  receivedAt: string;
}

export interface MailInbox {
  smtpUrl: string;
  /** Oldest first. */
  messages: ReceivedMail[];
  /** While false, the SMTP server refuses every connection. */
  isAvailable: boolean;
  /** Resolves to the oldest e-mail for `address` that an earlier call has not returned. */
  waitForMail(address: string): Promise<ReceivedMail>;
  /** Resolves to the 6-digit code in the e-mail that `waitForMail` returns. */
  waitForCode(address: string): Promise<string>;
  close(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port that keeps what it receives and forwards nothing. */
export async function startMailInbox(): Promise<MailInbox> {
  const messages: ReceivedMail[] = [];
  const returnedMessages = new WeakSet<ReceivedMail>();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, callback) =>
      callback(
        inbox.isAvailable ? null : Object.assign(new Error('unavailable'), { responseCode: 421 }),
      ),
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', headerLines }) => {
        for (const { address } of session.envelope.rcptTo) {
          messages.push({
            to: address,
            subject,
            text,
            headerLines: headerLines.map(header => header.line),
            receivedAt: new Date().toISOString(),
          });
        }
        callback();
      }, callback);
    },
  });
  // A client that is killed mid-session resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const inbox: MailInbox = {
    smtpUrl: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    messages,
    isAvailable: true,
    async waitForMail(address) {
      const mail = await waitUntil(`an e-mail to ${address}`, () =>
        messages.find(message => message.to === address && !returnedMessages.has(message)),
      );
      returnedMessages.add(mail);
      return mail;
    },
    async waitForCode(address) {
      const { subject, text } = await inbox.waitForMail(address);
      const code = /\b\d{6}\b/.exec(text)?.[0];
      if (!code) {
        throw new Error(`the e-mail "${subject}" to ${address} has no 6-digit code`);
      }
      return code;
    },
    close: () => new Promise(resolve => server.close(resolve)),
  };
  return inbox;
}
