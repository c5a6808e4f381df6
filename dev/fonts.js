const FONTS = {
  'MaterialIcons-Regular': require('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf'),
  'Lexend-Regular': require('../assets/fonts/Lexend-Regular.ttf'),
  'Lexend-SemiBold': require('../assets/fonts/Lexend-SemiBold.ttf'),
  'YoungSerif-Regular': require('../assets/fonts/YoungSerif-Regular.ttf'),
};

/** Phones get these from their native projects. */
export function addFonts() {
  for (const [family, url] of Object.entries(FONTS)) {
    const face = new FontFace(family, `url(${url})`);
    document.fonts.add(face);
    face.load();
  }
}
