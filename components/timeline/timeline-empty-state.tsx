import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';

interface TimelineEmptyStateProps {
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function TimelineEmptyState({
  isFiltered,
  onClearFilters,
}: TimelineEmptyStateProps): ReactElement {
  const { t } = useTranslation('timeline');
  const navigation = useNavigation();

  if (isFiltered) {
    return (
      <EmptyState
        tiles={[
          { icon: 'search', hue: 'blue' },
          { icon: 'event', hue: 'purple' },
        ]}
        title={t('noMatch.title')}
        message={t('noMatch.message')}
        secondaryAction={{ label: t('noMatch.clear'), onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.openChat'),
        icon: 'chat-bubble',
        onPress: () => navigation.navigate('Tabs', { screen: 'Chat' }),
      }}
      secondaryAction={{
        label: t('empty.addExpense'),
        onPress: () => navigation.navigate('TransactionSheet'),
      }}
    />
  );
}
