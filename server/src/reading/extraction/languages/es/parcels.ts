import { phrases } from '../words';

export const things = phrases(`paquete, paquetes, pedido, envío, entrega, producto, productos, compra`);
export const otherTitles = phrases(`cancelación, valora, opinión, carrito, cesta, te {espera|está esperando}`);
export const returns = phrases(`devolución, devuelto, reembols*`);
export const journeys = phrases(`vuelo, pasajero*, viajero*, estancia, técnico, restaurante, comida`);
export const offers = phrases(`{compra|pide} {ahora|hoy|antes}, envío {gratis|gratuito}, haz tu pedido`);
export const asides = phrases(`
    cambiar, modificar, elegir, elige, recoger*, cancelar, devol*, válid*, oferta, abierto, atención al cliente, pago,
    disponible, recogida, retirar, reembols*`);
export const arrivalLabels = phrases(`
    {entrega|llegada} {prevista|estimada|programada|garantizada},
    fecha {prevista|estimada|aproximada|} de {entrega|llegada} {prevista|estimada|}, llega, llegará,
    {será entregado|se entregará}, entrega {el|entre}`);
export const vagueArrivalLabels = phrases(`entrega, llegada`);
export const arrivals = phrases(`
    llega, llegará, llegarán, llegar, {será|ser} entregad*, entregará, entregaremos, entregarte, entregar, recibirás,
    recibirá, entrega {está|se realizará|será|prevista}, prevista {su|la} entrega, entregártelo, entregarlo, recibir*,
    entregamos, llegan, llegando, recibes, lo tendrás, intentaremos, reparto previsto`);
export const handovers = phrases(`en cuanto lo recibamos`);
export const otherDays = phrases(`
    anteriormente, anterior, inicialmente, original*, en lugar del, pedido del, enviado, realizado, salido, salió,
    desde, estaba, fecha {de|del} {pedido|envío|compra|salida}, admitido, recogido`);
export const undated = phrases(`próximamente`);
export const noParcels = phrases(`no hay paquetes`);
export const slotLabels = phrases(`{franja|horario|hora|ventana} {horaria|de entrega|}`);
export const slotEndLeads = phrases(`antes de las, hasta las, hasta`);
export const shipped = phrases(`enviado, en camino, ha salido, en tránsito, despachado`);
export const delayed = phrases(`retraso, retrasado, retrasa, demora, demorado, reprogramad*`);
export const outForDelivery = phrases(`
    en reparto, en ruta de entrega, salió a reparto, repartidor {está|va} {en|de} camino, en proceso de entrega,
    salió para entrega`);
export const delivered = phrases(`
    {ha sido|fue|se ha|hemos|han sido} entregad*, {paquete|pedido|envío} entregado, ha llegado, se entregó`);
export const deliveredLabels = phrases(`entregado`);
export const depots = phrases(`
    {al|a la} {transportista|mensajería|paquetería|agencia}, centro, almacén, delegación, aduana`);
export const waiting = phrases(`
    {listo|lista|disponible} para {recoger|recogerlo|su recogida|recogida|retirar|ser recogido},
    ya {puedes|puede} recoger*,
    {te espera|te está esperando|disponible} en {el|tu|la|su} {punto|oficina|tienda|taquilla}`);
export const pickupPlaces = phrases(`punto, oficina, tienda, taquilla, sucursal`);
export const cancelled = phrases(`cancelamos, {hemos|se ha} {cancelado|anulado}`);
export const cancelledLabels = phrases(`cancelado, anulado`);
export const caveats = phrases(`
    artículo*, producto*, parte, parcial*, devolución, pago, pronto, estará, por el transportista`);
export const trackingLabels = phrases(`
    {número|n°|nº|n.º|código|no} de {seguimiento|envío|guía|rastreo|expedición}, seguimiento, guía,
    localizador del envío`);
export const vagueTrackingLabels = phrases(`paquete, envío`);
export const orderLabels = phrases(`{número|n°|nº|n.º} {de|del|} pedido, pedido {n°|nº|n.º|número|}`);
export const shopLabels = phrases(`remitente, {paquete|pedido|envío} de, enviado por`);
