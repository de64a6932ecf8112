import { ScreenLayout } from '../common/ScreenLayout';

export const SourceDetailScreen = () => (
  <ScreenLayout title="SourceDetail">{null}</ScreenLayout>
);
