import { FAULTS } from '@/test/upstream';
import { checkEndpoints } from '../checkEndpoints';
import { setUpSourceFixture } from './sourceFixture';

const fixture = setUpSourceFixture();

async function runChecks() {
  const lines = [];
  const failureCount = await checkEndpoints(fixture.options, (line) => lines.push(line));
  return { failureCount, lines };
}

test('working endpoints get one OK line each', async () => {
  expect(await runChecks()).toEqual({
    failureCount: 0,
    lines: Array(13).fill(expect.stringMatching(/^OK /)),
  });
  expect(new Set(fixture.upstream.requests.map(({ route }) => route)).size).toBe(10);
});

test.each([
  ['yahooChart', FAULTS.tooManyRequests, /^FAIL +Yahoo chart +Yahoo failed with HTTP 429/],
  ['dayChart', { body: [] }, /^FAIL +Naver day chart +the response lacks the expected rows/],
])(
  'a fault in %s fails that check, and the others still run',
  async (route, fault, expectedLine) => {
    fixture.upstream.injectFault(route, fault);
    const { failureCount, lines } = await runChecks();
    expect(failureCount).toBe(1);
    expect(lines).toHaveLength(13);
    expect(lines).toContainEqual(expect.stringMatching(expectedLine));
  },
);
