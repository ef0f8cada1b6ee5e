import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useToast } from '@/components/ui/toast';
import { spacing } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { useSession } from '@/hooks/use-session';
import { translateError } from '@/lib/i18n/translate-error';

/** The server's cooldown between two codes for one address. */
const COOLDOWN_SECONDS = 30;

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const locale = useLocale();
  const showToast = useToast();
  const { sessionStore } = useSession();
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  const [isSending, setIsSending] = useState(false);
  const remainingSeconds = COOLDOWN_SECONDS - Math.floor(Math.max(0, now - sentAt) / 1000);

  // Reads the clock instead of counting ticks, since timers pause while the mail app is open.
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  async function resendCode(): Promise<void> {
    setIsSending(true);
    try {
      await sessionStore.requestCode(email, locale);
      setSentAt(Date.now());
      showToast({ message: t('code.resent') });
      onSent();
    } catch (error) {
      showToast({ variant: 'error', message: translateError(error) });
    }
    setIsSending(false);
  }

  if (remainingSeconds > 0) {
    return (
      <Text tabular tone="secondary" align="center" style={styles.countdown}>
        {t('code.resendIn', { seconds: remainingSeconds })}
      </Text>
    );
  }
  return (
    <Button
      variant="text"
      size="medium"
      label={t('code.resend')}
      loading={isSending}
      onPress={() => void resendCode()}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md },
});
