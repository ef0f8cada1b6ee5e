/** Every list is in the syntax of `buildTermPattern`, without accents and in lower case. */
export interface SensitiveTerms {
  health: string;
  medication: string;
  pregnancy: string;
  disability: string;
  addiction: string;
  credentials: string;
  religion: string;
  sexuality: string;
  /** Idioms and names that contain a sensitive term. They are removed before the search. */
  harmlessPhrases: string;
}
