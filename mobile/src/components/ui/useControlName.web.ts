import { useLayoutEffect, useRef } from 'react';

const lettersOf = (text: string): string => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

const textOf = (node: Node): string => node.nodeValue ?? ` ${Array.from(node.childNodes, textOf).join('')} `;

/** Voice control finds a control by the words that it shows (WCAG 2.5.3), so they follow a label that lacks them. */
export function useControlName(label?: string) {
  const ref = useRef<HTMLElement>(null);
  useLayoutEffect(() => {
    if (label === undefined) return;
    const control = ref.current!;
    const name = () => {
      // Icons are private-use characters.
      const shown = textOf(control)
        .replace(/[\s\p{Co}]+/gu, ' ')
        .trim();
      control.ariaLabel = lettersOf(label).includes(lettersOf(shown)) ? label : `${label}: ${shown}`;
    };
    name();
    const changes = new MutationObserver(name);
    changes.observe(control, { subtree: true, childList: true, characterData: true });
    return () => changes.disconnect();
  }, [label]);
  return { ref };
}
