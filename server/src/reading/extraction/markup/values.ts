import type { Day } from '@pfmail/common/api';
import type { MarkupItem } from '../documents/letter';
import { calendarDay } from '../text/dates';
import { itemsAt } from './items';

/** The day of an ISO 8601 date or time, as its author wrote it: a due day or an arrival is never shifted by a zone. */
export function dayOfMarkup(text: string | undefined): Day | undefined {
    const [, year, month, day] = /^(20\d\d)-?(\d\d)-?(\d\d)/.exec(text ?? '') ?? [];
    return year ? calendarDay(Number(year), Number(month), Number(day)) : undefined;
}

/** The items of a type, with the item that holds each: senders wrap them in an Order or an EmailMessage. */
export function itemsOfType(
    items: MarkupItem[],
    type: string,
    owner?: MarkupItem,
): { item: MarkupItem; owner?: MarkupItem }[] {
    return items.flatMap((item) =>
        item['@type'] === type
            ? [{ item, owner }]
            : itemsOfType(
                  Object.keys(item).flatMap((name) => itemsAt(item, name)),
                  type,
                  item,
              ),
    );
}
