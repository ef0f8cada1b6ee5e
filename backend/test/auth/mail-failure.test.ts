import { afterAll, describe, expect, it } from 'vitest';
import { SmtpSink } from '../../dev/smtp-sink.js';
import { RecordingLogger } from '../support/recording-logger.js';
import { createTestApplication } from '../support/test-application.js';

const stoppedSink = new SmtpSink();
const SMTP_URL = await stoppedSink.start();
await stoppedSink.stop();
const application = await createTestApplication({
  environment: { SMTP_URL },
  logger: new RecordingLogger(),
});

afterAll(() => application.close());

describe('POST /auth/code with the SMTP server down', () => {
  it('reports the failure and starts no cooldown', async () => {
    const request = { email: 'sam@deftera.test' };
    await application.api.post('/auth/code').send(request);

    const response = await application.api.post('/auth/code').send(request);

    expect(response.body.code).toBe('mail_unavailable');
  });
});
