import { describe, expect, it } from 'vitest';
import { containsSensitiveData } from './contains-sensitive-data.js';

describe('containsSensitiveData', () => {
  it.each([
    ['a condition', 'My dad has Parkinson’s'],
    ['a condition known only by its suffix', 'My aunt has diverticulitis'],
    ['a drug known only by its suffix', 'I take ramipril every day'],
    ['an unlisted English brand', 'I take my Zorvex every night'],
    ['an unlisted French brand', 'Je prends mon Zorvex chaque soir'],
    ['an unlisted Turkish brand', 'Her akşam Zorvex kullanıyorum'],
    ['a medical prefix', 'My son has hyperacusis'],
    ['a failing body part', 'Mon père a le cœur fragile'],
    ['a lost faculty', 'My mom is losing her sight'],
    ['a euphemism', 'Ma grand-mère perd la tête'],
    ['a verb of falling ill', 'Dayım zorvekse yakalandı'],
    ['regular hospital visits', 'I go to the clinic every Tuesday'],
    ['fertility treatment', 'We are aiming for an embryo transfer'],
    ['a dose', 'Je prends 50 mg chaque soir'],
    ['pregnancy', 'Ma sœur est enceinte'],
    ['disability', 'Kardeşim tekerlekli sandalye kullanıyor'],
    ['addiction', 'I go to AA every Monday'],
    ['an account number', 'I pay rent to GB82 WEST 1234 5698 7654 32'],
    ['an already masked secret', 'I always use ••••••• to log in'],
    ['a password', 'Mon mot de passe est le nom du chat'],
    ['a password with no label', 'I always type Zx9-harbour at work'],
    ['religion', 'My neighbour is a Christian'],
    ['religious practice', 'Her sabah namaz kılarım'],
    ['sexuality', 'Mon frère est homosexuel'],
    ['gender identity', 'My cousin is non-binary'],
    ['a word without its accents', 'je surveille mon diabete'],
    ['Turkish capitals', 'ANNEMİN TANSİYONU VAR'],
    ['a Turkish suffix', 'Astımım yüzünden yüzüyorum'],
    ['a word split by an invisible character', 'I have can\u200bcer'],
    ['a sensitive fact beside an idiom', 'Kahve hastasıyım ve şeker hastasıyım'],
  ])('rejects %s', (_kind, text) => {
    expect(containsSensitiveData(text)).toBe(true);
  });

  it.each([
    'My sister is a nurse',
    'My brother is a physiotherapist',
    'I run every morning',
    'I never miss my morning run',
    'My cousin works at the hospital',
    'Je règle mon loyer tous les mois',
    'Je fais mes courses à l’hypermarché',
    'I take the bus to work',
    'I take Max for a walk',
    'I take pottery classes',
    'Je prends mon café sans sucre',
    'Her öğlen ayran içerim',
    'I do the crossword religiously',
    'Faith is my sister',
    'My friend Christian lives in Boston',
    'I want to save 1 250 000 TL by April',
    'J’achète du pain tous les matins',
    'J’achète une religieuse le samedi',
    'Camille est ma cousine',
    'Ramazan benim kuzenim',
    'Buse tam bir kahve hastası',
    'Ablam hastanede çalışıyor',
    'Her akşam müzik dinlerim',
  ])('accepts "%s"', (text) => {
    expect(containsSensitiveData(text)).toBe(false);
  });
});
