import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Icon } from '@/src/components';
import { useTranslator } from '@/src/i18n';
import { COMPACT_FONT_SCALE_LIMIT, useColors } from '@/src/theme';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { routeName: 'index', labelKey: 'home.tab.KOSPI', icon: 'business' },
  { routeName: 'kosdaq', labelKey: 'home.tab.KOSDAQ', icon: 'bulb' },
  { routeName: 'etf', labelKey: 'home.tab.ETF', icon: 'basket' },
  { routeName: 'favorites', labelKey: 'home.tab.favorites', icon: 'star' },
] as const;

export function HomeTabs(): ReactNode {
  const { translate } = useTranslator();
  const colors = useColors();
  const tabBarStyle = {
    height: TAB_BAR_HEIGHT + useSafeAreaInsets().bottom,
    backgroundColor: colors.card,
    borderTopColor: colors.hairline,
  };
  return (
    <Tabs screenOptions={{ headerShown: false, tabBarLabelPosition: 'below-icon', tabBarStyle }}>
      {TABS.map(({ routeName, labelKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            // The iOS large content viewer shows the title, or else the route name.
            title: translate(labelKey),
            tabBarAccessibilityLabel: translate(labelKey),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                color={focused ? 'accent' : 'secondaryText'}
              />
            ),
            tabBarLabel: ({ focused }) => (
              <AppText
                variant="micro"
                weight="semibold"
                color={focused ? 'accent' : 'secondaryText'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {translate(labelKey)}
              </AppText>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
