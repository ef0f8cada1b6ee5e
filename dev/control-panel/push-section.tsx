import { useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import type { LocalNotice } from '@/lib/services/push';

import {
  fireNotice,
  getFakeNotices,
  pushPermission,
  subscribeToFakeNotices,
  tapNotice,
} from '../fakePush';
import { SettingControl } from './setting-control';

interface NoticeListProps {
  title: string;
  hint: string;
  notices: readonly LocalNotice[];
  onPress: (notice: LocalNotice) => void;
}

function NoticeList({ title, hint, notices, onPress }: NoticeListProps): ReactElement {
  return (
    <View role="group" aria-label={title}>
      <SectionHeader title={title} value={notices.length > 0 ? hint : 'None'} />
      {notices.length > 0 && (
        <ListGroup dividerInset={spacing.md}>
          {notices.map((notice) => (
            <ListRow
              key={notice.id}
              title={notice.title}
              subtitle={notice.body}
              value={notice.fireAt === null ? undefined : new Date(notice.fireAt).toLocaleString()}
              onPress={() => onPress(notice)}
            />
          ))}
        </ListGroup>
      )}
    </View>
  );
}

export function PushSection(): ReactElement {
  const { pending, delivered } = useSyncExternalStore(subscribeToFakeNotices, getFakeNotices);

  return (
    <>
      <SettingControl label="Notification permission" setting={pushPermission} />
      <NoticeList
        title="Delivered notices"
        hint="Press to open"
        notices={delivered}
        onPress={tapNotice}
      />
      <NoticeList
        title="Pending notices"
        hint="Press to fire"
        notices={pending}
        onPress={fireNotice}
      />
    </>
  );
}
