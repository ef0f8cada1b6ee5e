import { ApiError } from '../../common/api-error.js';

export interface OcrPoolOptions {
  concurrency: number;
  maxQueueLength: number;
  /** Covers the wait in the queue and the task together. */
  timeoutMs: number;
  /** An engine holds several hundred megabytes, so it is terminated after this time unused. */
  idleTimeoutMs: number;
}

interface Terminable {
  terminate(): Promise<void>;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason), { once: true });
  });
}

/** Assigns each engine to one task at a time, behind a bounded queue. */
export class OcrPool<Engine extends Terminable> {
  private readonly idleEngines = new Map<Engine, NodeJS.Timeout>();
  private readonly queue = new Set<() => void>();
  private runningCount = 0;
  private isClosed = false;

  constructor(
    private readonly createEngine: () => Engine,
    private readonly options: OcrPoolOptions,
  ) {}

  async runTask<Result>(task: (engine: Engine) => Promise<Result>): Promise<Result> {
    const { timeoutMs } = this.options;
    const controller = new AbortController();
    const timer = setTimeout(() => {
      controller.abort(new ApiError('import_timeout', `OCR exceeded ${timeoutMs} ms`));
    }, timeoutMs);
    try {
      await this.acquireSlot(controller.signal);
      return await this.runInSlot(task, controller.signal);
    } finally {
      clearTimeout(timer);
    }
  }

  /** Terminates idle engines now, and busy ones when their task ends. */
  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.all([...this.idleEngines.keys()].map((engine) => this.terminateEngine(engine)));
  }

  private async acquireSlot(signal: AbortSignal): Promise<void> {
    const { concurrency, maxQueueLength } = this.options;
    if (this.runningCount < concurrency) {
      this.runningCount++;
      return;
    }
    if (this.queue.size >= maxQueueLength) {
      throw new ApiError('import_busy', `OCR queue holds ${maxQueueLength} images`);
    }
    await new Promise<void>((resolve, reject) => {
      this.queue.add(resolve);
      signal.addEventListener('abort', () => {
        this.queue.delete(resolve);
        reject(signal.reason);
      });
    });
  }

  private releaseSlot(): void {
    const [startNextTask] = this.queue;
    if (startNextTask) {
      this.queue.delete(startNextTask);
      startNextTask();
    } else {
      this.runningCount--;
    }
  }

  private async runInSlot<Result>(
    task: (engine: Engine) => Promise<Result>,
    signal: AbortSignal,
  ): Promise<Result> {
    const engine = this.takeEngine();
    try {
      const result = await Promise.race([task(engine), rejectOnAbort(signal)]);
      await this.returnEngine(engine);
      return result;
    } catch (error) {
      // After a timeout or a failure, the engine may still be working or be corrupt.
      await this.terminateEngine(engine);
      throw error;
    } finally {
      this.releaseSlot();
    }
  }

  private takeEngine(): Engine {
    const [engine = this.createEngine()] = this.idleEngines.keys();
    this.removeIdleEngine(engine);
    return engine;
  }

  private async returnEngine(engine: Engine): Promise<void> {
    if (this.isClosed) {
      await engine.terminate();
      return;
    }
    const timer = setTimeout(() => void this.terminateEngine(engine), this.options.idleTimeoutMs);
    this.idleEngines.set(engine, timer);
  }

  private terminateEngine(engine: Engine): Promise<void> {
    this.removeIdleEngine(engine);
    return engine.terminate();
  }

  private removeIdleEngine(engine: Engine): void {
    clearTimeout(this.idleEngines.get(engine));
    this.idleEngines.delete(engine);
  }
}
