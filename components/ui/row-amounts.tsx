import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '@/hooks/use-has-large-text';

import { Text } from './text';
import type { Tone } from './tone';

interface RowAmountsProps {
  amount: string;
  tone?: Tone;
  /** A smaller line below, such as the amount in another currency. */
  detail?: string | null;
  children?: ReactNode;
}

/** The `amounts` of a `ListRow` that shows money. */
export function RowAmounts({ amount, tone, detail, children }: RowAmountsProps): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <View style={!hasLargeText && styles.amounts}>
      <Text tabular weight="semibold" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
        {amount}
      </Text>
      {detail ? (
        <Text tabular variant="small" tone="secondary" numberOfLines={1}>
          {detail}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-end', maxWidth: '50%' },
});
