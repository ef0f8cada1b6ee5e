import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '@/components/ui/banner';

import type { VoiceFailure } from './use-voice-recording';

export type VoiceNoticeKind = VoiceFailure | 'permission_denied' | 'use_dictation';

export function VoiceNotice({ kind }: { kind: VoiceNoticeKind }): ReactElement {
  const { t } = useTranslation('chat');
  const isHint = kind === 'use_dictation';

  return (
    <Banner
      variant={isHint ? 'info' : 'warning'}
      icon={isHint ? 'keyboard-voice' : 'mic-off'}
      title={t(`voice.notices.${kind}.title`)}
      message={t(`voice.notices.${kind}.message`)}
      action={
        kind === 'permission_denied'
          ? { label: t('voice.openSettings'), onPress: () => void Linking.openSettings() }
          : undefined
      }
    />
  );
}
