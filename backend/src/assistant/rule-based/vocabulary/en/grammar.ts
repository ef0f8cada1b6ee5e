import type { WordGroup } from '../../lexicon/vocabulary.js';

export const ENGLISH_GRAMMAR: WordGroup[] = [
  {
    markers: ['determiner'],
    phrases: `
      the, some, my, our, this, that, these, those, his, her, their, your, another, any, both,
      few, a few, several, an extra, a bunch of, a lot of`,
  },
  { number: 1, markers: ['determiner', 'indefinite'], phrases: 'a, an' },
  { markers: ['and'], phrases: 'and, n, as well as' },
  {
    markers: ['sequence'],
    phrases: `
      then, and then, so, after that, afterwards, afterward, later, later on, also, plus,
      because, cause, cuz, bc, before that, meanwhile, oh and, followed by, while, when`,
  },
  {
    markers: ['contrast'],
    phrases: `
      but, though, although, however, except, whereas, instead, except for, other than,
      apart from, aside from, besides`,
  },
  { markers: ['with'], phrases: 'with, w, w/, together with, along with, alongside' },
  { markers: ['at'], phrases: 'in, inside' },
  { markers: ['at', 'clock'], phrases: 'at' },
  { markers: ['to'], phrases: 'to, into, towards, onto' },
  { markers: ['from'], phrases: 'from, out of, outta, off of' },
  { markers: ['for'], phrases: 'for' },
  { markers: ['of'], phrases: 'of, worth of' },
  { markers: ['on'], phrases: 'on' },
  {
    markers: ['circumstance'],
    phrases: `
      after, before, during, near, next to, outside, on the way to, on my way to,
      on the way from, on the way back from, on the way home from, instead of going to, ahead of,
      in front of, behind, post, pre, across from, between`,
  },
  { markers: ['self'], phrases: "i, we, i've, we've" },
  { markers: ['copula', 'present', 'self'], phrases: "i'm, i am, we're, we are" },
  { markers: ['self_object'], phrases: 'me, us' },
  {
    markers: ['other_subject'],
    phrases: "he, she, they, he's, she's, they're, they've, someone, somebody, everyone, who",
  },
  { markers: ['copula', 'present'], phrases: "is, are, it's, that's, its" },
  { markers: ['copula', 'past'], phrases: 'was, were, been' },
  {
    markers: ['negation'],
    phrases: `
      not, no, never, didn't, did not, don't, do not, doesn't, haven't, hasn't, hadn't, wasn't,
      weren't, isn't, couldn't, can't, cannot, nothing, zero, neither, nor, skipped, skipping,
      missed, cancelled, canceled, forgot to, bailed on, no longer, failed to, too tired to,
      too lazy to, too tired for, avoided, ain't, resisted, refused to, skip, quit,
      stopped buying, no need, gave up, ditched, dodged, slept through, flaked on, called off,
      postponed, rescheduled`,
  },
  {
    markers: ['plan'],
    phrases: `
      will, i'll, we'll, it'll, that'll, he'll, she'll, they'll, won't, would, i'd, it'd,
      wouldn't, going to, gonna, about to, might, may, maybe, should, shouldn't, could, must,
      need to, needs to, have to, has to, gotta, got to pay, ought to, supposed to, planning,
      plan to, plans to, plan on, plan is, thinking of, thinking about, considering, hope to,
      hoping, wish, if, tempted, eyeing, saving for, saving up, looking at, looking to,
      looking into, due, owe, owes, owed, remind me, reminder, remember to, don't forget, todo,
      to do, someday, one day, soon, almost bought, nearly bought, almost spent, nearly spent,
      almost paid, almost ordered, almost got, almost went, almost booked, nearly, almost,
      meant to, wanted to, wanted, expecting, expect, expected to, scheduled, upcoming, debating,
      can't wait, looking forward to, dreaming of, dreamt, dreamed, waiting for, waiting on,
      yet to, budgeting, budgeted, promised, imagine, let's, was gonna, was going to,
      on my wishlist, in my cart, pending, tried to, went to buy, was about to, was supposed to,
      hoped to, planned to, considered, thought about, hopefully, gonna need, will need, set to,
      in the market for, shopping for, shopping around, on the list, deciding, need a, need new,
      need some, needs a, needs new, need another, fancy a, fancy some, fancying, got my eye on,
      have my eye on, keen to, reckon i'll, fixing to, finna, boutta, ima, imma, tryna, shall,
      due to pay, pencilled in, penciled in, holding out for, on the fence, toying with,
      in two minds, itching to, dying to, would've, could've, should've, might've, was tempted,
      came close to, this close to, need, needs, was set to, was due to, would have`,
  },
  {
    markers: ['intention', 'plan'],
    phrases: `
      want to, wanna, want, i'd like to, would like to, i'd love to, goal, aim to, aiming to,
      aiming for, trying to, try to, intend to, target is, resolution, challenge myself`,
  },
  {
    markers: ['habit'],
    phrases: `
      usually, always, normally, typically, often, regularly, generally, sometimes, used to,
      tend to, on weekends, on weekdays, most days, most mornings, most nights, these days`,
  },
  { markers: ['habit', 'per'], phrases: 'every, each and every' },
  { markers: ['per'], phrases: 'per' },
  {
    markers: ['approximation'],
    phrases: `
      about, roughly, approx, approximately, like, only, just, over, under, almost exactly,
      exactly, a whopping, a solid, a good, a quick, a whole, a full, just under, just over,
      close to, barely, maybe like, ish, or so`,
  },
  { markers: ['approximation', 'clock'], phrases: 'around' },
  {
    markers: ['clock'],
    phrases: `
      till, until, til, by, half past, quarter past, quarter to, half, til about, until about`,
  },
  { markers: ['since'], phrases: 'since' },
  { markers: ['ago'], phrases: 'ago' },
  { markers: ['last'], phrases: 'last, past, this past, previous' },
  { markers: ['next'], phrases: 'next, this coming, coming' },
  {
    markers: ['reference'],
    phrases: `
      it, them, that one, this one, the last one, last one, last entry, last record, the last,
      entry, record, transaction, expense`,
  },
  {
    markers: ['greeting'],
    phrases: `
      hi, hey, hello, heya, hiya, yo, howdy, good morning, good evening, good afternoon,
      good night, goodnight, gm, what's up, sup, how are you, how's it going, hey there,
      hi there, hello there, bye, goodbye, see you, see ya, talk later, talk tomorrow,
      talk to you tomorrow, see you tomorrow, ttyl, night night, are you there, you there, test,
      testing`,
  },
  {
    markers: ['thanks'],
    phrases: `
      thanks, thank you, thx, ty, cheers, thanks a lot, thank you so much, thanks so much,
      appreciate it, much appreciated, that's all, that's it, that's about it, that is all,
      all for today, all for now, nothing else, that's everything, sounds good, got it thanks,
      you're the best, perfect thanks, great thanks, cool thanks, awesome thanks`,
  },
  {
    markers: ['help'],
    phrases: `
      help, help me, what can you do, how does this work, how do i use this, who are you,
      what are you`,
  },
  {
    markers: ['correction'],
    phrases: `
      actually, i meant, i mean, correction, oops, whoops, sorry, my bad, typo, make that,
      make it, change that to, change it to, change that, change it, change to, should be,
      should have been, no wait, wait, fix that, correct that, it was really, put that under,
      put it under, file that under, move that to, that should be, it should be, wrong amount`,
  },
  {
    markers: ['deletion'],
    phrases: `
      delete, remove, undo, erase, cancel that, cancel it, scratch that, never mind, nevermind,
      nvm, forget that, forget it, ignore that, discard, take that back, don't log that,
      don't save that, get rid of that`,
  },
  {
    markers: ['filler'],
    phrases: `
      ok, okay, um, uh, uhm, hmm, yeah, yep, yes, yup, nope, well, oh, ah, ugh, lol, lmao, haha,
      omg, btw, fyi, honestly, basically, literally, anyway, anyways, please, pls, wow, yay,
      ouch, oof, yikes, phew, alright, cool, tbh, ngl, smh, wrap up, wrapup, recap, summary,
      daily recap, daily log, day recap, update, quick update, log, add, note, note to self,
      forgot to log, forgot to add, forgot to mention, forgot to note, forgot to say,
      forgot to record, forgot to tell you, almost forgot, i forgot, didn't log, never logged,
      for the record, let's see, you know, i guess, i think, not bad, no big deal, no regrets,
      can't believe, couldn't resist, could not resist, couldn't help it, not gonna lie,
      for once, as usual, as always, overall, all in all, in the end, at last, finally,
      dear diary, for today, for now, what a day, crikey, blimey, cheers me, ta, righto,
      yeah nah, bless, jeez, geez, gosh, dang, damn, bruh, ffs, wtf, fml, rip, oh well,
      go figure, dear me, alas, mind you, to be fair, tbf, frankly`,
  },
  {
    phrases: `
      as, than, which, what, where, why, how, there, here, up, down, out, away, off, very,
      really, pretty, quite, super, kinda, kind of, sort of, a bit, a little, so much, so very,
      still, already, again, even, ever, yet, now, right away, more, most, much, many, all,
      whole, else, other, own, same, such, be, being, am, have, has, having, do, does, doing,
      get, gets, getting, you, him, myself, ourselves, himself, herself, can, new, old, big,
      small, little, long, short, quick, early, late, first, straight, through, along, across,
      via, together, alone, by myself, solo, online, home, at home, back home, way, on the way,
      on the way home, on my way home, on the way back, stuff, things, thing, something,
      everything, lots of, bit, probably, definitely, apparently, somehow, mostly, once,
      ended up, had to, got to, managed to, decided to, ten out of ten, all day, all morning,
      all afternoon, all evening, all night, all week, without, id, free, sure, enough, less,
      each other, bin, proper, bloody, dead, absolutely, totally, completely, utterly, heaps,
      wee, mate's rates, round the, round to, only just, innit, y'all, yall, gotten, got up to,
      worth it, well worth`,
  },
  { markers: ['or'], phrases: 'or' },
  { markers: ['excess'], phrases: 'too, way too' },
  {
    markers: ['reminiscence'],
    phrases: `
      remember when, i remember, remember paying, back in my day, in my day, in those days,
      in the old days, when i was a kid, when i was young, when i was a boy, when i was a girl,
      when i was little, growing up, used to cost, used to be, used to pay, years ago,
      decades ago, back then, in the sixties, in the seventies, in the eighties, in the nineties,
      once upon a time, dreamt, dreamed, in my dream, in the movie, in the game, on the news,
      the news says, read that, article says, they say, rumor has it, imagine if, what if`,
  },
  {
    markers: ['label'],
    phrases: `
      who is, who's, who just turned, just turned, who turns, she's, he's, she is, he is`,
  },
  {
    markers: ['adjective'],
    phrases: 'new, old, big, small, little, large, cheap, extra, more, other, different',
  },
  { markers: ['encounter'], phrases: 'over' },
];
