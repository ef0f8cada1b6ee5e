import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Logo } from '@/components/ui/logo';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import { useSession } from '@/hooks/use-session';
import { translateErrorCode } from '@/lib/i18n/translate-error';

import { LegalLinks } from './legal-links';
import { SignInExample } from './sign-in-example';
import { SignInForm } from './sign-in-form';

const EXAMPLE_MIN_WINDOW_HEIGHT = 720;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { endCode } = useSession();
  const { height, fontScale } = useWindowDimensions();
  const hasRoomForExample = height / fontScale >= EXAMPLE_MIN_WINDOW_HEIGHT;

  return (
    <Screen backdrop>
      <ScreenBody
        keyboardClearance={sizes.button + 2 * spacing.xxl}
        gap={spacing.xl}
        contentStyle={styles.content}
      >
        <View style={styles.brand}>
          <Logo size={44} />
          <Text variant="display">{t('common:appName')}</Text>
        </View>
        {endCode && <Banner icon="info-outline" title={translateErrorCode(endCode)} />}
        {!endCode && hasRoomForExample && <SignInExample />}
        <View style={styles.group}>
          <Text role="heading" variant="display" align="center">
            {t('signIn.headline')}
            {'\n'}
            <Text variant="display" tone="accent">
              {t('signIn.headlineAccent')}
            </Text>
          </Text>
          <Text tone="secondary" align="center" style={styles.tagline}>
            {t('signIn.tagline')}
          </Text>
        </View>
        <View style={styles.group}>
          <SignInForm />
          <Text variant="small" tone="secondary" align="center">
            {t('signIn.note')}
          </Text>
          <LegalLinks />
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-between', paddingTop: spacing.xxxl },
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  group: { gap: spacing.md },
  tagline: { paddingHorizontal: spacing.lg },
});
