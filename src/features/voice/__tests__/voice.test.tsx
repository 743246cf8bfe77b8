import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { advanceTimers, createMarketServices, pressControl, renderApp } from '@/test/renderApp';

const FIRST_SENTENCE = '삼성전자, 지금 탐욕 단계예요.';
const SECOND_SENTENCE = '일봉은 극단적 탐욕, 주봉은 중립 약세, 월봉은 탐욕 상태예요.';
const NO_VOICE_NOTICE = /자막만 보여드려요/;

async function playVoice(settings = {}, services = createMarketServices()) {
  const { store } = await renderApp('/stock/005930', services);
  await act(() => store.getState().updateSettings(settings));
  await pressControl('음성으로 듣기');
  return services.speech;
}

test('the commentary reads the stage, the timeframes, the drawdown and three reasons', async () => {
  const speech = await playVoice();
  while (speech.isSpeaking) await act(async () => speech.finishSentence());
  const reason = expect.stringMatching(/요\.$/);
  expect(speech.spokenSentences.map(({ sentence }) => sentence)).toEqual([
    FIRST_SENTENCE,
    SECOND_SENTENCE,
    '고점 대비 15.2% 하락했어요.',
    reason,
    reason,
    reason,
  ]);
});

test('speech uses the chosen rate', async () => {
  const speech = await playVoice({ voiceRate: 1.5 });
  expect(speech.spokenSentences).toMatchObject([{ rate: 1.5 }]);
});

test('subtitles follow sentence by sentence', async () => {
  const speech = await playVoice();
  expect(screen.getByText(FIRST_SENTENCE)).toBeOnTheScreen();
  await act(async () => speech.finishSentence());
  expect(screen.getByText(SECOND_SENTENCE)).toBeOnTheScreen();
});

test('subtitles can be turned off', async () => {
  await playVoice({ subtitles: false });
  expect(screen.queryByText(FIRST_SENTENCE)).toBeNull();
});

test('without a voice, subtitles advance on a timer, with a notice', async () => {
  const services = createMarketServices();
  services.speech.installedLanguages = [];
  await playVoice({ subtitles: false }, services);
  await advanceTimers(3000);
  expect(screen.getByText(SECOND_SENTENCE)).toBeOnTheScreen();
  expect(screen.getByText(NO_VOICE_NOTICE)).toBeOnTheScreen();
});

test('a sentence that the engine fails to speak stays as a subtitle', async () => {
  const speech = await playVoice();
  await act(async () => speech.failSentence());
  expect(screen.getByText(FIRST_SENTENCE)).toBeOnTheScreen();
  expect(screen.getByText(NO_VOICE_NOTICE)).toBeOnTheScreen();
});

test.each(['그만 듣기', '뒤로'])('pressing %s ends the speech', async (controlName) => {
  const speech = await playVoice();
  await pressControl(controlName);
  expect(speech.isSpeaking).toBe(false);
});

test('sending the app to the background ends the speech', async () => {
  const speech = await playVoice();
  for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
    if (eventName === 'change') await act(() => listener('background'));
  }
  expect(speech.isSpeaking).toBe(false);
});
