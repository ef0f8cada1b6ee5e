import { Injectable, Logger } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { ApiError } from '../common/api-error.js';
import { SECOND_MS } from '../common/durations.js';
import type { Locale } from '../common/enums.js';
import { InjectEnvironment, type Environment } from '../config/environment.js';
import { getTranslator } from '../i18n/translator.js';

const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export interface SignInMail {
  email: string;
  locale: Locale;
  code: string;
  minuteCount: number;
}

function renderSignInMail({
  locale,
  code,
  minuteCount,
}: SignInMail): Record<'subject' | 'text' | 'html', string> {
  const t = getTranslator(locale, 'mail');
  const instruction = t('signInCode.instruction');
  const footer = `${t('signInCode.expiry', { minuteCount })} ${t('signInCode.notYou')}`;
  return {
    subject: t('signInCode.subject', { code }),
    text: `${instruction}\n\n${code}\n\n${footer}\n`,
    html: `<div lang="${locale}" style="font-family: sans-serif; font-size: 16px">
  <p>${instruction}</p>
  <p style="font-size: 32px; font-weight: bold; letter-spacing: 4px">${code}</p>
  <p>${footer}</p>
</div>`,
  };
}

@Injectable()
export class MailService {
  private readonly logger = new Logger(MailService.name);
  private readonly transporter: Transporter;

  constructor(@InjectEnvironment() { SMTP_URL, MAIL_FROM }: Environment) {
    this.transporter = createTransport(
      {
        url: SMTP_URL,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: MAIL_FROM },
    );
  }

  async sendSignInCode(mail: SignInMail): Promise<void> {
    try {
      await this.transporter.sendMail({ to: mail.email, ...renderSignInMail(mail) });
    } catch (error) {
      // The error's message quotes the SMTP response, which may hold the address.
      const { code, command, responseCode } = error as Record<string, unknown>;
      this.logger.error(`SMTP delivery failed: ${JSON.stringify({ code, command, responseCode })}`);
      throw new ApiError('mail_unavailable', 'The SMTP server did not accept the message');
    }
  }
}
