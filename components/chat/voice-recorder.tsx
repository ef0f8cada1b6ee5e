import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { translateError } from '@/lib/i18n/translate-error';
import { convertToLevel } from '@/lib/voice/recording-levels';

import { useVoiceRecording, type VoiceFailure } from './use-voice-recording';

const BAR_COUNT = 30;
const BAR_WIDTH = 3;
const MAX_BAR_HEIGHT = 40;
const BUTTON_SIZE = 48;

interface VoiceRecorderProps {
  onTranscript: (text: string) => void;
  onFailure: (failure: VoiceFailure) => void;
  onCancel: () => void;
}

function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function Waveform({ decibelReadings }: { decibelReadings: readonly number[] }): ReactElement {
  const styles = useStyles();
  const levels = decibelReadings.slice(-BAR_COUNT).map(convertToLevel);

  return (
    <View aria-hidden style={styles.waveform}>
      {Array.from({ length: BAR_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < levels.length && styles.recordedBar,
            { height: Math.max(BAR_WIDTH, (levels[index] ?? 0) * MAX_BAR_HEIGHT) },
          ]}
        />
      ))}
    </View>
  );
}

export function VoiceRecorder({
  onTranscript,
  onFailure,
  onCancel,
}: VoiceRecorderProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const { phase, durationMs, decibelReadings, error, finish, cancel } = useVoiceRecording({
    onTranscript,
    onFailure,
  });
  const hasFailed = phase === 'failed';

  return (
    <View style={styles.panel}>
      <View style={styles.status}>
        <Icon
          name={hasFailed ? 'error-outline' : 'mic'}
          size={18}
          tone={hasFailed ? 'danger' : 'accent'}
        />
        <Text
          aria-live="polite"
          variant="small"
          weight="medium"
          tone={hasFailed ? 'danger' : 'accent'}
          style={styles.statusLabel}
        >
          {hasFailed ? translateError(error) : t(`voice.${phase}`)}
        </Text>
        <Text tabular weight="semibold">
          {formatDuration(durationMs)}
        </Text>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="close"
          variant="neutral"
          tone="default"
          size={BUTTON_SIZE}
          label={t('common:actions.cancel')}
          onPress={() => void cancel().then(onCancel, onCancel)}
        />
        <Waveform decibelReadings={decibelReadings} />
        {phase === 'transcribing' ? (
          <ActivityIndicator color={colors.accent} style={styles.spinner} />
        ) : (
          <IconButton
            icon={hasFailed ? 'refresh' : 'check'}
            variant="primary"
            size={BUTTON_SIZE}
            label={hasFailed ? t('common:actions.retry') : t('voice.finish')}
            onPress={finish}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.chartMuted,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  statusLabel: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  waveform: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH, backgroundColor: colors.inactive },
  recordedBar: { backgroundColor: colors.chart },
  spinner: { width: BUTTON_SIZE, height: BUTTON_SIZE },
}));
