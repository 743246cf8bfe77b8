import type { ReactNode } from 'react';
import { describeChange, formatPercentChange, roundNumber, useTranslator } from '@/src/i18n';
import { getChangeColor } from '@/src/theme';
import { AppText, type AppTextProps } from './AppText';

/** A percent change with its sign and colour. */
export function ChangeText({
  percent,
  ...textProps
}: AppTextProps & { percent: number }): ReactNode {
  const translator = useTranslator();
  return (
    <AppText
      aria-label={describeChange(percent, translator)}
      color={getChangeColor(roundNumber(percent, 2))}
      {...textProps}
    >
      {formatPercentChange(percent)}
    </AppText>
  );
}
