import { DAY_MS } from '@apt/contract/dates';
import { range } from 'd3-array';
import type { Gazetteer } from './gazetteer';
import { contradict, gistOf, likeness, type Gist } from './likeness';

/** Well under a week, so that one weekly report never meets the next. */
const STORY_SPAN_DAYS = 2;
const SAME_EVENT_LIKENESS = 0.5;
/** Far above what a day really brings. It keeps a file of undated items from being compared pair by pair. */
const STORIES_COMPARED_A_DAY = 300;

export interface Report {
  id: number;
  title: string;
  source: string;
  publishedAt: Date;
}

interface Story {
  id: number;
  reports: (Report & { gist?: Gist })[];
}

const dayOf = ({ publishedAt }: Pick<Report, 'publishedAt'>): number =>
  Math.floor(publishedAt.getTime() / DAY_MS);

/** The days, counted from 1970, on which another report of the same event can lie. */
export const daysAround = (report: Pick<Report, 'publishedAt'>): number[] =>
  range(dayOf(report) - STORY_SPAN_DAYS, dayOf(report) + STORY_SPAN_DAYS + 1);

/** Sorts reports into stories. A story holds one report from each outlet, so grouping hides nothing. */
export class StoryGrouper {
  private readonly stories = new Map<number, Story>();
  private readonly storiesByDay = new Map<number, Story[]>();

  constructor(
    private readonly gazetteer: Gazetteer,
    stored: (Report & { storyId: number })[] = [],
  ) {
    for (const report of stored) this.file(report, report.storyId);
  }

  /** Gives the id of the story that the report joins, which is its own if it begins one. */
  place(report: Report): number {
    const entry = { ...report };
    const gist = this.gistOf(entry);
    const isOpen = ({ source, publishedAt }: Report) =>
      source !== report.source &&
      Math.abs(publishedAt.getTime() - report.publishedAt.getTime()) <= STORY_SPAN_DAYS * DAY_MS;

    let best: { id: number; score: number } | undefined;
    for (const day of daysAround(report)) {
      for (const { id, reports } of this.storiesByDay.get(day)?.slice(-STORIES_COMPARED_A_DAY) ?? []) {
        const score = reports.reduce((most, other) => Math.max(most, likeness(gist, this.gistOf(other))), 0);
        if (score < SAME_EVENT_LIKENESS || (best && score <= best.score)) continue;
        if (reports.every((other) => isOpen(other) && !contradict(gist, this.gistOf(other))))
          best = { id, score };
      }
    }
    return this.file(entry, best?.id ?? report.id);
  }

  private gistOf(report: Story['reports'][number]): Gist {
    return (report.gist ??= gistOf(report.title, this.gazetteer.locate(report.title)));
  }

  private file(report: Report, id: number): number {
    if (!this.stories.has(id)) {
      const story = { id, reports: [] };
      const ofDay = this.storiesByDay.get(dayOf(report)) ?? [];
      ofDay.push(story);
      this.storiesByDay.set(dayOf(report), ofDay);
      this.stories.set(id, story);
    }
    this.stories.get(id)!.reports.push(report);
    return id;
  }
}
