export const search = {
    field: 'Search mail',
    prompt: 'Search by sender, subject or words',
    noResults: 'Nothing matches',
} as const;
