/** The ground on which each tone of text keeps its contrast. */
export const TINTS = {
    accent: 'bg-accent-tint',
    warning: 'bg-warning-tint',
    success: 'bg-success-tint',
    error: 'bg-error-tint',
    quiet: 'bg-divider',
};

export type Tint = keyof typeof TINTS;
