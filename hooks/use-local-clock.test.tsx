import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useToday } from './use-local-clock';

it('changes the date on resume after midnight', () => {
  jest.setSystemTime(new Date('2027-01-13T23:50:00Z'));
  const { result } = renderHook(useToday);
  const [, notifyAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  jest.setSystemTime(new Date('2027-01-14T07:00:00Z'));

  act(() => notifyAppState('active'));

  expect(result.current).toBe('2027-01-14');
});
