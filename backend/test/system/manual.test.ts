import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DATA_TOPICS } from '@apt/contract/vocabulary';
import { globSync } from 'tinyglobby';
import { expect, it } from 'vitest';
import { PROJECT_ROOT } from '../../src/infrastructure/settings';
import { serverForSuite } from '../support/testServer';

const server = serverForSuite();
const pages = (pattern) => globSync(pattern, { cwd: PROJECT_ROOT, absolute: true });
const matchesIn = (page, pattern) =>
  [...readFileSync(page, 'utf8').matchAll(pattern)].map(([, text]) => text);

const examples = DATA_TOPICS.flatMap((topic) =>
  pages(`docs/formats/${topic}.md`).flatMap((page) =>
    matchesIn(page, /```(?:csv|json|xml)\n([^`]+)/g).map((file) => [topic, file]),
  ),
);

it.each(examples)('loads an example of %s as it is printed', async (_, file) => {
  expect((await server.upload(file)).body).toMatchObject({ rejected: 0 });
});

it('links only to files that exist', () => {
  const targets = pages(['*.md', 'docs/**/*.md']).flatMap((page) =>
    matchesIn(page, /\]\((?!https?:)([^)#]+)/g).map((link) => path.join(page, '..', link)),
  );
  expect(targets.length).toBeGreaterThan(20);
  expect(targets.filter((target) => !existsSync(target))).toEqual([]);
});
