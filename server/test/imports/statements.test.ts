import { beforeEach, describe, expect, it } from 'vitest';
import { statementLines } from '../../src/database/schema/index.js';
import { createFactories } from '../support/factories.js';
import { setUpImports } from './import-support.js';

const { db, importRows } = await setUpImports();
const { createCredit, createStatementLine } = createFactories(db);

const LINE_ROW = {
  numero_credito: 'A',
  fecha: '2026-02-05',
  concepto: 'Intereses',
  cargo: '850.75',
  abono: '',
  saldo: '31850.75',
};

function selectLines() {
  const { creditId, date, lineNumber } = statementLines;

  return db.select().from(statementLines).orderBy(creditId, date, lineNumber);
}

async function selectConcepts() {
  return (await selectLines()).map((line) => line.concept);
}

beforeEach(async () => {
  await createCredit({ id: 'A' });
});

describe('import statements', () => {
  it('stores a line, with an empty payment as zero', async () => {
    await importRows('statements', [LINE_ROW]);

    expect(await selectLines()).toMatchObject([
      { date: '2026-02-05', chargeCents: 85_075, paymentCents: 0, runningBalanceCents: 3_185_075 },
    ]);
  });

  it("keeps the file's order within a date, and identical lines", async () => {
    await importRows('statements', [{ ...LINE_ROW, concepto: 'Seguro' }, LINE_ROW, LINE_ROW]);

    expect(await selectConcepts()).toEqual(['Seguro', 'Intereses', 'Intereses']);
  });

  it('changes nothing when the file is repeated', async () => {
    await importRows('statements', [LINE_ROW, LINE_ROW]);
    const firstResult = await selectLines();

    await importRows('statements', [LINE_ROW, LINE_ROW]);

    expect(await selectLines()).toEqual(firstResult);
  });

  it('replaces only the lines within the dates that the file covers', async () => {
    await createStatementLine({ id: 'A' }, { date: '2026-01-31', concept: 'Earlier' });
    await createStatementLine({ id: 'A' }, { date: '2026-02-10', concept: 'Replaced' });
    await createStatementLine({ id: 'A' }, { date: '2026-03-01', concept: 'Later' });

    await importRows('statements', [
      { ...LINE_ROW, fecha: '2026-02-01', concepto: 'First' },
      { ...LINE_ROW, fecha: '2026-02-28', concepto: 'Last' },
    ]);

    expect(await selectConcepts()).toEqual(['Earlier', 'First', 'Last', 'Later']);
  });

  it('keeps the lines of a credit that the file lacks', async () => {
    const otherCredit = await createCredit({ id: 'B' });
    await createStatementLine(otherCredit, { date: LINE_ROW.fecha, concept: 'Other credit' });

    await importRows('statements', [LINE_ROW]);

    expect(await selectConcepts()).toEqual(['Intereses', 'Other credit']);
  });

  it.each(['05/03/2026', '5/03/2026', '5/3/2026'])('reads %s day first', async (text) => {
    await importRows('statements', [{ ...LINE_ROW, fecha: text }]);

    expect(await selectLines()).toMatchObject([{ date: '2026-03-05' }]);
  });

  it('says how it read 5/3/2026 when no date rules out month first', async () => {
    const { stdout } = await importRows('statements', [{ ...LINE_ROW, fecha: '5/3/2026' }]);

    expect(stdout).toContain('Dates were read day first: "5/3/2026" is 2026-03-05.');
  });

  it('does not mention the date order when 25/3/2026 rules out month first', async () => {
    const { stdout } = await importRows('statements', [
      { ...LINE_ROW, fecha: '5/3/2026' },
      { ...LINE_ROW, fecha: '25/3/2026' },
    ]);

    expect(stdout).toBe('Imported statement lines: 2 created, 0 updated, 0 unchanged.\n');
  });

  it('refuses an unknown credit', async () => {
    const { stderr } = await importRows('statements', [{ ...LINE_ROW, numero_credito: 'Z' }]);

    expect(stderr).toContain('Row 2, column numero_credito: "Z" is not a known credit');
  });
});
