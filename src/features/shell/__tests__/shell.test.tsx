import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { COLORS_BY_SCHEME } from '@/src/theme';
import { createMarketServices, renderApp, reopenApp } from '@/test/renderApp';

function listNativePropValues(propName) {
  return screen.container
    .queryAll((element) => element.props[propName] !== undefined)
    .map((element) => element.props[propName]);
}

afterEach(() => useColorScheme.mockReturnValue('light'));

test.each(['light', 'dark'])('the native stack has the %s canvas behind it', async (scheme) => {
  useColorScheme.mockReturnValue(scheme);
  await renderApp();
  expect(listNativePropValues('nativeContainerBackgroundColor')).toEqual([
    COLORS_BY_SCHEME[scheme].canvas,
  ]);
});

test('the large content viewer shows the names of the tabs', async () => {
  await renderApp();
  expect(listNativePropValues('accessibilityLargeContentTitle')).toEqual([
    '코스피',
    '코스닥',
    'ETF',
    '관심종목',
  ]);
});

test('text follows a device language that changed in the background', async () => {
  const getDeviceLanguage = jest.fn(() => 'ko');
  await renderApp('/', createMarketServices({ getDeviceLanguage }));
  getDeviceLanguage.mockReturnValue('en');
  await reopenApp();
  expect(screen.getByRole('heading', { name: 'KOSPI' })).toBeOnTheScreen();
});
