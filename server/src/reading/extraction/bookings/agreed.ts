/** The value that all mentions give. Where they disagree, none is shown. */
export function agreed<Value>(values: Value[]): Value | undefined {
    return values.every((value) => value === values[0]) ? values[0] : undefined;
}
