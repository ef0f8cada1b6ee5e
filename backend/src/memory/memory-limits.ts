export const MAX_NOTE_LENGTH = 280;
export const MAX_NOTE_COUNT = 200;
