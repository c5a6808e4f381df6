// Which pane of the rose window belongs to which saint.
import geometry from '../../assets/rosePanes.json';
import {feastsOfMonth} from '../../logic/feastDays';
import {library} from '.';

const days = geometry.months.flatMap((panes, month) =>
  feastsOfMonth(month + 1).map((feast, day) => ({
    ids: library.saintIdsOn(feast),
    pane: panes[day],
  })),
);
const sharedDays = days.filter(({ids}) => ids.length > 1);

/** Saint id to `{d, x, y}`, in a square from -200 to 200. Second saints are in the heart. */
export const PANES = new Map([
  ...days.map(({ids, pane}) => [ids[0], pane]),
  ...sharedDays.map(({ids}, i) => [ids[1], geometry.heart[i]]),
]);

export const PETAL_OUTLINE = geometry.petal;
export const MONTH_STARS = geometry.monthStars;
