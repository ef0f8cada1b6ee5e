import { Module, type DynamicModule, type Provider, type ValueProvider } from '@nestjs/common';
import { createInterpreter } from './assistant/create-interpreter.js';
import { Interpreter } from './assistant/interpreter.js';
import { Clock, SystemClock } from './common/clock.js';
import { ENVIRONMENT, type Environment } from './config/environment.js';
import { EcbRateSource } from './rates/ecb-rate-source.js';
import { RateSource } from './rates/rate-source.js';
import { ReceiptVerifier, UnavailableReceiptVerifier } from './subscriptions/receipt-verifier.js';
import { createTranscriber } from './transcription/create-transcriber.js';
import { Transcriber } from './transcription/transcriber.js';

/** The release implementations of the services that the dev server and the tests may replace. */
const RELEASE_PROVIDERS: Extract<Provider, { provide: unknown }>[] = [
  { provide: Clock, useClass: SystemClock },
  { provide: RateSource, useClass: EcbRateSource },
  { provide: ReceiptVerifier, useClass: UnavailableReceiptVerifier },
  { provide: Interpreter, useFactory: createInterpreter, inject: [ENVIRONMENT] },
  { provide: Transcriber, useFactory: createTranscriber, inject: [ENVIRONMENT] },
];

@Module({})
export class ReplaceableServicesModule {
  static register(environment: Environment, overrides: ValueProvider[]): DynamicModule {
    const providers = [
      { provide: ENVIRONMENT, useValue: environment },
      ...RELEASE_PROVIDERS.filter(({ provide }) =>
        overrides.every((override) => override.provide !== provide),
      ),
      ...overrides,
    ];
    return { module: ReplaceableServicesModule, global: true, providers, exports: providers };
  }
}
