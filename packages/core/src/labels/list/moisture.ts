// id | INCI name | everyday name | aliases | role | tags | families | hair labels in 10,000
export default `
spring-water|Spring Water||Thermal Water;Thermal Spring Water;Mineral Water;Eau Thermale;Avene Thermal Spring Water;Avene Aqua;Uriage Thermal Spring Water|water|moisture||3
water|Water||Aqua;Eau;Agua;Acqua;Wasser;Aqua Purificata;H2O;Woda;Вода;Aqua Water Eau;Water Aqua Eau;Aqua Water;Water Aqua;Eau Purifiée;Agua Purificada;Gereinigtes Wasser;الماء;ماء|water|moisture||9000
aloe-arborescens-leaf-extract|Aloe Arborescens Leaf Extract|||aloe|moisture||1
aloe-barbadensis-extract|Aloe Barbadensis Extract|Aloe extract||aloe|moisture||31
aloe-barbadensis-flower-extract|Aloe Barbadensis Flower Extract|Aloe flower extract||aloe|moisture||11
aloe-barbadensis-leaf|Aloe Barbadensis Leaf|Aloe leaf||aloe|moisture||17
aloe-barbadensis-leaf-extract|Aloe Barbadensis Leaf Extract|Aloe leaf extract||aloe|moisture||190
aloe-barbadensis-leaf-juice|Aloe Barbadensis Leaf Juice|Aloe vera juice|Aloe;Aloe Vera;Aloe Barbadensis;Aloe Vera Gel;Aloe Barbadensis Gel;Aloe Barbadensis Leaf Gel;Aloe Gel|aloe|moisture||1100
aloe-barbadensis-leaf-juice-powder|Aloe Barbadensis Leaf Juice Powder|Aloe leaf juice powder||aloe|moisture||130
aloe-barbadensis-leaf-polysaccharides|Aloe Barbadensis Leaf Polysaccharides|||aloe|moisture||1
aloe-barbadensis-leaf-powder|Aloe Barbadensis Leaf Powder|Aloe leaf powder||aloe|moisture||20
aloe-barbadensis-leaf-water|Aloe Barbadensis Leaf Water|Aloe leaf water||aloe|moisture||3
aloe-ferox-leaf-extract|Aloe Ferox Leaf Extract|||aloe|moisture||8
aloe-ferox-leaf-juice-extract|Aloe Ferox Leaf Juice Extract|||aloe|moisture||3
aloe-maculata-leaf-extract|Aloe Maculata Leaf Extract|||aloe|moisture||3
aloe-vera-callus-extract|Aloe Vera Callus Extract|||aloe|moisture||3
aloe-vera-leaf-extract|Aloe Vera Leaf Extract|||aloe|moisture||1
2-3-butanediol|2,3-Butanediol|||humectant|humectant moisture||1
acetamide-mea|Acetamide MEA|||humectant|humectant moisture||23
alanyl-glutamine|Alanyl Glutamine|||humectant|humectant moisture||6
amylose|Amylose|||humectant|humectant moisture||1
anhydroxylitol|Anhydroxylitol|||humectant|humectant moisture||79
arginine-pca|Arginine PCA|||humectant|humectant moisture||1
betaine|Betaine||Glycine Betaine;Trimethylglycine|humectant|humectant moisture||230
biosaccharide-gum-1|Biosaccharide Gum-1|||humectant|humectant moisture||45
biosaccharide-gum-2|Biosaccharide Gum-2|||humectant|humectant moisture||1
biosaccharide-gum-4|Biosaccharide Gum-4|||humectant|humectant moisture||8
butylene-glycol|Butylene Glycol||1,3-Butylene Glycol;1,3-Butanediol|humectant|humectant moisture||1000
c12-13-alkyl-glyceryl-hydrolyzed-hyaluronate|C12-13 Alkyl Glyceryl Hydrolyzed Hyaluronate|||humectant|humectant moisture||3
calcium-lactate|Calcium Lactate|||humectant|humectant moisture||1
calcium-pca|Calcium PCA|||humectant|humectant moisture||6
copper-pca|Copper PCA|||humectant|humectant moisture||2
corn-syrup|Corn Syrup|||humectant|humectant moisture||3
diglycerin|Diglycerin|||humectant|humectant moisture||3
dihydroxypropyl-arginine-hcl|Dihydroxypropyl Arginine HCl|||humectant|humectant moisture||8
dimethylsilanol-hyaluronate|Dimethylsilanol Hyaluronate|||humectant|humectant moisture||6
dipropylene-glycol|Dipropylene Glycol|||humectant|humectant moisture||390
erythritol|Erythritol|||humectant|humectant moisture||45
fructooligosaccharides|Fructooligosaccharides|||humectant|humectant moisture||8
fructose|Fructose|||humectant|humectant moisture||34
galactose|Galactose|||humectant|humectant moisture||1
glucose|Glucose||Dextrose|humectant|humectant moisture||110
glucose-glutamate|Glucose Glutamate|||humectant|humectant moisture||3
glycereth-18|Glycereth-18|||humectant|humectant moisture||1
glycereth-20|Glycereth-20|||humectant|humectant moisture||1
glycereth-26|Glycereth-26|||humectant|humectant moisture||62
glycereth-7|Glycereth-7|||humectant|humectant moisture||1
glycerin|Glycerin||Glycerine;Glycerol;Glicerina;Glicerol;Glyzerin;Глицерин;グリセリン|humectant|humectant moisture||5800
glyceryl-acrylate-acrylic-acid-copolymer|Glyceryl Acrylate/Acrylic Acid Copolymer|||humectant|humectant moisture||3
glyceryl-glucoside|Glyceryl Glucoside|||humectant|humectant moisture||8
glycogen|Glycogen|||humectant|humectant moisture||6
glycosyl-trehalose|Glycosyl Trehalose|||humectant|humectant moisture||1
honey|Honey||Mel;Miel;Manuka Honey;Mirsalehi Honey;Leptospermum Scoparium Mel|humectant|humectant moisture||270
honey-extract|Honey Extract||Mel Extract;Extrait de Miel|humectant|humectant moisture||100
hyaluronic-acid|Hyaluronic Acid||Ácido Hialurônico;Acide Hyaluronique|humectant|humectant moisture||48
hydrogenated-starch-hydrolysate|Hydrogenated Starch Hydrolysate|||humectant|humectant moisture||42
hydrolyzed-glycosaminoglycans|Hydrolyzed Glycosaminoglycans|||humectant|humectant moisture||3
hydrolyzed-hyaluronic-acid|Hydrolyzed Hyaluronic Acid|||humectant|humectant moisture||45
hydrolyzed-sodium-hyaluronate|Hydrolyzed Sodium Hyaluronate|||humectant|humectant moisture||20
hydroxyethyl-urea|Hydroxyethyl Urea|||humectant|humectant moisture||17
inositol|Inositol|||humectant|humectant moisture||20
inulin|Inulin|||humectant|humectant moisture||180
isomalt|Isomalt|||humectant|humectant moisture||11
isopentyldiol|Isopentyldiol|||humectant|humectant moisture||34
lactamide-mea|Lactamide MEA|||humectant|humectant moisture||11
lactitol|Lactitol|||humectant|humectant moisture||8
lactose|Lactose|||humectant|humectant moisture||8
magnesium-lactate|Magnesium Lactate|||humectant|humectant moisture||1
magnesium-pca|Magnesium PCA|||humectant|humectant moisture||14
maltitol|Maltitol|||humectant|humectant moisture||20
maltooligosyl-glucoside|Maltooligosyl Glucoside|||humectant|humectant moisture||23
maltose|Maltose|||humectant|humectant moisture||3
manganese-pca|Manganese PCA|||humectant|humectant moisture||17
mannitol|Mannitol|||humectant|humectant moisture||34
mannose|Mannose|||humectant|humectant moisture||3
methoxypropylgluconamide|Methoxypropylgluconamide|||humectant|humectant moisture||3
methyl-gluceth-10|Methyl Gluceth-10|||humectant|humectant moisture||20
methyl-gluceth-20|Methyl Gluceth-20|||humectant|humectant moisture||34
methylpropanediol|Methylpropanediol|||humectant|humectant moisture||71
molasses|Molasses|||humectant|humectant moisture||1
opuntia-ficus-indica-stem|Opuntia Ficus-Indica Stem|||humectant|humectant moisture||1
panthenol|Panthenol||D-Panthenol;DL-Panthenol;Dexpanthenol;Provitamin B5;Vitamin B5;Pantenol;Vit. B5|humectant|humectant moisture||2900
panthenyl-ethyl-ether|Panthenyl Ethyl Ether|||humectant|humectant moisture||160
pantolactone|Pantolactone|||humectant|humectant moisture||93
pca|PCA|||humectant|humectant moisture||160
peg-10|PEG-10|||humectant|humectant moisture||1
peg-100|PEG-100|||humectant|humectant moisture||3
peg-12|PEG-12|||humectant|humectant moisture||11
peg-14|PEG-14|||humectant|humectant moisture||3
peg-150|PEG-150|||humectant|humectant moisture||3
peg-1500|PEG-1500|||humectant|humectant moisture||1
peg-18|PEG-18|||humectant|humectant moisture||1
peg-180|PEG-180|||humectant|humectant moisture||17
peg-20|PEG-20|||humectant|humectant moisture||3
peg-200|PEG-200|||humectant|humectant moisture||6
peg-32|PEG-32|||humectant|humectant moisture||6
peg-33|PEG-33|||humectant|humectant moisture||3
peg-4|PEG-4|||humectant|humectant moisture||37
peg-40|PEG-40|||humectant|humectant moisture||25
peg-400|PEG-400|||humectant|humectant moisture||2
peg-450|PEG-450|||humectant|humectant moisture||1
peg-6|PEG-6|||humectant|humectant moisture||11
peg-60|PEG-60|||humectant|humectant moisture||3
peg-7|PEG-7|||humectant|humectant moisture||14
peg-75|PEG-75|||humectant|humectant moisture||3
peg-8|PEG-8|||humectant|humectant moisture||45
peg-80|PEG-80|||humectant|humectant moisture||1
peg-800|PEG-800|||humectant|humectant moisture||1
peg-9|PEG-9|||humectant|humectant moisture||1
peg-90|PEG-90|||humectant|humectant moisture||1
pentylene-glycol|Pentylene Glycol|||humectant|humectant moisture||340
phytantriol|Phytantriol|||humectant|humectant moisture||59
polydextrose|Polydextrose|||humectant|humectant moisture||3
polyethylene-glycol|Polyethylene Glycol|||humectant|humectant moisture||3
polyglutamic-acid|Polyglutamic Acid|||humectant|humectant moisture||6
polyglycerin-10|Polyglycerin-10|||humectant|humectant moisture||8
polyglycerin-3|Polyglycerin-3|||humectant|humectant moisture||51
polyglycerin-4|Polyglycerin-4|||humectant|humectant moisture||1
polyglycerin-6|Polyglycerin-6|||humectant|humectant moisture||1
potassium-hyaluronate|Potassium Hyaluronate|||humectant|humectant moisture||1
potassium-lactate|Potassium Lactate|||humectant|humectant moisture||3
propanediol|Propanediol||1,3-Propanediol|humectant|humectant moisture||840
propylene-glycol|Propylene Glycol||Propilenoglicol;Propilenglicol;1,2-Propanediol;丙二醇|humectant|humectant moisture||2000
raffinose|Raffinose|||humectant|humectant moisture||1
rhamnose|Rhamnose|||humectant|humectant moisture||6
ribose|Ribose|||humectant|humectant moisture||1
saccharide-hydrolysate|Saccharide Hydrolysate|||humectant|humectant moisture||8
saccharide-isomerate|Saccharide Isomerate|||humectant|humectant moisture||65
schizophyllan|Schizophyllan|||humectant|humectant moisture||1
sodium-acetylated-hyaluronate|Sodium Acetylated Hyaluronate|||humectant|humectant moisture||11
sodium-butyroyl-hyaluronate|Sodium Butyroyl Hyaluronate|||humectant|humectant moisture||1
sodium-dilauramidoglutamide-lysine|Sodium Dilauramidoglutamide Lysine|||humectant|humectant moisture||28
sodium-glucuronate|Sodium Glucuronate|||humectant|humectant moisture||1
sodium-hyaluronate|Sodium Hyaluronate|||humectant|humectant moisture||340
sodium-hyaluronate-crosspolymer|Sodium Hyaluronate Crosspolymer|||humectant|humectant moisture||11
sodium-hyaluronate-dimethylsilanol|Sodium Hyaluronate Dimethylsilanol|||humectant|humectant moisture||1
sodium-lactate|Sodium Lactate|||humectant|humectant moisture||260
sodium-pca|Sodium PCA|||humectant|humectant moisture||450
sodium-polyaspartate|Sodium Polyaspartate|||humectant|humectant moisture||8
sodium-polyglutamate|Sodium Polyglutamate|||humectant|humectant moisture||1
sorbitol|Sorbitol|||humectant|humectant moisture||220
sucrose|Sucrose|Sugar|Sucre;Brown Sugar;Cane Sugar|humectant|humectant moisture||73
tea-lactate|TEA-Lactate|||humectant|humectant moisture||3
trehalose|Trehalose|||humectant|humectant moisture||210
tremella-fuciformis-polysaccharide|Tremella Fuciformis Polysaccharide|||humectant|humectant moisture||1
tripropylene-glycol|Tripropylene Glycol|||humectant|humectant moisture||2
urea|Urea|||humectant|humectant moisture||87
xylitol|Xylitol|||humectant|humectant moisture||170
xylitylglucoside|Xylitylglucoside|||humectant|humectant moisture||85
xylose|Xylose|||humectant|humectant moisture||68
`;
