import { enumerateWords, type WordGroup } from '../../lexicon/vocabulary.js';

export const FRENCH_QUANTITIES: WordGroup[] = [
  ...enumerateWords(
    'number',
    2,
    `
      deux; trois; quatre; cinq; six; sept; huit; neuf; dix; onze; douze; treize; quatorze;
      quinze; seize`,
  ),
  { number: 10, phrases: "dizaine, dizaine de, dizaine d', une dizaine de, une dizaine d'" },
  { number: 15, phrases: "une quinzaine de, une quinzaine d'" },
  { number: 20, phrases: "vingt, une vingtaine de, une vingtaine d'" },
  { number: 30, phrases: "trente, une trentaine de, une trentaine d'" },
  { number: 40, phrases: "quarante, une quarantaine de, une quarantaine d'" },
  { number: 50, phrases: "cinquante, une cinquantaine de, une cinquantaine d'" },
  { number: 60, phrases: 'soixante' },
  { number: 70, phrases: 'septante' },
  { number: 80, phrases: 'quatre-vingt, huitante, octante' },
  { number: 90, phrases: 'nonante' },
  { number: 100, markers: ['multiplier'], phrases: 'cent' },
  { number: 1000, markers: ['multiplier'], phrases: 'mille' },
  { number: 1000000, markers: ['multiplier'], phrases: 'million' },
  { markers: ['half'], phrases: 'et demi, et demie' },
  { markers: ['decimal_point'], phrases: 'virgule' },
  { ordinal: 1, phrases: 'premier' },
  ...enumerateWords(
    'month',
    1,
    `
      janvier, janv; février, févr, fév; mars; avril, avr; mai; juin; juillet, juil; août;
      septembre; octobre, oct; novembre, nov; décembre, déc`,
  ),
  ...enumerateWords('weekday', 1, 'lundi; mardi; mercredi; jeudi; vendredi; samedi; dimanche'),
  ...enumerateWords('weekday', 1, 'lun; ; ; ; ven; ; dim', ['abbreviation']),
  {
    weekday: 6,
    phrases: `
      le week-end dernier, le weekend dernier, le we dernier, en fin de semaine,
      la fin de semaine passée, ce week-end, ce weekend, ce we`,
  },
  {
    dayOffset: 0,
    phrases: "aujourd'hui, auj, ajd, aujd, ojd, tout à l'heure, à l'instant, ce jour",
  },
  { dayOffset: 0, time: '08:00', phrases: 'ce matin, ce mat, à matin' },
  { dayOffset: 0, time: '12:30', phrases: 'ce midi' },
  {
    dayOffset: 0,
    time: '15:00',
    phrases: 'cet après-midi, cette après-midi, cet aprem, cette aprem',
  },
  { dayOffset: 0, time: '19:00', phrases: 'ce soir, à soir, asoir' },
  { dayOffset: 0, markers: ['night'], phrases: 'cette nuit, la nuit dernière' },
  { dayOffset: -1, phrases: 'hier' },
  { dayOffset: -1, time: '20:00', phrases: 'hier soir, hier au soir' },
  { dayOffset: -2, phrases: 'avant-hier, avanthier' },
  {
    markers: ['future'],
    phrases: `
      demain, après-demain, 2main, au printemps, cet été, à la rentrée, l'an prochain, d'ici,
      un de ces jours`,
  },
  { time: '08:00', phrases: 'matin, le matin, matinée' },
  { time: '12:30', phrases: 'midi, à midi, le midi' },
  { time: '15:00', phrases: "après-midi, aprem, l'aprem" },
  { time: '19:00', phrases: 'soir, le soir, en soirée' },
  { markers: ['before_noon'], phrases: 'du matin, du mat' },
  { markers: ['after_noon'], phrases: "du soir, de l'après-midi" },
  { calendarUnit: 'day', phrases: 'jour, jrs' },
  { calendarUnit: 'week', phrases: 'semaine, sem' },
  { calendarUnit: 'month', phrases: 'mois' },
  { calendarUnit: 'year', phrases: 'an, année' },
  { calendarUnit: 'day', markers: ['per'], phrases: 'quotidiennement' },
  { calendarUnit: 'week', markers: ['per'], phrases: 'hebdomadairement' },
  { calendarUnit: 'month', markers: ['per'], phrases: 'mensuellement, mensuels' },
  { calendarUnit: 'year', markers: ['per'], phrases: 'annuellement' },
  { unit: { name: 'km', factor: 1 }, phrases: 'kilomètre, borne, kil' },
  { number: 1, unit: { name: 'km', factor: 21.0975 }, phrases: 'semi-marathon' },
  { unit: { name: 'min', factor: 1 }, phrases: 'minute' },
  { unit: { name: 'min', factor: 60 }, phrases: 'heure, h' },
  {
    number: 1,
    unit: { name: 'min', factor: 30 },
    phrases: `
      demi-heure, une demi-heure, une demie heure, 1/2 heure, 1/2h, une petite demi-heure,
      une bonne demi-heure`,
  },
  { number: 1, unit: { name: 'min', factor: 15 }, phrases: "un quart d'heure, quart d'heure" },
  {
    number: 1,
    unit: { name: 'min', factor: 45 },
    phrases: "trois quarts d'heure, 3/4 d'heure, 3/4h",
  },
  { number: 1, unit: { name: 'min', factor: 60 }, phrases: 'une bonne heure, une petite heure' },
  { unit: { name: 'steps', factor: 1 }, phrases: 'pas' },
  {
    markers: ['measure'],
    phrases: `
      gramme, litre, douzaine, paquet, pack, pièce, page, chapitre, longueur, série, répétition,
      étage, degré, pour cent, pourcent, calorie, pouce, point, étoile, article, paire,
      bouteille, tasse, tranche, boîte, épisode, seconde, tours, nuit, séance, ème, eme, er, ère,
      sur 10, sur 20, de fièvre, de tension, mail, go, tonne, stère, hectare, sachet, barquette,
      bidon, carton, cordes, mètres carrés, km/h, chevaux, patients, clients, buts`,
  },
  { markers: ['times'], phrases: 'fois, jours par' },
  { markers: ['party_size'], phrases: 'personne, pers, adulte, convive' },
  {
    markers: ['label'],
    phrases: `
      salle, chambre, appartement, appart, porte, numéro, ligne, quai, voie, siège, rang, niveau,
      terminal, sortie, version, taille, pointure, page, chapitre, épisode, bâtiment, bureau,
      pèse, poids, score, tension, température, code, zone, tome, table numéro, vol numéro,
      étape, classé`,
  },
  { markers: ['indefinite'], phrases: 'neuf' },
  { markers: ['quarter'], phrases: 'et quart' },
  { markers: ['percent'], phrases: 'pour cent, pourcent' },
  {
    markers: ['delay'],
    phrases: `
      en retard, retardé, supprimé, à l'heure, embarquement, dérouté, en panne, tombé en panne,
      en grève, bondé, dévié, à l'arrêt, jamais passé, jamais venu`,
  },
];
