import type { ShiftReport } from '../domain/shiftReport';
import { listLetterheadLines, type Printout, type PrintoutLine } from './printout';
import { getShiftReportTitle } from './shiftReportLabels';
import {
  createOutstandingSection,
  createReconciliationSection,
  listFigureSections,
  listShiftDetailLines,
} from './shiftReportSections';

export function createShiftReportPrintout(report: ShiftReport): Printout {
  const title = getShiftReportTitle(report);
  const reconciliation = report.closing?.reconciliation;
  const sections = [
    ...listFigureSections(report),
    createOutstandingSection(report),
    ...(reconciliation ? [createReconciliationSection(report, reconciliation)] : []),
  ].filter(({ lines }) => lines.length > 0);

  return {
    title,
    lines: [
      ...listLetterheadLines(report.business),
      { kind: 'stamp', text: title.toUpperCase() },
      { kind: 'rule' },
      ...listShiftDetailLines(report),
      ...sections.flatMap((section): PrintoutLine[] => [
        { kind: 'rule' },
        { kind: 'heading', text: section.title },
        ...section.lines,
      ]),
      { kind: 'rule' },
      {
        kind: 'centred',
        text: report.closing
          ? `End of ${title}`
          : 'The shift is still open. These figures can change.',
      },
    ],
  };
}
