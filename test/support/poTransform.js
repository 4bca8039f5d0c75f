const { formatter } = require('@lingui/format-po');
const { compileMessage } = require('@lingui/message-utils/compileMessage');

/** Compiles a catalogue for Jest, which cannot wait for Metro's transformer. */
module.exports = {
  process(source) {
    const messages = Object.entries(formatter().parse(source))
      .filter(([, { translation }]) => translation)
      .map(([id, { translation }]) => [id, compileMessage(translation)]);
    return { code: `exports.messages = ${JSON.stringify(Object.fromEntries(messages))};` };
  },
};
