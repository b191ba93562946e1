// The web page. It is built as a tree, so a user's text can only ever be text.
import type { Element } from 'hast';
import { toHtml } from 'hast-util-to-html';
import { h, s } from 'hastscript';
import { fromUint8Array } from 'js-base64';

import type { Job } from '../../trace/engine';
import { inSlices } from '../inSlices';
import { shareType } from './names';
import { fonts, type Picture } from './picture';
import type { Inks } from './svgPainter';

export interface ReportSection {
  heading: string;
  /** A note's words. */
  text?: string;
  facts: string;
  warning?: string;
  picture?: Picture;
  table?: { caption: string; headings: string[]; rows: { cells: string[]; isTrouble: boolean }[] };
}

export interface Report {
  language: string;
  title: string;
  inks: Inks;
  sections: ReportSection[];
  attachment: { name: string; bytes: Uint8Array; label: string; hint: string };
}

const policy = "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";

const emptyDataUrl = `data:${shareType.mimeType};base64,`;

const styleSheet = (inks: Inks): string => `
body{margin:0 auto;max-width:1000px;padding:24px 16px 48px;font:15px/1.5 system-ui,${fonts.words};
background:${inks.canvas};color:${inks.text};overflow-wrap:anywhere;print-color-adjust:exact}
h1{margin:0 0 12px;font-size:24px}h2{margin:36px 0 0;font-size:17px}p{margin:4px 0 10px}
a{display:inline-block;padding:11px 16px;border-radius:10px;font-weight:600;text-decoration:none;
background:${inks.accent};color:${inks.onFill}}
.facts,th,caption{color:${inks.muted};font-size:13px;font-weight:400;text-align:left}
.words{white-space:pre-wrap}.warning{color:${inks.warning}}.trouble{color:${inks.unknown}}
.wide{overflow-x:auto}svg{display:block;border:1px solid ${inks.border};border-radius:8px}
table{width:100%;margin-top:10px;border-collapse:collapse;white-space:nowrap}td{font:12px ${fonts.mono}}
th,td{padding:5px 16px 5px 0;border-bottom:1px solid ${inks.border}}`;

function tableOf({ caption, headings, rows }: NonNullable<ReportSection['table']>): Element {
  const line = (tag: string, cells: string[]): Element[] => cells.map((cell) => h(tag, cell));
  const lines = rows.map(({ cells, isTrouble }) => h(isTrouble ? 'tr.trouble' : 'tr', line('td', cells)));
  return h('table', [h('caption', caption), h('thead', [h('tr', line('th', headings))]), h('tbody', lines)]);
}

function svgOf({ width, height, content }: Picture, ariaLabel: string): Element {
  return s('svg', { viewBox: `0 0 ${width} ${height}`, role: 'img', ariaLabel }, [content]);
}

function sectionOf({ heading, text, facts, warning, picture, table }: ReportSection): Element {
  const scrolling = (content: Element): Element => h('.wide', { tabIndex: 0 }, [content]);
  return h('section', [
    h('h2', heading),
    h('p.facts', facts),
    text ? h('p.words', { dir: 'auto' }, text) : null,
    warning ? h('p.warning', warning) : null,
    picture && svgOf(picture, heading),
    table?.rows.length ? scrolling(tableOf(table)) : null,
  ]);
}

function htmlOf({ language, title, inks, sections, attachment }: Report): string {
  const head = h('head', [
    h('meta', { charSet: 'utf-8' }),
    h('meta', { httpEquiv: 'Content-Security-Policy', content: policy }),
    h('meta', { name: 'viewport', content: 'width=device-width, initial-scale=1' }),
    h('title', title),
    h('style', styleSheet(inks)),
  ]);
  const main = h('main', [
    h('h1', title),
    h('a', { href: emptyDataUrl, download: attachment.name }, attachment.label),
    h('p.facts', attachment.hint),
    ...sections.map(sectionOf),
  ]);
  return toHtml([{ type: 'doctype' }, h('html', { lang: language }, [head, h('body', [main])])]);
}

/** The page as UTF-8. Its attachment can be megabytes, so that goes into the link a slice at a time. */
export async function writeReport(report: Report, { signal }: Job): Promise<Uint8Array> {
  const html = htmlOf(report);
  // Nothing before the link can look like it, since a `<` in text is escaped.
  const link = `<a href="${emptyDataUrl}`;
  const cut = html.indexOf(link) + link.length;
  const utf8 = new TextEncoder();
  const [before, after] = [utf8.encode(html.slice(0, cut)), utf8.encode(html.slice(cut))];

  const { bytes } = report.attachment;
  const triples = Math.ceil(bytes.length / 3);
  const page = new Uint8Array(before.length + 4 * triples + after.length);
  page.set(before);
  page.set(after, page.length - after.length);
  const encode = (from: number, to: number): void =>
    page.set(utf8.encode(fromUint8Array(bytes.subarray(3 * from, 3 * to))), before.length + 4 * from);
  await inSlices(0, triples, encode, { signal, batchSize: 4096 });
  return page;
}
