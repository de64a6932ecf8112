import { ScreenLayout } from '../common/ScreenLayout';

export const MapScreen = () => <ScreenLayout title="Map">{null}</ScreenLayout>;
