export const STAGE_PANES = {
  old: {emblem: 'tablets', hue: 'sapphire'},
  new: {emblem: 'boat', hue: 'emerald'},
  saints: {emblem: 'saint', hue: 'ruby'},
  faith: {emblem: 'church', hue: 'violet'},
  final: {emblem: 'trophy', hue: 'amber'},
};

export const stageName = ({id}, t) => t(`games.trivia-tournament.stages.${id}`);
