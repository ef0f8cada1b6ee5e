import type { LoggerService } from '@nestjs/common';

/** Keeps every log line in `output`. */
export class RecordingLogger implements LoggerService {
  output = '';

  log(...parts: unknown[]): void {
    this.output += `${JSON.stringify(parts)}\n`;
  }

  warn(...parts: unknown[]): void {
    this.log(...parts);
  }

  error(...parts: unknown[]): void {
    this.log(...parts);
  }
}
