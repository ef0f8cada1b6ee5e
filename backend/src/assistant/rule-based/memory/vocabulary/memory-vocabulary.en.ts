import type { MemoryVocabulary } from './memory-vocabulary.js';

const WEEKDAY = '(mon|tues|wednes|thurs|fri|satur|sun)day';
const IRREGULAR_PAST = `(went|ran|had|got|bought|paid|met|saw|ate|took|did|didn't|was|were|spent|made|gave|sent|came|drank|swam|rode|slept|woke|felt|told|said|sold|lost|found|won|drove|flew|brought|forgot|lent|wrote|hung|broke|caught)`;
const PAST_VERB = `(${IRREGULAR_PAST}|[a-z]*[a-df-z]ed)`;

export const ENGLISH_MEMORY_VOCABULARY: MemoryVocabulary = {
  languageMarkers: `
    ^i, i (am|have|go|do|want), i'm, my, our, we, the, to, and, every, with, of, for, now, lives,
    works`,
  rememberCommands: `
    (can you |could you )?(remember|memori[sz]e)(?! to | when )( that| this)?,
    (keep|bear) in mind( that)?, note( down)? that, make a note( that)?,
    don't forget(?! to )( that)?, you should know( that)?, for future reference`,
  forgetCommands: `
    (you can |can you )?forget( that| about| what i said about)?, stop remembering( that)?,
    (delete|remove|erase|drop|scrap) (the|that|my) (note|memory|habit|fact)( about| that| of| on)?`,
  openers: `
    actually, btw, by the way, fyi, oh, ok, okay, so, well, and, also, hey, please, update,
    correction, sorry, wait, anyway, honestly, just so you know, for the record, change of plans?,
    scratch that, (good|big) news,
    (i've |i have |i )?(changed|updated|raised|lowered|revised) my (goal|mind|routine|schedule|plans?|target)(?! to| from),
    i('ve)? switched(?! to| from| my), my (mistake|bad), i was wrong, i got (it|that) wrong,
    i meant?, oops, turns out, no wait, lol, um, right, new plan, plot twist,
    (forget (it|that)|never mind|nvm|nah|no)(?=[\\x2c])`,
  conjunctions: `and, but, so, who`,
  firstPerson: `i, i'm, i've, we`,
  thirdPerson: `he, she, they, he's, she's, his, her`,
  stopWords: `
    a, an, the, my, our, your, his, her, their, to, of, in, on, at, for, with, by, from, into, up,
    out, off, about, as, or, it, its, it's, is, am, are, be, been, was, that, that's, this, these,
    those, there, some, more, less, much, very, really, just, not, no, don't, doesn't, will, would,
    can, me, us, them, him, you, one, two, three, four, five, six, seven, eight, nine, ten, times?,
    days?, weeks?, months?, years?, hours?, minutes?, mins?, km, k, miles?, pm, before, after,
    around, least, next, end, new, own, goals?, target, dollars?, bucks, euros?, what, everything,
    nothing, life, still, only, then, when, if, because`,
  fillers: `
    i, i'm, i've, i'd, we, every, each, most, always, usually, normally, often,
    never, daily, weekly, once, twice, per,
    other, want*, wanna, trying, hop*, plan*, aim*, longer, any ?more, habit, routine, dream,
    resolution, training`,
  lightVerbs: `
    go, goes, going, do, doing, have, has, having, take, taking, get, getting, make, making, play,
    playing, drink, drinking, eat, eating, buy, buying, learn, learning, practi[cs]*, watch,
    watching, listen*, use, visit*, call, calling, see, meet, start*, finish*, class*, lessons?,
    sessions?, grab, hit, try, like, love, spend, pay, attend*, become`,

  pastEvents: `
    (i|we|he|she|they|i've|just|finally) (just |finally |also |only |already )?${PAST_VERB},
    ^${PAST_VERB}(?! (is|lives|works|has|loves|likes|hates|moved|now|and i)|'s),
    ${IRREGULAR_PAST} (me|us|a|an|my|the|over|by|to),
    (called|texted|visited|invited|helped|treated|picked|dropped|stopped|charged|asked|emailed) (me|us|by|over|up),
    was, were, paid, spent, bought, cost, came, said,
    (my|our) _ (_ )?(called|texted|visited|arrived)$, as (usual|always), (like|as) (i do )?every,
    (cut|put|hit|let|set|lent|bid) (me|my|us) (check|cheque|pay|hours), ^bid, never ${PAST_VERB}`,
  lastingChanges: `
    (i|we|i've|he|she)? ?(just |finally |recently )?(started|began|decided|switched|changed|moved|relocated|stopped|quit|gave up|given up|dropped|raised|lowered|bumped|upped|increased|reduced|swapped|replaced|resolved|promised myself|signed up|took up|taken up|used|retired|joined|became|turned|graduated|transferred|rescheduled|set (myself )?a),
    got (a (new )?job|married|engaged|promoted|divorced|hired), (was|were) (born|diagnosed|raised),
    broke up, always wanted, (is|are|am|i'm) [a-z]*ed,
    (i|we|i've|we've)? ?(have |has )?(just )?(pushed|shifted|doubled|halved|revised|updated|settled|enrolled|committed|vowed|pledged),
    (i was|got it|got that) wrong, (got|gotten) (in)?to the habit,
    (has|have|'ve) got (a|an|two|three)`,
  pastDays: `
    today, yesterday, tonight, last (night|week|weekend|${WEEKDAY}),
    this (morning|afternoon|evening), earlier, ago, all day`,
  nearFuture: `
    tomorrow, tmrw, later, right now, (this|next) (week|weekend), soon, ${WEEKDAY},
    (is|are|'s) (coming|visiting|staying|arriving|leaving|paying|picking|here|over|late|being|driving me),
    owes?, is (at|in) (a|an|the|school|work|home|town)(?! (_ )?(grade|army|navy|band)),
    is (sick|ill|away|asleep|annoying|upset|tired),
    (want|wanna|like) (to )?(know|see my|ask|log|add|delete|record|check|cry|sleep$|eat _$|nap|go home|go to bed|say),
    going to bed`,
  weekdays: `${WEEKDAY}s?, weekends?, weekdays?`,
  timesOfDay: `mornings?, afternoons?, evenings?, nights?, noon, lunchtime`,
  months: `
    january, february, march, april, may, june, july, august, september, october, november,
    december, spring, summer, autumn, fall, winter`,

  frequencies: `
    (every|each) (single |other |second |[0-9]+ |two |three |few |couple of )?(day|night|morning|afternoon|evening|week|weekend|weekday|weeknight|workday|month|year|summer|winter|spring|fall|autumn|lunch*|meal|payday|time|christmas|mon|tues?|wed|thurs?|fri|sat|sun|${WEEKDAY})s?,
    everyday, ${WEEKDAY}s,
    (on|at|most) (the )?(weekends|weekdays|weeknights|mornings|evenings|nights|days|weeks|afternoons),
    ^(weekends|weekdays|mornings|evenings), in the (mornings|evenings|afternoons), usually,
    always(?! (so |this |been )?(tired|exhausted|hungry|late|sleepy|stressed|busy|broke|sad|fun|nice|good|great)),
    normally, typically, generally, regularly, routinely, often, rarely, religiously,
    (i|we) (_ )+(daily|weekly|monthly|nightly|yearly|annually), (daily|weekly|monthly|nightly)$,
    tend to, (my|our|a|the) (_ )?(habit|routine|ritual|tradition|custom|practice (to|of)),
    as a rule,
    (once|twice|thrice|times|[0-9]x|days|nights|mornings|evenings) (a|per) (day|week|month|year|fortnight),
    (?<!what )(a|per) (day|week)$, (first|last) _ of (the|every|each) month,
    ${WEEKDAY} (nights|mornings|evenings|afternoons),
    ${WEEKDAY} (night )?is (my |our )?_ (night|day), fortnightly, biweekly, without fail,
    like clockwork, most of the time, all the time, whenever, first thing, last thing at night,
    (on|in) the regular, of a (morning|evening|${WEEKDAY}), every _ (days|weeks|months),
    (weekday|weekend) (mornings|evenings|nights), weeknights,
    (my|our) (daily|weekly|nightly|monthly|usual) (_ )?_ is, customar*, habitually, invariably,
    ordinarily, evry _, (on|of) an? (daily|weekly|monthly|regular) basis,
    most (_ )?(mondays|days|times),
    (i |we |^)never(?! ${PAST_VERB}(?![a-z])), accustomed to`,
  weakFrequencies: `
    before (bed|work|breakfast), after (work|dinner|lunch), to work, in the (morning|evening),
    at (night|bedtime), sometimes`,
  preferences: `
    i prefer, my favou?rite, my go to, my hobb(y|ies),
    i'm (a )?(vegetarian|vegan|pescatarian|morning person|night owl|early bird),
    i am (a )?(vegetarian|vegan), i (work|live) (from|at|in|as|for|remotely),
    i (love|enjoy|like|hate) [a-z]*ing, i (play|collect|volunteer|commute|coach|sing|teach),
    i don't (eat|drink|drive|smoke), i take my (coffee|tea), i('ve)? (took|taken) up`,
  goalStatements: `
    (my|our|new|the|a|main|big|next) (_ )?(_ )?(goal|aim|objective|ambition|resolution|dream|target)s? (is|are|for|this|next|to|now|of),
    ^(my |new )?(_ )?(goal|resolution|objective)s?, my (_ )?(goal|resolution),
    is my (_ )?(dream|aim|target), (my|the) plan is, bucket list,
    saving? (up|for|to|towards?|money), (i'm|am|we're|are) saving,
    (putting|setting) (_ )?(aside|away), training? (for|to),
    (studying|preparing|prepping|revising|practi[cs]ing) (for|to),
    workin(g|')? (towards?|on (my|getting|being|becoming|[a-z]*ing)), aim(ing)? (to|for),
    determined to, committed to, dream(ing)? (of|about|to), (i'm|am|been|started) learning,
    challeng(e|ing) myself, promised myself, resolved to, (cutting|cut) (back|down) on,
    (i'm|am) paying (off|down), always wanted to,
    signed up for (a|the|my) (_ )?(_ )?(marathon|triathlon|race|10k),
    (going to|gonna|will|i'll|need to|have to) (_ )+(by (next|the end|[0-9]+|spring|summer|fall|autumn|winter|christmas|january|february|march|april|may|june|july|august|september|october|november|december)|(this|next) year),
    (putting|setting|squirrel*|stashing|tucking) (_ )?(_ )?(by|aside|away),
    (i'm|am|we're|are) (building( up)? (a|an|my|our) (_ )?(_ )?(fund|savings|nest egg)|on a mission|gunning for|shooting for|grinding for|gearing up|getting ready for|out to|set on|writing a (book|novel)),
    heart set on, my (mission|intention|challenge|wish|hope|priority),
    the (idea|aim|dream|mission|challenge) is, vowed to, pledged to,
    (am|i'm) (fixing|looking|keen|eager|dying) to, working to, tryna, ^learning (to|how),
    is (the|my|our) (goal|aim|plan|dream),
    (this|next) year (i|we)(('m| am|'re| are) (going to|gonna)|'ll| will),
    ^(_ )?(_ )?(dream|ambition|mission|challenge|aim|target|project|priority)(?= ?:)`,
  intentions: `
    want(ing)? to, wanna, (i|we) want, (i'd|we'd|would) (really )?(like|love) to,
    (trying?|try) (to|not to), hop(e|ing) to, plan(ning)? (to|on), intend to, decided to,
    (one|some) day, (i|we) (hope|mean|wish|aspire) to, looking to, (i|we) (should|would) like to,
    (i|we) (am|are) (resolved|endeavou?ring|striving) to, striving to, fixin to`,
  selfDescriptions: `
    i'm, i am, i have, i've, i take, i use, i suffer, i believe, i identify, i practi[cs]e, i wear,
    i go, i see, i attend, i pray, i live, i keep, we're, we are, i was (diagnosed|born|raised),
    ^(my|our) (_ )+(is|are)`,
  passingStates: `
    sick, ill, unwell, feel*, headaches?, a migraine, pain, sore, hurts?, depressed, injured,
    a cold, fever, flu, acting up`,

  changeMarkers: `
    now, nowadays, these days, from now on, going forward, lately, actually, currently, new,
    update*, correction, moved, relocated, changed?, raised, raising, lowered, lowering, bump*,
    upped, upping, increas*, reduc*, revised, rescheduled, turned, used to, after all,
    my (mistake|bad), wrong, i meant, oops, sorry, turns out, pushed, shifted, doubled, doubling,
    halved, (up|down) to, revising, anymore, since`,
  substitutionMarkers: `
    instead, rather, switch*, swapped, replaced, make (it|that), scratch that, change of plans?,
    changed my (goal|mind|routine|plans?), new plan, never mind, forget`,
  routineChanges: `
    (i|we) (?!(am|are|feel|have|need|know|can|will|owe|think) )(_ )+(now|instead)$,
    (now|instead) (i|we) (?!(am|are|feel|have|need|know|can|will|owe) )_, from now on, these days,
    nowadays, going forward, (switched|swapped) (to|from|my),
    replaced my (morning|evening|daily|weekly),
    (moved|changed|rescheduled|shifted) (_ )?(_ )?(_ )?to ${WEEKDAY},
    (is|are) (now )?(on )?${WEEKDAY} (now|instead), now on ${WEEKDAY}, make (it|that) ${WEEKDAY},
    goal, target`,
  additionMarkers: `also, too, as well, another, in addition`,
  stopMarkers: `
    no longer, any ?more, ^no more, stopped(?! (for|at|by|in|off|to|over|on)(?![a-z])),
    (i|we|i've|he|she) quit, ^quit, gave up, given up, giving up on,
    (dropped|abandoned) (my|the|that) (_ )?(goal|habit|idea|plan),
    (?<!(am|get|getting|got|i'm) )used to, cancell?ed my, broke up,
    (reached|achieved|hit) my (_ )?goal, left (his|her) job`,
  outdatedPhrases: `
    (instead of|rather than) _( _)?( _)?$,
    (instead of|rather than|and not|not) (on |at |in )?_(?= |$)(?<!not to)(?<=days?|[0-9]|ings?),
    ^not (on |in |at )?_$,
    (?<=(moved|switched|changed|went|raised|lowered|relocated|increased|bumped|goal|transferred|up|down) (_ )?(_ )?(_ )?)from [$€£]?_( _)?( _)?(?= to ),
    (?<=moved to _( _)? )from _( _)?$, (?<=(swapped|replaced) )(my )?_( _)? (for|with),
    left _( _)?(?= for )`,

  reasons: `
    (because|cuz|coz|due to|on account of|since (i|he|she)('m| am| have| has| is)|to help (with )?(my|his|her)|to (manage|control|treat|ease) (my|his|her)) .+`,

  roles: `
    (best )?friends?, bff, bestie, buddy, pal, mate, brothers?, sisters?, bro, sis, siblings?,
    twin, cousins?, aunt, auntie, uncle, nieces?, nephews?, sons?, daughters?, kids?, children,
    child, baby, eldest, oldest, youngest, parents,
    grand(ma|pa|mother|father|parents|son|daughter|kids|dad|ad), nana, granny,
    (mother|father|brother|sister|son|daughter) in law, in laws,
    step ?(mom|mum|dad|mother|father|son|daughter|brother|sister), god(mother|father|son|daughter),
    co ?workers?, colleagues?, teammates?, classmates?, neighbou?rs?, clients?, ex, family, dog,
    cat, puppy, kitten, business partner, co ?founder, childminder, carer, gran, grandad, nan,
    gramps, hubby, missus, homie, fella, lodger, tenant, intern, employee, student,
    (gym|running|tennis|climbing|study) (buddy|partner),
    [a-z]*[a-z][a-z][a-z](man|woman|ist|mate|keeper|minder), apprentice, helper, handyman,
    gardener, plumber, electrician, contractor, driver, dispatcher, agent, advis[eo]r`,
  exclusiveRoles: `
    (mom|mum|mother|mama), (dad|father|papa),
    (wife|husband|spouse|partner|girlfriend|boyfriend|gf|bf|fiancee?),
    (boss|manager|supervisor|team lead), (landlord|landlady), (roommate|flatmate|housemate|roomie),
    (trainer|coach|instructor), (teacher|tutor|professor), mentor, assistant, (doctor|gp), dentist,
    (hairdresser|barber|stylist), accountant, lawyer, mechanic, (nanny|babysitter|sitter), cleaner,
    vet`,
  possessives: `my, our`,
  copulas: `is, are, is now, has been, is one of`,
  namingVerbs: `(is |are |'s )?(called|named), name is, name's, goes by`,
  introductions: `
    (i|we) have (a|an|one|two|three|four|[0-9])(?! (_ )?(_ )?(with|for|to|at|from) ),
    (i|we) live with, i'm (married to|dating|engaged to), i work with, this is, ^_[\\x2c] (a|an)`,
  traits: `
    loves, likes, hates, enjoys, prefers, adores, plays, collects, speaks, favou?rite,
    is (really |very |super |big )?into, is (obsessed with|crazy about|mad about|keen on), fan of,
    is (a )?(vegetarian|vegan), has (a|two|three) (dog|cat|kid|son|daughter|child)*, anniversary`,
  professions: `
    nurse, teacher, doctor, engineer, lawyer, developer, designer, architect, chef, dentist,
    pharmacist, accountant, manager, pilot, student, plumber, electrician, journalist, professor,
    vet, firefighter, police officer, barista, waiter, waitress, photographer, consultant,
    programmer`,
  likelyProfessions: `
    is (now |actually |a )?an? (?!(big |huge |great |good |massive )?(fan|friend|vegetarian|vegan))_,
    is (now )?(at|with) _( now)?$`,
  birthday: `birthday, bday, b day, born on`,
  residence: `
    lives, live (in|at|near), living (in|at|with|near),
    moved (to|back|house|in|out|away|abroad|from)(?! [$0-9]| savings), moving to, relocated,
    based in, settled in, resides, stays in, staying in,
    is (in|out in|back in|over in) (?=[a-z]+( now)?$), lived in`,
  job: `
    works? (at|for|as|in|from|nights|part time|full time), working (at|for|as|in),
    (a|new|his|her) job, employed, hired, joined(?! (me|us|in|for)(?![a-z])), retired, promoted,
    runs (a|her|his), teaches, started at`,
  school: `
    studies, studying, goes to (_ )?(school|college|university),
    (in|started) (_ )?(grade|kindergarten|college|school), graduated, majors? in`,
  age: `years? old, (is|turned|turns) [0-9]+( now)?$, turned [0-9]+`,
  partner: `married, engaged, dating, divorced, is single`,
};
