/** A clock that moves only when told. `start` is a local time such as "2027-10-04T09:00". */
export function manualClock(start) {
  const tasks = new Set();
  let elapsed = 0;
  let origin = new Date(start).getTime();
  return {
    now: () => origin + elapsed,
    elapsed: () => elapsed,
    schedule(run, ms) {
      const task = {run, at: elapsed + Math.max(0, ms)};
      tasks.add(task);
      return () => tasks.delete(task);
    },
    /** Moves the wall clock alone, as a person or a time zone does. */
    set(time) {
      origin = new Date(time).getTime() - elapsed;
    },
    /** Moves to the next task and runs it, or else to `until`. Says whether it ran one. */
    stepTowards(until) {
      const [task] = [...tasks]
        .filter(({at}) => at <= until)
        .sort((a, b) => a.at - b.at);
      elapsed = task?.at ?? until;
      task?.run();
      return tasks.delete(task);
    },
  };
}
