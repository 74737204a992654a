/** The vacation reply, whose rules the form and the server both run. */
import { boolean, object, string, type InferType } from 'yup';
import { isCalendarDay } from './time';

export const VACATION_REPLY_DAYS = 4;
export const MAX_VACATION_SUBJECT_LENGTH = 200;
export const MAX_VACATION_BODY_LENGTH = 5000;

const daySchema = string()
    .nullable()
    .default(null)
    .test('day', '${path} must be a day, such as 2027-03-09', (day) => day === null || isCalendarDay(day));

/** The body of `PUT /vacation`. Both days are included, and a missing one leaves that end open. */
export const vacationSchema = object({
    enabled: boolean().required(),
    subject: string().trim().max(MAX_VACATION_SUBJECT_LENGTH).default(''),
    body: string()
        .trim()
        .max(MAX_VACATION_BODY_LENGTH)
        .default('')
        .when('enabled', { is: true, then: (body) => body.required('Write the reply that senders will get.') }),
    start: daySchema,
    end: daySchema.test(
        'order',
        'The last day cannot be before the first.',
        (end, { parent }) => !end || !parent.start || end >= parent.start,
    ),
});
export type VacationFields = InferType<typeof vacationSchema>;
export type Vacation = VacationFields & { userId: string };

export const NO_VACATION: VacationFields = { enabled: false, subject: '', body: '', start: null, end: null };
