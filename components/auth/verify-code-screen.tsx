import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FormScreen } from '@/components/ui/form-screen';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useRouteParams } from '@/hooks/use-route-params';
import { useSession } from '@/hooks/use-session';
import { getErrorCode } from '@/lib/api/api-error';
import { playHaptic } from '@/lib/haptics';
import { translateErrorCode } from '@/lib/i18n/translate-error';

import { CODE_LENGTH, CodeInput } from './code-input';
import { ResendCodeButton } from './resend-code-button';

const REFUSAL_CODES = ['invalid_code', 'code_expired', 'too_many_attempts'];

export function VerifyCodeScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { email } = useRouteParams<'VerifyCode'>();
  const { sessionStore } = useSession();
  const [code, setCode] = useState('');
  const [failureCode, setFailureCode] = useState<string | null>(null);
  const [isVerifying, setIsVerifying] = useState(false);
  const isRefused = failureCode !== null && REFUSAL_CODES.includes(failureCode);

  async function verifyCode(enteredCode: string): Promise<void> {
    setIsVerifying(true);
    try {
      await sessionStore.verifyCode(email, enteredCode);
    } catch (error) {
      const errorCode = getErrorCode(error);
      playHaptic('error');
      setFailureCode(errorCode);
      // After a network failure the code stays, so that one tap sends it again.
      setCode(REFUSAL_CODES.includes(errorCode) ? '' : enteredCode);
      setIsVerifying(false);
    }
  }

  function changeCode(nextCode: string): void {
    if (isVerifying) {
      return;
    }
    setCode(nextCode);
    setFailureCode(null);
    if (nextCode.length === CODE_LENGTH) {
      void verifyCode(nextCode);
    }
  }

  return (
    <FormScreen
      footer={
        <Button
          label={failureCode && !isRefused ? t('common:actions.retry') : t('code.submit')}
          disabled={code.length < CODE_LENGTH}
          loading={isVerifying}
          onPress={() => void verifyCode(code)}
        />
      }
    >
      <View style={styles.intro}>
        <IconTile icon="mark-email-unread" hue="blue" size={56} />
        <Text role="heading" variant="display" align="center">
          {t('code.title')}
        </Text>
        <Text tone="secondary" align="center">
          {t('code.sentTo')}
          {'\n'}
          <Text weight="semibold">{email}</Text>
        </Text>
      </View>
      <CodeInput label={t('code.label')} value={code} isInvalid={isRefused} onChange={changeCode} />
      {failureCode ? (
        <Banner variant="error" icon="error-outline" title={translateErrorCode(failureCode)} />
      ) : (
        <Text variant="small" tone="secondary" align="center">
          {t('code.hint')}
        </Text>
      )}
      <ResendCodeButton email={email} onSent={() => changeCode('')} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
});
