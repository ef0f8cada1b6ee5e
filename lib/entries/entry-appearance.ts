import type { IconName } from '@/constants/icons';
import type { Hue } from '@/constants/theme';
import type { ActivityKey, EntryKind } from '@/lib/database/enums';
import type { Entry } from '@/lib/database/schema';

export interface Appearance {
  icon: IconName;
  hue: Hue;
}

export const ENTRY_KIND_APPEARANCES: Record<EntryKind, Appearance> = {
  activity: { icon: 'directions-run', hue: 'teal' },
  social: { icon: 'people', hue: 'purple' },
  meal: { icon: 'ramen-dining', hue: 'orange' },
  mood: { icon: 'sentiment-satisfied-alt', hue: 'yellow' },
  health: { icon: 'favorite', hue: 'pink' },
  note: { icon: 'notes', hue: 'slate' },
};

export const ACTIVITY_ICONS: Record<ActivityKey, IconName> = {
  run: 'directions-run',
  walk: 'directions-walk',
  cycle: 'directions-bike',
  swim: 'pool',
  gym: 'fitness-center',
  yoga: 'self-improvement',
  read: 'menu-book',
  meditate: 'spa',
  study: 'school',
  other: 'interests',
};

/** Keyed by the mood's score. */
export const MOOD_ICONS: Record<number, IconName> = {
  1: 'sentiment-very-dissatisfied',
  2: 'sentiment-dissatisfied',
  3: 'sentiment-neutral',
  4: 'sentiment-satisfied-alt',
  5: 'sentiment-very-satisfied',
};

export function getEntryAppearance({
  kind,
  activityKey,
  quantity,
}: Pick<Entry, 'kind' | 'activityKey' | 'quantity'>): Appearance {
  const { icon, hue } = ENTRY_KIND_APPEARANCES[kind];
  if (kind === 'activity' && activityKey) {
    return { icon: ACTIVITY_ICONS[activityKey], hue };
  }
  return { icon: (kind === 'mood' && MOOD_ICONS[quantity ?? 0]) || icon, hue };
}
