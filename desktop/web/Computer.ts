import type { SimulatedPhone } from '../phone/SimulatedPhone';

/** What the demo's server knows and a browser cannot. */
export interface Computer {
  /** Internal storage first, and then any card. */
  roots: string[];
  ramTotalBytes: number;
  ramAvailableBytes: number;
}

export async function readComputer(): Promise<Computer> {
  return (await (await fetch('/computer')).json()) as Computer;
}

export async function readSimulatedPhone(): Promise<SimulatedPhone | null> {
  return (await (await fetch('/phone')).json()) as SimulatedPhone | null;
}
