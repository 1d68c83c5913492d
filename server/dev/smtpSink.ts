import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { MailMessage } from '../src/mail/mailer.ts';

export type SmtpSink = {
  url: string;
  listMessages: (recipient: string) => MailMessage[];
  stop: () => Promise<void>;
};

/** A loopback SMTP server that keeps messages in memory and delivers none. */
export async function startSmtpSink(onMessage?: (message: MailMessage) => void): Promise<SmtpSink> {
  const messages: MailMessage[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          messages.push({ to: address, subject, text });
          onMessage?.({ to: address, subject, text });
        }
        callback();
      }, callback);
    },
  });
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    listMessages: (recipient) => messages.filter(({ to }) => to === recipient),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
