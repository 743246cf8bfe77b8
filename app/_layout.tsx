export { RootLayout as default, RootErrorBoundary as ErrorBoundary } from '@/src/features/shell';

/** Puts Home under a deep-linked screen, so that Back leads there. */
export const unstable_settings = { anchor: '(tabs)' };
