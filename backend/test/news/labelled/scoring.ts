import { readFileSync } from 'node:fs';
import path from 'node:path';
import { cross, sort } from 'd3-array';
import { csvParse, tsvParse } from 'd3-dsv';
import { Gazetteer } from '../../../src/domain/news/gazetteer';
import { StoryGrouper } from '../../../src/domain/news/storyGrouper';
import { tagArticle } from '../../../src/domain/news/tags';
import { regionsOfAtlas } from '../../../src/domain/regions/atlas';
import { RegionDirectory } from '../../../src/domain/regions/directory';
import { readBundledAtlas } from '../../../src/infrastructure/bundledAtlas';
import { readFeedItems } from '../../../src/infrastructure/feeds/newsFeed';

type Row = Record<string, string>;
type Half = 'tuning' | 'held out';

const readText = (file: string | URL): string => new TextDecoder().decode(readFileSync(file));
const readLabels = (name: string): Row[] => tsvParse(readText(new URL(name, import.meta.url)));
const listOf = (cell = ''): string[] => cell.split(',').filter(Boolean);
const halfOf = (id?: string): Half => (Number(id) % 2 === 0 ? 'tuning' : 'held out');

function compare(found: string[], labelled: string[]) {
  const wrong = found.filter((tag) => !labelled.includes(tag));
  const missed = labelled.filter((tag) => !found.includes(tag));
  return {
    labelled: labelled.length,
    precision: 1 - wrong.length / found.length,
    recall: 1 - missed.length / labelled.length,
    wrong,
    missed,
  };
}

function compareTags(rows: Row[], found: (row: Row) => string[], labelled: (row: Row) => string[]) {
  const all = (tagsOf: typeof found) =>
    rows.flatMap((row, at) => [...new Set(tagsOf(row))].map((tag) => `${tag} in ${at}: ${row.title}`));
  return compare(all(found), all(labelled));
}

/** Every region of Korea and the real complexes of Seoul, with all their look-alikes. */
export function readTables(seoulFolder: string) {
  const regions = new RegionDirectory(regionsOfAtlas(readBundledAtlas()).regions);
  const complexes = csvParse(readText(path.join(seoulFolder, 'complexes/apartments.csv'))).map((row, id) => {
    const dong = regions.fromAddress(row.region!)!;
    return {
      id,
      name: row.name!,
      regionCode: dong.code,
      dongName: dong.name,
      households: Number(row.households),
    };
  });
  return { regions, complexes, gazetteer: new Gazetteer(regions.all, complexes) };
}

export function scoreRules(seoulFolder: string, half: Half) {
  const { regions, complexes, gazetteer } = readTables(seoulFolder);
  const tag = ({ title }: Row) => tagArticle({ title: title!, summary: null }, gazetteer);

  const releases = readFeedItems(readFileSync(path.join(seoulFolder, 'news/molit-press.xml'), 'utf8'));
  const real = readLabels('ministry-topics.tsv')
    .filter(({ newsId }) => halfOf(newsId) === half)
    .map((row) => ({ ...row, title: releases.find(({ link }) => link!.endsWith(row.newsId!))!.title }));
  const everyInvented = sort(readLabels('invented-headlines.tsv'), ({ hour }) => Number(hour));
  const invented = everyInvented.filter(({ event }) => halfOf(event) === half);

  /** A label is an address without its start, and a city with wards stands for them all. */
  function codesOf(label: string): string[] {
    const wards = regions.all.filter(({ name }) => name.startsWith(`${label} `));
    if (wards.length > 0) return wards.map(({ code }) => code);
    return [
      (regions.children().find(({ name }) => name.startsWith(label)) ?? regions.fromAddress(label))!.code,
    ];
  }
  const labelOf = (id: number) => `${complexes[id]!.dongName}/${complexes[id]!.name}`;
  /** The regions around a labelled complex come with the complex, and are not counted twice. */
  const apartFromComplexes = (row: Row, codes: string[]) =>
    codes.filter(
      (code) =>
        !listOf(row.complexes).some((label) =>
          complexes.find(({ id }) => labelOf(id).startsWith(label))!.regionCode.startsWith(code),
        ),
    );

  // The held-out headlines meet the tuning ones too, since look-alike events often lie in different halves.
  const grouper = new StoryGrouper(gazetteer);
  const reports = (half === 'tuning' ? invented : everyInvented).map(({ event, hour, source, title }, id) => {
    const report = { id, title: title!, source: source!, publishedAt: new Date(Number(hour) * 3_600_000) };
    return { ...report, event, story: grouper.place(report) };
  });
  const pairsSharing = (key: 'story' | 'event') =>
    cross(reports, reports)
      .filter(([a, b]) => a.id < b.id && a[key] === b[key] && [a.event, b.event].map(halfOf).includes(half))
      .map(([a, b]) => `${a.title} = ${b.title}`);

  return {
    topics: compareTags(
      real,
      (row) => tag(row)?.topics ?? [],
      (row) => listOf(row.topics).filter((topic) => topic !== 'none' && topic !== 'unrelated'),
    ),
    relevance: compareTags(
      invented,
      (row) => (tag(row) ? ['property'] : []),
      (row) => (row.aboutProperty === 'yes' ? ['property'] : []),
    ),
    places: compareTags(
      invented,
      (row) => apartFromComplexes(row, gazetteer.locate(row.title!).regionCodes),
      (row) => apartFromComplexes(row, listOf(row.places).flatMap(codesOf)),
    ),
    complexes: compareTags(
      invented,
      (row) =>
        gazetteer
          .locate(row.title!)
          .propertyIds.map(labelOf)
          .map((name) => listOf(row.complexes).find((label) => name.startsWith(label)) ?? name),
      (row) => listOf(row.complexes),
    ),
    grouping: compare(pairsSharing('story'), pairsSharing('event')),
  };
}
