import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/hooks/use-locale';
import { useServices } from '@/hooks/use-services';
import { formatDate } from '@/lib/dates/format-date';
import { getDeviceTimeZone } from '@/lib/dates/local-time';
import { convertToLocalDateTime } from '@/lib/dates/time-zones';

import { StatusCard } from './status-card';

export function ActivePlanCard({ proUntil }: { proUntil: string }): ReactElement {
  const { t } = useTranslation('subscription');
  const locale = useLocale();
  const { billing } = useServices();
  const { data: entitlement } = useQuery({
    queryKey: ['billing', 'entitlement'],
    queryFn: () => billing.currentEntitlement(),
  });
  const { date } = convertToLocalDateTime(new Date(proUntil), getDeviceTimeZone());

  return (
    <StatusCard
      hue="income"
      icon="workspace-premium"
      title={t('active.title', { date: formatDate(date, locale, 'full') })}
      message={entitlement ? t(`plans.${entitlement.planId}.active`) : t('active.message')}
    />
  );
}
