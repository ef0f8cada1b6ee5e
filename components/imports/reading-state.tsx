import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ScreenBody } from '@/components/ui/screen-body';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/hooks/use-theme';

import { ScreenshotCard } from './screenshot-card';

export function ReadingState({ imageUri }: { imageUri: string }): ReactElement {
  const { t } = useTranslation('imports');
  const { colors } = useTheme();

  return (
    <ScreenBody>
      <ScreenshotCard imageUri={imageUri}>
        <ActivityIndicator color={colors.accent} />
        <Text role="status" variant="heading">
          {t('reading.title')}
        </Text>
        <Text variant="small" tone="secondary">
          {t('reading.message')}
        </Text>
      </ScreenshotCard>
      <ListSkeleton rowCount={5} />
    </ScreenBody>
  );
}
