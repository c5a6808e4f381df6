// Builds both release bundles as the native builds do, then checks their contents and size.
import {execFileSync} from 'node:child_process';
import {
  mkdirSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

const OUTPUT = 'build/bundles';
const BUDGET_MB = 85;
const NEVER_SHIPPED = ['dev', 'test', 'e2e', 'art', 'scripts'];
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const run = (command, args) =>
  execFileSync(command, args.flat(), {stdio: 'inherit'});

function build(platform) {
  const folder = path.join(OUTPUT, platform);
  const script = path.join(folder, 'index.bundle');
  const sourceMap = `${script}.map`;
  const bytecode = path.join(folder, 'index.hbc');
  const assets = path.join(folder, 'assets');

  mkdirSync(assets, {recursive: true});
  run(process.execPath, [
    ['node_modules/react-native/cli.js', 'bundle'],
    ['--platform', platform],
    ['--dev', 'false'],
    ['--minify', 'false'],
    ['--entry-file', 'index.js'],
    ['--bundle-output', script],
    ['--sourcemap-output', sourceMap],
    ['--assets-dest', assets],
  ]);
  run(`node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`, [
    ['-w', '-O', '-emit-binary', '-output-source-map'],
    ['-out', bytecode],
    script,
  ]);
  return {sourceMap, bytecode, assets};
}

const straySources = sourceMap =>
  JSON.parse(readFileSync(sourceMap, 'utf8'))
    .sources.map(source => path.relative('.', source))
    .filter(source => NEVER_SHIPPED.includes(source.split(path.sep)[0]));

const bytesUnder = folder =>
  readdirSync(folder, {recursive: true})
    .map(name => statSync(path.join(folder, name)))
    .filter(stats => stats.isFile())
    .reduce((sum, {size}) => sum + size, 0);

const megabytes = bytes => Math.ceil(bytes / 1e4) / 100;

function fail(message) {
  console.error(message);
  process.exitCode = 1;
}

rmSync(OUTPUT, {recursive: true, force: true});

const sizes = {};
for (const platform of ['android', 'ios']) {
  const {sourceMap, bytecode, assets} = build(platform);
  const {size} = statSync(bytecode);
  const totalMB = megabytes(size + bytesUnder(assets));
  sizes[platform] = {bytecodeMB: megabytes(size), totalMB};

  for (const source of straySources(sourceMap)) {
    fail(`${platform}: ${source} does not belong in a release.`);
  }
  if (totalMB > BUDGET_MB) {
    fail(`${platform}: ${totalMB} MB is over the budget of ${BUDGET_MB} MB.`);
  }
}

writeFileSync(`${OUTPUT}/sizes.json`, `${JSON.stringify(sizes, null, 2)}\n`);
console.table(sizes);
