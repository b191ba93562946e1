import { findFaults } from '../../src/domain/findings';
import { joinPath } from '../../src/trace/paths';

/** Each finding as its kind and path. */
export async function faultsIn(opening, failure = null) {
  const findings = await findFaults(await opening, failure);
  return findings.map(({ kind, path }) => `${kind} ${joinPath(path)}`);
}
