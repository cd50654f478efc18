import { Mutex } from 'async-mutex';
import { expect, it, onTestFinished, vi } from 'vitest';
import { keptWarm } from '../../src/delivery/http/rehearsal';
import { bumpDataVersions } from '../../src/repository/system';
import { cachedUntilChanged } from '../../src/usecase/figures/cached';
import { WarmView } from '../../src/usecase/figures/warmView';
import { loadCatalogue } from '../../src/usecase/properties/catalogue';
import { salesCsv } from '../support/dealFiles';
import { serverForSuite } from '../support/testServer';

const server = serverForSuite();

it("serves the old data while it loads another process's change, and loads only what changed", async () => {
  const loading = new Mutex();
  const counter = (topic, loads = 0) =>
    cachedUntilChanged([topic], () => loading.runExclusive(() => ++loads));
  const [news, places] = [counter('news'), counter('places')];
  const readBoth = (services) => Promise.all([news(services), places(services)]);
  const warm = vi.fn(readBoth);
  const view = new WarmView(server.services, warm);
  onTestFinished(() => view.stop());
  await view.catchUp();

  const finishLoading = await loading.acquire();
  await bumpDataVersions(server.services.db, [{ topic: 'news' }]);
  await expect.poll(() => warm.mock.calls, { timeout: 60_000 }).toHaveLength(2);
  expect(await readBoth(view.services)).toEqual([1, 1]);

  finishLoading();
  await view.catchUp();
  expect(await readBoth(view.services)).toEqual([2, 1]);
});

it('has the catalogue in memory before the first call', async () => {
  await server.upload(salesCsv([{}]));
  const { readers } = await keptWarm(server.services);
  await readers.stop();
  const query = vi.spyOn(server.services.db.$client, 'query');
  expect((await loadCatalogue(readers.services)).entries).toHaveLength(1);
  expect(query).not.toHaveBeenCalled();
});
