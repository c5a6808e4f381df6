// Pages load on first use, which keeps them and their libraries out of the start.
export const WELCOME_ROUTES = {
  Welcome: () => require('./Welcome/Welcome').default,
  PinSetup: () => require('./Welcome/PinSetup').default,
};

export const ROUTES = {
  Today: () => require('./Today/Today').default,
  Saint: () => require('./Saint/Saint').default,
  Word: () => require('./Word/Word').default,
  WordArchive: () => require('./Word/WordArchive').default,
  Saints: () => require('./Saints/Saints').default,
  RoseWindow: () => require('./RoseWindow/RoseWindow').default,
  Stories: () => require('./Stories/Stories').default,
  Story: () => require('./Stories/Story').default,
  StoryQuestions: () => require('./Stories/StoryQuestions').default,
  Prayers: () => require('./Prayers/Prayers').default,
  Prayer: () => require('./Prayers/Prayer').default,
  Topics: () => require('./Lessons/Topics').default,
  Lessons: () => require('./Lessons/Lessons').default,
  Lesson: () => require('./Lessons/Lesson').default,
  MaryAndEucharist: () => require('./Mary/MaryAndEucharist').default,
  MarianTitle: () => require('./Mary/MarianTitle').default,
  Games: () => require('./Games/Games').default,
  Game: () => require('./Games/Game').default,
  Medals: () => require('./Medals/Medals').default,
  ParentZone: () => require('./ParentZone/ParentZone').default,
  About: () => require('./About/About').default,
  OutsidePage: () => require('./About/OutsidePage').default,
};
