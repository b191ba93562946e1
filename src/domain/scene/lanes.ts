export interface Extent {
  left: number;
  width: number;
}

/** Stacks labels so that none covers another. Each takes the lowest free lane, or -1 if all of them are taken. */
export function lanesOf(labels: Extent[], laneCount: number): number[] {
  'worklet';
  const ends = Array<number>(laneCount).fill(-Infinity);
  const lanes = labels.map(() => -1);
  const fromLeft = labels.map((label, index) => ({ ...label, index })).sort((one, other) => one.left - other.left);
  for (const { left, width, index } of fromLeft) {
    const lane = ends.findIndex((end) => end <= left);
    if (lane >= 0) ends[lane] = left + width;
    lanes[index] = lane;
  }
  return lanes;
}
