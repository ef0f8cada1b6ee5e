import type { Scene } from '../scene';

export const chatScenes: Scene[] = [
  {
    name: 'empty',
    user: 'new',
    show: ({ page, t }) => page.getByRole('tab', { name: t('common:tabs.chat') }).click(),
  },
];
