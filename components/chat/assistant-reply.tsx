import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { useToast } from '@/components/ui/toast';
import { spacing } from '@/constants/theme';
import { useUserData } from '@/hooks/use-user-data';
import type { ChatMessage } from '@/lib/chat/chat-messages';
import { undoMessage } from '@/lib/chat/send-message';
import { translateError } from '@/lib/i18n/translate-error';

import { AnswerCard } from './answer-card';
import { DuplicateNotice } from './duplicate-notice';
import { ReplyChips } from './reply-chips';

function UndoButton({ messageId }: { messageId: string }): ReactElement {
  const { t } = useTranslation();
  const userData = useUserData();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => undoMessage(userData, messageId),
    onError: (error) => showToast({ variant: 'error', message: translateError(error) }),
  });

  return (
    <Button
      label={t('actions.undo')}
      icon="undo"
      variant="tonal"
      size="small"
      loading={isPending}
      onPress={() => mutate()}
      style={styles.undo}
    />
  );
}

export function AssistantReply({ message }: { message: ChatMessage }): ReactElement {
  const { id, text, records, details } = message;
  const answerCards = details?.answerCards ?? [];
  const duplicateRecords = records.filter(({ row }) =>
    details?.duplicateRecordIds.includes(row.id),
  );

  return (
    <View style={styles.reply}>
      {answerCards.length === 0 && (
        <View style={styles.line}>
          <Logo size={22} />
          <Text selectable style={styles.text}>
            {text}
          </Text>
        </View>
      )}
      <ReplyChips records={records} memoryNotes={details?.savedMemoryNotes ?? []} />
      {duplicateRecords.map((record) => (
        <DuplicateNotice key={record.row.id} record={record} />
      ))}
      {answerCards.map((card, index) => (
        <AnswerCard key={index} card={card} text={index === 0 ? text : undefined} />
      ))}
      {details?.undoStatus === 'available' && <UndoButton messageId={id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { gap: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
  undo: { alignSelf: 'flex-start' },
});
