import type { BrandRow } from './row';

export const TAX_OFFICES: BrandRow[] = [
    { name: 'IRS', aliases: ['Internal Revenue Service'], domains: 'irs.gov govdelivery.com' },
    {
        name: 'HMRC',
        aliases: ['HM Revenue & Customs', 'HM Revenue and Customs'],
        domains: 'hmrc.gov.uk service.gov.uk',
    },
    { name: 'Canada Revenue Agency', aliases: ['Agence du revenu du Canada'], domains: 'cra-arc.gc.ca canada.ca' },
    { name: 'Australian Taxation Office', domains: 'ato.gov.au' },
    { name: 'Irish Revenue', aliases: ['Revenue Commissioners'], domains: 'revenue.ie ros.ie' },
    { name: 'DGFiP', aliases: ['impots.gouv'], domains: 'impots.gouv.fr finances.gouv.fr' },
    { name: 'ELSTER', ordinary: true, domains: 'elster.de' },
    { name: 'Bundeszentralamt für Steuern', domains: 'bzst.de bund.de' },
    { name: 'Belastingdienst', domains: 'belastingdienst.nl' },
    { name: 'Agencia Tributaria', domains: 'agenciatributaria.es agenciatributaria.gob.es aeat.es' },
    { name: 'Agenzia delle Entrate', aliases: ['Agenzia Entrate'], domains: 'agenziaentrate.it agenziaentrate.gov.it' },
    { name: 'Skatteverket', domains: 'skatteverket.se' },
    { name: 'Skatteetaten', domains: 'skatteetaten.no' },
    { name: 'Receita Federal', domains: 'rfb.gov.br fazenda.gov.br' },
];

export const PUBLIC_BODIES: BrandRow[] = [
    { name: 'Social Security Administration', domains: 'ssa.gov govdelivery.com' },
    { name: 'DVLA', domains: 'dvla.gov.uk service.gov.uk' },
    { name: 'TV Licensing', domains: 'tvlicensing.co.uk' },
    { name: 'myGov', domains: 'my.gov.au mygov.in' },
    { name: 'Centrelink', domains: 'servicesaustralia.gov.au centrelink.gov.au' },
    { name: 'Assurance Maladie', domains: 'ameli.fr assurance-maladie.fr' },
    { name: 'URSSAF', domains: 'urssaf.fr' },
    { name: 'DigiD', domains: 'digid.nl' },
];
