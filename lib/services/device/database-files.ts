import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles } from '@/lib/database/sqlite-driver';

export const deviceDatabaseFiles: DatabaseFiles = {
  async open(fileName) {
    const connection = await openDatabaseAsync(fileName, { useNewConnection: true });
    return {
      async execute(sql, parameters) {
        const statement = await connection.prepareAsync(sql);
        try {
          const result =
            await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => connection.closeAsync(),
    };
  },
  delete: (fileName) => deleteDatabaseAsync(fileName),
};
