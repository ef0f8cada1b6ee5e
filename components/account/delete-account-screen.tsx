import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FormScreen } from '@/components/ui/form-screen';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { useSession } from '@/hooks/use-session';
import { useUserData } from '@/hooks/use-user-data';
import { translateError } from '@/lib/i18n/translate-error';

/** The same in every language. */
const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { api } = useUserData();
  const { sessionStore } = useSession();
  const [text, setText] = useState('');
  const deletion = useMutation({
    async mutationFn() {
      await api.DELETE('/account');
      await sessionStore.endSession('account_deleted');
    },
  });

  return (
    <FormScreen
      title={t('data.deleteAccount')}
      footer={
        <>
          {deletion.error && (
            <Banner variant="error" icon="error-outline" title={translateError(deletion.error)} />
          )}
          <Button
            variant="danger"
            label={t('deletion.submit')}
            disabled={text.trim().toUpperCase() !== CONFIRMATION_WORD}
            loading={deletion.isPending}
            onPress={() => deletion.mutate()}
          />
        </>
      }
    >
      <View style={styles.intro}>
        <IconTile icon="delete-outline" hue="danger" size={56} round />
        <Text role="heading" variant="section" align="center">
          {t('deletion.headline')}
        </Text>
        <Text tone="secondary" align="center">
          {t('deletion.message')}
        </Text>
        <Button
          variant="text"
          size="medium"
          icon="download"
          label={t('deletion.export')}
          onPress={() => navigation.navigate('Export')}
        />
      </View>
      <Banner
        variant="warning"
        icon="autorenew"
        title={t('deletion.subscriptionTitle')}
        message={t('deletion.subscriptionMessage')}
      />
      <TextField
        label={t('deletion.label', { word: CONFIRMATION_WORD })}
        hint={t('deletion.hint')}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm },
});
