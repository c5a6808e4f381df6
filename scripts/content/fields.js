// The kinds of field that the collections share.
import {z} from 'zod';
import {readingFault, wordsOf} from './prose.js';

const line = z
  .string()
  .min(1)
  .refine(value => !value.includes('"'), 'has a straight quotation mark');

export const slug = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
export const count = z.number().int().positive();
export const text = z.strictObject({en: line, fr: line, es: line});
export const reference = z
  .string()
  .regex(/^[1-3A-Z][A-Z]{2} \d+:\d+(-(\d+:)?\d+)?$/);

/** Readable text whose English has `least` to `most` words. */
export const passage = (least, most) =>
  text.superRefine((value, context) => {
    const [en, fr, es] = Object.values(value).map(v => wordsOf(v).length);
    const isLopsided = other => Math.abs(other - en) > Math.max(9, en * 0.35);
    [
      (en < least || en > most) && `${en} English words (${least}–${most})`,
      [fr, es].some(isLopsided) && `lengths differ: ${en}, ${fr}, ${es}`,
      readingFault(value.en),
    ]
      .filter(Boolean)
      .forEach(message => context.addIssue({code: 'custom', message}));
  });
