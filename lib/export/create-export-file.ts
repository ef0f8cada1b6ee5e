import type { Database } from '@/lib/database/local-database';
import type { TextFile } from '@/lib/services/files';

import { exportEntriesCsv, exportTransactionsCsv } from './export-csv';
import { exportJson } from './export-json';

const EXPORT_FORMATS = {
  transactions: { extension: 'csv', mimeType: 'text/csv', createContent: exportTransactionsCsv },
  entries: { extension: 'csv', mimeType: 'text/csv', createContent: exportEntriesCsv },
  everything: { extension: 'json', mimeType: 'application/json', createContent: exportJson },
};

export type ExportKind = keyof typeof EXPORT_FORMATS;

export async function createExportFile(
  database: Database,
  kind: ExportKind,
  { email, today }: { email: string; today: string },
): Promise<TextFile> {
  const { extension, mimeType, createContent } = EXPORT_FORMATS[kind];
  return {
    name: `deftera-${kind}-${today}.${extension}`,
    mimeType,
    content: await createContent(database, email),
  };
}
