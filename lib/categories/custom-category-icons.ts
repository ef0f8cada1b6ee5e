import type { IconName } from '@/constants/icons';

/** Stored categories refer to these names. Never remove one. */
// prettier-ignore
export const CUSTOM_CATEGORY_ICONS = [
  'label', 'star', 'favorite', 'restaurant', 'local-cafe', 'local-bar',
  'cake', 'shopping-basket', 'shopping-bag', 'checkroom', 'home', 'yard',
  'handyman', 'directions-car', 'pedal-bike', 'flight', 'beach-access', 'sports-soccer',
  'fitness-center', 'sports-esports', 'music-note', 'movie', 'menu-book', 'palette',
  'photo-camera', 'smartphone', 'school', 'child-care', 'pets', 'medical-services',
  'volunteer-activism', 'card-giftcard', 'work', 'storefront', 'savings', 'payments',
] as const satisfies readonly IconName[];
