import type { ReactNode } from 'react';
import { AppText, Row } from '@/src/components';
import { ChartCanvas } from '@/src/components/chart';
import { COMPACT_FONT_SCALE_LIMIT } from '@/src/theme';
import type { LegendItem } from './indicators/IndicatorChart';

const SWATCH_SIZE = 10;
const SWATCH_SHAPES = {
  line: { path: 'M0 3.75h10v2.5H0Z' },
  area: { path: 'M0 0h10v10H0Z', opacity: 0.5 },
  up: { path: 'M5 1l5 8H0Z' },
  down: { path: 'M5 9l5-8H0Z' },
};

interface LegendEntryProps extends Pick<LegendItem, 'label' | 'swatch'> {
  value?: string;
}

export function LegendEntry({ label, swatch, value }: LegendEntryProps): ReactNode {
  return (
    <Row gap="xs">
      {swatch && (
        <ChartCanvas
          shapes={[{ ...SWATCH_SHAPES[swatch.symbol], fill: swatch.color }]}
          width={SWATCH_SIZE}
          height={SWATCH_SIZE}
          fontSize={SWATCH_SIZE}
        />
      )}
      <AppText
        variant="micro"
        color="secondaryText"
        flexGrow={1}
        flexShrink={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {label}
      </AppText>
      {value !== undefined && (
        <AppText variant="micro" weight="semibold" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {value}
        </AppText>
      )}
    </Row>
  );
}
