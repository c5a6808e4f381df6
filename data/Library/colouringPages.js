import drawings from '../../assets/colouring';
import lineArt from '../../assets/lineArt';

/** A page's regions and ink, as art/outputs/colouring.js writes them. */
export const colouringDrawing = svgKey => drawings[svgKey]();
export const lineArtSource = svgKey => lineArt[svgKey]();
