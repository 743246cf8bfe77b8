import { createFont, createTamagui } from '@tamagui/core';
import { COLORS_BY_SCHEME } from './colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACE, TEXT_STYLES } from './tokens';

const fontSizes = { body: TEXT_STYLES.body.fontSize };

export const tamaguiConfig = createTamagui({
  tokens: { space: SPACE, radius: RADIUS, size: { touch: MIN_TOUCH_SIZE } },
  themes: COLORS_BY_SCHEME,
  fonts: {
    regular: createFont({ family: 'Pretendard-Regular', size: fontSizes }),
    semibold: createFont({ family: 'Pretendard-SemiBold', size: fontSizes }),
    bold: createFont({ family: 'Pretendard-Bold', size: fontSizes }),
    system: createFont({ family: 'system-ui', size: fontSizes }),
  },
  settings: { defaultFont: 'regular', styleCompat: 'react-native' },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui reads token types from this interface.
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
