import { createRandom } from '../builders/createRandom';
import { createTestStore } from '../createTestStore';
import { Simulation } from './Simulation';

const REPORTED_ENTRY_COUNT = 25;

/** Resolves to the log. A failure names `seed`, the step and the latest log entries. */
export async function runSimulation(seed: number, stepCount: number): Promise<string[]> {
  const { store, services } = await createTestStore();
  const simulation = new Simulation(store, services, createRandom(seed));
  for (let step = 1; step <= stepCount; step++) {
    try {
      await simulation.runStep();
    } catch (cause) {
      const latestEntries = simulation.log.slice(-REPORTED_ENTRY_COUNT).join('\n');
      throw new Error(`Seed ${seed} failed at step ${step}, after:\n${latestEntries}`, { cause });
    }
  }
  services.database.sqlite.close();
  return simulation.log;
}
