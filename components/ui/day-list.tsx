import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-local-clock';
import type { LocalPages } from '@/hooks/use-local-pages';

import { DayHeader } from './day-header';
import { ErrorState } from './error-state';
import { ListCell } from './list-group';
import { useBottomInset } from './screen-body';
import { ListSkeleton } from './skeleton';
import { SwipeToDelete, type DeleteActionProps } from './swipe-to-delete';
import { VirtualList } from './virtual-list';

interface DayListProps<Row> {
  pages: LocalPages<Row>;
  header: ReactNode;
  emptyState: ReactElement;
  formatDayValue: (date: string) => string | undefined;
  renderRow: (row: Row, deleteActionProps: DeleteActionProps) => ReactElement;
  onDelete: (row: Row) => void;
}

/** A paged list with one card a day, whose rows swipe to delete. */
export function DayList<Row extends { id: string; date: string }>({
  pages,
  header,
  emptyState,
  formatDayValue,
  renderRow,
  onDelete,
}: DayListProps<Row>): ReactElement {
  const today = useToday();
  const bottomInset = useBottomInset();
  const { rows, loadMore, error, refetch } = pages;

  function renderCell(row: Row, index: number): ReactElement {
    const { id, date } = row;
    const isFirstOfDay = rows?.[index - 1]?.date !== date;
    return (
      <>
        {isFirstOfDay && <DayHeader date={date} today={today} value={formatDayValue(date)} />}
        <ListCell isFirst={isFirstOfDay} isLast={rows?.[index + 1]?.date !== date}>
          <SwipeToDelete key={id} onDelete={() => onDelete(row)}>
            {(deleteActionProps) => renderRow(row, deleteActionProps)}
          </SwipeToDelete>
        </ListCell>
      </>
    );
  }

  function renderPlaceholder(): ReactElement {
    if (error) {
      return <ErrorState onRetry={refetch} />;
    }
    return rows ? (
      emptyState
    ) : (
      <View style={styles.skeleton}>
        <ListSkeleton />
      </View>
    );
  }

  return (
    <VirtualList
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderCell(item, index)}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={renderPlaceholder()}
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter,
        paddingBottom: bottomInset + sizes.addButtonClearance,
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.cardGap, paddingTop: spacing.xxs },
  skeleton: { marginTop: spacing.lg },
});
