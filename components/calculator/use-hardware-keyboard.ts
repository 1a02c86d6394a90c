/** React Native reports hardware keys only to text fields, so only the web sibling listens. */
export function useHardwareKeyboard(_enabled: boolean): void {}
