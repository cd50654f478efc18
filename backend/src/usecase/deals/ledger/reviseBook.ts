import { group } from 'd3-array';
import type { Sighting } from '../../../domain/complexes/sighting';
import { pageKey, type Page } from '../../../domain/deals/book';
import { sayTheSame, voicesOf, type Statement } from '../../../domain/deals/statement';
import { listPagesWithDeals } from '../../../repository/deals/dealVersions';
import { planCoverage } from './coverageUpdate';
import type { OpenBook } from './openBook';
import { placeSightings, type Placement } from './placeSightings';
import { settlePages, type PageToSettle, type Settling } from './settlePages';

interface BookEdit extends Settling {
  sightings: Sighting[];
  statements?: Statement[];
}

function pagesToSettle(before: Statement[], after: Statement[], regrouped: Page[]): PageToSettle[] {
  const [were, are] = [new Set(before), new Set(after)];
  const edited = [...before.filter((one) => !are.has(one)), ...after.filter((one) => !were.has(one))];
  const forced = new Set(regrouped.map(pageKey));
  const [said, says] = [group(before, pageKey), group(after, pageKey)];
  return [...group([...edited, ...regrouped], pageKey)].flatMap(([key, [page]]) => {
    const voices = voicesOf(says.get(key) ?? []);
    const isSettled = !forced.has(key) && sayTheSame(voicesOf(said.get(key) ?? []), voices);
    return isSettled ? [] : { trade: page!.trade, month: page!.month, voices };
  });
}

/** Brings a book's properties, deals and coverage in line with its sightings and statements as they now are. */
export async function reviseBook(before: OpenBook, edit: BookEdit): Promise<Placement> {
  const { revision, book } = before;
  const { db } = revision.services;
  const { sightings, statements = before.statements } = edit;

  const placement = await placeSightings(before, sightings);
  const regrouped = placement.regrouped.length > 0 ? await listPagesWithDeals(db, placement.regrouped) : [];
  await settlePages(before, placement, pagesToSettle(before.statements, statements, regrouped), edit);
  if (edit.statements) revision.coverage.push(await planCoverage(db, book, statements, revision.gaps));
  return placement;
}
