import { phrases } from '../words';

export const things = phrases(`paczk*, przesyłk*, przesyłce, zamówieni*, dostaw*, doręczeni*, kurier`);
export const otherTitles = phrases(`czeka {na odbiór|w}, oceń, opini*, koszyk*, do odbioru, czeka, anulowan*`);
export const returns = phrases(`zwrot*, zwrócon*`);
export const journeys = phrases(`odjazd, wylot, pasażer*, pobyt, technik, restauracj*`);
export const offers = phrases(`{zamów|kup} {teraz|dziś|do}, darmowa {dostawa|wysyłka}`);
export const asides = phrases(`
    zmień, zmienić, wybierz, przekieruj, odbierz, anulować, zwrot*, ważn*, promocj*, czynn*, infolini*, płatnoś*,
    odbi*, odebra*, czeka`);
export const arrivalLabels = phrases(`
    {przewidywan*|planowan*|szacowan*|now*} {dostaw*|doręczeni*}, {data|termin|dzień|czas} {dostawy|doręczenia},
    dotrze, {dostawa|doręczenie} {w|we|dnia}`);
export const vagueArrivalLabels = phrases(`dostawa, doręczenie`);
export const arrivals = phrases(`
    dotrze, dotrzeć, dostarczymy, doręczymy, dostarczy, doręczy, {zostanie|będzie} {dostarczon*|doręczon*}, otrzymasz,
    u ciebie, przyjedzie, {dostarczyć|doręczyć}, doręczamy, dostarczamy, spodziewaj się, kurier będzie, przywiezie,
    trafi, zapuka, planujemy, doręczeni*, dostaw*`);
export const handovers = phrases(`gdy tylko ją otrzymamy`);
export const otherDays = phrases(`
    pierwotn*, poprzedni*, wcześniej*, zamiast, z dnia, nadan*, wysłan*, złożon*,
    data {zamówienia|nadania|wysyłki|zakupu}`);
export const undated = phrases(`wkrótce`);
export const noParcels = phrases(`brak przesyłek`);
export const slotLabels = phrases(`{godziny|przedział} {doręczenia|dostawy|czasowy}, w godzinach`);
export const slotEndLeads = phrases(`do godziny, do godz, przed, do`);
export const shipped = phrases(`wysłan*, nadan*, w drodze, wysłaliśmy, wysłał*, nadał*`);
export const delayed = phrases(`opóźni*, przełożon*`);
export const outForDelivery = phrases(`
    w doręczeniu, kurier {*|} {jedzie|ruszył|wyruszył}, w trakcie doręcz*,
    {wydan*|przekazan*} {kurierowi|} do doręczenia`);
export const delivered = phrases(`
    {została|zostało} {dostarczon*|doręczon*|odebran*}, {paczka|przesyłka|zamówienie} {dostarczon*|doręczon*},
    dostarczyliśmy, doręczyliśmy`);
export const deliveredLabels = phrases(`dostarczono, doręczono`);
export const depots = phrases(`sortowni*, oddział*, magazyn*, przez kuriera od nadawcy`);
export const waiting = phrases(`
    {gotowa|gotowe} do odbioru, czeka {już|} na {odbiór|ciebie w},
    czeka {już|} w {punkcie|automacie|paczkoma*|placówce}, możesz już odebrać`);
export const pickupPlaces = phrases(`punkt*, punkcie, automa{t|cie}, paczkoma*, placów*, sklepie, kod odbioru`);
export const cancelled = phrases(`anulowaliśmy, anulowano`);
export const cancelledLabels = phrases(`anulowan{e|a}`);
export const caveats = phrases(`produkt*, pozycj*, częś*, zwrot*, płatność, wkrótce, będzie, przez kuriera`);
export const trackingLabels = phrases(`
    {numer|nr|numerze} {przesyłki|paczki|listu przewozowego|śledzenia|nadania},
    {przesyłka|paczka|przesyłkę|paczkę|przesyłki|paczki} {*|} {nr|numer|o numerze}`);
export const vagueTrackingLabels = phrases(`paczk*, przesyłk*`);
export const orderLabels = phrases(`{numer|nr} zamówienia, {zamówienie|zamówienia} {nr|numer|}`);
export const shopLabels = phrases(`nadawca, {paczka|przesyłka|paczkę|przesyłkę} od`);
