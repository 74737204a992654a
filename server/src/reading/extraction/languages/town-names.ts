import { phrases } from './words';

/** A town as the bundled table spells it, then as its own people and our other languages do. */
export const TOWN_NAMES = phrases(`
    Amsterdam|Amesterdão, Antwerpen|Antwerp|Anvers|Amberes, Athens|Athen|Athènes|Atenas|Atene|Athene|Ateny,
    Bengaluru|Bangalore, Barcelona|Barcelone|Barcellona, Basel|Bâle|Basilea, Beijing|Peking|Pékin|Pechino|Pequim,
    Belgrade|Beograd|Belgrad|Belgrado, Berlin|Berlino|Berlijn|Berlim, Bern|Berne|Berna, Bolzano|Bozen,
    Brugge|Bruges, Brussels|Bruxelles|Brussel|Brüssel|Bruselas|Bruxelas|Bruksela, Bucharest|București|Bukarest|Bucarest,
    Budapest|Budapeszt|Boedapest|Budapeste, Cairo|Kairo|Le Caire|El Cairo, Cape Town|Kapstadt|Le Cap|Kaapstad,
    Cologne|Köln|Koeln|Keulen|Colonia|Kolonia, Düsseldorf|Duesseldorf, Edinburgh|Édimbourg|Edimburgo|Edynburg,
    Florence|Firenze|Florenz|Florencia, Frankfurt|Francfort|Fráncfort|Francoforte, Gdansk|Danzig,
    Geneva|Genève|Genf|Ginebra|Ginevra|Genebra|Genewa, Genoa|Genova|Genua|Gênes, Gent|Ghent|Gand,
    Göteborg|Gothenburg, Hamburg|Hambourg|Hamburgo|Amburgo, Hannover|Hanover|Hanovre, Helsinki|Helsingfors,
    Istanbul|Estambul|Istambul|Stambuł, Kyiv|Kiev|Kijów, København|Copenhagen|Kopenhagen|Copenhague|Köpenhamn|Kopenhaga,
    Kraków|Cracow|Krakau|Cracovie|Cracovia, Liege|Luik|Lüttich, Lisbon|Lisboa|Lissabon|Lisbonne|Lisbona|Lizbona,
    London|Londres|Londra|Londen|Londyn, Luxembourg|Luxemburg|Luxemburgo, Luzern|Lucerne, Lyon|Lione,
    Madrid|Madryt, Marrakesh|Marrakech, Marseille|Marsella|Marsiglia, Mexico City|Ciudad de México|Cidade do México,
    Milan|Milano|Mailand|Milaan|Milão|Mediolan, Moscow|Moskau|Moscou|Moscú|Mosca|Moskwa,
    Munich|München|Muenchen|Monaco di Baviera|Munique|Monachium, Naples|Napoli|Neapel|Nápoles|Napels|Neapol,
    New York|NYC|Nueva York|Nova York|Nova Iorque|Nowy Jork, Nice|Nizza|Niza|Nicea, Nürnberg|Nuremberg|Nuernberg,
    Paris|Parigi|Parijs|Paryż, Porto|Oporto, Prague|Praha|Prag|Praga|Praag, Rome|Roma|Rom|Rzym,
    Saint Gallen|St Gallen, Seville|Sevilla|Siviglia|Sevilha, Singapore|Singapur|Singapour,
    Stockholm|Estocolmo|Stoccolma|Sztokholm, Strasbourg|Straßburg, The Hague|Den Haag|La Haye, Tokyo|Tokio|Tóquio,
    Turin|Torino|Turijn, Venice|Venezia|Venedig|Venise|Venecia|Venetië|Veneza|Wenecja,
    Vienna|Wien|Vienne|Viena|Wenen|Wiedeń|Vídeň, Warsaw|Warszawa|Warschau|Varsovie|Varsovia|Varsavia,
    Washington D.C.|Washington, Wroclaw|Breslau, Zürich|Zuerich|Zurigo|Zurique|Zurych`);
