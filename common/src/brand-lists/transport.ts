import type { BrandRow } from './row';

export const CARRIERS: BrandRow[] = [
    {
        name: 'DHL',
        aliases: ['DHL Express'],
        domains: `dhl.com dhl.de dhl.co.uk dhl.nl dhl.fr dhl.pl dhlparcel.nl dhlparcel.co.uk dhlecommerce.nl
            dhlecommerce.co.uk dpdhl.com`,
    },
    { name: 'FedEx', domains: 'fedex.com' },
    { name: 'UPS', ordinary: true, aliases: ['United Parcel Service'], domains: 'ups.com upsemail.com' },
    { name: 'USPS', aliases: ['United States Postal Service', 'US Postal Service'], domains: 'usps.com usps.gov' },
    { name: 'Royal Mail', domains: 'royalmail.com royalmail.co.uk' },
    { name: 'Parcelforce', domains: 'parcelforce.com parcelforce.co.uk' },
    { name: 'Evri', domains: 'evri.com' },
    { name: 'Yodel', ordinary: true, domains: 'yodel.co.uk' },
    {
        name: 'DPD',
        domains: 'dpd.com dpd.co.uk dpdlocal.co.uk dpd.de dpd.fr dpd.nl dpd.be dpd.ie dpd.at dpd.ch dpd.com.pl',
    },
    {
        name: 'GLS',
        domains: `gls-group.com gls-group.eu gls-pakete.de gls-germany.com gls-france.com gls-italy.com
            gls-spain.es gls-netherlands.com gls.de`,
    },
    { name: 'InPost', domains: 'inpost.pl inpost.eu inpost.co.uk inpost.it inpost.es paczkomaty.pl' },
    { name: 'Deutsche Post', domains: 'deutschepost.de deutschepost.com' },
    {
        name: 'La Poste',
        aliases: ['Colissimo'],
        domains: 'laposte.fr laposte.info colissimo.fr notif-colissimo-laposte.info',
        openDomains: 'laposte.net',
    },
    { name: 'Chronopost', domains: 'chronopost.fr' },
    { name: 'Mondial Relay', domains: 'mondialrelay.fr mondialrelay.com mondialrelay.be' },
    { name: 'PostNL', domains: 'postnl.nl postnl.be' },
    { name: 'bpost', domains: 'bpost.be' },
    { name: 'Correos', ordinary: true, domains: 'correos.es correos.com correosexpress.com correos.cl' },
    { name: 'Poste Italiane', aliases: ['Postepay'], domains: 'poste.it posteitaliane.it' },
    { name: 'Swiss Post', domains: 'post.ch swisspost.ch' },
    { name: 'PostNord', domains: 'postnord.com postnord.se postnord.dk postnord.no postnord.fi' },
    { name: 'Poczta Polska', domains: 'poczta-polska.pl' },
    { name: 'An Post', ordinary: true, domains: 'anpost.com anpost.ie' },
    {
        name: 'Canada Post',
        aliases: ['Postes Canada'],
        domains: 'canadapost.ca canadapost-postescanada.ca postescanada.ca',
    },
    { name: 'Purolator', domains: 'purolator.com' },
    { name: 'Australia Post', aliases: ['AusPost'], domains: 'auspost.com.au' },
    { name: 'NZ Post', domains: 'nzpost.co.nz' },
    { name: 'Japan Post', domains: 'japanpost.jp' },
    { name: 'India Post', domains: 'indiapost.gov.in' },
    { name: 'SingPost', domains: 'singpost.com' },
    { name: 'Correios', ordinary: true, domains: 'correios.com.br' },
    { name: 'Aramex', domains: 'aramex.com aramex.com.au aramex.co.nz' },
];

export const TRAVEL_COMPANIES: BrandRow[] = [
    { name: 'Booking.com', ordinary: true, domains: 'booking.com' },
    { name: 'Airbnb', domains: 'airbnb.com airbnb.co.uk airbnb.de airbnb.fr' },
    { name: 'Expedia', domains: 'expedia.com expediamail.com expedia.co.uk expedia.de expedia.fr expedia.ca' },
    { name: 'Uber', ordinary: true, aliases: ['Uber Eats'], domains: 'uber.com' },
    { name: 'Ryanair', domains: 'ryanair.com ryanairemail.com' },
    { name: 'easyJet', domains: 'easyjet.com' },
    { name: 'British Airways', domains: 'ba.com britishairways.com' },
    { name: 'Lufthansa', domains: 'lufthansa.com lufthansa-group.com dlh.de' },
    { name: 'Air France', domains: 'airfrance.com airfrance.fr airfrance-klm.com service-airfrance.com' },
    { name: 'American Airlines', domains: 'aa.com' },
    { name: 'Delta Air Lines', domains: 'delta.com' },
    { name: 'United Airlines', domains: 'united.com' },
    { name: 'Qantas', domains: 'qantas.com qantas.com.au' },
];
