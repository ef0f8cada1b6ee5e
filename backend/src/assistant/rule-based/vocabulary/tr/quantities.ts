import { enumerateWords, type WordGroup } from '../../lexicon/vocabulary.js';

const UNITS = ['', 'bir', 'iki', 'üç', 'dört', 'beş', 'altı', 'yedi', 'sekiz', 'dokuz'];
const TENS = ['', 'on', 'yirmi', 'otuz', 'kırk', 'elli', 'altmış', 'yetmiş', 'seksen', 'doksan'];

/** The numbers that people write as one word: "yirmibeş", "yüzseksen", "ikibinbeşyüz". */
const JOINED_NUMBERS = [
  ...listRange(11, 99, 1),
  ...listRange(105, 995, 5),
  ...listRange(1050, 10000, 50),
];

function listRange(first: number, last: number, step: number): number[] {
  return Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);
}

function spellNumber(number: number): string {
  if (number < 100) {
    return `${TENS[Math.floor(number / 10)]}${UNITS[number % 10]}`;
  }
  const [multiplier, word] = number < 1000 ? [100, 'yüz'] : [1000, 'bin'];
  const count = Math.floor(number / multiplier);
  return `${count > 1 ? spellNumber(count) : ''}${word}${spellNumber(number % multiplier)}`;
}

export const TURKISH_QUANTITIES: WordGroup[] = [
  ...enumerateWords('number', 2, 'iki; üç; dört; beş; altı; yedi; sekiz; dokuz; on'),
  ...JOINED_NUMBERS.map((number) => ({ number, phrases: spellNumber(number) })),
  { number: 100, markers: ['multiplier'], phrases: 'yüz, yüzlük' },
  { number: 1000, markers: ['multiplier'], phrases: 'bin, binlik' },
  { number: 1000000, markers: ['multiplier'], phrases: 'milyon' },
  { markers: ['half'], phrases: 'buçuk' },
  { markers: ['decimal_point'], phrases: 'virgül, nokta' },
  ...enumerateWords(
    'month',
    1,
    `
      ocak; şubat; mart; nisan; mayıs; haziran; temmuz; ağustos; eylül; ekim; kasım; aralık`,
  ),
  ...enumerateWords(
    'weekday',
    1,
    `
      pazartesi, pzt, ptesi; salı; çarşamba, çrş; perşembe, prş; cuma; cumartesi, cmt, ctesi;
      pazar, pazar günü, pazar sabahı, pazar akşamı`,
  ),
  {
    weekday: 6,
    phrases: 'geçen hafta sonu, geçen haftasonu, bu hafta sonu, hafta sonu, haftasonu',
  },
  { dayOffset: 0, phrases: 'bugün, bu gün, bgn, az önce, demin, biraz önce' },
  { dayOffset: 0, time: '08:00', phrases: 'bu sabah' },
  { dayOffset: 0, time: '12:30', phrases: 'bu öğlen' },
  { dayOffset: 0, time: '19:00', phrases: 'bu akşam' },
  { dayOffset: 0, markers: ['night'], phrases: 'bu gece' },
  { dayOffset: -1, phrases: 'dün, dünkü' },
  { dayOffset: -1, time: '20:00', phrases: 'dün akşam' },
  { dayOffset: -1, time: '22:00', markers: ['night'], phrases: 'dün gece' },
  {
    dayOffset: -2,
    phrases: `
      evvelsi gün, evvelki gün, önceki gün, dünden önceki gün, evelsi gün, dün değil evvelsi gün,
      evvelsi akşam, önceki akşam, evvelki akşam`,
  },
  {
    markers: ['future'],
    phrases: `
      yarın, yarınki, öbür gün, haftaya, seneye, yazın, yaza, ileride, ay sonunda, birazdan`,
  },
  { time: '08:00', phrases: 'sabah, sabahleyin' },
  { time: '12:30', phrases: 'öğlen, öğle, öğleyin' },
  { time: '15:00', phrases: 'öğleden sonra, ikindi, ikindin' },
  { time: '19:00', phrases: 'akşam, akşamüstü, akşamleyin' },
  { time: '22:00', phrases: 'gece' },
  { calendarUnit: 'day', phrases: 'gün' },
  { calendarUnit: 'week', phrases: 'hafta' },
  { calendarUnit: 'month', phrases: 'ay' },
  { calendarUnit: 'year', phrases: 'yıl, sene' },
  { calendarUnit: 'day', markers: ['per'], phrases: 'günde' },
  { calendarUnit: 'week', markers: ['per'], phrases: 'haftada' },
  { calendarUnit: 'month', markers: ['per'], phrases: 'ayda' },
  { calendarUnit: 'year', markers: ['per'], phrases: 'yılda, senede' },
  { unit: { name: 'km', factor: 1 }, phrases: 'kilometre' },
  { unit: { name: 'km', factor: 0.001 }, phrases: 'mt' },
  { unit: { name: 'km', factor: 1.609344 }, phrases: 'mil' },
  { number: 1, unit: { name: 'km', factor: 21.0975 }, phrases: 'yarı maraton' },
  { unit: { name: 'min', factor: 1 }, phrases: 'dakika, dk, dak, dakka' },
  { unit: { name: 'min', factor: 60 }, markers: ['clock'], phrases: 'saat' },
  { unit: { name: 'min', factor: 60 }, phrases: 'sa' },
  { number: 1, unit: { name: 'min', factor: 30 }, phrases: 'yarım saat' },
  { number: 1, unit: { name: 'min', factor: 15 }, phrases: 'çeyrek saat' },
  { unit: { name: 'steps', factor: 1 }, phrases: 'adım' },
  {
    markers: ['measure'],
    phrases: `
      tane, adet, litre, paket, koli, düzine, porsiyon, dilim, şişe, bardak, fincan, kutu, çift,
      sayfa, bölüm, tur, set, tekrar, kat, derece, kalori, yaş, puan, yıldız, saniye, soru,
      seans, doz, nolu, no'lu, numara, numaralı, sınıf, beden, taksit, parça, gecelik, durak,
      kadeh, duble, top, demet, gece, teneke, çuval, kasa, bidon, ton, dönüm, dekar, balya, bağ,
      kangal, kalıp, rulo, metrekare, deste, tepsi, gol, rekat, cüz, ilmek, sıra, inç, watt`,
  },
  { markers: ['times'], phrases: 'kez, kere, defa, sefer' },
  { markers: ['party_size'], phrases: 'kişi' },
  {
    markers: ['label'],
    phrases: `
      oda, daire, no, numara, kapı, peron, koltuk, hat, sayfa, bölüm, yüzde, ateşim, tansiyon,
      nabız, kilom, skor, blok, salon no`,
  },
  { markers: ['indefinite'], phrases: 'yüz, on, yedi, altı, bin' },
  { markers: ['percent'], phrases: 'yüzde' },
  { markers: ['delay'], phrases: 'rötar, rötarlı, gecik-, ertelendi, arızalandı, arıza yaptı' },
];
