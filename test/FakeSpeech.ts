import { LANGUAGES, type Language } from '@/src/domain';
import type { Speech, SpeechOptions } from '@/src/services/Services';

/** A sentence lasts until `finishSentence`, `failSentence` or `stopSpeaking` is called. */
export class FakeSpeech implements Speech {
  installedLanguages: Language[] = [...LANGUAGES];
  readonly spokenSentences: ({ sentence: string } & SpeechOptions)[] = [];
  private utterance: { resolve(): void; reject(error: Error): void } | null = null;

  get isSpeaking(): boolean {
    return this.utterance !== null;
  }

  async findVoiceId(language: Language): Promise<string | null> {
    return this.installedLanguages.includes(language) ? `voice-${language}` : null;
  }

  speakSentence(sentence: string, options: SpeechOptions): Promise<void> {
    this.spokenSentences.push({ sentence, ...options });
    return new Promise((resolve, reject) => (this.utterance = { resolve, reject }));
  }

  stopSpeaking(): void {
    this.finishSentence();
  }

  finishSentence(): void {
    this.utterance?.resolve();
    this.utterance = null;
  }

  failSentence(): void {
    this.utterance?.reject(new Error('The speech engine failed'));
    this.utterance = null;
  }
}
