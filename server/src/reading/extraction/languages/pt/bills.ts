import { phrases } from '../words';

export const titles = phrases(`
    fatura, faturas, factura, boleto, {sua|a sua|nova} conta {de|do|da|chegou|está|vence|digital},
    {lembrete|aviso} de {pagamento|vencimento|cobrança|débito}, cobrança, pagamento {pendente|em atraso}, mensalidade,
    próximo {pagamento|débito}, renovação, {2ª|segunda} via, carnê, {sua|a sua} {prestação|parcela|anuidade},
    aviso de {corte|renovação}, pagamento {recusado|não realizado}, nota de {cobrança|débito}`);
export const charges = phrases(`
    pagamento, assinatura, subscrição, prestação, renda, aluguel, conta, fatura, boleto, mensalidade, plano, seguro,
    parcela`);
export const otherTitles = phrases(`
    nota de crédito, reembolso, estorno, orçamento, guia de remessa, recibo de vencimento, resposta automática`);
export const adverts = phrases(`
    economize, poupe, desconto, ganhe, {fatura|conta} poderia, contrate, assine {já|agora}`);
export const purchases = phrases(`
    pedido, encomenda, reserva, bilhete*, passagem, compra, viagem, oferta*, promoção, newsletter,
    confirmação de {pedido|encomenda}`);
export const cards = phrases(`cartão, mb way, numerário`);
export const receiptTitles = phrases(`recibo, {comprovante|comprovativo} {de|do} pagamento`);
export const receipts = phrases(`
    confirmação {de|do} pagamento, pagamento {foi|} {recebido|confirmado|aprovado|efetuado|realizado},
    recebemos {o|} {seu|} pagamento, {obrigado|obrigada|agradecemos} {pelo|o} {seu|} pagamento,
    foi {debitado|cobrado}`);
export const settled = phrases(`
    {foi|já está|está|encontra-se} {paga|pago|liquidada|quitada}, {fatura|boleto} {paga|pago},
    {pago|paga} {com|em|via}, fatura-recibo`);
export const credits = phrases(`será {reembolsad*|creditad*}, a seu favor`);
export const paidStamps = phrases(`pago, paga`);
export const balanceLabels = phrases(`{saldo|valor|total|montante} {em aberto|em dívida|devedor|pendente|em falta}`);
export const debtLabels = phrases(`dívida total`);
export const amountDueLabels = phrases(`
    {total|valor|montante} {total|} a {pagar|debitar}, a pagar, valor {devido|cobrado|do boleto|do documento},
    {tenho|tem|vai} a pagar, total devido, valor da {parcela|mensalidade|prestação}`);
export const statementLabels = phrases(`saldo da fatura`);
export const minimums = phrases(`mínimo`);
export const billTotalLabels = phrases(`{total|valor} {total|} {da|da sua|} {fatura|factura|conta}`);
export const totalLabels = phrases(`{valor|} total`);
export const amountLabels = phrases(`valor, montante, preço, quantia`);
export const arrearsLabels = phrases(`valor em atraso`);
export const amountPaidLabels = phrases(`{valor|total|montante} {pago|recebido}`);
export const otherAmounts = phrases(`
    mínimo, anterior, sem iva, {total|valor} {do|} iva, subtotal, multa, juros, desconto, limite, econom*, poup*,
    última, parcel*, iva, impostos, unitário`);
export const dueDateLabels = phrases(`
    {data de|data do|} vencimento, vence, venceu, vencerá, {data|prazo} {limite|} {de|para} pagamento, data limite,
    {pagar|pague|pagável|pagamento} até, até quando, vencto, venc, {pago|paga|liquidar} até, limite de pagamento`);
export const vagueDueDateLabels = phrases(`data limite, até quando`);
export const collectionDateLabels = phrases(`data {de|do|da} {débito|cobrança|renovação}, débito {em|a partir de}`);
export const paymentDateLabels = phrases(`data {de|do} pagamento`);
export const issueDateLabels = phrases(`data {de emissão|da fatura|do documento|}, emitida em`);
export const renewals = phrases(`renov*, período de teste, próxima cobrança, próximo {pagamento|débito}`);
export const otherDays = phrases(`
    emitida, emitido, período, desde, anterior, próxima {fatura|leitura}, fechamento, fechou, válid*, cancelamento`);
export const dayLeads = phrases(`em, até, dia, a, de, para, vence`);
export const deadlines = phrases(`até`);
export const termLeads = phrases(`em, a, prazo de, dentro de`);
export const termUnits = phrases(`dias`);
export const weeks = phrases(`semana, semanas`);
export const termTrails = phrases(`{após a|da} data da fatura`);
export const termCounts = phrases(`duas=2, sete=7, oito=8, dez=10, quinze=15, trinta=30`);
export const atOnce = phrases(`pronto pagamento, pagamento imediato`);
export const discounts = phrases(`desconto`);
export const demands = phrases(`
    vence, vencerá, venceu, vencid*, vencimento, a pagar, pague, {efetue|efetuar|realize|realizar|faça} o pagamento,
    em {aberto|atraso|dívida}, pendente, data limite, condições de pagamento, regulariz*, liquidar, quitar,
    {solicitamos|agradecemos} o pagamento, pagar até`);
export const collections = phrases(`
    {será|serão|vai ser} {automaticamente|} {debitad*|cobrad*|renovad*}, debitaremos, cobraremos,
    {por|em|via} débito {automático|direto|em conta}, será {efetuado|realizado} o débito, débito será, cobrança será`);
export const enrolments = phrases(`ative, cadastre, adira`);
export const paying = phrases(`pagar*, pagamento, débito, cobrança`);
export const referenceLabels = phrases(`
    {número|n°|nº|n.º} {da|de|} {fatura|factura}, {fatura|factura} {n°|nº|n.º|número|}`);
export const accountLabels = phrases(`{número|n°|nº|n.º|código} {de|do|da|} {cliente|contrato|conta|instalação}`);
export const payeeLeads = phrases(`da parte de`);
export const payersAccountLeads = phrases(`banco`);
