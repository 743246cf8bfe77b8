import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '@/test/renderApp';

test('the price line states its extremes to a screen reader', async () => {
  await renderApp('/stock/005930');
  expect(
    screen.getByRole('img', { name: /^최근 1년 가격 차트, .*최고 [\d,]+원, 최저 [\d,]+원$/ }),
  ).toBeOnTheScreen();
});

test('a mini chart states the figure of the reason beside it', async () => {
  await renderApp('/stock/005930');
  await pressControl(/^RSI/);
  await pressControl('주봉', 'radio');
  const [, figure] = screen.getByRole('img', { name: /주봉 차트/ }).props['aria-label'].split(', ');
  expect(figure).toMatch(/^RSI \d+$/);
  expect(screen.getAllByText(new RegExp(`주봉 ${figure}`)).at(-1)).toBeOnTheScreen();
});
