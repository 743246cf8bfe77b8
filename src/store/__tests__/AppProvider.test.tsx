import { act, renderHook } from '@testing-library/react-native';
import { AppProvider, useApiClient, useAppStore } from '..';
import { createMarket, launchApp, TODAY } from './storeHarness';

function renderWithApp(useHook, { services, store }) {
  return renderHook(useHook, {
    wrapper: ({ children }) => (
      <AppProvider services={services} store={store}>
        {children}
      </AppProvider>
    ),
  });
}

it('re-renders only the subscriber of a new badge', async () => {
  const { services, codes } = createMarket(11);
  const app = await launchApp(services);
  const onFirstRowRender = jest.fn();
  const useBadge = (code) => useAppStore((state) => state.badgesByCode[code]);
  await renderWithApp(function useFirstRow() {
    onFirstRowRender(useBadge(codes[0]));
  }, app);
  const lastRow = await renderWithApp(function useLastRow() {
    return useBadge(codes[10]);
  }, app);
  await act(() => app.showRows(codes));
  expect(lastRow.result.current.asOf).toBe(TODAY);
  expect(onFirstRowRender).toHaveBeenCalledTimes(1);
});

it("provides a client for the services' backend", async () => {
  const app = await launchApp();
  const { result } = await renderWithApp(useApiClient, app);
  expect(await result.current.fetchSectors()).toEqual(app.backend.sectors);
});
