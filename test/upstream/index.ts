export { FAULTS } from './faults';
export type { UpstreamStock } from './market';
export { startUpstream, type Upstream } from './startUpstream';
