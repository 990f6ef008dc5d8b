import { MINUTE_MS } from '../common/time.js';

/** A value as each format writes it: text for CSV, and a typed, formatted cell for XLSX. */
export type ExportCell =
  | string
  | number
  | null
  | { value: number; format: string; text: string }
  | { value: Date; format: string; text: string };

export function buildAmountCell(cents: number | null | undefined): ExportCell {
  if (cents === null || cents === undefined) {
    return null;
  }

  const pesos = cents / 100;

  return { value: pesos, format: '"$"#,##0.00', text: pesos.toFixed(2) };
}

export function buildDateCell(isoDate: string | null): ExportCell {
  return isoDate && { value: new Date(isoDate), format: 'dd/mm/yyyy', text: isoDate };
}

/** A spreadsheet has no time zones, so the cell's UTC fields hold the collector's local time. */
export function buildLocalTimeCell(instant: string, utcOffsetMinutes: number): ExportCell {
  const value = new Date(Date.parse(instant) + utcOffsetMinutes * MINUTE_MS);
  const text = value.toISOString().slice(0, 19).replace('T', ' ');

  return { value, format: 'dd/mm/yyyy hh:mm', text };
}
