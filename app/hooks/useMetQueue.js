export function useMetQueue() {}
