export interface DateTimeInputProps {
    /** What a screen reader calls it. Wrap the input in a Field to show it. */
    label: string;
    value: Date;
    onChange: (value: Date) => void;
    mode?: 'datetime' | 'date';
}
