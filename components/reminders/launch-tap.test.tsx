import { NavigationIndependentTree } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { RootNavigator } from '@/app/root-navigator';
import type { NoticeTarget } from '@/lib/services/push';
import { flushTimers, renderScreen } from '@/test/render-screen';
import { createTestPush } from '@/test/test-push';

function App() {
  return (
    <NavigationIndependentTree>
      <RootNavigator />
    </NavigationIndependentTree>
  );
}

async function launchWithTap(target: NoticeTarget) {
  const push = createTestPush();
  push.launchTarget = target;
  await renderScreen(App, { services: { push } });
  await flushTimers();
}

it('opens a pushed screen for the tap that launched the app', async () => {
  await launchWithTap({ screen: 'goal', goalId: 'deleted' });

  expect(await screen.findByText('This goal is gone')).toBeOnTheScreen();
});

it('opens a nested tab for the tap that launched the app', async () => {
  await launchWithTap({ screen: 'budget' });

  expect(await screen.findByRole('tab', { name: 'Budget' })).toBeSelected();
});
