import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { runCommand } from '../support/commands';
import { salesCsv } from '../support/dealFiles';
import { scratchState } from '../support/scratchState';

/** Large enough to be read on another thread while the file before it is stored. */
const manySales = (fields, ...more) => salesCsv([...Array(1000).fill(fields), ...more]);

it('loads a data folder in order, goes on past a refused file, and then fails', async () => {
  const { environment, remove } = await scratchState();
  onTestFinished(remove);
  const folder = path.join(environment.STATE_DIR, '내 자료');
  const files = {
    'README.md': 'Not data',
    'deals/1.csv': manySales({ region: '서울특별시 강남구 새터동' }, {}),
    'deals/2.csv': manySales({ price: '십억' }),
    'deals/3.csv': manySales({ date: '2025-04-01' }, { floor: '꼭대기' }),
    'regions/codes.csv': '법정동코드,법정동명,폐지여부\n1168019900,서울특별시 강남구 새터동,존재',
  };
  for (const [name, content] of Object.entries(files)) {
    await mkdir(path.dirname(path.join(folder, name)), { recursive: true });
    await writeFile(path.join(folder, name), content);
  }

  const { code, output } = await runCommand(['import', folder], environment);
  expect(output).toContain('1.csv (deals): 1,001 added');
  expect(output).toContain('2.csv was refused: No row could be read. Line 4: 거래금액(만원): "십억"');
  expect(output).toContain('line 1004: 층: "꼭대기" is not a number');
  expect(output).toContain(
    'Loaded 3 of 4 files: 2,002 added, 0 updated, 0 unchanged, 0 withdrawn, 1 rejected',
  );
  expect(code).toBe(1);
});
