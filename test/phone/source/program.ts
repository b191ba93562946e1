import { relative } from 'node:path';
import * as ts from 'typescript';

/** The files as the compiler sees them, with the project's options. */
export function compile(paths) {
  const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
  const { options } = ts.parseJsonConfigFileContent({ ...config, include: [] }, ts.sys, process.cwd());
  return ts.createProgram(paths, options);
}

export function descendantsOf(root) {
  const nodes = [];
  const visit = (node) => void (nodes.push(node), node.forEachChild(visit));
  visit(root);
  return nodes;
}

export const membersOf = (type) => (type.isUnionOrIntersection() ? type.types.flatMap(membersOf) : [type]);

export function faultAt(node, message) {
  const file = node.getSourceFile();
  return `${relative('.', file.fileName)}:${file.getLineAndCharacterOfPosition(node.getStart()).line + 1}: ${message}`;
}
