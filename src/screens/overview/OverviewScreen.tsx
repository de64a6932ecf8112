import { ScreenLayout } from '../common/ScreenLayout';

export const OverviewScreen = () => (
  <ScreenLayout title="Overview">{null}</ScreenLayout>
);
