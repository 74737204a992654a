import * as de from './de/bills';
import * as en from './en/bills';
import * as es from './es/bills';
import * as fr from './fr/bills';
import * as it from './it/bills';
import type { Language } from './language';
import * as nl from './nl/bills';
import * as pl from './pl/bills';
import * as pt from './pt/bills';

export interface BillWords {
    /** In a subject or heading, these say that it is a bill. */
    titles: string[];
    /** After "your", these too make a sentence about the reader's own bill. */
    charges: string[];
    /** In a subject or heading, these say that it is not, whatever else it says. */
    otherTitles: string[];
    /** An advert or a scam says these, and a bill seldom does. */
    adverts: string[];
    /** An order or a booking has totals too, so it is a bill only with both an amount and a day due. */
    purchases: string[];
    /** Ways of paying on the spot. An invoice that names one, and asks for nothing, has been paid. */
    cards: string[];
    receiptTitles: string[];
    /** A payment arrived, though perhaps for an earlier bill. */
    receipts: string[];
    /** Nothing is left to pay on this bill. */
    settled: string[];
    /** The money goes to the reader. */
    credits: string[];
    /** Standing alone, these are a stamp. */
    paidStamps: string[];

    /** Labels of the amount, surest first: what is left after payments, what is due, the bill's total, a total, a price. */
    balanceLabels: string[];
    amountDueLabels: string[];
    billTotalLabels: string[];
    totalLabels: string[];
    amountLabels: string[];
    /** Only a part of what is due, so they count when no total is given. */
    arrearsLabels: string[];
    amountPaidLabels: string[];
    /** What is left of a bill, unless a much smaller instalment shows it to be what is left of a loan. */
    debtLabels: string[];
    /** A card statement's total, which outranks all others where a minimum payment is named. */
    statementLabels: string[];
    minimums: string[];
    /** Beside a label or in a sentence, these make an amount something else than the total. */
    otherAmounts: string[];

    dueDateLabels: string[];
    /** Those of them that could name the day for anything. */
    vagueDueDateLabels: string[];
    collectionDateLabels: string[];
    /** A receipt has these too, so only a day still to come counts. */
    paymentDateLabels: string[];
    issueDateLabels: string[];
    /** These speak of a charge that is still to be billed. */
    renewals: string[];
    /** Just before a label or a day, these make it another day than the one due. */
    otherDays: string[];
    /** In a sentence, the word before the day; and those of them that make it a last day. */
    dayLeads: string[];
    deadlines: string[];
    /** Stand before and after the number in "within 14 days". */
    termLeads: string[];
    termUnits: string[];
    weeks: string[];
    /** After "14 days", these make it the terms without a word before it. */
    termTrails: string[];
    /** The usual terms in words, each with its number: `thirty=30`. */
    termCounts: string[];
    atOnce: string[];
    /** An early payment's day and amount are not the bill's. */
    discounts: string[];

    /** A sentence with these asks for payment, or announces that it will be taken. */
    demands: string[];
    collections: string[];
    /** A sentence with these only offers a direct debit. */
    enrolments: string[];
    /** Any word of paying, which counts beside a day to come or the bill's own name. */
    paying: string[];

    referenceLabels: string[];
    accountLabels: string[];
    /** Before such a label, these make it the account or card that pays. */
    payersAccountLeads: string[];
    /** In a subject, the payee's name follows these. */
    payeeLeads: string[];
}

export const BILL_WORDS: Record<Language, BillWords> = { en, de, fr, es, it, nl, pt, pl };
