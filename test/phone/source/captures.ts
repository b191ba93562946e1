// In a browser a worklet is a plain closure. On a phone its variables are read as it is defined, and then copied to
// another runtime. Babel says which those are, and TypeScript what they hold.
import { transformSync, traverse } from '@babel/core';
import * as ts from 'typescript';

import { descendantsOf, faultAt, membersOf } from './program';

const uiLibraries = /node_modules\/(@shopify\/)?react-native-(reanimated|worklets|redash|skia)\//;
const mayHoldWorklets = /'worklet'|react-native-(reanimated|worklets|gesture-handler)/;

/** For each worklet, where it first names each variable that it captures. */
function capturePositions({ fileName, text }) {
  if (!mayHoldWorklets.test(text)) return [];
  const parserOpts = { plugins: fileName.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] };
  const plugins = ['react-native-worklets/plugin'];
  const { ast } = transformSync(text, { filename: fileName, parserOpts, plugins, ast: true, code: false });
  const positions = [];
  traverse(ast, {
    CallExpression({ node }) {
      if (!node.callee.id?.name.endsWith('Factory')) return;
      positions.push(...node.arguments[0].properties.flatMap(({ value }) => value.loc?.start.index ?? []));
    },
  });
  return positions;
}

const isOfUiLibrary = (symbol) => symbol?.declarations?.some((each) => uiLibraries.test(each.getSourceFile().fileName));

function isData(checker, type, seen = new Set()) {
  if (seen.has(type) || isOfUiLibrary(type.aliasSymbol ?? type.symbol)) return true;
  seen.add(type);
  const allData = (types) => types.every((each) => isData(checker, each, seen));
  if (type.isUnionOrIntersection()) return allData(membersOf(type));
  if (!(type.flags & ts.TypeFlags.Object)) return true;
  if (type.getCallSignatures().length > 0 || type.isClass()) return false;
  const element = type.getNumberIndexType() ?? type.getStringIndexType();
  return allData(element ? [element] : type.getProperties().map((property) => checker.getTypeOfSymbol(property)));
}

function symbolOf(checker, name) {
  const symbol = checker.getShorthandAssignmentValueSymbol(name.parent) ?? checker.getSymbolAtLocation(name);
  return symbol.flags & ts.SymbolFlags.Alias ? checker.getAliasedSymbol(symbol) : symbol;
}

/** A function that is handed in, as the camera's are, cannot be followed to its source and passes. */
function isWorklet(checker, node) {
  if (ts.isIdentifier(node)) {
    const symbol = symbolOf(checker, node);
    return isOfUiLibrary(symbol) || isWorklet(checker, symbol.valueDeclaration);
  }
  if (ts.isVariableDeclaration(node)) return node.initializer && isWorklet(checker, node.initializer);
  if (ts.isArrayLiteralExpression(node)) return node.elements.every((element) => isWorklet(checker, element));
  if (ts.isFunctionLike(node)) return node.body?.statements?.[0]?.getText() === "'worklet';";
  return checker.getTypeAtLocation(node).getCallSignatures().length > 0;
}

function isDefinedLater(checker, name) {
  const declaration = symbolOf(checker, name).valueDeclaration;
  return declaration?.getSourceFile() === name.getSourceFile() && declaration.pos > name.pos;
}

/** Babel also makes worklets of the callbacks of a gesture that never sends them anywhere. */
const staysOnItsThread = (name) =>
  ts.findAncestor(name, ts.isFunctionDeclaration)?.getText().includes('.runOnJS(true)');

function faultOf(checker, name) {
  if (isDefinedLater(checker, name)) return 'is defined after the worklet';
  const isScheduled = name.parent.arguments?.[0] === name && name.parent.expression.getText() === 'scheduleOnRN';
  const isSafe =
    isScheduled ||
    staysOnItsThread(name) ||
    isData(checker, checker.getTypeAtLocation(name)) ||
    isWorklet(checker, name);
  return isSafe ? undefined : 'is neither plain data nor a worklet';
}

export function badCapturesIn(checker, file) {
  const positions = new Set(capturePositions(file));
  return descendantsOf(file)
    .filter((node) => ts.isIdentifier(node) && positions.has(node.getStart()))
    .flatMap((name) => {
      const fault = faultOf(checker, name);
      return fault ? faultAt(name, `${name.text} ${fault}`) : [];
    });
}
