import type { Plugin } from 'esbuild';

/** Bundles the airport table as data, in place of the module that cuts it from an 86 MB package. */
export const airportTable: Plugin = {
    name: 'airport-table',
    setup(build) {
        build.onLoad({ filter: /airports[\\/]airport-rows\.ts$/ }, async () => {
            const { AIRPORT_ROWS } = await import('../server/src/reading/extraction/airports/airport-rows');
            const credit = '/*! Airports from airport-data-js, by Aashish Vivekanand, under CC BY 4.0; cut down. */';
            const json = JSON.stringify(JSON.stringify(AIRPORT_ROWS));
            return { contents: `${credit}\nexport const AIRPORT_ROWS = JSON.parse(${json});` };
        });
    },
};
