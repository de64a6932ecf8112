export const LocationDetailScreen = () => null;
