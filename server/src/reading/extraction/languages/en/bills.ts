import { phrases } from '../words';

export const titles = phrases(`
    invoice, invoices,
    {your|new|latest|monthly|quarterly|annual|final|first|next|tax|energy|gas|water|electric|electricity|utility|phone|mobile|wireless|broadband|internet|card|medical}
    bill, your * {*|} {bill|statement}, bill is {ready|due|available|here|now|overdue|attached|online},
    bill {for|from|due|ready|available|reminder|notification|notice|alert|summary|payment|statement|amount|overdue|has
    arrived}, e-bill, ebill, billing {statement|notice|notification|reminder|summary|alert},
    {your|new|monthly|card|account|loan|mortgage|latest|annual} statement, statement {is|ready|available|of account},
    e-statement, estatement,
    payment {due|is due|reminder|request|notice|overdue|is overdue|required|is scheduled|scheduled|is coming up|coming
    up|schedule},
    {upcoming|scheduled|automatic|overdue|outstanding|missed|late|next|requested a|request for}
    {payment|payments|charge}, {amount|balance|rent|premium|fees|fee|tuition|dues|instalment|installment} {is|are|} due,
    past due, past-due, overdue, direct debit, autopay, auto pay, auto-pay,
    {renewal|premium|final|rent|rates|tax} {notice|reminder|demand}, upcoming {renewal|subscription},
    {will|to} {automatically|} renew, renews, auto-renew*, {subscription|membership|policy|plan} renewal,
    due for renewal, trial {ends|is ending|will end|expires}, unpaid, billing amount,
    payment {failed|declined|unsuccessful}, {charge|bill} your {card|account},
    {instalment|installment|rent|premium|dues|fee|tuition|balance|renewal} {reminder|notice|request}, fee note,
    request for payment, payment {needed|pending}, next {billing|bill}, {new|outstanding} balance, dunning,
    {pro forma|proforma} invoice, {disconnection|shut-off|suspension} {notice|warning}, {penalty charge|toll} notice,
    new charge, {take|collect|process} your payment, outstanding {amount|bill|account|charges|fees},
    {is|still} outstanding, statement for, bill remind*, bill {inv|no|number|#}`);
export const charges = phrases(`
    payment, payments, subscription, membership, rent, premium, balance, bill, plan, policy, instalment, installment,
    fees, loan, mortgage, domain, licence, license, dues, tuition, account, statement, invoice, direct debit`);
export const otherTitles = phrases(`
    credit {note|memo|invoice}, refund, refunded, quote, quotation, estimate, remittance, purchase order, payslip,
    pay slip, payout,
    {invoice|payment|bill|debit|subscription|autopay} {is|was|has been|} {cancelled|canceled|voided|void},
    {cancelled|canceled|voided} invoice, you've been paid, you got paid, sent you money, projected, forecast, replied,
    commented, viewed, {your|a} {client|customer}, changes to your, transaction, expense, expenses, reimburs*,
    {has been|was} approved, deposit {received|posted}, {low|daily} balance, {price|rate|tariff} {change|increase},
    {how|tips} to, template, templates, you {spent|sent}, paid your, budget alert,
    {accepted|declined|tentative|invitation}:, {was|has been} sent to, {we|you} sent {your|an} invoice, auto{|-| }reply,
    automatic reply, out of office, undeliverable, undelivered mail`);
export const adverts = phrases(`
    save, saving, offer, discount, deal, deals, % off, win, switch, plans {from|start}, beneficiary, inheritance,
    lottery, {sign up|join} {now|today}, free trial of, {just|only} {£|$|€}, could {save|cut|get}, donate, donation,
    rebate*, refinance, claim your, winner, prize, join, joining, bonus, commission, free membership, seminar, chip in,
    {lower|cut|reduce|slash|eliminate|what|why|understand|understanding} your, bill could`);
export const purchases = phrases(`
    order, booking, reservation, itinerary, ticket, tickets, e-ticket, trip, stay, flight, purchase, shipped,
    dispatched, sale, offer, deal, deals, newsletter, webinar, order {confirmation|acknowledgement}`);
export const cards = phrases(`
    visa, mastercard, amex, paypal, {credit|debit} card, card ending, {apple|google} pay, cash`);
