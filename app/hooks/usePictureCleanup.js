export function usePictureCleanup() {}
