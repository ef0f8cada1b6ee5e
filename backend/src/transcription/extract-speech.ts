import { normalizeText } from '../common/text.js';

/** Speech models mark other sounds in brackets, such as "[BLANK_AUDIO]" or "(musique)". */
const SOUND_ANNOTATION = /\[[^\]]*\]|\([^)]*\)|\*[^*]*\*/g;

/** Models that were trained on subtitled video return its closing credits for silent audio. */
const SUBTITLE_CREDITS = [
  /^you\W*$/,
  /^(thanks|thank you) for watching/,
  /^subtitles by/,
  /^sous-titr(es|age) /,
  /^merci d'avoir regarde/,
  /^altyazi /,
  /^izlediginiz icin tesekkur/,
];

/** Returns the spoken words of `transcript`, or null when it holds none. */
export function extractSpeech(transcript: string): string | null {
  const text = transcript.replaceAll(SOUND_ANNOTATION, ' ').replaceAll(/\s+/g, ' ').trim();
  const isCredit = SUBTITLE_CREDITS.some((pattern) => pattern.test(normalizeText(text)));
  return /[\p{L}\p{N}]/u.test(text) && !isCredit ? text : null;
}
