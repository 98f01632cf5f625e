import { decodeHTMLStrict } from 'entities/decode';

import { formatSubscript, formatSuperscript } from './formatScript';

const MARKDOWN_LINK =
  /!?\[([^[\]]{0,200})\]\((?=[^\s)]{0,500}(?:\.[a-z]{2}|#|\.\/))(?:[^\s()]|\([^\s()]{0,100}\)){1,500}\)/gi;
const RST_LINK = /(?::[a-z]{1,10}:|(?<!\d))`([^`<]{1,200}?) ?(?:<[^`>]{1,500}>)?`_{0,2}/g;
const FORMATTING_TAG =
  /<\/?(?:b|i|u|em|strong|ins|mark|code|small|center|details|summary)>|<(?:a|span|font|div|p)(?: \w+=[^<>]{0,500})?>|<\/(?:a|span|font|div|p)>/g;
// A delimiter inside a word or between spaces is part of the text: `2*10^5`, `3 * 5 min`, `pUC19_fwd_1`.
const EMPHASIS =
  /(?<![\p{L}\p{N}\\*])(\*{1,3}|_{1,3})(?=[^\s*_]|[*_]\p{L})(.{0,1000}?[^\s\\])\1(?![\p{L}\p{N}])/gu;

/** Returns `text` as it would be displayed, without its Markdown, reStructuredText and HTML markup. */
export function stripInlineMarkup(text: string): string {
  const plainText = text
    .replace(/[ \t]+/g, ' ')
    .replace(/<sup>([^<]{1,40})<\/sup>|(?:\\ )?:sup:`([^`]{1,40})`/g, (_, html?: string, rst = '') =>
      formatSuperscript(html ?? rst),
    )
    .replace(/<sub>([^<]{1,40})<\/sub>|(?:\\ )?:sub:`([^`]{1,40})`/g, (_, html?: string, rst = '') =>
      formatSubscript(html ?? rst),
    )
    .replace(/ ?<\/?br ?\/?> ?/g, '\n')
    .replace(FORMATTING_TAG, '')
    .replace(MARKDOWN_LINK, '$1')
    .replaceAll('``', '`')
    .replace(RST_LINK, '$1')
    .replace(/\*\*(?=\S)([^*]{1,1000})\*\*(?!\d)/g, '$1')
    .replace(EMPHASIS, '$2')
    .replace(/\\([*_#.~<>[\]()-])/g, '$1');
  return decodeHTMLStrict(plainText)
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}
