export * from './sector';
export * from './stock';
export * from './specialListing';
