import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { useTranslator } from '@/src/i18n';
import {
  COMPACT_FONT_SCALE_LIMIT,
  FONT_WEIGHTS,
  needsSystemFont,
  TEXT_STYLES,
  useColors,
} from '@/src/theme';
import type { Shape } from './shapes';

const DASH_PATTERN = [3, 3];
/** The distance from the middle of a digit to its baseline, in ems. */
const BASELINE_OFFSET = 0.35;

const PRETENDARD_FONTS = {
  regular: { fontFamily: 'Pretendard-Regular' },
  bold: { fontFamily: 'Pretendard-SemiBold' },
};
const SYSTEM_FONTS = {
  regular: { fontFamily: 'system-ui' },
  bold: { fontFamily: 'system-ui', fontWeight: FONT_WEIGHTS.semibold },
};

/** SVG text ignores the system's font scale, so charts apply it themselves. */
export function useChartFontSize(): number {
  return (
    TEXT_STYLES.micro.fontSize * Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE_LIMIT)
  );
}

interface ShapeListProps {
  shapes: Shape[];
  fontSize: number;
}

export function ShapeList({ shapes, fontSize }: ShapeListProps): ReactNode {
  const colors = useColors();
  const { language } = useTranslator();
  const fonts = needsSystemFont(language) ? SYSTEM_FONTS : PRETENDARD_FONTS;
  return shapes.map((shape, index) =>
    'text' in shape ? (
      <Text
        key={index}
        {...(shape.isBold ? fonts.bold : fonts.regular)}
        x={shape.x}
        y={shape.y + BASELINE_OFFSET * fontSize}
        fontSize={fontSize}
        textAnchor={shape.anchor}
        fill={colors[shape.color ?? 'secondaryText']}
      >
        {shape.text}
      </Text>
    ) : (
      shape.path !== '' && (
        <Path
          key={index}
          d={shape.path}
          fill={shape.fill ? colors[shape.fill] : 'none'}
          stroke={shape.stroke && colors[shape.stroke]}
          strokeWidth={shape.strokeWidth}
          strokeLinejoin="round"
          strokeDasharray={shape.isDashed ? DASH_PATTERN : undefined}
          opacity={shape.opacity}
        />
      )
    ),
  );
}

/** Decorative, and clipped to its size. The parent has the accessibility label and the gestures. */
export function ChartCanvas({
  width,
  height,
  ...listProps
}: ShapeListProps & { width: number; height: number }): ReactNode {
  return (
    <Svg aria-hidden width={width} height={height} style={{ pointerEvents: 'none' }}>
      <ShapeList {...listProps} />
    </Svg>
  );
}
