const { withApplicationLine, withKotlinFile } = require('./editing');

/**
 * On Android, react-native-webview saves any file that a page leads to in the public Downloads folder, and has no
 * setting against it.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withApplicationLine(withKotlinFile(config, 'NoDownloadsWebViewPackage.kt'), {
    after: 'PackageList(this).packages.apply {',
    line: `          removeAll { it is com.reactnativecommunity.webview.RNCWebViewPackage }
          add(NoDownloadsWebViewPackage())`,
  });
