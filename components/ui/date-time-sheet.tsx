import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/hooks/use-locale';
import { useServices } from '@/hooks/use-services';
import type { DateTimePickerProps } from '@/lib/services/date-time-picker';

import { BottomSheet } from './bottom-sheet';
import { Button } from './button';

interface DateTimeSheetProps extends Pick<
  DateTimePickerProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate'
> {
  title: string;
  onChange: (value: string) => void;
  /** Also called before `onChange`. */
  onClose: () => void;
}

/** Opens the platform's date or time picker when it mounts. */
export function DateTimeSheet({
  title,
  value,
  onChange,
  onClose,
  ...pickerOptions
}: DateTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { Picker, presentation } = useServices().dateTimePicker;
  const locale = useLocale();
  const [draft, setDraft] = useState(value);
  const pickerProps = { ...pickerOptions, locale, onDismiss: onClose };

  function confirmValue(nextValue: string): void {
    onClose();
    onChange(nextValue);
  }

  if (presentation === 'dialog') {
    return <Picker {...pickerProps} value={value} onChange={confirmValue} />;
  }
  return (
    <BottomSheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button label={t('actions.done')} onPress={() => confirmValue(draft)} />}
    >
      <View style={styles.picker}>
        <Picker {...pickerProps} value={draft} onChange={setDraft} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
