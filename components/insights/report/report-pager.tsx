import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { radii, spacing } from '@/constants/theme';
import type { MonthlyReport } from '@/lib/insights/insight-types';
import { REPORT_CARD_KINDS, type ReportCardKind } from '@/lib/insights/report-cards';

import { REPORT_CARD_MIN_HEIGHT, ReportCard } from './report-card';
import { ReportThumbnails } from './report-thumbnails';

const MAX_CARD_WIDTH = 400;
/** Leaves the edge of the next card in view. */
const MIN_SIDE_MARGIN = 26;

interface ReportPagerProps {
  /** Null while it loads. The pager stays mounted, so a change of month keeps the selected card. */
  report: MonthlyReport | null;
  selectedKind: ReportCardKind;
  hidesAmounts: boolean;
  onSelect: (kind: ReportCardKind) => void;
}

export function ReportPager({ onSelect, ...state }: ReportPagerProps): ReactElement {
  const { report, selectedKind, hidesAmounts } = state;
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const width = Math.min(MAX_CARD_WIDTH, windowWidth - 2 * MIN_SIDE_MARGIN);
  const pageWidth = width + spacing.cardGap;

  function scrollToCard(index: number, animated: boolean): void {
    scrollViewRef.current?.scrollTo({ x: index * pageWidth, animated });
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        testID="report-pager"
        horizontal
        snapToInterval={pageWidth}
        decelerationRate="fast"
        disableIntervalMomentum
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onLayout={() => scrollToCard(REPORT_CARD_KINDS.indexOf(selectedKind), false)}
        onScroll={({ nativeEvent }) => {
          const index = Math.round(nativeEvent.contentOffset.x / pageWidth);
          onSelect(REPORT_CARD_KINDS[index] ?? selectedKind);
        }}
        style={styles.pager}
        contentContainerStyle={[styles.pages, { paddingHorizontal: (windowWidth - width) / 2 }]}
      >
        {REPORT_CARD_KINDS.map((kind) => (
          <View key={kind} aria-hidden={kind !== selectedKind} style={{ width }}>
            {report ? (
              <ReportCard
                showsPosition
                report={report}
                kind={kind}
                hidesAmounts={hidesAmounts}
                style={styles.card}
              />
            ) : (
              <Skeleton height={REPORT_CARD_MIN_HEIGHT} radius={radii.sheet} />
            )}
          </View>
        ))}
      </ScrollView>
      <ReportThumbnails {...state} onSelect={(index) => scrollToCard(index, true)} />
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  pages: { gap: spacing.cardGap },
  card: { flexGrow: 1 },
});
