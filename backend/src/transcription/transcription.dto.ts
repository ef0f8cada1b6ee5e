import { z } from 'zod';

export const transcriptionSchema = z.object({ text: z.string() }).meta({ id: 'Transcription' });

export type Transcription = z.infer<typeof transcriptionSchema>;
