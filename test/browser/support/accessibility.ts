import { Lang, parse } from '@ast-grep/napi';
import axe from 'axe-core';
import { readFileSync } from 'node:fs';

const controlRoles = ['button', 'checkbox', 'link', 'menuitem', 'option', 'radio', 'slider', 'switch', 'tab'];
const controls = ['button', 'input', 'textarea', 'a[href]', ...controlRoles.map((role) => `[role=${role}]`)].join();

/** Runs in the page. */
async function findProblems(controls) {
  const { axe } = globalThis;
  const finite = document.getAnimations().filter(({ effect }) => effect.getComputedTiming().endTime < Infinity);
  await Promise.allSettled(finite.map(({ finished }) => finished));
  const { violations } = await axe.run({ resultTypes: ['violations'], selectors: false });
  const problems = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );

  axe.setup();
  for (const control of document.querySelectorAll(controls)) {
    if (!axe.commons.dom.isVisibleToScreenReaders(control)) continue;
    const name = axe.commons.text.accessibleText(control);
    const { offsetWidth: width, offsetHeight: height } = control;
    if (!name) problems.push(`no name: ${control.outerHTML}`);
    if (width < 44 || height < 44) problems.push(`small target: “${name}” is ${width} × ${height}`);
  }
  axe.teardown();
  return problems;
}

/** What axe-core finds on the page, and each control that has no name or is under 44 × 44 px. */
export async function accessibilityProblems(page) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(axe.source);
  return page.evaluate(findProblems, controls);
}

/** The keys of a table in the source. It is parsed, since screens cannot be imported on Node. */
export function keysOfTable(path, name) {
  const declaration = parse(Lang.TypeScript, readFileSync(path, 'utf8'))
    .root()
    .find({ rule: { kind: 'variable_declarator', has: { field: 'name', regex: `^${name}$` } } });
  const entries = declaration.find({ rule: { kind: 'object' } }).children();
  return entries
    .filter((entry) => entry.isNamed() && !entry.is('comment'))
    .map((entry) => (entry.field('key') ?? entry).text());
}
