/** Runs in the page. Lists what leaves its box, is cut short, or breaks within a word or a number. */
export function layoutFaults() {
  const SLACK = 2;
  const LEAST_SCROLLING_HEIGHT = 120;
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const faults = new Set();
  const note = (fault, text) => faults.add(`${fault}: ${text.trim().slice(0, 60)}`);
  const isShown = (element) =>
    element.checkVisibility({ contentVisibilityAuto: true }) &&
    !element.closest('svg, [aria-hidden=true], [inert]');
  const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';

  function rangeOf(node, from = 0, to = node.length) {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return range;
  }

  function leavesItsBox({ left, right, top, bottom }, element) {
    // A line's box is lower than its letters' own.
    const [upper, lower] = [top + (bottom - top) / 4, bottom - (bottom - top) / 4];
    for (let box = element, across = true, down = true; box; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      const edges = box.getBoundingClientRect();
      across &&= !scrolls(overflowX);
      down &&= !scrolls(overflowY);
      if (edges.width === 0 && edges.height === 0) continue;
      if (across && (left < edges.left - SLACK || right > edges.right + SLACK)) return true;
      if (down && (upper < edges.top || lower > edges.bottom)) return true;
      if (box === root) break;
    }
    return false;
  }

  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    // A summary ends after a few lines on purpose, and is whole in its sheet.
    if (!isShown(node.parentElement) || getComputedStyle(node.parentElement).webkitLineClamp > 1) continue;
    const rangesOf = (pattern) =>
      [...node.data.matchAll(pattern)].map((word) => rangeOf(node, word.index, word.index + word[0].length));
    if (rangesOf(/\S+/g).some((word) => leavesItsBox(word.getBoundingClientRect(), node.parentElement)))
      note('Leaves its box', node.data);
    // An email address or a parcel number may be longer than any line.
    for (const word of /@|\d{19}/.test(node.data) ? [] : rangesOf(/[a-z]+|₩?\d[\d,.]*[\d%BM]/gi))
      if (new Set([...word.getClientRects()].map(({ bottom }) => bottom)).size > 1)
        note('Breaks in two', `${word}`);
  }

  const pen = document.createElement('canvas').getContext('2d');
  for (const element of [...root.querySelectorAll('*')].filter(isShown)) {
    const { overflowY, textOverflow, fontSize, fontFamily, paddingLeft, paddingRight } =
      getComputedStyle(element);
    const { clientWidth, clientHeight, scrollWidth, scrollHeight, placeholder, textContent } = element;
    if (textOverflow === 'ellipsis' && scrollWidth > clientWidth + SLACK) note('Cut short', textContent);
    if (scrolls(overflowY) && clientHeight < Math.min(scrollHeight - SLACK, LEAST_SCROLLING_HEIGHT))
      note('No room to scroll', textContent);
    if (!placeholder || element.value) continue;
    pen.font = `${fontSize} ${fontFamily}`;
    const room = clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    if (pen.measureText(placeholder).width > room + SLACK) note('Cut short', placeholder);
  }
  return [...faults];
}
