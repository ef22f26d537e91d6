import { chmodSync, copyFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildEngine } from '../../desktop/engine/buildEngine';

/** Compiles the engine once, to a place that an unprivileged user can read. */
export default function prepareEngine() {
  process.env.ENGINE_JAR = join(tmpdir(), `cleaner-engine-${process.pid}.jar`);
  copyFileSync(buildEngine(), process.env.ENGINE_JAR);
  chmodSync(process.env.ENGINE_JAR, 0o644);
}
