module.exports = {
  arrowParens: 'avoid',
  bracketSameLine: true,
  bracketSpacing: false,
  singleQuote: true,
  trailingComma: 'all',
  // Curves and recipe layers read best on one line each.
  overrides: [{files: 'art/**', options: {printWidth: 120}}],
};
