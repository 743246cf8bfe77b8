import { launchChromium } from './launchChromium';

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});
afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
afterAll(() => browser.close());

/** Opens a fresh install on a small touch phone. */
export async function openApp(contextOptions = {}) {
  const context = await browser.newContext({
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 360, height: 640 },
    locale: 'ko-KR',
    hasTouch: true,
    isMobile: true,
    ...contextOptions,
  });
  const page = await context.newPage();
  await page.goto('/');
  return page;
}

export function tapControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).first().tap();
}

/** Opens Detail for the first KOSPI stock as a subscriber. */
export async function openDetailAsSubscriber(contextOptions = {}) {
  const page = await openApp(contextOptions);
  await tapControl(page, '확인하고 시작하기');
  await tapControl(page, 'Developer menu');
  await tapControl(page, 'subscribed', 'radio');
  await tapControl(page, '닫기');
  await tapControl(page, /\d원, /);
  return page;
}
