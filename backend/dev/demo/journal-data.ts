import type { ActivityKey } from '../../src/common/enums.js';
import type { DemoCategoryKey } from './demo-dataset.js';
import type { DemoText, DemoTexts, PersonKey, PlaceKey } from './demo-profile.js';

export interface Routine {
  activityKey: ActivityKey;
  title: DemoText;
  /** Monday is 1 and Sunday is 7. */
  weekdays: readonly number[];
  probability: number;
  time: string;
  minutes: readonly [number, number];
  minutesPerKm?: number;
  place?: PlaceKey;
  isExercise: boolean;
}

export interface Outing {
  /** `{name}` stands for the person. */
  title: DemoText;
  time: string;
  place: PlaceKey;
  cost?: { category: DemoCategoryKey; dollars: readonly [number, number] };
}

// prettier-ignore
export const ROUTINES: readonly Routine[] = [
  { activityKey: 'run', title: ['Morning run', 'Footing du matin', 'Sabah koşusu'], weekdays: [1, 3], probability: 0.8, time: '07:15', minutes: [24, 40], minutesPerKm: 5.7, place: 'park', isExercise: true },
  { activityKey: 'run', title: ['Long run', 'Sortie longue', 'Uzun koşu'], weekdays: [6], probability: 0.75, time: '09:30', minutes: [50, 80], minutesPerKm: 6.1, place: 'park', isExercise: true },
  { activityKey: 'swim', title: ['Swim', 'Natation', 'Yüzme'], weekdays: [4], probability: 0.6, time: '18:30', minutes: [30, 45], place: 'pool', isExercise: true },
  { activityKey: 'gym', title: ['Gym', 'Musculation', 'Ağırlık antrenmanı'], weekdays: [2], probability: 0.5, time: '18:15', minutes: [45, 70], place: 'gym', isExercise: true },
  { activityKey: 'cycle', title: ['Bike ride', 'Sortie à vélo', 'Bisiklet turu'], weekdays: [7], probability: 0.2, time: '10:30', minutes: [50, 100], minutesPerKm: 3.2, isExercise: true },
  { activityKey: 'read', title: ['Reading', 'Lecture', 'Kitap okuma'], weekdays: [1, 2, 3, 4, 5, 6, 7], probability: 0.4, time: '22:10', minutes: [20, 50], isExercise: false },
  { activityKey: 'meditate', title: ['Meditation', 'Méditation', 'Meditasyon'], weekdays: [2, 5], probability: 0.3, time: '08:00', minutes: [10, 15], isExercise: false },
];

// prettier-ignore
export const COFFEE_OUTING = { title: ['Coffee with {name}', 'Café avec {name}', '{name} ile kahve'], time: '16:00', place: 'cafe', cost: { category: 'coffee', dollars: [5, 11] } } as const satisfies Outing;

// prettier-ignore
export const OUTINGS: readonly [Outing, ...Outing[]] = [
  COFFEE_OUTING,
  COFFEE_OUTING,
  { title: ['Dinner with {name}', 'Dîner avec {name}', '{name} ile akşam yemeği'], time: '19:45', place: 'restaurant', cost: { category: 'restaurant', dollars: [26, 54] } },
  { title: ['Drinks with {name}', 'Un verre avec {name}', '{name} ile bir kadeh'], time: '20:30', place: 'bar', cost: { category: 'bar', dollars: [14, 32] } },
  { title: ['Movie with {name}', 'Ciné avec {name}', '{name} ile sinema'], time: '20:00', place: 'cinema', cost: { category: 'entertainment', dollars: [13, 24] } },
  { title: ['Walk with {name}', 'Balade avec {name}', '{name} ile yürüyüş'], time: '15:00', place: 'park' },
];

/** A person who is listed more often is seen more often. */
// prettier-ignore
export const COMPANIONS: readonly [PersonKey, ...PersonKey[]] = [
  'bestFriend', 'bestFriend', 'bestFriend', 'sister', 'sister', 'colleague', 'colleague', 'neighbor', 'oldFriend', 'lapsedFriend',
];

/** The title of each mood score, from 1 to 5. */
export const MOOD_TITLES: DemoTexts = [
  ['Rough day', 'Sale journée', 'Berbat bir gün'],
  ['Tired and a bit low', 'Fatigue et petit moral', 'Yorgun ve keyifsiz'],
  ['An okay day', 'Journée correcte', 'İdare eder'],
  ['Feeling good', 'En forme', 'Keyfim yerinde'],
  ['Great day', 'Super journée', 'Harika bir gün'],
];

export const MEAL_TITLES: DemoTexts = [
  ['Homemade lentil soup', 'Soupe de lentilles maison', 'Evde mercimek çorbası'],
  ['Pasta with pesto', 'Pâtes au pesto', 'Fesleğenli makarna'],
  ['Salmon and rice', 'Saumon et riz', 'Somon ve pilav'],
  ['Big salad', 'Grande salade', 'Kocaman bir salata'],
  ['Omelette', 'Omelette', 'Menemen'],
];

// prettier-ignore
export const NOTE_TITLES: DemoTexts = [
  ['The presentation went well', 'La présentation s’est bien passée', 'Sunum iyi geçti'],
  ['Repotted the balcony plants', 'Rempoté les plantes du balcon', 'Balkondaki çiçeklerin saksısını değiştirdim'],
  ['Finished a roll of film', 'Terminé une pellicule', 'Bir makara filmi bitirdim'],
  ['Cleared out the closet', 'Grand tri dans le placard', 'Dolabı baştan aşağı düzenledim'],
  ['Long call with Mom', 'Long appel avec maman', 'Annemle uzun uzun konuştuk'],
];

export const SLEEP_TITLE: DemoText = ['Sleep', 'Sommeil', 'Uyku'];
export const STEPS_TITLE: DemoText = ['Steps', 'Pas', 'Adım'];
