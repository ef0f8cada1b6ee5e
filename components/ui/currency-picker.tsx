import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing, type Hue } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { getCurrencyName, getNarrowSymbol } from '@/lib/currencies/currencies';
import { getCurrencySections, type CurrencySection } from '@/lib/currencies/currency-sections';
import { formatMoney } from '@/lib/money/format-money';

import { IconTile } from './icon-tile';
import { ListCell } from './list-group';
import { RadioRow } from './radio-row';
import { SearchField } from './search-field';
import { SectionHeader } from './section-header';
import { Text } from './text';
import { VirtualList } from './virtual-list';

interface CurrencyPickerProps {
  value: string | null;
  onChange: (currency: string) => void;
  /** Shown above the search field, and hidden during a search to leave room for the keyboard. */
  header?: ReactNode;
}

type Row =
  | { type: 'header'; section: CurrencySection['key'] }
  | { type: 'currency'; currency: string; isFirst: boolean; isLast: boolean };

const TILE_HUES: Record<string, Hue> = {
  USD: 'income',
  EUR: 'indigo',
  GBP: 'purple',
  TRY: 'orange',
  CAD: 'teal',
  CHF: 'pink',
};
const SAMPLE_AMOUNT_MINOR = 123_456;

function listRows({ key, currencies }: CurrencySection): Row[] {
  return [
    { type: 'header', section: key },
    ...currencies.map((currency, index): Row => ({
      type: 'currency',
      currency,
      isFirst: index === 0,
      isLast: index === currencies.length - 1,
    })),
  ];
}

/** A searchable list that fills its parent, which must not scroll. */
export function CurrencyPicker({ value, onChange, header }: CurrencyPickerProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [query, setQuery] = useState('');
  // Pinning `value` itself would move each row away from the finger that selects it.
  const [pinnedCurrency, setPinnedCurrency] = useState(value);
  const rows = useMemo(
    () => getCurrencySections({ query, locale, pinnedCurrency }).flatMap(listRows),
    [query, locale, pinnedCurrency],
  );

  function changeQuery(text: string): void {
    setQuery(text);
    setPinnedCurrency(value);
  }

  function selectCurrency(currency: string): void {
    Keyboard.dismiss();
    onChange(currency);
  }

  function renderRow({ item }: { item: Row }): ReactElement {
    if (item.type === 'header') {
      return <SectionHeader title={t(`currencies.${item.section}`)} />;
    }
    const { currency } = item;
    const isSelected = currency === value;
    return (
      <ListCell
        isFirst={item.isFirst}
        isLast={item.isLast}
        highlighted={isSelected && item.isFirst && item.isLast}
      >
        <RadioRow
          title={getCurrencyName(currency, locale)}
          subtitle={
            isSelected
              ? `${currency} · ${formatMoney({ amountMinor: SAMPLE_AMOUNT_MINOR, currency }, locale)}`
              : currency
          }
          leading={
            <IconTile text={getNarrowSymbol(currency)} hue={TILE_HUES[currency] ?? 'blue'} />
          }
          checked={isSelected}
          onPress={() => selectCurrency(currency)}
        />
      </ListCell>
    );
  }

  return (
    <VirtualList
      ListHeaderComponent={
        <>
          {query === '' && header ? <View style={styles.header}>{header}</View> : null}
          <SearchField
            placeholder={t('currencies.search')}
            value={query}
            onChangeText={changeQuery}
          />
        </>
      }
      data={rows}
      extraData={value}
      renderItem={renderRow}
      keyExtractor={(row) => (row.type === 'header' ? row.section : row.currency)}
      getItemType={(row) => row.type}
      showsVerticalScrollIndicator={false}
      ListEmptyComponent={
        <Text tone="secondary" align="center" style={styles.noMatch}>
          {t('currencies.noMatch', { query: query.trim() })}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.sm },
  noMatch: { padding: spacing.xxl },
});
