import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import { formatRate } from '@/lib/accounts/exchange-rates';

import { RateSheet } from './rate-sheet';
import { useEditableRates } from './use-editable-rates';
import { useExchangeRate } from './use-exchange-rate';

/** The rate from `currency` to the main currency. It is editable unless the feed supplies it. */
export function AccountRateRow({ currency }: { currency: string }): ReactElement {
  const { t } = useTranslation('accounts');
  const locale = useLocale();
  const { mainCurrency } = useSettings();
  const rate = useExchangeRate(currency, mainCurrency);
  const isEditable = useEditableRates(currency).length > 0;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sourceText = t(isEditable ? 'rate.fromUser' : 'rate.fromFeed');

  return (
    <>
      <ListGroup>
        <ListRow
          title={rate ? formatRate(rate, currency, mainCurrency, locale) : t('rate.title')}
          subtitle={rate ? sourceText : t('rate.unavailable')}
          leading={<IconTile icon="currency-exchange" hue={rate ? 'blue' : 'yellow'} />}
          trailing={
            isEditable && (
              <Button
                variant="tonal"
                size="small"
                label={t(rate ? 'rate.change' : 'rate.enter')}
                onPress={() => setIsSheetOpen(true)}
              />
            )
          }
        />
      </ListGroup>
      {isSheetOpen && <RateSheet currency={currency} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
