import type { UseMutationResult } from '@tanstack/react-query';
import { useMutation } from '@tanstack/react-query';

import { useUserData } from '@/hooks/use-user-data';
import { playHaptic } from '@/lib/haptics';
import { translateError } from '@/lib/i18n/translate-error';
import { RecordWriter } from '@/lib/sync/record-writer';

import { useToast } from './toast';

interface RecordWriteOptions<Input, Result> {
  write: (writer: RecordWriter, input: Input) => Promise<Result>;
  /** Shown in a toast after the commit. */
  successMessage?: string;
  onSuccess?: (result: Result) => void;
}

/** Runs a local write in one transaction. A failure shows a toast and leaves the screen as it is. */
export function useRecordWrite<Input = void, Result = unknown>({
  write,
  successMessage,
  onSuccess,
}: RecordWriteOptions<Input, Result>): UseMutationResult<Result, Error, Input> {
  const { recordStore } = useUserData();
  const showToast = useToast();

  return useMutation({
    mutationFn: (input: Input) => recordStore.write((writer) => write(writer, input)),
    onSuccess(result) {
      if (successMessage) {
        playHaptic('success');
        showToast({ message: successMessage });
      }
      onSuccess?.(result);
    },
    onError(error) {
      playHaptic('error');
      showToast({ variant: 'error', message: translateError(error) });
    },
  });
}
