import { rmSync } from 'node:fs';

export default function removeEngine() {
  rmSync(process.env.ENGINE_JAR, { force: true });
}
