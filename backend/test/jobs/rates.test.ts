import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { fxRates } from '../../src/database/schema/money.js';
import { JobsModule } from '../../src/jobs/jobs.module.js';
import type { FxRate } from '../../src/rates/rates.dto.js';
import { RatesService } from '../../src/rates/rates.service.js';
import { RecordingLogger } from '../support/recording-logger.js';
import { createRates } from '../support/records.js';
import { shortenNextTimeout } from '../support/shorten-next-timeout.js';
import { createTestApplication } from '../support/test-application.js';
import { createTestUser } from '../support/test-user.js';

const FEED = `<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01" xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">
  <gesmes:subject>Reference rates</gesmes:subject>
  <Cube>
    <Cube time='2027-03-16'>
      <Cube currency='USD' rate='1.1050'/>
      <Cube currency='TRY' rate='47.125'/>
      <Cube currency='CYP' rate='0.5853'/>
    </Cube>
  </Cube>
</gesmes:Envelope>`;
const STORED_RATE = { currency: 'USD', date: '2027-03-15', perEur: '1.09' };

let feedResponse: { status: number; body: string; isStalled?: boolean };
const feedServer = createServer((_request, response) => {
  response.writeHead(feedResponse.status).write(feedResponse.body);
  if (!feedResponse.isStalled) {
    response.end();
  }
}).listen(0, '127.0.0.1');
await once(feedServer, 'listening');
const environment = {
  FX_RATES_URL: `http://127.0.0.1:${(feedServer.address() as AddressInfo).port}`,
};

const logger = new RecordingLogger();
const application = await createTestApplication({ environment, logger });
const ratesService = application.nest.get(RatesService);
const user = await createTestUser(application);

async function fetchRates(since?: string): Promise<FxRate[]> {
  return (await user.api.get('/rates').query({ since })).body.rates;
}

beforeEach(async () => {
  feedResponse = { status: 200, body: FEED };
  logger.output = '';
  await application.database.delete(fxRates);
  await createRates(application, [STORED_RATE]);
});
afterAll(async () => {
  await application.close();
  feedServer.close();
});

describe('the rates job', () => {
  it("stores the current currencies under the feed's own date", async () => {
    await ratesService.refreshRates();

    expect(await fetchRates('2027-03-16')).toEqual([
      { currency: 'TRY', date: '2027-03-16', perEur: '47.125' },
      { currency: 'USD', date: '2027-03-16', perEur: '1.1050' },
    ]);
  });

  it('applies a correction to a stored date', async () => {
    await ratesService.refreshRates();
    feedResponse.body = FEED.replace('1.1050', '1.2');

    await ratesService.refreshRates();

    expect(await fetchRates('2027-03-16')).toMatchObject([{ currency: 'TRY' }, { perEur: '1.2' }]);
  });

  it('gives up on a stalled feed, and stores its rates at the next run', async () => {
    feedResponse.isStalled = true;
    shortenNextTimeout();
    await ratesService.refreshRates();

    feedResponse.isStalled = false;
    await ratesService.refreshRates();

    expect(await fetchRates('2027-03-16')).toHaveLength(2);
  });

  it.each([
    ['an error status', { status: 503, body: '' }, 'status 503'],
    ['an HTML page', { status: 200, body: '<html><body>Maintenance</body></html>' }, 'malformed'],
    ['a zero rate', { status: 200, body: FEED.replace('47.125', '0') }, 'greater than 0'],
    ['truncated XML', { status: 200, body: FEED.slice(0, -60) }, 'not well-formed XML'],
    ['an empty body', { status: 200, body: '' }, 'not well-formed XML'],
  ])('keeps the stored rates and logs the cause for %s', async (_name, response, expectedCause) => {
    feedResponse = response;

    await ratesService.refreshRates();

    expect(await fetchRates()).toEqual([STORED_RATE]);
    expect(logger.output).toContain(expectedCause);
  });

  it('runs when the server starts', async () => {
    const scheduled = await createTestApplication({
      environment,
      logger,
      extraModules: [JobsModule],
    });
    onTestFinished(() => scheduled.close());

    await vi.waitFor(async () => expect(await scheduled.database.$count(fxRates)).toBe(2), {
      timeout: 20_000,
    });
  });
});
