// id | INCI name | everyday name | aliases | role | tags | families | hair labels in 10,000
export default `
almond-oil-glycereth-8-esters|Almond Oil Glycereth-8 Esters|||emulsifier|||1
arachidyl-glucoside|Arachidyl Glucoside|||emulsifier|||8
argan-oil-glycereth-8-esters|Argan Oil Glycereth-8 Esters|||emulsifier|||3
babassu-oil-glycereth-8-esters|Babassu Oil Glycereth-8 Esters|||emulsifier|||3
beeswax-acid|Beeswax Acid|||emulsifier||waxes|1
beheneth-10|Beheneth-10|||emulsifier|||1
beheneth-25|Beheneth-25|||emulsifier|||1
beheneth-30|Beheneth-30|||emulsifier|||1
beheneth-5|Beheneth-5|||emulsifier|||1
buteth-3|Buteth-3|||emulsifier|||14
butyloctanoic-acid|Butyloctanoic Acid|||emulsifier|||1
c11-15-alketh-7|C11-15 Alketh-7|||emulsifier|||3
c11-15-pareth-12|C11-15 Pareth-12|||emulsifier|||3
c11-15-pareth-40|C11-15 Pareth-40|||emulsifier|||3
c11-15-pareth-5|C11-15 Pareth-5|||emulsifier|||6
c11-15-pareth-7|C11-15 Pareth-7|||emulsifier|||200
c11-15-pareth-9|C11-15 Pareth-9|||emulsifier|||6
c11-15-sec-pareth-12|C11-15 sec-Pareth-12|||emulsifier|||3
c12-13-alketh-23|C12-13 Alketh-23|||emulsifier|||6
c12-13-alketh-3|C12-13 Alketh-3|||emulsifier|||8
c12-13-pareth-2|C12-13 Pareth-2|||emulsifier|||1
c12-13-pareth-23|C12-13 Pareth-23|||emulsifier|||73
c12-13-pareth-3|C12-13 Pareth-3|||emulsifier|||76
c12-13-pareth-4|C12-13 Pareth-4|||emulsifier|||3
c12-13-pareth-9|C12-13 Pareth-9|||emulsifier|||25
c12-14-pareth-12|C12-14 Pareth-12|||emulsifier|||3
c12-14-pareth-3|C12-14 Pareth-3|||emulsifier|||3
c12-14-pareth-5|C12-14 Pareth-5|||emulsifier|||1
c12-14-sec-pareth-7|C12-14 sec-Pareth-7|||emulsifier|||1
c12-15-pareth-12|C12-15 Pareth-12|||emulsifier|||6
c12-15-pareth-3|C12-15 Pareth-3|||emulsifier|||14
c12-15-pareth-3-phosphate|C12-15 Pareth-3 Phosphate|||emulsifier|||1
c12-15-pareth-7|C12-15 Pareth-7|||emulsifier|||1
c12-15-pareth-9|C12-15 Pareth-9|||emulsifier|||3
c12-16-alketh-9|C12-16 Alketh-9|||emulsifier|||3
c12-16-pareth-9|C12-16 Pareth-9|||emulsifier|||45
c12-20-acid-peg-8-ester|C12-20 Acid PEG-8 Ester|||emulsifier|||1
c12-20-alkyl-glucoside|C12-20 Alkyl Glucoside|||emulsifier|||11
c20-22-alkyl-phosphate|C20-22 Alkyl Phosphate|||emulsifier|||3
c20-40-pareth-10|C20-40 Pareth-10|||emulsifier|||3
c30-38-olefin-isopropyl-maleate-ma-copolymer|C30-38 Olefin/Isopropyl Maleate/MA Copolymer|||emulsifier|||1
c9-11-pareth-8|C9-11 Pareth-8|||emulsifier|||1
capric-acid|Capric Acid|||emulsifier|||28
caprylic-acid|Caprylic Acid|||emulsifier|||62
caprylyl-capryl-wheat-bran-straw-glycosides|Caprylyl/Capryl Wheat Bran/Straw Glycosides|||emulsifier|||6
castor-oil-hydrogenated-ethoxylated|Castor Oil Hydrogenated Ethoxylated|||emulsifier|||3
ceteareth-12|Ceteareth-12|||emulsifier|||8
ceteareth-15|Ceteareth-15|||emulsifier|||1
ceteareth-18|Ceteareth-18|||emulsifier|||3
ceteareth-2|Ceteareth-2|||emulsifier|||3
ceteareth-2-phosphate|Ceteareth-2 Phosphate|||emulsifier|||1
ceteareth-20|Ceteareth-20|||emulsifier|||200
ceteareth-22|Ceteareth-22|||emulsifier|||3
ceteareth-23|Ceteareth-23|||emulsifier|||6
ceteareth-25|Ceteareth-25|||emulsifier|||51
ceteareth-3|Ceteareth-3|||emulsifier|||3
ceteareth-30|Ceteareth-30|||emulsifier|||11
ceteareth-33|Ceteareth-33|||emulsifier|||25
ceteareth-50|Ceteareth-50|||emulsifier|||3
ceteareth-6|Ceteareth-6|||emulsifier|||3
ceteareth-6-olivate|Ceteareth-6 Olivate|||emulsifier|||1
ceteareth-60|Ceteareth-60|||emulsifier|||3
ceteareth-60-myristyl-glycol|Ceteareth-60 Myristyl Glycol|||emulsifier|||56
ceteareth-7|Ceteareth-7|||emulsifier|||11
cetearyl-glucoside|Cetearyl Glucoside|||emulsifier|||31
cetearyl-wheat-straw-glycosides|Cetearyl Wheat Straw Glycosides|||emulsifier|||2
ceteth-10|Ceteth-10|||emulsifier|||3
ceteth-10-phosphate|Ceteth-10 Phosphate|||emulsifier|||17
ceteth-15|Ceteth-15|||emulsifier|||1
ceteth-2|Ceteth-2|||emulsifier|||1
ceteth-20|Ceteth-20|||emulsifier|||20
ceteth-20-phosphate|Ceteth-20 Phosphate|||emulsifier|||1
ceteth-24|Ceteth-24|||emulsifier|||1
ceteth-3|Ceteth-3|||emulsifier|||1
ceteth-5|Ceteth-5|||emulsifier|||1
cetyl-phosphate|Cetyl Phosphate|||emulsifier|||1
choleth-15|Choleth-15|||emulsifier|||1
coceth-7|Coceth-7|||emulsifier|||17
dea-cetyl-phosphate|DEA-Cetyl Phosphate|||emulsifier|||1
dea-oleth-10-phosphate|DEA-Oleth-10 Phosphate|||emulsifier|||1
dea-oleth-3-phosphate|DEA-Oleth-3 Phosphate|||emulsifier|||1
deceth-3|Deceth-3|||emulsifier|||11
deceth-5|Deceth-5|||emulsifier|||3
deceth-7|Deceth-7|||emulsifier|||1
deceth-8|Deceth-8|||emulsifier|||1
dextrin-palmitate|Dextrin Palmitate|||emulsifier|||1
dextrin-palmitate-ethylhexanoate|Dextrin Palmitate/Ethylhexanoate|||emulsifier|||1
dicetyl-phosphate|Dicetyl Phosphate|||emulsifier|||17
dimethyl-lauramide-myristamide|Dimethyl Lauramide/Myristamide|||emulsifier|||8
dimethyl-stearamine|Dimethyl Stearamine|||emulsifier|||25
dioctyldodeceth-2-lauroyl-glutamate|Dioctyldodeceth-2 Lauroyl Glutamate|||emulsifier|||3
disodium-cetearyl-sulfosuccinate|Disodium Cetearyl Sulfosuccinate|||emulsifier|||1
disodium-ethylene-dicocamide-peg-15-disulfate|Disodium Ethylene Dicocamide PEG-15 Disulfate|||emulsifier|||2
disodium-stearoyl-glutamate|Disodium Stearoyl Glutamate|||emulsifier|||6
disteareth-75-ipdi|Disteareth-75 IPDI|||emulsifier|||23
emulsifying-wax|Emulsifying Wax||Emulsifying Wax NF;E-Wax;Polawax|emulsifier|||3
glycereth-17-cocoate|Glycereth-17 Cocoate|||emulsifier|||1
glycereth-18-ethylhexanoate|Glycereth-18 Ethylhexanoate|||emulsifier|||1
glycereth-2-cocoate|Glycereth-2 Cocoate|||emulsifier|||56
glycereth-7-caprylate-caprate|Glycereth-7 Caprylate/Caprate|||emulsifier|||1
glycereth-7-cocoate|Glycereth-7 Cocoate|||emulsifier|||1
glycereth-7-triacetate|Glycereth-7 Triacetate|||emulsifier|||6
glyceryl-caprylate|Glyceryl Caprylate|||emulsifier|||190
glyceryl-caprylate-caprate|Glyceryl Caprylate/Caprate|||emulsifier|||23
glyceryl-citrate-lactate-linoleate-oleate|Glyceryl Citrate/Lactate/Linoleate/Oleate|||emulsifier|||3
glyceryl-oleate-citrate|Glyceryl Oleate Citrate|||emulsifier|||2
glyceryl-stearate|Glyceryl Stearate||Glyceryl Monostearate;Glycerol Monostearate|emulsifier|emollient||470
glyceryl-stearate-citrate|Glyceryl Stearate Citrate|||emulsifier|||14
glyceryl-stearate-se|Glyceryl Stearate SE|||emulsifier|emollient||93
glycol-montanate|Glycol Montanate|||emulsifier|||1
glycol-palmitate|Glycol Palmitate|||emulsifier|||11
hydrogenated-lecithin|Hydrogenated Lecithin|||emulsifier|||31
hydrogenated-phosphatidylcholine|Hydrogenated Phosphatidylcholine|||emulsifier|||1
hydroxylated-lecithin|Hydroxylated Lecithin|||emulsifier|||1
hydroxystearic-acid|Hydroxystearic Acid|||emulsifier|||4
inulin-lauryl-carbamate|Inulin Lauryl Carbamate|||emulsifier|||6
isoceteth-10|Isoceteth-10|||emulsifier|||3
isoceteth-20|Isoceteth-20|||emulsifier|||23
isosteareth-10|Isosteareth-10|||emulsifier|||3
isosteareth-20|Isosteareth-20|||emulsifier|||1
jojoba-oil-glycereth-8-esters|Jojoba Oil Glycereth-8 Esters|||emulsifier|||6
laneth-15|Laneth-15|||emulsifier|||1
laneth-16|Laneth-16|||emulsifier|||1
laneth-5|Laneth-5|||emulsifier|||3
laureth-10|Laureth-10|||emulsifier|||31
laureth-12|Laureth-12|||emulsifier|||11
laureth-2|Laureth-2|||emulsifier|||150
laureth-2-benzoate|Laureth-2 Benzoate|||emulsifier|||1
laureth-20|Laureth-20|||emulsifier|||1
laureth-21|Laureth-21|||emulsifier|||1
laureth-23|Laureth-23|||emulsifier|||160
laureth-25|Laureth-25|||emulsifier|||1
laureth-3|Laureth-3|||emulsifier|||62
laureth-30|Laureth-30|||emulsifier|||1
laureth-4|Laureth-4|||emulsifier|||500
laureth-4-phosphate|Laureth-4 Phosphate|||emulsifier|||3
laureth-5|Laureth-5|||emulsifier|||6
laureth-6|Laureth-6|||emulsifier|||3
laureth-7|Laureth-7|||emulsifier|||59
laureth-7-citrate|Laureth-7 Citrate|||emulsifier|||3
laureth-8|Laureth-8|||emulsifier|||3
laureth-9|Laureth-9|||emulsifier|||130
lecithin|Lecithin||Soy Lecithin;Sunflower Lecithin|emulsifier|||270
lysolecithin|Lysolecithin|||emulsifier|||8
macadamia-seed-oil-glycereth-8-esters|Macadamia Seed Oil Glycereth-8 Esters|||emulsifier|||1
methyl-glucose-dioleate|Methyl Glucose Dioleate|||emulsifier|||3
methyl-glucose-sesquistearate|Methyl Glucose Sesquistearate|||emulsifier|||3
myreth-3|Myreth-3|||emulsifier|||1
myristyl-glucoside|Myristyl Glucoside|||emulsifier|||3
nonoxynol-10|Nonoxynol-10|||emulsifier|||1
octoxynol-12|Octoxynol-12|||emulsifier|||1
octyldodeceth-16|Octyldodeceth-16|||emulsifier|||1
octyldodeceth-25|Octyldodeceth-25|||emulsifier|||3
octyldodecyl-xyloside|Octyldodecyl Xyloside|||emulsifier|||1
oleaminopropylamineth-3-hcl|Oleaminopropylamineth-3 HCl|||emulsifier|||1
oleth-10|Oleth-10|||emulsifier|||54
oleth-10-phosphate|Oleth-10 Phosphate|||emulsifier|||1
oleth-2|Oleth-2|||emulsifier|||1
oleth-20|Oleth-20|||emulsifier|||56
oleth-25|Oleth-25|||emulsifier|||1
oleth-3|Oleth-3|||emulsifier|||1
oleth-3-phosphate|Oleth-3 Phosphate|||emulsifier|||1
oleth-30|Oleth-30|||emulsifier|||11
oleth-5|Oleth-5|||emulsifier|||3
oleth-5-phosphate|Oleth-5 Phosphate|||emulsifier|||8
oleth-7|Oleth-7|||emulsifier|||1
olive-oil-glycereth-8-esters|Olive Oil Glycereth-8 Esters|||emulsifier|||6
palmeth-2-phosphate|Palmeth-2 Phosphate|||emulsifier|||1
peg-10-isostearate|PEG-10 Isostearate|||emulsifier|||1
peg-10-olive-glycerides|PEG-10 Olive Glycerides|||emulsifier|||8
peg-10-phytosterol|PEG-10 Phytosterol|||emulsifier|||1
peg-10-sorbitan-laurate|PEG-10 Sorbitan Laurate|||emulsifier|||1
peg-10-soy-sterol|PEG-10 Soy Sterol|||emulsifier|||1
peg-10-stearate|PEG-10 Stearate|||emulsifier|||1
peg-10-sunflower-glycerides|PEG-10 Sunflower Glycerides|||emulsifier|||6
peg-100-stearate|PEG-100 Stearate|||emulsifier|||140
peg-12-allyl-ether|PEG-12 Allyl Ether|||emulsifier|||25
peg-12-diisostearate|PEG-12 Diisostearate|||emulsifier|||1
peg-12-distearate|PEG-12 Distearate|||emulsifier|||3
peg-12-glyceryl-dimyristate|PEG-12 Glyceryl Dimyristate|||emulsifier|||3
peg-15-cocamine|PEG-15 Cocamine|||emulsifier|||1
peg-15-cocopolyamine|PEG-15 Cocopolyamine|||emulsifier|||8
peg-15-hydroxystearate|PEG-15 Hydroxystearate|||emulsifier|||3
peg-16-macadamia-glycerides|PEG-16 Macadamia Glycerides|||emulsifier|||6
peg-16-soy-sterol|PEG-16 Soy Sterol|||emulsifier|||3
peg-18-castor-oil-dioleate|PEG-18 Castor Oil Dioleate|||emulsifier|||11
peg-18-glyceryl-oleate-cocoate|PEG-18 Glyceryl Oleate/Cocoate|||emulsifier|||17
peg-2-cocamine|PEG-2 Cocamine|||emulsifier|||3
peg-2-hydrogenated-castor-oil|PEG-2 Hydrogenated Castor Oil|||emulsifier|||1
peg-2-oleamine|PEG-2 Oleamine|||emulsifier|||6
peg-2-stearate|PEG-2 Stearate|||emulsifier|||1
peg-20-castor-oil|PEG-20 Castor Oil|||emulsifier|||6
peg-20-glyceryl-laurate|PEG-20 Glyceryl Laurate|||emulsifier|||6
peg-20-glyceryl-stearate|PEG-20 Glyceryl Stearate|||emulsifier|||1
peg-20-glyceryl-triisostearate|PEG-20 Glyceryl Triisostearate|||emulsifier|||2
peg-20-hydrogenated-lanolin|PEG-20 Hydrogenated Lanolin|||emulsifier|||3
peg-20-methyl-glucose-sesquistearate|PEG-20 Methyl Glucose Sesquistearate|||emulsifier|||3
peg-20-stearate|PEG-20 Stearate|||emulsifier|||14
peg-22-dodecyl-glycol-copolymer|PEG-22/Dodecyl Glycol Copolymer|||emulsifier|||1
peg-25-glyceryl-trioleate|PEG-25 Glyceryl Trioleate|||emulsifier|||1
peg-25-hydrogenated-castor-oil|PEG-25 Hydrogenated Castor Oil|||emulsifier|||8
peg-25-paba|PEG-25 PABA|||emulsifier|||3
peg-26-ppg-30-phosphate|PEG-26-PPG-30 Phosphate|||emulsifier|||1
peg-3-glyceryl-cocoate|PEG-3 Glyceryl Cocoate|||emulsifier|||1
peg-3-tallow-aminopropylamine|PEG-3 Tallow Aminopropylamine|||emulsifier|||1
peg-30-castor-oil|PEG-30 Castor Oil|||emulsifier|||1
peg-30-dipolyhydroxystearate|PEG-30 Dipolyhydroxystearate|||emulsifier|||6
peg-30-glyceryl-cocoate|PEG-30 Glyceryl Cocoate|||emulsifier|||11
peg-30-glyceryl-laurate|PEG-30 Glyceryl Laurate|||emulsifier|||1
peg-30-glyceryl-stearate|PEG-30 Glyceryl Stearate|||emulsifier|||8
peg-30-soy-sterol|PEG-30 Soy Sterol|||emulsifier|||1
peg-30-stearate|PEG-30 Stearate|||emulsifier|||1
peg-32-stearate|PEG-32 Stearate|||emulsifier|||1
peg-33-castor-oil|PEG-33 Castor Oil|||emulsifier|||1
peg-35-castor-oil|PEG-35 Castor Oil|||emulsifier|||8
peg-36-castor-oil|PEG-36 Castor Oil|||emulsifier|||1
peg-4-dilaurate|PEG-4 Dilaurate|||emulsifier|||28
peg-4-distearyl-ether|PEG-4 Distearyl Ether|||emulsifier|||17
peg-4-laurate|PEG-4 Laurate|||emulsifier|||34
peg-4-rapeseedamide|PEG-4 Rapeseedamide|||emulsifier|||56
peg-40-castor-oil|PEG-40 Castor Oil|||emulsifier|||48
peg-40-glyceryl-cocoate|PEG-40 Glyceryl Cocoate|||emulsifier|||8
peg-40-hydrogenated-castor-oil|PEG-40 Hydrogenated Castor Oil|||emulsifier|||820
peg-40-lanolin|PEG-40 Lanolin|||emulsifier|||1
peg-40-sorbitan-diisostearate|PEG-40 Sorbitan Diisostearate|||emulsifier|||1
peg-40-sorbitan-perisostearate|PEG-40 Sorbitan Perisostearate|||emulsifier|||2
peg-40-sorbitan-peroleate|PEG-40 Sorbitan Peroleate|||emulsifier|||6
peg-40-sorbitan-stearate|PEG-40 Sorbitan Stearate|||emulsifier|||1
peg-40-stearate|PEG-40 Stearate|||emulsifier|||6
peg-45-palm-kernel-glycerides|PEG-45 Palm Kernel Glycerides|||emulsifier|||3
peg-5-ethylhexanoate|PEG-5 Ethylhexanoate|||emulsifier|||3
peg-5-glyceryl-stearate|PEG-5 Glyceryl Stearate|||emulsifier|||1
peg-5-glyceryl-triisostearate|PEG-5 Glyceryl Triisostearate|||emulsifier|||1
peg-5-isononanoate|PEG-5 Isononanoate|||emulsifier|||3
peg-5-pentaerythrityl-ether|PEG-5 Pentaerythrityl Ether|||emulsifier|||1
peg-50-hydrogenated-castor-oil|PEG-50 Hydrogenated Castor Oil|||emulsifier|||1
peg-50-shea-butter|PEG-50 Shea Butter|||emulsifier||shea|3
peg-6-caprylic-capric-glycerides|PEG-6 Caprylic/Capric Glycerides|||emulsifier|||59
peg-6-isostearate|PEG-6 Isostearate|||emulsifier|||1
peg-6-stearate|PEG-6 Stearate|||emulsifier|||1
peg-60-almond-glycerides|PEG-60 Almond Glycerides|||emulsifier|||56
peg-60-castor-oil|PEG-60 Castor Oil|||emulsifier|||1
peg-60-glyceryl-isostearate|PEG-60 Glyceryl Isostearate|||emulsifier|||1
peg-60-hydrogenated-castor-oil|PEG-60 Hydrogenated Castor Oil|||emulsifier|||120
peg-60-lanolin|PEG-60 Lanolin|||emulsifier|||1
peg-60-sorbitan-stearate|PEG-60 Sorbitan Stearate|||emulsifier|||1
peg-7-caprylic-capric-glycerides|PEG-7 Caprylic/Capric Glycerides|||emulsifier|||1
peg-7-glyceryl-cocoate|PEG-7 Glyceryl Cocoate|||emulsifier|||580
peg-7-hydrogenated-castor-oil|PEG-7 Hydrogenated Castor Oil|||emulsifier|||6
peg-7-propylheptyl-ether|PEG-7 Propylheptyl Ether|||emulsifier|||87
peg-7-trimethylolpropane-coconut-ether|PEG-7 Trimethylolpropane Coconut Ether|||emulsifier|||1
peg-75-lanolin|PEG-75 Lanolin|||emulsifier|||31
peg-75-shea-butter-glycerides|PEG-75 Shea Butter Glycerides|||emulsifier||shea|17
peg-75-stearate|PEG-75 Stearate|||emulsifier|||8
peg-8-beeswax|PEG-8 Beeswax|||emulsifier||waxes|14
peg-8-caprylic-capric-glycerides|PEG-8 Caprylic/Capric Glycerides|||emulsifier|||3
peg-8-diisostearate|PEG-8 Diisostearate|||emulsifier|||1
peg-8-dioleate|PEG-8 Dioleate|||emulsifier|||1
peg-8-distearate|PEG-8 Distearate|||emulsifier|||4
peg-8-glyceryl-isostearate|PEG-8 Glyceryl Isostearate|||emulsifier|||1
peg-8-isostearate|PEG-8 Isostearate|||emulsifier|||1
peg-8-laurate|PEG-8 Laurate|||emulsifier|||3
peg-8-stearate|PEG-8 Stearate|||emulsifier|||3
peg-80-glyceryl-cocoate|PEG-80 Glyceryl Cocoate|||emulsifier|||1
peg-80-sorbitan-laurate|PEG-80 Sorbitan Laurate|||emulsifier|||31
peg-9-cocoglycerides|PEG-9 Cocoglycerides|||emulsifier|||1
peg-90-diisostearate|PEG-90 Diisostearate|||emulsifier|||1
peg-90-glyceryl-isostearate|PEG-90 Glyceryl Isostearate|||emulsifier|||14
peg-ppg-120-10-trimethylolpropane-trioleate|PEG/PPG-120/10 Trimethylolpropane Trioleate|||emulsifier|||14
peg-ppg-14-7-dimethyl-ether|PEG/PPG-14/7 Dimethyl Ether|||emulsifier|||1
peg-ppg-15-15-allyl-ether-acetate|PEG/PPG-15/15 Allyl Ether Acetate|||emulsifier|||6
peg-ppg-17-4-dimethyl-ether|PEG/PPG-17/4 Dimethyl Ether|||emulsifier|||1
peg-ppg-8-3-diisostearate|PEG/PPG-8/3 Diisostearate|||emulsifier|||6
peg-ppg-8-3-laurate|PEG/PPG-8/3 Laurate|||emulsifier|||8
peg-ppg-polybutylene-glycol-8-5-3-glycerin|PEG/PPG/Polybutylene Glycol-8/5/3 Glycerin|||emulsifier|||11
phosphatidylcholine|Phosphatidylcholine|||emulsifier|||14
poloxamer-101|Poloxamer 101|||emulsifier|||1
poloxamer-105|Poloxamer 105|||emulsifier|||1
poloxamer-124|Poloxamer 124|||emulsifier|||3
poloxamer-182|Poloxamer 182|||emulsifier|||1
poloxamer-184|Poloxamer 184|||emulsifier|||9
poloxamer-188|Poloxamer 188|||emulsifier|||3
poloxamer-338|Poloxamer 338|||emulsifier|||3
poloxamer-407|Poloxamer 407|||emulsifier|||37
poloxamine-1307|Poloxamine 1307|||emulsifier|||3
polyglyceryl-10-caprylate|Polyglyceryl-10 Caprylate|||emulsifier|||1
polyglyceryl-10-caprylate-caprate|Polyglyceryl-10 Caprylate/Caprate|||emulsifier|||1
polyglyceryl-10-diisostearate|Polyglyceryl-10 Diisostearate|||emulsifier|||1
polyglyceryl-10-dioleate|Polyglyceryl-10 Dioleate|||emulsifier|||17
polyglyceryl-10-dipalmitate|Polyglyceryl-10 Dipalmitate|||emulsifier|||8
polyglyceryl-10-distearate|Polyglyceryl-10 Distearate|||emulsifier|||1
polyglyceryl-10-eicosanedioate-tetradecanedioate|Polyglyceryl-10 Eicosanedioate/Tetradecanedioate|||emulsifier|||1
polyglyceryl-10-heptahydroxystearate|Polyglyceryl-10 Heptahydroxystearate|||emulsifier|||1
polyglyceryl-10-laurate|Polyglyceryl-10 Laurate|||emulsifier|||8
polyglyceryl-10-myristate|Polyglyceryl-10 Myristate|||emulsifier|||11
polyglyceryl-10-oleate|Polyglyceryl-10 Oleate|||emulsifier|||8
polyglyceryl-10-pentaoleate|Polyglyceryl-10 Pentaoleate|||emulsifier|||6
polyglyceryl-10-pentastearate|Polyglyceryl-10 Pentastearate|||emulsifier|||1
polyglyceryl-10-stearate|Polyglyceryl-10 Stearate|||emulsifier|||8
polyglyceryl-2-caprate|Polyglyceryl-2 Caprate|||emulsifier|||4
polyglyceryl-2-dipolyhydroxystearate|Polyglyceryl-2 Dipolyhydroxystearate|||emulsifier|||9
polyglyceryl-2-distearate|Polyglyceryl-2 Distearate|||emulsifier|||3
polyglyceryl-2-oleate|Polyglyceryl-2 Oleate|||emulsifier|||1
polyglyceryl-2-oleyl-ether|Polyglyceryl-2 Oleyl Ether|||emulsifier|||1
polyglyceryl-2-sesquiisostearate|Polyglyceryl-2 Sesquiisostearate|||emulsifier|||2
polyglyceryl-2-sesquioleate|Polyglyceryl-2 Sesquioleate|||emulsifier|||1
polyglyceryl-2-stearate|Polyglyceryl-2 Stearate|||emulsifier|||3
polyglyceryl-2-triisostearate|Polyglyceryl-2 Triisostearate|||emulsifier|||1
polyglyceryl-3-beeswax|Polyglyceryl-3 Beeswax|||emulsifier||waxes|3
polyglyceryl-3-betainate-acetate|Polyglyceryl-3 Betainate Acetate|||emulsifier|||11
polyglyceryl-3-caprate|Polyglyceryl-3 Caprate|||emulsifier|||28
polyglyceryl-3-caprate-caprylate-succinate|Polyglyceryl-3 Caprate/Caprylate/Succinate|||emulsifier|||3
polyglyceryl-3-caprylate|Polyglyceryl-3 Caprylate|||emulsifier|||7
polyglyceryl-3-cocoate|Polyglyceryl-3 Cocoate|||emulsifier|||3
polyglyceryl-3-dicitrate-stearate|Polyglyceryl-3 Dicitrate/Stearate|||emulsifier|||8
polyglyceryl-3-diisostearate|Polyglyceryl-3 Diisostearate|||emulsifier|||34
polyglyceryl-3-distearate|Polyglyceryl-3 Distearate|||emulsifier|||2
polyglyceryl-3-laurate|Polyglyceryl-3 Laurate|||emulsifier|||23
polyglyceryl-3-methylglucose-distearate|Polyglyceryl-3 Methylglucose Distearate|||emulsifier|||14
polyglyceryl-3-oleate|Polyglyceryl-3 Oleate|||emulsifier|||1
polyglyceryl-3-polyricinoleate|Polyglyceryl-3 Polyricinoleate|||emulsifier|||3
polyglyceryl-3-ricinoleate|Polyglyceryl-3 Ricinoleate|||emulsifier|||14
polyglyceryl-3-stearate|Polyglyceryl-3 Stearate|||emulsifier|||6
polyglyceryl-3-stearate-isostearate-dimer-dilinoleate-crosspolymer|Polyglyceryl-3 Stearate/Isostearate/Dimer Dilinoleate Crosspolymer|||emulsifier|||1
polyglyceryl-4-caprate|Polyglyceryl-4 Caprate|||emulsifier|||65
polyglyceryl-4-caprylate-caprate|Polyglyceryl-4 Caprylate/Caprate|||emulsifier|||1
polyglyceryl-4-cocoate|Polyglyceryl-4 Cocoate|||emulsifier|||6
polyglyceryl-4-diisostearate-polyhydroxystearate-sebacate|Polyglyceryl-4 Diisostearate/Polyhydroxystearate/Sebacate|||emulsifier|||1
polyglyceryl-4-isostearate|Polyglyceryl-4 Isostearate|||emulsifier|||8
polyglyceryl-4-laurate|Polyglyceryl-4 Laurate|||emulsifier|||37
polyglyceryl-4-laurate-sebacate|Polyglyceryl-4 Laurate/Sebacate|||emulsifier|||3
polyglyceryl-4-laurate-succinate|Polyglyceryl-4 Laurate/Succinate|||emulsifier|||1
polyglyceryl-4-oleate|Polyglyceryl-4 Oleate|||emulsifier|||8
polyglyceryl-4-oleyl-ether|Polyglyceryl-4 Oleyl Ether|||emulsifier|||1
polyglyceryl-4-olivate|Polyglyceryl-4 Olivate|||emulsifier|||3
polyglyceryl-5-trioleate|Polyglyceryl-5 Trioleate|||emulsifier|||1
polyglyceryl-6-behenate|Polyglyceryl-6 Behenate|||emulsifier|||14
polyglyceryl-6-caprylate|Polyglyceryl-6 Caprylate|||emulsifier|||25
polyglyceryl-6-dioleate|Polyglyceryl-6 Dioleate|||emulsifier|||1
polyglyceryl-6-distearate|Polyglyceryl-6 Distearate|||emulsifier|||3
polyglyceryl-6-laurate|Polyglyceryl-6 Laurate|||emulsifier|||3
polyglyceryl-6-oleate|Polyglyceryl-6 Oleate|||emulsifier|||17
polyglyceryl-6-palmitate-succinate|Polyglyceryl-6 Palmitate/Succinate|||emulsifier|||1
polyglyceryl-6-polyhydroxystearate|Polyglyceryl-6 Polyhydroxystearate|||emulsifier|||1
polyglyceryl-6-polyricinoleate|Polyglyceryl-6 Polyricinoleate|||emulsifier|||1
polyglyceryl-6-ricinoleate|Polyglyceryl-6 Ricinoleate|||emulsifier|||6
polyglyceryl-6-stearate|Polyglyceryl-6 Stearate|||emulsifier|||14
polyhydroxystearic-acid|Polyhydroxystearic Acid|||emulsifier|||8
polysorbate-20|Polysorbate 20|||emulsifier|||550
polysorbate-21|Polysorbate 21|||emulsifier|||23
polysorbate-40|Polysorbate 40|||emulsifier|||1
polysorbate-60|Polysorbate 60|||emulsifier|||230
polysorbate-65|Polysorbate 65|||emulsifier|||1
polysorbate-80|Polysorbate 80|||emulsifier|||96
polysorbate-85|Polysorbate 85|||emulsifier|||1
potassium-cetyl-phosphate|Potassium Cetyl Phosphate|||emulsifier|||17
potassium-laureth-phosphate|Potassium Laureth Phosphate|||emulsifier|||1
potassium-olivoyl-pca|Potassium Olivoyl PCA|||emulsifier|||3
ppg-1-peg-9-lauryl-glycol-ether|PPG-1-PEG-9 Lauryl Glycol Ether|||emulsifier|||37
ppg-1-trideceth-6|PPG-1 Trideceth-6|||emulsifier|||230
ppg-12-buteth-16|PPG-12-Buteth-16|||emulsifier|||6
ppg-12-peg-50-lanolin|PPG-12-PEG-50 Lanolin|||emulsifier|||11
ppg-12-peg-65-lanolin-oil|PPG-12-PEG-65 Lanolin Oil|||emulsifier|||1
ppg-15-buteth-20|PPG-15-Buteth-20|||emulsifier|||1
ppg-24-glycereth-24|PPG-24-Glycereth-24|||emulsifier|||3
ppg-26-buteth-26|PPG-26-Buteth-26|||emulsifier|||85
ppg-28-buteth-35|PPG-28-Buteth-35|||emulsifier|||3
ppg-5-buteth-5|PPG-5-Buteth-5|||emulsifier|||3
ppg-5-ceteth-10-phosphate|PPG-5-Ceteth-10 Phosphate|||emulsifier|||6
ppg-5-ceteth-20|PPG-5-Ceteth-20|||emulsifier|||350
ppg-5-laureth-5|PPG-5-Laureth-5|||emulsifier|||1
ppg-6-decyltetradeceth-30|PPG-6-Decyltetradeceth-30|||emulsifier|||1
propylene-glycol-isoceteth-3-acetate|Propylene Glycol Isoceteth-3 Acetate|||emulsifier|||3
rice-oil-glycereth-8-esters|Rice Oil Glycereth-8 Esters|||emulsifier|||23
saponins|Saponins|||emulsifier|||1
shea-butter-glycereth-8-esters|Shea Butter Glycereth-8 Esters|||emulsifier||shea|8
sodium-caproyl-lactylate|Sodium Caproyl Lactylate|||emulsifier|||3
sodium-caproyl-lauroyl-lactylate|Sodium Caproyl/Lauroyl Lactylate|||emulsifier|||6
sodium-caprylate|Sodium Caprylate|||emulsifier|||1
sodium-dilaureth-7-citrate|Sodium Dilaureth-7 Citrate|||emulsifier|||1
sodium-isostearoyl-lactylate|Sodium Isostearoyl Lactylate|||emulsifier|||6
sodium-laureth-2-phosphate|Sodium Laureth-2 Phosphate|||emulsifier|||1
sodium-lauroyl-lactylate|Sodium Lauroyl Lactylate|||emulsifier|||73
sodium-methyl-stearoyl-taurate|Sodium Methyl Stearoyl Taurate|||emulsifier|||1
sodium-stearoyl-glutamate|Sodium Stearoyl Glutamate|||emulsifier|||28
sodium-stearoyl-lactylate|Sodium Stearoyl Lactylate|||emulsifier|||31
sodium-surfactin|Sodium Surfactin|||emulsifier|||17
sorbeth-230-tetraoleate|Sorbeth-230 Tetraoleate|||emulsifier|||23
sorbeth-30-tetraoleate|Sorbeth-30 Tetraoleate|||emulsifier|||1
sorbitan-caprylate|Sorbitan Caprylate|||emulsifier|||65
sorbitan-isostearate|Sorbitan Isostearate|||emulsifier|||20
sorbitan-laurate|Sorbitan Laurate|||emulsifier|||34
sorbitan-oleate|Sorbitan Oleate|||emulsifier|||120
sorbitan-oleate-decylglucoside-crosspolymer|Sorbitan Oleate Decylglucoside Crosspolymer|||emulsifier|||54
sorbitan-olivate|Sorbitan Olivate|||emulsifier|||20
sorbitan-palmitate|Sorbitan Palmitate|||emulsifier|||3
sorbitan-sesquicaprylate|Sorbitan Sesquicaprylate|||emulsifier|||8
sorbitan-sesquiisostearate|Sorbitan Sesquiisostearate|||emulsifier|||1
sorbitan-sesquioleate|Sorbitan Sesquioleate|||emulsifier|||4
sorbitan-stearate|Sorbitan Stearate|||emulsifier|||6
sorbitan-trioleate|Sorbitan Trioleate|||emulsifier|||1
sorbitan-tristearate|Sorbitan Tristearate|||emulsifier|||6
steareth-10|Steareth-10|||emulsifier|||3
steareth-100|Steareth-100|||emulsifier|||6
steareth-2|Steareth-2|||emulsifier|||71
steareth-20|Steareth-20|||emulsifier|||82
steareth-200|Steareth-200|||emulsifier|||1
steareth-21|Steareth-21|||emulsifier|||51
steareth-25|Steareth-25|||emulsifier|||1
steareth-30|Steareth-30|||emulsifier|||3
steareth-4|Steareth-4|||emulsifier|||11
steareth-6|Steareth-6|||emulsifier|||45
steareth-7|Steareth-7|||emulsifier|||1
sucrose-cocoate|Sucrose Cocoate|||emulsifier|||23
sucrose-dilaurate|Sucrose Dilaurate|||emulsifier|||1
sucrose-distearate|Sucrose Distearate|||emulsifier|||3
sucrose-laurate|Sucrose Laurate|||emulsifier|||17
sucrose-palmitate|Sucrose Palmitate|||emulsifier|||2
sucrose-polystearate|Sucrose Polystearate|||emulsifier|||1
sucrose-stearate|Sucrose Stearate|||emulsifier|||3
sucrose-tetrastearate-triacetate|Sucrose Tetrastearate Triacetate|||emulsifier|||1
sucrose-trilaurate|Sucrose Trilaurate|||emulsifier|||1
sucrose-tristearate|Sucrose Tristearate|||emulsifier|||1
sunflower-seed-oil-glycereth-8-esters|Sunflower Seed Oil Glycereth-8 Esters|||emulsifier|||3
tri-polyglyceryl-3-lauryl-hydrogenated-trilinoleate|Tri (Polyglyceryl-3/Lauryl) Hydrogenated Trilinoleate|||emulsifier|||1
triceteareth-4-phosphate|Triceteareth-4 Phosphate|||emulsifier|||1
trideceth-10|Trideceth-10|||emulsifier|||240
trideceth-12|Trideceth-12|||emulsifier|||430
trideceth-15|Trideceth-15|||emulsifier|||54
trideceth-2|Trideceth-2|||emulsifier|||1
trideceth-3|Trideceth-3|||emulsifier|||110
trideceth-5|Trideceth-5|||emulsifier|||73
trideceth-6|Trideceth-6|||emulsifier|||400
trideceth-7|Trideceth-7|||emulsifier|||17
trideceth-9|Trideceth-9|||emulsifier|||51
trilaureth-4-phosphate|Trilaureth-4 Phosphate|||emulsifier|||6
undecanoic-acid|Undecanoic Acid|||emulsifier|||3
undeceth-11|Undeceth-11|||emulsifier|||56
undeceth-5|Undeceth-5|||emulsifier|||56
glycol-distearate|Glycol Distearate||Ethylene Glycol Distearate|opacifier|emollient||1700
glycol-stearate|Glycol Stearate|||opacifier|||120
hydroxystearyl-cetyl-ether|Hydroxystearyl Cetyl Ether|||opacifier|||14
nylon-10-10|Nylon-10/10|||opacifier|||3
peg-3-distearate|PEG-3 Distearate|||opacifier|||39
polyacrylate-4|Polyacrylate-4|||opacifier|||1
sapphire-powder|Sapphire Powder|||opacifier|||3
sodium-styrene-acrylates-copolymer|Sodium Styrene/Acrylates Copolymer|||opacifier|||14
styrene-acrylamide-copolymer|Styrene/Acrylamide Copolymer|||opacifier|||3
styrene-acrylates-copolymer|Styrene/Acrylates Copolymer|||opacifier|||210
styrene-butadiene-copolymer|Styrene/Butadiene Copolymer|||opacifier|||3
styrene-vp-copolymer|Styrene/VP Copolymer|||opacifier|||14
`;
