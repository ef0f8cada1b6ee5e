import { requestRecordingPermissionsAsync } from 'expo-audio';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import type { TextInput } from 'react-native';

import { useServerAccount } from '@/hooks/use-server-account';
import { useUserData } from '@/hooks/use-user-data';
import { draftValue } from '@/lib/chat/draft';
import { playHaptic } from '@/lib/haptics';

import { MessageInput } from './message-input';
import { VoiceNotice, type VoiceNoticeKind } from './voice-notice';
import { VoiceRecorder } from './voice-recorder';

export interface ComposerHandle {
  /** Adds `text` to the draft, and focuses the input. */
  appendText: (text: string) => void;
}

interface ChatComposerProps {
  ref: Ref<ComposerHandle>;
  initialDraft: string;
  /** Shown instead of the input, which keeps its draft meanwhile. */
  replacement: ReactElement | null;
  onSend: (text: string) => void;
}

export function ChatComposer({
  ref,
  initialDraft,
  replacement,
  onSend,
}: ChatComposerProps): ReactElement {
  const { database } = useUserData();
  const { data: account } = useServerAccount();
  const inputRef = useRef<TextInput>(null);
  const [draft, setDraft] = useState(initialDraft);
  const [isRecording, setIsRecording] = useState(false);
  const [voiceNotice, setVoiceNotice] = useState<VoiceNoticeKind | null>(null);

  function updateDraft(text: string): void {
    setDraft(text);
    setVoiceNotice(null);
    void draftValue.write(database.reader, text);
  }

  function appendText(text: string): void {
    updateDraft([draft.trim(), text].filter(Boolean).join('\n'));
    inputRef.current?.focus();
  }

  useImperativeHandle(ref, () => ({ appendText }));

  function sendDraft(): void {
    playHaptic('impact');
    onSend(draft.trim());
    updateDraft('');
  }

  async function startVoice(): Promise<void> {
    if (!account?.features.transcription) {
      setVoiceNotice('use_dictation');
      inputRef.current?.focus();
      return;
    }
    const { granted } = await requestRecordingPermissionsAsync();
    setVoiceNotice(granted ? null : 'permission_denied');
    setIsRecording(granted);
  }

  if (isRecording) {
    return (
      <VoiceRecorder
        onTranscript={(text) => {
          setIsRecording(false);
          appendText(text);
        }}
        onFailure={(failure) => {
          setIsRecording(false);
          setVoiceNotice(failure);
        }}
        onCancel={() => setIsRecording(false)}
      />
    );
  }
  return (
    replacement ?? (
      <>
        {voiceNotice && <VoiceNotice kind={voiceNotice} />}
        <MessageInput
          ref={inputRef}
          text={draft}
          onChangeText={updateDraft}
          onSend={sendDraft}
          onStartVoice={() => void startVoice()}
        />
      </>
    )
  );
}
