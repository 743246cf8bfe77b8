import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';
import { generateCandles } from '@/dev/market/generateCandles';
import { AppearanceProvider } from '@/src/features/shell';
import { AppProvider, createAppStore } from '@/src/store';
import { createTestServices } from './createTestServices';

const LATEST_TRADING_DAY = '2027-01-07';

export const SAMSUNG = {
  code: '005930',
  nameKo: '삼성전자',
  nameEn: 'Samsung Electronics',
  sector: '반도체와반도체장비',
  marketCap: 4e14,
};
export const HYUNDAI = { code: '005380', nameKo: '현대차', sector: '자동차', marketCap: 5e13 };
export const ECOPRO = { code: '086520', nameKo: '에코프로', market: 'KOSDAQ', marketCap: 1e13 };
const INVERSE_ETF = {
  code: '114800',
  nameKo: 'KODEX 인버스',
  market: 'ETF',
  marketCap: 1e12,
};

export function createCandles(seed = 1, candleCount = 400) {
  return generateCandles({ seed, candleCount, endDate: LATEST_TRADING_DAY });
}

/** Returns fake services whose backend lists the four stocks above. */
export function createMarketServices(overrides = {}) {
  const services = createTestServices(overrides);
  [SAMSUNG, HYUNDAI, ECOPRO, INVERSE_ETF].forEach((stock, index) =>
    services.backend.setStock(stock, createCandles(index + 1)),
  );
  return services;
}

/** Runs the fake timers in steps, so that effects can schedule further work between them. */
export async function advanceTimers(durationMs = 1000) {
  const stepCount = 10;
  for (let step = 0; step < stepCount; step++) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / stepCount));
  }
}

export async function pressControl(name, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

/** The tab bar gives its tabs the role `button` on iOS. */
export function pressTab(name) {
  return pressControl(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

/** Starts the app on `services` with the real router, store and screens. */
export async function launchApp(services, initialUrl = '/') {
  const store = createAppStore(services);
  AppState.addEventListener.mockClear();
  const wrapper = ({ children }) => (
    <AppProvider services={services} store={store}>
      <AppearanceProvider>{children}</AppearanceProvider>
    </AppProvider>
  );
  await renderRouter('./app', { initialUrl, wrapper });
  await advanceTimers();
  return { services, store };
}

/** Launches a fresh install and acknowledges the disclaimer. */
export async function renderApp(initialUrl = '/', services = createMarketServices()) {
  const app = await launchApp(services, initialUrl);
  await act(() => app.store.getState().updateSettings({ disclaimerAck: true }));
  await advanceTimers();
  return app;
}

export function renderSubscribedApp(initialUrl = '/', services = createMarketServices()) {
  services.billing.activateSubscription();
  return renderApp(initialUrl, services);
}

export async function restartApp(services, initialUrl = '/') {
  await screen.unmount();
  return launchApp(services, initialUrl);
}

/** Brings the running app back from the background. */
export async function reopenApp() {
  for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
    if (eventName === 'change') await act(() => listener('active'));
  }
  await advanceTimers();
}
