import { readSettings } from '../../src/infrastructure/settings';
import { startJobs } from '../../src/usecase/jobs/scheduler';
import { openServices } from '../../src/usecase/services';

// A process to fork. Once told to start, it reports each run that falls to it.
const services = await openServices(readSettings());
const tick = { name: 'tick', schedule: '* * * * * *', run: async () => void process.send('ran') };
process.on('message', () => startJobs(services, [tick])).send('ready');
