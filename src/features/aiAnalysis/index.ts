export { AiAnalysisScreen } from './AiAnalysisScreen';
