import type { ArchiveReason, Sex } from '../../domain/records/index.ts';
import { findKnownSpecies, KNOWN_SPECIES, SPECIES_PLURALS } from '../../domain/species.ts';
import { normalizeText } from '../../domain/text.ts';

/** "Na" and "Nan" are names, so those two markers are matched in their usual case only. */
const MISSING_VALUE_PATTERNS = [/^(#?n\/a|n\.a\.|null|none|unknown|[-–—?.]+|\\n)$/i, /^(NA|na|NaN|nan)$/];

const SPECIES_BY_ALIAS = new Map<string, string>([
  ...KNOWN_SPECIES.map((species) => [normalizeText(SPECIES_PLURALS[species]), species] as const),
  ...Object.entries({
    canine: 'Dog',
    feline: 'Cat',
    equine: 'Horse',
    bovine: 'Cow',
    cattle: 'Cow',
    ovine: 'Sheep',
    caprine: 'Goat',
    porcine: 'Pig',
    swine: 'Pig',
  }),
]);

/** The first match applies. "Neutered" alone denotes a male, as opposed to "Spayed". */
const SEX_PATTERNS: [RegExp, Sex][] = [
  [/^(u|unk|unsure|unsexed|undetermined|altered|intact)$|^unknown\b/, 'unknown'],
  [
    /^(f[sn]?|sf|♀)$|\b(female|spayed|girl|ewe|doe|doeling|hen|pullet|cow|heifer|mare|filly|sow|gilt|nanny|jenny|bitch|queen)\b/,
    'female',
  ],
  [
    /^(m[nc]?|nm|♂)$|\b(male|neutered|castrated|boy|ram|tup|wether|buck|buckling|rooster|cockerel|drake|bull|steer|stallion|gelding|colt|boar|barrow|billy|jack|tom)\b/,
    'male',
  ],
];

/** The first match applies: "Adoption pending" is no outcome, and "Adopted by foster" is one. */
const OUTCOME_PATTERNS: [RegExp, ArchiveReason | 'active' | 'archived'][] = [
  [
    /(?<!to be )\b(died|dead|death|deceased|doa|euthan\w*|put to sleep|culled|slaughtered|butchered)\b/,
    'died',
  ],
  [/\b(not|pending|hold|trial|for (sale|adoption)|to be|transfer(red)? in)\b/, 'active'],
  [/\badopt(ed|ion)\b/, 'adopted'],
  [/\bre ?homed\b/, 'rehomed'],
  [/\b(sold|sale)\b/, 'sold'],
  [/\btransfer(r?ed)?\b/, 'transferred'],
  [/\b(lost|missing|escaped|stolen)\b/, 'lost'],
  [/^other$|\b(return(ed)? to owner|reclaimed|released?)\b/, 'other'],
  [
    /\b(active|alive|current|available|adoptable|foster\w*|quarantine|reserved|in care|on farm)\b|^(no|false|0)$/,
    'active',
  ],
  [/^(archived|inactive|yes|true|1)$/, 'archived'],
];

function findPatternValue<Value>(patterns: [RegExp, Value][], text: string): Value | undefined {
  const normalizedText = normalizeText(text.normalize('NFKC')).replace(/[\s_-]+/g, ' ');
  return patterns.find(([pattern]) => pattern.test(normalizedText))?.[1];
}

export function isMissingValue(text: string): boolean {
  return MISSING_VALUE_PATTERNS.some((pattern) => pattern.test(text));
}

/** Any text that is not a known species or an alias of one is returned unchanged. */
export function parseSpecies(text: string): string {
  return findKnownSpecies(text) ?? SPECIES_BY_ALIAS.get(normalizeText(text)) ?? text;
}

export function parseSex(text: string): Sex | undefined {
  return findPatternValue(SEX_PATTERNS, text);
}

/** `archived` has no reason. */
export function parseOutcome(text: string): ArchiveReason | 'active' | 'archived' | undefined {
  return findPatternValue(OUTCOME_PATTERNS, text);
}

export function parseBoolean(text: string): boolean | undefined {
  return findPatternValue(
    [
      [/^(yes|y|true|1)$/, true],
      [/^(no|n|false|0)$/, false],
    ],
    text,
  );
}
