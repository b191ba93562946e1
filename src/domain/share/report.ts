// The web page. It is built as a tree, so a user's text can only ever be text.
import type { Element } from 'hast';
import { toHtml } from 'hast-util-to-html';
import { h, s } from 'hastscript';
import { fromUint8Array } from 'js-base64';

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

const styleSheet = (inks: Inks): string => `
body{margin:0 auto;max-width:1000px;padding:24px 16px 48px;font:15px/1.5 system-ui,${fonts.words};
background:${inks.canvas};color:${inks.text};overflow-wrap:anywhere;print-color-adjust:exact}
h1{margin:0 0 12px;font-size:24px}h2{margin:36px 0 0;font-size:17px}p{margin:4px 0 10px}
a{display:inline-block;padding:11px 16px;border-radius:10px;font-weight:600;text-decoration:none;
background:${inks.accent};color:${inks.onFill}}
.facts,th,caption{color:${inks.muted};font-size:13px;font-weight:400;text-align:left}
.words{white-space:pre-wrap}.warning{color:${inks.warning}}.trouble{color:${inks.unknown}}
.wide{overflow-x:auto}svg{display:block;min-width:720px;border:1px solid ${inks.border};border-radius:8px}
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
    picture && scrolling(svgOf(picture, heading)),
    table?.rows.length ? scrolling(tableOf(table)) : null,
  ]);
}

export function writeReport({ language, title, inks, sections, attachment }: Report): string {
  const href = `data:${shareType.mimeType};base64,${fromUint8Array(attachment.bytes)}`;
  const head = h('head', [
    h('meta', { charSet: 'utf-8' }),
    h('meta', { httpEquiv: 'Content-Security-Policy', content: policy }),
    h('meta', { name: 'viewport', content: 'width=device-width, initial-scale=1' }),
    h('title', title),
    h('style', styleSheet(inks)),
  ]);
  const main = h('main', [
    h('h1', title),
    h('a', { download: attachment.name, href }, attachment.label),
    h('p.facts', attachment.hint),
    ...sections.map(sectionOf),
  ]);
  return toHtml([{ type: 'doctype' }, h('html', { lang: language }, [head, h('body', [main])])]);
}
