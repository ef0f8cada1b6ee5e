/** Words that structure a sentence. */
type SyntaxMarker =
  | 'function_word'
  | 'determiner'
  | 'indefinite' // "a", "un", "bir": the number one only before a unit or a currency
  | 'and'
  | 'or'
  | 'sequence' // "then", "so": always starts a clause
  | 'contrast'
  | 'with'
  | 'at'
  | 'to'
  | 'from'
  | 'for'
  | 'of'
  | 'on'
  | 'circumstance' // "after", "on the way to": what it governs is not the clause's topic
  | 'self' // first-person subject
  | 'self_object'
  | 'other_subject'
  | 'copula'
  | 'adjective'
  | 'filler';

/** What a plural ending or a Turkish suffix adds to a stem. */
type InflectionMarker =
  | 'plural'
  | 'possessor' // "Sam's", "Ayşe'nin"
  | 'accusative'
  | 'dative'
  | 'locative'
  | 'ablative'
  | 'comitative'
  | 'third_person'
  | 'present'
  | 'past';

/** Whether a clause reports something that happened. */
type ModalityMarker =
  | 'negation'
  | 'plan'
  | 'intention' // a plan that can state a goal
  | 'habit'
  | 'price_mention'
  | 'reminiscence' // nothing in its sentence happened today: "I remember when"
  | 'excess' // "too icy for a walk"
  | 'abandoned' // cancels the nearest price: "changed my mind"
  | 'other_paid'
  | 'self_paid';

type MoneyMarker =
  | 'spend'
  | 'buy' // its object is a thing, not a service
  | 'obtain' // "got", "pris": a purchase only beside a price
  | 'cost'
  | 'charge'
  | 'give'
  | 'receive'
  | 'arrive' // "came in", "geldi": income unless the subject is a bill
  | 'earn'
  | 'payer' // a client: a source of income unless a purchase is named
  | 'sell'
  | 'back'
  | 'withdraw'
  | 'deposit'
  | 'transfer'
  | 'savings'
  | 'repayment' // of a credit card
  | 'total'
  | 'each'
  | 'unit_rate' // "a gallon": a purchase only with a quantity
  | 'share'
  | 'split'
  | 'tip'
  | 'former_price'
  | 'discount'
  | 'voucher' // a discount that the stated price does not include yet
  | 'balance'
  | 'subunit'
  | 'limit'
  | 'save'
  | 'membership';

/** How a term with a category competes with the others of its clause. */
type CategoryMarker = 'merchant' | 'venue' | 'provider' | 'generic' | 'dominant' | 'device';

type NumberMarker =
  | 'multiplier'
  | 'half'
  | 'quarter'
  | 'decimal_point'
  | 'approximation'
  | 'label' // precedes an identifier: "room 12"
  | 'measure' // follows a number that is not money: "3 kg"
  | 'delay' // follows the number of a flight or a train
  | 'percent'
  | 'times'
  | 'party_size';

type TimeMarker =
  | 'ago'
  | 'last'
  | 'next'
  | 'future'
  | 'since'
  | 'per'
  | 'clock' // precedes a time of day
  | 'before_noon'
  | 'after_noon'
  | 'night'
  | 'abbreviation';

type JournalMarker =
  | 'food'
  | 'meal'
  | 'eat'
  | 'meet' // social by itself
  | 'encounter' // social with a person: "saw"
  | 'escort' // social with a person and an outing: "took Mom to lunch"
  | 'relative'
  | 'child'
  | 'employer'
  | 'pastime' // an activity only with a duration or a verb of doing
  | 'perform'
  | 'sleep'
  | 'symptom'
  | 'body_part'
  | 'ache'
  | 'feel'
  | 'evaluation'; // a mood only with a verb of feeling: "good"

type ConversationMarker = 'greeting' | 'thanks' | 'help' | 'correction' | 'deletion' | 'reference';

export type Marker =
  | SyntaxMarker
  | InflectionMarker
  | ModalityMarker
  | MoneyMarker
  | CategoryMarker
  | NumberMarker
  | TimeMarker
  | JournalMarker
  | ConversationMarker;
