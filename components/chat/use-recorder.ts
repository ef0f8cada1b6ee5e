import {
  RecordingPresets,
  setAudioModeAsync,
  useAudioRecorder,
  type RecorderState,
} from 'expo-audio';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '@/hooks/use-services';

const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

interface Recorder {
  getStatus: () => RecorderState;
  /** Waits for the start, and returns the file's URI. A later call returns the same URI. */
  stop: () => Promise<string>;
}

/** Records from the moment that it mounts, and deletes the file when it unmounts. */
export function useRecorder(onStartFailure: () => void): Recorder {
  const { files } = useServices();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const startPromise = useRef<Promise<void> | null>(null);
  const stopPromise = useRef<Promise<string> | null>(null);
  // expo-audio stops and releases `recorder` on unmount, after which reading its `uri` throws.
  const fileUri = useRef<string | null>(null);
  const reportStartFailure = useEffectEvent(onStartFailure);

  useEffect(() => {
    async function startRecorder(): Promise<void> {
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await recorder.prepareToRecordAsync();
      fileUri.current = recorder.uri;
      recorder.record();
    }

    startPromise.current = startRecorder().catch(() => reportStartFailure());
    return () => {
      void Promise.allSettled([
        setAudioModeAsync({ allowsRecording: false }),
        fileUri.current && files.deleteFile(fileUri.current),
      ]);
    };
  }, [files, recorder]);

  // A phone call or a switch of app pauses the recorder, whose file must still be closed.
  async function stopRecorder(): Promise<string> {
    await startPromise.current;
    await recorder.stop();
    fileUri.current = recorder.uri;
    return recorder.uri ?? '';
  }

  function stopOnce(): Promise<string> {
    stopPromise.current ??= stopRecorder();
    return stopPromise.current;
  }

  return { getStatus: () => recorder.getStatus(), stop: stopOnce };
}
