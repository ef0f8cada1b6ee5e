import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { MessageBubble } from '@/components/ui/message-bubble';
import { Text } from '@/components/ui/text';
import { VirtualList, type VirtualListRef } from '@/components/ui/virtual-list';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-local-clock';
import { useLocale } from '@/hooks/use-locale';
import type { ChatItem } from '@/lib/chat/chat-items';
import type { UnsentMessage } from '@/lib/database/schema';
import { getRelativeDayName } from '@/lib/dates/day-names';
import { formatShortDate } from '@/lib/dates/format-date';

import { AssistantReply } from './assistant-reply';
import { UnsentBubble } from './unsent-bubble';
import type { SendAttempt } from './use-message-sender';

const NEAR_END_DISTANCE = 160;

interface MessageListProps {
  items: ChatItem[];
  attempts: readonly SendAttempt[];
  eveningCard: ReactElement | null;
  onLoadOlder: () => void;
  onRetry: (message: UnsentMessage) => void;
  onEdit: (text: string) => void;
}

function DateLabel({ date }: { date: string }): ReactElement {
  const locale = useLocale();
  const today = useToday();

  return (
    <Text variant="label" weight="medium" tone="secondary" align="center">
      {getRelativeDayName(date, today) ?? formatShortDate(date, locale, today)}
    </Text>
  );
}

export function MessageList({
  items,
  attempts,
  eveningCard,
  onLoadOlder,
  onRetry,
  onEdit,
}: MessageListProps): ReactElement {
  const listRef = useRef<VirtualListRef<ChatItem>>(null);
  const isNearEndRef = useRef(true);
  const lastItemId = items.at(-1)?.id;

  useEffect(() => {
    listRef.current?.scrollToEnd({ animated: false });
  }, [lastItemId]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      listRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  function trackScrollPosition({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    isNearEndRef.current = distanceToEnd < NEAR_END_DISTANCE;
  }

  /** A banner or a taller composer shrinks the list, which would hide the latest message. */
  function keepEndVisible(): void {
    if (isNearEndRef.current) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }

  function renderItem(item: ChatItem): ReactElement {
    switch (item.type) {
      case 'date':
        return <DateLabel date={item.date} />;
      case 'user':
        return <MessageBubble text={item.message.text} />;
      case 'assistant':
        return <AssistantReply message={item.message} />;
      case 'unsent': {
        const lastAttempt = attempts.findLast(({ messageId }) => messageId === item.id);
        return (
          <UnsentBubble
            message={item.message}
            lastAttempt={lastAttempt}
            onRetry={onRetry}
            onEdit={onEdit}
          />
        );
      }
    }
  }

  return (
    <View style={styles.container} onLayout={keepEndVisible}>
      <VirtualList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.type}
        renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        ListFooterComponent={eveningCard && <View style={styles.item}>{eveningCard}</View>}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: 0.2,
        }}
        onScroll={({ nativeEvent }) => trackScrollPosition(nativeEvent)}
        onStartReached={onLoadOlder}
        onStartReachedThreshold={1}
        keyboardDismissMode="interactive"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  item: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
