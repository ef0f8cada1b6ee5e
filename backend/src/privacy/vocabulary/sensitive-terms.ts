export const SENSITIVE_TOPICS = [
  'health',
  'healthFrames', // phrasings and word parts that imply a condition without naming it
  'medication',
  'pregnancy',
  'disability',
  'addiction',
  'credentials',
  'religion',
  'sexuality',
] as const;

/** Every list is in the syntax of `buildTermPattern`, without accents and in lower case. */
export interface SensitiveTerms extends Record<(typeof SENSITIVE_TOPICS)[number], string> {
  /** Idioms and names that contain a sensitive term. They are removed before the search. */
  harmlessPhrases: string;
}
