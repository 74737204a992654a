/** The delivery steps, in order. */
import { noteActionItems } from '@/action-items/intake';
import { noteBookings } from '@/bookings/intake';
import { trashBlocked } from '@/junk/blocked-senders';
import { sortJunk } from '@/junk/sorting';
import type { FollowUpStep, SortingStep } from '@/messages/arrival';
import { runFilters } from '@/organising/filtering';
import { noteBounce } from '@/outbound/failures';
import { forwardToOperator } from '@/outbound/forwarding';
import { queuePictures } from '@/pictures/fetching';
import { sendVacationReply } from '@/vacation/replying';

export const SORTING_STEPS: SortingStep[] = [trashBlocked, sortJunk, runFilters];

export const FOLLOW_UP_STEPS: FollowUpStep[] = [
    queuePictures,
    noteActionItems,
    noteBookings,
    noteBounce,
    forwardToOperator,
    sendVacationReply,
];
