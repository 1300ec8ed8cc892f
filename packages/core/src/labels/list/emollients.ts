// id | INCI name | everyday name | aliases | role | tags | families | hair labels in 10,000
export default `
acetylated-lanolin-alcohol|Acetylated Lanolin Alcohol|||fatty_alcohol|emollient||8
arachidyl-alcohol|Arachidyl Alcohol|||fatty_alcohol|emollient||39
arachidyl-behenyl-alcohol|Arachidyl/Behenyl Alcohol|||fatty_alcohol|emollient||20
batyl-alcohol|Batyl Alcohol|||fatty_alcohol|emollient||1
behenyl-alcohol|Behenyl Alcohol|||fatty_alcohol|emollient||120
brassica-alcohol|Brassica Alcohol|||fatty_alcohol|emollient||65
butyloctanol|Butyloctanol|||fatty_alcohol|emollient||54
c12-13-alcohols|C12-13 Alcohols|||fatty_alcohol|emollient||1
c12-15-alcohols|C12-15 Alcohols|||fatty_alcohol|emollient||11
c12-16-alcohols|C12-16 Alcohols|||fatty_alcohol|emollient||2
c14-15-alcohols|C14-15 Alcohols|||fatty_alcohol|emollient||11
c14-22-alcohols|C14-22 Alcohols|||fatty_alcohol|emollient||8
c20-22-alcohols|C20-22 Alcohols|||fatty_alcohol|emollient||3
c20-40-alcohols|C20-40 Alcohols|||fatty_alcohol|emollient||1
caprylyl-alcohol|Caprylyl Alcohol|||fatty_alcohol|emollient||3
cetearyl-alcohol|Cetearyl Alcohol||Cetostearyl Alcohol;Cetylstearyl Alcohol;Ceteryl Alcohol;Alcool Cétéarylique;Álcool Cetoestearílico;Alcohol Cetoestearílico;Alcohol Cetearílico;Álcool Cetearílico;鲸蜡硬脂醇|fatty_alcohol|emollient||2500
cetyl-alcohol|Cetyl Alcohol||Alcool Cétylique;Álcool Cetílico;Alcohol Cetílico;Cetanol;セタノール|fatty_alcohol|emollient||1300
coconut-alcohol|Coconut Alcohol|||fatty_alcohol|emollient||31
decyl-alcohol|Decyl Alcohol|||fatty_alcohol|emollient||3
decyltetradecanol|Decyltetradecanol|||fatty_alcohol|emollient||1
hexyldecanol|Hexyldecanol|||fatty_alcohol|emollient||4
hydrogenated-rapeseed-alcohol|Hydrogenated Rapeseed Alcohol|||fatty_alcohol|emollient||3
isocetyl-alcohol|Isocetyl Alcohol|||fatty_alcohol|emollient||1
isostearyl-alcohol|Isostearyl Alcohol|||fatty_alcohol|emollient||11
isotridecyl-alcohol|Isotridecyl Alcohol||Isotridecanol|fatty_alcohol|emollient||8
jojoba-alcohol|Jojoba Alcohol|||fatty_alcohol|emollient||1
lanolin-alcohol|Lanolin Alcohol||Wool Alcohol|fatty_alcohol|emollient||14
lauryl-alcohol|Lauryl Alcohol|||fatty_alcohol|emollient||99
myristyl-alcohol|Myristyl Alcohol|||fatty_alcohol|emollient||160
octyldecanol|Octyldecanol|||fatty_alcohol|emollient||1
octyldodecanol|Octyldodecanol|||fatty_alcohol|emollient||96
oleyl-alcohol|Oleyl Alcohol|||fatty_alcohol|emollient||59
stearyl-alcohol|Stearyl Alcohol||Alcool Stéarylique;Alcohol Estearílico;Álcool Estearílico|fatty_alcohol|emollient||690
undecyl-alcohol|Undecyl Alcohol|||fatty_alcohol|emollient||1
acacia-decurrens-jojoba-sunflower-seed-wax-polyglyceryl-3-esters|Acacia Decurrens/Jojoba/Sunflower Seed Wax Polyglyceryl-3 Esters|||emollient|emollient|waxes|1
acetyl-ethylhexyl-polyhydroxystearate|Acetyl Ethylhexyl Polyhydroxystearate|||emollient|emollient||3
acetylated-glycol-stearate|Acetylated Glycol Stearate|||emollient|emollient||1
acetylated-hydrogenated-castor-glyceride|Acetylated Hydrogenated Castor Glyceride|||emollient|emollient||1
acetylated-lanolin|Acetylated Lanolin|||emollient|emollient||1
apricot-kernel-oil-polyglyceryl-10-esters|Apricot Kernel Oil Polyglyceryl-10 Esters|||emollient|emollient||1
apricot-kernel-oil-polyglyceryl-4-esters|Apricot Kernel Oil Polyglyceryl-4 Esters|||emollient|emollient||1
arachidic-acid|Arachidic Acid|||emollient|emollient||6
arachidonic-acid|Arachidonic Acid|||emollient|emollient||1
arachidyl-behenate|Arachidyl Behenate|||emollient|emollient||1
arachidyl-propionate|Arachidyl Propionate|||emollient|emollient||3
argan-oil-aminopropanediol-esters|Argan Oil Aminopropanediol Esters|||emollient|emollient||1
argan-oil-polyglyceryl-6-esters|Argan Oil Polyglyceryl-6 Esters|||emollient|emollient||11
babassu-oil-polyglyceryl-4-esters|Babassu Oil Polyglyceryl-4 Esters|||emollient|emollient||6
behenic-acid|Behenic Acid|||emollient|emollient||6
behenyl-behenate|Behenyl Behenate|||emollient|emollient||1
behenyl-stearyl-aminopropanediol-esters|Behenyl/Stearyl Aminopropanediol Esters|||emollient|emollient||25
bis-behenyl-isostearyl-phytosteryl-dimer-dilinoleyl-dimer-dilinoleate|Bis-Behenyl/Isostearyl/Phytosteryl Dimer Dilinoleyl Dimer Dilinoleate|||emollient|emollient||6
bis-diglyceryl-polyacyladipate-2|Bis-Diglyceryl Polyacyladipate-2|||emollient|emollient||25
bis-ethoxydiglycol-cyclohexane-1-4-dicarboxylate|Bis-Ethoxydiglycol Cyclohexane 1,4-Dicarboxylate|||emollient|emollient||1
bis-methoxypropylamido-isodocosane|Bis-Methoxypropylamido Isodocosane|||emollient|emollient||6
butyl-avocadate|Butyl Avocadate|||emollient|emollient||1
butyl-stearate|Butyl Stearate|||emollient|emollient||1
butylene-glycol-cocoate|Butylene Glycol Cocoate|||emollient|emollient||1
butylene-glycol-dicaprylate-dicaprate|Butylene Glycol Dicaprylate/Dicaprate|||emollient|emollient||6
butyloctyl-salicylate|Butyloctyl Salicylate|||emollient|emollient||4
butyrospermum-parkii-butter-unsaponifiables|Butyrospermum Parkii Butter Unsaponifiables|||emollient|emollient|shea|3
c10-11-isoalkane|C10-11 Isoalkane|||emollient|emollient||3
c10-12-alkane-cycloalkane|C10-12 Alkane/Cycloalkane|||emollient|emollient||3
c10-18-triglycerides|C10-18 Triglycerides|||emollient|emollient||9
c10-30-cholesterol-lanosterol-esters|C10-30 Cholesterol/Lanosterol Esters|||emollient|emollient||1
c11-12-isoparaffin|C11-12 Isoparaffin|||emollient|emollient||1
c11-13-isoparaffin|C11-13 Isoparaffin|||emollient|emollient||23
c11-15-isoalkanes|C11-15-Isoalkanes|||emollient|emollient||3
c12-13-alkyl-lactate|C12-13 Alkyl Lactate|||emollient|emollient||17
c12-15-alkyl-benzoate|C12-15 Alkyl Benzoate||C12-C15 Alkyl Benzoate|emollient|emollient||130
c12-15-alkyl-lactate|C12-15 Alkyl Lactate|||emollient|emollient||8
c12-18-acid-triglyceride|C12-18 Acid Triglyceride|||emollient|emollient||6
c13-14-alkane|C13-14 Alkane|||emollient|emollient||3
c13-14-isoalkane|C13-14 Isoalkane|||emollient|emollient||3
c13-14-isoparaffin|C13-14 Isoparaffin|||emollient|emollient||51
c13-15-alkane|C13-15 Alkane||Hemisqualane|emollient|emollient||100
c13-16-isoalkane|C13-16 Isoalkane|||emollient|emollient||8
c13-16-isoparaffin|C13-16 Isoparaffin|||emollient|emollient||34
c15-19-alkane|C15-19 Alkane|||emollient|emollient||28
c15-23-alkane|C15-23 Alkane|||emollient|emollient||3
c18-36-acid-triglyceride|C18-36 Acid Triglyceride|||emollient|emollient||3
c18-38-alkyl-hydroxystearoyl-stearate|C18-38 Alkyl Hydroxystearoyl Stearate|||emollient|emollient||3
c20-40-alkyl-stearate|C20-40 Alkyl Stearate|||emollient|emollient||3
c21-28-alkane|C21-28 Alkane|||emollient|emollient||6
c32-36-isoalkyl-stearate|C32-36 Isoalkyl Stearate|||emollient|emollient||8
c8-12-acid-triglyceride|C8-12 Acid Triglyceride|||emollient|emollient||1
c8-9-isoparaffin|C8-9 Isoparaffin|||emollient|emollient||1
c9-12-alkane|C9-12 Alkane|||emollient|emollient||8
candelilla-jojoba-rice-bran-polyglyceryl-3-esters|Candelilla/Jojoba/Rice Bran Polyglyceryl-3 Esters|||emollient|emollient||3
caprylic-capric-glycerides|Caprylic/Capric Glycerides|||emollient|emollient||31
caprylic-capric-lauric-triglyceride|Caprylic/Capric/Lauric Triglyceride|||emollient|emollient||1
caprylic-capric-myristic-stearic-triglyceride|Caprylic/Capric/Myristic/Stearic Triglyceride|||emollient|emollient||1
caprylic-capric-succinic-triglyceride|Caprylic/Capric/Succinic Triglyceride|||emollient|emollient||1
caprylic-capric-triglyceride|Caprylic/Capric Triglyceride||Capric/Caprylic Triglyceride;MCT Oil;Medium Chain Triglycerides;Caprylic/Capric Triglycerides;Capryl/Capric Triglycerides|emollient|emollient||540
capryloyl-glycerin-sebacic-acid-copolymer|Capryloyl Glycerin/Sebacic Acid Copolymer|||emollient|emollient||96
carthamus-tinctorius-oleosomes|Carthamus Tinctorius Oleosomes|||emollient|emollient||14
castor-isostearate-succinate|Castor Isostearate Succinate|||emollient|emollient||1
castor-oil-propanediol-esters|Castor Oil Propanediol Esters|||emollient|emollient||3
castoryl-maleate|Castoryl Maleate|||emollient|emollient||1
cetearyl-behenate|Cetearyl Behenate|||emollient|emollient||1
cetearyl-ethylhexanoate|Cetearyl Ethylhexanoate|||emollient|emollient||9
cetearyl-isononanoate|Cetearyl Isononanoate|||emollient|emollient||9
cetearyl-nonanoate|Cetearyl Nonanoate|||emollient|emollient||6
cetearyl-olivate|Cetearyl Olivate|||emollient|emollient||17
cetearyl-palmitate|Cetearyl Palmitate|||emollient|emollient||1
cetyl-acetate|Cetyl Acetate|||emollient|emollient||8
cetyl-babassuate|Cetyl Babassuate|||emollient|emollient||3
cetyl-behenate|Cetyl Behenate|||emollient|emollient||1
cetyl-esters|Cetyl Esters|||emollient|emollient||560
cetyl-ethylhexanoate|Cetyl Ethylhexanoate|||emollient|emollient||20
cetyl-lactate|Cetyl Lactate|||emollient|emollient||1
cetyl-laurate|Cetyl Laurate|||emollient|emollient||1
cetyl-palmitate|Cetyl Palmitate|||emollient|emollient||37
cetyl-ricinoleate|Cetyl Ricinoleate|||emollient|emollient||2
cetyl-stearate|Cetyl Stearate|||emollient|emollient||17
cholesteryl-hydroxystearate|Cholesteryl Hydroxystearate|||emollient|emollient||1
cholesteryl-nonanoate|Cholesteryl Nonanoate|||emollient|emollient||1
coco-caprylate|Coco-Caprylate|||emollient|emollient||62
coco-caprylate-caprate|Coco-Caprylate/Caprate|||emollient|emollient||180
cocoglycerides|Cocoglycerides|||emollient|emollient||9
coconut-acid|Coconut Acid||Coconut Fatty Acid;Coconut Oil Fatty Acid|emollient|emollient||260
coconut-alkanes|Coconut Alkanes|||emollient|emollient||62
coconut-oil-polyglyceryl-6-esters|Coconut Oil Polyglyceryl-6 Esters|||emollient|emollient|coconut|1
crambe-abyssinica-seed-oil-phytosterol-esters|Crambe Abyssinica Seed Oil Phytosterol Esters|||emollient|emollient||17
decyl-cocoate|Decyl Cocoate|||emollient|emollient||1
decyl-isostearate|Decyl Isostearate|||emollient|emollient||1
decyl-oleate|Decyl Oleate|||emollient|emollient||14
decyl-palmitate|Decyl Palmitate|||emollient|emollient||1
decyloxazolidinone|Decyloxazolidinone|||emollient|emollient||1
di-c12-13-alkyl-malate|Di-C12-13 Alkyl Malate|||emollient|emollient||8
di-ppg-2-myreth-10-adipate|Di-PPG-2 Myreth-10 Adipate|||emollient|emollient||3
di-ppg-3-myristyl-ether-adipate|Di-PPG-3 Myristyl Ether Adipate|||emollient|emollient||1
dibutyl-adipate|Dibutyl Adipate|||emollient|emollient||9
dicaprylyl-carbonate|Dicaprylyl Carbonate|||emollient|emollient||150
dicaprylyl-ether|Dicaprylyl Ether|||emollient|emollient||160
dicaprylyl-maleate|Dicaprylyl Maleate|||emollient|emollient||1
dicocoyl-pentaerythrityl-distearyl-citrate|Dicocoyl Pentaerythrityl Distearyl Citrate|||emollient|emollient||1
diethylhexyl-2-6-naphthalate|Diethylhexyl 2,6-Naphthalate|||emollient|emollient||1
diethylhexyl-adipate|Diethylhexyl Adipate|||emollient|emollient||3
diethylhexyl-carbonate|Diethylhexyl Carbonate|||emollient|emollient||2
diethylhexyl-malate|Diethylhexyl Malate|||emollient|emollient||3
diethylhexyl-maleate|Diethylhexyl Maleate|||emollient|emollient||1
diethylhexyl-succinate|Diethylhexyl Succinate|||emollient|emollient||3
diheptyl-succinate|Diheptyl Succinate|||emollient|emollient||99
dihydroxyethyl-soyamine-dioleate|Dihydroxyethyl Soyamine Dioleate|||emollient|emollient||3
diisobutyl-adipate|Diisobutyl Adipate|||emollient|emollient||1
diisopropyl-adipate|Diisopropyl Adipate|||emollient|emollient||31
diisopropyl-dimer-dilinoleate|Diisopropyl Dimer Dilinoleate|||emollient|emollient||3
diisopropyl-sebacate|Diisopropyl Sebacate|||emollient|emollient||9
diisostearoyl-polyglyceryl-3-dimer-dilinoleate|Diisostearoyl Polyglyceryl-3 Dimer Dilinoleate|||emollient|emollient||2
diisostearyl-dimer-dilinoleate|Diisostearyl Dimer Dilinoleate|||emollient|emollient||3
diisostearyl-malate|Diisostearyl Malate|||emollient|emollient||25
dilauryl-citrate|Dilauryl Citrate|||emollient|emollient||3
dilinoleic-acid|Dilinoleic Acid|||emollient|emollient||8
dilinoleic-acid-propanediol-copolymer|Dilinoleic Acid/Propanediol Copolymer|||emollient|emollient||3
dimer-dilinoleyl-dimer-dilinoleate|Dimer Dilinoleyl Dimer Dilinoleate|||emollient|emollient||11
dimethyl-lauramine-isostearate|Dimethyl Lauramine Isostearate|||emollient|emollient||8
dimethyl-lauramine-oleate|Dimethyl Lauramine Oleate|||emollient|emollient||1
dioctyldodecyl-dodecanedioate|Dioctyldodecyl Dodecanedioate|||emollient|emollient||3
dipentaerythrityl-hexa-c5-9-acid-esters|Dipentaerythrityl Hexa C5-9 Acid Esters|||emollient|emollient||6
dipentaerythrityl-hexacaprylate-hexacaprate|Dipentaerythrityl Hexacaprylate/Hexacaprate|||emollient|emollient||6
dipentaerythrityl-hexahydroxystearate-hexastearate-hexarosinate|Dipentaerythrityl Hexahydroxystearate/Hexastearate/Hexarosinate|||emollient|emollient||1
dipentaerythrityl-pentaisononanoate|Dipentaerythrityl Pentaisononanoate|||emollient|emollient||1
dipentaerythrityl-tetrahydroxystearate-tetraisostearate|Dipentaerythrityl Tetrahydroxystearate/Tetraisostearate|||emollient|emollient||1
dipropylene-glycol-dibenzoate|Dipropylene Glycol Dibenzoate|||emollient|emollient||2
dipropylheptyl-carbonate|Dipropylheptyl Carbonate|||emollient|emollient||1
distearyl-phthalic-acid-amide|Distearyl Phthalic Acid Amide|||emollient|emollient||3
dodecane|Dodecane|||emollient|emollient||17
ethyl-canolate|Ethyl Canolate|||emollient|emollient||3
ethyl-linoleate|Ethyl Linoleate|||emollient|emollient||17
ethyl-linolenate|Ethyl Linolenate|||emollient|emollient||3
ethyl-macadamiate|Ethyl Macadamiate|||emollient|emollient||28
ethyl-oleate|Ethyl Oleate|||emollient|emollient||17
ethyl-palmate|Ethyl Palmate|||emollient|emollient||3
ethyl-palmitate|Ethyl Palmitate|||emollient|emollient||1
ethyl-stearate|Ethyl Stearate|||emollient|emollient||1
ethylhexyl-acetoxystearate|Ethylhexyl Acetoxystearate|||emollient|emollient||3
ethylhexyl-caprylate-caprate|Ethylhexyl Caprylate/Caprate|||emollient|emollient||1
ethylhexyl-cocoate|Ethylhexyl Cocoate|||emollient|emollient||3
ethylhexyl-hydroxystearate|Ethylhexyl Hydroxystearate|||emollient|emollient||11
ethylhexyl-isononanoate|Ethylhexyl Isononanoate|||emollient|emollient||3
ethylhexyl-olivate|Ethylhexyl Olivate|||emollient|emollient||31
ethylhexyl-palmitate|Ethylhexyl Palmitate||Octyl Palmitate|emollient|emollient||48
ethylhexyl-pelargonate|Ethylhexyl Pelargonate|||emollient|emollient||1
ethylhexyl-stearate|Ethylhexyl Stearate|||emollient|emollient||31
evening-primrose-oil-palm-oil-aminopropanediol-esters|Evening Primrose Oil/Palm Oil Aminopropanediol Esters|||emollient|emollient||1
fructosyl-cocoate-olivate|Fructosyl Cocoate/Olivate|||emollient|emollient||3
furfuryl-palmitate|Furfuryl Palmitate|||emollient|emollient||1
glycerin-oxybutylene-copolymer-stearyl-ether|Glycerin/Oxybutylene Copolymer Stearyl Ether|||emollient|emollient||1
glyceryl-behenate|Glyceryl Behenate|||emollient|emollient||20
glyceryl-behenate-eicosadioate|Glyceryl Behenate/Eicosadioate|||emollient|emollient||6
glyceryl-caprate|Glyceryl Caprate|||emollient|emollient||1
glyceryl-cocoate|Glyceryl Cocoate|||emollient|emollient||11
glyceryl-dibehenate|Glyceryl Dibehenate|||emollient|emollient||3
glyceryl-diisostearate|Glyceryl Diisostearate|||emollient|emollient||1
glyceryl-dilaurate|Glyceryl Dilaurate|||emollient|emollient||2
glyceryl-dioleate|Glyceryl Dioleate|||emollient|emollient||1
glyceryl-distearate|Glyceryl Distearate|||emollient|emollient||3
glyceryl-hydroxystearate|Glyceryl Hydroxystearate|||emollient|emollient||1
glyceryl-isostearate|Glyceryl Isostearate|||emollient|emollient||5
glyceryl-laurate|Glyceryl Laurate|||emollient|emollient||65
glyceryl-linoleate|Glyceryl Linoleate|||emollient|emollient||65
glyceryl-linolenate|Glyceryl Linolenate|||emollient|emollient||71
glyceryl-myristate|Glyceryl Myristate|||emollient|emollient||1
glyceryl-oleate|Glyceryl Oleate|||emollient|emollient||650
glyceryl-olivate|Glyceryl Olivate|||emollient|emollient||3
glyceryl-palmitate|Glyceryl Palmitate|||emollient|emollient||1
glyceryl-polyglyceryl-6-isostearate-behenate-esters|Glyceryl/Polyglyceryl-6 Isostearate/Behenate Esters|||emollient|emollient||1
glyceryl-ricinoleate|Glyceryl Ricinoleate|||emollient|emollient||11
glyceryl-triacetyl-hydroxystearate|Glyceryl Triacetyl Hydroxystearate|||emollient|emollient||6
glycine-soja-oil-unsaponifiables|Glycine Soja Oil Unsaponifiables|||emollient|emollient||1
glycol-cetearate|Glycol Cetearate|||emollient|emollient||3
glycol-dilaurate|Glycol Dilaurate|||emollient|emollient||1
helianthus-annuus-seed-acid|Helianthus Annuus Seed Acid|||emollient|emollient||1
helianthus-annuus-seed-oil-unsaponifiables|Helianthus Annuus Seed Oil Unsaponifiables|||emollient|emollient||6
heptyl-undecylenate|Heptyl Undecylenate|||emollient|emollient||34
hexadecane|Hexadecane|||emollient|emollient||1
hexyl-laurate|Hexyl Laurate|||emollient|emollient||6
hexyldecyl-laurate|Hexyldecyl Laurate|||emollient|emollient||3
hexyldecyl-stearate|Hexyldecyl Stearate|||emollient|emollient||1
hydrogenated-c12-18-triglycerides|Hydrogenated C12-18 Triglycerides|||emollient|emollient||1
hydrogenated-castor-oil-behenyl-esters|Hydrogenated Castor Oil Behenyl Esters|||emollient|emollient||1
hydrogenated-castor-oil-dimer-dilinoleate|Hydrogenated Castor Oil Dimer Dilinoleate|||emollient|emollient||1
hydrogenated-castor-oil-isostearate|Hydrogenated Castor Oil Isostearate|||emollient|emollient||1
hydrogenated-castor-oil-sebacic-acid-copolymer|Hydrogenated Castor Oil/Sebacic Acid Copolymer|||emollient|emollient||110
hydrogenated-coco-glycerides|Hydrogenated Coco-Glycerides|||emollient|emollient||14
hydrogenated-coconut-acid|Hydrogenated Coconut Acid|||emollient|emollient||11
hydrogenated-didecene|Hydrogenated Didecene|||emollient|emollient||1
hydrogenated-ethylhexyl-olivate|Hydrogenated Ethylhexyl Olivate|||emollient|emollient||90
hydrogenated-farnesene|Hydrogenated Farnesene|||emollient|emollient||28
hydrogenated-olive-oil-caprylyl-esters|Hydrogenated Olive Oil Caprylyl Esters|||emollient|emollient||1
hydrogenated-olive-oil-myristyl-esters|Hydrogenated Olive Oil Myristyl Esters|||emollient|emollient||1
hydrogenated-olive-oil-stearyl-esters|Hydrogenated Olive Oil Stearyl Esters|||emollient|emollient||3
hydrogenated-olive-oil-unsaponifiables|Hydrogenated Olive Oil Unsaponifiables|||emollient|emollient||90
hydrogenated-palm-glyceride|Hydrogenated Palm Glyceride|||emollient|emollient||1
hydrogenated-palm-glycerides|Hydrogenated Palm Glycerides|||emollient|emollient||11
hydrogenated-palm-glycerides-citrate|Hydrogenated Palm Glycerides Citrate|||emollient|emollient||230
hydrogenated-palm-kernel-glycerides|Hydrogenated Palm Kernel Glycerides|||emollient|emollient||2
hydrogenated-palm-palm-kernel-oil-peg-6-esters|Hydrogenated Palm/Palm Kernel Oil PEG-6 Esters|||emollient|emollient||1
hydrogenated-poly-c6-14-olefin|Hydrogenated Poly(C6-14 Olefin)|||emollient|emollient||1
hydrogenated-polydecene|Hydrogenated Polydecene|||emollient|emollient||23
hydrogenated-polyisobutene|Hydrogenated Polyisobutene|||emollient|emollient||11
hydrogenated-soy-glycerides|Hydrogenated Soy Glycerides|||emollient|emollient||1
hydrogenated-sunflower-seed-oil-glyceryl-esters|Hydrogenated Sunflower Seed Oil Glyceryl Esters|||emollient|emollient||3
hydrogenated-sunflower-seed-oil-polyglyceryl-3-esters|Hydrogenated Sunflower Seed Oil Polyglyceryl-3 Esters|||emollient|emollient||3
hydrogenated-vegetable-glycerides|Hydrogenated Vegetable Glycerides|||emollient|emollient||3
hydrogenated-vegetable-glycerides-citrate|Hydrogenated Vegetable Glycerides Citrate|||emollient|emollient||37
hydrolyzed-jojoba-esters|Hydrolyzed Jojoba Esters|||emollient|emollient||73
hydroxystearic-linolenic-oleic-polyglycerides|Hydroxystearic/Linolenic/Oleic Polyglycerides|||emollient|emollient||1
isoamyl-cocoate|Isoamyl Cocoate|||emollient|emollient||3
isoamyl-laurate|Isoamyl Laurate|||emollient|emollient||71
isocetyl-stearate|Isocetyl Stearate|||emollient|emollient||1
isocetyl-stearoyl-stearate|Isocetyl Stearoyl Stearate|||emollient|emollient||1
isodecyl-neopentanoate|Isodecyl Neopentanoate|||emollient|emollient||20
isodecyl-oleate|Isodecyl Oleate|||emollient|emollient||6
isododecane|Isododecane|||emollient|emollient||230
isoeicosane|Isoeicosane|||emollient|emollient||1
isohexadecane|Isohexadecane|||emollient|emollient||100
isononyl-isononanoate|Isononyl Isononanoate|||emollient|emollient||20
isopropyl-isostearate|Isopropyl Isostearate|||emollient|emollient||5
isopropyl-lanolate|Isopropyl Lanolate|||emollient|emollient||3
isopropyl-laurate|Isopropyl Laurate|||emollient|emollient||3
isopropyl-lauroyl-sarcosinate|Isopropyl Lauroyl Sarcosinate|||emollient|emollient||2
isopropyl-myristate|Isopropyl Myristate|||emollient|emollient||430
isopropyl-palmitate|Isopropyl Palmitate|||emollient|emollient||140
isopropyl-stearate|Isopropyl Stearate|||emollient|emollient||1
isosorbide-dicaprylate|Isosorbide Dicaprylate|||emollient|emollient||1
isostearic-acid|Isostearic Acid|||emollient|emollient||3
isostearyl-glycolate|Isostearyl Glycolate|||emollient|emollient||3
isostearyl-hydroxystearate|Isostearyl Hydroxystearate|||emollient|emollient||8
isostearyl-isostearate|Isostearyl Isostearate|||emollient|emollient||8
isostearyl-lactate|Isostearyl Lactate|||emollient|emollient||3
isostearyl-neopentanoate|Isostearyl Neopentanoate|||emollient|emollient||17
isostearyl-palmitate|Isostearyl Palmitate|||emollient|emollient||1
isotridecyl-isononanoate|Isotridecyl Isononanoate|||emollient|emollient||1
jojoba-esters|Jojoba Esters|||emollient|emollient||140
jojoba-wax-peg-120-esters|Jojoba Wax PEG-120 Esters|||emollient|emollient|waxes|3
lactis-lipida|Lactis Lipida|||emollient|emollient||1
lauric-acid|Lauric Acid|||emollient|emollient||82
lauryl-lactate|Lauryl Lactate|||emollient|emollient||8
lauryl-laurate|Lauryl Laurate|||emollient|emollient||14
lauryl-myristyl-polyricinoleate|Lauryl/Myristyl Polyricinoleate|||emollient|emollient||31
lauryl-oleate|Lauryl Oleate|||emollient|emollient||1
lauryl-pca|Lauryl PCA|||emollient|emollient||6
linoleic-acid|Linoleic Acid|||emollient|emollient||51
linolenic-acid|Linolenic Acid|||emollient|emollient||28
linseed-acid|Linseed Acid|||emollient|emollient||3
mango-butter-dimer-dilinoleyl-esters-dimer-dilinoleate-copolymer|Mango Butter Dimer Dilinoleyl Esters/Dimer Dilinoleate Copolymer|||emollient|emollient||1
meadowfoam-estolide|Meadowfoam Estolide|||emollient|emollient||6
methyl-cocoate|Methyl Cocoate|||emollient|emollient||56
methyl-glucose-caprate-caprylate-oleate|Methyl Glucose Caprate/Caprylate/Oleate|||emollient|emollient||3
methylheptyl-isostearate|Methylheptyl Isostearate|||emollient|emollient||14
moringa-oil-hydrogenated-moringa-oil-esters|Moringa Oil/Hydrogenated Moringa Oil Esters|||emollient|emollient||6
myreth-3-myristate|Myreth-3 Myristate|||emollient|emollient||3
myristic-acid|Myristic Acid|||emollient|emollient||14
myristyl-glycol|Myristyl Glycol|||emollient|emollient||3
myristyl-lactate|Myristyl Lactate|||emollient|emollient||3
myristyl-laurate|Myristyl Laurate|||emollient|emollient||3
myristyl-myristate|Myristyl Myristate|||emollient|emollient||42
myristyl-theobroma-grandiflorum-seedate|Myristyl Theobroma Grandiflorum Seedate|||emollient|emollient||1
neopentyl-glycol-dicaprylate-dicaprate|Neopentyl Glycol Dicaprylate/Dicaprate|||emollient|emollient||1
neopentyl-glycol-diethylhexanoate|Neopentyl Glycol Diethylhexanoate|||emollient|emollient||1
neopentyl-glycol-diheptanoate|Neopentyl Glycol Diheptanoate|||emollient|emollient||51
octyldodecyl-citrate-crosspolymer|Octyldodecyl Citrate Crosspolymer|||emollient|emollient||42
octyldodecyl-myristate|Octyldodecyl Myristate|||emollient|emollient||3
octyldodecyl-neopentanoate|Octyldodecyl Neopentanoate|||emollient|emollient||1
octyldodecyl-oleate|Octyldodecyl Oleate|||emollient|emollient||3
octyldodecyl-pca|Octyldodecyl PCA|||emollient|emollient||1
octyldodecyl-ricinoleate|Octyldodecyl Ricinoleate|||emollient|emollient||14
octyldodecyl-stearate|Octyldodecyl Stearate|||emollient|emollient||1
octyldodecyl-stearoyl-stearate|Octyldodecyl Stearoyl Stearate|||emollient|emollient||6
olea-europaea-oil-unsaponifiables|Olea Europaea Oil Unsaponifiables|||emollient|emollient||3
oleic-acid|Oleic Acid|||emollient|emollient||71
oleic-linoleic-linolenic-polyglycerides|Oleic/Linoleic/Linolenic Polyglycerides|||emollient|emollient||3
oleyl-acetate|Oleyl Acetate|||emollient|emollient||1
oleyl-erucate|Oleyl Erucate|||emollient|emollient||3
olive-oil-decyl-esters|Olive Oil Decyl Esters|||emollient|emollient||3
olive-oil-peg-7-esters|Olive Oil PEG-7 Esters|||emollient|emollient||2
olive-oil-peg-8-esters|Olive Oil PEG-8 Esters|||emollient|emollient||3
olive-oil-polyglyceryl-6-esters|Olive Oil Polyglyceryl-6 Esters|||emollient|emollient||8
palm-acid|Palm Acid||Palm Oil Fatty Acid|emollient|emollient||3
palm-glycerides|Palm Glycerides|||emollient|emollient||3
palm-kernel-acid|Palm Kernel Acid|||emollient|emollient||6
palm-kernel-glycerides|Palm Kernel Glycerides|||emollient|emollient||1
palmitic-acid|Palmitic Acid|||emollient|emollient||93
pca-glyceryl-oleate|PCA Glyceryl Oleate|||emollient|emollient||71
pentaclethra-macroloba-seed-oil-behenic-acid-aminopropanediol-amides-esters|Pentaclethra Macroloba Seed Oil/Behenic Acid/Aminopropanediol Amides/Esters|||emollient|emollient||3
pentaerythrityl-distearate|Pentaerythrityl Distearate|||emollient|emollient||4
pentaerythrityl-stearate|Pentaerythrityl Stearate|||emollient|emollient||1
pentaerythrityl-stearate-caprate-caprylate-adipate|Pentaerythrityl Stearate/Caprate/Caprylate/Adipate|||emollient|emollient||1
pentaerythrityl-tetrabehenate|Pentaerythrityl Tetrabehenate|||emollient|emollient||1
pentaerythrityl-tetracaprylate-tetracaprate|Pentaerythrityl Tetracaprylate/Tetracaprate|||emollient|emollient||23
pentaerythrityl-tetraethylhexanoate|Pentaerythrityl Tetraethylhexanoate|||emollient|emollient||14
pentaerythrityl-tetraisostearate|Pentaerythrityl Tetraisostearate|||emollient|emollient||8
pentaerythrityl-tetrastearate|Pentaerythrityl Tetrastearate|||emollient|emollient||6
persea-gratissima-oil-unsaponifiables|Persea Gratissima Oil Unsaponifiables|||emollient|emollient||1
phenethyl-benzoate|Phenethyl Benzoate|||emollient|emollient||11
phenoxyethyl-caprylate|Phenoxyethyl Caprylate|||emollient|emollient||1
phytol|Phytol|||emollient|emollient||1
phytosteryl-behenyl-octyldodecyl-lauroyl-glutamate|Phytosteryl/Behenyl/Octyldodecyl Lauroyl Glutamate|||emollient|emollient||1
phytosteryl-canola-glycerides|Phytosteryl Canola Glycerides|||emollient|emollient||1
phytosteryl-isostearate|Phytosteryl Isostearate|||emollient|emollient||1
phytosteryl-isostearyl-cetyl-stearyl-behenyl-dimer-dilinoleate|Phytosteryl/Isostearyl/Cetyl/Stearyl/Behenyl Dimer Dilinoleate|||emollient|emollient||1
phytosteryl-isostearyl-dimer-dilinoleate|Phytosteryl Isostearyl Dimer Dilinoleate|||emollient|emollient||1
phytosteryl-macadamiate|Phytosteryl Macadamiate|||emollient|emollient||1
phytosteryl-octyldodecyl-lauroyl-glutamate|Phytosteryl/Octyldodecyl Lauroyl Glutamate|||emollient|emollient||17
pinus-sibirica-seed-oil-polyglyceryl-6-esters|Pinus Sibirica Seed Oil Polyglyceryl-6 Esters|||emollient|emollient||1
polyamide-8|Polyamide-8|||emollient|emollient||14
polybutene|Polybutene|||emollient|emollient||6
polycitronellol|Polycitronellol|||emollient|emollient||3
polycitronellol-t-butyl-ether|Polycitronellol t-Butyl Ether|||emollient|emollient||3
polyisobutene|Polyisobutene|||emollient|emollient||28
polyvinyl-laurate|Polyvinyl Laurate|||emollient|emollient||1
ppg-10-cetyl-ether|PPG-10 Cetyl Ether|||emollient|emollient||1
ppg-12-smdi-copolymer|PPG-12/SMDI Copolymer|||emollient|emollient||1
ppg-14-butyl-ether|PPG-14 Butyl Ether|||emollient|emollient||9
ppg-15-stearyl-ether|PPG-15 Stearyl Ether|||emollient|emollient||3
ppg-2-myristyl-ether-propionate|PPG-2 Myristyl Ether Propionate|||emollient|emollient||14
ppg-20-methyl-glucose-ether-distearate|PPG-20 Methyl Glucose Ether Distearate|||emollient|emollient||6
ppg-3-benzyl-ether-ethylhexanoate|PPG-3 Benzyl Ether Ethylhexanoate|||emollient|emollient||6
ppg-3-benzyl-ether-myristate|PPG-3 Benzyl Ether Myristate|||emollient|emollient||120
ppg-3-isostearyl-methyl-ether|PPG-3 Isostearyl Methyl Ether|||emollient|emollient||3
ppg-3-myristyl-ether|PPG-3 Myristyl Ether|||emollient|emollient||11
ppg-5-pentaerythrityl-ether|PPG-5 Pentaerythrityl Ether|||emollient|emollient||1
propanediol-dicaprylate|Propanediol Dicaprylate|||emollient|emollient||3
propanediol-dicaprylate-caprate|Propanediol Dicaprylate/Caprate|||emollient|emollient||3
propylene-glycol-caprylate|Propylene Glycol Caprylate|||emollient|emollient||1
propylene-glycol-dibenzoate|Propylene Glycol Dibenzoate|||emollient|emollient||37
propylene-glycol-dicaprate|Propylene Glycol Dicaprate|||emollient|emollient||1
propylene-glycol-dicaprylate|Propylene Glycol Dicaprylate|||emollient|emollient||1
propylene-glycol-dicaprylate-dicaprate|Propylene Glycol Dicaprylate/Dicaprate|||emollient|emollient||220
propylene-glycol-diethylhexanoate|Propylene Glycol Diethylhexanoate|||emollient|emollient||1
propylene-glycol-dipelargonate|Propylene Glycol Dipelargonate|||emollient|emollient||1
propylene-glycol-isostearate|Propylene Glycol Isostearate|||emollient|emollient||1
propylene-glycol-laurate|Propylene Glycol Laurate|||emollient|emollient||1
propylene-glycol-oleate|Propylene Glycol Oleate|||emollient|emollient||1
propylene-glycol-stearate|Propylene Glycol Stearate|||emollient|emollient||1
propylheptyl-caprylate|Propylheptyl Caprylate|||emollient|emollient||7
prunus-amygdalus-dulcis-oleosomes|Prunus Amygdalus Dulcis Oleosomes|||emollient|emollient||1
raspberry-seed-oil-palm-oil-aminopropanediol-esters|Raspberry Seed Oil/Palm Oil Aminopropanediol Esters|||emollient|emollient||1
sesamum-indicum-oil-unsaponifiables|Sesamum Indicum Oil Unsaponifiables|||emollient|emollient||1
shea-butter-cetyl-esters|Shea Butter Cetyl Esters|||emollient|emollient|shea|3
shea-butter-ethyl-esters|Shea Butter Ethyl Esters|||emollient|emollient|shea|28
shea-butter-glycerides|Shea Butter Glycerides|||emollient|emollient|shea|3
shea-butter-polyglyceryl-6-esters|Shea Butter Polyglyceryl-6 Esters|||emollient|emollient|shea|3
silybum-marianum-ethyl-ester|Silybum Marianum Ethyl Ester|||emollient|emollient||3
soy-acid|Soy Acid|||emollient|emollient||25
soybean-glycerides|Soybean Glycerides|||emollient|emollient||3
soybean-oil-peg-8-esters|Soybean Oil PEG-8 Esters|||emollient|emollient||1
squalane|Squalane|||emollient|emollient||230
squalene|Squalene|||emollient|emollient||14
stearic-acid|Stearic Acid||Acide Stéarique;Ácido Esteárico|emollient|emollient||230
stearoyl-inulin|Stearoyl Inulin|||emollient|emollient||1
stearyl-acetate|Stearyl Acetate|||emollient|emollient||1
stearyl-behenate|Stearyl Behenate|||emollient|emollient||6
stearyl-caprylate|Stearyl Caprylate|||emollient|emollient||1
stearyl-citrate|Stearyl Citrate|||emollient|emollient||17
stearyl-heptanoate|Stearyl Heptanoate|||emollient|emollient||1
stearyl-octyldodecyl-citrate-crosspolymer|Stearyl/Octyldodecyl Citrate Crosspolymer|||emollient|emollient||1
stearyl-stearate|Stearyl Stearate|||emollient|emollient||20
stearyl-stearoyl-stearate|Stearyl Stearoyl Stearate|||emollient|emollient||1
sunflower-seed-oil-glycerides|Sunflower Seed Oil Glycerides|||emollient|emollient||6
sunflower-seed-oil-peg-8-esters|Sunflower Seed Oil PEG-8 Esters|||emollient|emollient||1
sunflower-seed-oil-polyglyceryl-10-esters|Sunflower Seed Oil Polyglyceryl-10 Esters|||emollient|emollient||1
sunflower-seed-oil-polyglyceryl-6-esters|Sunflower Seed Oil Polyglyceryl-6 Esters|||emollient|emollient||1
sweet-almond-oil-peg-8-esters|Sweet Almond Oil PEG-8 Esters|||emollient|emollient||8
sweet-almond-oil-polyglyceryl-4-esters|Sweet Almond Oil Polyglyceryl-4 Esters|||emollient|emollient||3
sweet-almond-oil-polyglyceryl-6-esters|Sweet Almond Oil Polyglyceryl-6 Esters|||emollient|emollient||1
tall-oil-glycerides|Tall Oil Glycerides|||emollient|emollient||1
tallow-acid|Tallow Acid|||emollient|emollient||1
triarachidin|Triarachidin|||emollient|emollient||1
tribehenin|Tribehenin|||emollient|emollient||25
tribehenin-peg-20-esters|Tribehenin PEG-20 Esters|||emollient|emollient||1
tricaprylin|Tricaprylin|||emollient|emollient||1
tricaprylyl-citrate|Tricaprylyl Citrate|||emollient|emollient||3
tridecane|Tridecane|||emollient|emollient||8
tridecyl-neopentanoate|Tridecyl Neopentanoate|||emollient|emollient||1
tridecyl-salicylate|Tridecyl Salicylate|||emollient|emollient||3
tridecyl-stearate|Tridecyl Stearate|||emollient|emollient||6
tridecyl-trimellitate|Tridecyl Trimellitate|||emollient|emollient||8
triethylhexanoin|Triethylhexanoin|||emollient|emollient||6
triheptanoin|Triheptanoin|||emollient|emollient||17
triisononanoin|Triisononanoin|||emollient|emollient||1
triisostearin|Triisostearin|||emollient|emollient||2
triisostearyl-citrate|Triisostearyl Citrate|||emollient|emollient||3
triisotridecyl-trimellitate|Triisotridecyl Trimellitate|||emollient|emollient||1
trilaurin|Trilaurin|||emollient|emollient||1
trilinolein|Trilinolein|||emollient|emollient||1
trilinolenin|Trilinolenin|||emollient|emollient||1
trimethylolpropane-tricaprylate-tricaprate|Trimethylolpropane Tricaprylate/Tricaprate|||emollient|emollient||3
trioctyldodecyl-citrate|Trioctyldodecyl Citrate|||emollient|emollient||1
triolein|Triolein|||emollient|emollient||3
tripalmitin|Tripalmitin|||emollient|emollient||1
tripelargonin|Tripelargonin|||emollient|emollient||1
tristearin|Tristearin|||emollient|emollient||1
tristearyl-citrate|Tristearyl Citrate|||emollient|emollient||3
triticum-vulgare-germ-oil-unsaponifiables|Triticum Vulgare Germ Oil Unsaponifiables|||emollient|emollient||1
undecane|Undecane|||emollient|emollient||8
wheat-germ-glycerides|Wheat Germ Glycerides|||emollient|emollient||1
xylityl-sesquicaprylate|Xylityl Sesquicaprylate|||emollient|emollient||8
2-oleamido-1-3-octadecanediol|2-Oleamido-1,3-Octadecanediol|||lipid|emollient||270
beta-sitosterol|Beta-Sitosterol|||lipid|emollient||17
brassica-campestris-sterols|Brassica Campestris Sterols|Rapeseed sterols||lipid|emollient||3
caprooyl-phytosphingosine|Caprooyl Phytosphingosine|||lipid|emollient||1
caprooyl-sphingosine|Caprooyl Sphingosine|||lipid|emollient||1
ceramide-1|Ceramide 1|||lipid|emollient||3
ceramide-2|Ceramide 2|||lipid|emollient||1
ceramide-3|Ceramide 3|||lipid|emollient||8
ceramide-6-ii|Ceramide 6 II|||lipid|emollient||1
ceramide-ap|Ceramide AP|||lipid|emollient||11
ceramide-as|Ceramide AS|||lipid|emollient||1
ceramide-eop|Ceramide EOP|||lipid|emollient||8
ceramide-eos|Ceramide EOS|||lipid|emollient||1
ceramide-ng|Ceramide NG|||lipid|emollient||54
ceramide-np|Ceramide NP|||lipid|emollient||37
ceramide-ns|Ceramide NS|||lipid|emollient||1
cetylhydroxyproline-palmitamide|Cetylhydroxyproline Palmitamide|||lipid|emollient||1
cholesterol|Cholesterol|||lipid|emollient||23
euterpe-oleracea-sterols|Euterpe Oleracea Sterols|Acai sterols||lipid|emollient||6
glucosyl-ceramide|Glucosyl Ceramide|||lipid|emollient||1
glycine-soja-sterols|Glycine Soja Sterols|Soybean sterols||lipid|emollient||42
glycolipids|Glycolipids|||lipid|emollient||54
glycosphingolipids|Glycosphingolipids|||lipid|emollient||6
hydroxypalmitoyl-sphinganine|Hydroxypalmitoyl Sphinganine|||lipid|emollient||3
hydroxypropyl-bispalmitamide-mea|Hydroxypropyl Bispalmitamide MEA|||lipid|emollient||1
methylarachidic-acid|Methylarachidic Acid|||lipid|emollient||6
milk-lipids|Milk Lipids|||lipid|emollient||1
phospholipids|Phospholipids|||lipid|emollient||180
phytosphingosine|Phytosphingosine|||lipid|emollient||14
phytosterols|Phytosterols|||lipid|emollient||14
punica-granatum-sterols|Punica Granatum Sterols|Pomegranate sterols||lipid|emollient||1
salicyloyl-phytosphingosine|Salicyloyl Phytosphingosine|||lipid|emollient||1
sphingolipids|Sphingolipids|||lipid|emollient||8
`;
