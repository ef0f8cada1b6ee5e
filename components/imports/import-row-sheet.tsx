import { zodResolver } from '@hookform/resolvers/zod';
import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryField } from '@/components/categories/category-field';
import { CategoryTypeControl } from '@/components/categories/category-type-control';
import { FormAmountField } from '@/components/ui/amount-field';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { useDiscardGuard } from '@/components/ui/discard-guard';
import { FormTextField } from '@/components/ui/form-text-field';
import { Sheet } from '@/components/ui/sheet';
import { spacing } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { useRouteParams } from '@/hooks/use-route-params';
import type { CategoryType } from '@/lib/database/enums';
import { editReviewRow, replaceReviewRow, type RowEdits } from '@/lib/imports/import-review';
import { createRowSchema, type RowFormValues } from '@/lib/imports/row-form';
import { formatAmountInput } from '@/lib/money/format-money';
import { MAX_NOTE_LENGTH } from '@/lib/transactions/transaction-form';

import { ScreenshotPreview } from './screenshot-preview';

export function ImportRowSheet(): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const navigation = useNavigation();
  const locale = useLocale();
  const { review, row, rowIndex, reviewRouteKey } = useRouteParams<'ImportRow'>();
  const { currency } = review.account;
  const { control, formState, handleSubmit, setValue } = useForm<RowFormValues, unknown, RowEdits>({
    defaultValues: {
      type: row.type,
      amount: formatAmountInput({ amountMinor: row.amountMinor, currency }, locale),
      description: row.description,
      categoryId: row.categoryId,
      date: row.date,
    },
    resolver: zodResolver(createRowSchema(currency, locale)),
  });
  const type = useWatch({ control, name: 'type' });
  const { discardSheet, closeScreen } = useDiscardGuard(formState.isDirty);

  function changeType(nextType: CategoryType): void {
    if (nextType !== type) {
      setValue('type', nextType, { shouldDirty: true });
      setValue('categoryId', nextType === row.type ? row.categoryId : '');
    }
  }

  function applyEdits(edits: RowEdits): void {
    const editedReview = replaceReviewRow(review, rowIndex, editReviewRow(row, edits));
    navigation.dispatch({
      ...CommonActions.setParams({ review: editedReview }),
      source: reviewRouteKey,
    });
    closeScreen();
  }

  return (
    <Sheet
      title={t('row.title')}
      footer={
        <Button
          label={t('common:actions.done')}
          disabled={formState.isSubmitSuccessful}
          onPress={handleSubmit(applyEdits)}
        />
      }
    >
      <CategoryTypeControl value={type} onChange={changeType} />
      <View style={styles.amountRow}>
        <View style={styles.amount}>
          <FormAmountField
            control={control}
            name="amount"
            label={t('row.amount')}
            hint={row.needsReview ? t('review.doubtful') : undefined}
            currency={currency}
          />
        </View>
        <ScreenshotPreview uri={review.imageUri} />
      </View>
      <FormTextField
        control={control}
        name="description"
        label={t('row.description')}
        maxLength={MAX_NOTE_LENGTH}
      />
      <Controller
        control={control}
        name="categoryId"
        render={({ field, fieldState }) => (
          <CategoryField
            label={t('row.category')}
            hint={t('row.categoryHint')}
            error={fieldState.error?.message}
            type={type}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <DateField label={t('row.date')} value={field.value} onChange={field.onChange} />
        )}
      />
      {discardSheet}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  amountRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  amount: { flex: 1 },
});
