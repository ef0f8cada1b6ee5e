import Papa from 'papaparse';

/** Without it, Excel reads UTF-8 as a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa's default pattern misses a formula that spans several lines. */
const FORMULA_START = /^[=+\-@\t\r]/;

/** A string that a spreadsheet would run is escaped. A number is written as it is. */
export type CsvCell = string | number | null | undefined;

export function formatCsv(header: string[], rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_START });
}
