import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ScreenBody } from '@/components/ui/screen-body';
import { SectionHeader } from '@/components/ui/section-header';
import { useRecordWrite } from '@/components/ui/use-record-write';
import { spacing } from '@/constants/theme';
import { useCategories } from '@/hooks/use-categories';
import type { Account } from '@/lib/database/schema';
import { listSelectedRows, replaceReviewRow, type ImportReview } from '@/lib/imports/import-review';
import { saveImport } from '@/lib/imports/save-import';

import { ReviewListRow } from './review-list-row';
import { ReviewSummary } from './review-summary';

interface ReviewListProps {
  review: ImportReview;
  onChange: (review: ImportReview) => void;
  onChangeAccount: (account: Account) => void;
  onSaved: () => void;
}

export function ReviewList({
  review,
  onChange,
  onChangeAccount,
  onSaved,
}: ReviewListProps): ReactElement {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const { key: reviewRouteKey } = useRoute();
  const catalog = useCategories();
  const selectedCount = listSelectedRows(review).length;
  const isAllSelected = selectedCount === review.rows.length;
  const saving = useRecordWrite({
    write: (writer) => saveImport(writer, review),
    successMessage: t('review.saved', { count: selectedCount }),
    onSuccess: onSaved,
  });

  function toggleAllRows(): void {
    onChange({
      ...review,
      rows: review.rows.map((row) => ({ ...row, isSelected: !isAllSelected })),
    });
  }

  return (
    <ScreenBody
      gap={0}
      footer={
        <Button
          label={
            selectedCount > 0
              ? t('review.submit', { count: selectedCount })
              : t('review.noSelection')
          }
          disabled={selectedCount === 0}
          loading={saving.isPending || saving.isSuccess}
          onPress={() => saving.mutate()}
        />
      }
    >
      <ReviewSummary review={review} onChangeAccount={onChangeAccount} />
      {review.unreadableDescriptions.length > 0 && (
        <Banner
          variant="warning"
          icon="warning-amber"
          title={t('review.unreadable', { count: review.unreadableDescriptions.length })}
          message={t('review.unreadableMessage', {
            descriptions: review.unreadableDescriptions.join(', '),
          })}
          style={styles.banner}
        />
      )}
      <SectionHeader
        title={t('review.hint')}
        action={
          <Button
            variant="text"
            size="small"
            label={t(isAllSelected ? 'review.selectNone' : 'review.selectAll')}
            onPress={toggleAllRows}
          />
        }
      />
      <ListGroup dividerInset={0}>
        {review.rows.map((row, rowIndex) => (
          <ReviewListRow
            key={rowIndex}
            row={row}
            category={catalog.getCategory(row.categoryId)}
            currency={review.account.currency}
            onToggle={(isSelected) =>
              onChange(replaceReviewRow(review, rowIndex, { ...row, isSelected }))
            }
            onEdit={() =>
              navigation.navigate('ImportRow', { review, row, rowIndex, reviewRouteKey })
            }
          />
        ))}
      </ListGroup>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.md } });
