import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { OcrPool } from './ocr-pool.js';

const OPTIONS = { concurrency: 1, maxQueueLength: 1, timeoutMs: 1000, idleTimeoutMs: 5000 };

class FakeEngine {
  isTerminated = false;

  async terminate(): Promise<void> {
    this.isTerminated = true;
  }
}

let pool: OcrPool<FakeEngine>;

function acquireEngine(): Promise<FakeEngine> {
  return pool.runTask(async (engine) => engine);
}

/** Resolves to the task's error, if it has one. */
function startTask(durationMs: number): Promise<unknown> {
  return pool
    .runTask(() => new Promise((resolve) => setTimeout(resolve, durationMs)))
    .catch((error: unknown) => error);
}

beforeEach(() => {
  vi.useFakeTimers();
  pool = new OcrPool(() => new FakeEngine(), OPTIONS);
});
afterEach(() => {
  vi.useRealTimers();
});

describe('OcrPool', () => {
  it('reuses an idle engine', async () => {
    expect(await acquireEngine()).toBe(await acquireEngine());
  });

  it('starts a queued task only when the running one ends', async () => {
    const queuedTask = vi.fn<() => Promise<void>>().mockResolvedValue();
    void startTask(500);
    void pool.runTask(queuedTask);

    await vi.advanceTimersByTimeAsync(499);
    expect(queuedTask).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(queuedTask).toHaveBeenCalledOnce();
  });

  it('refuses a task when the queue is full', async () => {
    void startTask(500);
    void startTask(500);

    await expect(acquireEngine()).rejects.toMatchObject({ code: 'import_busy' });
  });

  it('fails a task that exceeds the timeout and terminates its engine', async () => {
    const engine = await acquireEngine();
    const outcome = startTask(2000);

    await vi.advanceTimersByTimeAsync(OPTIONS.timeoutMs);

    expect(await outcome).toMatchObject({ code: 'import_timeout' });
    expect(engine.isTerminated).toBe(true);
  });

  it('serves the next task after a running and a queued one time out', async () => {
    void startTask(2000);
    void startTask(2000);
    await vi.advanceTimersByTimeAsync(OPTIONS.timeoutMs);

    expect(await acquireEngine()).toMatchObject({ isTerminated: false });
  });

  it('terminates an engine after the idle timeout', async () => {
    const engine = await acquireEngine();

    await vi.advanceTimersByTimeAsync(OPTIONS.idleTimeoutMs);

    expect(engine.isTerminated).toBe(true);
  });

  it('terminates idle engines when it closes', async () => {
    const engine = await acquireEngine();

    await pool.close();

    expect(engine.isTerminated).toBe(true);
  });
});
