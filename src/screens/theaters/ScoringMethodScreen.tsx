import { ScreenLayout } from '../common/ScreenLayout';

export const ScoringMethodScreen = () => (
  <ScreenLayout title="ScoringMethod">{null}</ScreenLayout>
);
