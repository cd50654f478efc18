import path from 'node:path';
import { z } from 'zod';
import { Refusal } from '../domain/refusal';

export const PROJECT_ROOT = path.resolve(import.meta.dirname, '../../..');

/** npm runs scripts in the project's root, while a relative path means the folder where it was typed. */
export const fromWorkingFolder = (typed: string): string => path.resolve(process.env.INIT_CWD ?? '.', typed);

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const commaSeparated = <Item extends z.ZodType<unknown, string>>(item: Item) =>
  z
    .string()
    .default('')
    .transform((text) =>
      text
        .split(',')
        .map((part) => part.trim())
        .filter(Boolean),
    )
    .pipe(z.array(item));

const PORT_RULE = 'must be a whole number from 0 to 65535';

const settingsSchema = z.object({
  PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65_535, PORT_RULE).default(3000),
  HOST: z.string().default('127.0.0.1'),
  STATE_DIR: z.string().transform(fromWorkingFolder).default(path.join(PROJECT_ROOT, '.state')),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('warn'),

  ADMIN_TOKEN: z
    .string()
    .regex(/^[ -~]+$/, 'must be ASCII, since it is sent in a header')
    .optional(),
  TRUST_PROXY: z
    .string()
    .regex(/^\d$/, 'must be the number of proxies in front')
    .transform(Number)
    .default(0),
  REQUESTS_PER_SECOND: z
    .string()
    .regex(/^[1-9]\d*$/, 'must be a whole number above 0')
    .transform(Number)
    .optional(),

  MOLIT_SERVICE_KEY: z.string().optional(),
  MOLIT_BASE_URL: webAddress.default('https://apis.data.go.kr'),
  MOLIT_RENAMED: commaSeparated(z.string().regex(/^\w+=\w+$/, 'must be pairs such as RHTrade2=RHTrade3')),
  APPLYHOME_BASE_URL: webAddress.optional(),
  SYNC_REGIONS: commaSeparated(z.string()),

  LISTING_FEEDS: commaSeparated(webAddress),

  NEWS_FEEDS: commaSeparated(webAddress),
});

export type Settings = z.output<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined> = process.env): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  const problems = error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
  throw new Refusal('invalid', `Bad setting. ${problems.join('; ')}`);
}
