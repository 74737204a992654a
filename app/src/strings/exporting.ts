export const exporting = {
    title: 'Export',
    formats: { mbox: 'One mbox file', eml: 'A zip of .eml files' },
    footer: 'Every message, exactly as it arrived. A new export replaces the last one.',
    states: {
        queued: 'Waiting to start',
        running: 'Exporting',
        ready: 'Ready',
        failed: 'The export failed. Try again.',
    },
    messages_one: '{{count}} message',
    messages_other: '{{count}} messages',
    download: 'Download',
    copyLink: 'Copy the link',
    copied: 'Link copied',
    linkFooter: 'Anyone who has the link can download your mail. It ends after 24 hours.',
} as const;
