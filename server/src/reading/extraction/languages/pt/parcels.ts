import { phrases } from '../words';

export const things = phrases(`
    encomenda, encomendas, pedido, pacote, envio, entrega, objeto, produto, compra, remessa`);
export const otherTitles = phrases(`cancelad*, cancelamento, avalie, avaliação, carrinho, à sua espera`);
export const returns = phrases(`devolução, devolvid*, reembols*, estorn*`);
export const journeys = phrases(`voo, passageiro*, embarque, estadia, técnico, restaurante, refeição`);
export const offers = phrases(`{compre|peça|encomende} {agora|hoje|até|já}, {frete|portes|envio|entrega} grátis`);
export const asides = phrases(`
    alterar, escolha, retirar, levantar, cancelar, devol*, troca, válid*, oferta, aberto, atendimento, pagamento,
    retirada, levantamento, disponível, reembols*`);
export const arrivalLabels = phrases(`
    {entrega|chegada} {prevista|estimada|agendada|programada}, {previsão|prazo|estimativa} de {entrega|chegada},
    data {prevista|estimada|} {de|da|para} entrega {prevista|estimada|}, chega, chegará, será entregue,
    entrega {em|até|entre}`);
export const vagueArrivalLabels = phrases(`entrega, chegada, previsão`);
export const arrivals = phrases(`
    chega, chegará, chegar, chegam, {será|ser|serão} entregue*, entregaremos, entregar, receberá, vai receber,
    entrega {está|será|prevista}, receber, chegando, entregamos, recebe, vamos entregar, será feita`);
export const handovers = phrases(`assim que {o|a} recebermos`);
export const otherDays = phrases(`
    anteriormente, anterior, inicialmente, em vez de, enviad*, realizado, feito, postado, expedid*, desde, estava,
    data {do|da|de} {pedido|compra|envio|encomenda|postagem}, coletado, aprovado, faturado`);
export const undated = phrases(`em breve`);
export const noParcels = phrases(`nenhuma encomenda`);
export const slotLabels = phrases(`{horário|janela|período} {de entrega|previsto|}`);
export const slotEndLeads = phrases(`até às, até as, antes das, até`);
export const shipped = phrases(`enviad*, a caminho, expedid*, despachad*, postado, em trânsito`);
export const delayed = phrases(`atraso, atrasad*, adiad*, reagendad*`);
export const outForDelivery = phrases(`
    saiu para {a|} entrega, em distribuição, em rota de entrega, {entregador|estafeta|motorista} está a caminho`);
export const delivered = phrases(`
    {foi|foram} entregue*, {pedido|encomenda|pacote|objeto} entregue, entrega {realizada|concluída|efetuada},
    chegou`);
export const deliveredLabels = phrases(`entregue`);
export const depots = phrases(`{à|para a} transportadora, aos correios, centro, unidade, armazém, alfândega`);
export const waiting = phrases(`
    {disponível|pronto|pronta} para {retirada|levantamento|retirar|levantar}, aguardando retirada, aguarda levantamento,
    já pode {retirar|levantar}`);
export const pickupPlaces = phrases(`ponto, agência, loja, cacifo`);
export const cancelled = phrases(`cancelamos`);
export const cancelledLabels = phrases(`cancelado, cancelada`);
export const caveats = phrases(`
    item, itens, artigo*, produto*, parte, parcial*, devolução, pagamento {foi|} cancelado, em breve, estará, ficará,
    pela transportadora`);
export const trackingLabels = phrases(`
    {código|número|n°|nº|n.º} {de|do|da} {rastreio|rastreamento|seguimento|envio|objeto|acompanhamento}, rastreio,
    rastreamento`);
export const vagueTrackingLabels = phrases(`objeto, envio, pacote`);
export const orderLabels = phrases(`
    {número|n°|nº|n.º} {do|da|de|} {pedido|encomenda}, {pedido|encomenda} {n°|nº|n.º|número|}`);
export const shopLabels = phrases(`remetente, {enviado|enviada} por, encomenda {de|da}`);
