export { BalanceButton } from './BalanceButton';
export { FeatureEntry } from './FeatureEntry';
export { FeatureGate } from './FeatureGate';
export { WalletScreen } from './WalletScreen';
