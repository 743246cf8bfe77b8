export { SignalHistoryScreen } from './SignalHistoryScreen';
