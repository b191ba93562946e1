// Reads a bus from the command line.
import type { TFunction } from 'i18next';
import { attempt } from 'es-toolkit/util';
import * as z from 'zod';

import {
  type Bus,
  type Decoder,
  decoderFor,
  paramFields,
  type Problem,
  protocols,
  validateBus,
} from '../src/domain/decoders';
import type { Hierarchy } from '../src/trace/engine';
import { joinPath } from '../src/trace/paths';

/** Both are JSON. */
export type BusOptions = Record<'roles' | 'params', string>;

export async function readBus(hierarchy: Hierarchy, protocol: string, options: BusOptions): Promise<Bus> {
  await refuseUnknown(
    [protocol],
    protocols.map((each) => each.protocol),
  );
  const decoder = decoderFor(protocol)!;
  const joined = await readObject('roles', options, z.string(), decoder.roles);
  const params = await readObject('params', options, z.unknown(), decoder.params.shape);
  const variables = await hierarchy.resolveJoined(Object.values(joined));
  const paths = Object.entries(joined).map(([role, name], index) => [role, variables[index]?.path ?? [name]]);
  const bus = { protocol, roles: Object.fromEntries(paths), params };
  const problems = await validateBus(hierarchy, bus);
  if (problems.length > 0) await refuse((t) => problems.map((problem) => describe(t, decoder, problem)).join('\n'));
  return bus;
}

async function readObject<Value>(
  option: keyof BusOptions,
  options: BusOptions,
  value: z.ZodType<Value>,
  known: object,
): Promise<Record<string, Value>> {
  const [, json] = attempt(() => JSON.parse(options[option].trim()) as unknown);
  const { data } = z.record(z.string(), value).safeParse(json);
  if (!data) return refuse((t) => t(`busOptions.${option}`));
  await refuseUnknown(Object.keys(data), Object.keys(known));
  return data;
}

/** A misspelled optional role or parameter would otherwise give wrong rows without a word. */
async function refuseUnknown(names: string[], known: string[]): Promise<void> {
  const name = names.find((each) => !known.includes(each));
  if (name !== undefined) await refuse((t) => t('busOptions.unknown', { name, known: known.join(', ') }));
}

const span = ({ min, max }: { min: number; max: number }): string => (min === max ? `${min}` : `${min}…${max}`);

function describe(t: TFunction, decoder: Decoder, problem: Problem): string {
  const { field } = problem;
  switch (problem.code) {
    case 'missingSignal':
      return t('busOptions.missingSignal', { field, path: joinPath(problem.path) });
    case 'width':
      return t('busOptions.width', { field, width: problem.width, allowed: span(problem) });
    case 'range':
      return t('busOptions.range', { field, allowed: allowedValues(decoder, field) });
    default:
      return t('busOptions.missingRole', { field });
  }
}

function allowedValues(decoder: Decoder, name: string): string {
  const field = paramFields(decoder).find((each) => each.name === name)!;
  if (field.type === 'switch') return 'true, false';
  return field.type === 'choice' ? field.choices.join(', ') : span(field);
}

async function refuse(message: (t: TFunction) => string): Promise<never> {
  const { Refusal, t } = await import('./words');
  throw new Refusal(message(t));
}
