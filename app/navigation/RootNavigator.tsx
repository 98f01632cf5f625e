import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { type ComponentProps, useState } from 'react';
import { createStore } from 'zustand';

import { OverlayHost } from '@/components/overlay/Overlay';
import { TabBar, TabButton } from '@/components/TabBar';
import { AlarmSheet } from '@/components/timers/AlarmSheet';
import { TabBarContext } from '@/hooks/useTabBar';
import { useTimerCount } from '@/hooks/useTimers';
import { colors } from '@/lib/theme';

import { CalculateStack } from '../calculate/CalculateStack';
import { ProtocolsStack } from '../protocols/ProtocolsStack';
import { SettingsStack } from '../settings/SettingsStack';
import { TimersStack } from '../timers/TimersStack';
import type { TabRoutes } from './routes';

const TABS = [
  { name: 'Calculate', component: CalculateStack, icon: 'calculator-outline', activeIcon: 'calculator' },
  {
    name: 'Protocols',
    component: ProtocolsStack,
    icon: 'document-text-outline',
    activeIcon: 'document-text',
  },
  { name: 'Timers', component: TimersStack, icon: 'timer-outline', activeIcon: 'timer' },
  { name: 'Settings', component: SettingsStack, icon: 'settings-outline', activeIcon: 'settings' },
] as const;

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

const Tabs = createBottomTabNavigator<TabRoutes>();

/** Subscribes to the count itself, so that a change renders no other tab. */
function TimersTabButton(props: ComponentProps<typeof TabButton>) {
  const count = useTimerCount('running');
  return <TabButton {...props} badge={count > 0 ? { count, description: `${count} running` } : undefined} />;
}

function RootTabBar({ state, navigation }: BottomTabBarProps) {
  const selectTab = (name: string, index: number) => {
    // On the active tab, this event returns its stack to the root screen.
    navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(name);
  };
  return (
    <TabBar>
      {TABS.map(({ name, icon, activeIcon }, index) => {
        const ButtonComponent = name === 'Timers' ? TimersTabButton : TabButton;
        return (
          <ButtonComponent
            key={name}
            label={name}
            icon={icon}
            activeIcon={activeIcon}
            isActive={index === state.index}
            onPress={() => selectTab(name, index)}
          />
        );
      })}
    </TabBar>
  );
}

export function RootNavigator() {
  const [tabBarStore] = useState(() => createStore(() => ({ hideRequestCount: 0 })));
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <TabBarContext value={tabBarStore}>
        <OverlayHost>
          <Tabs.Navigator
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <RootTabBar {...props} />}
          >
            {TABS.map(({ name, component }) => (
              <Tabs.Screen key={name} name={name} component={component} />
            ))}
          </Tabs.Navigator>
          <AlarmSheet />
        </OverlayHost>
      </TabBarContext>
    </NavigationContainer>
  );
}
