/** A brand as the lists write it, with domains set apart by white space. `Brand` says what each field means. */
export interface BrandRow {
    name: string;
    ordinary?: true;
    aliases?: string[];
    domains: string;
    openDomains?: string;
}
