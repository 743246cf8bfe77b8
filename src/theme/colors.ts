import { getStage, type Stage, type Vote, type VoteDirection } from '@/src/domain';

const lightColors = {
  canvas: '#F7F7F4',
  card: '#FFFFFF',
  raised: '#EAEBE7',
  hairline: '#DFE1DC',
  outline: '#7A827E',
  scrim: '#00000066',
  text: '#1A1F1D',
  secondaryText: '#575F5B',
  accent: '#0A6B52',
  accentPressed: '#07523F',
  accentSurface: '#DCEFE7',
  onAccent: '#FFFFFF',
  warning: '#7A4E00',
  warningSurface: '#FBEFD3',
  rise: '#C0222E',
  fall: '#1A58C7',
  extremeFearSurface: '#1A50BA',
  fearSurface: '#B9D3FF',
  bearishSurface: '#E2ECFC',
  bullishSurface: '#FDE7E3',
  greedSurface: '#FFC2BC',
  extremeGreedSurface: '#BC1F2B',
  onFearSurface: '#123E92',
  onGreedSurface: '#8E1620',
  onExtremeSurface: '#FFFFFF',
  chartOrange: '#B45F00',
  chartPurple: '#7B45C9',
  chartTeal: '#0B7C8C',
  chartPink: '#B8368A',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  canvas: '#151718',
  card: '#212426',
  raised: '#2E3234',
  hairline: '#33383A',
  outline: '#848C89',
  scrim: '#000000B8',
  text: '#F2F3F1',
  secondaryText: '#AAB1AE',
  accent: '#5AD6A8',
  accentPressed: '#8AE6C4',
  accentSurface: '#1C3A31',
  onAccent: '#0E211B',
  warning: '#F4C168',
  warningSurface: '#382D17',
  rise: '#FF8A8A',
  fall: '#82B4FF',
  extremeFearSurface: '#2C68DE',
  fearSurface: '#1F4283',
  bearishSurface: '#202E47',
  bullishSurface: '#422829',
  greedSurface: '#7C272C',
  extremeGreedSurface: '#CF303A',
  onFearSurface: '#C4DBFF',
  onGreedSurface: '#FFD0CC',
  onExtremeSurface: '#FFFFFF',
  chartOrange: '#F5A94D',
  chartPurple: '#BD9BFF',
  chartTeal: '#55CCDC',
  chartPink: '#F58CCB',
};

export const COLORS_BY_SCHEME = { light: lightColors, dark: darkColors };

export interface SurfaceColors {
  surface: ColorName;
  text: ColorName;
}

export const STAGE_COLORS: Record<Stage, SurfaceColors> = {
  EXTREME_FEAR: { surface: 'extremeFearSurface', text: 'onExtremeSurface' },
  FEAR: { surface: 'fearSurface', text: 'onFearSurface' },
  NEUTRAL_BEARISH: { surface: 'bearishSurface', text: 'onFearSurface' },
  NEUTRAL_BULLISH: { surface: 'bullishSurface', text: 'onGreedSurface' },
  GREED: { surface: 'greedSurface', text: 'onGreedSurface' },
  EXTREME_GREED: { surface: 'extremeGreedSurface', text: 'onExtremeSurface' },
};

export const GREY_COLORS: SurfaceColors = { surface: 'raised', text: 'secondaryText' };

/** A vote has the colours of the stage of an equal score; 0 and a missing vote are grey. */
export function getVoteColors(vote: Vote | undefined): SurfaceColors {
  return vote ? STAGE_COLORS[getStage(vote)] : GREY_COLORS;
}

export const DIRECTION_COLORS: Record<VoteDirection, ColorName> = {
  fear: 'fall',
  neutral: 'secondaryText',
  greed: 'rise',
};

/** Korean convention: red is up and blue is down. */
export function getChangeColor(change: number): ColorName {
  if (change > 0) return 'rise';
  return change < 0 ? 'fall' : 'secondaryText';
}
