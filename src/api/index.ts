export { createApiClient, type ApiClient } from './apiClient';
export { parseStockList } from './parseStockList';
export { mapInSlices, runInSlices } from './runInSlices';
