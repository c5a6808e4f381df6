/** Everything a page can do. `send` stamps an event with the time and dispatches it. */
export const createActions = send => ({
  meetSaint: id => send('saintMet', {id}),
  finishStory: (id, correct) => send('storyFinished', {id, correct}),
  turnLessonPage: (id, page) => send('lessonPageTurned', {id, page}),
  finishLesson: id => send('lessonFinished', {id}),
  toggleFavourite: id => send('favouriteToggled', {id}),
  openWalkStep: id => send('walkStepOpened', {id}),
  finishWalkStep: id => send('walkStepFinished', {id}),
  finishGame: round => send('gameFinished', {round}),
  colourPicture: (id, fills) => send('pictureColoured', {id, fills}),

  chooseLocale: locale => send('localeChosen', {locale}),
  finishWelcome: () => send('welcomeFinished'),
  choosePin: ({pinHash, pinSalt, isRecovery}) =>
    send('pinChosen', {pinHash, pinSalt, isRecovery}),
  missPin: () => send('pinMissed'),
  clearLockout: () => send('lockoutCleared'),
  chooseLimit: minutes => send('limitChosen', {minutes}),
  chooseBreak: minutes => send('breakChosen', {minutes}),
  grantMinutes: () => send('minutesGranted'),
  takeBreak: () => send('breakTaken'),
  resetProgress: () => send('progressReset'),

  raiseNotice: kind => send('noticeRaised', {kind}),
  dismissNotice: kind => send('noticeSeen', {kind}),
  hushMedals: isHushed => send('hushChanged', {isHushed}),
  retrySave: () => send('saveRetried'),
});
