import escapeHtml from 'escape-html';

import type { Printout, PrintoutLine } from './printout';

const STYLE_SHEET = `
  @page { margin: 12mm; }
  body { max-width: 80mm; margin: 0 auto; color: #111; background: #fff; overflow-wrap: anywhere;
    font: 13px/1.45 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; font-variant-numeric: tabular-nums; }
  div { white-space: pre-line; break-inside: avoid; }
  hr { margin: 10px 0; border: 0; border-top: 1px dashed #777; }
  .title { margin-bottom: 2px; font-size: 20px; font-weight: 800; line-height: 1.25; text-align: center; }
  .centred { color: #444; text-align: center; }
  .heading { margin-bottom: 2px; font-size: 11px; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; break-after: avoid; }
  .stamp { width: fit-content; margin: 8px auto 0; padding: 1px 12px; border: 1.5px solid; font-weight: 800; letter-spacing: 0.12em; }
  .row, .total, .detail { display: flex; justify-content: space-between; gap: 14px; }
  .total { margin: 2px 0; font-size: 17px; font-weight: 800; }
  .note, .detail { color: #555; font-size: 12px; }
  .detail { padding-left: 12px; }
  .value { flex: none; max-width: 65%; text-align: right; }
`;

export function renderPrintoutHtml({ title, lines }: Printout): string {
  return [
    '<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<title>${escapeHtml(title)}</title><style>${STYLE_SHEET}</style></head><body>`,
    ...lines.map(renderLine),
    '</body></html>',
  ].join('\n');
}

function renderLine(line: PrintoutLine): string {
  if (line.kind === 'rule') return '<hr>';
  const content =
    'text' in line
      ? escapeHtml(line.text)
      : `<span>${escapeHtml(line.label)}</span><span class="value">${escapeHtml(line.value)}</span>`;
  return `<div class="${line.kind}">${content}</div>`;
}
