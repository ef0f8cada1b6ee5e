import { randomUUID } from 'node:crypto';

import { TIME_ZONE } from '../../support/environment';
import { goOffline } from '../../support/phone';
import { pressButton, stallRequests, type Scene, type SceneContext } from '../scene';

const ACCOUNT_LOAD_MS = 3000;
const AMOUNTS = { en: '$6', fr: '6 €', tr: '120 TL' };

function postMessage({ user }: SceneContext, text: string) {
  return user.callApi('POST', '/messages', {
    id: randomUUID(),
    text,
    sentAt: new Date().toISOString(),
    timeZone: TIME_ZONE,
  });
}

async function typeMessage({ page, t }: SceneContext, text: string) {
  await page.getByRole('textbox', { name: t('chat:input.label') }).fill(text);
  await page.getByRole('button', { name: t('chat:input.send'), exact: true }).click();
}

async function logAndAsk(context: SceneContext) {
  const { t, locale } = context;
  await postMessage(context, t('chat:examples.several.text', { amount: AMOUNTS[locale] }));
  await postMessage(context, t('chat:examples.question.text'));
}

/** The button records only once the app knows that the server transcribes. */
async function pressMicrophone(context: SceneContext) {
  await context.page.waitForTimeout(ACCOUNT_LOAD_MS);
  await pressButton(context, 'chat:voice.start');
}

const waitForInput = ({ page }: SceneContext) => page.getByRole('textbox').waitFor();

export const chatScenes: Scene[] = [
  {
    name: 'empty',
    user: 'new',
    prepare: ({ page }) => page.clock.setSystemTime('2027-01-13T10:00:00-05:00'),
    show: waitForInput,
  },
  { name: 'full', user: 'demo', show: waitForInput },
  {
    name: 'failed',
    user: 'new',
    prepare: logAndAsk,
    async show(context) {
      await goOffline(context.page);
      await typeMessage(
        context,
        context.t('chat:examples.expense.text', { amount: AMOUNTS[context.locale] }),
      );
    },
  },
  {
    name: 'evening-recording',
    user: 'new',
    async prepare(context) {
      await postMessage(
        context,
        context.t('chat:examples.expense.text', { amount: AMOUNTS[context.locale] }),
      );
      await context.page.context().grantPermissions(['microphone']);
      await context.page.clock.setSystemTime('2100-01-13T20:12:00-05:00');
    },
    async show(context) {
      await pressMicrophone(context);
      await context.page.waitForTimeout(2000);
    },
  },
  {
    name: 'quota',
    user: 'new',
    async prepare(context) {
      for (let index = 0; index < 11; index++) {
        await postMessage(context, context.t('chat:examples.question.text'));
      }
    },
    show: ({ page, t }) => page.getByText(t('chat:quota.free')).waitFor(),
  },
  {
    name: 'memory',
    user: 'demo',
    show: (context) => pressButton(context, 'memory:title'),
  },
  {
    name: 'memory-note',
    user: 'new',
    async show(context) {
      await pressButton(context, 'memory:title');
      await pressButton(context, 'memory:add');
    },
  },
  { name: 'memory-empty', user: 'new', show: (context) => pressButton(context, 'memory:title') },
  {
    name: 'reply-loading',
    user: 'new',
    prepare: (context) => stallRequests(context, '/messages'),
    show: (context) => typeMessage(context, context.t('chat:examples.question.text')),
  },
  {
    name: 'sources',
    user: 'new',
    prepare: logAndAsk,
    show: (context) =>
      context.page
        .getByRole('button', { name: context.t('chat:sources.expense', { count: 1 }) })
        .click(),
  },
  {
    name: 'microphone-denied',
    user: 'new',
    async show(context) {
      await pressMicrophone(context);
      await context.page
        .getByText(context.t('chat:voice.notices.permission_denied.title'))
        .waitFor();
    },
  },
];
