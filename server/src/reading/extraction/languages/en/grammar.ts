import { phrases } from '../words';

export const links = phrases(`
    is, was, are, of, on, by, for, the, now, at, to, be, will be, has been, comes to, before, between, from, or, about,
    around, approximately, currently, still, later, sometime, no later than, this, this month, your, our, date, day,
    number, no, {order|package|parcel|shipment|item|items|delivery|bill|invoice|account}, in full, as follows, new,
    updated, changed, rescheduled, moved, set, scheduled, estimated, expected,
    {incl|inc|including|with} {vat|tax|taxes|gst}, end of day, due, supposed, meant, it's, approx, just, shortly,
    on or after, on or {just|shortly} after, on or before, only, expected to be, est`);
export const conditions = phrases(`
    if, unless, once, when, whenever, as soon as, in case, in the event, whether, should you, after your, until your,
    may have, might, until {it|the|this|payment}, say {your|you}, suppose, imagine, for example, say that, assuming,
    may {apply|incur|attract|be charged|be added}`);
export const negations = phrases(`
    not, no, never, yet to, unable, cannot, {haven|hasn|wasn|isn|didn|couldn|can|won|weren|don}'t, failed, unsuccessful,
    declined, nothing, unavailable`);
export const choices = phrases(`or, or on`);
export const futures = phrases(`be, being, get, gets`);
export const pasts = phrases(`was, were, {has|have} been`);
export const inclusions = phrases(`incl, inc, including, includes, inclusive, included`);
export const possessives = phrases(`your, you have a`);
export const addresses = phrases(`you, please, dear, hi, hello, kindly, we, pay {now|online|by|here|this|it}`);
export const enclosures = phrases(`attached, enclosed, attachment, attaching, is {now|} available, here is, here's`);
export const personal = phrases(`
    i'm, i've, i'll, i'd,
    i {have|am|sent|posted|mailed|shipped|ordered|bought|got|just|think|hope|will|was|put|had|can|need|want},
    my {order|parcel|package} {is|was|has}, {send|pay|owe|tell|give} me, my {*|} bill {is|was|came|has|for},
    {does|has|can} anyone, anyone {know|else}, i paid, owes me`);
export const pitches = phrases(`
    to be removed, remove in the subject, {with|word} remove, future mailings, {not|never} {spam|unsolicited},
    one time mailing, this is {an advertisement|a solicitation}, money{-| }back guarantee, risk{-| }free,
    no obligation, {you have|you've} {been selected|won|been chosen}, pre-approved,
    {call|order|act|register|reply} {now|today}!, act now, dear {friend|homeowner|beneficiary|winner}, next of kin,
    lottery, {clearance|release|insurance|activation} fee of, diplomat*, your full {name|names} and,
    strictly confidential and urgent, million {united states|us|u.s.} dollars,
    fill {out|in} {the|our|this} {quick|short|simple|order|} form, order form, bad credit, get out of debt,
    debt {consolidation|free}, no prescription, make money, work {from|at} home, absolutely free,
    click here to {claim|order}, marketing partners`);
export const pronouns = phrases(`
    it, they, that, that's, these, which, all, also, already, becomes, became, falls, fell, will`);
export const conjunctions = phrases(`and, but`);
