import { onTestFinished, vi } from 'vitest';

/** Collects, and keeps off the terminal, the lines that the server writes during this test. */
export function captureLogLines() {
  const lines: string[] = [];

  for (const stream of [process.stdout, process.stderr]) {
    const spy = vi.spyOn(stream, 'write').mockImplementation((line) => {
      lines.push(String(line));
      return true;
    });
    onTestFinished(() => spy.mockRestore());
  }

  return lines;
}
