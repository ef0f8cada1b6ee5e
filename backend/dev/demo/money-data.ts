import type { CategoryType } from '../../src/common/enums.js';
import type { DemoCategoryKey } from './demo-dataset.js';
import type { AccountKey, DemoText, DemoTexts } from './demo-profile.js';

export interface MonthlyPayment {
  name: DemoText;
  type: CategoryType;
  dollars: number;
  dayOfMonth: number;
  account: AccountKey;
  category: DemoCategoryKey;
}

export interface OccasionalPayment {
  timesPerMonth: number;
  category: DemoCategoryKey;
  account: AccountKey;
  dollars: readonly [number, number];
  notes: DemoTexts;
  type?: CategoryType;
}

export interface Trip {
  startDaysAgo: number;
  account: 'foreign' | 'unrated';
  exchangedDollars: number;
  flightDollars: number;
  flightNote: DemoText;
  journalNote: DemoText;
}

// prettier-ignore
export const MONTHLY_PAYMENTS: readonly MonthlyPayment[] = [
  { name: ['Salary', 'Salaire', 'Maaş'], type: 'income', dollars: 3450, dayOfMonth: 1, account: 'bank', category: 'salary' },
  { name: ['Rent', 'Loyer', 'Kira'], type: 'expense', dollars: 1200, dayOfMonth: 2, account: 'bank', category: 'rent' },
  { name: ['Gym membership', 'Salle de sport', 'Spor salonu'], type: 'expense', dollars: 39, dayOfMonth: 8, account: 'card', category: 'fitness' },
  { name: ['Internet and phone', 'Box et forfait', 'İnternet ve telefon'], type: 'expense', dollars: 65, dayOfMonth: 12, account: 'bank', category: 'internet_phone' },
  { name: ['Netflix', 'Netflix', 'Netflix'], type: 'expense', dollars: 15.5, dayOfMonth: 17, account: 'card', category: 'subscriptions' },
  { name: ['Car insurance', 'Assurance auto', 'Kasko'], type: 'expense', dollars: 74, dayOfMonth: 20, account: 'bank', category: 'insurance' },
  { name: ['Spotify', 'Spotify', 'Spotify'], type: 'expense', dollars: 11, dayOfMonth: 24, account: 'card', category: 'subscriptions' },
];

export const SAVINGS_TRANSFER = {
  name: ['Monthly savings', 'Épargne mensuelle', 'Aylık birikim'],
  dollars: 400,
  dayOfMonth: 3,
} as const;

export const UTILITY_BILL_NOTE: DemoText = ['Electricity', 'Électricité', 'Elektrik faturası'];
export const CARD_PAYMENT_NOTE: DemoText = ['Card payment', 'Règlement de la carte', 'Kart borcu'];
export const WITHDRAWAL_NOTE: DemoText = ['ATM', 'Retrait', 'ATM'];
export const EXCHANGE_NOTE: DemoText = ['Travel money', 'Change', 'Döviz'];

