import type { BrandRow } from './row';

export const PAYMENT_SERVICES: BrandRow[] = [
    {
        name: 'PayPal',
        domains: `paypal.com paypal.co.uk paypal.de paypal.fr paypal.it paypal.es paypal.nl paypal.be paypal.ch
            paypal.at paypal.pl paypal.se paypal.ca paypal.com.au paypal.com.br paypal.com.mx paypal.me
            paypal-communication.com`,
    },
    { name: 'Visa', ordinary: true, domains: 'visa.com visa.co.uk' },
    { name: 'Mastercard', domains: 'mastercard.com' },
    { name: 'American Express', aliases: ['Amex'], domains: 'americanexpress.com aexp.com' },
    { name: 'Discover', ordinary: true, aliases: ['Discover Card'], domains: 'discover.com' },
    { name: 'Stripe', ordinary: true, domains: 'stripe.com' },
    { name: 'Venmo', domains: 'venmo.com' },
    { name: 'Zelle', ordinary: true, domains: 'zellepay.com zelle.com' },
    { name: 'Cash App', domains: 'cash.app square.com squareup.com' },
    { name: 'Wise', ordinary: true, aliases: ['TransferWise'], domains: 'wise.com transferwise.com' },
    { name: 'Western Union', domains: 'westernunion.com wu.com' },
    { name: 'MoneyGram', domains: 'moneygram.com' },
    { name: 'Klarna', domains: 'klarna.com klarna.de klarna.se klarna.co.uk' },
    { name: 'Interac', domains: 'interac.ca' },
    { name: 'Mercado Pago', domains: 'mercadopago.com mercadopago.com.br mercadopago.com.ar mercadopago.com.mx' },
    { name: 'Alipay', domains: 'alipay.com' },
    { name: 'Paytm', domains: 'paytm.com' },
    { name: 'Coinbase', domains: 'coinbase.com' },
    { name: 'Binance', domains: 'binance.com binance.us' },
    { name: 'Kraken', ordinary: true, domains: 'kraken.com' },
    { name: 'MetaMask', domains: 'metamask.io' },
    { name: 'Trezor', domains: 'trezor.io' },
    { name: 'Robinhood', ordinary: true, domains: 'robinhood.com' },
];
