import { useMutation } from '@tanstack/react-query';
import { RecordingPresets, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/hooks/use-services';
import { useUserData } from '@/hooks/use-user-data';
import { ApiError, getErrorCode } from '@/lib/api/api-error';
import { isSilence } from '@/lib/voice/recording-levels';
import { transcribeRecording } from '@/lib/voice/transcribe-recording';

const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const METER_INTERVAL_MS = 100;
/** The server takes two minutes. */
const MAX_DURATION_MS = 118_000;

export type VoiceFailure = 'no_speech' | 'microphone_failed';

interface VoiceCallbacks {
  onTranscript: (text: string) => void;
  /** Called when there is nothing to send again. */
  onFailure: (failure: VoiceFailure) => void;
}

interface VoiceRecording {
  phase: 'recording' | 'transcribing' | 'failed';
  durationMs: number;
  decibelReadings: number[];
  error: Error | null;
  /** Stops and transcribes. After a failure, it sends the same recording again. */
  finish: () => void;
  cancel: () => Promise<void>;
}

/** Records from the moment that it mounts. The microphone permission must have been granted. */
export function useVoiceRecording({ onTranscript, onFailure }: VoiceCallbacks): VoiceRecording {
  const { api } = useUserData();
  const { files } = useServices();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [durationMs, setDurationMs] = useState(0);
  const [decibelReadings, setDecibelReadings] = useState<number[]>([]);

  async function stopRecorder(): Promise<string> {
    if (recorder.isRecording) {
      await recorder.stop();
      await setAudioModeAsync({ allowsRecording: false });
    }
    return recorder.uri ?? '';
  }

  const transcription = useMutation({
    async mutationFn() {
      const uri = await stopRecorder();
      if (isSilence(decibelReadings)) {
        await files.deleteFile(uri);
        throw new ApiError('no_speech');
      }
      const text = await transcribeRecording(api, files, uri);
      await files.deleteFile(uri);
      return text;
    },
  });

  // Callbacks given to `mutate` do not run once a cancelled recording has unmounted.
  function finish(): void {
    transcription.mutate(undefined, {
      onSuccess: onTranscript,
      onError: (error) => getErrorCode(error) === 'no_speech' && onFailure('no_speech'),
    });
  }

  const reportMicrophoneFailure = useEffectEvent(() => onFailure('microphone_failed'));
  const readMeter = useEffectEvent(() => {
    const { durationMillis, metering } = recorder.getStatus();
    setDurationMs(durationMillis);
    if (metering !== undefined) {
      setDecibelReadings((readings) => [...readings, metering]);
    }
    if (durationMillis >= MAX_DURATION_MS) {
      finish();
    }
  });

  useEffect(() => {
    async function startRecorder(): Promise<void> {
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
    }
    startRecorder().catch(() => reportMicrophoneFailure());
  }, [recorder]);

  useEffect(() => {
    const timer = transcription.isIdle
      ? setInterval(() => readMeter(), METER_INTERVAL_MS)
      : undefined;
    return () => clearInterval(timer);
  }, [transcription.isIdle]);

  const uploadPhase = transcription.isError ? 'failed' : 'transcribing';
  return {
    phase: transcription.isIdle ? 'recording' : uploadPhase,
    durationMs,
    decibelReadings,
    error: transcription.error,
    finish,
    cancel: async () => files.deleteFile(await stopRecorder()),
  };
}
