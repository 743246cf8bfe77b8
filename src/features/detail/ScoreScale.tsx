import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Row, StageFace } from '@/src/components';
import { STAGE_BOUNDARIES, STAGES } from '@/src/domain';
import { STAGE_COLORS } from '@/src/theme';

const MIN_SCORE = STAGE_BOUNDARIES[0];
const SCORE_RANGE = STAGE_BOUNDARIES[STAGES.length] - MIN_SCORE;
const BAND_HEIGHT = 10;
const MARKER_SIZE = 20;

/** The six bands, each as wide as its score range, with a marker at `score`. */
export function ScoreScale({ score }: { score: number }): ReactNode {
  return (
    <Row aria-hidden position="relative">
      {STAGES.map((stage, index) => (
        <View
          key={stage}
          width={`${(100 * (STAGE_BOUNDARIES[index + 1] - STAGE_BOUNDARIES[index])) / SCORE_RANGE}%`}
          paddingHorizontal={1}
          gap="sm"
          alignItems="center"
        >
          <View
            alignSelf="stretch"
            height={BAND_HEIGHT}
            borderRadius="pill"
            backgroundColor={STAGE_COLORS[stage].surface}
          />
          <StageFace stage={stage} size={16} />
        </View>
      ))}
      <View
        position="absolute"
        top={(BAND_HEIGHT - MARKER_SIZE) / 2}
        left={`${(100 * (score - MIN_SCORE)) / SCORE_RANGE}%`}
        marginLeft={-MARKER_SIZE / 2}
        width={MARKER_SIZE}
        height={MARKER_SIZE}
        borderRadius="pill"
        borderWidth={3}
        borderColor="card"
        backgroundColor="text"
      />
    </Row>
  );
}
