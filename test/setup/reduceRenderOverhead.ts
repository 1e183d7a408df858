// React's development build captures a stack for each element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

// The preset's mock records each of the scheduler's calls.
performance.now = Date.now;

// Each export is a getter that resolves its module again, and these two are read for each element.
const reactNative = jest.requireActual("react-native");
for (const name of ["Platform", "StyleSheet"]) {
  Object.defineProperty(reactNative, name, { value: reactNative[name] });
}
