import { Tabs } from 'expo-router';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Icon, TAB_BAR, Tap, Text, UnderTabBar } from '@/components/ui';
import { UnreadBadge } from '@/components/watch/UnreadBadge';
import { useNavigationText } from '@/i18n/navigation';
import { useUnreadCount } from '@/lib/api/alerts';
import { floating } from '@/theme/elevation';

const TABS = [
  { route: 'index', text: 'map', icon: 'map' },
  { route: 'news', text: 'news', icon: 'newspaper' },
  { route: 'lottery', text: 'lottery', icon: 'ticket' },
  { route: 'auctions', text: 'auctions', icon: 'hammer' },
  { route: 'more', text: 'more', icon: 'grid' },
] as const;

type BarProps = Parameters<NonNullable<ComponentProps<typeof Tabs>['tabBar']>>[0];

function Bar({ state, navigation, insets }: BarProps) {
  const t = useNavigationText();
  const unread = useUnreadCount();
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-3 items-center"
      style={{ bottom: insets.bottom + TAB_BAR.margin }}
    >
      <View
        role="tablist"
        className="w-full max-w-[440px] flex-row rounded-floating bg-raised px-1"
        style={[floating, { minHeight: TAB_BAR.height }]}
      >
        {TABS.filter(({ route }) => state.routeNames.includes(route)).map(({ route, text, icon }) => {
          const active = state.routes[state.index]?.name === route;
          const count = route === 'more' ? unread : 0;
          return (
            <Tap
              key={route}
              role="tab"
              label={count > 0 ? `${t(text)}, ${t('unread', { count })}` : t(text)}
              aria-selected={active}
              onPress={() => navigation.navigate(route)}
              className="flex-1 items-center justify-center"
            >
              <Icon
                name={active ? icon : `${icon}-outline`}
                size={22}
                color={active ? 'accent' : 'secondary'}
              />
              <Text
                variant="caption"
                weight="strong"
                color={active ? 'accentText' : 'secondary'}
                maxFontSizeMultiplier={1.15}
              >
                {t(text)}
              </Text>
              <UnreadBadge count={count} className="absolute left-1/2 top-1 ml-1" />
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

export function FloatingTabs() {
  return (
    <UnderTabBar value>
      <Tabs tabBar={(props) => <Bar {...props} />} screenOptions={{ headerShown: false }} />
    </UnderTabBar>
  );
}
