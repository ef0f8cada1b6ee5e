import { fireEvent, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createMonthlyReport } from '@/test/insights';
import { renderScreen } from '@/test/render-screen';

import { MonthlyReportScreen } from './monthly-report-screen';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const HIDDEN = { includeHiddenElements: true };
const EMPTY_PRO_CARDS = {
  places: { itemCount: 0, topItems: [] },
  mostActiveDay: { day: null, loggedDays: [] },
  people: { itemCount: 0, topItems: [] },
};

async function renderReport(report = createMonthlyReport()) {
  const result = await renderScreen(MonthlyReportScreen, {
    params: { month: '2020-11' },
    routes: {
      'POST /sync': () => ({ rejected: [] }),
      'GET /reports/monthly': (request) => ({
        ...report,
        month: new URL(request.url).searchParams.get('month'),
      }),
    },
  });
  await screen.findByRole('button', { name: 'Share' });
  return result;
}

function swipeToPlaces() {
  const x = Math.min(400, Dimensions.get('window').width);
  fireEvent.scroll(screen.getByTestId('report-pager'), { nativeEvent: { contentOffset: { x } } });
}

function renderImage(buttonName: string) {
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  return screen.getByTestId('report-image', HIDDEN);
}

describe('MonthlyReportScreen', () => {
  it('shares the captured PNG', async () => {
    jest.mocked(captureRef).mockResolvedValue('iVBORw0KGgo=');
    const { services } = await renderReport();

    fireEvent(renderImage('Share'), 'layout');

    await waitFor(() => expect(screen.queryByTestId('report-image', HIDDEN)).toBeNull());
    expect(services.files.shareImage).toHaveBeenCalledWith('iVBORw0KGgo=');
  });

  it('says so when the capture fails', async () => {
    jest.mocked(captureRef).mockRejectedValue(new Error('capture failed'));
    await renderReport();

    fireEvent(renderImage('Share'), 'layout');

    await waitFor(() => expect(screen.queryByTestId('report-image', HIDDEN)).toBeNull());
    expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
  });

  it('leaves no amount on the screen or in the image once amounts are hidden', async () => {
    await renderReport(createMonthlyReport(EMPTY_PRO_CARDS));

    fireEvent.press(screen.getByRole('switch', { name: 'Hide amounts' }));
    renderImage('Share all four cards');

    expect(screen.queryAllByText(/\$/, HIDDEN)).toEqual([]);
  });

  it('puts four cards in one image for a Pro user', async () => {
    await renderReport(createMonthlyReport(EMPTY_PRO_CARDS));

    const image = renderImage('Share all four cards');

    expect(within(image).getAllByText('November 2020', HIDDEN)).toHaveLength(4);
  });

  it('leads from a locked card to the paywall', async () => {
    const { listNavigations } = await renderReport();

    swipeToPlaces();
    fireEvent.press(screen.getByRole('button', { name: 'Unlock with Pro' }));

    expect(listNavigations()).toMatchObject([{ name: 'Paywall' }]);
  });

  it('keeps the selected card after a change of month', async () => {
    await renderReport(createMonthlyReport(EMPTY_PRO_CARDS));
    swipeToPlaces();

    await fireEventAsync.press(screen.getByRole('button', { name: 'Previous month' }));

    expect(await screen.findByText('No places logged')).toBeOnTheScreen();
  });
});
