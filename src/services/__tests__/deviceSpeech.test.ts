import * as ExpoSpeech from 'expo-speech';
import { deviceSpeech } from '../deviceSpeech';

jest.mock('expo-speech', () => ({
  VoiceQuality: { Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
}));
jest.useFakeTimers();

test('Chinese skips a Cantonese voice', async () => {
  ExpoSpeech.getAvailableVoicesAsync.mockResolvedValue([
    { identifier: 'cantonese', language: 'zh-HK' },
    { identifier: 'mandarin', language: 'zh-CN' },
  ]);
  expect(await deviceSpeech.findVoiceId('zh')).toBe('mandarin');
});

test('a standard voice is preferred to a novelty voice', async () => {
  ExpoSpeech.getAvailableVoicesAsync.mockResolvedValue([
    { identifier: 'com.apple.speech.synthesis.voice.Bells', language: 'en-US' },
    { identifier: 'com.apple.voice.compact.en-US.Samantha', language: 'en-US' },
  ]);
  expect(await deviceSpeech.findVoiceId('en')).toMatch(/Samantha$/);
});

test('a voice list that never arrives counts as no voice', async () => {
  ExpoSpeech.getAvailableVoicesAsync.mockReturnValue(new Promise(() => {}));
  const voiceId = deviceSpeech.findVoiceId('ko');
  await jest.runAllTimersAsync();
  expect(await voiceId).toBeNull();
});

test('a sentence is spoken with the voice and a language without a region', async () => {
  ExpoSpeech.speak.mockImplementation((_text, options) => options.onDone());
  await deviceSpeech.speakSentence('안녕', { language: 'ko', voiceId: 'yuna', rate: 1.5 });
  expect(ExpoSpeech.speak).toHaveBeenCalledWith(
    '안녕',
    expect.objectContaining({ language: 'ko', voice: 'yuna', rate: 1.5 }),
  );
});
