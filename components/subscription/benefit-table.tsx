import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { sizes, spacing, type Hue } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

/** A boolean is shown as a check mark or a dash. */
type BenefitValue = string | boolean;

interface BenefitRowProps {
  title: string;
  icon: IconName;
  hue: Hue;
  free: BenefitValue;
  pro: BenefitValue;
}

function BenefitCell({
  value,
  isPro = false,
}: {
  value: BenefitValue;
  isPro?: boolean;
}): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.cell, isPro && styles.proCell]}>
      {value === true ? (
        <Icon name="check-circle" size={20} tone="accent" />
      ) : (
        <Text
          variant="small"
          align="center"
          weight={isPro ? 'semibold' : 'regular'}
          tone={isPro ? 'accent' : 'secondary'}
        >
          {value || '–'}
        </Text>
      )}
    </View>
  );
}

function BenefitRow({ title, icon, hue, free, pro }: BenefitRowProps): ReactElement {
  const { t } = useTranslation('subscription');
  const styles = useStyles();

  function describeValue(value: BenefitValue): string {
    return typeof value === 'string' ? value : t(value ? 'benefits.included' : 'benefits.excluded');
  }

  return (
    <View
      accessible
      aria-label={t('benefits.rowLabel', {
        benefit: title,
        free: describeValue(free),
        pro: describeValue(pro),
      })}
      style={[styles.row, styles.benefitRow]}
    >
      <View style={styles.benefit}>
        <IconTile icon={icon} hue={hue} size={sizes.smallTile} />
        <Text weight="medium" style={styles.title}>
          {title}
        </Text>
      </View>
      <BenefitCell value={free} />
      <BenefitCell value={pro} isPro />
    </View>
  );
}

export function BenefitTable(): ReactElement {
  const { t } = useTranslation(['subscription', 'settings']);
  const styles = useStyles();

  return (
    <Card padded={false}>
      <View aria-hidden style={[styles.row, styles.headerRow]}>
        <BenefitCell value={t('settings:account.tiers.free')} />
        <BenefitCell value={t('settings:account.tiers.pro')} isPro />
      </View>
      <BenefitRow title={t('benefits.questions')} icon="forum" hue="blue" free="10" pro="100" />
      <BenefitRow title={t('benefits.answers')} icon="subject" hue="indigo" free={false} pro />
      <BenefitRow
        title={t('benefits.history')}
        icon="date-range"
        hue="teal"
        free={t('benefits.latest')}
        pro={t('benefits.all')}
      />
      <BenefitRow
        title={t('benefits.report')}
        icon="auto-stories"
        hue="purple"
        free={t('benefits.cardCount', { count: 1 })}
        pro={t('benefits.cardCount', { count: 4 })}
      />
      <BenefitRow
        title={t('benefits.import')}
        icon="document-scanner"
        hue="orange"
        free={false}
        pro
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  headerRow: { justifyContent: 'flex-end' },
  benefitRow: { borderTopWidth: 1, borderTopColor: colors.border },
  benefit: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  cell: {
    width: '20%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  proCell: { backgroundColor: colors.tint },
}));
