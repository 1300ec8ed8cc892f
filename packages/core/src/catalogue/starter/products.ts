// Contains information from Open Beauty Facts (https://world.openbeautyfacts.org). This table is made
// available under the Open Database License 1.0 (https://opendatacommons.org/licenses/odbl/1-0/).

/** barcode|brand|name|category|ingredients */
export const PRODUCTS = `
0010181033056|Palmer’s|Shampooing soin formule à l’huile de noix de coco|shampoo|Aqua, Sodium C14-16 Olefin Sulfonate, Glycol Stearate, Cocamidopropyl Betaine, Cocamide DIPA, Sodium Chloride, PEG-120 Methyl Glucose Dioleate, Cocos Nucifera Oil, Hydrolyzed Keratin, Tocopheryl Acetate, Glycerin, Phenoxyethanol, Hydroxypropyl Methylcellulose, Polyquaternium-10, Tetrasodium EDTA, Phosphoric Acid, Methylisothiazolinone, Parfum, Coumarin
`;
