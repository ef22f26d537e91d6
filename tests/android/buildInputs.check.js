// All that an Android build needs from JavaScript tools. It takes no SDK and runs no Gradle.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { mkdirSync, readFileSync, rmSync, statSync } = require('node:fs');
const { test } = require('node:test');
const { codegenConfig } = require('../../modules/storage/package.json');

const OUT = 'build/android';
const { javaPackageName } = codegenConfig.android;
const packagePath = javaPackageName.replaceAll('.', '/');

const node = (script, ...args) =>
  execFileSync(process.execPath, [`node_modules/${script}`, ...args], { encoding: 'utf8' });
const read = path => readFileSync(path, 'utf8');

rmSync(OUT, { recursive: true, force: true });
mkdirSync(OUT, { recursive: true });

test('the release bundle builds from the phone’s code alone, and Hermes compiles it', () => {
  const bundle = `${OUT}/index.android.bundle`;
  const options = `--platform android --dev false --entry-file index.js --bundle-output ${bundle} --sourcemap-output ${bundle}.map`;
  node('react-native/cli.js', 'bundle', ...options.split(' '));
  const { sources } = JSON.parse(read(`${bundle}.map`));
  assert.ok(sources.some(source => source.endsWith('spec/NativeStorage.ts')));
  assert.deepEqual(
    sources.filter(source =>
      /\/(desktop|tests|react-native-web)\//.test(source.replace(process.cwd(), '')),
    ),
    [],
  );

  const folder = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  execFileSync(`node_modules/hermes-compiler/hermesc/${folder}/hermesc`, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundle}.hbc`,
    bundle,
  ]);
  assert.ok(statSync(`${bundle}.hbc`).size > 1e6);
});

test('the adapter has exactly the methods that codegen generates', () => {
  const schema = `${OUT}/schema.json`;
  const combine = '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js';
  node(combine, '--platform', 'android', schema, `modules/storage/${codegenConfig.jsSrcsDir}`);
  const options = `--platform android --schemaPath ${schema} --outputDir ${OUT} --libraryName ${codegenConfig.name} --javaPackageName ${javaPackageName}`;
  node('react-native/scripts/generate-specs-cli.js', ...options.split(' '));

  const asKotlin = parameter =>
    parameter.replace(
      /^(\w)(\w+) (\w+)$/,
      (_, first, rest, name) => `${name}: ${first.toUpperCase()}${rest}`,
    );
  const generated = [
    ...read(`${OUT}/java/${packagePath}/NativeStorageSpec.java`).matchAll(
      /public abstract (\S+) (\w+)\((.*)\);/g,
    ),
  ];
  const adapter = read(`modules/storage/android/src/main/java/${packagePath}/StorageModule.kt`);
  const written = [...adapter.matchAll(/override fun (\w+)\(([^)]*)\)/g)].filter(
    ([, name]) => name !== 'invalidate',
  );

  assert.match(adapter, /class StorageModule\(.*\) : NativeStorageSpec\(/);
  assert.deepEqual(new Set(generated.map(([, result]) => result)), new Set(['void']));
  assert.deepEqual(
    written
      .map(
        ([, name, parameters]) =>
          `${name}(${parameters.trim().split(/,\s*/).filter(Boolean).join(', ')})`,
      )
      .sort(),
    generated
      .map(
        ([, , name, parameters]) => `${name}(${parameters.split(', ').map(asKotlin).join(', ')})`,
      )
      .sort(),
  );
});

test('autolinking finds the module', () => {
  const { dependencies } = JSON.parse(
    node('react-native/cli.js', 'config', '--platform', 'android'),
  );
  const { packageImportPath, packageInstance, libraryName } =
    dependencies['storage-module'].platforms.android;
  assert.deepEqual(
    [packageImportPath, packageInstance, libraryName],
    [`import ${javaPackageName}.StoragePackage;`, 'new StoragePackage()', codegenConfig.name],
  );
});
