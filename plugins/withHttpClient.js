const { withApplicationLine, withKotlinFile } = require('./editing');

/**
 * React Native's client waits for ever on a dead address, and may send a POST twice. Expo's fetch uses this one.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withApplicationLine(withKotlinFile(config, 'HttpClientFactory.kt'), {
    after: 'super.onCreate()',
    line: '    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory(HttpClientFactory())',
  });
