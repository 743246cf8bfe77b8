import type { ReactNode } from 'react';
import { IconButton } from '@/src/components';
import type { Analysis } from '@/src/domain';
import { useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';
import type { VoicePlayer } from './useVoicePlayer';
import { buildVoiceScript } from './voiceScript';

interface VoiceButtonProps {
  player: VoicePlayer;
  stockName: string;
  analysis: Analysis;
}

export function VoiceButton({ player, stockName, analysis }: VoiceButtonProps): ReactNode {
  const translator = useTranslator();
  const { language, translate } = translator;
  const isVoiceOn = useAppStore((state) => state.settings.voiceOn);
  const englishName = useAppStore((state) => state.stocksByCode[analysis.code]?.nameEn);
  if (!isVoiceOn) return null;
  if (player.playback) {
    return (
      <IconButton
        icon="stop-circle"
        iconColor="accent"
        label={translate('voice.stop')}
        onPress={player.stopPlayback}
      />
    );
  }
  // Only a Korean voice can read Hangul.
  const spokenName = language === 'ko' ? stockName : (englishName ?? stockName);
  return (
    <IconButton
      icon="volume-high-outline"
      label={translate('voice.play')}
      onPress={() => void player.startPlayback(buildVoiceScript(spokenName, analysis, translator))}
    />
  );
}
