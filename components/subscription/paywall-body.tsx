import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/ui/logo';
import { ScreenBody } from '@/components/ui/screen-body';
import { MaxTextScaleContext, Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useIsCompact } from '@/hooks/use-is-compact';

import { BenefitTable } from './benefit-table';

/** Larger text overflows the table's three columns. */
const TABLE_MAX_TEXT_SCALE = 1.3;

interface PaywallBodyProps {
  /** Above the table of benefits, so that it shows without scrolling. */
  status?: ReactNode;
  footer?: ReactNode;
  /** What the user acts on. On a short screen it comes before the table too. */
  children?: ReactNode;
}

export function PaywallBody({ status, footer, children }: PaywallBodyProps): ReactElement {
  const { t } = useTranslation(['subscription', 'common']);
  const isCompact = useIsCompact();
  const benefitTable = (
    <MaxTextScaleContext value={TABLE_MAX_TEXT_SCALE}>
      <BenefitTable />
    </MaxTextScaleContext>
  );

  return (
    <ScreenBody footer={footer}>
      <View style={styles.hero}>
        <Logo size={52} />
        <Text role="heading" variant="display" align="center">
          {t('common:appName')}{' '}
          <Text variant="display" tone="accent">
            {t('pro')}
          </Text>
        </Text>
        <Text tone="secondary" align="center">
          {t('tagline')}
        </Text>
      </View>
      {status}
      {!isCompact && benefitTable}
      {children}
      {isCompact && benefitTable}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xxs, marginBottom: spacing.xxs },
});
