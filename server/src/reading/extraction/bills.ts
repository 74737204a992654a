/** Makes one bill of what a letter's e-invoice, markup, body and PDFs each say. */
import type { Letter } from './documents/letter';
import type { Findings } from './findings';
import { known } from './known';
import { readMarkedUpBills } from './markup/bills';
import { readEInvoice } from './markup/e-invoices';
import { senderName } from './sender-name';
import { type BillReading, mayBeBill, readBillSheet } from './text/bills';

type Facts = BillReading['facts'];

const agree = (one?: string, other?: string): boolean => one === undefined || other === undefined || one === other;

/** Fills the gaps from readings of the same amount. */
function completed(facts: Facts, others: BillReading[]): Facts {
    return others.reduce(
        (sum, other) => (agree(sum.amount, other.facts.amount) ? { ...known(other.facts), ...sum } : sum),
        known(facts),
    );
}

/** Several attachments may be several bills, or copies of one. */
function distinct(readings: BillReading[]): BillReading[] {
    const isSame = ({ facts: one }: BillReading, { facts: other }: BillReading): boolean =>
        one.reference === undefined || agree(one.reference, other.reference);
    return readings.filter((reading, index) => !readings.slice(0, index).some((earlier) => isSame(earlier, reading)));
}

/** The readings that decide. Data outranks text, but a covering note knows when its invoice is paid or withdrawn. */
function deciding(data: BillReading[], bodies: BillReading[], pdfs: BillReading[]): BillReading[] {
    const [note] = bodies.filter((reading) => reading.verdict !== 'unsure');
    if (note?.verdict === 'void' && data.length === 0) return [];
    if (note?.verdict === 'paid' && data.length === 0) return [note];
    const sure = data.filter((reading) => reading.verdict !== 'unsure');
    if (sure.length > 0) return distinct(sure);
    const owed = distinct(pdfs.filter((reading) => reading.verdict === 'owed'));
    const paid = pdfs.find((reading) => reading.verdict === 'paid');
    if (note?.facts.amount !== undefined || (note && owed.length < 2 && !paid)) return [note];
    return paid && owed.every(({ facts }) => agree(facts.amount, paid.facts.amount)) ? [paid] : owed;
}

export function readBills(letter: Letter): Partial<Findings> {
    const data = [...letter.xmlFiles.flatMap((xml) => readEInvoice(xml, letter) ?? []), ...readMarkedUpBills(letter)];
    if (data.length === 0 && !mayBeBill(letter)) return {};
    const readSheets = (isPdf: boolean): BillReading[] =>
        letter.sheets
            .filter((sheet) => (sheet.source === 'pdf') === isPdf)
            .map((sheet) => readBillSheet(letter, sheet));
    const [bodies, pdfs] = [readSheets(false), readSheets(true)];

    const findings: Pick<Findings, 'actionItems' | 'updates'> = { actionItems: [], updates: [] };
    const decided = deciding(data, bodies, pdfs);
    for (const { verdict, facts } of decided) {
        const others = decided.length === 1 ? [...bodies, ...pdfs, ...data] : [];
        const { dueDate, isCollected, ...identity } = { payee: senderName(letter), ...completed(facts, others) };
        if (verdict === 'owed') findings.actionItems.push(known({ kind: 'bill', ...identity, dueDate, isCollected }));
        else if (verdict === 'paid' && (identity.amount ?? identity.reference ?? identity.accountNumber)) {
            findings.updates.push(known({ kind: 'bill', status: 'paid', ...identity }));
        }
    }
    return findings;
}
