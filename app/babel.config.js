module.exports = {
  presets: ['babel-preset-expo'],
  // The English stays in the code, where it also stands in for a message that a catalogue lacks.
  plugins: [['@lingui/babel-plugin-lingui-macro', { stripMessageField: false }]],
};
