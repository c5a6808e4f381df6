// At most one notice of each kind waits to be shown.
export const withoutNotice = (state, kind) => ({
  ...state,
  notices: state.notices.filter(notice => notice.kind !== kind),
});

export const withNotice = (state, notice) => ({
  ...state,
  notices: [...withoutNotice(state, notice.kind).notices, notice],
});

export const noticeReducers = {
  noticeRaised: (state, {kind}) => withNotice(state, {kind}),
  noticeSeen: (state, {kind}) => withoutNotice(state, kind),
  hushChanged: (state, {isHushed}) => ({...state, isHushed}),
};
