import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';

/** `count` is the number of transactions that a total leaves out. Zero renders nothing. */
export function MissingRateBanner({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();

  if (count === 0) {
    return null;
  }
  return (
    <Banner
      variant="warning"
      icon="currency-exchange"
      title={t('rate.unconverted', { count })}
      action={{ label: t('rate.enter'), onPress: () => navigation.navigate('Accounts') }}
    />
  );
}
