// id | INCI name | everyday name | aliases | role | tags | families | hair labels in 10,000
export default `
arachidyl-behenyl-betainate-esylate|Arachidyl/Behenyl Betainate Esylate|||detangler|||20
behenamidopropyl-dimethylamine|Behenamidopropyl Dimethylamine|||detangler|||56
behenoyl-pg-trimonium-chloride|Behenoyl PG-Trimonium Chloride|||detangler|||8
behentrimonium-chloride|Behentrimonium Chloride|||detangler|||1600
behentrimonium-methosulfate|Behentrimonium Methosulfate||BTMS;BTMS-50;BTMS-25|detangler|||520
bis-ethyl-isostearylimidazoline-isostearamide|Bis-Ethyl(Isostearylimidazoline) Isostearamide|||detangler|||14
bis-isostearoyl-oleoyl-isopropyl-dimonium-methosulfate|Bis-(Isostearoyl/Oleoyl Isopropyl) Dimonium Methosulfate|||detangler|||17
brassicamidopropyl-dimethylamine|Brassicamidopropyl Dimethylamine|||detangler|||65
brassicyl-isoleucinate-esylate|Brassicyl Isoleucinate Esylate|||detangler|||37
brassicyl-valinate-esylate|Brassicyl Valinate Esylate|||detangler|||20
c10-40-isoalkylamidopropylethyldimonium-ethosulfate|C10-40 Isoalkylamidopropylethyldimonium Ethosulfate|||detangler|||34
cetrimonium-bromide|Cetrimonium Bromide|||detangler|||25
cetrimonium-chloride|Cetrimonium Chloride||Centrimonium Chloride;Cloreto de Cetrimônio|detangler|||1700
cetrimonium-methosulfate|Cetrimonium Methosulfate|||detangler|||51
cetylpyridinium-chloride|Cetylpyridinium Chloride|||detangler|||6
cinnamidopropyltrimonium-chloride|Cinnamidopropyltrimonium Chloride|||detangler|||82
cocamidopropyl-dimethylamine|Cocamidopropyl Dimethylamine|||detangler|||20
cocamidopropyl-pg-dimonium-chloride|Cocamidopropyl PG-Dimonium Chloride|||detangler|||6
cocamidopropyl-pg-dimonium-chloride-phosphate|Cocamidopropyl PG-Dimonium Chloride Phosphate|||detangler|||14
cocoalkonium-chloride|Cocoalkonium Chloride|||detangler|||1
cocodimonium-hydroxypropyl-silk-amino-acids|Cocodimonium Hydroxypropyl Silk Amino Acids|||detangler|||6
cocoglucosides-hydroxypropyltrimonium-chloride|Cocoglucosides Hydroxypropyltrimonium Chloride|||detangler|||34
cocotrimonium-methosulfate|Cocotrimonium Methosulfate|||detangler|||8
dicetyldimonium-chloride|Dicetyldimonium Chloride|||detangler|||85
dicocoylethyl-hydroxyethylmonium-methosulfate|Dicocoylethyl Hydroxyethylmonium Methosulfate|||detangler|||3
didecyldimonium-chloride|Didecyldimonium Chloride|||detangler|||8
dihydroxypropyl-peg-5-linoleammonium-chloride|Dihydroxypropyl PEG-5 Linoleammonium Chloride|||detangler|||8
dihydroxypropyltrimonium-chloride|Dihydroxypropyltrimonium Chloride|||detangler|||14
dimethylpabamidopropyl-laurdimonium-tosylate|Dimethylpabamidopropyl Laurdimonium Tosylate|||detangler|||14
dipalmitoylethyl-dimonium-chloride|Dipalmitoylethyl Dimonium Chloride|||detangler|||14
dipalmitoylethyl-hydroxyethylmonium-methosulfate|Dipalmitoylethyl Hydroxyethylmonium Methosulfate|||detangler|||73
distearoylethyl-dimonium-chloride|Distearoylethyl Dimonium Chloride|||detangler|||45
distearoylethyl-hydroxyethylmonium-methosulfate|Distearoylethyl Hydroxyethylmonium Methosulfate|||detangler|||65
distearyldimonium-chloride|Distearyldimonium Chloride|||detangler|||85
disunfloweroylethyl-dimonium-chloride|Disunfloweroylethyl Dimonium Chloride|||detangler|||6
ethalkonium-chloride-acrylate-hema-styrene-copolymer|Ethalkonium Chloride Acrylate/HEMA/Styrene Copolymer|||detangler|||6
hydroxycetyl-hydroxyethyl-dimonium-chloride|Hydroxycetyl Hydroxyethyl Dimonium Chloride|||detangler|||3
hydroxyethyl-behenamidopropyl-dimonium-chloride|Hydroxyethyl Behenamidopropyl Dimonium Chloride|||detangler|||8
hydroxyethyl-cetearamidopropyldimonium-chloride|Hydroxyethyl Cetearamidopropyldimonium Chloride|||detangler|||20
hydroxyethyl-cetyldimonium-phosphate|Hydroxyethyl Cetyldimonium Phosphate|||detangler|||8
hydroxyethyl-oleyl-dimonium-chloride|Hydroxyethyl Oleyl Dimonium Chloride|||detangler|||6
hydroxypropyl-bis-hydroxyethyldimonium-chloride|Hydroxypropyl Bis-Hydroxyethyldimonium Chloride|||detangler|||11
hydroxypropyl-bisstearyldimonium-chloride|Hydroxypropyl Bisstearyldimonium Chloride|||detangler|||3
isostearamidopropyl-ethyldimonium-ethosulfate|Isostearamidopropyl Ethyldimonium Ethosulfate|||detangler|||1
isostearamidopropyl-morpholine-lactate|Isostearamidopropyl Morpholine Lactate|||detangler|||8
isostearyl-ethylimidazolinium-ethosulfate|Isostearyl Ethylimidazolinium Ethosulfate|||detangler|||6
laurtrimonium-chloride|Laurtrimonium Chloride|||detangler|||42
lauryl-methyl-gluceth-10-hydroxypropyldimonium-chloride|Lauryl Methyl Gluceth-10 Hydroxypropyldimonium Chloride|||detangler|||14
linoleamidopropyl-dimethylamine-dimer-dilinoleate|Linoleamidopropyl Dimethylamine Dimer Dilinoleate|||detangler|||28
linoleamidopropyl-ethyldimonium-ethosulfate|Linoleamidopropyl Ethyldimonium Ethosulfate|||detangler|||8
linoleamidopropyl-pg-dimonium-chloride-phosphate|Linoleamidopropyl PG-Dimonium Chloride Phosphate|||detangler|||96
myristamidopropyl-pg-dimonium-chloride-phosphate|Myristamidopropyl PG-Dimonium Chloride Phosphate|||detangler|||8
myrtrimonium-bromide|Myrtrimonium Bromide|||detangler|||3
olealkonium-chloride|Olealkonium Chloride|||detangler|||17
palmitamidopropyltrimonium-chloride|Palmitamidopropyltrimonium Chloride|||detangler|||51
panthenyl-hydroxypropyl-steardimonium-chloride|Panthenyl Hydroxypropyl Steardimonium Chloride|||detangler|||37
pca-ethyl-cocoyl-arginate|PCA Ethyl Cocoyl Arginate|||detangler|||34
peg-2-dimeadowfoamamidoethylmonium-methosulfate|PEG-2 Dimeadowfoamamidoethylmonium Methosulfate|||detangler|||3
peg-5-cocomonium-methosulfate|PEG-5 Cocomonium Methosulfate|||detangler|||6
quaternium-16|Quaternium-16|||detangler|||1
quaternium-18|Quaternium-18|||detangler|||37
quaternium-22|Quaternium-22|||detangler|||11
quaternium-26|Quaternium-26|||detangler|||3
quaternium-33|Quaternium-33|||detangler|||37
quaternium-51|Quaternium-51|||detangler|||3
quaternium-52|Quaternium-52|||detangler|||3
quaternium-70|Quaternium-70|||detangler|||3
quaternium-75|Quaternium-75|||detangler|||3
quaternium-82|Quaternium-82|||detangler|||3
quaternium-87|Quaternium-87|||detangler|||160
quaternium-91|Quaternium-91|||detangler|||120
quaternium-95|Quaternium-95|||detangler|||140
quaternium-96|Quaternium-96|||detangler|||3
quaternium-98|Quaternium-98|||detangler|||8
rapeseedamidopropyl-ethyldimonium-ethosulfate|Rapeseedamidopropyl Ethyldimonium Ethosulfate|||detangler|||3
ricinoleamidopropyl-ethyldimonium-ethosulfate|Ricinoleamidopropyl Ethyldimonium Ethosulfate|||detangler|||8
ricinoleamidopropyltrimonium-methosulfate|Ricinoleamidopropyltrimonium Methosulfate|||detangler|||3
sodium-coco-pg-dimonium-chloride-phosphate|Sodium Coco PG-Dimonium Chloride Phosphate|||detangler|||11
sodium-grapeseedamidopropyl-pg-dimonium-chloride-phosphate|Sodium Grapeseedamidopropyl PG-Dimonium Chloride Phosphate|||detangler|||8
soytrimonium-chloride|Soytrimonium Chloride|||detangler|||3
steapyrium-chloride|Steapyrium Chloride|||detangler|||6
stearalkonium-chloride|Stearalkonium Chloride|||detangler|||100
stearamidopropyl-dimethylamine|Stearamidopropyl Dimethylamine|||detangler|||780
stearamidopropyl-dimethylamine-lactate|Stearamidopropyl Dimethylamine Lactate|||detangler|||3
stearamidopropyl-pg-dimonium-chloride-phosphate|Stearamidopropyl PG-Dimonium Chloride Phosphate|||detangler|||1
stearoxypropyl-dimethylamine|Stearoxypropyl Dimethylamine|||detangler|||14
steartrimonium-chloride|Steartrimonium Chloride|||detangler|||34
stearyldimoniumhydroxypropyl-laurylglucosides-chloride|Stearyldimoniumhydroxypropyl Laurylglucosides Chloride|||detangler|||3
undecylenamidopropyltrimonium-methosulfate|Undecylenamidopropyltrimonium Methosulfate|||detangler|||3
acrylamidopropyltrimonium-chloride-acrylamide-copolymer|Acrylamidopropyltrimonium Chloride/Acrylamide Copolymer|||conditioning_film|||25
acrylamidopropyltrimonium-chloride-acrylates-copolymer|Acrylamidopropyltrimonium Chloride/Acrylates Copolymer|||conditioning_film|||25
cassia-hydroxypropyltrimonium-chloride|Cassia Hydroxypropyltrimonium Chloride|||conditioning_film|||14
guar-hydroxypropyltrimonium-chloride|Guar Hydroxypropyltrimonium Chloride|||conditioning_film|||2000
hexadimethrine-chloride|Hexadimethrine Chloride|||conditioning_film|||14
hydroxypropyl-guar-hydroxypropyltrimonium-chloride|Hydroxypropyl Guar Hydroxypropyltrimonium Chloride|||conditioning_film|||450
hydroxypropyl-oxidized-starch-pg-trimonium-chloride|Hydroxypropyl Oxidized Starch PG-Trimonium Chloride|||conditioning_film|||14
hydroxypropyltrimonium-honey|Hydroxypropyltrimonium Honey||Honeyquat|conditioning_film|||34
hydroxypropyltrimonium-hyaluronate|Hydroxypropyltrimonium Hyaluronate|||conditioning_film|||11
hydroxypropyltrimonium-hydrolyzed-corn-starch|Hydroxypropyltrimonium Hydrolyzed Corn Starch|||conditioning_film|||54
hydroxypropyltrimonium-inulin|Hydroxypropyltrimonium Inulin|||conditioning_film|||6
hydroxypropyltrimonium-maltodextrin-crosspolymer|Hydroxypropyltrimonium Maltodextrin Crosspolymer|||conditioning_film|||1
locust-bean-hydroxypropyltrimonium-chloride|Locust Bean Hydroxypropyltrimonium Chloride|||conditioning_film|||6
pei-10|PEI-10|||conditioning_film|||3
pei-14-peg-24-ppg-16-copolymer|PEI-14 PEG-24/PPG-16 Copolymer|||conditioning_film|||1
pei-45-tmp-xylene-diisocyanate-crosspolymer|PEI-45/TMP/Xylene Diisocyanate Crosspolymer|||conditioning_film|||6
pg-hydroxyethylcellulose-cocodimonium-chloride|PG-Hydroxyethylcellulose Cocodimonium Chloride|||conditioning_film|||25
polyacrylamidopropyltrimonium-chloride|Polyacrylamidopropyltrimonium Chloride|||conditioning_film|||17
polymethacrylamidopropyltrimonium-chloride|Polymethacrylamidopropyltrimonium Chloride|||conditioning_film|||3
polyquaternium-1|Polyquaternium-1|||conditioning_film|||8
polyquaternium-10|Polyquaternium-10||Polyquat-10|conditioning_film|||1500
polyquaternium-107|Polyquaternium-107|||conditioning_film|||3
polyquaternium-110|Polyquaternium-110|||conditioning_film|||3
polyquaternium-113|Polyquaternium-113|||conditioning_film|||14
polyquaternium-22|Polyquaternium-22|||conditioning_film|||90
polyquaternium-30|Polyquaternium-30|||conditioning_film|||17
polyquaternium-32|Polyquaternium-32|||conditioning_film|||6
polyquaternium-37|Polyquaternium-37||Polyquat-37|conditioning_film|||450
polyquaternium-39|Polyquaternium-39|||conditioning_film|||68
polyquaternium-43|Polyquaternium-43|||conditioning_film|||1
polyquaternium-44|Polyquaternium-44|||conditioning_film|||31
polyquaternium-47|Polyquaternium-47|||conditioning_film|||65
polyquaternium-51|Polyquaternium-51|||conditioning_film|||8
polyquaternium-53|Polyquaternium-53|||conditioning_film|||20
polyquaternium-59|Polyquaternium-59|||conditioning_film|||68
polyquaternium-6|Polyquaternium-6||Polyquat-6|conditioning_film|||110
polyquaternium-61|Polyquaternium-61|||conditioning_film|||1
polyquaternium-67|Polyquaternium-67|||conditioning_film|||51
polyquaternium-7|Polyquaternium-7||Polyquat-7|conditioning_film|||910
polyquaternium-70|Polyquaternium-70|||conditioning_film|||39
polyquaternium-71|Polyquaternium-71|||conditioning_film|||11
polyquaternium-73|Polyquaternium-73|||conditioning_film|||39
polyquaternium-76|Polyquaternium-76|||conditioning_film|||11
polyquaternium-80|Polyquaternium-80|||conditioning_film|||11
polyquaternium-81|Polyquaternium-81|||conditioning_film|||1
polyquaternium-crosspolymer-3|Polyquaternium Crosspolymer-3|||conditioning_film|||8
starch-hydroxypropyltrimonium-chloride|Starch Hydroxypropyltrimonium Chloride|||conditioning_film|||25
trigonella-foenum-graecum-hydroxypropyltrimonium-chloride|Trigonella Foenum-Graecum Hydroxypropyltrimonium Chloride|||conditioning_film|||6
1-methylhydantoin-2-imide|1-Methylhydantoin-2-Imide|||conditioner|||3
10-hydroxydecenoic-acid|10-Hydroxydecenoic Acid|||conditioner|||1
2-mercaptonicotinoyl-glycine|2-Mercaptonicotinoyl Glycine|||conditioner|||1
2-methyl-5-cyclohexylpentanol|2-Methyl 5-Cyclohexylpentanol|||conditioner|||3
acetyl-glucosamine|Acetyl Glucosamine|||conditioner|||8
acetyl-trifluoromethylphenyl-valylglycine|Acetyl Trifluoromethylphenyl Valylglycine|||conditioner|||1
acetylarginyltryptophyl-diphenylglycine|Acetylarginyltryptophyl Diphenylglycine|||conditioner|||1
acrylates-carbamate-copolymer|Acrylates/Carbamate Copolymer|||conditioner|||1
adenosine|Adenosine|||conditioner|||6
adenosine-phosphate|Adenosine Phosphate|||conditioner|||3
adenosine-triphosphate|Adenosine Triphosphate|||conditioner|||3
aleuritic-acid|Aleuritic Acid|||conditioner|||1
algae|Algae|||conditioner|||1
alpha-glucan-oligosaccharide|Alpha-Glucan Oligosaccharide|||conditioner|||23
aluminum-sucrose-octasulfate|Aluminum Sucrose Octasulfate|||conditioner|||1
amber-extract|Amber Extract|||conditioner|||31
amethyst-extract|Amethyst Extract|||conditioner|||8
aminobutyric-acid|Aminobutyric Acid|||conditioner|||1
artemia-extract|Artemia Extract|||conditioner|||1
asiatic-acid|Asiatic Acid|||conditioner|||1
bakuchiol|Bakuchiol|||conditioner|||3
bee-venom|Bee Venom|||conditioner|||1
beer|Beer|||conditioner|||8
behenyl-octyldodecyl-propanediol-citrate-crosspolymer|Behenyl/Octyldodecyl Propanediol Citrate Crosspolymer|||conditioner|||11
behenyl-pca|Behenyl PCA|||conditioner|||1
benzyl-nicotinate|Benzyl Nicotinate|||conditioner|||3
beta-glucan|Beta-Glucan|||conditioner|||23
bifidobacterium|Bifidobacterium|||conditioner|||1
bis-aminopropyl-diglycol-dimaleate|Bis-Aminopropyl Diglycol Dimaleate|||conditioner|||45
bourbon-extract|Bourbon Extract|||conditioner|||3
buttermilk-powder|Buttermilk Powder|||conditioner|||1
c14-28-alkyl-acid|C14-28 Alkyl Acid|||conditioner|||14
c14-28-isoalkyl-acid|C14-28 Isoalkyl Acid|||conditioner|||14
c30-45-olefin|C30-45 Olefin|||conditioner|||1
c5-6-olefin-styrene-copolymer|C5-6 Olefin/Styrene Copolymer|||conditioner|||1
caffeine|Caffeine|||conditioner|||210
calcium-hydroxyapatite|Calcium Hydroxyapatite|||conditioner|||1
calcium-ketogluconate|Calcium Ketogluconate|||conditioner|||1
calcium-pantetheine-sulfonate|Calcium Pantetheine Sulfonate|||conditioner|||1
capryloyl-salicylic-acid|Capryloyl Salicylic Acid|||conditioner|||7
cassia-angustifolia-seed-polysaccharide|Cassia Angustifolia Seed Polysaccharide|||conditioner|||3
castor-isostearate-beeswax-succinate|Castor Isostearate Beeswax Succinate|||conditioner||waxes|3
caviar-extract|Caviar Extract|||conditioner|||71
cetearyl-phosphate|Cetearyl Phosphate|||conditioner|||3
chrysin|Chrysin|||conditioner|||1
cichorium-intybus-root-oligosaccharides|Cichorium Intybus Root Oligosaccharides|||conditioner|||1
cocoyl-proline|Cocoyl Proline|||conditioner|||1
coenzyme-a|Coenzyme A|||conditioner|||1
colloidal-gold|Colloidal Gold|||conditioner|||1
colostrum|Colostrum|||conditioner|||3
copper-lysinate-prolinate|Copper Lysinate/Prolinate|||conditioner|||1
crithmum-maritimum-callus-culture-filtrate|Crithmum Maritimum Callus Culture Filtrate|||conditioner|||1
curcuma-longa-callus-conditioned-media|Curcuma Longa Callus Conditioned Media|||conditioner|||6
darutoside|Darutoside|||conditioner|||1
decarboxy-carnosine-hcl|Decarboxy Carnosine HCl|||conditioner|||1
deoxycytidine|Deoxycytidine|||conditioner|||1
deoxyguanosine|Deoxyguanosine|||conditioner|||1
dextran-sulfate|Dextran Sulfate|||conditioner|||1
diacetyl-boldine|Diacetyl Boldine|||conditioner|||1
dihydroxy-methylchromonyl-palmitate|Dihydroxy Methylchromonyl Palmitate|||conditioner|||1
dimethyl-lauramine|Dimethyl Lauramine|||conditioner|||1
dimethyl-sulfone|Dimethyl Sulfone||MSM;Methylsulfonylmethane|conditioner|||3
dimethylaminoethanol-tartrate|Dimethylaminoethanol Tartrate|||conditioner|||1
dipalmitoyl-hydroxyproline|Dipalmitoyl Hydroxyproline|||conditioner|||2
disodium-acetyl-glucosamine-phosphate|Disodium Acetyl Glucosamine Phosphate|||conditioner|||1
disodium-adenosine-triphosphate|Disodium Adenosine Triphosphate|||conditioner|||1
disodium-flavine-adenine-dinucleotide|Disodium Flavine Adenine Dinucleotide|||conditioner|||1
disodium-guanylate|Disodium Guanylate|||conditioner|||1
disodium-inosinate|Disodium Inosinate|||conditioner|||1
disodium-uridine-phosphate|Disodium Uridine Phosphate|||conditioner|||1
distearyl-ether|Distearyl Ether|||conditioner|||31
donkey-milk|Donkey Milk|||conditioner|||3
dried-cream|Dried Cream|||conditioner|||1
ectoin|Ectoin|||conditioner|||3
egg-yolk-extract|Egg Yolk Extract|||conditioner|||3
ergocalciferol|Ergocalciferol|||conditioner|||1
ethylenediamine-stearyl-dimer-dilinoleate-copolymer|Ethylenediamine/Stearyl Dimer Dilinoleate Copolymer|||conditioner|||3
ethylhexyl-methoxycrylene|Ethylhexyl Methoxycrylene|||conditioner|||1
ferrous-fumarate|Ferrous Fumarate|||conditioner|||1
ferrous-gluconate|Ferrous Gluconate|||conditioner|||1
flavesone|Flavesone|||conditioner|||1
fructan|Fructan|||conditioner|||1
genistein|Genistein|||conditioner|||1
glaucine|Glaucine|||conditioner|||1
glucosamine|Glucosamine|||conditioner|||1
glucosamine-hcl|Glucosamine HCl|||conditioner|||8
glucuronolactone|Glucuronolactone|||conditioner|||1
glutamylamidoethyl-imidazole|Glutamylamidoethyl Imidazole|||conditioner|||1
goat-milk|Goat Milk||Caprae Lac|conditioner|||2
goat-milk-extract|Goat Milk Extract|||conditioner|||1
guanosine|Guanosine|||conditioner|||1
hematite-extract|Hematite Extract|||conditioner|||1
hexyl-nicotinate|Hexyl Nicotinate|||conditioner|||3
homarine-hcl|Homarine HCl|||conditioner|||1
hydrogenated-acetophenone-oxymethylene-copolymer|Hydrogenated Acetophenone/Oxymethylene Copolymer|||conditioner|||1
hydrogenated-dimer-dilinoleyl-dimethylcarbonate-copolymer|Hydrogenated Dimer Dilinoleyl/Dimethylcarbonate Copolymer|||conditioner|||2
hydrolyzed-algin|Hydrolyzed Algin|||conditioner|||1
hydrolyzed-beta-glucan|Hydrolyzed Beta-Glucan|||conditioner|||1
hydrolyzed-corn-starch|Hydrolyzed Corn Starch|||conditioner|||20
hydrolyzed-dna|Hydrolyzed DNA|||conditioner|||1
hydrolyzed-ginseng-saponins|Hydrolyzed Ginseng Saponins|||conditioner|||1
hydrolyzed-grape-skin|Hydrolyzed Grape Skin|||conditioner|||3
hydrolyzed-millet|Hydrolyzed Millet|||conditioner|||1
hydrolyzed-pearl|Hydrolyzed Pearl|||conditioner|||28
hydrolyzed-rna|Hydrolyzed RNA|||conditioner|||1
hydrolyzed-starch|Hydrolyzed Starch|||conditioner|||1
hydrolyzed-sweet-almond-seedcake|Hydrolyzed Sweet Almond Seedcake|||conditioner|||6
hydrolyzed-wheat-starch|Hydrolyzed Wheat Starch|||conditioner|||54
hydroxyapatite|Hydroxyapatite|||conditioner|||6
hydroxycapric-acid|Hydroxycapric Acid|||conditioner|||1
hydroxyectoin|Hydroxyectoin|||conditioner|||1
hydroxyethyl-diethylenetriamine-dioleamide-palmitamide|Hydroxyethyl Diethylenetriamine Dioleamide/Palmitamide|||conditioner|||11
hydroxymethoxyphenyl-decanone|Hydroxymethoxyphenyl Decanone|||conditioner|||1
hydroxyphenoxy-propionic-acid|Hydroxyphenoxy Propionic Acid|||conditioner|||1
hydroxyphenyl-propamidobenzoic-acid|Hydroxyphenyl Propamidobenzoic Acid|||conditioner|||3
hydroxypropyl-tetrahydropyrantriol|Hydroxypropyl Tetrahydropyrantriol|||conditioner|||2
hydroxypropylammonium-gluconate|Hydroxypropylammonium Gluconate|||conditioner|||79
hydroxypropylgluconamide|Hydroxypropylgluconamide|||conditioner|||79
isodecyl-salicylate|Isodecyl Salicylate|||conditioner|||1
isomerized-linoleic-acid|Isomerized Linoleic Acid|||conditioner|||2
lac-powder|Lac Powder|||conditioner|||1
lactic-acid-glycolic-acid-copolymer|Lactic Acid/Glycolic Acid Copolymer|||conditioner|||1
lactide|Lactide|||conditioner|||1
lauroyl-lysine|Lauroyl Lysine|||conditioner|||6
lauryl-hydroxyethyl-imidazoline|Lauryl Hydroxyethyl Imidazoline|||conditioner|||6
lauryl-pyrrolidone|Lauryl Pyrrolidone|||conditioner|||11
leptospermone|Leptospermone|||conditioner|||1
malachite|Malachite|||conditioner|||3
malachite-extract|Malachite Extract|||conditioner|||6
mare-milk|Mare Milk|||conditioner|||1
maris-limus-extract|Maris Limus Extract|||conditioner|||3
melanin|Melanin|||conditioner|||6
meteorite-powder|Meteorite Powder|||conditioner|||1
methyl-tyrosinate-hcl|Methyl Tyrosinate HCl|||conditioner|||3
methylsilanol-carboxymethyl-theophylline-alginate|Methylsilanol Carboxymethyl Theophylline Alginate|||conditioner|||1
methylsilanol-hydroxyproline-aspartate|Methylsilanol Hydroxyproline Aspartate|||conditioner|||1
methylsilanol-mannuronate|Methylsilanol Mannuronate|||conditioner|||1
methylspermidine|Methylspermidine|||conditioner|||1
methylthiopropylamido-acetyl-methionine|Methylthiopropylamido Acetyl Methionine|||conditioner|||25
milk|Milk||Lac;Lait|conditioner|||2
myristyl-malate-phosphonic-acid|Myristyl Malate Phosphonic Acid|||conditioner|||1
n-hydroxysuccinimide|N-Hydroxysuccinimide|||conditioner|||1
nicotinamide-adenine-dinucleotide|Nicotinamide Adenine Dinucleotide|||conditioner|||1
nonfat-dry-milk|Nonfat Dry Milk|||conditioner|||3
oleanolic-acid|Oleanolic Acid|||conditioner|||25
oleoyl-tyrosine|Oleoyl Tyrosine|||conditioner|||1
oryzanol|Oryzanol|||conditioner|||6
ostrea-shell-extract|Ostrea Shell Extract|||conditioner|||3
oxothiazolidine|Oxothiazolidine|||conditioner|||1
oxothiazolidinecarboxylic-acid|Oxothiazolidinecarboxylic Acid|||conditioner|||1
palmitamide-mea|Palmitamide MEA|||conditioner|||1
palmitoyl-glycine|Palmitoyl Glycine|||conditioner|||1
palmitoyl-myristyl-serinate|Palmitoyl Myristyl Serinate|||conditioner|||31
pearl-extract|Pearl Extract|||conditioner|||3
peat-extract|Peat Extract|||conditioner|||3
pentyl-rhamnoside|Pentyl Rhamnoside|||conditioner|||1
phytonadione|Phytonadione|||conditioner|||1
piperidinepropionic-acid|Piperidinepropionic Acid|||conditioner|||1
platinum-powder|Platinum Powder|||conditioner|||6
pollen|Pollen|||conditioner|||1
polyamide-5|Polyamide-5|||conditioner|||1
polybutylene-glycol-ppg-9-1-copolymer|Polybutylene Glycol/PPG-9/1 Copolymer|||conditioner|||1
polyester-30|Polyester-30|||conditioner|||1
polyglucuronic-acid|Polyglucuronic Acid|||conditioner|||1
polylysine|Polylysine|||conditioner|||14
poria-cocos-polysaccharide|Poria Cocos Polysaccharide|||conditioner|||1
potassium-azeloyl-diglycinate|Potassium Azeloyl Diglycinate|||conditioner|||1
potassium-jojobate|Potassium Jojobate|||conditioner|||1
ppg-15|PPG-15|||conditioner|||1
ppg-20-methyl-glucose-ether|PPG-20 Methyl Glucose Ether|||conditioner|||1
ppg-26|PPG-26|||conditioner|||3
propanediol-caprylate|Propanediol Caprylate|||conditioner|||8
propolis-extract|Propolis Extract|||conditioner|||17
pseudoalteromonas-exopolysaccharides|Pseudoalteromonas Exopolysaccharides|||conditioner|||1
roe-extract|Roe Extract|||conditioner|||1
royal-jelly|Royal Jelly|||conditioner|||31
royal-jelly-extract|Royal Jelly Extract|||conditioner|||11
royal-jelly-powder|Royal Jelly Powder|||conditioner|||1
ruby-powder|Ruby Powder|||conditioner|||1
safflower-glucoside|Safflower Glucoside|||conditioner|||93
sepiolite-extract|Sepiolite Extract|||conditioner|||1
sheep-milk|Sheep Milk|||conditioner|||1
shikimic-acid|Shikimic Acid|||conditioner|||1
silanediol-salicylate|Silanediol Salicylate|||conditioner|||1
silanetriol|Silanetriol|||conditioner|||6
sine-adipe-lac|Sine Adipe Lac|||conditioner|||20
smithsonite-extract|Smithsonite Extract|||conditioner|||3
snail-secretion-filtrate|Snail Secretion Filtrate|||conditioner|||2
sodium-carboxymethyl-beta-glucan|Sodium Carboxymethyl Beta-Glucan|||conditioner|||4
sodium-cholate|Sodium Cholate|||conditioner|||1
sodium-chondroitin-sulfate|Sodium Chondroitin Sulfate|||conditioner|||2
sodium-dna|Sodium DNA|||conditioner|||1
sodium-lactate-methylsilanol|Sodium Lactate Methylsilanol|||conditioner|||1
sodium-palmitoyl-proline|Sodium Palmitoyl Proline|||conditioner|||1
sodium-pyruvate|Sodium Pyruvate|||conditioner|||1
soy-isoflavones|Soy Isoflavones|||conditioner|||6
strontium-chloride-hexahydrate|Strontium Chloride Hexahydrate|||conditioner|||1
tamarindus-indica-seed-polysaccharide|Tamarindus Indica Seed Polysaccharide|||conditioner|||17
tetradecyl-aminobutyroylvalylaminobutyric-urea-trifluoroacetate|Tetradecyl Aminobutyroylvalylaminobutyric Urea Trifluoroacetate|||conditioner|||1
tetrasodium-disuccinoyl-cystine|Tetrasodium Disuccinoyl Cystine|||conditioner|||3
thiodipropionic-acid|Thiodipropionic Acid|||conditioner|||1
tranexamic-acid|Tranexamic Acid|||conditioner|||1
trimethylpentanediol-adipic-acid-glycerin-crosspolymer|Trimethylpentanediol/Adipic Acid/Glycerin Crosspolymer|||conditioner|||8
triticum-vulgare-germ|Triticum Vulgare Germ|||conditioner|||1
undecyl-dimethyl-oxazoline|Undecyl Dimethyl Oxazoline|||conditioner|||1
ursolic-acid|Ursolic Acid|||conditioner|||1
vanillyl-butyl-ether|Vanillyl Butyl Ether|||conditioner|||6
wine-extract|Wine Extract|||conditioner|||8
xanthophylls|Xanthophylls|||conditioner|||3
yogurt|Yogurt||Greek Yogurt;Yoghurt|conditioner|||1
yogurt-extract|Yogurt Extract|||conditioner|||20
yogurt-powder|Yogurt Powder|||conditioner|||23
2-o-ethyl-ascorbic-acid|2-O-Ethyl Ascorbic Acid|||vitamin|||1
3-o-ethyl-ascorbic-acid|3-O-Ethyl Ascorbic Acid|||vitamin|||6
aminopropyl-ascorbyl-phosphate|Aminopropyl Ascorbyl Phosphate|||vitamin|||1
ascorbic-acid|Ascorbic Acid|Vitamin C|L-Ascorbic Acid;Vit. C|vitamin|||280
ascorbyl-glucoside|Ascorbyl Glucoside|||vitamin|||23
ascorbyl-methylsilanol-pectinate|Ascorbyl Methylsilanol Pectinate|||vitamin|||6
ascorbyl-palmitate|Ascorbyl Palmitate|||vitamin|||190
ascorbyl-tetraisopalmitate|Ascorbyl Tetraisopalmitate|||vitamin|||3
biotin|Biotin||Vitamin B7;Vitamin H|vitamin|||390
calcium-ascorbate|Calcium Ascorbate|||vitamin|||1
calcium-pantothenate|Calcium Pantothenate|||vitamin|||45
caprylyl-2-glyceryl-ascorbate|Caprylyl 2-Glyceryl Ascorbate|||vitamin|||6
cholecalciferol|Cholecalciferol|Vitamin D3|Vitamin D|vitamin|||3
cyanocobalamin|Cyanocobalamin|Vitamin B12||vitamin|||11
folic-acid|Folic Acid|||vitamin|||2
hydroxypinacolone-retinoate|Hydroxypinacolone Retinoate|||vitamin|||1
magnesium-ascorbate|Magnesium Ascorbate|||vitamin|||6
magnesium-ascorbyl-phosphate|Magnesium Ascorbyl Phosphate|||vitamin|||11
menadione|Menadione|||vitamin|||1
niacin|Niacin|||vitamin|||28
niacinamide|Niacinamide||Vitamin B3;Nicotinamide;Niacinamine|vitamin|||580
pantethine|Pantethine|||vitamin|||23
panthenyl-triacetate|Panthenyl Triacetate|||vitamin|||1
pantothenic-acid|Pantothenic Acid|||vitamin|||6
potassium-ascorbyl-tocopheryl-phosphate|Potassium Ascorbyl Tocopheryl Phosphate|||vitamin|||1
pyridoxal-5-phosphate|Pyridoxal 5-Phosphate|||vitamin|||1
pyridoxine|Pyridoxine|||vitamin|||6
pyridoxine-hcl|Pyridoxine HCl|Vitamin B6|Pyridoxine Hydrochloride;Pyridoxine HCI|vitamin|||150
retinal|Retinal|||vitamin|||1
retinol|Retinol||Vitamin A|vitamin|||8
retinyl-acetate|Retinyl Acetate|||vitamin|||1
retinyl-linoleate|Retinyl Linoleate|||vitamin|||1
retinyl-palmitate|Retinyl Palmitate||Vitamin A Palmitate|vitamin|||82
retinyl-propionate|Retinyl Propionate|||vitamin|||1
retinyl-retinoate|Retinyl Retinoate|||vitamin|||1
riboflavin|Riboflavin|||vitamin|||8
sodium-ascorbate|Sodium Ascorbate|||vitamin|||1
sodium-ascorbyl-phosphate|Sodium Ascorbyl Phosphate|||vitamin|||28
tetrahexyldecyl-ascorbate|Tetrahexyldecyl Ascorbate|||vitamin|||17
thiamine-diphosphate|Thiamine Diphosphate|||vitamin|||1
thiamine-hcl|Thiamine HCl|||vitamin|||1
capryloyl-glycine|Capryloyl Glycine|||scalp_care|||54
climbazole|Climbazole|||scalp_care|||37
coal-tar|Coal Tar|||scalp_care|||1
ketoconazole|Ketoconazole|||scalp_care|||3
minoxidil|Minoxidil|||scalp_care|||3
pinus-palustris-wood-tar|Pinus Palustris Wood Tar|||scalp_care|||3
piroctone|Piroctone|||scalp_care|||1
piroctone-olamine|Piroctone Olamine|||scalp_care|||250
salicylic-acid|Salicylic Acid||Acide Salicylique;Ácido Salicílico|scalp_care|||990
selenium-sulfide|Selenium Sulfide||Selenium Disulfide|scalp_care|||14
sulfur|Sulfur|||scalp_care|||1
undecylenoyl-glycine|Undecylenoyl Glycine|||scalp_care|||3
zinc-pca|Zinc PCA|||scalp_care|||76
zinc-pyrithione|Zinc Pyrithione||Pyrithione Zinc|scalp_care|||240
allantoin|Allantoin|||soothing|||93
ammonium-glycyrrhizate|Ammonium Glycyrrhizate|||soothing|||3
asiaticoside|Asiaticoside|||soothing|||14
azulene|Azulene|||soothing|||1
bioflavonoids|Bioflavonoids|||soothing|||3
bisabolol|Bisabolol|||soothing|||130
colloidal-oatmeal|Colloidal Oatmeal||Oatmeal|soothing|||8
dipotassium-glycyrrhizate|Dipotassium Glycyrrhizate|||soothing|||14
glycyrrhetinic-acid|Glycyrrhetinic Acid|||soothing|||5
guaiazulene|Guaiazulene|||soothing|||1
madecassic-acid|Madecassic Acid|||soothing|||1
madecassoside|Madecassoside|||soothing|||14
methyl-nicotinate|Methyl Nicotinate|||soothing|||3
stearyl-glycyrrhetinate|Stearyl Glycyrrhetinate|||soothing|||1
strontium-acetate|Strontium Acetate|||soothing|||1
trisodium-glycyrrhizate|Trisodium Glycyrrhizate|||soothing|||6
camphor|Camphor|||cooling|||17
cyanomethylphenyl-menthane-carboxamide|Cyanomethylphenyl Menthane Carboxamide|||cooling|||1
ethyl-menthane-carboxamide|Ethyl Menthane Carboxamide|||cooling|||1
menthol|Menthol|||cooling|||370
menthone-glycerin-acetal|Menthone Glycerin Acetal|||cooling|||1
menthoxypropanediol|Menthoxypropanediol|||cooling|||39
menthyl-acetate|Menthyl Acetate|||cooling|||1
menthyl-ethylamido-oxalate|Menthyl Ethylamido Oxalate|||cooling|||1
menthyl-lactate|Menthyl Lactate|||cooling|||51
menthyl-nicotinate|Menthyl Nicotinate|||cooling|||3
menthyl-pca|Menthyl PCA|||cooling|||1
menthyl-salicylate|Menthyl Salicylate|||cooling|||1
menthyl-succinate|Menthyl Succinate|||cooling|||1
methyl-diisopropyl-propionamide|Methyl Diisopropyl Propionamide|||cooling|||6
`;
