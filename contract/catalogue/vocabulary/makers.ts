import type { CategoryId } from '../table';

/** Brands read from titles, beyond the leading ones that the catalogue table offers as filters. */
export const MORE_BRANDS: Record<CategoryId, string> = {
  fashion: `Louis Vuitton, Ralph Lauren, Tommy Hilfiger, Calvin Klein, Hugo Boss, Versace, Burberry, Fendi, Prada, Balenciaga, Puma,
    Dolce & Gabbana, Hermès, Mango, Rolex, Casio, Michael Kors, Dior, Chanel, Armani, Under Armour, Diesel, Ray-Ban`,
  wax: 'Getzner, Chiganvy, Da Viva',
  shoes: `Reebok, Vans, Asics, Fila, Skechers, Crocs, Sebago, Berluti, Louboutin, Weston, Birkenstock, Dr. Martens, Balenciaga,
    Alexander McQueen, Louis Vuitton, Gucci, Prada, Fendi, Hermès, Zara, Lacoste, Dior`,
  phones: `Google, Honor, Realme, Vivo, OnePlus, Motorola, Sony, LG, ZTE, HTC, Wiko, Alcatel, Oukitel, Ulefone, Cubot, Gionee, Blackview,
    Doogee, Umidigi, BlackBerry, Oraimo, Villaon, Crosscall, Bontel, Oscal, Meizu, Anker`,
  computers: `Microsoft, MSI, Fujitsu, Canon, Epson, Brother, Logitech, SanDisk, Seagate, Kingston, Lexar, Crucial, Western Digital, TP-Link,
    D-Link, Tenda, Kaspersky, Nvidia, Samsung, Huawei, LG, Razer, Mikrotik, Ubiquiti, Cisco, Netgear, Transcend, Imation, Baseus, Ugreen,
    APC, Kyocera, Ricoh, Xerox`,
  perfume: `Guerlain, Givenchy, Hugo Boss, Versace, Tom Ford, Creed, Azzaro, Jean Paul Gaultier, Carolina Herrera, Calvin Klein, Nina Ricci,
    Dolce & Gabbana, Hermès, Gucci, Burberry, Armaf, Rasasi, Fragrance World, Maison Alhambra, Victoria's Secret, Gandour, Nivea, Rexona`,
  home: `Haier, Beko, Midea, Sharp, Sony, Panasonic, Bosch, Whirlpool, Moulinex, Tefal, Kenwood, Nasco, Astech, Roch, Westpoint, Bruhm, Ikea,
    JBL, Singer, Geepas, Solstar, Smart Technology, Ilux, Ingco, Daewoo, Silver Crest, Sun King, Deska, Elactron, Finix, Enduro,
    Westpool, Technolux, Electrolux, Siemens, Candy, Indesit, Ariston, Gree, Daikin, Evvoli, Nikai, Saachi, Decakila, Sokany, Taurus,
    Startech, Super General, Skyworth, Toshiba, Honda, Yamaha, Richbond`,
};

/** How buyers and sellers both misspell a brand. Each finds the other. */
export const BRAND_SPELLINGS: Record<string, string> = {
  Adidas: 'addidas, adiddas',
  Nike: 'nyke, naike',
  Lacoste: 'lacost',
  Gucci: 'guchi, guci',
  'Louis Vuitton': 'louis vuiton, louis viton, lv',
  'Yves Saint Laurent': 'ysl, saint laurent',
  Timberland: 'timberlande, timbaland',
  Vlisco: 'vlisko, visco',
  Woodin: 'woodine, wodin',
  Hitarget: 'hi target, itarget',
  Tecno: 'techno, tekno',
  Itel: 'itell',
  Samsung: 'samsoung, sumsung, samsum, samsong',
  Infinix: 'infinx, infinex',
  Xiaomi: 'xiomi, xioami, xaomi',
  Huawei: 'huawai, hauwei, huwei, huawey',
  Lenovo: 'lenevo, lonovo',
  Toshiba: 'tochiba',
  Hisense: 'hisens, hissense',
  Philips: 'phillips',
  Lattafa: 'latafa, lataffa',
  Chanel: 'channel',
};

