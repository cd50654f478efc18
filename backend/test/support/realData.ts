import path from 'node:path';
import { describe } from 'vitest';

const folder = process.env.REAL_DATA;

export const realFile = (name) => path.resolve(folder ?? '', name);

export const describeOnRealData = (title, tests) =>
  folder ? describe(title, tests) : describe.skip(`${title} (skipped: REAL_DATA is not set)`, tests);
