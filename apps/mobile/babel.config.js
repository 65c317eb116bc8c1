// Metro applies this preset by default; Jest needs it declared.
module.exports = { presets: ['babel-preset-expo'] };
