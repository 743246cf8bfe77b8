import { fireEvent, screen } from '@testing-library/react-native';
import { getBalance } from '@/src/domain';
import { houseAdProvider } from '@/src/services/houseAds';
import { advanceTimers, createMarketServices, pressControl, renderApp } from '@/test/renderApp';

const WATCH_AD = '광고 보기 +10';

test.each(['/ai-analysis', '/stock/005930/3d', '/stock/005930/chart', '/stock/005930/signals'])(
  'the deep link %s is locked',
  async (url) => {
    await renderApp(url);
    expect(screen.getByRole('button', { name: '잠금 해제' })).toBeOnTheScreen();
  },
);

test('a locked route links to the Paywall', async () => {
  await renderApp('/ai-analysis');
  await pressControl('구독 알아보기');
  expect(screen.getByRole('button', { name: '구독 시작' })).toBeOnTheScreen();
});

test('the Wallet says what Ants are for', async () => {
  await renderApp('/wallet');
  expect(screen.getByText('개미는 잠긴 기능을 여는 포인트예요')).toBeOnTheScreen();
});

test('a double tap on Confirm deducts once', async () => {
  const { store } = await renderApp('/ai-analysis');
  const confirmButton = screen.getByRole('button', { name: '잠금 해제' });
  await fireEvent.press(confirmButton);
  await fireEvent.press(confirmButton);
  await advanceTimers();
  expect(getBalance(store.getState().ledger)).toBe(20);
});

test('an unlock that cannot be saved says so in the sheet', async () => {
  const { services } = await renderApp('/stock/005930');
  await pressControl('3D 분석, 개미 10마리');
  services.secureStorage.shouldFailWrite = () => true;
  await pressControl('잠금 해제');
  expect(screen.getByText(/^저장하지 못했어요/)).toBeOnTheScreen();
  expect(screen.getByText('개미 30마리')).toBeOnTheScreen();
});

test('the ad button is disabled after ten rewards', async () => {
  await renderApp('/wallet');
  for (let adCount = 0; adCount < 10; adCount++) await pressControl(WATCH_AD);
  expect(screen.getByText('개미 130마리')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: WATCH_AD })).toBeDisabled();
});

test('without a subscription, Detail shows a labelled ad', async () => {
  await renderApp('/stock/005930');
  expect(screen.getByRole('button', { name: /^광고, / })).toBeOnTheScreen();
});

test('a failed ad says so', async () => {
  const { services } = await renderApp('/wallet');
  services.ads.outcome = 'failed';
  await pressControl(WATCH_AD);
  expect(screen.getByText(/^광고를 불러오지 못했어요/)).toBeOnTheScreen();
});

describe('the house ad', () => {
  beforeEach(async () => {
    await renderApp('/wallet', createMarketServices({ ads: houseAdProvider }));
    await pressControl(WATCH_AD);
  });

  test('credits 10 Ants after its countdown', async () => {
    await advanceTimers(15_000);
    await pressControl('개미 받기');
    expect(screen.getByText('개미 40마리')).toBeOnTheScreen();
  });

  test('credits nothing when it is closed early', async () => {
    await pressControl('광고 닫기');
    expect(screen.getByText('개미 30마리')).toBeOnTheScreen();
    expect(screen.getByText('광고를 끝까지 봐야 개미를 받아요.')).toBeOnTheScreen();
  });
});
