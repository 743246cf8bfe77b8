import { act, screen } from '@testing-library/react-native';
import * as stockRowViewModel from '@/src/features/stocks/stockRowViewModel';
import {
  advanceTimers,
  createCandles,
  createMarketServices,
  HYUNDAI,
  pressControl,
  pressTab,
  renderApp,
  reopenApp,
  restartApp,
  SAMSUNG,
} from '@/test/renderApp';

function getRow(name) {
  return screen.getByRole('button', { name });
}

test('a row is one button that speaks its name, stage, price, change and code', async () => {
  await renderApp();
  expect(getRow('삼성전자, 탐욕, 52,417원, 1.01% 상승, 005930')).toBeOnTheScreen();
});

test.each([
  ['코스닥', /^에코프로, 공포,/],
  ['ETF', /^KODEX 인버스, 극단적 공포,/],
])('the %s tab lists its stocks with badges', async (tabName, rowName) => {
  await renderApp();
  await pressTab(tabName);
  expect(getRow(rowName)).toBeOnTheScreen();
});

test('the header states the time of an intraday price', async () => {
  const services = createMarketServices();
  for (const stock of [SAMSUNG, HYUNDAI])
    services.backend.setStock(stock, createCandles(), { isIntraday: true });
  await renderApp('/', services);
  expect(screen.getByText('장중 14:05 기준')).toBeOnTheScreen();
});

test('a stock with too little history shows a dash', async () => {
  const services = createMarketServices();
  services.backend.setStock(SAMSUNG, createCandles(1, 30));
  await renderApp('/', services);
  expect(getRow(/^삼성전자, 데이터 부족,/)).toHaveTextContent(/^—/);
});

test('a failed quote greys its own row and shows one toast', async () => {
  const services = createMarketServices();
  services.backend.failingCodes.add(SAMSUNG.code);
  await renderApp('/', services);
  expect(getRow(/^삼성전자, 시세 오류,/)).toBeOnTheScreen();
  expect(getRow(/^현대차, 탐욕,/)).toBeOnTheScreen();
  expect(screen.getByText('일부 종목의 시세를 가져오지 못했어요.')).toBeOnTheScreen();
});

test('a halted stock shows the date of its last trade', async () => {
  const services = createMarketServices();
  services.backend.setStock({ ...SAMSUNG, halted: true }, createCandles().slice(0, -2));
  await renderApp('/', services);
  expect(screen.getByText('005930 · 거래정지 · 1월 5일 기준')).toBeOnTheScreen();
});

test('pulling the list down refreshes its badges', async () => {
  const { services } = await renderApp();
  services.backend.setStock(SAMSUNG, createCandles(4));
  const [list] = screen.container.queryAll((element) => element.props.refreshControl);
  await act(() => void list.props.refreshControl.props.onRefresh());
  await advanceTimers();
  expect(getRow(/^삼성전자, 극단적 공포,/)).toBeOnTheScreen();
});

test('a new badge renders one row', async () => {
  const { store } = await renderApp();
  const formatRowCaption = jest.spyOn(stockRowViewModel, 'formatRowCaption');
  await act(() =>
    store.setState(({ badgesByCode }) => ({
      badgesByCode: {
        ...badgesByCode,
        [HYUNDAI.code]: { ...badgesByCode[HYUNDAI.code], stage: 'FEAR' },
      },
    })),
  );
  expect(formatRowCaption.mock.calls.map(([{ code }]) => code)).toEqual([HYUNDAI.code]);
});

test('empty Favorites links to Search', async () => {
  await renderApp('/favorites');
  await pressControl('종목 검색');
  expect(screen.getByLabelText('종목명, 초성 또는 코드')).toBeOnTheScreen();
});

test('a delisted favourite is marked, keeps its name and can be removed', async () => {
  const { services } = await renderApp();
  await pressControl('현대차 관심종목에 추가');
  services.backend.setStock({ ...HYUNDAI, listed: false }, createCandles(2));
  await restartApp(services, '/favorites');
  expect(getRow(/^현대차, 상장폐지,/)).toBeOnTheScreen();
  await pressControl('현대차 관심종목에서 삭제');
  expect(screen.getByText('별을 눌러 관심종목을 모아보세요')).toBeOnTheScreen();
});

test('a star that cannot be saved shows a toast and stays off', async () => {
  const { services } = await renderApp();
  services.storage.shouldFailWrite = () => true;
  await pressControl('삼성전자 관심종목에 추가');
  expect(screen.getByText(/^저장하지 못했어요/)).toBeOnTheScreen();
  expect(getRow('삼성전자 관심종목에 추가')).toBeOnTheScreen();
});

test('the offline banner is removed when the backend answers again', async () => {
  const { services } = await renderApp();
  services.backend.isOffline = true;
  await reopenApp();
  expect(screen.getByText(/^오프라인/)).toBeOnTheScreen();
  services.backend.isOffline = false;
  await reopenApp();
  expect(screen.queryByText(/^오프라인/)).toBeNull();
});
