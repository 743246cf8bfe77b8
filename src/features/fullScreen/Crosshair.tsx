import { View } from '@tamagui/core';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText, Row } from '@/src/components';
import type { TimeScale } from '@/src/components/chart/viewport';
import type { Candle } from '@/src/domain';
import { formatLegendValue, LegendEntry, type ChartModel } from '@/src/features/charts';
import { formatDate, formatPrice, formatVolume, useTranslator } from '@/src/i18n';
import { COMPACT_FONT_SCALE_LIMIT, SPACE } from '@/src/theme';

const PRICE_FIELDS = ['open', 'high', 'low', 'close'] as const;
/** In ems. */
const ROW_HEIGHT = 1.45;
/** The height of the date and the padding, in rows. */
const HEADER_ROW_COUNT = 2.5;

interface CrosshairProps {
  candle: Candle;
  index: number;
  legend: ChartModel['legend'];
  scale: TimeScale;
  height: number;
  fontSize: number;
}

/** A line through all panes, and a tooltip with the candle's figures on the other side of the plot. */
export function Crosshair({
  candle,
  index,
  legend,
  scale,
  height,
  fontSize,
}: CrosshairProps): ReactNode {
  const { language, translate } = useTranslator();
  const date = formatDate(candle.date, language);
  const rows = [
    ...PRICE_FIELDS.map((field) => ({
      label: translate(`chart.candle.${field}`),
      value: formatPrice(candle[field], language),
    })),
    { label: translate('chart.candle.volume'), value: formatVolume(candle.volume, language) },
    ...legend
      .filter(({ getValue }) => getValue)
      .map((item) => ({ ...item, value: formatLegendValue(item, index) })),
  ];
  const announcement = [date, ...rows.map(({ label, value }) => `${label} ${value}`)].join(', ');
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  const maxRowCount = Math.max(1, Math.floor(height / (ROW_HEIGHT * fontSize) - HEADER_ROW_COUNT));
  const columnCount = Math.ceil(rows.length / maxRowCount);
  const rowCount = Math.ceil(rows.length / columnCount);
  const columns = Array.from({ length: columnCount }, (_, column) =>
    rows.slice(column * rowCount, (column + 1) * rowCount),
  );
  const x = scale.getX(index);
  const side = x > 0.58 * scale.plotWidth ? { left: 0 } : { right: SPACE.xs };

  return (
    <View pointerEvents="none" position="absolute" top={0} left={0} right={0} height={height}>
      <View
        position="absolute"
        left={x - 0.5}
        width={1}
        height={height}
        backgroundColor="secondaryText"
      />
      <View
        accessible
        aria-label={announcement}
        testID="crosshair-tooltip"
        position="absolute"
        {...side}
        maxWidth="98%"
        padding="sm"
        gap="xs"
        borderRadius="chip"
        borderWidth={1}
        borderColor="hairline"
        backgroundColor="card"
      >
        <AppText variant="micro" weight="bold" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {date}
        </AppText>
        <Row alignItems="flex-start" gap="md">
          {columns.map((column, columnIndex) => (
            <View key={columnIndex} flexShrink={1} minWidth={10 * fontSize} gap={2}>
              {column.map((row) => (
                <LegendEntry key={row.label} {...row} />
              ))}
            </View>
          ))}
        </Row>
      </View>
    </View>
  );
}
