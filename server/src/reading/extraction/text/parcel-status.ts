/** Tells how far a parcel has come. */
import type { ParcelWords } from '../languages/parcel-words';
import { affirms, type Notice, reports, reportsDone, wordsOf } from './notice';
import type { Sentence } from './sentences';
import type { Vocabulary } from './vocabulary';

export interface ParcelNotice extends Notice {
    words: Vocabulary<ParcelWords>;
}

const MAX_STEP_LENGTH = 24;
const STEP_ROWS = 4;
const DELAY_SENTENCES = 8;
const DEPOT_REACH = 50;

/** Shops draw every step of the journey, those still to come among them. Such a step has another close by. */
function isStepOfJourney({ row, text }: Sentence, notice: ParcelNotice): boolean {
    const { rows, words } = notice;
    const steps = [words.shipped, words.outForDelivery, words.deliveredLabels];
    const isStep = (name: string): boolean => name.length <= MAX_STEP_LENGTH && steps.some((step) => step.test(name));
    const near = rows.slice(Math.max(0, row - STEP_ROWS), row + STEP_ROWS + 1).flatMap(({ cells }) => cells);
    const stepsInText = steps.filter((step) => step.test(text)).length;
    const isRunTogether = stepsInText > 1 && !/[.,!]/.test(text) && !notice.grammar.possessives.test(text);
    return (
        row >= 0 && (isRunTogether || (isStep(text) && near.some((cell) => cell.text !== text && isStep(cell.text))))
    );
}

export function outForDelivery(notice: ParcelNotice): Sentence | undefined {
    return notice.news.find(
        (sentence) => reports(sentence.text, notice.words.outForDelivery, notice) && !isStepOfJourney(sentence, notice),
    );
}

function saysDelivered(sentence: Sentence, notice: ParcelNotice): boolean {
    const { words } = notice;
    const { text, row } = sentence;
    const label = words.deliveredLabels.find(text);
    const isStatus =
        label !== undefined &&
        !/\p{L}/u.test(text.slice(0, label.start).replace(/^status/i, '')) &&
        (row < 0 || wordsOf(text, notice) !== text || /^status/i.test(notice.rows[row]?.text ?? '')) &&
        notice.figuresIn(text).every((figure) => figure.kind !== 'days' || figure.last <= notice.dates.today) &&
        !isStepOfJourney(sentence, notice);
    const isDone = isStatus || (words.things.test(text) && reportsDone(text, words.deliveredLabels, notice));
    const verb = reports(text, words.delivered, notice) ? words.delivered.find(text) : isDone ? label : undefined;
    return verb !== undefined && !words.depots.test(text.slice(verb.end, verb.end + DEPOT_REACH));
}

/** One part of an order may be delivered while the rest is still to come; then only the subject decides. */
export function isDelivered(notice: ParcelNotice, isMoreToCome: boolean): boolean {
    return notice.news.slice(0, isMoreToCome ? 1 : undefined).some((sentence) => saysDelivered(sentence, notice));
}

export function stageOf(notice: ParcelNotice): 'shipped' | 'delayed' | undefined {
    const { news, words } = notice;
    if (news.slice(0, DELAY_SENTENCES).some(({ text }) => affirms(text, words.delayed, notice))) return 'delayed';
    const isShipped = (sentence: Sentence): boolean =>
        reports(sentence.text, words.shipped, notice) && !isStepOfJourney(sentence, notice);
    return news.some(isShipped) ? 'shipped' : undefined;
}
