import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { SyncBanner } from '@/components/sync/sync-banner';
import { ErrorState } from '@/components/ui/error-state';
import { IconButton } from '@/components/ui/icon-button';
import { Logo } from '@/components/ui/logo';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/tab-header';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useLocalPages } from '@/hooks/use-local-pages';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useLocalValue } from '@/hooks/use-local-value';
import { useServerAccount } from '@/hooks/use-server-account';
import { useSettings } from '@/hooks/use-settings';
import { buildChatItems } from '@/lib/chat/chat-items';
import { listMessagePage, listUnsentMessages, type ChatMessage } from '@/lib/chat/chat-messages';
import { draftValue } from '@/lib/chat/draft';
import { getPreviousMessageId } from '@/lib/chat/previous-message';
import { getDeviceTimeZone } from '@/lib/dates/local-time';
import { countUsesLeft } from '@/lib/subscription/quota';

import { ChatComposer, type ComposerHandle } from './chat-composer';
import { ChatWelcome } from './chat-welcome';
import { ConversationSkeleton } from './conversation-skeleton';
import { EveningCard } from './evening-card';
import { MessageList } from './message-list';
import { UpgradePrompt } from './upgrade-prompt';
import { useEveningPrompt } from './use-evening-prompt';
import { useMessageSender } from './use-message-sender';

/** The count of questions left shows once it is below this. */
const LOW_QUESTION_COUNT = 10;

export function ChatScreen(): ReactElement {
  const { t } = useTranslation(['chat', 'common', 'memory']);
  const navigation = useNavigation();
  const { timeZone } = useSettings();
  const { data: account } = useServerAccount();
  const composerRef = useRef<ComposerHandle>(null);
  const [initialDraft] = useLocalValue(draftValue);
  const [isUpgradePromptDismissed, setIsUpgradePromptDismissed] = useState(false);
  const eveningPrompt = useEveningPrompt();

  const storedMessages = useLocalPages<ChatMessage>(['chat', 'messages'], listMessagePage);
  const { data: unsentMessages } = useLocalQuery(['chat', 'unsent'], listUnsentMessages);
  const items = useMemo(
    () =>
      storedMessages.rows &&
      unsentMessages &&
      buildChatItems(storedMessages.rows, unsentMessages, timeZone),
    [storedMessages.rows, timeZone, unsentMessages],
  );
  const { send, attempts } = useMessageSender(({ reply }) => {
    AccessibilityInfo.announceForAccessibility(reply.text);
    if (reply.details.isQuotaExceeded) {
      setIsUpgradePromptDismissed(false);
    }
  });

  const questionsLeft = account ? countUsesLeft(account.usage, 'question', new Date()) : Infinity;
  const showsUpgradePrompt = questionsLeft === 0 && !isUpgradePromptDismissed;

  function sendText(text: string): void {
    const lastSentId = attempts.findLast(({ error }) => error === null)?.messageId;
    send({
      id: randomUUID(),
      text,
      sentAt: new Date().toISOString(),
      timeZone: getDeviceTimeZone(),
      previousMessageId: getPreviousMessageId(items ?? [], lastSentId),
    });
  }

  function fillComposer(text: string): void {
    if (showsUpgradePrompt) {
      setIsUpgradePromptDismissed(true);
    }
    composerRef.current?.appendText(text);
  }

  function renderConversation(): ReactElement {
    if (!items) {
      return storedMessages.error ? (
        <ErrorState onRetry={storedMessages.refetch} />
      ) : (
        <ConversationSkeleton />
      );
    }
    const eveningCard = eveningPrompt && (
      <EveningCard {...eveningPrompt} onMoodSaved={() => fillComposer('')} />
    );
    if (items.length === 0) {
      return <ChatWelcome eveningCard={eveningCard} onSelectExample={fillComposer} />;
    }
    return (
      <MessageList
        items={items}
        attempts={attempts}
        eveningCard={eveningCard}
        onLoadOlder={storedMessages.loadMore}
        onRetry={send}
        onEdit={fillComposer}
      />
    );
  }

  return (
    <Screen>
      <TabHeader
        title={t('common:appName')}
        leading={<Logo />}
        actions={
          <IconButton
            icon="psychology"
            label={t('memory:title')}
            onPress={() => navigation.navigate('Memory')}
          />
        }
      />
      <SyncBanner />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>{renderConversation()}</View>
        <View style={styles.composer}>
          {questionsLeft < LOW_QUESTION_COUNT && !showsUpgradePrompt && (
            <Text variant="label" tone="secondary" align="center">
              {t('quota.left', { count: questionsLeft })}
            </Text>
          )}
          {initialDraft !== undefined && (
            <ChatComposer
              ref={composerRef}
              initialDraft={initialDraft}
              replacement={
                account && showsUpgradePrompt ? (
                  <UpgradePrompt
                    account={account}
                    onKeepLogging={() => setIsUpgradePromptDismissed(true)}
                  />
                ) : null
              }
              onSend={sendText}
            />
          )}
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  composer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
