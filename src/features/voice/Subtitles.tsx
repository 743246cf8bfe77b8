import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { AppText, Notice } from '@/src/components';
import { useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';
import type { Playback } from './playScript';

/** Shows the current sentence when subtitles are on, and always when there is no voice. */
export function Subtitles({ playback }: { playback: Playback | null }): ReactNode {
  const { translate } = useTranslator();
  const areSubtitlesOn = useAppStore((state) => state.settings.subtitles);
  if (!playback || (playback.hasVoice && !areSubtitlesOn)) return null;
  return (
    <View padding="lg" gap="md" borderTopWidth={1} borderColor="hairline" backgroundColor="card">
      <AppText variant="section" weight="semibold" textAlign="center">
        {playback.sentence}
      </AppText>
      {!playback.hasVoice && (
        <Notice icon="volume-mute-outline" text={translate('voice.noVoice')} />
      )}
    </View>
  );
}
