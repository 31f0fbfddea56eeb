import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {Icon, type IconName} from '../components/Icon';
import {Touchable} from '../components/Touchable';
import {useDevice} from '../device/DeviceContext';
import {useIsKeyboardVisible} from '../hooks/useIsKeyboardVisible';
import {useLayout} from '../hooks/useLayout';
import {layout} from '../styles/layout';
import {colors, glass, radii, sizes, spacing} from '../styles/theme';
import type {TabParams} from './routes';

const TAB_ICONS: Record<
  keyof TabParams,
  {active: IconName; inactive: IconName}
> = {
  Listings: {
    active: 'ticket-confirmation',
    inactive: 'ticket-confirmation-outline',
  },
  Search: {active: 'magnify', inactive: 'magnify'},
  Friends: {active: 'account-multiple', inactive: 'account-multiple-outline'},
  MyLists: {active: 'bookmark-multiple', inactive: 'bookmark-multiple-outline'},
  Profile: {active: 'account-circle', inactive: 'account-circle-outline'},
};

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {BlurView} = useDevice();
  const {isTablet, isLandscape} = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible) {
    return null;
  }

  return (
    <View
      style={[
        layout.floating,
        {bottom: Math.max(insets.bottom - spacing.sm, sizes.gutter)},
      ]}>
      <View
        role="tablist"
        style={[
          styles.bar,
          isTablet && styles.tabletBar,
          isTablet && isLandscape && styles.landscapeBar,
        ]}>
        <BlurView style={StyleSheet.absoluteFill} amount={20} />
        <View style={[StyleSheet.absoluteFill, styles.tint]} />
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            routeKey={route.key}
            name={route.name as keyof TabParams}
            isActive={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

interface TabButtonProps {
  routeKey: string;
  name: keyof TabParams;
  isActive: boolean;
  navigation: BottomTabBarProps['navigation'];
}

const TabButton = memo(function TabButton({
  routeKey,
  name,
  isActive,
  navigation,
}: TabButtonProps) {
  const {t} = useTranslation();
  const color = isActive ? 'primary' : 'secondary';

  function selectTab() {
    // `useScrollToTop` listens for this event.
    navigation.emit({
      type: 'tabPress',
      target: routeKey,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={t(`common.tabs.${name}`)}
      onPress={selectTab}
      style={[styles.tab, isActive && styles.activeTab]}>
      <Icon
        name={TAB_ICONS[name][isActive ? 'active' : 'inactive']}
        size={24}
        color={color}
      />
      <AppText
        variant="tab"
        color={color}
        bold={isActive}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}>
        {t(`common.tabs.${name}`)}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  bar: {
    ...glass,
    flexDirection: 'row',
    width: '100%',
    height: 70,
    padding: 5,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  tabletBar: {width: '64%', height: 90},
  landscapeBar: {width: '46%'},
  tint: {backgroundColor: colors.surface, opacity: 0.88},
  tab: {
    flexGrow: 1,
    flexBasis: 'auto',
    minWidth: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.pill,
  },
  activeTab: {backgroundColor: colors.glassRaised},
});
