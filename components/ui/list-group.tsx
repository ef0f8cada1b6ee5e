import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { Card } from './card';
import { Divider } from './divider';

/** Returns the divider inset that aligns with the title of a row whose tile is `tileSize` wide. */
export function getDividerInset(tileSize: number): number {
  return tileSize + 2 * spacing.md;
}

interface ListGroupProps {
  dividerInset?: number;
  children: ReactNode;
}

/** A card of a few rows with dividers between them. A long list uses `ListCell`. */
export function ListGroup({
  dividerInset = getDividerInset(sizes.tile),
  children,
}: ListGroupProps): ReactElement {
  return (
    <Card padded={false}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={dividerInset} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

interface ListCellProps extends ListGroupProps {
  isFirst: boolean;
  isLast: boolean;
  /** Outlines the cell as the current choice. */
  highlighted?: boolean;
}

/** One row's slice of a `ListGroup` card, for the items of a virtualized list. */
export function ListCell({
  isFirst,
  isLast,
  highlighted = false,
  dividerInset = getDividerInset(sizes.tile),
  children,
}: ListCellProps): ReactElement {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.first,
        isLast && styles.last,
        highlighted && styles.highlighted,
      ]}
    >
      {!isFirst && <Divider inset={dividerInset} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  highlighted: {
    borderTopWidth: 2,
    borderBottomWidth: 2,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.primary,
  },
}));