export const receiptTitles = phrases(`receipt`);
export const receipts = phrases(`
    payment
    {confirmation|received|successful|succeeded|complete|completed|processed|posted|confirmed|accepted|receipt|acknowledgement},
    payment {was|has been|is} {successfully|}
    {received|processed|successful|posted|confirmed|made|completed|applied|collected|taken},
    payment has posted, {thank you|thanks} for {your|the|making a|making your} {recent|} payment,
    {thank you|thanks} for paying, {received|got|processed} {your|a} payment, confirmation of {your|} payment,
    {has been|was|have been|were} {successfully|} {charged|debited|renewed},
    {we|we've|we have|successfully} {charged|collected}, you paid, you've paid, you sent a payment,
    payment {was|has been|} sent`);
export const settled = phrases(`
    {has been|was|is now|is already|has already been|has now been} {fully|successfully|} {paid|settled},
    {invoice|bill} paid, paid invoice, marked {as|} paid, paid in full, paid with thanks, paid {via|with|using|on},
    paid by {card|credit card|debit card|visa|mastercard|paypal|amex}, no {further|} payment is due,
    nothing {more|further|} to pay, {status|status:} paid, {billed|charged} to {visa|mastercard|amex|paypal}, is paid,
    {has|have} been paid for, payment {status|status:} {complete|completed|paid|successful},
    {is|was|has been} {automatically|already} paid`);
export const credits = phrases(`
    {will|*'ll} {pay|refund|credit|reimburse} you, {paid|refunded|credited} to {you|your}, in credit,
    deposited {in|into|to} your, owed to you, we owe you, {credit|refund} of, {is|be} paid {to|into} your, salary,
    wages, interest will be {paid|added}, dividend, awards, earnings, you earned, {received|approved} your invoice`);
export const paidStamps = phrases(`paid`);
export const balanceLabels = phrases(`
    {total|} balance {due|owing|owed|outstanding|remaining|to pay|payable}, {remaining|outstanding|open|unpaid} amount,
    {open|unpaid} balance, amount {outstanding|remaining}, residual, left to pay, still to pay,
    total {amount|payment|} {now|} {due|outstanding|owed|owing}, total amount you owe,
    {amount|total} {unpaid|open|left}, due balance`);
export const debtLabels = phrases(`{remaining|outstanding} balance, outstanding`);
export const amountDueLabels = phrases(`
    {amount|payment|sum|premium|rent|total} {now|} {due|payable|owed|owing|to pay|to be paid}, amt due, due amount,
    please pay, pay this amount, you owe, to pay, due now,
    {payment|debit|autopay|renewal|instalment|installment|draft|withdrawal} amount,
    amount to be {debited|collected|charged|withdrawn|drafted}, net payable, monthly payment,
    amount you {owe|need to pay}, {what|how much} you {owe|need to pay}, you {need to|must|will} pay, you'll pay,
    {patient|your} responsibility, {we|we'll|we will} {collect|take}, amount to {collect|debit}, next payment,
    {regular|scheduled|current} payment, to be paid`);
export const statementLabels = phrases(`{new|statement} balance, new balance total`);
export const minimums = phrases(`minimum, min`);
export const billTotalLabels = phrases(`
    {invoice|bill|statement|billing} {total|amount|value}, {invoice|bill} balance,
    total {invoice|bill|billed|charges|invoiced} {amount|value|}, total for this {invoice|bill},
    amount {billed|invoiced}, {billed|invoiced} amount, {your|this month's} {latest|new|monthly|} bill,
    renewal {price|premium}, billing amount, {tax|vat} {invoice|bill}, {council|property|road|vehicle} tax`);
export const totalLabels = phrases(`
    {grand|gross|} total, total {amount|cost|price|gross|premium}, {account|current|total|} balance,
    total after {tax|vat|discount|discounts}, gross amount, in {all|total}, altogether`);
export const amountLabels = phrases(`
    amount, monthly {premium|rent|charge}, price, cost, how much, premium, rent, fee, charges, {current|new} charges,
    payment, instalment, installment, tuition, dues`);
export const arrearsLabels = phrases(`
    {overdue|past due|past-due} {amount|balance}, amount {overdue|past due}, arrears, past due, past-due, overdue`);
