/** A person has one value of each of these at a time, so a new value replaces the stored one. */
export const PERSON_ATTRIBUTES = [
  'birthday',
  'residence',
  'job',
  'school',
  'age',
  'partner',
] as const;
export type PersonAttribute = (typeof PERSON_ATTRIBUTES)[number];

/** Every list is in the syntax of `buildTermPattern`, without accents and in lower case. */
export interface MemoryVocabulary extends Record<PersonAttribute, string> {
  /** Frequent words that no other supported language has. They select the vocabulary. */
  languageMarkers: string;
  rememberCommands: string;
  forgetCommands: string;
  /** Words that open a sentence and add nothing to a note. */
  openers: string;
  conjunctions: string;
  firstPerson: string;
  thirdPerson: string;
  stopWords: string;
  /** Words that frame a habit or a goal and are not its topic. */
  fillers: string;
  /** Verbs that say too little to identify a habit or a goal. */
  lightVerbs: string;

  pastEvents: string;
  /** Past-tense verbs that report a lasting change, not an event. */
  lastingChanges: string;
  pastDays: string;
  nearFuture: string;
  weekdays: string;
  timesOfDay: string;
  months: string;

  frequencies: string;
  /** Mark a habit only in a first-person sentence about no particular day. */
  weakFrequencies: string;
  preferences: string;
  goalStatements: string;
  /** Wishes, which are goals unless they are about the next few days. */
  intentions: string;
  /** "I am", "I have": the start of a fact about the user. */
  selfDescriptions: string;
  /** Passing states, which are journal entries and never facts. */
  passingStates: string;

  changeMarkers: string;
  /** Change markers that say that something else is being replaced. */
  substitutionMarkers: string;
  /** Phrases that change a habit or a goal without stating one: "I cycle to work now". */
  routineChanges: string;
  additionMarkers: string;
  stopMarkers: string;
  /** Phrases that repeat the outdated detail: "instead of Monday". */
  outdatedPhrases: string;
  /** A reason is left out of a note, since it is where an unlisted illness would be named. */
  reasons: string;

  /** Roles that several people can hold. */
  roles: string;
  /** Roles that one person holds at a time. Each term lists the synonyms of one role. */
  exclusiveRoles: string;
  possessives: string;
  copulas: string;
  namingVerbs: string;
  introductions: string;
  /** Phrases that say how the user knows someone, with no possessive: "I share a flat with". */
  relations: string;
  /** Predicates that describe a person and can hold several values. */
  traits: string;
  professions: string;
  /** Word shapes that suggest a profession, which count only for a known person. */
  likelyProfessions: string;
}
