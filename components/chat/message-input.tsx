import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { shadows, spacing, typography } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { MAX_MESSAGE_LENGTH } from '@/lib/chat/send-message';
import { translateErrorCode } from '@/lib/i18n/translate-error';

const CONTROL_HEIGHT = 48;

interface MessageInputProps {
  ref: Ref<TextInput>;
  text: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
  onStartVoice: () => void;
}

export function MessageInput({
  ref,
  text,
  onChangeText,
  onSend,
  onStartVoice,
}: MessageInputProps): ReactElement {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const isEmpty = text.trim() === '';
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;

  return (
    <>
      {isTooLong && (
        <Text role="alert" variant="small" tone="danger">
          {translateErrorCode('message_too_long')}
        </Text>
      )}
      <View style={styles.row}>
        <TextInput
          ref={ref}
          multiline
          aria-label={t('input.label')}
          placeholder={t('input.placeholder')}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={2}
          value={text}
          onChangeText={onChangeText}
          style={[styles.input, text === '' && { height: CONTROL_HEIGHT * Math.max(1, fontScale) }]}
        />
        {isEmpty ? (
          <IconButton
            icon="mic"
            variant="primary"
            size={CONTROL_HEIGHT}
            label={t('voice.start')}
            onPress={onStartVoice}
          />
        ) : (
          <IconButton
            icon="arrow-upward"
            variant="primary"
            size={CONTROL_HEIGHT}
            label={t('input.send')}
            disabled={isTooLong}
            onPress={onSend}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.inactive,
    borderRadius: CONTROL_HEIGHT / 2,
    outlineWidth: 0,
    color: colors.text,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
