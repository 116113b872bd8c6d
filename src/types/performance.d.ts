/** React Native provides this global, and its type definitions omit it. */
interface Performance {
  now(): number;
}

// eslint-disable-next-line no-var -- Only `var` merges with the declaration in the DOM library.
declare var performance: Performance;
