import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';
import type { IllustrationTile } from './notebook-illustration';

interface MissingRecordStateProps {
  title: string;
  message: string;
  tiles?: readonly IllustrationTile[];
}

/** Replaces the content of a screen whose record does not exist. Its button goes back. */
export function MissingRecordState(props: MissingRecordStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      {...props}
      action={{ label: t('actions.done'), onPress: () => navigation.goBack() }}
    />
  );
}
