// Metro cannot bundle SQLite's WebAssembly build, so the browser's database worker is built apart, into public/.
import { build } from 'esbuild';
import { fileURLToPath } from 'node:url';

await build({
  absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
  entryPoints: { worker: './src/device/storage/browserSql/worker.ts', sqlite3: '@sqlite.org/sqlite-wasm/sqlite3.wasm' },
  loader: { '.wasm': 'copy' },
  outdir: 'public/sql',
  bundle: true,
  minify: true,
  format: 'esm',
  logLevel: 'warning',
});
