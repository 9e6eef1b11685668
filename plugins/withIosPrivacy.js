const { withAppDelegate } = require('expo/config-plugins');
const { replaceOrFail } = require('./editing');

const FIRST_LINE_OF_LAUNCH = '    let delegate = ReactNativeDelegate()';

const SWIFT = `    // The system's cache would store requests, with their Authorization header, in the clear.
    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)

    // The database's key never leaves this phone, so a restored copy could not be opened.
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)

`;

/**
 * No installed library offers either setting.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(SWIFT))
      mod.modResults.contents = replaceOrFail(contents, FIRST_LINE_OF_LAUNCH, `${SWIFT}$&`);
    return mod;
  });
