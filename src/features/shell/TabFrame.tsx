import { ReturnToWalk } from '@features/walk/ReturnToWalk';
import { FONT } from '@ui/fonts';
import { usePalette } from '@ui/theme';
import { Tabs } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

type TabBarProps = Parameters<NonNullable<ComponentProps<typeof Tabs>['tabBar']>>[0];

const TABS = [
  { name: 'index', title: 'Plan', icon: 'map-marker-path' },
  { name: 'walk', title: 'Walk', icon: 'walk' },
  { name: 'history', title: 'History', icon: 'history' },
  { name: 'goals', title: 'Goals', icon: 'bullseye-arrow' },
  { name: 'more', title: 'More', icon: 'dots-horizontal' },
];

function TabBar({ state, navigation, insets }: TabBarProps): ReactElement {
  const palette = usePalette();
  const ground = { backgroundColor: palette.card, borderColor: palette.rule };
  return (
    <View>
      <ReturnToWalk />
      <View role="tablist" style={[styles.bar, ground, { paddingBottom: insets.bottom }]}>
        {TABS.map(({ name, title, icon }) => {
          const selected = state.routes[state.index]?.name === name;
          const color = selected ? palette.onGreenWash : palette.softInk;
          return (
            <TouchableRipple
              key={name}
              role="tab"
              aria-label={title}
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <>
                <View style={[styles.pill, selected && { backgroundColor: palette.greenWash }]}>
                  <Icon source={icon} size={24} color={color} />
                </View>
                <Text
                  variant="labelMedium"
                  maxFontSizeMultiplier={1.4}
                  style={[{ color }, selected && styles.chosen]}
                >
                  {title}
                </Text>
              </>
            </TouchableRipple>
          );
        })}
      </View>
    </View>
  );
}

export function TabFrame(): ReactElement {
  const sceneStyle = { backgroundColor: usePalette().paper };
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle }}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', paddingTop: 8, paddingBottom: 6, gap: 2 },
  pill: { paddingHorizontal: 16, paddingVertical: 3, borderRadius: 15, overflow: 'hidden' },
  chosen: { fontFamily: FONT.bold },
});
