import nodemailer from 'nodemailer';
import type { Config } from '../core/config';

export interface MailContent {
  subject: string;
  text: string;
}

export interface Mail extends MailContent {
  to: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  /** Resolves when the mail server has accepted `mail`. */
  send(mail: Mail): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(config: Pick<Config, 'smtpUrl' | 'mailFrom'>): Mailer {
  const transport = nodemailer.createTransport({
    url: config.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({
        ...mail,
        from: config.mailFrom,
        to: { name: '', address: mail.to },
      });
    },
  };
}
