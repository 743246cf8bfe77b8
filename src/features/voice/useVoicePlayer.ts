import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useTranslator } from '@/src/i18n';
import { useAppStore, useServices } from '@/src/store';
import { playScript, type Playback } from './playScript';

export interface VoicePlayer {
  /** Null while nothing is playing. */
  playback: Playback | null;
  startPlayback(sentences: string[]): Promise<void>;
  stopPlayback(): void;
}

/** Playback stops when the screen loses focus or the app moves to the background. */
export function useVoicePlayer(): VoicePlayer {
  const { speech } = useServices();
  const { language } = useTranslator();
  const rate = useAppStore((state) => state.settings.voiceRate);
  const [playback, setPlayback] = useState<Playback | null>(null);
  const abortController = useRef<AbortController | null>(null);

  const stopPlayback = useCallback(() => {
    if (!abortController.current) return;
    abortController.current.abort();
    abortController.current = null;
    speech.stopSpeaking();
    setPlayback(null);
  }, [speech]);
  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') stopPlayback();
    });
    return () => subscription.remove();
  }, [stopPlayback]);

  async function startPlayback(sentences: string[]): Promise<void> {
    stopPlayback();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    // Finding a voice can take seconds, so the first subtitle does not wait for it.
    setPlayback({ sentence: sentences[0], hasVoice: true });
    await playScript(sentences, { speech, language, rate, signal, onSentence: setPlayback });
    if (!signal.aborted) stopPlayback();
  }

  return { playback, startPlayback, stopPlayback };
}
