export function useSyncEngine() {}
