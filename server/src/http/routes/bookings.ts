import { hideBookings, upcomingBookings } from '@/bookings/bookings';
import { addBookingsToCalendar } from '@/bookings/calendar-entries';
import { bookingChoiceSchema, bookingHidingSchema } from '@pfmail/common/bookings';
import { checked, idOf, mailboxOf, wholeList, type Routes } from '../requests';

export const bookingRoutes: Routes = (app) => {
    app.get('/bookings', async (request) => wholeList(await upcomingBookings(mailboxOf(request))));

    app.patch('/messages/:id/bookings', async (request, reply) => {
        const { ids, isHidden } = checked(bookingHidingSchema, request.body);
        await hideBookings(mailboxOf(request), idOf(request), ids, isHidden);
        return reply.code(204).send();
    });

    app.post('/messages/:id/bookings/calendar', async (request, reply) => {
        await addBookingsToCalendar(mailboxOf(request), idOf(request), checked(bookingChoiceSchema, request.body).ids);
        return reply.code(204).send();
    });
};
