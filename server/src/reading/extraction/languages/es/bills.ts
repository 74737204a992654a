import { phrases } from '../words';

export const titles = phrases(`
    factura, facturas, {recordatorio|aviso|solicitud} de {pago|cobro|vencimiento|cargo}, pago {pendiente|vencido},
    próximo {pago|cobro|cargo|recibo}, estado de cuenta, recibo {pendiente|domiciliado|de luz|de agua|de gas},
    {tu|su} recibo {ya|está}, renovación, se renovará, boleta, cuenta de cobro, {tu|su} cuota,
    {orden|cupón|carta} de pago, pago {rechazado|fallido}, impago, próximo vencimiento, {tu|su|nuevo} recibo`);
export const charges = phrases(`
    pago, suscripción, cuota, recibo, alquiler, póliza, cuenta, factura, boleta, seguro, plan, mensualidad`);
export const otherTitles = phrases(`
    nota de {crédito|abono}, factura {rectificativa|de abono}, reembolso, devolución, presupuesto, cotización, albarán,
    nómina, respuesta automática`);
export const adverts = phrases(`ahorra, ahorre, descuento, gana, factura podría, contrata, publicidad`);
export const purchases = phrases(`
    pedido, reserva, billete*, compra, viaje, oferta*, rebajas, boletín, confirmación de pedido`);
export const cards = phrases(`tarjeta, efectivo, bizum`);
export const receiptTitles = phrases(`{recibo|comprobante|justificante} {de|del} pago`);
export const receipts = phrases(`
    confirmación {de|del} pago, pago {recibido|confirmado|realizado|exitoso|completado|aprobado},
    {recibido|recibimos} {su|tu|el} pago, gracias por {su|tu} pago, {se ha|hemos} {cobrado|cargado},
    se ha {realizado|procesado|completado} {correctamente|con éxito}`);
export const settled = phrases(`
    {ha sido|ya está|está|fue} {pagada|abonada}, factura pagada, {pagado|pagada} {con|el|mediante},
    {estado|estado:} {pagado|pagada}`);
export const credits = phrases(`{te|le} {devolveremos|abonaremos|reembolsaremos}, saldo a {tu|su|} favor`);
export const paidStamps = phrases(`pagado, pagada`);
export const balanceLabels = phrases(`{saldo|importe|total|monto} {pendiente|adeudado}, pendiente de pago`);
export const debtLabels = phrases(`deuda {total|pendiente}`);
export const amountDueLabels = phrases(`
    {total|importe|monto|cantidad|saldo|valor} {total|} a {pagar|cobrar|abonar|ingresar}, a pagar, pagarás,
    {importe|total} a {cargar|domiciliar}, saldo a pagar, pago total`);
export const statementLabels = phrases(`saldo {al corte|nuevo}, pago para no generar intereses`);
export const minimums = phrases(`mínimo`);
export const billTotalLabels = phrases(`
    {total|importe|monto} {total|} {de la|de tu|de su|} factura, importe {facturado|del recibo}`);
export const totalLabels = phrases(`{importe|monto|} total`);
export const amountLabels = phrases(`importe, monto, cuota, precio`);
export const arrearsLabels = phrases(`{saldo|importe} vencido`);
export const amountPaidLabels = phrases(`{importe|total|monto} {pagado|abonado}, anticipo`);
export const otherAmounts = phrases(`
    mínimo, anterior, base, sin iva, {total|importe|cuota} iva, neto, subtotal, recargo, comisión, intereses,
    descuento, ahorr*, último, iva, impuestos, unitario`);
export const dueDateLabels = phrases(`
    {fecha de|} vencimiento, vence, venció, fecha {límite|máxima} {de pago|}, {pagar|pague|paga} {antes|hasta},
    límite de pago, vencimientos, vto, vcto, {fecha|f.} vto, {pagar|pague|paga|pago} antes {de|del}, pagadero,
    pago oportuno, último día {de|para} {pago|pagar}, {páguese|pagadera} antes`);
export const vagueDueDateLabels = phrases(`fecha {límite|máxima}`);
export const collectionDateLabels = phrases(`fecha {de|del|prevista de} {cargo|cobro|adeudo|domiciliación|renovación}`);
export const paymentDateLabels = phrases(`fecha de pago`);
export const issueDateLabels = phrases(`fecha {de emisión|de factura|de la factura|factura|de expedición|}`);
export const renewals = phrases(`renov*, renueva, prueba, próximo {pago|cobro|cargo}`);
export const otherDays = phrases(`
    emitida, con fecha, de fecha, periodo, desde, anterior, factura del, próxima factura, corte, válido, cancelación,
    anulación`);
export const dayLeads = phrases(`el, del, día, hasta, próximo, al, vence`);
export const deadlines = phrases(`antes, hasta`);
export const termLeads = phrases(`en, a, plazo de, dentro de, en los próximos`);
export const termUnits = phrases(`días`);
export const weeks = phrases(`semana, semanas`);
export const termTrails = phrases(`{desde|de|} {la|} fecha {de|} factura`);
export const termCounts = phrases(`dos=2, siete=7, diez=10, quince=15, treinta=30, sesenta=60`);
export const atOnce = phrases(`pago {inmediato|al contado}`);
export const discounts = phrases(`descuento, pronto pago`);
export const demands = phrases(`
    vence, vencerá, venció, vencida, vencido, vencimiento, a pagar, pendiente, pague,
    {debe|debes|puede|puedes} {pagar*|abonar*}, {realice|realiza|realizar|efectúe|efectuar} {el|su|tu} pago,
    fecha límite, condiciones de pago, abone, {rogamos|agradecemos} {el|su|que} {pago|abono|abone}, regulariza*,
    liquidar, ingresar, debe`);
export const collections = phrases(`
    se {le|te|} {cargará*|cobrará*|debitará*|adeudará*|renovará}, será {cargad*|cobrad*|debitad*}, cargaremos,
    cobraremos, pasaremos {al cobro|el recibo|el cobro}, domiciliación, domiciliado, débito automático,
    cargo en {su|tu|} cuenta, se {pasará|girará|emitirá} {al cobro|el recibo|el cargo}, realizaremos el {cargo|cobro},
    se realizará el {cargo|cobro}, cargo automático`);
export const enrolments = phrases(`activa, active, domicilia, domicilie, pásate`);
export const paying = phrases(`pagar*, pago, pagues, abonar*, cobro, cobrar*, cargo, cargar*`);
export const referenceLabels = phrases(`
    {número|n°|nº|no|núm|núm.|n.º} {de|} factura, factura {n°|nº|no|número|n.º|}, folio`);
export const accountLabels = phrases(`{número|n°|nº|n.º|código|referencia} {de|del|} {cliente|contrato|cuenta|póliza}`);
export const payeeLeads = phrases(`de parte de`);
export const payersAccountLeads = phrases(`banco`);
