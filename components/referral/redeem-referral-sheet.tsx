import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '@/components/ui/banner';
import { BottomPanel } from '@/components/ui/bottom-panel';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { useToast } from '@/components/ui/toast';
import { useSetServerAccount } from '@/hooks/use-server-account';
import { useUserData } from '@/hooks/use-user-data';
import { getResponseBody, type ApiSchemas } from '@/lib/api/api-client';
import { playHaptic } from '@/lib/haptics';
import { translateError } from '@/lib/i18n/translate-error';

const CODE_PATTERN = /^[a-z0-9]{8}$/i;

export function RedeemReferralSheet(): ReactElement {
  const { t } = useTranslation('subscription');
  const navigation = useNavigation();
  const { api } = useUserData();
  const setServerAccount = useSetServerAccount();
  const showToast = useToast();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { code: '' },
    resolver: zodResolver(
      z.object({ code: z.string().trim().regex(CODE_PATTERN, t('redeem.invalid')) }),
    ),
  });
  const redemption = useMutation({
    mutationFn: (body: ApiSchemas['RedeemRequest']) =>
      getResponseBody(api.POST('/referrals/redeem', { body })),
    onSuccess(account) {
      setServerAccount(account);
      playHaptic('success');
      showToast({
        message: t(
          account.referral.status === 'rewarded' ? 'referral.rewarded' : 'referral.pending',
        ),
      });
    },
    onError: (error) => setError('code', { message: translateError(error) }),
  });
  const submitCode = handleSubmit((fields) =>
    redemption.mutate(fields, { onSuccess: () => navigation.goBack() }),
  );

  return (
    <BottomPanel
      title={t('redeem.title')}
      onClose={navigation.goBack}
      footer={
        <Button
          label={t('redeem.submit')}
          loading={redemption.isPending || redemption.isSuccess}
          onPress={submitCode}
        />
      }
    >
      <Banner icon="redeem" title={t('redeem.headline')} message={t('redeem.description')} />
      <FormTextField
        control={control}
        name="code"
        label={t('redeem.label')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitCode}
      />
    </BottomPanel>
  );
}
