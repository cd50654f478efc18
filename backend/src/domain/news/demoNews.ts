import { fromDayNumber, toDayNumber } from '@apt/contract/dates';
import { range } from 'd3-array';
import { generateRssFeed } from 'feedsmith';
import { seededChance } from '../demo/chance';
import type { DemoFile, DemoWorld } from '../demo/world';
import { DECISIONS, LOCAL_EVENTS } from './demoEvents';

const OUTLETS = ['데모경제', '가상일보', '샘플뉴스', '예시방송'];
const DAYS_OF_NEWS = 30;
const EVENTS_A_DAY = 5;
const DAYS_OF_DECISIONS = 5 * 365;
const DAYS_BETWEEN_DECISIONS = 130;

/** A day's articles depend on that day alone, so loading the demo again later only adds to them. */
function articlesOn(dayNumber: number, tellings: typeof LOCAL_EVENTS, world: DemoWorld, series: string) {
  const day = fromDayNumber(dayNumber);
  const homes = world.properties.filter(({ type }) => type === 'apartment');
  return tellings.flatMap((tell, slot) => {
    const path = `${series}/${day}/${slot}`;
    const chance = seededChance(path);
    const { headlines, summary } = tell({ home: chance.pick(homes), day, chance });
    const firstOutlet = chance.integer(0, OUTLETS.length - 1);
    const minute = slot * 120 + chance.integer(5, 100);
    return headlines.slice(0, chance.integer(1, headlines.length + 1)).map((title, report) => ({
      outlet: OUTLETS[(firstOutlet + report) % OUTLETS.length],
      title,
      description: summary,
      link: `https://demo.invalid/${path}/${report}`,
      pubDate: new Date(Date.parse(`${day}T00:00+09:00`) + (minute + report * 17) * 60_000),
    }));
  });
}

export function demoNewsFiles(world: DemoWorld): DemoFile[] {
  const today = toDayNumber(world.today);
  const lastDays = (count: number) => range(today - count + 1, today + 1);
  const local = lastDays(DAYS_OF_NEWS).flatMap((day) => {
    const tellings = range(EVENTS_A_DAY).map(
      (slot) => LOCAL_EVENTS[(day * EVENTS_A_DAY + slot) % LOCAL_EVENTS.length]!,
    );
    return articlesOn(day, tellings, world, 'local');
  });
  const decisions = lastDays(DAYS_OF_DECISIONS)
    .filter((day) => day % DAYS_BETWEEN_DECISIONS === 0)
    .flatMap((day) =>
      articlesOn(day, [DECISIONS[(day / DAYS_BETWEEN_DECISIONS) % DECISIONS.length]!], world, 'decision'),
    );

  return OUTLETS.map((title, number) => ({
    name: `news/demo-outlet-${number + 1}.xml`,
    content: generateRssFeed({
      title,
      description: 'Invented for the demo',
      items: [...local, ...decisions].filter(({ outlet }) => outlet === title),
    }),
  }));
}
