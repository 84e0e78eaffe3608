/** Returns `testID.suffix`, or undefined when `testID` is undefined. */
export function extendTestID(testID, suffix) {
  return testID && `${testID}.${suffix}`;
}
