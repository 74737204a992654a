/** The delivery steps, in order. */
import type { FollowUpStep, SortingStep } from '@/messages/arrival';

export const SORTING_STEPS: SortingStep[] = [];

export const FOLLOW_UP_STEPS: FollowUpStep[] = [];
