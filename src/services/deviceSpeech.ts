import { greatest } from 'd3-array';
import * as ExpoSpeech from 'expo-speech';
import type { Language } from '@/src/domain';
import type { Speech } from './Services';

/** The voice list stays pending for as long as the speech engine is initializing. */
const VOICE_LIST_TIMEOUT_MS = 3000;

/** Chinese excludes `zh-HK`, whose voices speak Cantonese. */
const VOICE_LOCALE_PATTERNS: Record<Language, RegExp> = {
  ko: /^ko(-|$)/,
  en: /^en(-|$)/,
  ja: /^ja(-|$)/,
  zh: /^zh(-CN|-TW|$)/,
};

/** iOS lists its novelty and Eloquence voices beside the standard `com.apple.voice` ones. */
function getVoiceRank({ identifier, quality }: ExpoSpeech.Voice): number {
  if (/speech\.synthesis|eloquence/.test(identifier)) return 0;
  return quality === ExpoSpeech.VoiceQuality.Enhanced ? 2 : 1;
}

export const deviceSpeech: Speech = {
  async findVoiceId(language) {
    const voices = await Promise.race([
      ExpoSpeech.getAvailableVoicesAsync().catch(() => []),
      new Promise<[]>((resolve) => setTimeout(resolve, VOICE_LIST_TIMEOUT_MS, [])),
    ]);
    const candidates = voices.filter((voice) =>
      VOICE_LOCALE_PATTERNS[language].test(voice.language),
    );
    return greatest(candidates, getVoiceRank)?.identifier ?? null;
  },

  speakSentence(sentence, { language, voiceId, rate }) {
    return new Promise((resolve, reject) => {
      // Android ignores a `language` that has a region, such as `ko-KR`.
      ExpoSpeech.speak(sentence, {
        language,
        voice: voiceId,
        rate,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    });
  },

  stopSpeaking() {
    void ExpoSpeech.stop();
  },
};
