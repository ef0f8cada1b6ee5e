import { goOffline, openTab } from '../../support/phone';
import { pressButton, type Scene, type SceneContext } from '../scene';

const openTimeline = ({ page, t }: SceneContext) => openTab(page, t('common:tabs.timeline'));

function showAfterPressing(key: string) {
  return async (context: SceneContext) => {
    await openTimeline(context);
    await context.page.getByRole('button', { name: context.t(key), exact: true }).click();
  };
}

export const timelineScenes: Scene[] = [
  { name: 'full', user: 'demo', show: openTimeline },
  {
    name: 'empty-offline',
    user: 'new',
    async show(context) {
      await openTimeline(context);
      await goOffline(context.page);
    },
  },
  {
    name: 'search',
    user: 'demo',
    async show(context) {
      await openTimeline(context);
      await context.page.getByRole('searchbox').fill(context.t('categories:coffee'));
    },
  },
  { name: 'dates', user: 'demo', show: showAfterPressing('timeline:chooseDates') },
  { name: 'entry', user: 'demo', show: showAfterPressing('timeline:form.addTitle') },
  { name: 'people', user: 'demo', show: showAfterPressing('people:title') },
  { name: 'people-empty', user: 'new', show: showAfterPressing('people:title') },
  {
    name: 'person',
    user: 'demo',
    async show(context) {
      await showAfterPressing('people:title')(context);
      await context.page
        .getByRole('button', { name: /^\p{L}+, \d+ \p{L}+$/u })
        .last()
        .click();
    },
  },
  {
    name: 'no-match',
    user: 'demo',
    async show(context) {
      await openTimeline(context);
      await context.page.getByRole('searchbox').fill('zzz');
    },
  },
  {
    name: 'entry-errors',
    user: 'new',
    async show(context) {
      await showAfterPressing('timeline:form.addTitle')(context);
      await pressButton(context, 'common:actions.save');
    },
  },
];
