import { useMutation, useMutationState } from '@tanstack/react-query';

import { useUserData } from '@/hooks/use-user-data';
import { keepUnsentMessage, sendMessage, type MessageResponse } from '@/lib/chat/send-message';
import type { UnsentMessage } from '@/lib/database/schema';
import { playHaptic } from '@/lib/haptics';

const MUTATION_KEY = ['sendMessage'];

export interface SendAttempt {
  messageId: string;
  isPending: boolean;
  error: Error | null;
}

interface MessageSender {
  send: (message: UnsentMessage) => void;
  /** Oldest first. A message that failed before the app was restarted has none. */
  attempts: SendAttempt[];
}

export function useMessageSender(onReply: (response: MessageResponse) => void): MessageSender {
  const userData = useUserData();
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    // One at a time, since a correction refers to the message before it.
    scope: { id: 'chat' },
    onMutate: (message: UnsentMessage) => keepUnsentMessage(userData.database, message),
    mutationFn: (message: UnsentMessage) => sendMessage(userData, message),
    async onSuccess(response) {
      playHaptic('success');
      onReply(response);
      void userData.queryClient.invalidateQueries({ queryKey: ['server'] });
      // The message stays pending until the list holds its reply.
      await userData.queryClient.refetchQueries(
        { queryKey: ['records', 'chat'] },
        { cancelRefetch: false },
      );
    },
    onError: () => playHaptic('error'),
  });
  const attempts = useMutationState({
    filters: { mutationKey: MUTATION_KEY },
    select: ({ state }) => ({
      messageId: (state.variables as UnsentMessage).id,
      isPending: state.status === 'pending',
      error: state.error,
    }),
  });
  return { send: mutate, attempts };
}
