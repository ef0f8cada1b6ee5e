import { SystemClock } from '../src/common/clock.js';
import {
  ConfigurationError,
  environmentSchema,
  parseEnvironment,
} from '../src/config/environment.js';
import { runEntryPoint } from '../src/config/run-entry-point.js';
import { createApplication } from '../src/create-application.js';
import { JobsModule } from '../src/jobs/jobs.module.js';
import { RateSource } from '../src/rates/rate-source.js';
import { ReceiptVerifier } from '../src/subscriptions/receipt-verifier.js';
import { Transcriber } from '../src/transcription/transcriber.js';
import { createAndMigrateDatabase, DEFAULT_DATABASE_URL } from './database.js';
import { DemoModule } from './demo/demo.module.js';
import { DEMO_EMAIL } from './demo/demo.service.js';
import { DevModule } from './dev.module.js';
import { FakeReceiptVerifier } from './fake-receipt-verifier.js';
import { SampleRateSource } from './sample-rate-source.js';
import { SampleTranscriber } from './sample-transcriber.js';
import { SmtpSink } from './smtp-sink.js';

await runEntryPoint(async () => {
  const smtpSink = new SmtpSink(({ recipient, code }) => {
    console.log(`Sign-in code for ${recipient}: ${code}`);
  });
  // .env is not read: it configures the release server, whose database must not get these stand-ins.
  const environment = parseEnvironment(environmentSchema, {
    MAIL_FROM: 'Deftera <no-reply@deftera.test>',
    RATE_LIMIT_PER_MINUTE: '10000',
    ...process.env,
    DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
    SMTP_URL: await smtpSink.start(),
  });
  await createAndMigrateDatabase(environment.DATABASE_URL);

  const clock = new SystemClock();
  const sampleRates = { provide: RateSource, useValue: new SampleRateSource(clock) };
  const sampleTranscriber = { provide: Transcriber, useValue: new SampleTranscriber() };
  const application = await createApplication({
    environment,
    overrides: [
      { provide: SmtpSink, useValue: smtpSink },
      { provide: ReceiptVerifier, useValue: new FakeReceiptVerifier(clock) },
      ...(environment.FX_RATES_URL === undefined ? [sampleRates] : []),
      ...(environment.TRANSCRIPTION_BASE_URL === undefined ? [sampleTranscriber] : []),
    ],
    extraModules: [JobsModule, DevModule, DemoModule],
    // Only the browser preview needs CORS.
    cors: true,
    logger: ['error', 'warn'],
  });
  await application
    .enableShutdownHooks()
    .listen(environment.PORT)
    .catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'EADDRINUSE'
        ? new ConfigurationError(`Port ${environment.PORT} is in use. Free it, or set PORT.`)
        : error;
    });
  console.log(`The Deftera server is listening on http://localhost:${environment.PORT}`);
  console.log(`Sign in as ${DEMO_EMAIL} to see the demo account`);
});
