export function useReminders() {}
