import { ScreenLayout } from '../common/ScreenLayout';

export const InstrumentDetailScreen = () => (
  <ScreenLayout title="InstrumentDetail">{null}</ScreenLayout>
);
