import { ScreenLayout } from '../common/ScreenLayout';

export const BriefScreen = () => (
  <ScreenLayout title="Brief">{null}</ScreenLayout>
);
