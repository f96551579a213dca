import type { Language } from '../../support';

const ALL_LANGUAGES: Language[] = ['en', 'hi'];
const ALL_COLOR_SCHEMES = ['light', 'dark'] as const;
const ALL_WIDTHS = ['390', '320'] as const;

export const VIEWPORT_BY_WIDTH = {
  '390': { width: 390, height: 844 },
  '320': { width: 320, height: 640 },
};

// VARIANTS narrows each dimension that it names: "light-en-390" is one variant, and "hi" is four.
const requestedValues = process.env.VARIANTS?.match(/[a-z\d]+/g) ?? ([] as string[]);

const knownValues: string[] = [...ALL_COLOR_SCHEMES, ...ALL_LANGUAGES, ...ALL_WIDTHS];
const unknownValue = requestedValues.find((value) => !knownValues.includes(value));
if (unknownValue) {
  throw new Error(`VARIANTS takes ${knownValues.join(', ')}; got ${unknownValue}`);
}

function selectValues<Value extends string>(values: readonly Value[]): readonly Value[] {
  const selectedValues = values.filter((value) => requestedValues.includes(value));
  return selectedValues.length > 0 ? selectedValues : values;
}

export const LANGUAGES = selectValues(ALL_LANGUAGES);
export const COLOR_SCHEMES = selectValues(ALL_COLOR_SCHEMES);
export const WIDTHS = selectValues(ALL_WIDTHS);
