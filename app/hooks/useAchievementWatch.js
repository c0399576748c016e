export function useAchievementWatch() {}
