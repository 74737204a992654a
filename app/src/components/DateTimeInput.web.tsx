import type { ReactNode } from 'react';
import { usePalette } from '@/hooks/usePalette';
import { dayOf } from '@/services/formatting';
import type { DateTimeInputProps } from './dateTimeInputProps';

export function DateTimeInput({ label, value, onChange, mode = 'datetime' }: DateTimeInputProps): ReactNode {
    const { scheme } = usePalette();
    const time = value.toTimeString().slice(0, 5);
    const isDay = mode === 'date';
    return (
        <input
            aria-label={label}
            type={isDay ? 'date' : 'datetime-local'}
            // Uncontrolled, so that a half-typed date is not overwritten.
            defaultValue={isDay ? dayOf(value) : `${dayOf(value)}T${time}`}
            onChange={({ target }) => {
                const chosen = new Date(isDay ? `${target.value}T${time}` : target.value);
                if (!Number.isNaN(chosen.getTime())) onChange(chosen);
            }}
            className="min-h-[50px] w-full rounded-lg border border-outline bg-surface px-3 font-regular text-[16px] text-ink"
            style={{ colorScheme: scheme }}
        />
    );
}
