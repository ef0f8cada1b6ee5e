import { describe, expect, it } from 'vitest';
import type { Locale, MemoryGroup } from '../../../common/enums.js';
import type { Operation } from '../../operations.js';
import { interpretMemory } from './interpret-memory.js';

function interpretWithNote(
  locale: Locale,
  note: { group: MemoryGroup; text: string } | null,
  sentence: string,
): Operation[] {
  return interpretMemory(sentence, { locale, memoryNotes: note ? [{ id: 'note', ...note }] : [] });
}

describe('interpretMemory', () => {
  it.each<[Locale, MemoryGroup, string]>([
    ['en', 'habit', 'I go swimming every Tuesday'],
    ['en', 'habit', 'My wife and I go dancing on Fridays'],
    ['en', 'habit', 'I started running every morning'],
    ['en', 'habit', 'I take my daughter to ballet on Saturdays'],
    ['en', 'habit', 'I wake up at 6'],
    ['en', 'goal', 'Going to run a half marathon in May'],
    ['en', 'person', 'I share a flat with Priya'],
    ['en', 'person', 'My neighbour Doris grows orchids'],
    ['fr', 'habit', 'Le mardi soir j’ai chorale'],
    ['tr', 'habit', 'Kitap okumadan yatmam'],
    ['en', 'goal', 'I’m saving for a house'],
    ['en', 'goal', 'I want to quit sugar'],
    ['en', 'person', 'Fred is my brother'],
    ['en', 'person', 'My boss is called Dana'],
    ['en', 'person', 'Maya’s birthday is on May 14'],
    ['en', 'person', 'Farah is our beekeeper'],
    ['fr', 'habit', 'Le vendredi, je déjeune avec l’équipe'],
    ['fr', 'goal', 'Je m’entraîne pour un trail'],
    ['fr', 'goal', 'Je veux arrêter le sucre'],
    ['fr', 'person', 'Mon frère s’appelle Mehdi'],
    ['tr', 'habit', 'Kahvemi sütsüz içerim'],
    ['tr', 'goal', 'Niyetim İspanyolca öğrenmek'],
    ['tr', 'person', 'Annemin doğum günü 3 Mart'],
    ['tr', 'person', 'Patronumun adı Selim'],
  ])('remembers in %s the %s "%s"', (locale, group, text) => {
    expect(interpretWithNote(locale, null, text)).toEqual([
      { operation: 'add_memory', group, text },
    ]);
  });

  it.each([
    ['btw i usually cook on sundays.', 'I usually cook on sundays'],
    ['Remember that I park on level 3', 'I park on level 3'],
    ['Retiens qu’Anna est ma cousine', 'Anna est ma cousine'],
    ['I swim every day because of my zorvexia', 'I swim every day'],
    ['jveux apprendre le piano', 'Je veux apprendre le piano'],
    ['Ran 5 km, I run every Monday', 'I run every Monday'],
  ])('tidies "%s"', (sentence, text) => {
    expect(interpretWithNote('en', null, sentence)).toMatchObject([{ text }]);
  });

  it.each<[Locale, string, string]>([
    ['en', 'My uncle Ray has the zorvies', 'My uncle Ray'],
    ['fr', 'Mon fils Léo a un Kawasaki', 'Mon fils Léo'],
    ['tr', 'Ablam Nur kapalı', 'Ablam Nur'],
  ])('keeps in %s only the person of "%s"', (locale, sentence, text) => {
    expect(interpretWithNote(locale, null, sentence)).toMatchObject([{ text }]);
  });

  it.each<[Locale, string]>([
    ['en', 'Had lunch with my sister'],
    ['en', 'Netflix 12 every month'],
    ['en', 'My sister is visiting tomorrow'],
    ['en', 'I want to go for a run tonight'],
    ['en', 'I have a headache'],
    ['en', 'Paid 12 for my pills'],
    ['en', 'Do I run every week?'],
    ['en', 'actually it was 8'],
    ['fr', 'Ma mère m’a appelé'],
    ['fr', 'cadeau pour les 60 ans de papa : 85 euros'],
    ['tr', 'Annem bugün geldi'],
    ['tr', 'teşekkür ederim'],
  ])('remembers nothing in %s from "%s"', (locale, sentence) => {
    expect(interpretWithNote(locale, null, sentence)).toEqual([]);
  });

  it.each<[Locale, string]>([
    ['en', 'I have diabetes'],
    ['en', 'my card number is ••••…'],
    ['fr', 'Je vais à la messe tous les dimanches'],
    ['tr', 'Kardeşim epilepsi hastası'],
  ])('refuses in %s "%s"', (locale, sentence) => {
    expect(interpretWithNote(locale, null, sentence)).toEqual([
      { operation: 'respond', intent: 'sensitive_fact' },
    ]);
  });

  // prettier-ignore
  it.each<[Locale, MemoryGroup, string, string, string]>([
    ['en', 'habit', 'I swim every Monday', 'I swim on Thursdays now instead of Mondays', 'I swim on Thursdays now'],
    ['en', 'habit', 'I swim every Monday', 'I don’t swim on Mondays anymore, I go every Friday', 'I swim every Friday'],
    ['en', 'habit', 'I drink coffee every morning', 'I switched from coffee to tea', 'I switched to tea'],
    ['en', 'goal', 'My goal is to read 12 books', 'I raised my reading goal from 12 to 20 books', 'I raised my reading goal to 20 books'],
    ['en', 'goal', 'My goal is to save 5000', 'Make that savings goal 8000', 'My goal is to save 8000'],
    ['en', 'goal', 'I want to run a marathon in April', 'The marathon is postponed to October', 'I want to run a marathon in October'],
    ['en', 'person', 'Eli is my boyfriend', 'Eli is my fiancé now', 'Eli is my fiancé now'],
    ['en', 'person', 'My boss is Tom', 'My new manager is Dana', 'My new manager is Dana'],
    ['en', 'person', 'My friend Ann lives in Rome', 'Ann moved from Rome to Oslo', 'My friend Ann moved to Oslo'],
    ['en', 'person', 'My friend Ann lives in Rome and works at Fiat', 'Ann moved to Oslo', 'My friend Ann moved to Oslo and works at Fiat'],
    ['fr', 'habit', 'Je cours le mardi', 'Je ne cours plus le mardi, maintenant je cours le jeudi', 'Maintenant je cours le jeudi'],
    ['fr', 'habit', 'Je nage le lundi', 'Je vais à la piscine le jeudi au lieu du lundi', 'Je vais à la piscine le jeudi'],
    ['fr', 'person', 'Ma sœur Léa habite à Lyon', 'Léa n’habite plus à Lyon, elle vit à Nice', 'Ma sœur Léa vit à Nice'],
    ['tr', 'habit', 'Her sabah kahve içerim', 'Artık kahve yerine her sabah çay içiyorum', 'Artık her sabah çay içiyorum'],
    ['tr', 'person', 'Abim Can Bursa’da yaşıyor', 'Can Bursa’dan İzmir’e taşındı', 'Abim Can İzmir’e taşındı'],
  ])('updates in %s the %s "%s" after "%s"', (locale, group, text, sentence, expectedText) => {
    expect(interpretWithNote(locale, { group, text }, sentence)).toEqual([
      { operation: 'replace_memory', noteId: 'note', text: expectedText },
    ]);
  });

  it.each<[MemoryGroup, string, string]>([
    ['habit', 'I swim every Monday', 'I play chess every Monday'],
    ['habit', 'I swim every Monday', 'I also swim on Fridays'],
    ['goal', 'I’m saving for a car', 'I’m saving for a trip to Peru'],
    ['goal', 'I want to save 5000 for a car', 'I want to save 900 for a laptop'],
    ['person', 'My friend Ann lives in Rome', 'My friend Bob lives in Oslo'],
    ['person', 'My friend Ann lives in Rome', 'Ann works at Fiat'],
    ['person', 'Ann is my sister', 'Ann works at Fiat now'],
    ['person', 'Ann is my sister', 'Eva is my sister'],
  ])('keeps the %s "%s" beside "%s"', (group, text, sentence) => {
    expect(interpretWithNote('en', { group, text }, sentence)).toMatchObject([
      { operation: 'add_memory' },
    ]);
  });

  it.each<[Locale, string, string]>([
    ['en', 'I play tennis on Sundays', 'I stopped playing tennis'],
    ['en', 'I play tennis on Sundays', 'Forget that I play tennis'],
    ['en', 'I play tennis on Sundays', 'I no longer want to play tennis'],
    ['fr', 'Je fais du yoga le lundi', 'Je ne fais plus de yoga'],
    ['tr', 'Her salı pilatese gidiyorum', 'Pilatesi bıraktım'],
  ])('removes in %s "%s" after "%s"', (locale, text, sentence) => {
    expect(interpretWithNote(locale, { group: 'habit', text }, sentence)).toEqual([
      { operation: 'remove_memory', noteId: 'note' },
    ]);
  });

  it.each<[Locale, string, string]>([
    ['en', 'I run every morning', 'Ran 5 km'],
    ['en', 'I run every morning', 'going for a run now'],
    ['en', 'I run every morning', 'new running shoes 120'],
    ['en', 'I drink coffee every morning', 'Stopped for coffee'],
    ['en', 'I drink coffee every morning', 'coffee with my new colleague'],
    ['en', 'I go to the gym on Mondays', 'Dropped my bag at the gym'],
    ['fr', 'Je cours tous les matins', 'Je vais courir maintenant'],
    ['tr', 'Her sabah koşarım', 'Bugün koşmuyorum'],
    ['tr', 'Her sabah kahve içerim', 'kahve aldım'],
  ])('leaves in %s "%s" unchanged after "%s"', (locale, text, sentence) => {
    expect(interpretWithNote(locale, { group: 'habit', text }, sentence)).toEqual([]);
  });
});
