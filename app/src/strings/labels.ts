export const labels = {
    title: 'Labels',
    new: 'New label',
    edit: 'Rename or recolour',
    editTitle: 'Edit label',
    colour: 'Colour',
    colours: { violet: 'Violet', blue: 'Blue', green: 'Green', amber: 'Amber', red: 'Red', grey: 'Grey' },
    deleteTitle: 'Delete the label “{{name}}”?',
    deleteDetail: 'Its mail is kept, and stays where it is.',
    added: 'Labelled {{name}}',
    removed: 'Label {{name}} removed',
} as const;
