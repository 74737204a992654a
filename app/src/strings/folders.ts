export const folders = {
    title: 'Your folders',
    new: 'New folder',
    name: 'Name',
    nameTaken: 'That name is already in use.',
    options: 'Options for {{name}}',
    rename: 'Rename',
    renameTitle: 'Rename folder',
    deleteTitle: 'Delete the folder “{{name}}”?',
    deleteDetail: 'Its mail is kept, and moves to Archive.',
} as const;
