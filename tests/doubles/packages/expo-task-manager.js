import { setImmediate as onceIdle } from 'node:timers';
import { isAndroid, isAway } from '../system';
import { locator } from './expo-location';

// Definitions die with the app, unlike registrations.
const executors = new Map();
const unfinished = new Set();
let hasRun = false;

export const defineTask = (name, executor) => void executors.set(name, executor);

/** With none, Android destroys a runtime that has no screen within 2 s, even if more events come. */
export const countUnfinishedTasks = () => unfinished.size;

function run(executor, body) {
  const task = executor({ data: null, error: null, ...body }).finally(() => unfinished.delete(task));
  unfinished.add(task);
  // The task that woke the app may stay open for the whole trip, so it is awaited only until it has nothing to do.
  const mayStayOpen = !hasRun && isAndroid() && isAway();
  hasRun = true;
  return mayStayOpen ? Promise.race([task, new Promise((resolve) => onceIdle(resolve))]) : task;
}

/** Gives an event to every registered task. One that is not defined loses its registration. */
export async function runTasks(body) {
  for (const name of [...locator.tasks.keys()]) {
    if (executors.has(name)) await run(executors.get(name), body);
    else locator.tasks.delete(name);
  }
}
