import type { ReactElement } from 'react';

import { Amount } from '@/components/ui/amount';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-local-clock';
import { useLocale } from '@/hooks/use-locale';
import type { ApiSchemas } from '@/lib/api/api-client';
import { formatShortDate } from '@/lib/dates/format-date';
import { formatNumber } from '@/lib/money/format-money';

export function AnswerFigure({ figure }: { figure: ApiSchemas['AnswerFigure'] }): ReactElement {
  const locale = useLocale();
  const today = useToday();

  switch (figure.type) {
    case 'money':
      return <Amount amountMinor={figure.amountMinor} currency={figure.currency} />;
    case 'number':
      return (
        <Text tabular variant="number">
          {formatNumber(figure.value, locale, 2)}
          <Text variant="heading" tone="secondary">{` ${figure.unit}`}</Text>
        </Text>
      );
    case 'date':
      return <Text variant="display">{formatShortDate(figure.date, locale, today)}</Text>;
    case 'name':
      return <Text variant="display">{figure.name}</Text>;
  }
}
