import { writeFile } from 'node:fs/promises';
import writeExcelFile, { type Row } from 'write-excel-file/node';
import type { ClientSummary } from './client-summaries.js';
import { buildAmountCell, buildDateCell } from './export-cell.js';
import type { ExportFilter } from './export-filter.js';
import { PROCEDURE_COLUMNS } from './procedure-columns.js';
import type { ProcedureRecord } from './procedure-records.js';

const MAX_SHEET_NAME_LENGTH = 31;
const FORBIDDEN_SHEET_NAME_CHARACTERS = /[[\]/\\:*?']/g;
const FILTER_BUTTON_WIDTH = 4;
const HEADER_STYLE = { fontWeight: 'bold', backgroundColor: '#ECEAE4' } as const;

interface Report {
  filter: ExportFilter;
  records: ProcedureRecord[];
  summaries: ClientSummary[];
}

function buildProcedureSheet(records: ProcedureRecord[]) {
  const header = PROCEDURE_COLUMNS.map((column) => ({ value: column.header, ...HEADER_STYLE }));
  const rows = records.map((record) => PROCEDURE_COLUMNS.map((column) => column.getCell(record)));

  return {
    sheet: 'Gestiones',
    data: [header, ...rows],
    columns: PROCEDURE_COLUMNS.map((column) => ({
      width: column.width ?? column.header.length + FILTER_BUTTON_WIDTH,
    })),
    stickyRowsCount: 1,
    autoFilter: {
      from: { row: 1, column: 1 },
      to: { row: rows.length + 1, column: header.length },
    },
  };
}

/** The number keeps two names distinct after they are cut to Excel's limit. */
function buildSheetName(clientName: string, index: number): string {
  return `${index + 1}. ${clientName.replace(FORBIDDEN_SHEET_NAME_CHARACTERS, ' ')}`
    .slice(0, MAX_SHEET_NAME_LENGTH)
    .trimEnd();
}

function buildSummaryRows(summary: ClientSummary, filter: ExportFilter): Row[] {
  const { visitedCount, contactedCount } = summary;
  const contactRate = { value: contactedCount / visitedCount, format: '0.0%' };

  return [
    ['Cliente', summary.clientName].map((value) => ({ value, ...HEADER_STYLE })),
    ['Desde', buildDateCell(filter.fromDate)],
    ['Hasta', buildDateCell(filter.toDate)],
    ['Visitas asignadas', summary.assignedCount],
    ['Visitas realizadas', visitedCount],
    ['Visitas con contacto', contactedCount],
    ['Tasa de contacto', visitedCount > 0 ? contactRate : null],
    ['Monto prometido', buildAmountCell(summary.promisedCents)],
    ['Ofertas aceptadas', summary.acceptedOfferCount],
  ];
}

export async function writeWorkbook(filePath: string, { filter, records, summaries }: Report) {
  const summarySheets = summaries.map((summary, index) => ({
    sheet: buildSheetName(summary.clientName, index),
    data: buildSummaryRows(summary, filter),
    columns: [{ width: 24 }, { width: 32 }],
  }));

  const workbook = writeExcelFile([buildProcedureSheet(records), ...summarySheets]);

  await writeFile(filePath, await workbook.toBuffer());
}
