import type { ReactElement } from 'react';

import { typography } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { formatMoney, splitAtDecimals, type MoneyFormatOptions } from '@/lib/money/format-money';
import type { Money } from '@/lib/money/money';

import { Text, type TextProps } from './text';
import type { Tone } from './tone';

interface AmountProps extends Money, MoneyFormatOptions {
  variant?: 'numberLarge' | 'number' | 'display' | 'title';
  tone?: Tone;
  align?: TextProps['align'];
}

const DECIMALS_SCALE = 0.56;

/** The large figure that leads a summary. It shrinks to fit on one line. */
export function Amount({
  amountMinor,
  currency,
  variant = 'number',
  tone = 'default',
  align,
  ...formatOptions
}: AmountProps): ReactElement {
  const locale = useLocale();
  const [whole, decimals] = splitAtDecimals(
    formatMoney({ amountMinor, currency }, locale, formatOptions),
    locale,
  );

  return (
    <Text
      tabular
      variant={variant}
      tone={tone}
      align={align}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {whole}
      <Text
        tabular
        variant={variant}
        weight="semibold"
        tone={tone === 'default' ? 'secondary' : tone}
        style={{ fontSize: typography[variant].fontSize * DECIMALS_SCALE, letterSpacing: 0 }}
      >
        {decimals}
      </Text>
    </Text>
  );
}
