import { act, screen } from '@testing-library/react-native';
import {
  advanceTimers,
  createCandles,
  createMarketServices,
  ECOPRO,
  HYUNDAI,
  renderSubscribedApp,
  SAMSUNG,
} from '@/test/renderApp';

async function renderWithFavorites(stocks, services = createMarketServices()) {
  const { store } = await renderSubscribedApp('/ai-analysis', services);
  for (const stock of stocks) await act(() => void store.getState().toggleFavorite(stock));
  await advanceTimers();
}

function listTexts(pattern) {
  return screen.getAllByText(pattern).map((element) => element.children.join(''));
}

test('favourites are grouped by stage, sorted by score', async () => {
  await renderWithFavorites([HYUNDAI, SAMSUNG, ECOPRO]);
  expect(listTexts(/^((극단적 )?(공포|탐욕)|중립 .세|삼성전자|현대차|에코프로)$/)).toEqual([
    '극단적 공포',
    '공포',
    '에코프로',
    '중립 약세',
    '중립 강세',
    '탐욕',
    '삼성전자',
    '현대차',
    '극단적 탐욕',
  ]);
});

test('a favourite shows its score and top reason', async () => {
  await renderWithFavorites([SAMSUNG]);
  expect(screen.getByRole('button', { name: /^삼성전자, \+0\.67, 최근 .+요$/ })).toBeOnTheScreen();
});

test('a favourite without a stage is in a separate group', async () => {
  const services = createMarketServices();
  services.backend.setStock(SAMSUNG, createCandles(1, 10));
  await renderWithFavorites([SAMSUNG], services);
  expect(listTexts(/^(표정이 없는 종목|삼성전자)$/)).toEqual(['표정이 없는 종목', '삼성전자']);
});

test('without favourites it shows the empty state above the disclaimer', async () => {
  await renderWithFavorites([]);
  expect(screen.getByText('관심종목을 추가하면 표정별로 나눠드려요')).toBeOnTheScreen();
  expect(screen.getByText(/투자 권유가 아닙니다/)).toBeOnTheScreen();
});

test('without favourites it describes no sort order', async () => {
  await renderWithFavorites([]);
  expect(screen.queryByText(/점수가 낮은 순서/)).toBeNull();
});
