import { hash } from 'node:crypto';

const MAX_LINK_LENGTH = 2000;
const CAMPAIGN_PARAMETER = /^(utm_\w*|mc_[ce]id|(fb|g|d|ms|y)clid|msclkid|igshid|_ga)$/i;
// Outlets use these to say where the reader came from. A site might need one, so they stay in the link itself.
const REFERRAL_PARAMETER = /^(ref|referr?er|from|src|source|kw|input|cloc|plink|cooper|outlink|rss)$/i;

/** Null for anything but an http or https address. */
export function readLink(text: string, base?: string): URL | null {
  const link = URL.parse(text) ?? (/^[/.]|\?/.test(text) && base ? URL.parse(text, base) : null);
  if (!link || !/^https?:$/.test(link.protocol) || link.href.length > MAX_LINK_LENGTH) return null;
  link.username = link.password = '';
  // Cut as text: `searchParams` would write EUC-KR escapes again as broken UTF-8.
  link.search = parametersOf(link, CAMPAIGN_PARAMETER).join('&');
  return link;
}

const parametersOf = ({ search }: URL, except: RegExp): string[] =>
  search
    .slice(1)
    .split('&')
    .filter((parameter) => parameter && !except.test(parameter.split('=')[0]!));

export const siteOf = ({ host }: URL): string => host.replace(/^(www|m)\./, '');

const digest = (...parts: string[]): string => hash('sha1', parts.join(' '), 'base64url');

/** The same for every spelling of one article's address. */
export function linkKeyOf(link: URL): string {
  const route = /^#[!/]/.test(link.hash) ? link.hash : '';
  const path = link.pathname.replace(/\/$/, '');
  return digest(siteOf(link), path, ...parametersOf(link, REFERRAL_PARAMETER).sort(), route);
}

/** Follows an article whose address changes with its title. Some feeds reuse ids, so the time must agree too. */
export const guidKeyOf = (link: URL, guid: string, publishedAt: Date): string =>
  digest(siteOf(link), guid, publishedAt.toISOString());
