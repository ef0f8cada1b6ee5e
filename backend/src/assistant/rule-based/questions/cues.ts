import type { BuiltInCategoryKey } from '../../../categories/built-in-categories.js';
import type { CalendarUnit } from '../../../common/dates.js';
import type { AccountKind, ActivityKey } from '../../../common/enums.js';

/** What makes a sentence a question. */
type QuestionCue =
  | 'opener' // starts only a question: "did I", "tell me"
  | 'imperative' // starts a question or a command: "give me", "can you"
  | 'request' // starts a question, a wish or a log: "I'd like", "show"
  | 'command' // asks to save something: "can you log"
  | 'what'
  | 'how_much'
  | 'how_many'
  | 'when'
  | 'who'
  | 'where'
  | 'follow_up' // "what about"
  | 'help';

type MetricCue =
  | 'total'
  | 'times'
  | 'average'
  | 'per'
  | 'largest'
  | 'smallest'
  | 'most'
  | 'least'
  | 'compare'
  | 'list'
  | 'breakdown'
  | 'balance'
  | 'have'
  | 'budget'
  | 'remaining'
  | 'can_spend'
  | 'net'
  | 'goal'
  | 'streak';

type SubjectCue =
  | 'spend'
  | 'spending'
  | 'earn'
  | 'earnings'
  | 'receive' // income only when nothing else names the subject: "get"
  | 'money'
  | 'see'
  | 'eat'
  | 'do'
  | 'exercise'
  | 'entries'
  | 'notes'
  | 'distance'
  | 'miles'
  | 'duration'
  | 'hours'
  | 'steps'
  | 'sleep'
  | 'mood'
  | 'health'
  | 'categories'
  | 'accounts'
  | 'people'
  | 'places'
  | AccountKind;

type PeriodCue =
  | CalendarUnit
  | 'weekend'
  | 'quarter'
  | 'half'
  | 'spring'
  | 'summer'
  | 'autumn'
  | 'winter'
  | 'this'
  | 'last'
  | 'past' // counts back from today: "the past week"
  | 'before_last'
  | 'first'
  | 'one'
  | 'ordinal'
  | 'ago'
  | 'start'
  | 'end'
  | 'since'
  | 'until'
  | 'before'
  | 'after'
  | 'between'
  | 'to'
  | 'and'
  | 'ever';

type CoachingCue = 'advice' | 'overview' | 'saving';

type SyntaxCue =
  | 'filler'
  | 'on' // introduces what was bought, or where
  | 'with'
  | 'unsupported'; // changes the meaning in a way that no query expresses: "except", "next"

export type Cue = QuestionCue | MetricCue | SubjectCue | PeriodCue | CoachingCue | SyntaxCue;

/** Phrases are comma-separated. A word that ends in `*` also matches with any suffix. */
export interface QuestionVocabulary {
  /** A phrase with several cues stands for that sequence of words. */
  cues: [cues: Cue[], phrases: string][];
  /** The words that name whole categories, unlike an item or a merchant within one. */
  categories: [keys: BuiltInCategoryKey[], phrases: string][];
  /** Verb forms that questions use and diary entries do not. */
  activities: [key: ActivityKey, phrases: string][];
  /** The ordinals of quarters and weeks that the lexicon lacks. */
  ordinals: [value: number, phrases: string][];
}
