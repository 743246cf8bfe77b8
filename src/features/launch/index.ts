export { LaunchGate } from './LaunchGate';
export { NotFoundScreen } from './NotFoundScreen';
export { RecoveryScreen } from './RecoveryScreen';
