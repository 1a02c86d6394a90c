/**
 * Picks a font size from Space Grotesk's advance widths. Measuring on screen would show the text
 * cut off for a frame first, and `adjustsFontSizeToFit` does nothing in a browser.
 */
const EM_WIDTHS: [RegExp, number][] = [
  [/[\d−]/, 0.62],
  [/[\s.,·:ijlIíĺ]/, 0.3],
  [/[frtľť()²-]/, 0.46],
  [/[mwMW%…]/, 0.9],
  [/[a-z\u00df-\u00ff]/, 0.62],
  [/[!-\u017f]/, 0.68],
];
/** Anything else, an emoji for one, comes from a font whose widths are unknown. */
const WIDEST_EM = 1.25;
/** Some text engines round each advance to a whole pixel. */
const ROUNDING_PER_CHARACTER = 0.5;

export function fittingSize(text: string, width: number, largest: number, smallest = 1): number {
  const characters = [...text];
  const ems = characters.reduce(
    (sum, character) => sum + (EM_WIDTHS.find(([set]) => set.test(character))?.[1] ?? WIDEST_EM),
    0,
  );
  const fitting = Math.floor((width - characters.length * ROUNDING_PER_CHARACTER) / ems);
  return Math.max(smallest, Math.min(largest, fitting));
}
