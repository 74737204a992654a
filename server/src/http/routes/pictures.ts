import { object, string } from 'yup';
import { fetchPicturesOnRequest } from '@/pictures/fetching';
import { proxiedPicture } from '@/pictures/proxy';
import { messageView } from '../message-view';
import { checked, idOf, mailboxOf, type Routes } from '../requests';

const proxySchema = object({ u: string().required() });

export const proxyRoutes: Routes = (app, services) => {
    app.get('/proxy', async (request, reply) => {
        const { mime, bytes } = await proxiedPicture(services, checked(proxySchema, request.query).u);
        return reply.type(mime).send(bytes);
    });
};

export const pictureRoutes: Routes = (app) => {
    app.post('/messages/:id/pictures', async (request) => {
        await fetchPicturesOnRequest(mailboxOf(request), idOf(request));
        return messageView(mailboxOf(request), idOf(request));
    });
};
