/** Runs in the page, so it can reference nothing outside its own body. */
export function findClippedLabels(root: Element, maxUnbrokenWordLength: number): string[] {
  const MIN_SCROLL_VIEW_HEIGHT = 48;
  const isScrollable = (overflow: string) => overflow === 'auto' || overflow === 'scroll';

  function isOnActiveScreen(element: Element): boolean {
    const hiddenAncestor = element.closest('[aria-hidden=true], [inert]');
    return (
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
      element.closest('svg, textarea') === null &&
      (hiddenAncestor === null || hiddenAncestor.clientHeight < window.innerHeight / 2)
    );
  }

  /** A word must fit its nearest filled ancestor, and all that clip it up to a scroll view. */
  function isClipped(wordBox: DOMRect, textElement: Element): boolean {
    // A glyph box is taller than its ink, and can exceed the line height.
    const verticalTolerance = wordBox.height * 0.2;
    let [scrollsX, scrollsY, hasBackground] = [false, false, false];
    for (let element: Element | null = textElement; element; element = element.parentElement) {
      const { overflowX, overflowY, backgroundColor, display } = getComputedStyle(element);
      if (display === 'contents' || display === 'inline') {
        continue;
      }
      const box = element.getBoundingClientRect();
      const isBackground: boolean = !hasBackground && backgroundColor !== 'rgba(0, 0, 0, 0)';
      hasBackground ||= isBackground;
      scrollsX ||= isScrollable(overflowX);
      scrollsY ||= isScrollable(overflowY) && box.height >= MIN_SCROLL_VIEW_HEIGHT;
      const excessX = Math.max(box.left - wordBox.left, wordBox.right - box.right);
      const excessY = Math.max(box.top - wordBox.top, wordBox.bottom - box.bottom);
      const isOutside = (!scrollsX && excessX > 1) || (!scrollsY && excessY > verticalTolerance);
      if (isOutside && (isBackground || overflowX !== 'visible')) {
        return true;
      }
    }
    return false;
  }

  const problems = new Set<string>();
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const element = node.parentElement!;
    if (!isOnActiveScreen(element)) {
      continue;
    }
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\p{N}]+/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineBoxes = [...range.getClientRects()].filter(box => box.width > 0);
      const lineCount = new Set(lineBoxes.map(box => box.top)).size;
      if (lineBoxes.some(box => isClipped(box, element))) {
        problems.add(`Clipped label: "${node.data.slice(0, 60)}"`);
      } else if (lineCount > 1 && word.length <= maxUnbrokenWordLength) {
        problems.add(`Word broken across lines: "${word}"`);
      }
    }
  }
  return [...problems];
}
