import {MIXED, dealFaithQuiz} from '../../../logic/games/faithQuiz';
import {TOPIC_PANES} from '../../Lessons/topicPanes';
import Board from './Board';

const choices = ({t}) => [
  {id: MIXED, emblem: 'rainbow', text: t('games.faith-quiz.mixed')},
  ...Object.entries(TOPIC_PANES).map(([id, {emblem}]) => ({
    id,
    emblem,
    text: t(`lessons.topics.${id}`),
  })),
];

export default {choices, deal: dealFaithQuiz, Board};
