import { screen } from '@testing-library/react-native';
import {
  advanceTimers,
  createCandles,
  createMarketServices,
  pressControl,
  renderApp,
  reopenApp,
  restartApp,
  SAMSUNG,
} from '@/test/renderApp';

const DETAIL_URL = '/stock/005930';

function renderDetailWith(stockFields, candles) {
  const services = createMarketServices();
  services.backend.setStock({ ...SAMSUNG, ...stockFields }, candles);
  return renderApp(DETAIL_URL, services);
}

test('five rationale lines each give a sentence, then a timeframe and a figure', async () => {
  await renderApp(DETAIL_URL);
  expect(screen.getAllByText(/요 \((일봉|주봉|월봉) .+\)$/)).toHaveLength(5);
});

test('each timeframe shows its stage and score', async () => {
  await renderApp(DETAIL_URL);
  expect(screen.getByLabelText('짧게 보면, 극단적 탐욕, 일봉 +1.21')).toBeOnTheScreen();
  expect(screen.getByLabelText('몇 달을 보면, 중립 약세, 주봉 -0.15')).toBeOnTheScreen();
  expect(screen.getByLabelText('길게 보면, 탐욕, 월봉 +0.56')).toBeOnTheScreen();
});

test.each([
  ['a conflict between timeframes', '일봉과 주봉의 표정이 크게 엇갈려요'],
  ['the drawdown', '고점 대비 15.2% 하락'],
  ["the peak's price and month", /2026년 10월의 61,808원/],
  ['the vote counts', '탐욕 쪽 19표'],
  ['the disclaimer', /투자 권유가 아닙니다/],
])('Detail shows %s', async (_subject, text) => {
  await renderApp(DETAIL_URL);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('the stages of a day, a week and a month ago are shown', async () => {
  await renderApp(DETAIL_URL);
  for (const label of ['하루 전, 탐욕', '일주일 전, 중립 강세', '한 달 전, 공포']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('the score opens a sheet that explains it', async () => {
  await renderApp(DETAIL_URL);
  await pressControl(/^종합 점수 \+0.67/);
  expect(screen.getByText(/50%, 30%, 20%/)).toBeOnTheScreen();
});

test('all 14 indicators have a row with their three votes', async () => {
  await renderApp(DETAIL_URL);
  expect(screen.getAllByRole('button', { name: /, 일봉 .+, 주봉 .+, 월봉 / })).toHaveLength(14);
});

test('an expanded indicator gives the reason for the chosen timeframe', async () => {
  await renderApp(DETAIL_URL);
  await pressControl(/^RSI/);
  await pressControl('주봉', 'radio');
  expect(screen.getByText(/^\(주봉 RSI \d+\)$/)).toBeOnTheScreen();
});

test('an indicator without enough candles says so', async () => {
  await renderApp(DETAIL_URL);
  expect(
    screen.getByRole('button', { name: /^200일선 돌파, .*주봉 데이터 부족/ }),
  ).toBeOnTheScreen();
});

test('a new listing says when its badge begins', async () => {
  await renderDetailWith({}, createCandles(1, 10));
  expect(
    screen.getByText('거래가 이어지면 2027년 4월부터 표정과 알림이 시작돼요'),
  ).toBeOnTheScreen();
});

test('a new listing that has long been halted counts its months from the latest trading day', async () => {
  await renderDetailWith({ halted: true }, createCandles().slice(0, 1));
  expect(screen.getByText(/^거래가 이어지면 2027년 4월부터/)).toBeOnTheScreen();
});

test('a stock delisted before its first badge shows no first badge month', async () => {
  await renderDetailWith({ listed: false }, createCandles(1, 10));
  expect(screen.getByText('표정이 생기기 전에 상장폐지됐어요')).toBeOnTheScreen();
});

describe('a stock halted since last year', () => {
  const candles = createCandles().filter(({ date }) => date <= '2026-03-20');

  test('gives the year of its price', async () => {
    await renderDetailWith({ halted: true }, candles);
    expect(screen.getByText('2026.03.20 최종가 기준')).toBeOnTheScreen();
  });

  test('dates its earlier faces and its price line', async () => {
    await renderDetailWith({ halted: true }, candles);
    expect(screen.getAllByText('2026.03.20 기준')).toHaveLength(2);
  });
});

test.each([
  [1_000_000, '최고가 수준 (고점 대비 0.0%)'],
  [1, '고점 대비 99.9% 넘게 하락'],
])('a last close of %d has the drawdown %s', async (close, expected) => {
  const candles = createCandles();
  const lastCandle = { ...candles.pop(), open: close, high: close, low: close, close };
  await renderDetailWith({}, [...candles, lastCandle]);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a stock without any trade says so', async () => {
  await renderDetailWith({}, []);
  expect(screen.getByText('아직 거래 기록이 없어요')).toBeOnTheScreen();
});

test('an inverse ETF shows a caution', async () => {
  await renderApp('/stock/114800');
  expect(screen.getByText(/^인버스 ETF예요/)).toBeOnTheScreen();
});

test('a stock that did not trade on the latest day gives the date of its badge', async () => {
  await renderDetailWith({}, createCandles().slice(0, -1));
  expect(
    screen.getByText('최근 거래일에 거래가 없었어요. 표정은 2027.01.06 기준이에요.'),
  ).toBeOnTheScreen();
});

test('candles that lag the quote are not reported as a day without trades', async () => {
  const quote = { close: 1, changePct: 0, date: '2027-01-07', time: '09:10', session: 'REGULAR' };
  await renderDetailWith({ quote }, createCandles().slice(0, -1));
  expect(screen.getByText(/^최신 가격이 아직 반영되지 않았어요/)).toBeOnTheScreen();
});

test('an open Detail follows a refresh', async () => {
  const { services } = await renderApp(DETAIL_URL);
  services.backend.setStock(SAMSUNG, createCandles(4));
  await reopenApp();
  expect(screen.getByRole('heading', { name: '극단적 공포' })).toBeOnTheScreen();
});

test('cached candles are analysed without waiting for the network', async () => {
  const { services } = await renderApp(DETAIL_URL);
  services.backend.holdResponses();
  await restartApp(services, DETAIL_URL);
  expect(screen.getByRole('heading', { name: '탐욕' })).toBeOnTheScreen();
});

test('a failed fetch can be retried', async () => {
  const services = createMarketServices();
  services.backend.failingCodes.add(SAMSUNG.code);
  await renderApp(DETAIL_URL, services);
  await advanceTimers();
  services.backend.failingCodes.clear();
  await pressControl('다시 시도');
  expect(screen.getByRole('heading', { name: '탐욕' })).toBeOnTheScreen();
});

test('a deep link can spell the code with a suffix', async () => {
  await renderApp('/stock/005930.ks');
  expect(screen.getByRole('heading', { name: '삼성전자' })).toBeOnTheScreen();
});

test("a screen reader gets a tool's description", async () => {
  await renderApp(DETAIL_URL);
  expect(screen.getByHintText('차트와 지표를 크게 펼쳐 봐요')).toBeOnTheScreen();
});
