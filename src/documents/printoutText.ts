import type { Printout, PrintoutLine } from './printout';

/** Messaging apps use proportional fonts, so the text does not rely on aligned columns. */
export function renderPrintoutText({ lines }: Printout): string {
  return lines.map(renderLine).join('\n');
}

function renderLine(line: PrintoutLine): string {
  switch (line.kind) {
    case 'rule':
      return '';
    case 'row':
    case 'total':
      return `${line.label}: ${line.value}`;
    case 'detail':
      return `  ${line.label}: ${line.value}`;
    case 'stamp':
      return `*** ${line.text} ***`;
    default:
      return line.text;
  }
}
