import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Logo } from '@/components/ui/logo';
import { MessageBubble } from '@/components/ui/message-bubble';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { useUserData } from '@/hooks/use-user-data';
import { getErrorCode } from '@/lib/api/api-error';
import { removeUnsentMessage } from '@/lib/chat/send-message';
import type { UnsentMessage } from '@/lib/database/schema';
import { translateError } from '@/lib/i18n/translate-error';

import type { SendAttempt } from './use-message-sender';

interface UnsentBubbleProps {
  message: UnsentMessage;
  lastAttempt: SendAttempt | undefined;
  onRetry: (message: UnsentMessage) => void;
  /** Receives the text of a failed message that the user takes back to edit. */
  onEdit: (text: string) => void;
}

export function UnsentBubble({
  message,
  lastAttempt,
  onRetry,
  onEdit,
}: UnsentBubbleProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { database } = useUserData();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const error = lastAttempt?.error;

  function withdrawMessage(action: 'edit' | 'delete'): void {
    if (action === 'edit') {
      onEdit(message.text);
    }
    void removeUnsentMessage(database, message.id);
  }

  if (lastAttempt?.isPending) {
    return (
      <View style={styles.pending}>
        <MessageBubble text={message.text} />
        <View accessible role="progressbar" aria-label={t('pending')} style={styles.pendingReply}>
          <Logo size={22} />
          <Skeleton width={140} />
        </View>
      </View>
    );
  }
  return (
    <View>
      <Touchable
        label={message.text}
        accessibilityHint={t('failed.menuHint')}
        onPress={() => setIsMenuOpen(true)}
        style={styles.message}
      >
        <MessageBubble text={message.text} hasFailed />
      </Touchable>
      <Touchable
        label={`${t('failed.status')} – ${t('common:actions.retry')}`}
        onPress={() => onRetry(message)}
        style={styles.retry}
      >
        <Icon name="error-outline" size={16} tone="danger" />
        <Text variant="small" tone="danger">
          {`${t('failed.status')} – `}
          <Text variant="small" tone="danger" weight="semibold" style={styles.retryLabel}>
            {t('common:actions.retry')}
          </Text>
        </Text>
      </Touchable>
      {error && getErrorCode(error) !== 'network_error' ? (
        <Text variant="label" tone="secondary" align="right">
          {translateError(error)}
        </Text>
      ) : null}
      <OptionSheet
        visible={isMenuOpen}
        variant="actions"
        title={t('failed.status')}
        options={[
          { value: 'edit', label: t('common:actions.edit'), icon: 'edit', hue: 'blue' },
          {
            value: 'delete',
            label: t('common:actions.delete'),
            icon: 'delete-outline',
            hue: 'danger',
          },
        ]}
        onSelect={withdrawMessage}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: sizes.touchTarget, justifyContent: 'flex-end' },
  pending: { gap: spacing.md },
  pendingReply: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  retry: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.sm,
  },
  retryLabel: { textDecorationLine: 'underline' },
});
