export function WatchlistScreen() {
  return null;
}
