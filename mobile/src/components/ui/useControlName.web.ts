import { useLayoutEffect, useRef } from 'react';

const lettersOf = (text: string): string => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

function wordsShownBy(control: HTMLElement): string {
  const texts = document.createTreeWalker(control, NodeFilter.SHOW_TEXT);
  let shown = '';
  while (texts.nextNode()) shown += ` ${texts.currentNode.nodeValue}`;
  // Icons are private-use characters.
  return shown.replace(/[\s\p{Co}]+/gu, ' ').trim();
}

/** Voice control finds a control by the words that it shows (WCAG 2.5.3), so they follow a label that lacks them. */
export function useControlName(label?: string) {
  const ref = useRef<HTMLElement>(null);
  useLayoutEffect(() => {
    if (label === undefined) return;
    const control = ref.current!;
    const name = () => {
      const saysAll = lettersOf(label).includes(lettersOf(control.textContent));
      control.ariaLabel = saysAll ? label : `${label}: ${wordsShownBy(control)}`;
    };
    name();
    const changes = new MutationObserver(name);
    changes.observe(control, { subtree: true, childList: true, characterData: true });
    return () => changes.disconnect();
  }, [label]);
  return { ref };
}
