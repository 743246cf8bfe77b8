export * from './sector';
export * from './stock';
