export const mail = {
    tabs: { inbox: 'Inbox', search: 'Search', folders: 'Folders', settings: 'Settings' },
    lists: {
        inbox: 'Inbox',
        snoozed: 'Snoozed',
        draft: 'Drafts',
        scheduled: 'Scheduled',
        sent: 'Sent',
        archived: 'Archive',
        junk: 'Junk',
        trash: 'Trash',
    },
} as const;
