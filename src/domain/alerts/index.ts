export * from './fearAlert';
