export { AppearanceProvider } from './AppearanceProvider';
export { RootErrorBoundary, RootLayout } from './RootLayout';
