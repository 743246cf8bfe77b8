export { FAULTS } from './faults';
export type { UpstreamStock } from './market';
export { SHORT_TIMEOUT_POLICY, startUpstream, type Upstream } from './startUpstream';
