import { Cron } from 'croner';
import { claimJobRun } from '../../repository/system';
import type { Job } from '../capability';
import type { Services } from '../services';

/** Gives the function that stops them. */
export function startJobs(
  services: Services,
  jobs: Job[] = services.capabilities.flatMap((capability) => capability.jobs ?? []),
): () => Promise<void> {
  const stopping = new AbortController();
  const running = new Set<Promise<void>>();

  async function runOnce(job: Job, dueAt?: Date): Promise<void> {
    if (dueAt && !(await claimJobRun(services.db, job.name, dueAt))) return;
    await services.withLock(`job:${job.name}`, () => job.run(services, stopping.signal));
  }

  function launch(job: Job, dueAt?: Date): Promise<void> {
    const run = runOnce(job, dueAt)
      .catch((err: unknown) => {
        if (!stopping.signal.aborted) services.log.error({ err, job: job.name }, 'A scheduled job failed');
      })
      .finally(() => running.delete(run));
    running.add(run);
    return run;
  }

  const timers = jobs.map((job) => {
    if (job.atStart) void launch(job);
    // Servers wake a little apart but agree on when the next run is due, so that names this one.
    return new Cron(job.schedule, { timezone: 'Asia/Seoul', protect: true }, (timer) =>
      launch(job, timer.nextRun()!),
    );
  });

  return async () => {
    for (const timer of timers) timer.stop();
    stopping.abort();
    await Promise.all(running);
  };
}
