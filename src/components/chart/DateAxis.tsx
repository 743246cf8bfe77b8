import type { ReactNode } from 'react';
import { useTranslator } from '@/src/i18n';
import { ChartCanvas } from './ChartCanvas';
import { drawDateAxis, type DateAxisLayout } from './drawDateAxis';

export const DATE_AXIS_HEIGHT = 24;

/** The last label can extend under the value axis, which is `axisWidth` wide. */
export function DateAxis({
  axisWidth,
  ...layout
}: DateAxisLayout & { axisWidth: number }): ReactNode {
  const { language } = useTranslator();
  return (
    <ChartCanvas
      shapes={drawDateAxis(layout, language)}
      width={layout.scale.plotWidth + axisWidth}
      height={DATE_AXIS_HEIGHT}
      fontSize={layout.fontSize}
    />
  );
}
