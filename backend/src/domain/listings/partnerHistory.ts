import { group, sort } from 'd3-array';
import { covers, type Advert, type Span } from './advert';
import { overwrite, sameTerms } from './spans';

export interface Feed {
  id?: number;
  partner: string;
  date: string;
  importId: number;
  advertCount: number;
  held: boolean;
  released: boolean;
  heldAdverts: Advert[] | null;
}

/** A tiny feed can halve by chance. */
const LEAST_SUSPICIOUS_LOSS = 3;

const isSuspect = (count: number, countBefore: number): boolean =>
  count === 0 || (count < countBefore / 2 && countBefore - count >= LEAST_SUSPICIOUS_LOSS);

/** One partner's feeds and the spans that they imply. Both depend on which feeds came, and not on when. */
export class PartnerHistory {
  readonly tally = { added: 0, updated: 0, unchanged: 0, withdrawn: 0 };
  private readonly spansById: Map<string, Span[]>;

  constructor(
    public feeds: Feed[],
    spans: Span[],
  ) {
    this.spansById = new Map(group(spans, ({ advertId }) => advertId));
  }

  get spans(): Span[] {
    return [...this.spansById.values()].flat();
  }

  /** A feed waits as held until `settle` judges it. */
  receive(origin: Pick<Feed, 'partner' | 'date' | 'importId'>, adverts: Advert[]): void {
    const { date } = origin;
    this.feeds = this.feeds.filter((feed) => !(feed.held && feed.date === date));
    const isRepeat =
      this.feeds.some((feed) => feed.date === date && feed.advertCount === adverts.length) &&
      adverts.every((advert) =>
        this.spansById.get(advert.advertId)?.some((span) => covers(span, date) && sameTerms(span, advert)),
      );
    if (isRepeat) this.tally.unchanged += adverts.length;
    else
      this.feeds.push({
        ...origin,
        advertCount: adverts.length,
        held: true,
        released: false,
        heldAdverts: adverts,
      });
  }

  release(id: number): void {
    for (const feed of this.feeds) feed.released ||= feed.id === id;
  }

  forget(id: number): void {
    const feed = this.feeds.find((candidate) => candidate.id === id)!;
    if (!feed.held) this.hold(feed);
    this.feeds = this.feeds.filter((other) => other !== feed);
  }

  /** Judges each feed from that date on against the accepted one before it. */
  settle(from: string): void {
    this.feeds = sort(this.feeds, ({ date }) => date);
    let countBefore = 0;
    for (const feed of this.feeds) {
      if (feed.date >= from) {
        const suspect = !feed.released && isSuspect(feed.advertCount, countBefore);
        if (suspect && !feed.held) this.hold(feed);
        if (!suspect && feed.held) this.accept(feed);
      }
      if (!feed.held) countBefore = feed.advertCount;
    }
  }

  private accept(feed: Feed): void {
    this.feeds = this.feeds.filter((other) => other.held || other.date !== feed.date);
    this.write(feed.date, feed.heldAdverts ?? [], this.tally);
    Object.assign(feed, { held: false, heldAdverts: null });
  }

  private hold(feed: Feed): void {
    const before = this.feeds.findLast(({ held, date }) => !held && date < feed.date);
    Object.assign(feed, { held: true, heldAdverts: this.advertsOn(feed.date) });
    this.write(feed.date, before ? this.advertsOn(before.date) : [], { ...this.tally });
  }

  private advertsOn(day: string): Advert[] {
    return this.spans.filter((span) => covers(span, day));
  }

  /** Makes these the adverts from that date up to the next accepted feed. */
  private write(since: string, adverts: Advert[], tally: PartnerHistory['tally']): void {
    const period = { since, until: this.feeds.find(({ held, date }) => !held && date > since)?.date ?? null };
    const given = new Map(adverts.map((advert) => [advert.advertId, advert]));
    for (const id of given.keys()) if (!this.spansById.has(id)) this.spansById.set(id, []);

    for (const [id, spans] of this.spansById) {
      const was = spans.find((span) => covers(span, since));
      const now = given.get(id);
      if (!was && !now) continue;
      const outcome = !was ? 'added' : !now ? 'withdrawn' : sameTerms(was, now) ? 'unchanged' : 'updated';
      tally[outcome]++;
      if (outcome !== 'unchanged') this.spansById.set(id, overwrite(spans, period, now));
    }
  }
}
