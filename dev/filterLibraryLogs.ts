/** Messages that only react-native-web produces, for code that is correct on a phone. */
const BROWSER_ONLY_MESSAGES = [
  /BackHandler is not supported on web/,
  /`useNativeDriver` is not supported/,
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  // victory-native passes this prop to SVG elements.
  /React does not recognize[\s\S]*accessibilityHint/,
];

for (const level of ['warn', 'error'] as const) {
  const logMessage = console[level];
  console[level] = (...values: unknown[]): void => {
    const message = values.map(String).join(' ');
    if (!BROWSER_ONLY_MESSAGES.some((pattern) => pattern.test(message))) logMessage(...values);
  };
}
