import { z } from 'zod';
import { endpoint } from '../endpoint';

export const getHealth = endpoint({
  method: 'get',
  path: '/health',
  summary: 'Answers 200 once the server and its database are ready, and says whether the data is the demo',
  access: 'public',
  response: z.object({ status: z.literal('ok'), demo: z.boolean() }),
});