export const amountPaidLabels = phrases(`
    {amount|total} {paid|received|charged}, paid amount, paid to date, paid,
    {payments|payment|deposit} {received|made|applied}, less {payments|deposit}, payments,
    {deposit|already|previously} paid, deposit`);
export const otherAmounts = phrases(`
    minimum, min, previous, prior, last, opening, original, late, penalty, interest, sub, subtotal, net, excl,
    excluding, ex, before {tax|vat}, tax amount, {total|of} {tax|vat|gst}, discount, save, saving, savings, saved,
    credit limit, available, reward*, cashback, bonus, refund*, brought forward, average, estimated annual, up to,
    at least, as low as, over, more than, or more,
    {reconnection|returned|convenience|processing|service|admin} {fee|charge}, shipping, next month, million, billion,
    vat, tax, taxes, gst, hst, after {due|the due|this|that}, {due|pay|paid|payable|amount|total} after, each,
    {higher|lower|more|less} than, higher, lower, increase, {up|down|increase|increases|rise|rises|decrease} by, off,
    untaxed, taxable, limit, fine, surcharge, {administration|cancellation|transaction} fee, {get|earn|win} a,
    starting {at|from}, capital, year to date, if {paid|received|postmarked} after, to {employee|you}, principal,
    escrow, insured, assured, deductible, excess, covered, {finance|service|late} charge, {credit|cash} line,
    written off, points, estimated {cost|value|saving}, promo*, {credit|wallet|gift card|prepaid} balance, budget,
    avoid, cgst, sgst, igst, payoff, {loan|coverage|financed|purchase|reward|settlement} {amount|balance|figure},
    {amount|sum} financed, unit {price|cost}, per unit, {line|item|items} {total|price|amount|subtotal},
    amount enclosed, suggested, spent, earned, {amounts|balances|bills|orders|payments} {above|below|under},
    exceeding`);
export const dueDateLabels = phrases(`
    {payment|invoice|bill|} due date, date due, due, due {on|by}, {pay|payable|paid} {by|before|on or before},
    pay by date, payment {deadline|required by}, last {day|date} {to pay|for payment|of payment},
    {payment|invoice|bill|balance} due {on|by|}, {be|is not|isn't|not} {settled|received|made|paid} by, when, deadline,
    {settle|settled} {by|before}, {pay|paid|settled|payable|payment} no later than, {will be|is} due, payment's due,
    {payment|funds} {must|should} {reach us|arrive|be received|clear} by, {to be|must be} {paid|received} {on|by},
    mature*, {pay|due} until, {pay|settle} {this|it|this amount|this bill} {by|before}`);
export const vagueDueDateLabels = phrases(`deadline, when`);
export const collectionDateLabels = phrases(`
    {collection|debit|draft|withdrawal|autopay|auto pay|auto-pay|renewal|charge} date,
    {scheduled|automatic} payment date, {auto pay|autopay|payment} {is|} scheduled, renews,
    trial {ends|will end|expires}, {next billing|direct debit|deduction|auto-debit|processing} date,
    {collected|debited|taken|charged|withdrawn|drafted} on, scheduled {for|date}, deduction, {try|retry|attempt} again,
    retry, next attempt`);
export const paymentDateLabels = phrases(`{payment|next payment} date, next {payment|billing date}, payment`);
export const issueDateLabels = phrases(`
    {invoice|bill|statement|issue|billing|document} date, date {of issue|issued|of invoice}, issued {on|}, dated,
    date`);
export const renewals = phrases(`renew*, auto-renew*, trial, upcoming, next {billing|payment|charge}`);
export const otherDays = phrases(`
    previous, last, prior, original, originally, following, next {bill|invoice|statement}, dated, issued, generated,
    created, sent, raised, invoiced, billed, placed, posted, received, made, period, ending, ended, since, as of, as at,
    expires, expire, expiry, valid, {suspended|disconnected|cancelled|canceled|terminated}, cancel, read, reading,
    {order|ship|delivery|service|start|end|transaction|closing|purchase|supply|sale} date, effective, closes, dividend,
    interest, cancellation, cancelation, cancellations, refundable`);
