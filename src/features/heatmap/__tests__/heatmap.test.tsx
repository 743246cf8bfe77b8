import { screen } from '@testing-library/react-native';
import { advanceTimers, createMarketServices, pressControl, renderApp } from '@/test/renderApp';

function renderHeatmap() {
  const services = createMarketServices();
  services.backend.sectors = {
    asOf: { date: '2027-01-07', time: null, session: 'FINAL' },
    sectors: [
      {
        sector: '반도체와반도체장비',
        stockCount: 1,
        marketCap: 1000,
        averageChangePct: 1.25,
        averageScore: -0.8,
      },
      { sector: '자동차', stockCount: 1, marketCap: 2, averageChangePct: -2, averageScore: 0.1 },
      { sector: '담배', stockCount: 1, marketCap: 1, averageChangePct: 0, averageScore: null },
    ],
  };
  return renderApp('/heatmap', services);
}

test('the toggle switches tiles from the daily change to the stage', async () => {
  await renderHeatmap();
  expect(screen.getByRole('button', { name: '반도체, 1.25% 상승' })).toBeOnTheScreen();
  await pressControl('평균 표정', 'radio');
  expect(screen.getByRole('button', { name: '반도체, 공포' })).toHaveTextContent(/-0\.80/);
});

test("a tile opens its sector's stocks with their badges", async () => {
  await renderHeatmap();
  await pressControl(/^반도체, /);
  expect(screen.getByRole('button', { name: /^삼성전자, 탐욕,/ })).toBeOnTheScreen();
  expect(screen.queryByText('현대차')).toBeNull();
});

test('the shared tile lists the small sectors', async () => {
  await renderHeatmap();
  await pressControl('그 외 업종, 2개');
  await pressControl('자동차, 2.00% 하락');
  expect(screen.getByText('현대차')).toBeOnTheScreen();
});

test('a market without sectors shows a message', async () => {
  await renderApp('/heatmap');
  expect(screen.getByText('업종 정보를 준비하고 있어요')).toBeOnTheScreen();
});

test('an unreachable backend offers a retry', async () => {
  const { services } = await renderApp();
  services.backend.isOffline = true;
  await pressControl('업종 히트맵');
  await advanceTimers();
  expect(screen.getByRole('button', { name: '다시 시도' })).toBeOnTheScreen();
});
