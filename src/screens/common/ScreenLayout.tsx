import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { TopBar } from '../../components/common/TopBar';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStatusBarStyle } from '../../hooks/useStatusBarStyle';
import { OfflineBanner, StorageBanner } from './StatusBanners';

interface ScreenLayoutProps {
  title: string;
  /** At most two icon buttons. On a hero screen, give them `color="onHero"`. */
  actions?: ReactNode;
  /** Controls that stay below the title. */
  toolbar?: ReactNode;
  isHero?: boolean;
  /** For a screen that shows no downloaded data. */
  hidesOfflineBanner?: boolean;
  children: ReactNode;
}

export const useIsTabScreen = (): boolean =>
  useContext(BottomTabBarHeightContext) !== undefined;

/** The frame of every screen: a top bar with the gear on a tab and Back elsewhere, then the banners. */
export const ScreenLayout = ({
  title,
  actions,
  toolbar,
  isHero,
  hidesOfflineBanner,
  children,
}: ScreenLayoutProps) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isTabScreen = useIsTabScreen();
  const color = isHero ? 'onHero' : 'text';

  useStatusBarStyle(isHero);

  const leading = isTabScreen ? (
    <IconButton
      icon="cog-outline"
      label={t('common.settings')}
      color={color}
      onPress={() => navigation.navigate('Settings')}
    />
  ) : (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      color={color}
      onPress={() => navigation.goBack()}
    />
  );

  return (
    <View style={styles.screen}>
      <TopBar title={title} leading={leading} actions={actions} isHero={isHero}>
        {toolbar}
      </TopBar>
      <StorageBanner />
      {!hidesOfflineBanner && <OfflineBanner />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({ screen: { flex: 1 } });
