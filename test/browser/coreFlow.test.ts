import { openApp, tapControl } from './openApp';

const ROW_WITH_STAGE = /^[^,]+, (극단적 공포|공포|중립 약세|중립 강세|탐욕|극단적 탐욕), /;

test('a starred stock has one stage on Home, on Detail and in Favorites after a reload', async () => {
  const page = await openApp();
  await tapControl(page, '확인하고 시작하기');

  const rows = page.getByRole('button', { name: ROW_WITH_STAGE });
  const rowLabel = await rows.first().getAttribute('aria-label');
  const [stockName, stageName] = rowLabel.split(', ');
  await tapControl(page, `${stockName} 관심종목에 추가`);
  await tapControl(page, rowLabel);
  await page.getByRole('heading', { name: stageName, exact: true }).waitFor();

  await page.reload();
  await tapControl(page, '뒤로');
  await tapControl(page, '관심종목', 'tab');
  await page.getByRole('heading', { name: '관심종목' }).waitFor();
  expect(await rows.getAttribute('aria-label')).toBe(rowLabel);
});
