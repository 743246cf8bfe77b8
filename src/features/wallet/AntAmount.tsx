import type { ReactNode } from 'react';
import { Circle, Ellipse, Path, Svg } from 'react-native-svg';
import { AppText, Icon, Row } from '@/src/components';
import { UNLOCK_COST } from '@/src/domain';
import { formatNumber } from '@/src/i18n';
import { COMPACT_FONT_SCALE_LIMIT, useColors } from '@/src/theme';

const ANTENNAE_AND_LEGS =
  'M11 4 8.5 1.5M13 4l2.5-2.5M12 11 6.5 9 5 6.5M12 11l5.5-2L19 6.5M4 13.5l3-1.5h10l3 1.5M12 12l-5.5 4L5 20M12 12l5.5 4L19 20';

/** Drawn, because the ant emoji is black and invisible on the dark canvas. */
export function AntIcon({ size }: { size: number }): ReactNode {
  const color = useColors().text;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill={color}>
      <Path
        d={ANTENNAE_AND_LEGS}
        fill="none"
        stroke={color}
        strokeWidth={1.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={12} cy={6} r={2.8} />
      <Circle cx={12} cy={11.3} r={2.2} />
      <Ellipse cx={12} cy={18.2} rx={3.4} ry={4.6} />
    </Svg>
  );
}

export function AntAmount({ antCount }: { antCount: number }): ReactNode {
  return (
    <Row gap={2}>
      <AntIcon size={18} />
      <AppText weight="bold" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {formatNumber(antCount)}
      </AppText>
    </Row>
  );
}

export function UnlockCost(): ReactNode {
  return (
    <Row
      gap="xs"
      paddingHorizontal={10}
      paddingVertical="xs"
      borderRadius="pill"
      backgroundColor="raised"
    >
      <Icon name="lock-closed" size={13} color="secondaryText" />
      <AntAmount antCount={UNLOCK_COST} />
    </Row>
  );
}