// prettier-ignore
export const OCCASIONAL_PAYMENTS: readonly OccasionalPayment[] = [
  { timesPerMonth: 7, category: 'groceries', account: 'card', dollars: [22, 84], notes: [['Trader Joe’s', 'Monoprix', 'Migros'], ['Whole Foods', 'Carrefour', 'CarrefourSA'], ['Aldi', 'Lidl', 'BİM']] },
  { timesPerMonth: 3, category: 'groceries', account: 'cash', dollars: [5, 22], notes: [['Farmers’ market', 'Marché', 'Pazar'], ['Bakery', 'Boulangerie', 'Fırın']] },
  { timesPerMonth: 7, category: 'coffee', account: 'card', dollars: [3.5, 6.5], notes: [['Flat white', 'Café crème', 'Filtre kahve'], ['Coffee and croissant', 'Café et croissant', 'Çay ve simit']] },
  { timesPerMonth: 2, category: 'food_delivery', account: 'card', dollars: [17, 32], notes: [['Thai takeout', 'Sushis livrés', 'Yemeksepeti'], ['Pizza delivery', 'Pizza livrée', 'Pizza siparişi']] },
  { timesPerMonth: 2, category: 'fuel', account: 'card', dollars: [38, 56], notes: [['Gas', 'Plein d’essence', 'Benzin']] },
  { timesPerMonth: 6, category: 'public_transport', account: 'card', dollars: [2.9, 5.8], notes: [['Subway', 'Métro', 'Metro'], ['Bus', 'Bus', 'Vapur']] },
  { timesPerMonth: 1.2, category: 'taxi', account: 'card', dollars: [12, 28], notes: [['Taxi home', 'Taxi pour rentrer', 'Eve taksi']] },
  { timesPerMonth: 1, category: 'parking', account: 'cash', dollars: [4, 12], notes: [['Parking', 'Parking', 'Otopark']] },
  { timesPerMonth: 0.35, category: 'car_maintenance', account: 'card', dollars: [60, 190], notes: [['Oil change', 'Vidange', 'Yağ değişimi'], ['Brake pads', 'Plaquettes de frein', 'Fren balatası']] },
  { timesPerMonth: 1, category: 'clothing', account: 'card', dollars: [28, 110], notes: [['Running shoes', 'Chaussures de course', 'Koşu ayakkabısı'], ['Sweater', 'Pull', 'Kazak'], ['Jeans', 'Jean', 'Kot pantolon']] },
  { timesPerMonth: 0.25, category: 'electronics', account: 'card', dollars: [30, 160], notes: [['Headphones', 'Écouteurs', 'Kulaklık'], ['Keyboard', 'Clavier', 'Klavye']] },
  { timesPerMonth: 0.8, category: 'pharmacy', account: 'card', dollars: [7, 26], notes: [['Pharmacy', 'Pharmacie', 'Eczane']] },
  { timesPerMonth: 0.7, category: 'personal_care', account: 'cash', dollars: [26, 38], notes: [['Haircut', 'Coiffeur', 'Kuaför']] },
  { timesPerMonth: 1, category: 'education', account: 'card', dollars: [12, 28], notes: [['Bookshop', 'Librairie', 'Kitapçı']] },
  { timesPerMonth: 0.6, category: 'gifts', account: 'card', dollars: [20, 70], notes: [['Birthday present', 'Cadeau d’anniversaire', 'Doğum günü hediyesi'], ['Flowers', 'Fleurs', 'Çiçek']] },
  { timesPerMonth: 0.3, category: 'furniture', account: 'card', dollars: [25, 120], notes: [['IKEA', 'IKEA', 'IKEA']] },
  { timesPerMonth: 0.15, category: 'tax_payment', account: 'bank', dollars: [120, 260], notes: [['Estimated tax', 'Acompte d’impôt', 'Gelir vergisi']] },
  { timesPerMonth: 1.2, category: 'custom', account: 'card', dollars: [14, 48], notes: [['Film rolls', 'Pellicules', 'Film rulosu'], ['Photo prints', 'Tirages photo', 'Fotoğraf baskısı']] },
  { timesPerMonth: 0.4, type: 'income', category: 'freelance', account: 'bank', dollars: [180, 450], notes: [['Portrait shoot', 'Séance portrait', 'Portre çekimi']] },
  { timesPerMonth: 0.25, type: 'income', category: 'refund', account: 'card', dollars: [18, 60], notes: [['Returned order', 'Retour de commande', 'Sipariş iadesi']] },
];

// prettier-ignore
export const TRIPS: readonly Trip[] = [
  { startDaysAgo: 290, account: 'unrated', exchangedDollars: 450, flightDollars: 420, flightNote: ['Flights to Marrakesh', 'Vols pour Marrakech', 'Marakeş uçak bileti'], journalNote: ['Got lost in the souks of Marrakesh', 'Perdus dans les souks de Marrakech', 'Marakeş çarşılarında kaybolduk'] },
  { startDaysAgo: 130, account: 'foreign', exchangedDollars: 1100, flightDollars: 480, flightNote: ['Flights to Lisbon', 'Vols pour New York', 'Lizbon uçak bileti'], journalNote: ['First evening in Lisbon', 'Première soirée à New York', 'Lizbon’da ilk akşam'] },
];

/** What each day of a trip costs, as a share of the money exchanged. */
// prettier-ignore
export const TRIP_COSTS = [
  { category: 'lodging', share: 0.08, note: ['Guesthouse', 'Chambre d’hôtes', 'Pansiyon'] },
  { category: 'restaurant', share: 0.035, note: ['Dinner', 'Dîner', 'Akşam yemeği'] },
] as const;
