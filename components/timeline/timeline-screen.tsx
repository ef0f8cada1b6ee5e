import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/tab-header';

export function TimelineScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <TabHeader title={t('tabs.timeline')} />
    </Screen>
  );
}
