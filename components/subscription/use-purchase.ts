import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/toast';
import { useSetServerAccount } from '@/hooks/use-server-account';
import { useServices } from '@/hooks/use-services';
import { useUserData } from '@/hooks/use-user-data';
import { playHaptic } from '@/lib/haptics';
import { translateError } from '@/lib/i18n/translate-error';
import type { Entitlement, PlanId } from '@/lib/services/billing';
import { verifyEntitlement } from '@/lib/subscription/verify-entitlement';

/** `unverified`: the store took the payment, and the server has not confirmed it. */
export type PurchaseNotice = 'cancelled' | 'failed' | 'unverified';

export interface Purchase {
  notice: PurchaseNotice | null;
  isPurchasing: boolean;
  isRestoring: boolean;
  purchasePlan: (planId: PlanId) => void;
  restorePurchase: () => void;
}

export function usePurchase(): Purchase {
  const { t } = useTranslation('subscription');
  const { billing } = useServices();
  const { api } = useUserData();
  const setServerAccount = useSetServerAccount();
  const showToast = useToast();
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);

  /** Returns false when the subscription has expired. */
  async function activateEntitlement(entitlement: Entitlement): Promise<boolean> {
    const account = await verifyEntitlement(api, entitlement);
    setServerAccount(account);
    setNotice(null);
    if (account.tier !== 'pro') {
      return false;
    }
    playHaptic('success');
    return true;
  }

  const purchase = useMutation({
    async mutationFn(planId: PlanId) {
      setNotice(null);
      const entitlement = await billing.purchase(planId);
      if (!entitlement) {
        setNotice('cancelled');
        return;
      }
      await activateEntitlement(entitlement).catch(() => setNotice('unverified'));
    },
    onError: () => setNotice('failed'),
  });

  const restoration = useMutation({
    async mutationFn() {
      const entitlement = await billing.restore();
      const isActive = entitlement && (await activateEntitlement(entitlement));
      showToast(
        isActive
          ? { message: t('outcomes.restored') }
          : { variant: 'info', message: t('nothingToRestore') },
      );
    },
    onError: (error) => showToast({ variant: 'error', message: translateError(error) }),
  });

  return {
    notice,
    isPurchasing: purchase.isPending,
    isRestoring: restoration.isPending,
    purchasePlan: purchase.mutate,
    restorePurchase: () => restoration.mutate(),
  };
}
