import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DenialNote } from '@/components/settings/denial-note';
import { Header } from '@/components/ui/header';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import type { Appearance } from '@/lib/entries/entry-appearance';
import { REMINDER_KINDS, type ReminderKind } from '@/lib/reminders/reminder-switches';

import { HabitList } from './habit-list';
import { useReminderSwitches } from './use-reminder-switches';

const KIND_APPEARANCES: Record<ReminderKind, Appearance> = {
  goal: { icon: 'emoji-events', hue: 'yellow' },
  budget: { icon: 'account-balance-wallet', hue: 'blue' },
  friend: { icon: 'people', hue: 'purple' },
  habit: { icon: 'alarm', hue: 'teal' },
};

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation('reminders');
  const { enabledKinds, isDenied, isLoaded, setKindEnabled } = useReminderSwitches();

  return (
    <Screen>
      <Header title={t('title')} />
      <ScreenBody>
        {isDenied && <DenialNote title={t('denied')} />}
        <ListGroup>
          {REMINDER_KINDS.map((kind) => (
            <SwitchRow
              key={kind}
              leading={<IconTile {...KIND_APPEARANCES[kind]} />}
              title={t(`kinds.${kind}.title`)}
              subtitle={t(`kinds.${kind}.description`)}
              value={enabledKinds.includes(kind)}
              disabled={!isLoaded}
              onChange={(isEnabled) => void setKindEnabled(kind, isEnabled)}
            />
          ))}
        </ListGroup>
        <Text variant="small" tone="secondary" align="center">
          {t('privacy')}
        </Text>
        <HabitList isEnabled={enabledKinds.includes('habit')} />
      </ScreenBody>
    </Screen>
  );
}
