import type { Language } from '@/src/domain';
import type { Speech } from '@/src/services/Services';

const MIN_SUBTITLE_MS = 2500;
const READING_MS_PER_CHARACTER: Record<Language, number> = { ko: 130, en: 65, ja: 150, zh: 200 };

export interface Playback {
  sentence: string;
  /** False when the sentence is only shown, because no voice can speak it. */
  hasVoice: boolean;
}

interface PlayOptions {
  speech: Speech;
  language: Language;
  rate: number;
  signal: AbortSignal;
  onSentence(playback: Playback): void;
}

/** Speaks `sentences` in turn. Without a voice, or once it fails, it paces them for reading. */
export async function playScript(sentences: string[], options: PlayOptions): Promise<void> {
  const { speech, language, rate, signal, onSentence } = options;
  let voiceId = await speech.findVoiceId(language);
  let index = 0;
  while (index < sentences.length && !signal.aborted) {
    const sentence = sentences[index];
    onSentence({ sentence, hasVoice: voiceId !== null });
    try {
      if (voiceId !== null) await speech.speakSentence(sentence, { language, voiceId, rate });
      else await waitForReading(sentence, options);
      index++;
    } catch {
      voiceId = null;
    }
  }
}

function waitForReading(sentence: string, { language, rate }: PlayOptions): Promise<void> {
  const durationMs = Math.max(
    MIN_SUBTITLE_MS,
    sentence.length * READING_MS_PER_CHARACTER[language],
  );
  return new Promise((resolve) => setTimeout(resolve, durationMs / rate));
}
