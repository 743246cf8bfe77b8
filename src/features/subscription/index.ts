export { describeFeature } from './describeFeature';
export { PaywallScreen } from './PaywallScreen';
export { useIsSubscribed } from './useIsSubscribed';
