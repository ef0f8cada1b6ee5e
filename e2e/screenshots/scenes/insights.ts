import { getToday } from '../../support/environment';
import { goOffline, openTab } from '../../support/phone';
import { failRequests, stallRequests, type Scene, type SceneContext } from '../scene';

async function openInsights({ page, t }: SceneContext) {
  await openTab(page, t('common:tabs.insights'));
  await page.getByText(t('insights:tip.today')).waitFor();
}

async function openFromInsights(context: SceneContext, buttonKey: string) {
  await openInsights(context);
  await context.page
    .getByRole('button', { name: context.t(buttonKey) })
    .first()
    .click();
}

async function openCard(context: SceneContext, kind: string) {
  const { page, t } = context;
  await openFromInsights(context, 'insights:report.title');
  await page.getByRole('button', { name: t('insights:report.share'), exact: true }).waitFor();
  await page.getByRole('tab', { name: t(`insights:cards.${kind}.name`) }).click();
}

function addRun({ user }: SceneContext) {
  return user.upsertRow('entries', {
    kind: 'activity',
    activityKey: 'run',
    title: '5 km',
    quantity: 5,
    unit: 'km',
    date: getToday(),
    occurredAt: new Date().toISOString(),
  });
}

/** The loading and error states of the screen that the button `buttonKey` opens. */
function createRequestScenes(name: string, pathPattern: string, buttonKey: string): Scene[] {
  return Object.entries({ loading: stallRequests, error: failRequests }).map(
    ([state, interceptRequests]) => ({
      name: `${name}-${state}`,
      user: 'demo',
      prepare: (context) => interceptRequests(context, pathPattern),
      show: (context) => openFromInsights(context, buttonKey),
    }),
  );
}

const cardScenes = Object.entries({
  spending: 'spending',
  places: 'places',
  'most-active': 'mostActiveDay',
  people: 'people',
}).map(([name, kind]): Scene => ({
  name: `report-${name}`,
  user: 'demo',
  show: (context) => openCard(context, kind),
}));

export const insightsScenes: Scene[] = [
  { name: 'tab', user: 'demo', show: openInsights },
  { name: 'new-user', user: 'new', show: openInsights },
  { name: 'free', user: 'new', prepare: addRun, show: openInsights },
  {
    name: 'offline',
    user: 'demo',
    async show(context) {
      await openInsights(context);
      await goOffline(context.page);
    },
  },
  {
    name: 'error',
    user: 'new',
    prepare: (context) => failRequests(context, '/insights'),
    show: ({ page, t }) => openTab(page, t('common:tabs.insights')),
  },
  {
    name: 'week',
    user: 'demo',
    show: (context) => openFromInsights(context, 'insights:week.last'),
  },
  {
    name: 'week-details',
    user: 'demo',
    async show(context) {
      await openFromInsights(context, 'insights:week.last');
      await context.page
        .getByText(context.t('insights:details.categories'))
        .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
    },
  },
  {
    name: 'history',
    user: 'demo',
    show: (context) => openFromInsights(context, 'insights:history.title'),
  },
  ...cardScenes,
  {
    name: 'report-empty',
    user: 'new',
    prepare: addRun,
    show: (context) => openCard(context, 'spending'),
  },
  {
    name: 'report-locked',
    user: 'new',
    prepare: addRun,
    show: (context) => openCard(context, 'places'),
  },
  {
    name: 'loading',
    user: 'new',
    prepare: (context) => stallRequests(context, '/insights'),
    show: ({ page, t }) => openTab(page, t('common:tabs.insights')),
  },
  ...createRequestScenes('report', '/reports/monthly*', 'insights:report.title'),
  ...createRequestScenes('history', '/insights/weeks*', 'insights:history.title'),
];
