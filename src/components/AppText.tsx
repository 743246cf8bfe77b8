import { Text, type GetProps } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslator } from '@/src/i18n';
import {
  FONT_WEIGHTS,
  needsSystemFont,
  TEXT_STYLES,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/src/theme';

/** Tamagui maps these to `numberOfLines={1}`. */
const SINGLE_LINE_STYLE = {
  textOverflow: 'ellipsis',
  whiteSpace: 'nowrap',
  overflow: 'hidden',
} as const;

export interface AppTextProps extends Omit<GetProps<typeof Text>, 'color'> {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  isSingleLine?: boolean;
}

export function AppText({
  variant = 'body',
  weight = 'regular',
  color = 'text',
  isSingleLine,
  ...textProps
}: AppTextProps): ReactNode {
  const { language } = useTranslator();
  // Pretendard has one family for each weight.
  const font = needsSystemFont(language)
    ? ({ fontFamily: 'system', fontWeight: FONT_WEIGHTS[weight] } as const)
    : { fontFamily: weight };
  return (
    <Text
      {...font}
      {...TEXT_STYLES[variant]}
      {...(isSingleLine && SINGLE_LINE_STYLE)}
      color={color}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
    />
  );
}
