/** A view's `{x, y, width, height}` in the window. */
export const boxOf = view =>
  new Promise(resolve =>
    view.measureInWindow((x, y, width, height) =>
      resolve({x, y, width, height}),
    ),
  );
