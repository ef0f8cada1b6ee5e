import { getToday } from '../../support/environment';
import { goOffline, openTab } from '../../support/phone';
import { restartWithStandIn } from '../../support/stand-ins';
import { pressButton, type Scene, type SceneContext } from '../scene';

function openGoals({ page, t }: SceneContext) {
  return openTab(page, t('common:tabs.goals'));
}

async function openReminders(context: SceneContext) {
  await pressButton(context, 'common:settings');
  await pressButton(context, 'settings:preferences.notifications');
}

function turnOnKind({ page, t }: SceneContext, kind: string) {
  return page.getByRole('switch', { name: t(`reminders:kinds.${kind}.title`) }).click();
}

async function addReachedGoal({ user, t }: SceneContext) {
  const createdAt = new Date().toISOString();
  const run = { title: t('goals:templates.run.title'), activityKey: 'run' };
  await user.upsertRow('goals', {
    ...run,
    metric: 'distance',
    target: 20,
    period: 'week',
    createdAt,
  });
  await user.upsertRow('entries', {
    ...run,
    kind: 'activity',
    quantity: 21.1,
    unit: 'km',
    date: getToday(),
    occurredAt: createdAt,
  });
}

export const goalsScenes: Scene[] = [
  { name: 'tab', user: 'demo', show: openGoals },
  { name: 'empty', user: 'new', show: openGoals },
  {
    name: 'offline',
    user: 'new',
    prepare: addReachedGoal,
    async show(context) {
      await openGoals(context);
      await goOffline(context.page);
    },
  },
  {
    name: 'goal',
    user: 'demo',
    async show(context) {
      await openGoals(context);
      await pressButton(context, 'goals:currentPeriod.month');
    },
  },
  {
    name: 'celebration',
    user: 'new',
    prepare: addReachedGoal,
    async show(context) {
      await openGoals(context);
      await pressButton(context, 'goals:templates.run.title');
    },
  },
  {
    name: 'form',
    user: 'new',
    async show(context) {
      await openGoals(context);
      await pressButton(context, 'goals:templates.eatingOut.title');
      await pressButton(context, 'common:actions.save');
    },
  },
  {
    name: 'reminders',
    user: 'demo',
    async show(context) {
      await openReminders(context);
      await turnOnKind(context, 'habit');
    },
  },
  {
    name: 'reminders-denied',
    user: 'new',
    async show(context) {
      await restartWithStandIn(context.page, 'Notification permission', 'denied');
      await openReminders(context);
      await turnOnKind(context, 'goal');
    },
  },
  {
    name: 'habit-form',
    user: 'demo',
    async show(context) {
      await openReminders(context);
      await pressButton(context, 'reminders:habits.add');
    },
  },
];
