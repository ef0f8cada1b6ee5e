import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/hooks/use-locale';
import { translateErrorCode } from '@/lib/i18n/translate-error';
import { formatMoney } from '@/lib/money/format-money';

import { ConversionFields, type ConversionProps } from './conversion-fields';

/** Shows what the account moves by when the amount is stated in another currency. */
export function ConvertedAmountButton(props: ConversionProps): ReactElement {
  const { t } = useTranslation(['transactions', 'common']);
  const locale = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const { toCurrency, convertedMinor, error } = props.conversion;
  const amount = formatMoney({ amountMinor: convertedMinor ?? 0, currency: toCurrency }, locale);

  return (
    <>
      <Button
        variant="text"
        size="small"
        label={
          error
            ? t('sheet.enterAccountAmount', { currency: toCurrency })
            : t('sheet.accountMovesBy', { amount })
        }
        trailingIcon="edit"
        onPress={() => setIsOpen(true)}
      />
      {props.showsError && error && !isOpen && <FieldError message={translateErrorCode(error)} />}
      <BottomSheet
        visible={isOpen}
        title={t('sheet.conversion')}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('common:actions.done')} onPress={() => setIsOpen(false)} />}
      >
        <Text tone="secondary">{t('sheet.conversionHint', { currency: toCurrency })}</Text>
        <ConversionFields {...props} amountLabel={t('sheet.accountAmount')} />
      </BottomSheet>
    </>
  );
}
