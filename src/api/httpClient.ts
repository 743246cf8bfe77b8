import { create, type AxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import axiosRetry, { retryAfter, type IAxiosRetryConfig } from 'axios-retry';

const TIMEOUT_MS = 10_000;
const DIRECTORY_RETRY_COUNT = 30;
const MIN_DIRECTORY_RETRY_DELAY_MS = 1_000;
const MAX_DIRECTORY_RETRY_DELAY_MS = 3_000;

export type BackendConfig = Pick<AxiosRequestConfig, 'baseURL' | 'adapter'>;

function isTransientError(error: AxiosError): boolean {
  return error.response ? error.response.status >= 500 : error.code !== 'ERR_CANCELED';
}

function isDirectoryLoading(error: AxiosError): boolean {
  return error.response?.status === 503;
}

/** Repeats a request for 30 to 90 s while the server answers that its directory is loading. */
export const DIRECTORY_RETRY_POLICY: IAxiosRetryConfig = {
  retries: DIRECTORY_RETRY_COUNT,
  retryCondition(error) {
    const isFirstAttempt = !error.config?.['axios-retry']?.retryCount;
    return isDirectoryLoading(error) || (isFirstAttempt && isTransientError(error));
  },
  retryDelay(_retryCount, error) {
    if (!isDirectoryLoading(error)) return 0;
    const delayMs = Math.max(retryAfter(error), MIN_DIRECTORY_RETRY_DELAY_MS);
    return Math.min(delayMs, MAX_DIRECTORY_RETRY_DELAY_MS);
  },
};

/** Returns an axios instance that retries once after a timeout, a network error or a 5xx status. */
export function createHttpClient(backend: BackendConfig): AxiosInstance {
  const client = create({
    baseURL: backend.baseURL,
    adapter: backend.adapter,
    timeout: TIMEOUT_MS,
  });
  axiosRetry(client, {
    retries: 1,
    retryCondition: isTransientError,
    retryDelay: () => 0,
    shouldResetTimeout: true,
  });
  return client;
}
