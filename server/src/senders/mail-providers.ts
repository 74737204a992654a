/** Services where anyone can get an address, by their domain's first label, as most have one in several countries. */
export const MAIL_PROVIDERS: ReadonlySet<string> = new Set(
    `126 163 alice aol att bellsouth bigpond bluewin bol btinternet charter comcast cox daum disroot duck earthlink
    fastmail foxmail free freenet gmail gmx googlemail hanmail hey hotmail hushmail icloud inbox interia kpnmail laposte
    libero live mac mail mailbox mailfence me msn naver ntlworld o2 onet orange outlook planet pm posteo proton
    protonmail qq rambler rediffmail rocketmail runbox sapo sbcglobal seznam sfr sina skynet startmail t-online talktalk
    telenet terra tiscali tuta tutamail tutanota uol verizon virgilio virginmedia wanadoo web wp xs4all yahoo yandex
    ymail ziggo zoho zohomail`.split(/\s+/),
);
