const { withFinalizedMod, withPlugins } = require('expo/config-plugins');
const { readFile, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { replaceOrFail } = require('./editing');

const NAME = 'Save to Tassel';

/** Runs in Safari's page, ahead of the library's answer, which takes `<base href>` for the page's address. */
const ANSWER_FROM_PAGE = `return completionFunction({ baseURI: document.URL, meta: JSON.stringify({ title: document.title }) });`;

const EVERY_ATTACHMENT = /for \(index, attachment\) in \(attachments\)\.enumerated\(\) \{[^]*?\n {6}\}\n/;

const BEST_ATTACHMENT = `// A handler opens the app when it is told that it has the last attachment.
      let last = attachments.count - 1
      let files = attachments.filter { $0.hasItemConformingToTypeIdentifier(self.fileURLType) }
      let others = attachments.filter { !$0.hasItemConformingToTypeIdentifier(self.fileURLType) }
      let pages = others.filter { $0.hasItemConformingToTypeIdentifier(self.propertyListType) }
      let links = others.filter { $0.hasItemConformingToTypeIdentifier(self.urlContentType) }
      let texts = others.filter { $0.hasItemConformingToTypeIdentifier(self.textContentType) }
      if let page = pages.first {
        await self.handlePrepocessing(content: content, attachment: page, index: last)
      } else if let link = links.first {
        await self.handleLink(link, title: texts.first)
      } else if let file = files.first {
        await self.handleFiles(content: content, attachment: file, index: last)
      } else if let text = texts.first {
        await self.handleText(content: content, attachment: text, index: last)
      } else {
        self.dismissWithError(message: "No link, text or file found")
      }
`;

const HANDLE_LINK = `private func handleLink(_ link: NSItemProvider, title: NSItemProvider?) async {
    let linkItem = try? await link.loadItem(forTypeIdentifier: urlContentType)
    guard let url = linkItem as? URL else {
      dismissWithError(message: "Cannot load url content")
      return
    }
    var meta: [String: String] = [:]
    if let provider = title {
      let titleItem = try? await provider.loadItem(forTypeIdentifier: textContentType)
      meta["title"] = titleItem as? String
    }
    let json = try? JSONEncoder().encode(meta)
    let shared = WebUrl(url: url.absoluteString, meta: String(decoding: json ?? Data(), as: UTF8.self))
    let userDefaults = UserDefaults(suiteName: hostAppGroupIdentifier)
    userDefaults?.set(toData(data: [shared]), forKey: sharedKey)
    userDefaults?.synchronize()
    redirectToHostApp(type: .weburl)
  }

  `;

/** The library keeps only attachments of the last one's type, and Firefox sends its link first and its title last. */
const withBestAttachment = (config) =>
  withFinalizedMod(config, [
    'ios',
    async (mod) => {
      const path = join(mod.modRequest.platformProjectRoot, NAME.replaceAll(' ', ''), 'ShareViewController.swift');
      let source = await readFile(path, 'utf8');
      source = replaceOrFail(source, EVERY_ATTACHMENT, () => BEST_ATTACHMENT);
      await writeFile(path, replaceOrFail(source, 'private func handleText(', `${HANDLE_LINK}$&`));
      return mod;
    },
  ]);

/**
 * Puts Tassel in the share sheet, for links, text and the files that it can import.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withPlugins(config, [
    [
      'expo-share-intent',
      {
        androidIntentFilters: ['text/*', 'application/json', 'application/zip', 'application/octet-stream'],
        iosShareExtensionName: NAME,
        iosActivationRules: {
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsWebPageWithMaxCount: 1,
          NSExtensionActivationSupportsFileWithMaxCount: 1,
        },
        preprocessorInjectJS: ANSWER_FROM_PAGE,
      },
    ],
    withBestAttachment,
  ]);
