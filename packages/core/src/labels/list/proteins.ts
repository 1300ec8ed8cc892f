// id | INCI name | everyday name | aliases | role | tags | families | hair labels in 10,000
export default `
albumen|Albumen||Egg White;Egg Whites|protein|protein||6
albumen-extract|Albumen Extract|||protein|protein||1
amp-isostearoyl-hydrolyzed-wheat-protein|AMP-Isostearoyl Hydrolyzed Wheat Protein|||protein|protein||56
atelocollagen|Atelocollagen|||protein|protein||1
avena-sativa-kernel-protein|Avena Sativa Kernel Protein|Oat kernel protein||protein|protein||3
avena-sativa-protein-extract|Avena Sativa Protein Extract|||protein|protein||1
calcium-hydrolyzed-collagen|Calcium Hydrolyzed Collagen|||protein|protein||1
casein|Casein|||protein|protein||1
cetearamidoethyldiethonium-succinoyl-hydrolyzed-pea-protein|Cetearamidoethyldiethonium Succinoyl Hydrolyzed Pea Protein|||protein|protein||34
chlorella-vulgaris-lupinus-albus-protein-ferment|Chlorella Vulgaris/Lupinus Albus Protein Ferment|||protein|protein||1
cocodimonium-hydroxypropyl-hydrolyzed-keratin|Cocodimonium Hydroxypropyl Hydrolyzed Keratin|||protein|protein||34
cocodimonium-hydroxypropyl-hydrolyzed-rice-protein|Cocodimonium Hydroxypropyl Hydrolyzed Rice Protein|||protein|protein||8
cocodimonium-hydroxypropyl-hydrolyzed-silk|Cocodimonium Hydroxypropyl Hydrolyzed Silk|||protein|protein||1
cocodimonium-hydroxypropyl-hydrolyzed-soy-protein|Cocodimonium Hydroxypropyl Hydrolyzed Soy Protein|||protein|protein||1
cocodimonium-hydroxypropyl-hydrolyzed-wheat-protein|Cocodimonium Hydroxypropyl Hydrolyzed Wheat Protein|||protein|protein||20
cocoyl-hydrolyzed-collagen|Cocoyl Hydrolyzed Collagen|||protein|protein||3
cocoyl-hydrolyzed-keratin|Cocoyl Hydrolyzed Keratin|||protein|protein||17
cocoyl-hydrolyzed-silk|Cocoyl Hydrolyzed Silk|||protein|protein||6
collagen|Collagen||Colágeno;Collagène|protein|protein||23
desamido-collagen|Desamido Collagen|||protein|protein||1
dried-egg-yolk|Dried Egg Yolk||Egg Yolk|protein|protein||8
egg|Egg||Ovum;Eggs|protein|protein||17
egg-powder|Egg Powder||Ovum Powder|protein|protein||1
ethyl-ester-of-hydrolyzed-silk|Ethyl Ester of Hydrolyzed Silk|||protein|protein||1
ethyltrimonium-chloride-methacrylate-hydrolyzed-wheat-protein-copolymer|Ethyltrimonium Chloride Methacrylate/Hydrolyzed Wheat Protein Copolymer|||protein|protein||17
fibroin|Fibroin|||protein|protein||6
gelatin|Gelatin|||protein|protein||4
gelatin-crosspolymer|Gelatin Crosspolymer|||protein|protein||6
gliadin|Gliadin|||protein|protein||3
glycine-soja-protein|Glycine Soja Protein|Soybean protein||protein|protein||3
glycoproteins|Glycoproteins|||protein|protein||3
hydrolyzed-adansonia-digitata-extract|Hydrolyzed Adansonia Digitata Extract|||protein|protein||11
hydrolyzed-adansonia-digitata-seed-extract|Hydrolyzed Adansonia Digitata Seed Extract|Baobab protein|Hydrolyzed Baobab Protein;Hydrolyzed Adansonia Digitata Seed Protein;Hydrolyzed Adansonia Digitata (Baobab) Seed Protein|protein|protein||45
hydrolyzed-amaranth-protein|Hydrolyzed Amaranth Protein|||protein|protein||6
hydrolyzed-avocado-protein|Hydrolyzed Avocado Protein|||protein|protein||1
hydrolyzed-barley-protein|Hydrolyzed Barley Protein|||protein|protein||3
hydrolyzed-brazil-nut-protein|Hydrolyzed Brazil Nut Protein|||protein|protein||3
hydrolyzed-carrot-protein|Hydrolyzed Carrot Protein|||protein|protein||14
hydrolyzed-casein|Hydrolyzed Casein|||protein|protein||1
hydrolyzed-cicer-seed-extract|Hydrolyzed Cicer Seed Extract|||protein|protein||6
hydrolyzed-collagen|Hydrolyzed Collagen||Hydrolyzed Marine Collagen;Hydrolyzed Animal Protein;Colágeno Hidrolizado;Collagène Hydrolysé|protein|protein||79
hydrolyzed-collagen-pg-propyl-methylsilanediol|Hydrolyzed Collagen PG-Propyl Methylsilanediol|||protein|protein||3
hydrolyzed-conchiolin-protein|Hydrolyzed Conchiolin Protein|||protein|protein||3
hydrolyzed-corn-protein|Hydrolyzed Corn Protein|||protein|protein||140
hydrolyzed-cottonseed-protein|Hydrolyzed Cottonseed Protein|||protein|protein||8
hydrolyzed-egg-protein|Hydrolyzed Egg Protein|||protein|protein||1
hydrolyzed-elastin|Hydrolyzed Elastin|||protein|protein||34
hydrolyzed-fibroin|Hydrolyzed Fibroin|||protein|protein||1
hydrolyzed-gelatin|Hydrolyzed Gelatin|||protein|protein||1
hydrolyzed-hazelnut-protein|Hydrolyzed Hazelnut Protein|||protein|protein||1
hydrolyzed-hemp-seed-protein|Hydrolyzed Hemp Seed Protein|||protein|protein||1
hydrolyzed-jojoba-protein|Hydrolyzed Jojoba Protein|||protein|protein||20
hydrolyzed-kale-protein|Hydrolyzed Kale Protein|||protein|protein||14
hydrolyzed-keratin|Hydrolyzed Keratin||Hydrolyzed Keratin Protein;Queratina Hidrolisada;Kératine Hydrolysée;水解角蛋白;Queratina Hidrolizada|protein|protein||450
hydrolyzed-lemon-protein|Hydrolyzed Lemon Protein|||protein|protein||14
hydrolyzed-lupine-protein|Hydrolyzed Lupine Protein|||protein|protein||8
hydrolyzed-lupine-protein-octenylsuccinate|Hydrolyzed Lupine Protein Octenylsuccinate|||protein|protein||1
hydrolyzed-milk-protein|Hydrolyzed Milk Protein|||protein|protein||28
hydrolyzed-oat-flour|Hydrolyzed Oat Flour|||protein|protein||1
hydrolyzed-oat-protein|Hydrolyzed Oat Protein|||protein|protein||17
hydrolyzed-oats|Hydrolyzed Oats|||protein|protein||1
hydrolyzed-pea-protein|Hydrolyzed Pea Protein|||protein|protein||39
hydrolyzed-pea-protein-pg-propyl-silanetriol|Hydrolyzed Pea Protein PG-Propyl Silanetriol|||protein|protein||17
hydrolyzed-potato-protein|Hydrolyzed Potato Protein|||protein|protein||1
hydrolyzed-quinoa|Hydrolyzed Quinoa||Hydrolyzed Quinoa Protein;Quinoa Protein|protein|protein||290
hydrolyzed-rice-bran-protein|Hydrolyzed Rice Bran Protein|||protein|protein||6
hydrolyzed-rice-protein|Hydrolyzed Rice Protein|||protein|protein||270
hydrolyzed-sericin|Hydrolyzed Sericin|||protein|protein||1
hydrolyzed-sesame-protein|Hydrolyzed Sesame Protein|||protein|protein||1
hydrolyzed-sesame-protein-pg-propyl-methylsilanediol|Hydrolyzed Sesame Protein PG-Propyl Methylsilanediol|||protein|protein||1
hydrolyzed-silk|Hydrolyzed Silk||Hydrolyzed Silk Protein|protein|protein||130
hydrolyzed-soy|Hydrolyzed Soy|||protein|protein||6
hydrolyzed-soy-flour|Hydrolyzed Soy Flour|||protein|protein||1
hydrolyzed-soy-protein|Hydrolyzed Soy Protein||Hydrolyzed Soybean Protein;Hydrolyzed Soya Protein|protein|protein||320
hydrolyzed-soy-protein-pg-propyl-methylsilanediol|Hydrolyzed Soy Protein PG-Propyl Methylsilanediol|||protein|protein||3
hydrolyzed-sweet-almond-protein|Hydrolyzed Sweet Almond Protein|||protein|protein||37
hydrolyzed-vegetable-protein|Hydrolyzed Vegetable Protein|||protein|protein||140
hydrolyzed-vegetable-protein-pg-propyl-silanetriol|Hydrolyzed Vegetable Protein PG-Propyl Silanetriol|||protein|protein||330
hydrolyzed-wheat-gluten|Hydrolyzed Wheat Gluten|||protein|protein||8
hydrolyzed-wheat-protein|Hydrolyzed Wheat Protein||Hydrolized Wheat Protein;Protéine de Blé Hydrolysée|protein|protein||460
hydrolyzed-wheat-protein-pg-propyl-methylsilanediol|Hydrolyzed Wheat Protein PG-Propyl Methylsilanediol|||protein|protein||3
hydrolyzed-wheat-protein-pg-propyl-silanetriol|Hydrolyzed Wheat Protein PG-Propyl Silanetriol|||protein|protein||39
hydrolyzed-wheat-protein-pvp-crosspolymer|Hydrolyzed Wheat Protein/PVP Crosspolymer|||protein|protein hold||3
hydrolyzed-whey-protein|Hydrolyzed Whey Protein|||protein|protein||1
hydrolyzed-wool|Hydrolyzed Wool|||protein|protein||3
hydrolyzed-yeast-protein|Hydrolyzed Yeast Protein|||protein|protein||14
hydrolyzed-yogurt-protein|Hydrolyzed Yogurt Protein|||protein|protein||1
hydroxypropyltrimonium-hydrolyzed-casein|Hydroxypropyltrimonium Hydrolyzed Casein|||protein|protein||3
hydroxypropyltrimonium-hydrolyzed-collagen|Hydroxypropyltrimonium Hydrolyzed Collagen|||protein|protein||1
hydroxypropyltrimonium-hydrolyzed-keratin|Hydroxypropyltrimonium Hydrolyzed Keratin|||protein|protein||1
hydroxypropyltrimonium-hydrolyzed-rice-protein-siloxysilicate|Hydroxypropyltrimonium Hydrolyzed Rice Protein/Siloxysilicate|||protein|protein buildup_silicone|silicones|6
hydroxypropyltrimonium-hydrolyzed-silk|Hydroxypropyltrimonium Hydrolyzed Silk|||protein|protein||1
hydroxypropyltrimonium-hydrolyzed-soy-protein|Hydroxypropyltrimonium Hydrolyzed Soy Protein|||protein|protein||1
hydroxypropyltrimonium-hydrolyzed-wheat-protein|Hydroxypropyltrimonium Hydrolyzed Wheat Protein|||protein|protein||140
hydroxypropyltrimonium-lemon-protein|Hydroxypropyltrimonium Lemon Protein|||protein|protein||39
isostearoyl-hydrolyzed-silk|Isostearoyl Hydrolyzed Silk|||protein|protein||1
keratin|Keratin||Keratin Protein;Alpha Keratin;Kératine;Queratina|protein|protein||110
lactoferrin|Lactoferrin|||protein|protein||6
lactoglobulin|Lactoglobulin|||protein|protein||1
laurdimonium-hydroxypropyl-hydrolyzed-collagen|Laurdimonium Hydroxypropyl Hydrolyzed Collagen|||protein|protein||3
laurdimonium-hydroxypropyl-hydrolyzed-keratin|Laurdimonium Hydroxypropyl Hydrolyzed Keratin|||protein|protein||28
laurdimonium-hydroxypropyl-hydrolyzed-wheat-protein|Laurdimonium Hydroxypropyl Hydrolyzed Wheat Protein|||protein|protein||23
luteum-ovi-powder|Luteum Ovi Powder|||protein|protein||3
milk-protein|Milk Protein||Lactis Proteinum|protein|protein||3
oryza-sativa-seed-protein|Oryza Sativa Seed Protein|Rice seed protein||protein|protein||68
placental-protein|Placental Protein|||protein|protein||1
potassium-cocoyl-hydrolyzed-collagen|Potassium Cocoyl Hydrolyzed Collagen|||protein|protein||3
potassium-palmitoyl-hydrolyzed-oat-protein|Potassium Palmitoyl Hydrolyzed Oat Protein|||protein|protein||1
potassium-palmitoyl-hydrolyzed-wheat-protein|Potassium Palmitoyl Hydrolyzed Wheat Protein|||protein|protein||1
prunus-amygdalus-dulcis-protein|Prunus Amygdalus Dulcis Protein|Sweet almond protein||protein|protein||11
rahnella-soy-protein-ferment|Rahnella/Soy Protein Ferment|||protein|protein||1
sericin|Sericin|||protein|protein||17
silk|Silk||Serica;Silk Protein;Proteína de Seda;Protéines de Soie|protein|protein||6
silk-extract|Silk Extract||Serica Extract|protein|protein||1
silk-powder|Silk Powder||Serica Powder;Poudre de Soie|protein|protein||14
sodium-caseinate|Sodium Caseinate|||protein|protein||6
sodium-cocoyl-hydrolyzed-amaranth-protein|Sodium Cocoyl Hydrolyzed Amaranth Protein|||protein|protein||1
sodium-cocoyl-hydrolyzed-wheat-protein|Sodium Cocoyl Hydrolyzed Wheat Protein|||protein|protein||11
sodium-cocoyl-olivoyl-hydrolyzed-oat-protein|Sodium Cocoyl/Olivoyl Hydrolyzed Oat Protein|||protein|protein||3
sodium-lauroyl-hydrolyzed-silk|Sodium Lauroyl Hydrolyzed Silk|||protein|protein||17
soluble-collagen|Soluble Collagen|||protein|protein||14
steardimonium-hydroxypropyl-hydrolyzed-keratin|Steardimonium Hydroxypropyl Hydrolyzed Keratin|||protein|protein||3
triticum-vulgare-gluten|Triticum Vulgare Gluten|Wheat gluten||protein|protein||6
triticum-vulgare-protein|Triticum Vulgare Protein|Wheat protein||protein|protein||17
vegetable-protein|Vegetable Protein||Plant Protein;Protéines Végétales|protein|protein||6
whey-protein|Whey Protein||Lactis Serum Proteinum|protein|protein||3
acetyl-carnitine-hcl|Acetyl Carnitine HCl|||amino_acid|||1
acetyl-cysteine|Acetyl Cysteine|||amino_acid|||3
acetyl-dipeptide-1-cetyl-ester|Acetyl Dipeptide-1 Cetyl Ester|||amino_acid|||2
acetyl-glutamine|Acetyl Glutamine|||amino_acid|||1
acetyl-heptapeptide-4|Acetyl Heptapeptide-4|||amino_acid|||1
acetyl-hexapeptide-1|Acetyl Hexapeptide-1|||amino_acid|||6
acetyl-hexapeptide-8|Acetyl Hexapeptide-8|||amino_acid|||2
acetyl-methionine|Acetyl Methionine|||amino_acid|||3
acetyl-octapeptide-3|Acetyl Octapeptide-3|||amino_acid|||1
acetyl-tetrapeptide-11|Acetyl Tetrapeptide-11|||amino_acid|||1
acetyl-tetrapeptide-15|Acetyl Tetrapeptide-15|||amino_acid|||1
acetyl-tetrapeptide-17|Acetyl Tetrapeptide-17|||amino_acid|||1
acetyl-tetrapeptide-2|Acetyl Tetrapeptide-2|||amino_acid|||1
acetyl-tetrapeptide-3|Acetyl Tetrapeptide-3|||amino_acid|||34
acetyl-tetrapeptide-5|Acetyl Tetrapeptide-5|||amino_acid|||1
acetyl-tyrosine|Acetyl Tyrosine|||amino_acid|||8
alanine|Alanine|||amino_acid|||180
arginine|Arginine||L-Arginine|amino_acid|||560
arginine-hcl|Arginine HCl|||amino_acid|||23
arginine-lysine-polypeptide|Arginine/Lysine Polypeptide|||amino_acid|||1
ascorbic-acid-polypeptide|Ascorbic Acid Polypeptide|||amino_acid|||3
asparagine|Asparagine|||amino_acid|||1
aspartic-acid|Aspartic Acid|||amino_acid|||180
avena-sativa-peptide|Avena Sativa Peptide|Oat peptide||amino_acid|||17
biotinoyl-tripeptide-1|Biotinoyl Tripeptide-1|||amino_acid|||31
bis-tripeptide-1-copper-acetate|Bis(Tripeptide-1) Copper Acetate|||amino_acid|||3
caprooyl-tetrapeptide-3|Caprooyl Tetrapeptide-3|||amino_acid|||1
carbocysteine|Carbocysteine|||amino_acid|||3
carnitine|Carnitine|||amino_acid|||6
carnosine|Carnosine|||amino_acid|||11
citrulline|Citrulline|||amino_acid|||59
collagen-amino-acids|Collagen Amino Acids|||amino_acid|||17
copper-palmitoyl-heptapeptide-14|Copper Palmitoyl Heptapeptide-14|||amino_acid|||1
copper-tripeptide-1|Copper Tripeptide-1|||amino_acid|||1
copper-tripeptide-34|Copper Tripeptide-34|||amino_acid|||3
corn-gluten-amino-acids|Corn Gluten Amino Acids|||amino_acid|||1
creatine|Creatine|||amino_acid|||87
cysteine|Cysteine|||amino_acid|||6
cysteine-hcl|Cysteine HCl|||amino_acid|||14
cystine|Cystine|||amino_acid|||6
cystine-bis-pg-propyl-silanetriol|Cystine Bis-PG-Propyl Silanetriol|||amino_acid|||76
decapeptide-22|Decapeptide-22|||amino_acid|||3
dipeptide-15|Dipeptide-15|||amino_acid|||1
dipeptide-2|Dipeptide-2|||amino_acid|||1
dipeptide-diaminobutyroyl-benzylamide-diacetate|Dipeptide Diaminobutyroyl Benzylamide Diacetate|||amino_acid|||11
elastin-amino-acids|Elastin Amino Acids|||amino_acid|||1
gelatin-keratin-amino-acids-lysine-hydroxypropyltrimonium-chloride|Gelatin/Keratin Amino Acids/Lysine Hydroxypropyltrimonium Chloride|||amino_acid|||3
glutamic-acid|Glutamic Acid|||amino_acid|||190
glutamine|Glutamine|||amino_acid|||1
glutathione|Glutathione|||amino_acid|||3
glycine|Glycine|||amino_acid|||380
heptapeptide-15-palmitate|Heptapeptide-15 Palmitate|||amino_acid|||1
hexapeptide-10|Hexapeptide-10|||amino_acid|||1
hexapeptide-11|Hexapeptide-11|||amino_acid|||6
hexapeptide-4|Hexapeptide-4|||amino_acid|||1
hexapeptide-8|Hexapeptide-8|||amino_acid|||1
hexapeptide-9|Hexapeptide-9|||amino_acid|||1
histidine|Histidine|||amino_acid|||310
histidine-hcl|Histidine HCl|||amino_acid|||17
hydroxyproline|Hydroxyproline|||amino_acid|||6
isoleucine|Isoleucine|||amino_acid|||170
jojoba-amino-acids|Jojoba Amino Acids|||amino_acid|||1
keratin-amino-acids|Keratin Amino Acids|||amino_acid|||51
leucine|Leucine|||amino_acid|||8
lysine|Lysine|||amino_acid|||14
lysine-hcl|Lysine HCl||Lysine Hydrochloride;Lysine HCI;Lysine Monohydrochloride|amino_acid|||99
methionine|Methionine|||amino_acid|||8
milk-amino-acids|Milk Amino Acids|||amino_acid|||1
myristoyl-nonapeptide-3|Myristoyl Nonapeptide-3|||amino_acid|||1
myristoyl-pentapeptide-17|Myristoyl Pentapeptide-17|||amino_acid|||1
nicotiana-benthamiana-hexapeptide-40-sh-polypeptide-2|Nicotiana Benthamiana Hexapeptide-40 sh-Polypeptide-2|||amino_acid|||1
nicotiana-benthamiana-hexapeptide-40-sh-polypeptide-86|Nicotiana Benthamiana Hexapeptide-40 sh-Polypeptide-86|||amino_acid|||3
nicotiana-benthamiana-hexapeptide-40-sh-polypeptide-9|Nicotiana Benthamiana Hexapeptide-40 sh-Polypeptide-9|||amino_acid|||3
nicotiana-benthamiana-octapeptide-30-sh-oligopeptide-2|Nicotiana Benthamiana Octapeptide-30 sh-Oligopeptide-2|||amino_acid|||3
oat-amino-acids|Oat Amino Acids|||amino_acid|||1
oleoyl-dipeptide-15|Oleoyl Dipeptide-15|||amino_acid|||1
oleoyl-tetrapeptide-31|Oleoyl Tetrapeptide-31|||amino_acid|||1
oligopeptide-1|Oligopeptide-1|||amino_acid|||1
oligopeptide-177|Oligopeptide-177|||amino_acid|||8
oligopeptide-2|Oligopeptide-2|||amino_acid|||3
oligopeptide-34|Oligopeptide-34|||amino_acid|||1
oligopeptide-6|Oligopeptide-6|||amino_acid|||3
oligopeptide-78|Oligopeptide-78|||amino_acid|||3
ornithine|Ornithine|||amino_acid|||3
ornithine-hcl|Ornithine HCl|||amino_acid|||8
palmitoyl-decapeptide-21|Palmitoyl Decapeptide-21|||amino_acid|||3
palmitoyl-dipeptide-5-diaminobutyroyl-hydroxythreonine|Palmitoyl Dipeptide-5 Diaminobutyroyl Hydroxythreonine|||amino_acid|||1
palmitoyl-dipeptide-5-diaminohydroxybutyrate|Palmitoyl Dipeptide-5 Diaminohydroxybutyrate|||amino_acid|||1
palmitoyl-hexapeptide-12|Palmitoyl Hexapeptide-12|||amino_acid|||1
palmitoyl-oligopeptide|Palmitoyl Oligopeptide|||amino_acid|||2
palmitoyl-pentapeptide-4|Palmitoyl Pentapeptide-4|||amino_acid|||2
palmitoyl-tetrapeptide-10|Palmitoyl Tetrapeptide-10|||amino_acid|||1
palmitoyl-tetrapeptide-20|Palmitoyl Tetrapeptide-20|||amino_acid|||3
palmitoyl-tetrapeptide-7|Palmitoyl Tetrapeptide-7|||amino_acid|||6
palmitoyl-tetrapeptide-8-amide|Palmitoyl Tetrapeptide-8 Amide|||amino_acid|||3
palmitoyl-tripeptide-1|Palmitoyl Tripeptide-1|||amino_acid|||6
palmitoyl-tripeptide-38|Palmitoyl Tripeptide-38|||amino_acid|||1
palmitoyl-tripeptide-40|Palmitoyl Tripeptide-40|||amino_acid|||1
palmitoyl-tripeptide-5|Palmitoyl Tripeptide-5|||amino_acid|||2
pentapeptide-18|Pentapeptide-18|||amino_acid|||1
pentapeptide-3|Pentapeptide-3|||amino_acid|||3
phenylalanine|Phenylalanine|||amino_acid|||170
pisum-sativum-peptide|Pisum Sativum Peptide|Pea peptide||amino_acid|||23
proline|Proline|||amino_acid|||180
rice-amino-acids|Rice Amino Acids|||amino_acid|||8
sarcosine|Sarcosine|||amino_acid|||23
serine|Serine|||amino_acid|||300
sh-oligopeptide-1|sh-Oligopeptide-1|||amino_acid|||1
sh-oligopeptide-10|sh-Oligopeptide-10|||amino_acid|||1
sh-oligopeptide-2|sh-Oligopeptide-2|||amino_acid|||1
sh-oligopeptide-281-sp|sh-Oligopeptide-281 Sp|||amino_acid|||6
sh-oligopeptide-78|sh-Oligopeptide-78|||amino_acid|||11
sh-polypeptide-1|sh-Polypeptide-1|||amino_acid|||1
sh-polypeptide-11|sh-Polypeptide-11|||amino_acid|||1
sh-polypeptide-121|sh-Polypeptide-121|||amino_acid|||3
sh-polypeptide-50|sh-Polypeptide-50|||amino_acid|||3
sh-polypeptide-9|sh-Polypeptide-9|||amino_acid|||1
silk-amino-acids|Silk Amino Acids|||amino_acid|||87
sodium-glutamate|Sodium Glutamate|||amino_acid|||3
soy-amino-acids|Soy Amino Acids|||amino_acid|||25
sr-spider-polypeptide-1|sr-Spider Polypeptide-1|||amino_acid|||11
sr-wasp-spider-polypeptide-1-oligopeptide-178|sr-(Wasp Spider Polypeptide-1 Oligopeptide-178)|||amino_acid|||6
taurine|Taurine|||amino_acid|||54
threonine|Threonine|||amino_acid|||180
trifluoroacetyl-tripeptide-2|Trifluoroacetyl Tripeptide-2|||amino_acid|||1
tripeptide-1|Tripeptide-1|||amino_acid|||2
tripeptide-1-acetate|Tripeptide-1 Acetate|||amino_acid|||1
tripeptide-10-citrulline|Tripeptide-10 Citrulline|||amino_acid|||1
tripeptide-29|Tripeptide-29|||amino_acid|||1
tripeptide-9-citrulline|Tripeptide-9 Citrulline|||amino_acid|||1
tryptophan|Tryptophan|||amino_acid|||3
tyrosine|Tyrosine|||amino_acid|||17
undecylenoyl-oat-amino-acids|Undecylenoyl Oat Amino Acids|||amino_acid|||3
valine|Valine|||amino_acid|||170
vegetable-amino-acids|Vegetable Amino Acids|||amino_acid|||14
wheat-amino-acids|Wheat Amino Acids|||amino_acid|||68
yeast-amino-acids|Yeast Amino Acids|||amino_acid|||1
zinc-palmitoyl-nonapeptide-14|Zinc Palmitoyl Nonapeptide-14|||amino_acid|||3
acyl-coenzyme-a-desaturase|Acyl Coenzyme A Desaturase|||enzyme|||14
amylase|Amylase|||enzyme|||1
amyloglucosidase|Amyloglucosidase|||enzyme|||3
bromelain|Bromelain|||enzyme|||17
cellulase|Cellulase|||enzyme|||1
glucose-oxidase|Glucose Oxidase|||enzyme|||3
lactoperoxidase|Lactoperoxidase|||enzyme|||3
lipase|Lipase|||enzyme|||1
lysozyme|Lysozyme|||enzyme|||3
papain|Papain|||enzyme|||6
protease|Protease|||enzyme|||1
soybean-peroxidase|Soybean Peroxidase|||enzyme|||1
subtilisin|Subtilisin|||enzyme|||1
superoxide-dismutase|Superoxide Dismutase|||enzyme|||71
transglutaminase|Transglutaminase|||enzyme|||3
`;
