// One record's shape, for each collection.
import {z} from 'zod';
import {count, passage, reference, slug, text} from './fields.js';
import {walkStep} from './walkStep.js';

const record = fields => z.strictObject({id: slug, ...fields});

export const SCHEMAS = {
  saints: record({
    month: count.max(12),
    day: count.max(31),
    who: z.enum(['m', 'f', 'group']),
    wellKnown: z.literal(true).optional(),
    imageKey: slug,
    name: text,
    epithet: text,
    clue: text,
    story: passage(90, 220),
  }),
  words: record({
    term: text,
    pronunciation: text,
    meaning: passage(15, 45),
    clue: text,
    verseRef: reference,
    verseText: text,
    massTip: passage(6, 40),
    emblem: slug,
  }),
  verses: record({
    ref: reference,
    text: passage(3, 30),
    gaps: z
      .array(z.strictObject({answer: text, decoys: z.array(text).length(2)}))
      .min(1)
      .max(2),
  }),
  books: z.strictObject({
    canonIndex: count.max(73),
    code: z.string().length(3),
    section: slug,
    name: text,
  }),
  stories: record({
    order: count,
    testament: z.enum(['OT', 'NT']),
    era: slug,
    ref: reference,
    imageKey: slug,
    saintIds: z.array(slug),
    questionIds: z.array(slug).length(3),
    title: text,
    pages: z.array(passage(40, 80)).min(4).max(7),
  }),
  questions: record({
    sourceType: z.enum(['story', 'lesson']),
    sourceId: slug,
    prompt: text,
    choices: z.array(text).length(4),
    explanation: text,
    correctIndex: z.number().int().min(0).max(3),
  }),
  prayers: record({
    category: z.enum(['classic', 'marian', 'moment']),
    emblem: slug,
    window: slug,
    title: text,
    text,
    note: text,
    feeling: text.optional(),
    asksNothing: z.literal(true).optional(),
  }),
  lessons: record({
    topic: slug,
    emblem: slug,
    catechism: z.string().regex(/^\d+(-\d+)?(, \d+(-\d+)?)*$/),
    title: text,
    pages: z.array(
      z
        .strictObject({
          heading: text,
          text: passage(35, 80),
          emblem: slug.optional(),
          window: slug.optional(),
          responseIds: z.array(slug).optional(),
        })
        .refine(
          page => !page.emblem !== !page.window,
          'needs an emblem or a window',
        ),
    ),
  }),
  mary: record({
    imageKey: slug,
    title: text,
    caption: text,
    story: passage(150, 260),
  }),
  eucharist: walkStep,
  responses: record({
    moment: text,
    speaker: z
      .enum(['priest', 'reader', 'priestOrDeacon', 'minister'])
      .optional(),
    cue: text.optional(),
    answer: text,
    note: text.optional(),
  }),
  things: record({picture: slug, name: text, text: passage(6, 28)}),
  colouring: record({
    saintId: slug,
    svgKey: slug,
    regionIds: z.array(z.string()).min(20),
  }),
  medals: record({
    name: text,
    emblem: slug,
    criterionType: z.enum([
      'stars',
      'streak',
      'stories',
      'games',
      'lessons',
      'prayers',
    ]),
    threshold: count,
    gameId: slug.optional(),
    variant: slug.optional(),
  }),
};
