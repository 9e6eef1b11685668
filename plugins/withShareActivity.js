const { withMainActivity } = require('expo/config-plugins');
const { replaceOrFail } = require('./editing');

const IMPORTS = `import android.content.Intent
import android.net.Uri
import android.os.Parcelable
import expo.modules.shareintent.ExpoShareIntentSingleton
`;

const BEFORE_CREATE = `// Android hands a restored activity the share that first started it.
    val isFromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    intent = holdShare(intent, savedInstanceState != null || isFromRecents)
    `;

const METHODS = `override fun onNewIntent(intent: Intent) {
    super.onNewIntent(holdShare(intent, false))
  }

  // Keeps a share until JavaScript asks for it, and returns an intent that no library will act on.
  // Both name this activity: opened inside another app's task, expo-share-intent sends them on to the app's own.
  private fun holdShare(source: Intent, isReplay: Boolean): Intent {
    if (source.action != Intent.ACTION_SEND) return source
    if (!isReplay) ExpoShareIntentSingleton.intent = plainShare(source).setComponent(componentName)
    return Intent(Intent.ACTION_MAIN).setComponent(componentName)
  }

  // A file becomes a VIEW, whose address the library passes on unread. A link may come with a picture of its page.
  private fun plainShare(source: Intent): Intent {
    val text: String = source.getCharSequenceExtra(Intent.EXTRA_TEXT)?.toString() ?: ""
    val subject: String = source.getCharSequenceExtra(Intent.EXTRA_SUBJECT)?.toString() ?: ""
    val title: String = source.getCharSequenceExtra(Intent.EXTRA_TITLE)?.toString() ?: ""
    val stream: Uri? = source.getParcelableExtra<Parcelable>(Intent.EXTRA_STREAM) as? Uri
    if (stream != null && !text.contains("://")) {
      return Intent(Intent.ACTION_VIEW)
        .setDataAndType(stream, "text/plain")
        .addFlags(Intent.FLAG_GRANT_READ_URI_PERMISSION)
    }
    return Intent(Intent.ACTION_SEND)
      .setType("text/plain")
      .putExtra(Intent.EXTRA_TEXT, text)
      .putExtra(Intent.EXTRA_TITLE, if (subject.isBlank()) title else subject)
  }

  // Finishing the activity would lose a form that is open under the share.
  override fun invokeDefaultOnBackPressed() {
    moveTaskToBack(true)
  }
}
`;

/** The template's last method, with its comment. */
const BACK_HANDLER = /\/\*\*\s+\* Align the back button[^]*override fun invokeDefaultOnBackPressed\(\)[^]*$/;

/**
 * Left alone, expo-share-intent ignores EXTRA_SUBJECT and styled text, drops a share that arrives before JavaScript
 * listens, and repeats an old one when Android restores the activity.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    let source = mod.modResults.contents;
    if (source.includes(METHODS)) return mod;
    source = replaceOrFail(source, 'import android.os.Bundle', `${IMPORTS}$&`);
    source = replaceOrFail(source, 'super.onCreate(null)', `${BEFORE_CREATE}$&`);
    mod.modResults.contents = replaceOrFail(source, BACK_HANDLER, METHODS);
    return mod;
  });
