import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LegalLinks } from '@/components/auth/legal-links';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { formatMoney } from '@/lib/money/format-money';
import type { Offer } from '@/lib/services/billing';
import { getSaving } from '@/lib/subscription/offers';

import { PaywallBody } from './paywall-body';
import { PlanOption } from './plan-option';
import type { Purchase } from './use-purchase';

const NOTICE_APPEARANCE = {
  cancelled: { variant: 'info', icon: 'info-outline' },
  failed: { variant: 'error', icon: 'error-outline' },
  unverified: { variant: 'warning', icon: 'hourglass-top' },
} as const;

interface PlanChoiceProps {
  offers: readonly Offer[];
  defaultOffer: Offer;
  purchase: Purchase;
}

export function PlanChoice({ offers, defaultOffer, purchase }: PlanChoiceProps): ReactElement {
  const { t } = useTranslation('subscription');
  const locale = useLocale();
  const [{ planId, price }, setSelectedOffer] = useState(defaultOffer);
  const { notice } = purchase;

  const footer = (
    <>
      {notice && (
        <Banner
          {...NOTICE_APPEARANCE[notice]}
          title={t(`notices.${notice}.title`)}
          message={t(`notices.${notice}.message`)}
        />
      )}
      {notice === 'unverified' ? (
        <Button
          label={t('restorePurchase')}
          loading={purchase.isRestoring}
          onPress={purchase.restorePurchase}
        />
      ) : (
        <Button
          label={t(`plans.${planId}.submit`, { price: formatMoney(price, locale) })}
          loading={purchase.isPurchasing}
          disabled={purchase.isRestoring}
          onPress={() => purchase.purchasePlan(planId)}
        />
      )}
      <View style={styles.terms}>
        <Text variant="label" tone="secondary" align="center">
          {t('renewal')}
        </Text>
        <LegalLinks />
      </View>
    </>
  );

  return (
    <PaywallBody footer={footer}>
      <View role="radiogroup" aria-label={t('plans.label')} style={styles.plans}>
        {offers.map((offer) => (
          <PlanOption
            key={offer.planId}
            offer={offer}
            saving={getSaving(offer, offers)}
            checked={offer.planId === planId}
            onPress={() => setSelectedOffer(offer)}
          />
        ))}
      </View>
    </PaywallBody>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.sm },
  terms: { marginBottom: -spacing.sm },
});
