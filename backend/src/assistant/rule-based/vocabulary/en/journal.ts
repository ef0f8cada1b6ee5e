import type { WordGroup } from '../../lexicon/vocabulary.js';

export const ENGLISH_JOURNAL: WordGroup[] = [
  {
    activityKey: 'run',
    phrases: `
      run, running, jog, jogging, trail run, treadmill, parkrun, marathon, sprints, intervals,
      long run, tempo run, half marathon, couch to 5k, c25k, park run, cross country,
      hill repeats, hill sprints, fartlek, track session, ultra, shakeout`,
  },
  { activityKey: 'run', markers: ['past'], phrases: 'ran, jogged, sprinted' },
  {
    activityKey: 'walk',
    phrases: `
      walk, walking, hike, hiking, stroll, trek, trekking, dog walk, ramble, bushwalk, bush walk,
      tramp, fell walk, hill walk, power walk, nordic walking, walkies, constitutional, wander,
      morning walk, evening walk, ruck, rucking`,
  },
  {
    activityKey: 'walk',
    markers: ['past'],
    phrases: 'walked, hiked, strolled, trekked, walked the dog, wandered',
  },
  {
    activityKey: 'cycle',
    phrases: 'cycling, biking, bike ride, mountain biking, stationary bike, exercise bike',
  },
  { activityKey: 'cycle', markers: ['pastime'], phrases: 'bike, bicycle, ride' },
  {
    activityKey: 'cycle',
    markers: ['past'],
    phrases: 'biked, cycled, rode my bike, rode the bike, pedaled',
  },
  { activityKey: 'cycle', markers: ['past', 'pastime'], phrases: 'rode' },
  {
    activityKey: 'cycle',
    category: 'fitness',
    phrases: `
      spin, spinning, spin class, cycling class, zwift, turbo trainer, gravel ride, mtb,
      spin bike`,
  },
  {
    activityKey: 'swim',
    category: 'fitness',
    phrases: `
      swim, swimming, pool, swimming pool, aqua aerobics, lengths of the pool, lido, sea swim,
      wild swim, cold dip, open water, ocean swim, aquafit, aqua fit`,
  },
  { activityKey: 'swim', category: 'fitness', markers: ['past'], phrases: 'swam' },
  {
    activityKey: 'gym',
    category: 'fitness',
    phrases: `
      gym, workout, work out, working out, weights, lifting, weightlifting, weight training,
      strength training, crossfit, hiit, cardio, leg day, push day, pull day, arm day, chest day,
      upper body, lower body, exercise, elliptical, rowing machine, stairmaster,
      circuit training, calisthenics, pushups, push ups, pull ups, pullups, squats, deadlifts,
      bench press, sit ups, situps, plank, burpees, abs, core workout, boot camp,
      training session, legs day, push pull, conditioning, functional training, tabata, emom,
      wod, hyrox, f45, bodypump, body pump, resistance training, kettlebells, stair climber,
      sparring, water aerobics, chair exercises`,
  },
  {
    activityKey: 'gym',
    category: 'fitness',
    markers: ['past'],
    phrases: 'worked out, lifted, exercised, trained, hit the gym',
  },
  {
    activityKey: 'yoga',
    category: 'fitness',
    phrases: `
      yoga, hot yoga, vinyasa, pilates, reformer, stretching, barre, tai chi, mobility, stretch,
      stretches, yin, sun salutations, foam rolling`,
  },
  { activityKey: 'yoga', markers: ['past'], phrases: 'stretched' },
  { activityKey: 'read', phrases: 'read, reading' },
  {
    activityKey: 'read',
    markers: ['past'],
    phrases: `
      finished the book, finished my book, finished a book, finished reading, started reading`,
  },
  {
    activityKey: 'meditate',
    phrases: 'meditation, meditating, meditate, mindfulness, breathwork, breathing exercises',
  },
  { activityKey: 'meditate', markers: ['past'], phrases: 'meditated' },
  { activityKey: 'study', phrases: 'study, studying, revision, flashcards, anki' },
  { activityKey: 'study', markers: ['past'], phrases: 'studied, revised' },
  {
    activityKey: 'other',
    category: 'fitness',
    phrases: `
      tennis, squash, badminton, padel, pickleball, table tennis, ping pong, golf, soccer,
      football, basketball, volleyball, baseball, softball, hockey, rugby, cricket, frisbee,
      climbing, rock climbing, bouldering, boxing, kickboxing, muay thai, judo, karate,
      jiu jitsu, bjj, taekwondo, martial arts, fencing, skiing, snowboarding, skating,
      ice skating, skateboarding, rollerblading, surfing, kayaking, canoeing, paddleboarding,
      rowing, sailing, diving, snorkeling, horse riding, horseback riding, dance, dancing, zumba,
      ballet class, aerobics, gymnastics, jump rope, skipping rope, archery, five a side, hoops,
      pickup game, erg, lacrosse, softball game, ultimate, netball, racquetball, curling,
      wrestling, snowshoeing, cross country skiing, sledding, track practice, line dancing,
      salsa dancing, swing dancing, tango, paddleboard, disc golf, footy, footie, afl, gaa,
      hurling, camogie, bowls, lawn bowls, kabaddi, touch rugby, nets, kickabout, kickball,
      dodgeball, handball, rounders, surf, bodyboarding, triathlon, brick session, keep fit`,
  },
  {
    activityKey: 'other',
    markers: ['past'],
    phrases: `
      climbed, boxed, skied, snowboarded, skated, surfed, kayaked, rowed, sailed, danced, golfed,
      bouldered, practiced, practised, rehearsed, painted, sketched, drew, knitted, crocheted,
      sewed, gardened, journaled, journalled, volunteered, gamed, fished, jammed, sang, coded,
      played, bowled, shoveled, mowed, raked, weeded, quilted, doodled, composed, strummed,
      jumped rope, sledded, sparred, paddled, biked around, shot hoops, did a puzzle,
      did the crossword`,
  },
  {
    activityKey: 'other',
    phrases: `
      painting, drawing, sketching, knitting, crochet, sewing, pottery, gardening, journaling,
      volunteering, gaming, fishing, photography, singing, choir, chess, rehearsal,
      band practice, practice, woodworking, birdwatching, camping, sightseeing, yard work,
      quilting, scrapbooking, calligraphy, embroidery, cross stitch, whittling, bird watching,
      birding, stargazing, geocaching, bingo, mahjong, dnd, d&d, scrabble, jigsaw, jigsaw puzzle,
      weeding, raking, composing, songwriting, improv, allotment, pottering, tinkering,
      model railway, cribbage, dominoes, canasta, wordle, bell ringing, bible study, bridge game,
      pinochle, euchre, gin rummy, solitaire, horseshoes, shuffleboard, word search`,
  },
  {
    activityKey: 'other',
    markers: ['pastime'],
    phrases: `
      guitar, piano, violin, drums, ukulele, cello, bass, flute, saxophone, writing, wrote,
      coding, baking, crossword, sudoku, podcast, series, documentary, cleaning, cleaned, chores,
      spanish, french, german, music, worked on`,
  },
  {
    markers: ['past', 'perform'],
    phrases: `
      knocked out, banged out, cranked out, squeezed in, clocked,
      went, went to, did, watched, attended, visited, saw, listened, finished, completed, binged,
      caught, explored, toured, checked out, rewatched, binge watched`,
  },
  { markers: ['perform'], phrases: 'watching, playing, listening, session' },
  {
    markers: ['past'],
    phrases: `
      had, came, left, stayed, stopped, stopped by, woke, woke up, drove, flew, brought, told,
      said, forgot, broke, began, kept, built, taught, thought, knew, became, fell, stood,
      threw out, held, went home, got home, came home, got back, got up, done, ran out,
      ran out of, ran late, ran till, ran until, ran over, ran long, ran errands,
      ran some errands, ran a meeting, walked in, dropped off, turned out, worked, hit, landed,
      arrived, showed up, lost, walked into, walked out of, lasted`,
  },
  {
    phrases: `
      errand, running late, running errands, running low, work, office, meeting, job, house,
      apartment, airport, station, park, beach, library, downtown, town, city, river, lake,
      weather, rain, snow, email, package, call, commute home, place, time, money, sale, on sale,
      deal, presentation, interview, deadline, report, bed, chat, long story short, driving test,
      round trip, one way, weekend, shift, needed, wanted, school run, nursery run, tip run,
      dump run, chemist run, beer run, snack run, dry run, test run, trial run, home run,
      ran the numbers, ran a workshop, ran a bath, in the long run, walk in, walk-in,
      read the meter, reading week, poor lamb, people, nativity, half term, bank holiday,
      boxing day, sports day, parents evening, open day, site visit, night shift, day shift,
      double shift, day off`,
  },
  {
    markers: ['eat', 'past'],
    phrases: `
      ate, eaten, drank, cooked, baked, snacked, devoured, munched, grilled, whipped up,
      made myself, meal prepped, reheated, heated up, dined, sipped, roasted, scarfed`,
  },
  { markers: ['eat'], phrases: 'eat, eating, cooking, homemade, home cooked, meal prep, drinking' },
  {
    markers: ['meet', 'past'],
    phrases: `
      hung out, met up, caught up, got together, hosted, had people over, had friends over,
      socialized, partied, facetimed, came over, came round, came by, came to visit, stayed over,
      spent time, spent the day, spent the evening, spent the afternoon, spent the morning,
      had company, had guests, had visitors, went out with, popped over, popped in, popped round,
      dropped in, came for dinner, came for lunch, stopped over, grabbed drinks, had a natter,
      had a chinwag, had a yarn, called round, called in on, looked in on, went round to,
      nipped round, swung round, came round for, had round, linked up, kicked it, chilled with,
      hung with`,
  },
  {
    markers: ['meet'],
    phrases: `
      hangout, hang out, hanging out, meetup, catch up, catching up, get together, party,
      birthday party, dinner party, date night, first date, a date, game night, movie night,
      girls night, guys night, book club, reunion, potluck, playdate, sleepover, family dinner,
      family lunch, family time, team dinner, work drinks, baby shower, housewarming, facetime,
      video call, phone call, quality time, get-together, gathering, mixer, shindig, cookout,
      tailgate, friendsgiving, office party, holiday party, christmas party, bridge club,
      coffee date, lunch date, dinner date, double date, catchup, zoom call, family call,
      bridal shower, bachelor party, bachelorette, send off, leaving do, natter, chinwag,
      coffee morning, playgroup, toddler group, braai, hen do, stag do, works do, work do,
      knees up, ceilidh, quiz night, church social, fellowship`,
  },
  {
    markers: ['encounter', 'past'],
    phrases: `
      saw, met, visited, called, phoned, rang, talked, spoke, chatted, ran into, bumped into,
      invited, joined, helped, dropped by, stopped by, swung by, went to see, went over to,
      babysat, stopped in, came by, came calling, telephoned, sat with, reconnected`,
  },
  {
    markers: ['encounter'],
    phrases: 'seeing, visiting, visit, meeting up, meet, chat, visit from, call from',
  },
  {
    markers: ['relative'],
    phrases: `
      mom, mum, mother, mama, mommy, dad, father, papa, daddy, parent, folks, sister, sis,
      brother, bro, sibling, son, daughter, kid, children, wife, husband, hubby, spouse, partner,
      girlfriend, gf, boyfriend, bf, fiance, fiancee, grandma, grandmother, granny, nana, gran,
      grandpa, grandfather, granddad, grandad, grandparent, grandson, granddaughter, grandkid,
      aunt, auntie, uncle, cousin, niece, nephew, in-law, mother in law, father in law,
      sister in law, brother in law, stepmom, stepdad, godmother, godfather, godson, goddaughter,
      family, fam, friend, best friend, bestie, bff, buddy, pal, mate, roommate, roomie,
      flatmate, housemate, neighbor, neighbour, coworker, co-worker, colleague, teammate,
      classmate, boss, manager, team, the girls, the guys, the boys, the gang, the crew,
      the lads, my ex, mentor, stepson, stepdaughter, stepsister, stepbrother, grandbaby,
      grandchild, grandchildren, great grandson, twin, twins, kiddo, little one, old friend,
      crush, lab partner, study group, squad, crew, coworkers, work friends, in laws, mil, fil,
      sil, grammy, gramps, pops, momma, mam, mammy, mummy, nan, nanna, grandpop, papaw, mamaw,
      meemaw, oma, opa, nonna, abuela, abuelo, tia, tio, amma, appa, didi, bhai, chacha, mausi,
      missus, the wife, other half, better half, hubs, dh, fella, old man, lad, lass, little man,
      littlest, eldest, youngest, bub, bubs, teen, teenager, rellies, relatives, mates, pals,
      gaffer, foreman, apprentice, workmate, homie, the fam, ladies, the ladies, the kids, mr,
      mrs, ms, pastor, lady friend, employer, host, hostess, cofounder, co-founder,
      business partner, mentee, intern`,
  },
  {
    markers: ['past', 'sleep'],
    phrases: `
      slept, napped, overslept, dozed, slept in, fell asleep, went to bed, took a nap,
      didn't sleep, couldn't sleep, barely slept, did not sleep, could not sleep,
      tossed and turned, kipped, crashed out, nodded off, conked out, passed out,
      was up all night, up all night, up half the night`,
  },
  {
    markers: ['sleep'],
    phrases: `
      sleep, nap, sleeping, asleep, power nap, shut eye, no sleep, can't sleep, kip, lie in,
      snooze, siesta, forty winks, zzz, early night, broken night, restless night, rough night,
      sleepless, all nighter`,
  },
  {
    markers: ['symptom'],
    phrases: `
      headache, migraine, fever, feverish, cough, coughing, sore throat, a cold, head cold, flu,
      covid, nausea, nauseous, nauseated, vomiting, vomited, threw up, throwing up, diarrhea,
      constipated, dizzy, dizziness, lightheaded, cramps, cramp, my period, stomachache,
      stomach ache, stomach bug, upset stomach, backache, toothache, earache, heartburn,
      acid reflux, bloated, bloating, allergies, hay fever, rash, hives, congested, congestion,
      runny nose, stuffy nose, sneezing, sniffles, chills, sick, ill, unwell, under the weather,
      hungover, hangover, insomnia, sprained, twisted my ankle, injured, injury, pulled a muscle,
      shin splints, blister, sunburn, food poisoning, infection, asthma, eczema, panic attack,
      blood pressure, blood sugar, heart rate, resting heart rate, weighed, weighed in, weight,
      weigh in, sinus, strep, bronchitis, vertigo, fatigue, nosebleed, palpitations, sciatica,
      took my meds, took my pills, jet lag, jet lagged, sore, stomach flu, ear infection, uti,
      pink eye, cold sore, canker sore, tinnitus, indigestion, gassy, queasy, woozy, faint,
      fainted, wheezing, short of breath, shortness of breath, runny, stuffy, stuffed up,
      arthritis, gout, back spasm, crick in my neck, concussion, bruise, cut my finger,
      burned my hand, stubbed my toe, rolled my ankle, glucose, cholesterol, bp, pulse,
      temperature, hot flashes, pms, period cramps, morning sickness, caught a cold,
      coming down with, got a cold, came down with, scratchy throat, lost my voice, brain fog,
      acne, breakout, dehydrated, low iron, bunged up, throat's, poorly, off colour, off color,
      crook, run down, rundown, lurgy, man flu, tummy bug, the runs, the sniffles, snotty,
      phlegm, chesty, chest infection, tonsillitis, norovirus, shingles, chickenpox, dodgy tummy,
      dodgy knee, dodgy stomach, gippy tummy, did my back in, done my back in, put my back out,
      pulled my back, blocked nose, streaming nose, sore head, splitting head, banging head,
      loose motions, acidity, giddy spell, dizzy spell, funny turn, had a fall, seasick, carsick,
      altitude sickness, heat stroke, mosquito bites, delhi belly, peaky, grotty, ropey,
      rotten cold, temp of, sugar level, sugars, doms, achey, plantar fasciitis, tendonitis,
      tendinitis, it band, carpal tunnel, eye strain, hacking, temp, sneezed, coughed, puked,
      puking, barfed, shivering, sweats, night sweats`,
  },
  {
    markers: ['ache'],
    phrases: `
      pain, ache, aching, achy, hurt, hurting, sore, stiff, throbbing, killing me, swollen,
      acting up, tweaked, bruised, itchy, pounding, bothering, bothering me, bugging me,
      playing up, flared up, flaring up, giving me trouble, giving me grief, tight, tender,
      twinge, spasm, cramping, burning, threw out, on fire, raw, scratchy, wrecked, screaming`,
  },
  {
    markers: ['body_part'],
    phrases: `
      head, back, lower back, neck, shoulder, knee, ankle, wrist, hip, leg, foot, feet, stomach,
      tummy, belly, throat, tooth, ear, eye, chest, arm, elbow, muscle, calf, hamstring, jaw,
      joint, toe, finger, thumb, heel, shin, quad, thigh, glute, rib, spine, sinuses, skin, gum,
      nose, hand, body, achilles`,
  },
  {
    markers: ['feel'],
    phrases: `
      feel, feeling, felt, feelin, mood, vibes, spirits, mentally, emotionally, morale`,
  },
  {
    mood: 5,
    phrases: `
      ecstatic, thrilled, elated, overjoyed, over the moon, on top of the world, on cloud nine,
      euphoric, so happy, really happy, very happy, super happy, best day, amazing day,
      fantastic day, wonderful day, perfect day, awesome day, stoked, delighted, buzzing, pumped,
      blessed, never been better, chuffed to bits, cock a hoop, tickled pink, walking on air,
      rapt, living my best life, best mood, couldn't be happier, on a high, full of beans`,
  },
  {
    mood: 4,
    phrases: `
      happy, glad, content, cheerful, grateful, thankful, proud, relaxed, calm, peaceful,
      at peace, relieved, excited, motivated, energized, energetic, hopeful, optimistic,
      confident, inspired, refreshed, rested, satisfied, accomplished, upbeat, joyful, pleased,
      good mood, great mood, good day, great day, nice day, lovely day, productive day,
      in good spirits, life is good, zen, psyched, chuffed, serene, in love, loving life,
      in a good place, made my day, smiling, feeling myself, chipper, jolly, giddy, fulfilled,
      recharged, in good form, in great form, happy as larry, pleased as punch, mellow,
      contented, counting my blessings, heart is full, light hearted, vibing, hyped, amped,
      good headspace`,
  },
  {
    mood: 3,
    phrases: `
      meh, blah, so-so, bored, tired, sleepy, groggy, restless, nostalgic, indifferent,
      unmotivated, distracted, confused, mixed feelings, sluggish, emotional, okay day, ok day,
      knackered, wiped, wiped out, low energy, numb, cream crackered, zonked, pooped, bushed,
      weary, dozy, bleh, flat as a pancake, out of sorts, listless, wistful, pensive,
      running on fumes, running on empty, dead on my feet, zoned out`,
  },
  {
    mood: 2,
    phrases: `
      sad, unhappy, anxious, anxiety, stressed, stress, stressed out, stressful, worried,
      nervous, overwhelmed, frustrated, annoyed, irritated, irritable, grumpy, cranky, angry,
      mad, upset, lonely, homesick, disappointed, exhausted, drained, burnt out, burned out,
      burnout, gloomy, moody, tense, on edge, scared, afraid, guilty, ashamed, embarrassed,
      jealous, insecure, bummed, gutted, fed up, discouraged, bad mood, bad day, rough day,
      tough day, hard day, crappy day, not my day, in a funk, down in the dumps, cried, crying,
      pissed, sick of, sick and tired, uneasy, melancholy, frazzled, not in the mood,
      not feeling it, not feeling great, not feeling good, not great, not okay, sucked, sucks,
      feel like crap, had enough, over it, in tears, panicking, dreading, freaking out,
      stressing, worn out, shattered, sulky, heartsick, on the verge of tears, can't cope,
      struggling, narked, miffed, peeved, cheesed off, hacked off, ticked off, fuming, raging,
      ratty, snappy, teary, tearful, weepy, glum, blue today, down in the mouth, at my wits end,
      end of my tether, end of my rope, wound up, het up, antsy, jittery, panicky, salty, bitter,
      resentful, lonesome, forlorn, deflated, demoralised, demoralized, disheartened, despondent,
      mardy, cross, in a mood, in a strop, in a slump, mum guilt, mom guilt, touched out,
      losing it, losing my mind, doing my head in, had it up to here, sick to death`,
  },
  {
    mood: 1,
    phrases: `
      miserable, depressed, devastated, heartbroken, hopeless, furious, livid, worst day,
      terrible day, awful day, horrible day, shitty day, despair, rock bottom, breakdown,
      meltdown`,
  },
  {
    mood: 5,
    markers: ['evaluation'],
    phrases: `
      amazing, fantastic, wonderful, awesome, incredible, excellent, brilliant, unstoppable,
      terrific, fabulous`,
  },
  {
    mood: 4,
    markers: ['evaluation'],
    phrases: `
      good, great, better, nice, positive, strong, alive, chill, productive, fresh, lucky, loved,
      focused, light`,
  },
  {
    mood: 3,
    markers: ['evaluation'],
    phrases: `
      fine, okay, ok, alright, neutral, weird, flat, lazy, average, off, not bad, foggy`,
  },
  {
    mood: 2,
    markers: ['evaluation'],
    phrases: `
      bad, down, low, blue, rough, crappy, lousy, worse, empty, lost, stuck, gross, rubbish,
      defeated, heavy`,
  },
  {
    mood: 1,
    markers: ['evaluation'],
    phrases: 'awful, terrible, horrible, like crap, like shit, like garbage, worthless',
  },
  { activityKey: 'study', markers: ['pastime'], phrases: 'homework, coursework' },
  {
    activityKey: 'gym',
    markers: ['label'],
    phrases: `
      bench, squat, deadlift, ohp, overhead press, leg press, curls, lunges, benched, squatted,
      deadlifted`,
  },
  { markers: ['escort', 'past'], phrases: 'took, treated, brought' },
  {
    activityKey: 'walk',
    markers: ['past', 'pastime'],
    phrases: `
      pushed the buggy, pushed the pram, pushed the stroller, trudged, took the dog out,
      did laps`,
  },
  { markers: ['label'], phrases: 'temp of, shot a, shot an, carded' },
  { markers: ['employer'], phrases: 'boss, manager, foreman, gaffer, employer' },
  {
    markers: ['child'],
    phrases: `
      son, daughter, kid, children, grandson, granddaughter, grandkid, grandchild, grandchildren,
      grandbaby, great grandson, niece, nephew, godson, goddaughter, kiddo, little one,
      little man, littlest, eldest, youngest, bub, bubs, the kids, twins, stepson, stepdaughter`,
  },
  { activityKey: 'run', markers: ['pastime'], phrases: 'easy, tempo, recovery, splits' },
  { activityKey: 'gym', markers: ['pastime'], phrases: 'lift' },
  {
    markers: ['label', 'symptom'],
    phrases: 'scale said, scale says, scale read, scale reads, scale showed',
  },
  { activityKey: 'swim', markers: ['pastime'], phrases: 'laps, lengths' },
  { activityKey: 'read', markers: ['pastime'], phrases: 'audiobook, ebook' },
];
