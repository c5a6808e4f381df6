import {deal} from '../../../logic/games/colourASaint';
import Board from './Board';
import Gallery from './Gallery';
import Keepsake from './Keepsake';

export default {Chooser: Gallery, deal, Board, Keepsake};
