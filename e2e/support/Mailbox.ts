import { once } from 'node:events';
import { expect } from '@playwright/test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface Mail {
  recipients: string[];
  text: string;
}

/** A local SMTP server that keeps what the API sends. */
export class Mailbox {
  private readonly unreadMails: Mail[] = [];
  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) => {
      simpleParser(stream).then(({ text = '' }) => {
        const recipients = session.envelope.rcptTo.map(({ address }) => address);
        this.unreadMails.push({ recipients, text });
        callback();
      }, callback);
    },
  });

  async start(port: number) {
    await once(this.server.listen(port, '127.0.0.1'), 'listening');
  }

  stop() {
    return new Promise<void>(resolve => this.server.close(resolve));
  }

  /** Returns the first URL in the oldest unread mail to `recipient`. */
  async waitForLink(recipient: string): Promise<string> {
    const isForRecipient = (mail: Mail) => mail.recipients.includes(recipient);
    await expect
      .poll(() => this.unreadMails.some(isForRecipient), `an unread mail to ${recipient}`)
      .toBe(true);
    const [mail] = this.unreadMails.splice(this.unreadMails.findIndex(isForRecipient), 1);
    const url = mail?.text.match(/https?:\/\/\S+/)?.[0];
    if (url === undefined) {
      throw new Error(`The mail to ${recipient} holds no URL: ${mail?.text}`);
    }
    return url;
  }
}
