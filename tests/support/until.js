const LOOK_EVERY_MS = 5;

/** Resolves once `holds` does. The test's own time limit ends a wait for what never comes. */
export async function until(holds) {
  while (!holds()) await new Promise(resolve => setTimeout(resolve, LOOK_EVERY_MS));
}
