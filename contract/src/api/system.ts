import { z } from 'zod';
import { endpoint } from '../endpoint';

/** Every answer repeats the `demo` flag of `/health` here, so a client sees at once that it has changed. */
export const DEMO_HEADER = 'x-demo-data';

export const getHealth = endpoint({
  method: 'get',
  path: '/health',
  summary: 'Answers 200 once the server and its database are ready, and says whether the data is the demo',
  access: 'public',
  response: z.object({ status: z.literal('ok'), demo: z.boolean() }),
});
