export const ChokepointDetailScreen = () => null;
