export const SyncIndicator = () => null;
