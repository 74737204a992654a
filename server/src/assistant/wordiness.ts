/** Long ways of saying something short. Each pair must read right wherever its phrase can stand. */
import type { Correction } from '@pfmail/common/assistant';

const SHORTER: Record<string, string> = {
    'a large number of': 'many',
    'absolutely essential': 'essential',
    'advance planning': 'planning',
    'are of the opinion that': 'think that',
    'am of the opinion that': 'think that',
    'at a later date': 'later',
    'at the present time': 'now',
    'at this moment in time': 'now',
    'at this point in time': 'now',
    'basic fundamentals': 'basics',
    'despite the fact that': 'although',
    'due to the fact that': 'because',
    'during the course of': 'during',
    'each and every': 'every',
    'first and foremost': 'first',
    'for the reason that': 'because',
    'give consideration to': 'consider',
    'has the ability to': 'can',
    'in a timely manner': 'promptly',
    'in close proximity to': 'near',
    'in light of the fact that': 'because',
    'in order to': 'to',
    'in spite of the fact that': 'although',
    'in the event that': 'if',
    'in the near future': 'soon',
    'in the vicinity of': 'near',
    'in view of the fact that': 'because',
    'on a daily basis': 'daily',
    'on a monthly basis': 'monthly',
    'on a regular basis': 'regularly',
    'on a weekly basis': 'weekly',
    'owing to the fact that': 'because',
    'past history': 'history',
    'please do not hesitate to': 'please',
    'prior to': 'before',
    'revert back': 'revert',
    'subsequent to': 'after',
    'until such time as': 'until',
    'with regard to': 'about',
    'with the exception of': 'except for',
};

const WORDY_PHRASE = new RegExp(`(?<![\\p{L}-])(${Object.keys(SHORTER).join('|')})(?![\\p{L}-])`, 'giu');

export function wordinessCorrections(text: string): Correction[] {
    return [...text.matchAll(WORDY_PHRASE)].flatMap(({ 0: original, index: start }) => {
        const shorter = SHORTER[original.toLowerCase()];
        if (!shorter) return [];
        const replacement = /^[A-Z]/.test(original) ? shorter.charAt(0).toUpperCase() + shorter.slice(1) : shorter;
        return { range: { start, end: start + original.length }, original, replacement, kind: 'wordiness' };
    });
}
