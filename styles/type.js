export const fonts = {
  serif: 'YoungSerif-Regular',
  plain: 'Lexend-Regular',
  strong: 'Lexend-SemiBold',
};

const face = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
});
const serif = (size, height) => ({
  ...face(fonts.serif, size, height),
  fontVariant: ['lining-nums'],
});

export const typeScale = {
  hero: serif(40, 46),
  title: serif(26, 32),
  head: serif(22, 28),
  name: serif(19, 25),
  key: face(fonts.plain, 26, 32),
  prayer: face(fonts.plain, 22, 36),
  story: face(fonts.plain, 20, 31),
  body: face(fonts.plain, 18, 27),
  note: face(fonts.plain, 16, 22),
  caption: face(fonts.plain, 14, 18),
  label: face(fonts.strong, 18, 24),
  smallLabel: face(fonts.strong, 16, 22),
  tag: face(fonts.strong, 14, 18),
};
