import { hash } from 'node:crypto';

type Item = { title: string; link?: string; date?: string | Date; summary?: string; more?: string };

const tag = (name: string, text?: string) => (text ? `<${name}><![CDATA[${text}]]></${name}>` : '');

/** An RSS feed of invented items. An item's link is made from its outlet, title and date unless given. */
export function rss(outlet: string, items: Item[]): string {
  const written = items.map(({ title, date, summary, more = '', link }) =>
    [
      tag('title', title),
      tag('link', link ?? `https://news.example/${hash('sha1', outlet + title + date)}`),
      tag('pubDate', date instanceof Date ? date.toUTCString() : date),
      tag('description', summary),
      more,
    ].join(''),
  );
  return `<rss version="2.0" xmlns:dc="http://purl.org/dc/elements/1.1/"><channel>${tag('title', outlet)}
${written.map((item) => `<item>${item}</item>`).join('\n')}
</channel></rss>`;
}
