import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '@/components/ui/section-header';
import { SegmentedControl } from '@/components/ui/segmented-control';

import type { StandInSetting } from '../stand-in-setting';

interface SettingControlProps<Value extends string> {
  label: string;
  setting: StandInSetting<Value>;
}

export function SettingControl<Value extends string>({
  label,
  setting,
}: SettingControlProps<Value>): ReactElement {
  const [value, setValue] = useState(setting.getValue);

  return (
    <View>
      <SectionHeader title={label} />
      <SegmentedControl
        label={label}
        options={setting.options.map((option) => ({ value: option, label: option }))}
        value={value}
        onChange={(option) => {
          setting.setValue(option);
          setValue(option);
        }}
      />
    </View>
  );
}
