/*
 * The stand-in for react-native-screens, in which a covered screen keeps its layout. In a browser its
 * rows would measure no height, so FlashList would mount all of them and lose its scroll position.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  content-visibility: hidden;
}
