import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync, useAudioRecorder } from 'expo-audio';

import { createErrorResponse } from '@/test/mock-api';
import { renderScreen } from '@/test/render-screen';
import { createServerAccount } from '@/test/server-account';

import { ChatScreen } from './chat-screen';

async function pressMicrophone({
  granted = true,
  decibels = -10,
  hasSpeechServer = true,
  transcribe = jest.fn(),
  recorderOverrides = {},
}) {
  const recorder = {
    uri: 'file:///recording.m4a',
    isRecording: true,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    getStatus: () => ({ durationMillis: 4000, metering: decibels }),
    ...recorderOverrides,
  };
  jest.mocked(useAudioRecorder).mockReturnValue(recorder as never);
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValue({ granted } as never);
  const account = createServerAccount({
    features: { transcription: hasSpeechServer, billing: false },
  });
  account.usage.questionCount = 1;
  const rendered = await renderScreen(ChatScreen, {
    routes: { 'GET /account': () => account, 'POST /transcriptions': transcribe },
  });
  await screen.findByText('9 questions left today');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Record your voice' }));
  return { ...rendered, recorder };
}

async function finishRecording() {
  await screen.findByText('0:04');
  fireEvent.press(screen.getByRole('button', { name: 'Finish recording' }));
}

it('puts the transcript in the input for the user to send', async () => {
  await pressMicrophone({ transcribe: jest.fn(() => ({ text: 'Ran 5 km' })) });

  await finishRecording();

  expect(await screen.findByDisplayValue('Ran 5 km')).toBeOnTheScreen();
});

it('uploads nothing after four seconds of silence', async () => {
  const transcribe = jest.fn();
  await pressMicrophone({ decibels: -70, transcribe });

  await finishRecording();

  expect(await screen.findByText('I didn’t hear anything')).toBeOnTheScreen();
  expect(transcribe).not.toHaveBeenCalled();
});

it('sends the same recording again after a failure', async () => {
  const transcribe = jest
    .fn()
    .mockReturnValueOnce(createErrorResponse(502, 'transcription_failed'))
    .mockReturnValueOnce({ text: 'Ran 5 km' });
  await pressMicrophone({ transcribe });
  await finishRecording();

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByDisplayValue('Ran 5 km')).toBeOnTheScreen();
});

it('deletes a cancelled recording', async () => {
  const { services } = await pressMicrophone({});

  fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));

  await screen.findByLabelText('Message');
  expect(services.files.deleteFile).toHaveBeenCalledWith('file:///recording.m4a');
});

it('closes the file of a recording that the system has paused', async () => {
  const { recorder } = await pressMicrophone({
    transcribe: jest.fn(() => ({ text: 'Ran 5 km' })),
    recorderOverrides: { isRecording: false },
  });

  await finishRecording();

  await screen.findByDisplayValue('Ran 5 km');
  expect(recorder.stop).toHaveBeenCalledTimes(1);
});

it('stops a recording that is cancelled before it has started', async () => {
  let finishPreparation = () => {};
  const preparation = new Promise<void>((resolve) => (finishPreparation = resolve));
  const { recorder } = await pressMicrophone({
    recorderOverrides: { prepareToRecordAsync: () => preparation },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));

  finishPreparation();

  await screen.findByLabelText('Message');
  expect(recorder.stop.mock.invocationCallOrder[0]).toBeGreaterThan(
    recorder.record.mock.invocationCallOrder[0]!,
  );
});

it('deletes the recording when the screen unmounts', async () => {
  const { services } = await pressMicrophone({});
  await screen.findByText('0:04');

  screen.unmount();

  expect(services.files.deleteFile).toHaveBeenCalledWith('file:///recording.m4a');
});

it('explains a denied microphone permission', async () => {
  await pressMicrophone({ granted: false });

  expect(await screen.findByText('The microphone is off')).toBeOnTheScreen();
});

it("points to the keyboard's dictation when there is no speech server", async () => {
  await pressMicrophone({ hasSpeechServer: false });

  expect(await screen.findByText('Dictate with your keyboard')).toBeOnTheScreen();
});
