import { createLiveQuoteSource } from '..';
import { createMemoryCooldownStore } from '../memoryCooldownStore';
import { buildHistoryRequest } from './sourceFixture';

// These tests run the default policies on fake timers, so `fetch` is a mock and opens no socket.
const BASE_URL = 'mock://source';
const ENDPOINTS = { naverChart: BASE_URL, naverSearch: BASE_URL, yahoo: BASE_URL };
const CLIENT_CODE = '111110';
const JOB_CODE = '222220';

let source;
let requests;
let responseStatus;

beforeEach(() => {
  // p-queue starts its next task in a microtask.
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  requests = [];
  responseStatus = 200;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async ({ pathname }) => {
    requests.push({ time: Date.now(), pathname });
    const body = Buffer.from(pathname === '/ac' ? '{"items":[]}' : '[]');
    return { status: responseStatus, arrayBuffer: async () => body };
  });
  source = createLiveQuoteSource({
    endpoints: ENDPOINTS,
    cooldownStore: createMemoryCooldownStore(),
    clock: { getTime: () => new Date() },
  });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function requestHistories(requestCount, priority, provider = 'primary') {
  const code = priority === 'client' ? CLIENT_CODE : JOB_CODE;
  return Array.from({ length: requestCount }, () =>
    source.fetchHistory(buildHistoryRequest({ code, priority, provider })),
  );
}

function requestSearches(requestCount) {
  return Array.from({ length: requestCount }, () => source.searchStocks('삼성', new Map()));
}

async function settleRequests(...promiseGroups) {
  const outcomes = Promise.allSettled(promiseGroups.flat());
  await jest.runAllTimersAsync();
  return outcomes;
}

function getShortestIntervalMs() {
  return Math.min(...requests.slice(1).map(({ time }, index) => time - requests[index].time));
}

function countRequests(code, endIndex) {
  return requests.slice(0, endIndex).filter(({ pathname }) => pathname.includes(code)).length;
}

test("Naver's hosts together get 4 requests a second", async () => {
  await settleRequests(
    requestHistories(20, 'client'),
    requestHistories(20, 'job'),
    requestSearches(10),
  );
  expect(requests).toHaveLength(50);
  expect(getShortestIntervalMs()).toBe(250);
});

test('Yahoo gets 1 request a second', async () => {
  await settleRequests(requestHistories(5, 'client', 'fallback'));
  expect(getShortestIntervalMs()).toBe(1000);
});

test('a retry counts against the rate', async () => {
  responseStatus = 503;
  await settleRequests(requestHistories(20, 'client'));
  expect(requests).toHaveLength(60);
  expect(getShortestIntervalMs()).toBe(250);
});

test('without client traffic, the job gets the full request rate', async () => {
  await settleRequests(requestHistories(41, 'job'));
  expect(requests[40].time - requests[0].time).toBe(10_000);
});

test("a client's request has priority over the job's queued requests", async () => {
  await settleRequests(requestHistories(50, 'job'), requestHistories(1, 'client'));
  expect(countRequests(CLIENT_CODE, 2)).toBe(1);
});

test('the job keeps about a fifth of the rate under client traffic', async () => {
  await settleRequests(
    requestHistories(200, 'client'),
    requestSearches(20),
    requestHistories(50, 'job'),
  );
  expect(countRequests(JOB_CODE, 100)).toBeGreaterThanOrEqual(19);
});

test.each([
  ['client', () => requestHistories(1000, 'client'), 243],
  ['search', () => requestSearches(1000), 21],
])(
  '%s requests past the queue limit are rejected',
  async (priority, sendRequests, expectedCount) => {
    const outcomes = await settleRequests(sendRequests());
    expect(requests).toHaveLength(expectedCount);
    expect(outcomes.at(-1).reason.message).toContain(`the ${priority} request queue is full`);
  },
);

test('a block cancels the requests that are already queued', async () => {
  responseStatus = 429;
  const outcomes = await settleRequests(
    requestHistories(50, 'client'),
    requestHistories(50, 'job'),
  );
  expect(requests).toHaveLength(1);
  expect(outcomes.filter(({ status }) => status === 'rejected')).toHaveLength(100);
});
