const { withDangerousMod, withMainApplication } = require('expo/config-plugins');
const { mkdir, readFile, writeFile } = require('node:fs/promises');
const { join } = require('node:path');

/**
 * Stops the build if Expo's template has changed, where a silent miss would ship an app that drops shares or leaks.
 * @param {string} source
 * @param {string | RegExp} anchor
 * @param {string | (() => string)} replacement
 */
function replaceOrFail(source, anchor, replacement) {
  const edited = source.replace(anchor, replacement);
  if (edited === source) throw new Error(`The native template no longer contains ${anchor}`);
  return edited;
}

/** @type {import('expo/config-plugins').ConfigPlugin<{ name: string, xml: string }>} */
const withXmlResource = (config, { name, xml }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, `${name}.xml`), `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
      return mod;
    },
  ]);

/**
 * Adds a file from `plugins/android` to the app's package.
 * @type {import('expo/config-plugins').ConfigPlugin<string>}
 */
const withKotlinFile = (config, name) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/java', ...mod.android.package.split('.'));
      const source = await readFile(join(__dirname, 'android', name), 'utf8');
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, name), `package ${mod.android.package}\n\n${source}`);
      return mod;
    },
  ]);

/** @type {import('expo/config-plugins').ConfigPlugin<{ after: string, line: string }>} */
const withApplicationLine = (config, { after, line }) =>
  withMainApplication(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(line)) mod.modResults.contents = replaceOrFail(contents, after, `$&\n${line}`);
    return mod;
  });

module.exports = { replaceOrFail, withApplicationLine, withKotlinFile, withXmlResource };
