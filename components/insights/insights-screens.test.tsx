import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { createInsights, createWeeklySummary } from '@/test/insights';
import { createErrorResponse, mockApi } from '@/test/mock-api';
import { renderScreen } from '@/test/render-screen';

import { InsightsScreen } from './insights-screen';
import { WeeklyHistoryScreen } from './weekly-history-screen';
import { WeeklySummaryScreen } from './weekly-summary-screen';

const PUSH_ROUTE = { 'POST /sync': () => ({ rejected: [] }) };

function renderInsights(insights = createInsights()) {
  return renderScreen(InsightsScreen, {
    routes: { ...PUSH_ROUTE, 'GET /insights': () => insights },
  });
}

function renderWeek(response: unknown) {
  return renderScreen(WeeklySummaryScreen, {
    params: { weekStart: '2020-12-07' },
    routes: { ...PUSH_ROUTE, 'GET /insights/weeks/2020-12-07': () => response },
  });
}

describe('InsightsScreen', () => {
  it('compares spending with the week before', async () => {
    await renderInsights();

    expect(await screen.findByText('spent, 20% up in a week')).toBeOnTheScreen();
  });

  it('sends unsent changes before it asks for insights', async () => {
    const requests: string[] = [];
    const routes = {
      'POST /sync': () => requests.push('push') && { rejected: [] },
      'GET /insights': () => requests.push('insights') && createInsights(),
    };

    await renderScreen(InsightsScreen, { routes });
    await screen.findByText('Call Sam.');

    expect(requests).toEqual(['push', 'insights']);
  });

  it('opens the screen that the tip names', async () => {
    const { listNavigations } = await renderInsights();

    fireEvent.press(await screen.findByText('Call Sam.'));

    expect(listNavigations()).toMatchObject([{ name: 'Person', params: { personId: 'sam' } }]);
  });

  it("dates a tip that is not today's", async () => {
    await renderInsights();

    expect(await screen.findByText('Tip from Dec 16, 2020')).toBeOnTheScreen();
  });

  it('leads a free user from the earlier weeks to the paywall', async () => {
    const { listNavigations } = await renderInsights();

    fireEvent.press(await screen.findByText('Every past week'));

    expect(listNavigations()).toMatchObject([{ name: 'Paywall' }]);
  });

  it('invites a user with no records to log a day', async () => {
    await renderInsights(createInsights({ summary: null }));

    expect(await screen.findByRole('button', { name: 'Tell me about your day' })).toBeOnTheScreen();
  });

  it('loads on retry after a failed request', async () => {
    await renderScreen(InsightsScreen);
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    mockApi({ ...PUSH_ROUTE, 'GET /insights': () => createInsights() });

    await fireEventAsync.press(retryButton);

    expect(await screen.findByText('Call Sam.')).toBeOnTheScreen();
  });
});

describe('WeeklySummaryScreen', () => {
  it('says that a week in progress is compared with the same days', async () => {
    await renderWeek(createWeeklySummary({ isInProgress: true }));

    expect(await screen.findByText('By now last week: 15 km')).toBeOnTheScreen();
  });

  it('offers Pro for a week that the server withholds', async () => {
    await renderWeek(createErrorResponse(403, 'pro_required'));

    expect(await screen.findByRole('button', { name: 'Unlock with Pro' })).toBeOnTheScreen();
  });
});

describe('WeeklyHistoryScreen', () => {
  it('loads the next page at the end of the list', async () => {
    const week = { currency: 'USD', spentMinor: 100, distanceKm: 0, entryCount: 1 };
    const listWeeks = (request: Request) =>
      request.url.endsWith('before=2020-12-07')
        ? {
            weeks: [{ ...week, period: { from: '2020-11-02', to: '2020-11-08' } }],
            nextBefore: null,
          }
        : { weeks: [{ ...week, period: createWeeklySummary().period }], nextBefore: '2020-12-07' };

    await renderScreen(WeeklyHistoryScreen, { routes: { 'GET /insights/weeks': listWeeks } });

    expect(await screen.findByText('Nov 2 – Nov 8, 2020')).toBeOnTheScreen();
  });
});
