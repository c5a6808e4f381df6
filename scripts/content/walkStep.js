// A step of the Eucharist walk.
import {z} from 'zod';
import {count, passage, reference, slug, text} from './fields.js';
import {walkActivity} from './walkActivity.js';

const CHAPTERS = [
  'promise',
  'getting-ready',
  'through-the-mass',
  'receiving',
  'sent',
];
const POSES = ['stand', 'sit', 'kneel', 'genuflect', 'bow', 'walk'];

const posture = z.strictObject({
  poses: z.array(z.enum(POSES)).min(1),
  text,
  varies: z.literal(true).optional(),
});

const paragraphs = z.string().regex(/^\d+(-\d+)?(, \d+(-\d+)?)*$/);

const sources = z.strictObject({
  scripture: z.array(reference).min(1).optional(),
  catechism: paragraphs.optional(),
  girm: paragraphs.optional(),
  canon: paragraphs.optional(),
});

const whatIfCard = z.strictObject({id: slug, question: text, answer: text});

export const walkStep = z.strictObject({
  id: slug,
  order: count,
  chapter: z.enum(CHAPTERS),
  imageKey: slug,
  emblem: slug,
  title: text,
  text: passage(50, 90),
  posture: posture.optional(),
  responseIds: z.array(slug),
  prayerId: slug.optional(),
  /** An Amen with no fixed cue, said `after` so many of the step's responses. */
  amen: z.strictObject({after: z.int().min(0), when: text}).optional(),
  isSilent: z.literal(true).optional(),
  isQuiet: z.literal(true).optional(),
  activity: walkActivity,
  deeper: passage(40, 80),
  talk: text,
  sources,
  whatIf: z.array(whatIfCard).min(1).optional(),
});
