export const TOPIC_PANES = {
  sacraments: {emblem: 'font', hue: 'sapphire'},
  mass: {emblem: 'altar', hue: 'ruby'},
  creed: {emblem: 'anchor', hue: 'violet'},
  commandments: {emblem: 'tablets', hue: 'amber'},
  beatitudes: {emblem: 'mountain', hue: 'teal'},
  'church-year': {emblem: 'wreath', hue: 'violet'},
  mercy: {emblem: 'heart', hue: 'emerald'},
};
