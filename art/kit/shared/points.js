// Reads "x,y x,y" as separate points, or as a straight-sided outline.
export const points = text => text.split(' ').map(pair => pair.split(',').map(Number));
