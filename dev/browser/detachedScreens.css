/*
 * The stand-in for react-native-screens. A phone detaches an inactive tab or a covered screen, which
 * keeps its layout and is not drawn. In a browser, React Navigation would still draw that tab, behind
 * the active one, and discard the layout of that screen.
 */
[style*="z-index: -1"],
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  content-visibility: hidden;
}
