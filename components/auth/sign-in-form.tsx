import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { spacing } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { useSession } from '@/hooks/use-session';
import { getErrorCode } from '@/lib/api/api-error';
import { translateErrorCode } from '@/lib/i18n/translate-error';

export function SignInForm(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  const locale = useLocale();
  const { sessionStore } = useSession();
  const [failureCode, setFailureCode] = useState<string | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({
        email: z
          .string()
          .trim()
          .pipe(z.email(t('signIn.invalidEmail'))),
      }),
    ),
    defaultValues: { email: '' },
  });

  async function requestCode({ email }: { email: string }): Promise<void> {
    setFailureCode(null);
    try {
      await sessionStore.requestCode(email, locale);
    } catch (error) {
      // During the cooldown, the code that was just sent is still valid.
      if (getErrorCode(error) !== 'resend_cooldown') {
        setFailureCode(getErrorCode(error));
        return;
      }
    }
    navigation.navigate('VerifyCode', { email });
  }

  const submitForm = (): void => void handleSubmit(requestCode)();

  return (
    <View style={styles.form}>
      {failureCode && (
        <Banner variant="error" icon="error-outline" title={translateErrorCode(failureCode)} />
      )}
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Button
        label={failureCode ? t('common:actions.retry') : t('signIn.submit')}
        loading={formState.isSubmitting}
        onPress={submitForm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
