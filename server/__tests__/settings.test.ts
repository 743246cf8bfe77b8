import { readSettings } from '../settings';

const DATABASE_URL = 'postgres://user:secret@localhost:5432/pyojeong';

test('uses the defaults for unset and blank variables', () => {
  expect(readSettings({ DATABASE_URL, PORT: ' ' })).toMatchObject({
    databaseUrl: DATABASE_URL,
    port: 4100,
    limits: { requestsPerMinute: 6000, trustedProxyCount: 0 },
  });
});

test('reads each variable', () => {
  const variables = { PORT: ' 8080 ', REQUESTS_PER_MINUTE: '100', TRUSTED_PROXY_COUNT: '2' };

  expect(readSettings({ DATABASE_URL, ...variables })).toMatchObject({
    port: 8080,
    limits: { requestsPerMinute: 100, trustedProxyCount: 2 },
  });
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'user:secret@localhost'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['REQUESTS_PER_MINUTE', '0'],
  ['TRUSTED_PROXY_COUNT', 'true'],
])('names %s when it is %s, without a password', (name, value) => {
  const readInvalidSettings = () => readSettings({ DATABASE_URL, [name]: value });

  expect(readInvalidSettings).toThrow(name);
  expect(readInvalidSettings).not.toThrow('secret');
});
