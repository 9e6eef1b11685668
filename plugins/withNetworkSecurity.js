const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const { withXmlResource } = require('./editing');

const XML = `<network-security-config>
  <base-config cleartextTrafficPermitted="true">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>`;

/**
 * Release builds refuse plain http and the authorities that a user has installed. Home servers need both.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(withXmlResource(config, { name: 'network_security_config', xml: XML }), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    return mod;
  });
