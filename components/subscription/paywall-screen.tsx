import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReferralCard } from '@/components/referral/referral-card';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useServerAccount } from '@/hooks/use-server-account';
import { useServices } from '@/hooks/use-services';

import { ActivePlanCard } from './active-plan-card';
import { PaywallBody } from './paywall-body';
import { PlanChoice } from './plan-choice';
import { StatusCard } from './status-card';
import { usePurchase, type Purchase } from './use-purchase';

function PaywallContent({ purchase }: { purchase: Purchase }): ReactElement {
  const { t } = useTranslation(['subscription', 'common']);
  const navigation = useNavigation();
  const { billing } = useServices();
  const accountQuery = useServerAccount();
  const offerQuery = useQuery({
    queryKey: ['billing', 'offers'],
    queryFn: () => billing.getOffers(),
    gcTime: 0,
  });
  const account = accountQuery.data;
  const offers = offerQuery.data;

  function reloadPlans(): void {
    accountQuery.refetch();
    void offerQuery.refetch();
  }

  if (account?.tier === 'pro' && account.proUntil) {
    return (
      <PaywallBody
        status={<ActivePlanCard proUntil={account.proUntil} />}
        footer={<Button label={t('common:actions.done')} onPress={navigation.goBack} />}
      >
        <ReferralCard />
      </PaywallBody>
    );
  }
  if (!account || !offers) {
    const hasFailed = (!account && accountQuery.error) || offerQuery.error;
    return hasFailed ? (
      <PaywallBody
        footer={
          <Banner
            variant="error"
            icon="cloud-off"
            title={t('loadFailed.title')}
            message={t('loadFailed.message')}
            action={{ label: t('common:actions.retry'), onPress: reloadPlans }}
          />
        }
      />
    ) : (
      <PaywallBody>
        <ListSkeleton rowCount={2} />
      </PaywallBody>
    );
  }
  const [defaultOffer] = offers;
  // A server that cannot verify receipts would never grant what the store charged for.
  if (!defaultOffer || !account.features.billing) {
    return (
      <PaywallBody
        status={
          <StatusCard
            icon="storefront"
            hue="slate"
            title={t('noOffers.title')}
            message={t('noOffers.message')}
          />
        }
      >
        <ReferralCard />
      </PaywallBody>
    );
  }
  return <PlanChoice offers={offers} defaultOffer={defaultOffer} purchase={purchase} />;
}

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation('subscription');
  const purchase = usePurchase();

  return (
    <Screen backdrop>
      <Header
        dismiss="close"
        action={
          <Button
            variant="text"
            size="medium"
            label={t('restore')}
            loading={purchase.isRestoring}
            disabled={purchase.isPurchasing}
            onPress={purchase.restorePurchase}
          />
        }
      />
      <PaywallContent purchase={purchase} />
    </Screen>
  );
}
