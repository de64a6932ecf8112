import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { useThemedStyles } from '../contexts/ThemeContext';
import { useTranslation } from '../contexts/TranslationContext';
import { radius, spacing } from '../theme/metrics';
import type { IconName } from '../theme/symbols';
import type { Theme } from '../theme/themes';
import type { TabParamList } from '../types/navigation.types';

// `tablist` and `tab` map to no accessibility trait on iOS.
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TAB_ICONS: Record<
  keyof TabParamList,
  { idle: IconName; selected: IconName }
> = {
  Overview: { idle: 'view-dashboard-outline', selected: 'view-dashboard' },
  Map: { idle: 'map-outline', selected: 'map' },
  Feed: { idle: 'newspaper-variant-outline', selected: 'newspaper-variant' },
  Theaters: { idle: 'radar', selected: 'radar' },
  Markets: { idle: 'chart-line', selected: 'chart-line' },
};

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  const handlePress = (route: Route<string>) => {
    // `useScrollToTop` listens for this event.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  };

  return (
    <View
      accessibilityRole={BAR_ROLE}
      testID="tab-bar"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.xs) },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'secondaryText';
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => handlePress(route)}
            style={styles.item}
          >
            <Icon
              name={TAB_ICONS[name][isSelected ? 'selected' : 'idle']}
              size={24}
              color={color}
            />
            <AppText
              variant="caption"
              weight={isSelected ? 'semiBold' : 'regular'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.title}
            >
              {t(`common.tabs.${name}`)}
            </AppText>
            <View
              style={[styles.underline, isSelected && styles.selectedUnderline]}
            />
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    item: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
    title: { fontSize: 11 },
    underline: {
      width: 40,
      height: 3,
      marginTop: 1,
      borderRadius: radius.pill,
    },
    selectedUnderline: { backgroundColor: colors.accent },
  });
