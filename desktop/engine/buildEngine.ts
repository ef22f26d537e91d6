import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync } from 'node:fs';
import { dirname, join } from 'node:path';

const PROJECT = join(__dirname, '../..');
const SOURCE_FOLDERS = ['modules/storage/engine', 'desktop/host'];

// The JVM would otherwise make a class for each lambda at its first use.
const QUICK_START = ['-Xlambdas=class', '-Xsam-conversions=class'];

// Java 8's API is the part of the JDK that Android 11 has too.
const FLAGS = ['-Xjdk-release=1.8', '-Werror', '-include-runtime', ...QUICK_START];

/** Compiles the engine and its desktop host, unless these same sources were compiled before. Returns the jar. */
export function buildEngine(): string {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('No JDK found: install JDK 17 or later, and put its "java" on the PATH.');
  }
  const sources = SOURCE_FOLDERS.flatMap(folder =>
    readdirSync(join(PROJECT, folder), { recursive: true, encoding: 'utf8' })
      .filter(name => name.endsWith('.kt'))
      .map(name => join(PROJECT, folder, name)),
  );
  const hash = createHash('sha256').update(FLAGS.join());
  for (const source of sources) hash.update(readFileSync(source));
  const jar = join(PROJECT, 'build', `engine-${hash.digest('hex').slice(0, 16)}.jar`);
  if (existsSync(jar)) return jar;

  console.error('Compiling the engine…');
  mkdirSync(dirname(jar), { recursive: true });
  const unfinished = `${jar}.${process.pid}.jar`;
  const compiler = join(PROJECT, 'node_modules/kotlin-compiler/lib/kotlin-compiler.jar');
  const { status, stderr } = spawnSync(
    'java',
    [
      '-cp',
      compiler,
      'org.jetbrains.kotlin.cli.jvm.K2JVMCompiler',
      ...FLAGS,
      ...sources,
      '-d',
      unfinished,
    ],
    { encoding: 'utf8' },
  );
  if (status !== 0) throw new Error(`The engine did not compile (it needs a full JDK): ${stderr}`);
  renameSync(unfinished, jar);
  return jar;
}
