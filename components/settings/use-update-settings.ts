import { useRecordWrite } from '@/components/ui/use-record-write';
import { useSettings } from '@/hooks/use-settings';
import type { NewRow } from '@/lib/database/synced-tables';

type SettingsEdits = Partial<NewRow<'settings'>>;

export function useUpdateSettings(): (edits: SettingsEdits) => void {
  const { id } = useSettings();
  return useRecordWrite({
    write: (writer, edits: SettingsEdits) => writer.update('settings', id, edits),
  }).mutate;
}
