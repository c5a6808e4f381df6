/** A page's regions and ink, as art/outputs/colouring.js writes them. */
export {default as colouringDrawing} from '../../assets/colouring';
export {default as lineArtSource} from '../../assets/lineArt';
