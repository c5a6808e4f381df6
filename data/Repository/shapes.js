// Small checks that stored values have the shape the app relies on.
const isObject = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const isNumber = Number.isFinite;
export const isText = value => typeof value === 'string';
export const isFlag = value => typeof value === 'boolean';
export const isDay = value => isText(value) && /^\d{4}-\d\d-\d\d$/.test(value);

export const oneOf = choices => value => choices.includes(value);
export const orNull = fits => value => value === null || fits(value);
export const listOf = fits => value =>
  Array.isArray(value) && value.every(fits);
export const mapOf = fits => value =>
  isObject(value) && Object.values(value).every(fits);

export function withFields(fields) {
  const names = Object.keys(fields);
  return value =>
    isObject(value) && names.every(name => fields[name](value[name]));
}
