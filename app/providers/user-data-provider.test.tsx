import { act } from '@testing-library/react-native';

import { flushTimers, renderScreen } from '@/test/render-screen';

it('keeps exported files during the session', async () => {
  const { services } = await renderScreen(() => null);

  expect(services.files.deleteSharedFiles).not.toHaveBeenCalled();
});

it('deletes exported files when the session ends', async () => {
  const { services, sessionStore } = await renderScreen(() => null);

  await act(() => sessionStore.endSession('account_deleted'));
  await flushTimers();

  expect(services.files.deleteSharedFiles).toHaveBeenCalledTimes(1);
});
