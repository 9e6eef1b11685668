const { formatter } = require('@lingui/format-po');

/** Jest's counterpart of Lingui's Metro transformer. The app compiles each message as it is first used. */
exports.process = (source) => {
  const entries = Object.entries(formatter().parse(source)).filter(([, entry]) => entry.translation);
  const messages = Object.fromEntries(entries.map(([id, entry]) => [id, entry.translation]));
  return { code: `exports.messages = ${JSON.stringify(messages)};` };
};
