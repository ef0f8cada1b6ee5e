import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipient: string;
  subject: string;
  code: string | undefined;
}

/** A local SMTP server that delivers nothing and keeps the last mail of each recipient. */
export class SmtpSink {
  private readonly mailByRecipient = new Map<string, ReceivedMail>();
  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, callback) => {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          const mail = { recipient: address, subject, code: /\b[0-9]{6}\b/.exec(text)?.[0] };
          this.mailByRecipient.set(address, mail);
          this.onMail?.(mail);
        }
        callback();
      }, callback);
    },
  });

  constructor(private readonly onMail?: (mail: ReceivedMail) => void) {}

  /** Listens on a free port and returns the value for `SMTP_URL`. */
  async start(): Promise<string> {
    const socketServer = this.server.listen(0, '127.0.0.1');
    await once(socketServer, 'listening');
    return `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }

  findLastMail(recipient: string): ReceivedMail | undefined {
    return this.mailByRecipient.get(recipient);
  }
}
