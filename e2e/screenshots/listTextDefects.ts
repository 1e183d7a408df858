/**
 * Runs in the page. Describes each displayed word or number that is split across two lines, or that
 * extends past the side of the window or of a bordered view.
 */
export const listTextDefects = () => {
  const TOLERANCE_PX = 1;
  /** A line may break at a space, a dash or a slash. */
  const WORD_PATTERN = /[^\s\-–—/_]+/g;

  const findHorizontalBounds = (element) => {
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, borderRightWidth } = getComputedStyle(ancestor);
      if (overflowX === "auto") return { left: -Infinity, right: Infinity };
      if (parseFloat(borderRightWidth) > 0) return ancestor.getBoundingClientRect();
    }
    return { left: 0, right: window.innerWidth };
  };

  const listNodeDefects = (node) => {
    const bounds = findHorizontalBounds(node.parentElement);
    return [...node.data.matchAll(WORD_PATTERN)].flatMap(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const { left, right } = range.getBoundingClientRect();
      const lineCount = new Set([...range.getClientRects()].map(({ top }) => top)).size;

      if (lineCount > 1) return [`"${word}" in "${node.data}" is split`];
      const isOutside = left < bounds.left - TOLERANCE_PX || right > bounds.right + TOLERANCE_PX;
      return isOutside ? [`"${word}" in "${node.data}" overflows`] : [];
    });
  };

  const defects = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement;
    const isChecked =
      element.checkVisibility({ opacityProperty: true }) &&
      // React Navigation draws an inactive tab behind the active one.
      !element.closest('svg, select, [style*="z-index: -1"]') &&
      getComputedStyle(element).textOverflow !== "ellipsis";
    if (isChecked) defects.push(...listNodeDefects(walker.currentNode));
  }
  return defects;
};
