/**
 * Picks a font size from Space Grotesk's advance widths. Measuring on screen would show the text
 * cut off for a frame first, and `adjustsFontSizeToFit` does nothing in a browser.
 */
const EM_WIDTHS: [RegExp, number][] = [
  [/[\d+−×÷=≈√π]/, 0.62],
  [/\s/, 0.26],
  [/[.,’·:ijlIíĺ]/, 0.3],
  [/[frtľť()²-]/, 0.46],
  [/[mwMW%…]/, 0.9],
  [/[a-z\u00df-\u00ff]/, 0.62],
  [/[!-\u017f]/, 0.68],
];
/** Anything else, an emoji for one, comes from a font whose widths are unknown. */
const WIDEST_EM = 1.25;
/** Some text engines round each advance to a whole pixel. */
const ROUNDING_PER_CHARACTER = 0.5;

const knownWidths = new Map<string, number>();

function widthInEms(text: string): number {
  let ems = 0;
  for (const character of text) {
    const width =
      knownWidths.get(character) ??
      EM_WIDTHS.find(([set]) => set.test(character))?.[1] ??
      WIDEST_EM;
    knownWidths.set(character, width);
    ems += width;
  }
  return ems;
}

/** The most that a text takes at a font size. */
export function textWidth(text: string, size: number): number {
  return widthInEms(text) * size + text.length * ROUNDING_PER_CHARACTER;
}

export function fitFontSize(text: string, width: number, maxSize: number): number {
  const fitting = Math.floor((width - text.length * ROUNDING_PER_CHARACTER) / widthInEms(text));
  return Math.max(1, Math.min(maxSize, fitting));
}
