/** The smallest target for a thumb, and the height of a list's row. */
export const target = 44;

/** How far a pointer can stray and still be pressing. */
export const slop = 8;

export const radius = { control: 10, sheet: 16 };

/** The widest that a column of text and controls gets. */
export const readingWidth = 640;

export function hasRoomForPanes({ width, height }: { width: number; height: number }): boolean {
  return width >= 700 && height >= 600;
}
