import { ScreenLayout } from '../common/ScreenLayout';

export const CreditsScreen = () => (
  <ScreenLayout title="Credits">{null}</ScreenLayout>
);
