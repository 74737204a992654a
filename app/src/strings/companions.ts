export const companions = {
    addToCalendar: 'Add to calendar',
    add: 'Add',
    makeTask: 'Make task',
    taskMade: 'Task added to Notes',
    saveAttachments: 'Save attachments',
    saved_one: 'Attachment saved to Documents',
    saved_other: '{{count}} attachments saved to Documents',
} as const;
