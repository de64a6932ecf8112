import { ScreenLayout } from '../common/ScreenLayout';

export const SettingsScreen = () => (
  <ScreenLayout title="Settings">{null}</ScreenLayout>
);
