import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecordChip } from '@/components/ui/record-chip';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import type { ReplyDetails } from '@/lib/chat/chat-messages';
import type { ChatRecord } from '@/lib/chat/chat-records';

import { useRecordSummary } from './use-record-summary';

interface ReplyChipsProps {
  records: readonly ChatRecord[];
  memoryNotes: ReplyDetails['savedMemoryNotes'];
}

function SavedRecordChip({ record }: { record: ChatRecord }): ReactElement {
  const { open, ...summary } = useRecordSummary(record);
  return (
    <Touchable
      label={`${summary.headline}, ${summary.kindLabel}`}
      onPress={open}
      style={styles.chip}
    >
      <RecordChip {...summary} />
    </Touchable>
  );
}

export function ReplyChips({ records, memoryNotes }: ReplyChipsProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();

  if (records.length + memoryNotes.length === 0) {
    return null;
  }
  return (
    <View style={styles.chips}>
      {records.map((record) => (
        <SavedRecordChip key={record.row.id} record={record} />
      ))}
      {memoryNotes.map(({ id, text }) => (
        <Touchable
          key={id}
          label={`${text}, ${t('records.memory')}`}
          onPress={() => navigation.navigate('Memory')}
          style={styles.chip}
        >
          <RecordChip
            icon="psychology"
            hue="indigo"
            headline={text}
            kindLabel={t('records.memory')}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  chip: { maxWidth: '100%' },
});
