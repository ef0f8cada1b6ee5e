import type { OperationOf } from '../../operations.js';
import { containsType, type Word, type WordType } from './word.js';

type Topic = OperationOf<'give_coaching'>['topic'];

const TOPIC_WORDS: [Topic, WordType[]][] = [
  ['saving', ['saving', 'net', 'spend', 'spending', 'money', 'budget', 'category', 'can_spend']],
  ['wellbeing', ['mood', 'mood_name', 'sleep', 'health']],
  ['activity', ['exercise', 'activity', 'steps']],
  ['social', ['see', 'people', 'person']],
];

/** Words that make "how am I doing" a question with an exact answer. */
const FIGURE_WORDS: WordType[] = [
  'budget',
  'goal',
  'goal_title',
  'streak',
  'category',
  'compare',
  'mood',
  'sleep',
  'how_much',
  'how_many',
];

/** Returns null when `words` ask for no advice, or for advice on something that the journal does not hold. */
export function readCoachingTopic(words: Word[]): Topic | null {
  const asksForAdvice =
    containsType(words, 'advice') && !containsType(words, 'how_much', 'how_many');
  if (
    !asksForAdvice &&
    (!containsType(words, 'overview') || containsType(words, ...FIGURE_WORDS))
  ) {
    return null;
  }
  const [topic] = TOPIC_WORDS.find(([, types]) => containsType(words, ...types)) ?? [];
  if (asksForAdvice && isPracticalQuestion(words, topic)) {
    return null;
  }
  return topic ?? (containsType(words, 'unknown', 'item') ? null : 'overview');
}

/** "How do I find when my rent is due?" names money and seeks no advice about it. */
function isPracticalQuestion(words: Word[], topic: Topic | undefined): boolean {
  const seeksSavings =
    containsType(words, 'saving', 'net', 'budget') ||
    (containsType(words, 'spend', 'spending') && containsType(words, 'compare'));
  return (
    (topic === 'saving' || topic === undefined) &&
    !seeksSavings &&
    containsType(words, 'when', 'list', 'unsupported', 'earnings', 'balance')
  );
}
