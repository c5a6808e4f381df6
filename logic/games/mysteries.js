// The twenty mysteries in order, each with the window that shows its scene.
export const MYSTERIES = {
  joyful: {
    annunciation: 'story-annunciation',
    visitation: 'story-visitation',
    nativity: 'story-nativity',
    presentation: 'story-presentation-in-the-temple',
    finding: 'story-finding-in-the-temple',
  },
  luminous: {
    baptism: 'story-baptism-of-jesus',
    cana: 'story-wedding-at-cana',
    kingdom: 'story-sermon-on-the-mount',
    transfiguration: 'story-transfiguration',
    eucharist: 'card-thursday-table',
  },
  sorrowful: {
    agony: 'story-gethsemane',
    scourging: 'mystery-scourging',
    thorns: 'mystery-thorns',
    carrying: 'story-way-of-the-cross',
    crucifixion: 'story-crucifixion',
  },
  glorious: {
    resurrection: 'story-empty-tomb',
    ascension: 'story-ascension',
    pentecost: 'story-pentecost',
    assumption: 'mystery-assumption',
    coronation: 'mystery-coronation',
  },
};

export const SET_EMBLEMS = {
  joyful: 'manger',
  luminous: 'candle',
  sorrowful: 'cross',
  glorious: 'crown',
};
