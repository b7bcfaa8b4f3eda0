import type { CategoryId } from '../table';

/** Brands read from titles, beyond the leading ones that the catalogue table offers as filters. */
export const MORE_BRANDS: Record<CategoryId, string> = {
  fashion: `Louis Vuitton, Ralph Lauren, Tommy Hilfiger, Calvin Klein, Hugo Boss, Versace, Burberry, Fendi, Prada, Balenciaga, Puma,
    Dolce & Gabbana, Hermès, Mango, Rolex, Casio, Michael Kors, Dior, Chanel, Armani, Under Armour, Diesel, Ray-Ban`,
  wax: 'Getzner, Chiganvy, Da Viva',
  shoes: `Reebok, Vans, Asics, Fila, Skechers, Crocs, Sebago, Berluti, Louboutin, Weston, Birkenstock, Dr. Martens, Balenciaga,
    Alexander McQueen, Louis Vuitton, Gucci, Prada, Fendi, Hermès, Zara, Lacoste, Dior`,
  phones: `Google, Honor, Realme, Vivo, OnePlus, Motorola, Sony, LG, ZTE, HTC, Wiko, Alcatel, Oukitel, Ulefone, Cubot, Gionee, Blackview,
    Doogee, Umidigi, BlackBerry, Oraimo, Villaon`,
  computers: `Microsoft, MSI, Fujitsu, Canon, Epson, Brother, Logitech, SanDisk, Seagate, Kingston, Lexar, Crucial, Western Digital, TP-Link,
    D-Link, Tenda, Kaspersky, Nvidia, Samsung, Huawei`,
  perfume: `Guerlain, Givenchy, Hugo Boss, Versace, Tom Ford, Creed, Azzaro, Jean Paul Gaultier, Carolina Herrera, Calvin Klein, Nina Ricci,
    Dolce & Gabbana, Hermès, Gucci, Burberry, Armaf, Rasasi, Fragrance World, Maison Alhambra, Victoria's Secret, Gandour, Nivea, Rexona`,
  home: `Haier, Beko, Midea, Sharp, Sony, Panasonic, Bosch, Whirlpool, Moulinex, Tefal, Kenwood, Nasco, Astech, Roch, Westpoint, Bruhm, Ikea,
    JBL, Singer, Geepas, Solstar, Smart Technology, Ilux, Ingco, Daewoo, Silver Crest, Sun King`,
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

/** The same for product lines. */
export const LINE_SPELLINGS = ['iphone, ifone, i phone, aifone', 'galaxy, galaxie, galaxi'];

type ProductLines = readonly [category: CategoryId, kind: string, brand: string, names: string];

/** Names that tell the kind and the brand even when a title gives neither. "#" stands for any number. */
export const PRODUCT_LINES: readonly ProductLines[] = [
  ['phones', 'smartphone', 'Apple', 'iphone, ifone, # pro max, # promax'],
  ['phones', 'tablet', 'Apple', 'ipad'],
  ['phones', 'smartwatch', 'Apple', 'apple watch'],
  ['phones', 'accessory', 'Apple', 'airpods'],
  ['phones', 'smartphone', 'Samsung', 'galaxy, galaxie, galaxi, z fold, zfold, z flip, zflip, s # ultra'],
  ['phones', 'tablet', 'Samsung', 'galaxy tab'],
  ['phones', 'smartwatch', 'Samsung', 'galaxy watch'],
  ['phones', 'smartphone', 'Tecno', 'camon, spark #, spark go, pop #, pova, pouvoir #, phantom'],
  ['phones', 'smartphone', 'Infinix', 'hot #'],
  ['phones', 'smartphone', 'Xiaomi', 'redmi, poco, pocophone'],
  ['phones', 'smartphone', 'Google', 'pixel #, pixel fold'],
  ['phones', 'smartphone', 'Huawei', 'nova #, p smart, mate #'],
  ['phones', 'smartphone', 'Oppo', 'reno'],
  ['phones', 'smartphone', 'Sony', 'xperia'],
  ['computers', 'laptop', 'Apple', 'macbook, mac book'],
  ['computers', 'desktop', 'Apple', 'imac, mac mini, mac studio, mac pro'],
  ['computers', 'laptop', 'HP', 'elitebook, probook, zbook, pavilion, omen, victus, spectre, envy'],
  ['computers', 'desktop', 'HP', 'elitedesk, prodesk'],
  ['computers', 'printer', 'HP', 'laserjet, deskjet, officejet, smart tank'],
  ['computers', 'laptop', 'Dell', 'latitude, inspiron, vostro, xps, alienware'],
  ['computers', 'desktop', 'Dell', 'optiplex'],
  ['computers', 'laptop', 'Lenovo', 'thinkpad, ideapad, thinkbook, legion'],
  ['computers', 'desktop', 'Lenovo', 'thinkcentre'],
  ['computers', 'laptop', 'Asus', 'zenbook, vivobook'],
  ['computers', 'laptop', 'Acer', 'aspire, travelmate'],
  ['computers', 'laptop', 'Microsoft', 'surface pro, surface laptop, surface book, surface go'],
  ['computers', 'laptop', 'Huawei', 'matebook'],
  ['computers', 'printer', 'Canon', 'pixma, sensys'],
  ['computers', 'printer', 'Epson', 'ecotank'],
  ['shoes', 'trainers', 'Nike', 'air force, air max, jordan, dunk, vapormax'],
  ['shoes', 'trainers', 'Adidas', 'stan smith, yeezy'],
  ['shoes', 'trainers', 'Converse', 'all star'],
  ['shoes', 'loafers', 'Clarks', 'wallabees, wallabies'],
  ['perfume', 'eau_de_parfum', 'Dior', "sauvage, j'adore, jadore"],
  ['perfume', 'eau_de_parfum', 'Paco Rabanne', 'invictus, one million, lady million'],
  ['perfume', 'eau_de_parfum', 'Lancôme', 'la vie est belle'],
  ['perfume', 'eau_de_parfum', 'Lattafa', 'khamrah, yara, asad'],
];
