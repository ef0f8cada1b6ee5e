import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { getDividerInset, ListGroup } from '@/components/ui/list-group';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { SwitchRow } from '@/components/ui/switch-row';
import type { IconName } from '@/constants/icons';
import { sizes, type Accent } from '@/constants/theme';

interface SettingsSectionProps {
  title: string;
  value?: string;
  children: ReactNode;
}

export function SettingsSection({ title, value, children }: SettingsSectionProps): ReactElement {
  return (
    <View>
      <SectionHeader title={title} value={value} />
      <ListGroup dividerInset={getDividerInset(sizes.smallTile)}>{children}</ListGroup>
    </View>
  );
}

interface TileProps {
  icon: IconName;
  hue: Accent;
}

export function SettingsRow({ icon, hue, ...rowProps }: TileProps & ListRowProps): ReactElement {
  return (
    <ListRow
      chevron
      leading={<IconTile icon={icon} hue={hue} size={sizes.smallTile} />}
      {...rowProps}
    />
  );
}

export function SettingsSwitchRow({
  icon,
  hue,
  ...rowProps
}: TileProps & ComponentProps<typeof SwitchRow>): ReactElement {
  return (
    <SwitchRow leading={<IconTile icon={icon} hue={hue} size={sizes.smallTile} />} {...rowProps} />
  );
}
