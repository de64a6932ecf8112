import { ScreenLayout } from '../common/ScreenLayout';

export const TheatersScreen = () => (
  <ScreenLayout title="Theaters">{null}</ScreenLayout>
);
