export function useAccountUpkeep() {}
