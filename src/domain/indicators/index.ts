export { createIndicator, type IndicatorOf } from './createIndicator';
export type { VoteScale } from './Oscillator';
