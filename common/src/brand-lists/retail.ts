import type { BrandRow } from './row';

export const SHOPS: BrandRow[] = [
    {
        name: 'Amazon',
        ordinary: true,
        aliases: ['Amazon Prime', 'Amazon Web Services'],
        domains: `amazon.com amazon.co.uk amazon.de amazon.fr amazon.it amazon.es amazon.nl amazon.se amazon.pl
            amazon.ie amazon.ca amazon.in amazon.sg amazon.ae amazon.sa amazon.eg amazon.co.jp amazon.com.au
            amazon.com.be amazon.com.br amazon.com.mx amazon.com.tr amazonaws.com aws.com primevideo.com`,
    },
    {
        name: 'eBay',
        domains: `ebay.com ebay.co.uk ebay.de ebay.fr ebay.it ebay.es ebay.nl ebay.ie ebay.at ebay.ch ebay.pl
            ebay.ca ebay.com.au`,
    },
    { name: 'Walmart', domains: 'walmart.com walmart.ca walmart.com.mx' },
    { name: 'Target', ordinary: true, domains: 'target.com target.com.au' },
    { name: 'Costco', domains: 'costco.com costco.ca costco.co.uk costco.com.au' },
    { name: 'Best Buy', domains: 'bestbuy.com bestbuy.ca' },
    { name: 'Home Depot', domains: 'homedepot.com homedepot.ca' },
    { name: "Lowe's", ordinary: true, domains: 'lowes.com' },
    { name: 'Walgreens', domains: 'walgreens.com' },
    { name: 'Etsy', domains: 'etsy.com' },
    { name: 'Shopify', domains: 'shopify.com shopifyemail.com' },
    { name: 'AliExpress', domains: 'aliexpress.com' },
    { name: 'Alibaba', domains: 'alibaba.com alibaba-inc.com' },
    { name: 'Temu', domains: 'temu.com temuemail.com' },
    { name: 'Shein', ordinary: true, domains: 'shein.com sheinemail.com' },
    { name: 'IKEA', domains: 'ikea.com ikea.de ikea.co.uk ikea.fr' },
    { name: 'Tesco', domains: 'tesco.com tesco.co.uk tesco.ie tescobank.com tescomobile.com' },
    { name: "Sainsbury's", domains: 'sainsburys.co.uk sainsburysbank.co.uk' },
    { name: 'Asda', domains: 'asda.com asda.co.uk' },
    { name: 'Argos', ordinary: true, domains: 'argos.co.uk' },
    { name: 'Currys', domains: 'currys.co.uk' },
    {
        name: 'Lidl',
        domains: 'lidl.com lidl.de lidl.co.uk lidl.fr lidl.es lidl.it lidl.nl lidl.pl lidl.ie lidlplus.com',
    },
    {
        name: 'Carrefour',
        domains: 'carrefour.com carrefour.fr carrefour.es carrefour.it carrefour.be carrefour.com.br',
    },
    {
        name: 'Zalando',
        domains: `zalando.com zalando.de zalando.co.uk zalando.fr zalando.it zalando.es zalando.nl zalando.be
            zalando.pl zalando.se zalando.ch zalando.at`,
    },
    { name: 'MediaMarkt', domains: 'mediamarkt.de mediamarkt.nl mediamarkt.es mediamarkt.at mediamarkt.pl' },
    { name: 'Vinted', domains: 'vinted.com vinted.co.uk vinted.fr vinted.de vinted.es vinted.it vinted.nl vinted.pl' },
    { name: 'Leboncoin', domains: 'leboncoin.fr' },
    { name: 'Allegro', ordinary: true, domains: 'allegro.pl allegromail.pl' },
    {
        name: 'Mercado Libre',
        aliases: ['Mercado Livre'],
        domains: 'mercadolibre.com mercadolibre.com.ar mercadolibre.com.mx mercadolivre.com mercadolivre.com.br',
    },
    { name: 'Rakuten', domains: 'rakuten.com rakuten.co.jp rakuten-card.co.jp rakuten-bank.co.jp' },
    { name: 'Mercari', domains: 'mercari.com mercari.jp' },
    { name: 'Flipkart', domains: 'flipkart.com' },
    { name: 'Shopee', domains: 'shopee.com shopee.sg shopee.ph shopee.co.id shopee.com.my shopee.com.br' },
];

export const PHONE_COMPANIES: BrandRow[] = [
    { name: 'AT&T', domains: 'att.com att-mail.com', openDomains: 'att.net' },
    { name: 'Verizon', domains: 'verizon.com verizonwireless.com vzw.com', openDomains: 'verizon.net' },
    { name: 'T-Mobile', domains: 't-mobile.com t-mobile.pl t-mobile.cz' },
    { name: 'Xfinity', aliases: ['Comcast'], domains: 'xfinity.com comcast.com', openDomains: 'comcast.net' },
    {
        name: 'Vodafone',
        domains: `vodafone.com vodafone.co.uk vodafone.de vodafone.it vodafone.es vodafone.ie vodafone.nl
            vodafone.pt vodafone.com.au`,
    },
    {
        name: 'Virgin Media',
        domains: 'virginmedia.co.uk virginmediao2.co.uk virginmedia.ie',
        openDomains: 'virginmedia.com',
    },
    {
        name: 'Telekom',
        ordinary: true,
        aliases: ['Deutsche Telekom'],
        domains: 'telekom.de telekom.com telekom.hu telekom.sk',
        openDomains: 't-online.de',
    },
    { name: 'Orange', ordinary: true, domains: 'orange.com orange.es orange.be orange.pl', openDomains: 'orange.fr' },
    { name: 'Swisscom', domains: 'swisscom.com swisscom.ch', openDomains: 'bluewin.ch' },
    { name: 'Movistar', domains: 'movistar.es movistar.com telefonica.com' },
    { name: 'Telstra', domains: 'telstra.com.au', openDomains: 'telstra.com bigpond.com' },
];
