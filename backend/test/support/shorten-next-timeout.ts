import { onTestFinished, vi } from 'vitest';

/** Makes the next `AbortSignal.timeout` fire early. A call that sets no timeout still hangs. */
export function shortenNextTimeout(): void {
  const signal = AbortSignal.timeout(200);
  const spy = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(signal);
  onTestFinished(() => spy.mockRestore());
}
