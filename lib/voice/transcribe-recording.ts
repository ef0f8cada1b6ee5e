import { getResponseBody, type ApiClient } from '@/lib/api/api-client';
import type { Files } from '@/lib/services/files';

export async function transcribeRecording(
  api: ApiClient,
  files: Files,
  uri: string,
): Promise<string> {
  const form = new FormData();
  form.append('audio', await files.openUpload(uri));
  const { text } = await getResponseBody(
    api.POST('/transcriptions', { body: { audio: uri }, bodySerializer: () => form }),
  );
  return text;
}