/** The same for product lines and goods. */
export const OTHER_SPELLINGS: Record<string, string> = {
  iphone: 'ifone, i phone, aifone, iphon, ayfone',
  galaxy: 'galaxie, galaxi',
  pavilion: 'pavillon',
  fourreau: 'foureau',
  barrette: 'barette',
  rallonge: 'ralonge',
  culotte: 'culote',
};

/** A maker's phones are all of this line, so titles often leave it out. */
export const PHONE_LINES: Record<string, string> = { Samsung: 'Galaxy' };

type ProductLines = readonly [category: CategoryId, kind: string, brand: string, names: string];

/** Names that tell the kind and the brand even when a title gives neither. "#" stands for any number. */
export const PRODUCT_LINES: readonly ProductLines[] = [
  ['phones', 'smartphone', 'Apple', 'iphone|# pro max|# promax'],
  ['phones', 'tablet', 'Apple', 'ipad'],
  ['phones', 'smartwatch', 'Apple', 'apple watch'],
  ['phones', 'earphones', 'Apple', 'airpods|air pods'],
  ['phones', 'earphones', 'Samsung', 'galaxy buds'],
  ['phones', 'basic_phone', 'Nokia', 'nokia 105, nokia 106, nokia 110, nokia 3310, nokia 5310'],
  ['phones', 'smartphone', 'Samsung', 'galaxy|s # ultra, z fold|fold #, z flip|flip #'],
  ['phones', 'tablet', 'Samsung', 'galaxy tab'],
  ['phones', 'smartwatch', 'Samsung', 'galaxy watch'],
  ['phones', 'smartphone', 'Tecno', 'camon, spark #, spark go, pop #, pova, pouvoir #, phantom'],
  ['phones', 'smartphone', 'Infinix', 'hot #, zero #, smart 5, smart 6, smart 7, smart 8, smart 9'],
  ['phones', 'smartphone', 'Xiaomi', 'redmi, poco, pocophone'],
  ['phones', 'smartphone', 'Google', 'pixel #, pixel fold'],
  ['phones', 'smartphone', 'Huawei', 'nova #, p smart, mate #'],
  ['phones', 'smartphone', 'Oppo', 'reno'],
  ['phones', 'smartphone', 'Sony', 'xperia'],
  ['computers', 'laptop', 'Apple', 'macbook|mac book'],
  ['computers', 'desktop', 'Apple', 'imac, mac mini, mac studio, mac pro'],
  ['computers', 'laptop', 'HP', 'elitebook|elite book, probook|pro book, zbook, pavilion, omen, victus, spectre, envy'],
  ['computers', 'desktop', 'HP', 'elitedesk, prodesk, eliteone, proone'],
  ['computers', 'printer', 'HP', 'laserjet, deskjet, officejet, smart tank'],
  ['computers', 'laptop', 'Dell', 'latitude, inspiron, vostro, xps, alienware'],
  ['computers', 'desktop', 'Dell', 'optiplex'],
  ['computers', 'laptop', 'Lenovo', 'thinkpad|think pad, ideapad, thinkbook, legion'],
  ['computers', 'desktop', 'Lenovo', 'thinkcentre'],
  ['computers', 'laptop', 'Asus', 'zenbook, vivobook'],
  ['computers', 'laptop', 'Acer', 'aspire, travelmate, predator, nitro #'],
  ['computers', 'laptop', 'Microsoft', 'surface pro, surface laptop, surface book, surface go'],
  ['computers', 'laptop', 'Huawei', 'matebook'],
  ['computers', 'printer', 'Canon', 'pixma, sensys'],
  ['computers', 'printer', 'Epson', 'ecotank'],
  ['shoes', 'trainers', 'Nike', 'air force, air max, jordan, dunk, vapormax'],
  ['shoes', 'trainers', 'Adidas', 'stan smith, yeezy'],
  ['shoes', 'trainers', 'Converse', 'all star'],
  ['shoes', 'loafers', 'Clarks', 'wallabees|wallabies'],
  ['perfume', 'eau_de_parfum', 'Dior', "sauvage, j'adore"],
  ['perfume', 'eau_de_parfum', 'Paco Rabanne', 'invictus, one million, lady million'],
  ['perfume', 'eau_de_parfum', 'Lancôme', 'la vie est belle'],
  ['perfume', 'eau_de_parfum', 'Lattafa', 'khamrah, yara, asad'],
];
