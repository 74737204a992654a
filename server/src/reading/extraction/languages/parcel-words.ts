import * as de from './de/parcels';
import * as en from './en/parcels';
import * as es from './es/parcels';
import * as fr from './fr/parcels';
import * as it from './it/parcels';
import type { Language } from './language';
import * as nl from './nl/parcels';
import * as pl from './pl/parcels';
import * as pt from './pt/parcels';

export interface ParcelWords {
    /** What is on its way. */
    things: string[];
    /** In a subject, these say that nothing is coming to the door. */
    otherTitles: string[];
    /** The same, even when they are on their way. */
    returns: string[];
    /** A sentence with these is an advert's promise. */
    offers: string[];
    /** A day in a sentence with these is for something else: a choice, a return, a sale, a help desk. */
    asides: string[];
    /** Travellers and money arrive too. */
    journeys: string[];

    /** The day follows these directly. */
    arrivalLabels: string[];
    /** The same, but trusted only at the start of a cell and when nothing surer is found. */
    vagueArrivalLabels: string[];
    /** A sentence with these says when it arrives. */
    arrivals: string[];
    /** A condition that a carrier expects to be met, so the day after it stands. */
    handovers: string[];
    /** Just before a label or a day, these make it another day than the arrival. */
    otherDays: string[];
    /** Headings of a list of parcels: those without a day, and an empty list. */
    undated: string[];
    noParcels: string[];
    slotLabels: string[];
    /** Stand before the latest time. */
    slotEndLeads: string[];

    shipped: string[];
    delayed: string[];
    outForDelivery: string[];
    delivered: string[];
    /** These say it only at the start of a subject, or before a day. */
    deliveredLabels: string[];
    /** After "delivered" or "arrived", these are only a stop on the way. */
    depots: string[];
    /** It is ready to be fetched: by the reader, if one of the places is named. */
    waiting: string[];
    pickupPlaces: string[];
    cancelled: string[];
    /** These say it only in a subject, or after a "was". */
    cancelledLabels: string[];
    /** A sentence with these cancels or holds ready only a part or something else, or does not do so yet. */
    caveats: string[];

    trackingLabels: string[];
    /** Trusted only before a long number, when nothing surer is found. */
    vagueTrackingLabels: string[];
    orderLabels: string[];
    /** In a carrier's notice, the shop's name follows these. */
    shopLabels: string[];
}

export const PARCEL_WORDS: Record<Language, ParcelWords> = { en, de, fr, es, it, nl, pt, pl };
