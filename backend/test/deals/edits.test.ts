import { beforeEach, describe, expect, it } from 'vitest';
import { addDeal, correctDeal } from '../../src/usecase/deals/editDeals';
import { mergeProperties } from '../../src/usecase/deals/mergeProperties';
import { salesCsv } from '../support/dealFiles';
import { emptyImportServer, MARCH } from './support';

const { server, heard, load, undo, deals, properties } = emptyImportServer();
const newer = (...rows) => load(salesCsv(rows, MARCH), { asOf: '2026-01-01' });
let first, deal;

beforeEach(async () => {
  first = await load(salesCsv([{}], MARCH));
  [deal] = await deals();
});

describe('a deal entered by the data team', () => {
  const enter = (fields = {}) =>
    addDeal(server.services, {
      propertyId: deal.propertyId,
      kind: 'sale',
      dealDate: '2025-03-20',
      areaM2: 84.97,
      floor: 7,
      price: 100_000,
      ...fields,
    });

  it('is news once, however old, and sending it again adds nothing', async () => {
    const { deal: entered, added } = await enter();
    expect([added, await enter()]).toMatchObject([true, { added: false, deal: { id: entered.id } }]);
    expect(await enter({ dealDate: deal.date })).toMatchObject({ added: false });
    expect(heard.newDeals).toMatchObject([{ id: entered.id }]);
  });

  it('outlasts imports that lack it, and is one deal with its later report', async () => {
    const { id } = (await enter()).deal;
    expect(await newer({})).toMatchObject({ withdrawn: 0 });
    expect(await newer({}, { date: '2025-03-20', direct: true })).toMatchObject({ added: 0 });
    expect(await deals()).toMatchObject([{ id: deal.id }, { id, direct: true }]);
  });

  it.each([
    { dealDate: '2030-01-01' },
    { dealDate: '2005-12-31' },
    { kind: 'monthly' },
    { monthlyRent: 50 },
    { price: 0 },
  ])('is refused with %j', (fields) => expect(enter(fields)).rejects.toMatchObject({ kind: 'invalid' }));
});

describe('a correction', () => {
  it.each([
    ['repeats the mistake', [{}]],
    ['has it right', [{ price: 110_000 }]],
    ['cancels the mistake and files it again', [{ cancelled: true }, { price: 110_000 }]],
  ])('survives an import that %s', async (_, rows) => {
    await correctDeal(server.services, deal.id, { price: 110_000 });
    await newer(...rows);
    expect(await deals()).toEqual([{ ...deal, price: 110_000 }]);
  });

  it('can move a deal to another month, and be corrected again', async () => {
    await correctDeal(server.services, deal.id, { dealDate: '2025-02-10' });
    await correctDeal(server.services, deal.id, { floor: 8 });
    await newer({ direct: false });
    expect(await deals()).toMatchObject([{ id: deal.id, date: '2025-02-10', floor: 8 }]);
  });

  it('does not hide a later cancellation', async () => {
    await correctDeal(server.services, deal.id, { price: 110_000, cancelled: false });
    await newer({ cancelled: true });
    expect(await deals()).toEqual([{ ...deal, price: 110_000, cancelled: true }]);
  });

  it('keeps a deal cancelled that imports call live', async () => {
    await correctDeal(server.services, deal.id, { cancelled: true });
    await newer({}, {});
    expect(await deals()).toMatchObject([{ cancelled: false }, { id: deal.id, cancelled: true }]);
  });

  it('keeps its deal and property when the import is undone', async () => {
    await correctDeal(server.services, deal.id, { price: 110_000 });
    await undo(first);
    expect(await deals()).toEqual([{ ...deal, price: 110_000 }]);
  });
});

describe('a merge', () => {
  const OTHER = { name: '나루', lot: '5', yearBuilt: 1999 };

  it('keeps each deal once, and holds for later imports', async () => {
    await load(salesCsv([OTHER, { ...OTHER, date: '2025-04-01' }]));
    const later = (await deals()).at(-1);
    const merge = { keptId: later.propertyId, removedId: deal.propertyId };
    await mergeProperties(server.services, merge);
    expect(heard.merges).toEqual([merge]);
    expect(await deals()).toEqual([{ ...deal, name: '나루', propertyId: merge.keptId }, later]);

    await load(
      salesCsv([
        { date: '2025-05-01', road: '가람로 12' },
        { ...OTHER, date: '2025-04-01' },
      ]),
    );
    expect(await properties()).toMatchObject([
      { id: merge.keptId, name: '나루', lot: '5', former_names: ['가람마을'] },
    ]);
    expect(await deals()).toHaveLength(3);
  });

  it('is refused for one property, an unknown one, or two of different types', async () => {
    await load(salesCsv([OTHER], { type: 'villa' }));
    const [{ id }, villa] = await properties();
    for (const removedId of [id, 999_999, villa.id])
      await expect(mergeProperties(server.services, { keptId: id, removedId })).rejects.toHaveProperty(
        'kind',
      );
    expect(await properties()).toHaveLength(2);
  });
});
