import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';
import type { IllustrationTile } from './notebook-illustration';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

const ERROR_TILES: readonly IllustrationTile[] = [
  { icon: 'cloud-off', hue: 'slate' },
  { icon: 'priority-high', hue: 'danger' },
];

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      title={title ?? t('failure.title')}
      message={message ?? t('failure.message')}
      tiles={ERROR_TILES}
      action={{ label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
