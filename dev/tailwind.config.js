/**
 * In a browser, each of these declares CSS variables on every element or colour class, which slows
 * style recalculation. The app uses none of their classes.
 */
const UNUSED_CORE_PLUGINS = [
  "backdropFilter",
  "backgroundOpacity",
  "borderOpacity",
  "borderSpacing",
  "boxShadow",
  "contain",
  "filter",
  "fontVariantNumeric",
  "gradientColorStops",
  "ringWidth",
  "scrollSnapType",
  "textOpacity",
  "touchAction",
  "transform",
];

module.exports = {
  ...require("../tailwind.config"),
  corePlugins: Object.fromEntries(UNUSED_CORE_PLUGINS.map((name) => [name, false])),
};
