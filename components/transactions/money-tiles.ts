import type { IllustrationTile } from '@/components/ui/notebook-illustration';

export const MONEY_TILES: readonly IllustrationTile[] = [
  { icon: 'shopping-basket', hue: 'green' },
  { icon: 'restaurant', hue: 'orange' },
  { icon: 'payments', hue: 'income' },
];
