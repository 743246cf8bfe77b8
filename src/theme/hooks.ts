import { useThemeName } from '@tamagui/core';
import { useWindowDimensions } from 'react-native';
import { COLORS_BY_SCHEME, type Colors } from './colors';

const LARGE_TEXT_FONT_SCALE = 1.25;

/** Returns colour values for components that do not read Tamagui tokens, such as SVG. */
export function useColors(): Colors {
  return useThemeName() === 'dark' ? COLORS_BY_SCHEME.dark : COLORS_BY_SCHEME.light;
}

/** Returns true when side-by-side layouts have to stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_FONT_SCALE;
}
