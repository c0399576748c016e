export function usePushNotices() {}
