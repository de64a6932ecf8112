export const WatchlistScreen = () => null;
