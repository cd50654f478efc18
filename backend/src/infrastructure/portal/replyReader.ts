import { readMinistryReply } from '../../domain/deals/ministryReply';
import { serveInWorker } from '../workers/worker';

const replyReader = { readMinistryReply };

export type ReplyReader = typeof replyReader;

serveInWorker(replyReader);
