import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/test/render-screen';
import { addEntry } from '@/test/test-store';

import { TimelineScreen } from './timeline-screen';

const renderWithEntry = () =>
  renderScreen(TimelineScreen, {
    seed: (store) => addEntry(store, { title: 'Fixed the bike', date: '2001-02-03' }),
  });

it('invites the user to tell their day when there are no records', async () => {
  await renderScreen(TimelineScreen);

  expect(await screen.findByText('Tell the app about your day')).toBeOnTheScreen();
});

it('says so when a filter matches nothing', async () => {
  await renderWithEntry();

  fireEvent.press(await screen.findByRole('button', { name: 'Meal' }));

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

it("offers a screen reader the swipe's delete action", async () => {
  await renderWithEntry();

  fireEvent(await screen.findByRole('button', { name: /^Fixed the bike/ }), 'accessibilityAction');

  expect(await screen.findByText('Tell the app about your day')).toBeOnTheScreen();
});
