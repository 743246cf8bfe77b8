import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Rect, Svg } from 'react-native-svg';
import { AppText, Touchable } from '@/src/components';
import type { SectorSummary } from '@/src/domain';
import { getSectorName, useTranslator, type Translator } from '@/src/i18n';
import { GREY_COLORS, RADIUS, useColors } from '@/src/theme';
import { layoutHeatmap, type Size } from './heatmapLayout';
import { getMetricValue, type HeatmapMetric, type MetricValue } from './heatmapViewModel';

const LARGE_TILE_SIZE = 140;

/** Each line is truncated on its own, because wrapping in a narrow tile breaks inside words. */
function splitAtFirstSpace(name: string): string[] {
  const [firstWord, ...otherWords] = name.split(' ');
  return otherWords.length > 0 ? [firstWord, otherWords.join(' ')] : [firstWord];
}

function describeTile(
  sectors: SectorSummary[],
  metric: HeatmapMetric,
  translator: Translator,
): MetricValue & { name: string } {
  const { language, translate } = translator;
  if (sectors.length === 1) {
    return {
      name: getSectorName(sectors[0].sector, language),
      ...getMetricValue(sectors[0], metric, translator),
    };
  }
  const text = translate('heatmap.sectorCount', { sectorCount: sectors.length });
  return { name: translate('heatmap.otherSectors'), text, spokenText: text, colors: GREY_COLORS };
}

interface TreemapProps {
  sectors: SectorSummary[];
  metric: HeatmapMetric;
  size: Size;
  onPressTile(sectors: SectorSummary[]): void;
}

export function Treemap({ sectors, metric, size, onPressTile }: TreemapProps): ReactNode {
  const translator = useTranslator();
  const colorValues = useColors();
  const tiles = layoutHeatmap(sectors, size).map((tile) => ({
    ...tile,
    ...describeTile(tile.sectors, metric, translator),
  }));
  return (
    <View {...size} position="relative">
      <Svg {...size}>
        {tiles.map(({ name, x, y, width, height, colors }) => (
          <Rect
            key={name}
            x={x}
            y={y}
            width={width}
            height={height}
            rx={RADIUS.chip}
            fill={colorValues[colors.surface]}
          />
        ))}
      </Svg>
      {tiles.map((tile) => {
        const nameLines =
          tile.width >= LARGE_TILE_SIZE ? [tile.name] : splitAtFirstSpace(tile.name);
        const textProps = {
          variant: Math.min(tile.width, tile.height) >= LARGE_TILE_SIZE ? 'title' : 'micro',
          color: tile.colors.text,
          textAlign: 'center',
          allowFontScaling: false,
        } as const;
        return (
          <View
            key={tile.name}
            position="absolute"
            left={tile.x}
            top={tile.y}
            width={tile.width}
            height={tile.height}
          >
            <Touchable
              label={`${tile.name}, ${tile.spokenText}`}
              onPress={() => onPressTile(tile.sectors)}
              flex={1}
              borderRadius="chip"
              paddingHorizontal={2}
              pressedColor="scrim"
            >
              {nameLines.map((line) => (
                <AppText key={line} {...textProps} weight="bold" isSingleLine>
                  {line}
                </AppText>
              ))}
              <AppText {...textProps}>{tile.text}</AppText>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}
