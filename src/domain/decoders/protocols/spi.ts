import { range } from 'es-toolkit/math';
import * as z from 'zod';

import { KindCode, ReasonCode } from '../codes';
import { type Candidate, defineDecoder, type Machine, type Sample, type Wiring } from '../decoder';
import { shortHex } from '../labels';
import { activeLowNames, bit, optional, selecting } from '../roles';

const { word: wordCode } = KindCode;
const { partialWord: partialWordCode } = ReasonCode;

const selectNames = ['cs', 'ss', 'ssel'];

const roles = {
  // No `clock`, since chip select comes and goes between its edges.
  sclk: bit('sck', 'clk'),
  mosi: bit('copi', 'sdo', 'sdi'),
  miso: optional(bit('cipo', 'sdi', 'sdo')),
  cs_n: selecting(optional(bit(...activeLowNames(selectNames), ...selectNames))),
};
type Name = keyof typeof roles;

const params = z.object({
  cpol: z.literal([0, 1]).default(0),
  cpha: z.literal([0, 1]).default(0),
  wordBits: z.int().min(1).max(256).default(8),
  lsbFirst: z.boolean().default(false),
  csActiveHigh: z.boolean().default(false),
});
type Params = z.infer<typeof params>;

export const spi = defineDecoder({
  protocol: 'spi',
  name: 'SPI',
  roles,
  params,
  widths: ({ wordBits }) => ({ address: 0, data: [wordBits, wordBits] }),
  label: ({ data }) => data.map(shortHex).join(' → '),
  detection: { anchors: ['mosi', 'copi', 'sdo', 'sdi'], keys: ['sclk'], infer },
  start,
});

function start({ lines: { sclk, mosi, miso, cs_n }, mapped, params, rows }: Wiring<Name, Params>): Machine {
  const { wordBits, lsbFirst } = params;
  const samplingLevel = params.cpol === params.cpha ? sclk : 0;
  const selectedLevel = mapped.cs_n && params.csActiveHigh ? cs_n : 0;
  const sent = new Int32Array(rows.data.lanes);
  const received = new Int32Array(rows.data.lanes);
  let [wasHigh, wasUnknown] = [0, sclk];
  let [row, bits, unknownInWord] = [0, 0, 0];

  function takeBit(): void {
    if (bits === 0) {
      row = rows.open(wordCode);
      unknownInWord = 0;
      for (let lane = 0; lane < sent.length; lane++) sent[lane] = received[lane] = 0;
    }
    const place = lsbFirst ? bits : wordBits - 1 - bits;
    if (wasHigh & mosi) sent[place >> 5]! |= 1 << place;
    if (wasHigh & miso) received[place >> 5]! |= 1 << place;
    unknownInWord |= wasUnknown;
    if (++bits === wordBits) endWord();
  }

  function endWord(): void {
    for (let lane = 0; lane < sent.length; lane++) {
      rows.setLane(row, rows.data, lane, sent[lane]!, !(unknownInWord & mosi));
      if (mapped.miso) rows.setLane(row, rows.allData[1]!, lane, received[lane]!, !(unknownInWord & miso));
    }
    rows.close(row, 0);
    bits = 0;
  }

  return {
    step(high, unknown) {
      const isEdge = (high ^ wasHigh) & ~(unknown | wasUnknown) & sclk;
      if (isEdge && (high & sclk) === samplingLevel && (wasHigh & cs_n) === selectedLevel) takeBit();
      if (bits > 0 && (high & cs_n) !== selectedLevel) {
        rows.close(row, partialWordCode);
        bits = 0;
      }
      wasHigh = high;
      wasUnknown = unknown;
      return false;
    },
  };
}

async function infer({ lines, firstSamples }: Candidate<Name>): Promise<Partial<Params>> {
  const { sclk, mosi, cs_n } = lines;
  const samples = (await firstSamples()).filter(({ unknown }) => !(unknown & (sclk | cs_n)));
  const edges = samples.filter(({ changed }) => changed & sclk);
  if (edges.length < 2) return {};

  const selections = samples.filter(({ changed }) => changed & cs_n);
  const csActiveHigh = selections.length > 1 && edges.filter(({ high }) => !(high & cs_n)).length < 2;
  // Before its first edge the clock may still be in reset, so its rest is the longest that follows.
  const rests = edges.map(({ time }, index) => (edges[index + 1]?.time ?? time) - time);
  const releases = selections.filter(
    ({ high, time }) => Boolean(high & cs_n) !== csActiveHigh && time > edges[1]!.time,
  );
  const atRest = releases.length > 0 ? releases : [edges[rests.lastIndexOf(Math.max(...rests))]!];
  const cpol = shareHigh(atRest, sclk) > 0.5 ? 1 : 0;
  // Data moves after the edge that does not sample it.
  const moves = samples.filter(({ changed }) => changed & mosi);
  const cpha = Math.abs(shareHigh(moves, sclk) - cpol) > 0.5 ? 1 : 0;
  return { cpol, cpha, csActiveHigh, wordBits: likelyWordBits(frameLengths(samples, lines, csActiveHigh)) };
}

function shareHigh(samples: Sample[], line: number): number {
  return samples.filter(({ high }) => high & line).length / samples.length;
}

/** The bits in each selection whose start and end were both seen. */
function frameLengths(samples: Sample[], { sclk, cs_n }: Record<Name, number>, csActiveHigh: boolean): number[] {
  const lengths = [];
  let edges = NaN;
  for (const { high, changed } of samples) {
    const isSelected = Boolean(high & cs_n) === csActiveHigh;
    if (changed & cs_n && isSelected) edges = 0;
    if (changed & sclk) edges++;
    if (changed & cs_n && !isSelected && edges > 1) lengths.push(Math.round(edges / 2));
  }
  return lengths;
}

function likelyWordBits(frames: number[]): number {
  const dividesMost = (bits: number): boolean =>
    frames.filter((frame) => frame % bits === 0).length > frames.length / 2;
  return [8, ...range(32, 3, -1)].find(dividesMost) ?? 8;
}
