import { afterAll, describe, expect, it } from 'vitest';
import { LocalHttpServer } from '../support/local-http-server.js';
import { shortenNextTimeout } from '../support/shorten-next-timeout.js';
import { createTestApplication } from '../support/test-application.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

const SAMPLE_RATE = 8000;
const WAV_HEADER_SIZE = 44;

const speechServer = new LocalHttpServer();
const application = await createTestApplication({
  environment: { TRANSCRIPTION_BASE_URL: `${await speechServer.start()}/v1` },
});
const unconfiguredApplication = await createTestApplication();
const user = await createTestUser(application, { locale: 'fr' });

afterAll(async () => {
  speechServer.stop();
  await Promise.all([application.close(), unconfiguredApplication.close()]);
});

/** Returns a silent 16-bit mono WAV file. */
function createAudio(durationSeconds: number): Buffer {
  const file = Buffer.alloc(WAV_HEADER_SIZE + durationSeconds * SAMPLE_RATE * 2);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * 2, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(file.length - WAV_HEADER_SIZE, 40);
  return file;
}

async function uploadAudio(sender: TestUser, audio: Buffer): Promise<unknown> {
  const response = await sender.api.post('/transcriptions').attach('audio', audio, 'voice.wav');
  return response.body;
}

describe('POST /transcriptions', () => {
  it("returns the speech server's transcript", async () => {
    speechServer.respondWithJson({ text: ' Couru 5 km [musique]\n' });

    expect(await uploadAudio(user, createAudio(4))).toEqual({ text: 'Couru 5 km' });
  });

  it("forwards the file and the user's language", async () => {
    speechServer.respondWithJson({ text: 'Bonjour' });

    await uploadAudio(user, createAudio(1));

    const request = speechServer.requests.at(-1);
    expect(request?.url).toBe('/v1/audio/transcriptions');
    expect(request?.body).toContain('filename="voice.wav"');
    expect(request?.body).toContain('name="language"\r\n\r\nfr');
  });

  it.each([
    '',
    ' ... ',
    '[BLANK_AUDIO]',
    'Thanks for watching!',
    'Sous-titrage ST’ 501',
    'Altyazı M.K.',
  ])('reports no speech for the transcript "%s"', async (text) => {
    speechServer.respondWithJson({ text });

    expect(await uploadAudio(user, createAudio(4))).toMatchObject({ code: 'no_speech' });
  });

  it.each([500, 200])('reports a failure for status %i with no transcript', async (status) => {
    speechServer.respondWithJson({}, status);

    expect(await uploadAudio(user, createAudio(1))).toMatchObject({ code: 'transcription_failed' });
  });

  it.each([
    { code: 'audio_too_long', audio: createAudio(130) },
    { code: 'file_too_large', audio: Buffer.alloc(10 * 1024 * 1024 + 1) },
    { code: 'invalid_audio', audio: Buffer.from('This is not audio') },
    { code: 'invalid_audio', audio: Buffer.alloc(0) },
  ])('refuses upload %# with $code', async ({ code, audio }) => {
    expect(await uploadAudio(user, audio)).toMatchObject({ code });
  });

  it('gives up on a stalled speech server, and succeeds once it answers', async () => {
    speechServer.handleRequest = () => undefined;
    shortenNextTimeout();
    expect(await uploadAudio(user, createAudio(1))).toMatchObject({ code: 'transcription_failed' });

    speechServer.respondWithJson({ text: 'café 3 euros' });

    expect(await uploadAudio(user, createAudio(1))).toEqual({ text: 'café 3 euros' });
  });

  it('refuses a request with no file', async () => {
    const response = await user.api.post('/transcriptions');

    expect(response.body.code).toBe('invalid_upload');
  });

  it('is unavailable with no speech server', async () => {
    const sender = await createTestUser(unconfiguredApplication);

    expect(await uploadAudio(sender, createAudio(1))).toMatchObject({
      code: 'transcription_unavailable',
    });
  });
});
