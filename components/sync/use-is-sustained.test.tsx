import { act, renderHook } from '@testing-library/react-native';

import { useIsSustained } from './use-is-sustained';

const DELAY_MS = 1000;

function renderSustained() {
  return renderHook((condition: boolean) => useIsSustained(condition, DELAY_MS), {
    initialProps: true,
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('is true once the condition has held for the delay', () => {
  const { result } = renderSustained();

  act(() => jest.advanceTimersByTime(DELAY_MS));

  expect(result.current).toBe(true);
});

it('restarts the delay after an interruption', () => {
  const { result, rerender } = renderSustained();
  act(() => jest.advanceTimersByTime(DELAY_MS));

  rerender(false);
  rerender(true);

  expect(result.current).toBe(false);
});
