import type { IllustrationTile } from '@/components/ui/notebook-illustration';

export const RECURRING_TILES: readonly IllustrationTile[] = [
  { icon: 'home', hue: 'indigo' },
  { icon: 'event-repeat', hue: 'teal' },
  { icon: 'payments', hue: 'income' },
];
