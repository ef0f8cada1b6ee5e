import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ProgressRow } from '@/components/ui/progress-row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/hooks/use-locale';
import { formatMoney, formatPercent } from '@/lib/money/format-money';
import type { StatsQuery } from '@/lib/stats/stats';

import type { DisplayedShare } from './use-displayed-shares';

const COLLAPSED_ROW_COUNT = 3;

interface ShareListProps {
  /** The largest first. */
  shares: readonly DisplayedShare[];
  query: StatsQuery;
  onPress: (share: DisplayedShare) => void;
}

export function ShareList({ shares, query, onPress }: ShareListProps): ReactElement {
  const { t } = useTranslation('stats');
  const locale = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  // The button takes the space of one row, so it never hides only one.
  const isCollapsible = shares.length > COLLAPSED_ROW_COUNT + 1;
  const listedShares = isCollapsible && !isExpanded ? shares.slice(0, COLLAPSED_ROW_COUNT) : shares;
  const largestMinor = shares[0]?.amountMinor ?? 0;

  function renderShare(share: DisplayedShare): ReactElement {
    const { category, name, amountMinor } = share;
    const amount = formatMoney({ amountMinor, currency: query.currency }, locale);
    const captions = [
      t(`counts.${query.type}`, { count: share.transactionCount }),
      formatPercent(share.fraction, locale),
    ] as const;

    return (
      <ProgressRow
        key={share.categoryId}
        chevron
        label={[name, amount, ...captions].join(', ')}
        leading={<IconTile icon={category.icon} hue={category.hue} />}
        title={name}
        value={
          <Text tabular weight="semibold">
            {amount}
          </Text>
        }
        progress={amountMinor / largestMinor}
        color={share.color}
        captions={captions}
        onPress={() => onPress(share)}
      />
    );
  }

  return (
    <ListGroup>
      {listedShares.map(renderShare)}
      {isCollapsible && (
        <Button
          variant="text"
          size="medium"
          label={isExpanded ? t('showFewer') : t('showAll', { total: shares.length })}
          trailingIcon={isExpanded ? 'expand-less' : 'expand-more'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ListGroup>
  );
}
