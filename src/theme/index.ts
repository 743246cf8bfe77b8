export * from './colors';
export * from './fonts';
export * from './hooks';
export * from './ThemeProvider';
export * from './tokens';
