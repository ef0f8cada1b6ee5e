import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import { useUserData } from '@/hooks/use-user-data';
import { ApiError, getErrorCode } from '@/lib/api/api-error';
import { isSilence } from '@/lib/voice/recording-levels';
import { transcribeRecording } from '@/lib/voice/transcribe-recording';

import { useRecorder } from './use-recorder';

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
  cancel: () => Promise<unknown>;
}

/** Records from the moment that it mounts. The microphone permission must have been granted. */
export function useVoiceRecording({ onTranscript, onFailure }: VoiceCallbacks): VoiceRecording {
  const { api } = useUserData();
  const { files } = useServices();
  const isFocused = useIsFocused();
  const recorder = useRecorder(() => onFailure('microphone_failed'));
  const [durationMs, setDurationMs] = useState(0);
  const [decibelReadings, setDecibelReadings] = useState<number[]>([]);

  const transcription = useMutation({
    async mutationFn() {
      const uri = await recorder.stop();
      if (isSilence(decibelReadings)) {
        throw new ApiError('no_speech');
      }
      return transcribeRecording(api, files, uri);
    },
  });

  // Callbacks given to `mutate` do not run once a cancelled recording has unmounted.
  function finishRecording(): void {
    transcription.mutate(undefined, {
      onSuccess: onTranscript,
      onError: (error) => getErrorCode(error) === 'no_speech' && onFailure('no_speech'),
    });
  }

  const readMeter = useEffectEvent(() => {
    const { durationMillis, metering } = recorder.getStatus();
    setDurationMs(durationMillis);
    if (metering !== undefined) {
      setDecibelReadings((readings) => [...readings, metering]);
    }
    // A tab stays mounted, so leaving it would otherwise leave the microphone on.
    if (durationMillis >= MAX_DURATION_MS || !isFocused) {
      finishRecording();
    }
  });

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
    finish: finishRecording,
    cancel: recorder.stop,
  };
}
