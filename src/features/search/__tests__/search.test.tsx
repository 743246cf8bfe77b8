import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTimers,
  createCandles,
  createMarketServices,
  pressControl,
  renderApp,
  restartApp,
} from '@/test/renderApp';

async function typeQuery(text, delayMs = 2000) {
  await fireEvent.changeText(screen.getByLabelText('종목명, 초성 또는 코드'), text);
  await advanceTimers(delayMs);
}

function listLookups({ backend }) {
  return backend.requests.filter(({ path }) => path === '/search').map(({ params }) => params.q);
}

test('a result shows its badge and its star', async () => {
  await renderApp('/search');
  await typeQuery('ㅇㅋㅍㄹ');
  expect(screen.getByRole('button', { name: /^에코프로, 공포,/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '에코프로 관심종목에 추가' })).toBeOnTheScreen();
});

test('search covers every market offline', async () => {
  const { services } = await renderApp();
  services.backend.isOffline = true;
  await restartApp(services, '/search');
  await typeQuery('코덱스');
  expect(screen.getByText('KODEX 인버스')).toBeOnTheScreen();
});

test('a local match sends no live lookup', async () => {
  const { services } = await renderApp('/search');
  await typeQuery('삼성');
  expect(listLookups(services)).toEqual([]);
});

test('the live lookup waits until typing pauses', async () => {
  const { services } = await renderApp('/search');
  await typeQuery('새', 100);
  await typeQuery('새내', 100);
  await typeQuery('새내기');
  expect(listLookups(services)).toEqual(['새내기']);
});

test('a stock from the live lookup can be analysed and starred', async () => {
  const services = createMarketServices();
  services.backend.setStock({ code: '0126Z0', nameKo: '새내기' }, createCandles());
  services.backend.lookupOnlyCodes.add('0126Z0');
  await renderApp('/search', services);
  await typeQuery('새내기');
  await pressControl('새내기 관심종목에 추가');
  await restartApp(services, '/favorites');
  expect(screen.getByRole('button', { name: /^새내기, 탐욕,/ })).toBeOnTheScreen();
});

test.each([false, true])(
  'a miss shows the no-match message when isOffline is %s',
  async (isOffline) => {
    const { services } = await renderApp('/search');
    services.backend.isOffline = isOffline;
    await typeQuery('없는회사');
    expect(screen.getByText('일치하는 상장 종목이 없어요')).toBeOnTheScreen();
  },
);

test('an empty field shows the stocks opened from earlier searches', async () => {
  const { services } = await renderApp('/search');
  await typeQuery('현대');
  await pressControl(/^현대차, /);
  await restartApp(services, '/search');
  expect(screen.getByText('현대차')).toBeOnTheScreen();
});
