// Written by `npm run pictures`.
export default {
};
