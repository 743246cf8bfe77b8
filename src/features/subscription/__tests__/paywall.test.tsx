import { screen } from '@testing-library/react-native';
import { unavailableBilling } from '@/src/services/unavailableBilling';
import { createMarketServices, pressControl, renderApp } from '@/test/renderApp';

const PAID_PERIOD = /까지 결제됐어요/;

test("the Paywall shows the store's price", async () => {
  await renderApp('/paywall');
  expect(screen.getByText('월 ₩4,900')).toBeOnTheScreen();
});

test('a purchase starts the subscription', async () => {
  await renderApp('/paywall');
  await pressControl('구독 시작');
  expect(screen.getByText(PAID_PERIOD)).toBeOnTheScreen();
});

test('a cancelled purchase keeps the purchase button', async () => {
  const { services } = await renderApp('/paywall');
  services.billing.cancelsPurchase = true;
  await pressControl('구독 시작');
  expect(screen.getByRole('button', { name: '구독 시작' })).toBeEnabled();
});

test('restore finds a subscription from another device', async () => {
  const { services } = await renderApp('/paywall');
  services.billing.activateSubscription();
  await pressControl('구매 복원');
  expect(screen.getByText(PAID_PERIOD)).toBeOnTheScreen();
});

test('the production billing says that the store is unavailable and offers no purchase', async () => {
  await renderApp('/paywall', createMarketServices({ billing: unavailableBilling }));
  expect(screen.getByText(/^지금은 스토어 결제를 쓸 수 없어요/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: '구독 시작' })).toBeNull();
});
