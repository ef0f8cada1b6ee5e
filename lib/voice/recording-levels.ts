const FLOOR_DECIBELS = -60;
/** Speech near the microphone peaks above this, and the noise of a quiet room does not. */
const SPEECH_DECIBELS = -45;

/** Maps a meter reading in dBFS to a fraction from 0 to 1. */
export function convertToLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / FLOOR_DECIBELS));
}

/** With no readings, as from a recorder that has no meter, the server decides. */
export function isSilence(decibelReadings: readonly number[]): boolean {
  return (
    decibelReadings.length > 0 && decibelReadings.every((decibels) => decibels < SPEECH_DECIBELS)
  );
}
