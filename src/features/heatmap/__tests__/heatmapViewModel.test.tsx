import { createTranslator } from '@/src/i18n';
import { STAGE_COLORS } from '@/src/theme';
import { getMetricValue } from '../heatmapViewModel';

test.each([
  [-3, 'EXTREME_FEAR'],
  [-1, 'FEAR'],
  [-0.99, 'NEUTRAL_BEARISH'],
  [0.99, 'NEUTRAL_BULLISH'],
  [1, 'GREED'],
  [3, 'EXTREME_GREED'],
])('a change of %d%% has the colours of %s', (averageChangePct, stage) => {
  const { colors } = getMetricValue({ averageChangePct }, 'change', createTranslator('en'));
  expect(colors).toEqual(STAGE_COLORS[stage]);
});
