/** What the demo's server knows and a browser cannot. */
export interface Computer {
  folder: string;
  ramTotalBytes: number;
  ramAvailableBytes: number;
}

export async function readComputer(): Promise<Computer> {
  return (await (await fetch('/computer')).json()) as Computer;
}
