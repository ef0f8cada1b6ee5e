import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import type { IconName } from '@/constants/icons';
import { spacing, type Hue } from '@/constants/theme';

interface StatusCardProps {
  icon: IconName;
  hue: Hue;
  title: string;
  message: string;
}

/** A `Banner` has the colour of the paywall's backdrop, so it would not stand out there. */
export function StatusCard({ icon, hue, title, message }: StatusCardProps): ReactElement {
  return (
    <Card role="status" padded={false}>
      <ListRow
        title={title}
        subtitle={message}
        leading={<IconTile icon={icon} hue={hue} />}
        style={styles.row}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
