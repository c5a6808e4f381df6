// The hands-on moment of a step of the Eucharist walk.
import {z} from 'zod';
import {count, slug, text} from './fields.js';

const flag = z.literal(true).optional();

const withOneOf = (first, second, fields) =>
  z
    .strictObject(fields)
    .partial({[first]: true, [second]: true})
    .refine(
      value => !value[first] !== !value[second],
      `needs either ${first} or ${second}`,
    );

/** Centre x, centre y, width and height, on a picture of 800 by 1000. */
const box = z.tuple([count.max(800), count.max(1000), count, count]);

/** Words of the Mass are quoted from content/responses, whole or by phrase. */
const words = z.strictObject({
  responseId: slug,
  part: z.enum(['cue', 'answer']),
  phrase: count.optional(),
  trailsOff: flag,
  lastWord: z.enum(['holds', 'finishes']).optional(),
});

const backdrop = z.strictObject({scene: slug});
const face = fields =>
  withOneOf('name', 'words', {picture: slug, name: text, words, ...fields});
const card = fields => face({id: slug, hint: text, ...fields});
const cards = fields => z.array(card(fields)).min(3).max(6);
const spots = fields =>
  z.array(z.strictObject({box, name: text, ...fields})).min(1);

/** A good choice has a `note`; a miss has a `hint` instead. */
const option = face({
  id: slug,
  note: text.optional(),
  hint: text.optional(),
}).refine(({note, hint}) => !note !== !hint, 'needs either note or hint');

const ofKind = kind => ({kind: z.literal(kind), prompt: text, closing: text});

const discover = z.strictObject({
  ...ofKind('discover'),
  /** The spots are not ringed until the child has had a look. */
  isSearch: flag,
  views: z
    .array(
      backdrop.extend({
        name: text,
        hint: text,
        spots: spots({
          id: slug,
          note: text,
          shows: z.strictObject({picture: slug, box}).optional(),
        }),
      }),
    )
    .min(1),
});

const order = withOneOf('cards', 'trace', {
  ...ofKind('order'),
  cards: cards(),
  trace: backdrop.extend({
    start: z.strictObject({emblem: slug, name: text, box}),
    spots: spots({
      id: slug,
      scene: slug,
      says: z.strictObject({words}),
      hint: text,
    }),
  }),
});

const match = z.strictObject({
  ...ofKind('match'),
  cards: cards({target: face()}),
});

const choose = z.strictObject({
  ...ofKind('choose'),
  call: face().optional(),
  options: z.array(option).min(3).max(4),
});

const place = backdrop.extend({
  ...ofKind('place'),
  finished: backdrop.optional(),
  /** One spot is open at a time. */
  isInTurn: flag,
  /** A thing stays where it `rests`; without that, it is poured. */
  things: z
    .array(card({spots: spots({note: text, rests: box.optional()})}))
    .min(1),
  leftovers: face({count, prompt: text}).optional(),
});

const still = withOneOf('scene', 'options', {
  ...ofKind('still'),
  scene: slug,
  wings: z.tuple([backdrop, backdrop]).optional(),
  caption: text.optional(),
  options: z.array(face({id: slug, note: text})).length(3),
});

export const walkActivity = z.discriminatedUnion('kind', [
  discover,
  order,
  match,
  choose,
  place,
  still,
]);
