import { ScreenLayout } from '../common/ScreenLayout';

export const TheaterDetailScreen = () => (
  <ScreenLayout title="TheaterDetail">{null}</ScreenLayout>
);
