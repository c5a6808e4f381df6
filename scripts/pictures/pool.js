// Shares jobs among one worker thread for each core.
import {once} from 'node:events';
import {availableParallelism} from 'node:os';
import {Worker} from 'node:worker_threads';

export async function runJobs(jobs, onAnswer) {
  const waiting = [...jobs];
  async function work() {
    const worker = new Worker(new URL('./worker.js', import.meta.url));
    while (waiting.length) {
      const job = waiting.shift();
      worker.postMessage(job);
      const [answer] = await once(worker, 'message');
      onAnswer(job, answer);
    }
    await worker.terminate();
  }
  const length = Math.min(availableParallelism(), jobs.length);
  await Promise.all(Array.from({length}, work));
}
