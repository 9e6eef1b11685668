const { withDangerousMod } = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');

/**
 * Stops the build if Expo's template has changed, where a silent miss would ship an app that drops shares or leaks.
 * @param {string} source
 * @param {string | RegExp} anchor
 * @param {string} replacement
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

module.exports = { replaceOrFail, withXmlResource };
