export { Subtitles } from './Subtitles';
export { useVoicePlayer } from './useVoicePlayer';
export { VoiceButton } from './VoiceButton';
