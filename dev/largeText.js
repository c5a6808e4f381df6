const SIZES = ['font-size', 'line-height'];

/** Browsers have no text-size setting like a phone's, so this scales the app's own style rules. */
export function enlargeText(scale) {
  const enlarge = ({style}) =>
    SIZES.filter(name => style?.getPropertyValue(name).endsWith('px')).forEach(
      name =>
        style.setProperty(
          name,
          `${parseFloat(style.getPropertyValue(name)) * scale}px`,
        ),
    );
  const {sheet} = document.getElementById('react-native-stylesheet');
  const insertRule = sheet.insertRule.bind(sheet);
  [...sheet.cssRules].forEach(enlarge);
  sheet.insertRule = (...rule) => enlarge(sheet.cssRules[insertRule(...rule)]);
}
