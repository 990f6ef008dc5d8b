import { colors } from '@/constants/colors';

/** Uses lines and no fills, because printers drop backgrounds. */
export const DOCUMENT_STYLES = `
  @page { size: letter; margin: 0.5in; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body {
    color: ${colors.text};
    font: 10pt/1.35 'Helvetica Neue', Roboto, Arial, sans-serif;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
  }
  h1 { font-size: 21pt; letter-spacing: -0.4pt; line-height: 1.2; }
  h2 { margin-bottom: 5pt; font-size: 8pt; letter-spacing: 0.7pt; text-transform: uppercase; }
  h3 { font-size: 12pt; }
  section, footer { margin-top: 14pt; }
  .terms, .closing, tr { break-inside: avoid; }
  dt, th, .secondary { color: ${colors.textSecondary}; font-size: 8.5pt; font-weight: normal; }
  dd { font-weight: bold; }
  ol { padding-left: 14pt; }
  li + li { margin-top: 2pt; }

  header {
    display: flex;
    align-items: flex-end;
    justify-content: space-between;
    padding-bottom: 8pt;
    border-bottom: 1.5pt solid;
  }
  .reference { margin-left: 18pt; text-align: right; white-space: nowrap; }
  .parties { display: grid; grid-template-columns: repeat(3, 1fr); gap: 7pt 14pt; }

  .terms { padding: 9pt 12pt; border: 1pt solid; border-radius: 8pt; }
  .figures { display: flex; flex-wrap: wrap; }
  .figures div { flex-grow: 1; margin: 6pt 10pt 0 0; }
  .figures dd { font-size: 12pt; }

  .schedule { display: flex; align-items: flex-start; }
  table { flex: 1; border-collapse: collapse; font-size: 9pt; white-space: nowrap; }
  table + table { margin-left: 24pt; }
  th, td { padding: 1.5pt 0; border-bottom: 0.5pt solid ${colors.border}; text-align: left; }
  .amount { text-align: right; }
  td.amount { font-weight: bold; }

  .signatures { display: grid; grid-template-columns: 1fr 1fr; gap: 36pt; text-align: center; }
  .signature {
    display: flex;
    align-items: flex-end;
    justify-content: center;
    height: 76pt;
    margin-bottom: 4pt;
    border-bottom: 0.75pt solid;
  }
  svg { width: 150pt; height: 75pt; }
  path { fill: none; stroke: currentColor; stroke-width: 8; stroke-linecap: round; stroke-linejoin: round; }
  footer { text-align: center; }
  footer span { margin: 0 6pt; }
`;
