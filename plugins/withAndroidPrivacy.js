const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const { withXmlResource } = require('./editing');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

// Since Android 12, allowBackup="false" no longer stops the transfer to a new phone, where the key would be missing.
const XML = `<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>`;

/**
 * Keeps the app's data on the phone, and the Reader's pages from Google's Safe Browsing and metrics.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(withXmlResource(config, { name: 'data_extraction_rules', xml: XML }), (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    addMetaDataItemToMainApplication(application, 'android.webkit.WebView.EnableSafeBrowsing', 'false');
    addMetaDataItemToMainApplication(application, 'android.webkit.WebView.MetricsOptOut', 'true');
    return mod;
  });
