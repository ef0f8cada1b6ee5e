import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { darkTheme, spacing } from '@/constants/theme';
import type { MonthlyReport } from '@/lib/insights/insight-types';
import type { ReportCardKind } from '@/lib/insights/report-cards';

import { ReportCard } from './report-card';

/** The 4:5 shape of a feed post: 1080 × 1350 pixels on a 3× display. */
const CARD_SIZE = { width: 360, minHeight: 450 };
const GRID_GAP = spacing.lg;

interface ReportImageProps {
  report: MonthlyReport;
  kinds: readonly ReportCardKind[];
  hidesAmounts: boolean;
  /** Receives the view once it has been laid out and can be captured. */
  onReady: (view: View) => void;
}

/** What is shared. It renders off screen, at a size that does not depend on the phone. */
export function ReportImage({
  report,
  kinds,
  hidesAmounts,
  onReady,
}: ReportImageProps): ReactElement {
  const viewRef = useRef<View>(null);
  const isGrid = kinds.length > 1;

  return (
    <View aria-hidden style={styles.offScreen}>
      {/* Android removes a layout-only view unless `collapsable` is false. */}
      <View
        ref={viewRef}
        testID="report-image"
        collapsable={false}
        onLayout={() => requestAnimationFrame(() => viewRef.current && onReady(viewRef.current))}
        style={isGrid && styles.grid}
      >
        {kinds.map((kind) => (
          <ReportCard
            key={kind}
            report={report}
            kind={kind}
            hidesAmounts={hidesAmounts}
            style={[CARD_SIZE, !isGrid && styles.fullBleed]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, right: '100%' },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: GRID_GAP,
    width: 2 * CARD_SIZE.width + 3 * GRID_GAP,
    padding: GRID_GAP,
    backgroundColor: darkTheme.colors.background,
  },
  fullBleed: { padding: spacing.xxxl, borderRadius: 0 },
});
