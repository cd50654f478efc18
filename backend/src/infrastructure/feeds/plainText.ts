import { Parser } from 'htmlparser2';

// Far more than is kept, and it bounds the work on a feed that carries whole articles.
const MARKUP_READ = 20_000;
const UNSPOKEN = new Set(['script', 'style', 'iframe', 'figcaption']);
const BREAKS = new Set(['br', 'p', 'div', 'li', 'tr', 'td', 'h1', 'h2', 'h3', 'h4']);
/** Headlines use angle brackets as quotation marks: `<GTX 시대>`. */
const BRACKETED_WORDS = /<(?=[^<>=가-힣]{0,40}[가-힣])/g;

function textOf(markup: string): string {
  if (!/[<&]/.test(markup)) return markup;
  let text = '';
  let unspoken = 0;
  const onTag = (step: number) => (name: string) => {
    if (UNSPOKEN.has(name)) unspoken += step;
    if (BREAKS.has(name)) text += ' ';
  };
  new Parser({
    onopentagname: onTag(1),
    onclosetag: onTag(-1),
    ontext: (part) => void (text += unspoken > 0 ? '' : part),
  }).end(markup.replace(BRACKETED_WORDS, '&lt;'));
  return text;
}

/** Read twice, because many feeds escape markup that was already escaped. */
export const plainText = (markup = ''): string =>
  textOf(textOf(markup.slice(0, MARKUP_READ)))
    .replace(/[\p{Cs}\u200b\u202a-\u202e]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
