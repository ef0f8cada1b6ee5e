import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/error-state';
import { FormScreen } from '@/components/ui/form-screen';
import type { HeaderProps } from '@/components/ui/header';
import { MissingRecordState } from '@/components/ui/missing-record-state';
import type { IllustrationTile } from '@/components/ui/notebook-illustration';
import { ListSkeleton } from '@/components/ui/skeleton';

const GOAL_TILES: readonly IllustrationTile[] = [
  { icon: 'flag', hue: 'blue' },
  { icon: 'emoji-events', hue: 'yellow' },
];

interface GoalFallbackProps extends Pick<HeaderProps, 'dismiss'> {
  query: Pick<UseQueryResult, 'isPending' | 'isError' | 'refetch'>;
}

/** Stands for a screen whose goal is loading, unreadable or deleted. */
export function GoalFallback({ query, dismiss }: GoalFallbackProps): ReactElement {
  const { t } = useTranslation('goals');

  return (
    <FormScreen dismiss={dismiss}>
      {query.isPending && <ListSkeleton />}
      {query.isError && <ErrorState onRetry={query.refetch} />}
      {!query.isPending && !query.isError && (
        <MissingRecordState
          tiles={GOAL_TILES}
          title={t('missing.title')}
          message={t('missing.message')}
        />
      )}
    </FormScreen>
  );
}