export const dayLeads = phrases(`on, by, before, until, for, around, about, after, than, due, is, from, renews, renew`);
export const deadlines = phrases(`by, before, no later than`);
export const termLeads = phrases(`
    within, within the next, net, in, terms, terms:, due, term, term:, of payment, of payment:`);
export const termUnits = phrases(`{calendar|} days, day`);
export const weeks = phrases(`week, weeks`);
export const termTrails = phrases(`net, {from|after|of} {the|} {invoice|date of invoice}`);
export const termCounts = phrases(`
    one=1, two=2, three=3, four=4, five=5, seven=7, ten=10, fourteen=14, fifteen=15, thirty=30, sixty=60`);
export const atOnce = phrases(`
    {due|payable|payment|terms|terms:} {on|upon} receipt, {due|payable} immediately, immediate payment`);
export const discounts = phrases(`discount, early payment, prompt payment`);
export const demands = phrases(`
    {is|are|was|were|be|now|falls|fall|becomes|became|payment|balance|amount|invoice|bill} {now|still|} due,
    due {on|by|date|in|today|tomorrow|upon}, overdue, past due, past-due, unpaid, payable,
    please {pay|remit|settle|transfer}, {make|arrange|send|submit|complete} {a|the|your|} payment,
    pay {by|before|within|it by|online|now|invoice|bill|the|your|this}, {need|needs|have|has} to {pay|be paid},
    {must|should|to} be paid, you owe, terms: net, {receive|expect} {your|} payment,
    {requested|requests|requesting} {a|} payment, kindly {pay|remit|settle|transfer},
    {grateful|appreciate} {if|payment|your}, {request|ask} {that you|you to|payment}, awaiting payment,
    {remains|still} {open|unpaid|owing}, payment's due, {time|forget|remember} to pay, payment term, terms of payment,
    payment:, {is|are|still|remains|now|amount|balance|total} outstanding,
    outstanding {amount|balance|invoice|invoices|payment|bill|sum|charges|fees|on},
    payment {terms|deadline|is required|is expected|must|should},
    {it|this|payment|money} {must|should|needs to|} {reach|reaches} us, left to pay`);
export const collections = phrases(`
    {will|shall|to|*'ll} {*|} be {automatically|}
    {collected|debited|charged|taken|withdrawn|drafted|deducted|billed|auto-debited|auto-charged},
    {will|*'ll|going to} {automatically|attempt to|} {collect|debit|charge|withdraw|deduct|draft|bill},
    {we will|we'll} take, will {leave|come out of} your, {will|to} {automatically|} {renew|auto-renew},
    {automatically|} renews, will be {automatically|} renewed, payment {is|has been} scheduled,
    scheduled {payment|for payment|to be paid|to be processed}, automatic payment {of|is|will|for},
    {autopay|auto pay|auto-pay} {payment|is scheduled|is on|will}, you're {enrolled in|on} {autopay|auto pay},
    you are enrolled in {autopay|auto pay}, {your|method|method:} direct debit,
    {you pay|paying|collected} by direct debit, will be paid automatically,
    will be {charging|collecting|debiting|taking}, {is|are} due to be {collected|taken|debited|charged},
    {*'ll|will} be {paid|processed|claimed|requested} {from|automatically}, debit order, deduction on`);
export const enrolments = phrases(`set up {a|your|autopay|direct}, sign up, enroll, enrol, switch to, turn on`);
export const paying = phrases(`
    pay, pays, paying, payment, settle, settled, charge, charging, bill you, debit, collect`);
export const referenceLabels = phrases(`
    {invoice|bill|statement|document} {number|no|nr|num|id|ref|reference|#}, invoice#, invoice`);
export const accountLabels = phrases(`
    {account|acct|customer|client|policy|contract|member|membership|loan} {number|no|id|ref|reference|#},
    {account|card} ending {in|with|}, account,
    {licence|license|subscriber|guarantor|patient|student|tenant|billing account} {number|no|id|#},
    {loan|policy} {number|} ending {in|with|}`);
export const payeeLeads = phrases(`from`);
export const payersAccountLeads = phrases(`
    from, using, {paid|made} {with|by}, charge, {charged|billed} to, bank, checking, chequing, savings, debit, method`);
