import type { Business } from '../domain/business';

export type PrintoutLine =
  | { kind: 'title' | 'centred' | 'heading' | 'note'; text: string }
  /** A boxed word, such as "COPY". */
  | { kind: 'stamp'; text: string }
  | { kind: 'row' | 'total' | 'detail'; label: string; value: string }
  | { kind: 'rule' };

/** A receipt or shift report, independent of whether it is shared as text or as a PDF. */
export interface Printout {
  /** Also names the file. Example: "Receipt 1042". */
  title: string;
  lines: PrintoutLine[];
}

export function listLetterheadLines(
  business: Pick<Business, 'name' | 'address' | 'taxId'>,
): PrintoutLine[] {
  const details = [business.address, business.taxId && `Tax ID ${business.taxId}`].filter(Boolean);
  return [
    { kind: 'title', text: business.name },
    ...details.map((text): PrintoutLine => ({ kind: 'centred', text })),
  ];
}

/** Puts a rule between the sections that have lines. */
export function joinSections(sections: readonly PrintoutLine[][]): PrintoutLine[] {
  return sections
    .filter((section) => section.length > 0)
    .flatMap((section, index): PrintoutLine[] =>
      index === 0 ? section : [{ kind: 'rule' }, ...section],
    );
}
