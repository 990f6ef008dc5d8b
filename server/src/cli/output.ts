import { clearLine, cursorTo } from 'node:readline';
import type { CliContext } from './cli-context.js';

export function printLine(context: CliContext, line: string): void {
  context.stdout.write(`${line}\n`);
}

export function printTable(context: CliContext, header: string[], rows: string[][]): void {
  const columnWidths = header.map((title, index) =>
    Math.max(title.length, ...rows.map((row) => row[index]?.length ?? 0)),
  );

  for (const row of [header, ...rows]) {
    const paddedCells = row.map((cell, index) => cell.padEnd(columnWidths[index] ?? 0));
    printLine(context, paddedCells.join('  ').trimEnd());
  }
}

/** Shows a status line while `work` runs, only when stderr is a terminal. */
export async function withProgress<Result>(
  { stderr }: CliContext,
  initialStatus: string,
  work: (onProgress: (status: string) => void) => Promise<Result>,
): Promise<Result> {
  function showStatus(status: string): void {
    if (!stderr.isTTY) {
      return;
    }

    clearLine(stderr, 0);
    cursorTo(stderr, 0);
    stderr.write(status);
  }

  showStatus(initialStatus);
  try {
    return await work(showStatus);
  } finally {
    showStatus('');
  }
}
