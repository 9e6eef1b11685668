// A web view or a worker is given its program as text, so that program is bundled apart, before the app.
// Metro's and Jest's configurations call this, which is why it is synchronous.
const { buildSync } = require('esbuild');
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const ROOT = join(__dirname, '..');
const PROGRAMS = {
  'sandboxScript.json': 'sandbox/inWebView',
  'sandboxScript.web.json': 'sandbox/inWorker',
  'articleScript.json': 'device/webView/article/inWebView',
};

function bundleSandbox(entry) {
  const { outputFiles } = buildSync({
    absWorkingDir: ROOT,
    entryPoints: [`src/${entry}.ts`],
    bundle: true,
    minify: true,
    write: false,
    // An Android phone's web view can be years older than the app.
    target: 'es2019',
    legalComments: 'none',
  });
  return outputFiles[0].text;
}

function buildSandbox() {
  for (const [name, entry] of Object.entries(PROGRAMS)) {
    const path = join(ROOT, 'src/device/webView', name);
    const json = JSON.stringify(bundleSandbox(entry));
    if (!existsSync(path) || readFileSync(path, 'utf8') !== json) writeFileSync(path, json);
  }
}

module.exports = { buildSandbox, bundleSandbox };
