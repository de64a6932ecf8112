import { ScreenLayout } from '../common/ScreenLayout';

export const FeatureDetailScreen = () => (
  <ScreenLayout title="FeatureDetail">{null}</ScreenLayout>
);
