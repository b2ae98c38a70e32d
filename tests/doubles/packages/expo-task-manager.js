import { locator } from './expo-location';

// Definitions die with the app, unlike registrations.
const executors = new Map();

export const defineTask = (name, executor) => void executors.set(name, executor);

/** Gives an event to every registered task. One that is not defined loses its registration. */
export async function runTasks(body) {
  for (const name of [...locator.tasks.keys()]) {
    if (executors.has(name)) await executors.get(name)({ data: null, error: null, ...body });
    else locator.tasks.delete(name);
  }
}
