export * from './useCurrentTime';
export * from './useDebouncedValue';
export * from './useReportSaveResult';
