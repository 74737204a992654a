import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { dayOf, formatDay, formatTime } from '@/services/formatting';
import { Button } from './Button';
import type { DateTimeInputProps } from './dateTimeInputProps';

export function DateTimeInput({ label, value, onChange, mode = 'datetime' }: DateTimeInputProps): ReactNode {
    const { colors, scheme } = usePalette();
    const onValueChange = (_event: unknown, chosen: Date): void => onChange(chosen);
    if (Platform.OS === 'ios') {
        return (
            <View className="min-h-11 flex-row items-center">
                <DateTimePicker
                    accessibilityLabel={label}
                    display="compact"
                    accentColor={colors.accent}
                    themeVariant={scheme}
                    {...{ mode, value, onValueChange }}
                />
            </View>
        );
    }

    // Android asks for the day and the time in two dialogs.
    const partButton = (part: 'date' | 'time', text: string): ReactNode => (
        <Button
            className="flex-1"
            icon={part === 'date' ? 'calendar-outline' : 'time-outline'}
            label={text}
            accessibilityLabel={`${text}, ${label}`}
            onPress={() => DateTimePickerAndroid.open({ mode: part, value, onValueChange })}
        />
    );
    return (
        <View className="flex-row gap-2">
            {partButton('date', formatDay(dayOf(value)))}
            {mode === 'datetime' && partButton('time', formatTime(value))}
        </View>
    );
}
