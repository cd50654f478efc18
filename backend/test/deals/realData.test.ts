import { readdir, readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { listDataFiles } from '../../src/infrastructure/files/dataFolder';
import { importsInTurn } from '../../src/usecase/imports/importsInTurn';
import { expectKnownVolumes } from '../statistics/knownAnswers';
import { runCommand } from '../support/commands';
import { describeOnRealData, realFile } from '../support/realData';
import { scratchState } from '../support/scratchState';
import { emptyImportServer, importServer } from './support';

const MINUTES = 60_000;

describeOnRealData("the publishers' own files", () => {
  const { load, query, coverage } = emptyImportServer();
  const loadReal = async (name) => load(await readFile(realFile(`formats/${name}`)));

  it.each([
    ['sale_seoul_guro_2021q1.csv.gz', 811, 15],
    ['rent_incheon_bupyeong_2023.csv.gz', 10_368, 0],
    ['sale_incheon_202309_202409.excel_resaved.csv.gz', 27_734, 1237],
    ['rent_gangnam_2022.xlsx', 20_241, 0],
  ])('reads %s', async (name, added, cancelled) => {
    expect(await loadReal(`downloads/${name}`)).toMatchObject({ added, reasons: [] });
    expect(await query('select from deals where cancelled')).toHaveLength(cancelled);
  });

  it('joins two downloads that meet in the middle of a month', async () => {
    expect(await loadReal('downloads/sale_gwangju_202108_202208.csv.gz')).toMatchObject({
      added: 18_517,
      reasons: [],
    });
    expect(await loadReal('downloads/sale_gwangju_202208_202308.csv.gz')).toMatchObject({
      added: 11_862,
      withdrawn: 0,
      reasons: [],
    });
    expect(await coverage('sale', '12300')).toMatchObject({
      '2021-08': 'partial',
      '2022-08': 'complete',
      '2023-08': 'partial',
    });
  });

  it('reads every saved reply, and refuses the saved error', async () => {
    for (const name of await readdir(realFile('formats/api-replies'))) {
      const loading = loadReal(`api-replies/${name}`);
      if (name.includes('not_registered')) await expect(loading).rejects.toThrow(/error 99/);
      else expect(await loading).toMatchObject({ unchanged: 0, reasons: [] });
    }
    const types = await query('select distinct type from properties order by 1');
    expect(types.map(({ type }) => type).join(' ')).toBe(
      'apartment commercial land office officetel shop villa',
    );
  });

  it('loads them all by command, and the code table after them', { timeout: 10 * MINUTES }, async () => {
    const { environment, remove } = await scratchState();
    const paths = ['formats', 'seoul/regions/legal-dong-codes.tsv.gz'].map(realFile);
    const { code, output } = await runCommand(['import', ...paths], environment).finally(remove);
    expect([code, output.match(/\S+ was refused/g)]).toEqual([
      1,
      [expect.stringContaining('not_registered')],
    ]);
    expect(output).toMatch(/Loaded 32 of 33 files: .* 0 withdrawn, 0 rejected/);
  });
});

describeOnRealData('the Seoul folder', () => {
  const { server, query, coverage } = importServer();
  const count = async (from) => Number((await query(`select count(*) from ${from}`))[0].count);
  const DEALS = 'deals d join properties p on p.id = property_id';
  const OLDER_REPLY = 'formats/api-replies/APT_11680_202506.xml.gz';
  const liveSales = (month, district = '11') =>
    count(
      `${DEALS} where kind = 'sale' and not cancelled and date_trunc('month', deal_date::timestamp) = '${month}-01' and district_code like '${district}%'`,
    );

  async function loadAll(...names) {
    const total = { added: 0, updated: 0, unchanged: 0, withdrawn: 0, rejected: 0 };
    for await (const load of importsInTurn(server.services, await listDataFiles(names.map(realFile)))) {
      const summary = await load();
      for (const outcome in total) total[outcome] += summary[outcome];
    }
    return total;
  }

  it('loads every row, after an older reply', { timeout: 20 * MINUTES }, async () => {
    expect(await loadAll(OLDER_REPLY, 'seoul/regions', 'seoul/complexes', 'seoul/deals')).toMatchObject({
      rejected: 0,
    });
    expect(
      await query(
        `select kind = 'sale' as sale, count(*)::int, sum(cancelled::int)::int as cancelled from deals group by 1 order by 1`,
      ),
    ).toEqual([
      { sale: false, count: 1_653_828, cancelled: 0 },
      { sale: true, count: 1_322_374, cancelled: 4308 },
    ]);
  });

  it('knows 은마', async () => {
    const sales =
      await query(`select cancelled, deal_date::text as date, area_m2, floor, price, households from ${DEALS}
      where address = '서울특별시 강남구 대치동 316' and kind = 'sale' order by cancelled, deal_date desc`);
    expect([sales.length, sales.filter(({ cancelled }) => cancelled).length]).toEqual([2897 + 7, 7]);
    expect(sales[0]).toMatchObject({
      date: '2026-05-30',
      area_m2: 84.43,
      floor: 5,
      price: 387_500,
      households: 4424,
    });
  });

  it.each([
    ['2006-11', 14_063, 515],
    ['2022-10', 558, 30],
    ['2025-06', 11_269, 523],
  ])('counts the live sales of %s', async (month, seoul, gangnam) => {
    expect([await liveSales(month), await liveSales(month, '11680')]).toEqual([seoul, gangnam]);
  });

  it.each([
    ['신천동 17-6', '미성', '잠실르엘', 2],
    ['잠원동 60-3', '신반포8', '메이플자이', 2],
    ['개포동 185', '주공6', '개포주공6단지', 1],
    ['개포동 185', '주공6', '주공7', 2],
    ['개포동 12', '대청', '삼익대청아파트', 1],
    ['개포동 12', '대청', '대치', 2],
  ])('finds at %s that %s and %s are %i', async (lot, one, other, properties) => {
    const named = (names) =>
      count(`properties where address like '% ${lot}' and former_names || name && '{${names}}'`);
    expect([await named(one), await named(other), await named([one, other])]).toEqual([1, 1, properties]);
  });

  it('keeps sales that repeat another', async () => {
    const distinct = await count(
      `(select distinct property_id, area_m2, deal_date, floor, price from deals where kind = 'sale' and not cancelled) once`,
    );
    expect(1_322_374 - 4308 - distinct).toBe(8968);
  });

  it('shows the hole in the leases as no data', async () => {
    const [jongno, gangnam, monthly] = [
      await coverage('lease', '11110'),
      await coverage('lease'),
      await coverage('monthly'),
    ];
    expect([jongno['2016-06'], jongno['2019-01'], gangnam['2019-01'], gangnam['2026-05']]).toEqual([
      'partial',
      undefined,
      'complete',
      'provisional',
    ]);
    expect([monthly['2023-01'], monthly['2025-06']]).toEqual([undefined, 'complete']);
  });

  it('charts the known volumes', { timeout: 5 * MINUTES }, () => expectKnownVolumes(server));

  it('changes nothing the second time, nor for the older reply', { timeout: 20 * MINUTES }, async () => {
    const size = async () =>
      Number((await query('select pg_database_size(current_database()) as bytes'))[0].bytes);
    const before = await size();
    // The years with ranges of days and with cancellations. The benchmark repeats the whole folder.
    const years = ['lease-2016', 'sale-2025'].map((name) => `seoul/deals/apartment-${name}.csv.gz`);
    expect(await loadAll('seoul/regions', 'seoul/complexes', ...years, OLDER_REPLY)).toMatchObject({
      added: 0,
      updated: 0,
      withdrawn: 0,
    });
    expect(await liveSales('2025-06', '11680')).toBe(523);
    expect((await size()) / before).toBeLessThan(1.02);
  });

  it("joins Seoul's official complex file to the complexes that deals name", async () => {
    const { added, updated, unchanged, rejected } = await loadAll('formats/complexes');
    expect([added + updated + unchanged, rejected]).toEqual([2792, 0]);
    expect(added).toBeLessThan(2792 * 0.05);
  });
});
