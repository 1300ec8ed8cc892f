// id | INCI name | everyday name | aliases | role | tags | families | hair labels in 10,000
export default `
ammonium-c12-16-alkyl-sulfate|Ammonium C12-16 Alkyl Sulfate|||strong_cleanser|clarifying|sulfates|1
ammonium-coco-sulfate|Ammonium Coco-Sulfate|||strong_cleanser|clarifying|sulfates|3
ammonium-laureth-sulfate|Ammonium Laureth Sulfate||ALES|strong_cleanser|clarifying|sulfates|20
ammonium-lauryl-sulfate|Ammonium Lauryl Sulfate||ALS|strong_cleanser|clarifying|sulfates|210
dodecylbenzene-sulfonic-acid|Dodecylbenzene Sulfonic Acid|||strong_cleanser|clarifying||1
magnesium-coceth-sulfate|Magnesium Coceth Sulfate|||strong_cleanser|clarifying|sulfates|3
magnesium-laureth-8-sulfate|Magnesium Laureth-8 Sulfate|||strong_cleanser|clarifying|sulfates|31
magnesium-laureth-sulfate|Magnesium Laureth Sulfate|||strong_cleanser|clarifying|sulfates|39
magnesium-oleth-sulfate|Magnesium Oleth Sulfate|||strong_cleanser|clarifying|sulfates|28
mea-laureth-sulfate|MEA-Laureth Sulfate|||strong_cleanser|clarifying|sulfates|1
mipa-laureth-sulfate|MIPA-Laureth Sulfate|||strong_cleanser|clarifying|sulfates|11
mipa-lauryl-sulfate|MIPA-Lauryl Sulfate|||strong_cleanser|clarifying|sulfates|3
potassium-lauryl-sulfate|Potassium Lauryl Sulfate|||strong_cleanser|clarifying|sulfates|8
sodium-c10-16-pareth-2-sulfate|Sodium C10-16 Pareth-2 Sulfate|||strong_cleanser|clarifying|sulfates|1
sodium-c12-13-pareth-sulfate|Sodium C12-13 Pareth Sulfate|||strong_cleanser|clarifying|sulfates|62
sodium-c12-18-alkyl-sulfate|Sodium C12-18 Alkyl Sulfate|||strong_cleanser|clarifying|sulfates|3
sodium-c14-16-olefin-sulfonate|Sodium C14-16 Olefin Sulfonate||Sodium C14-C16 Olefin Sulfonate;Sodium Olefin Sulfonate;Alpha Olefin Sulfonate;C14-16 Olefin Sulfonate;Sodium C14-16 Alpha Olefin Sulfonate;Sodium C14-16 Olefin Sulfate;C14-C16 Olefin Sulfonate|strong_cleanser|clarifying||340
sodium-c14-17-alkyl-sec-sulfonate|Sodium C14-17 Alkyl Sec Sulfonate|||strong_cleanser|clarifying||1
sodium-c14-olefin-sulfonate|Sodium C14 Olefin Sulfonate|||strong_cleanser|clarifying||1
sodium-cetearyl-sulfate|Sodium Cetearyl Sulfate|||strong_cleanser|clarifying|sulfates|48
sodium-cetyl-sulfate|Sodium Cetyl Sulfate|||strong_cleanser|clarifying|sulfates|1
sodium-coceth-30-sulfate|Sodium Coceth-30 Sulfate|||strong_cleanser|clarifying|sulfates|3
sodium-coceth-sulfate|Sodium Coceth Sulfate|||strong_cleanser|clarifying|sulfates|11
sodium-coco-sulfate|Sodium Coco-Sulfate|||strong_cleanser|clarifying|sulfates|270
sodium-dodecylbenzenesulfonate|Sodium Dodecylbenzenesulfonate|||strong_cleanser|clarifying||8
sodium-laureth-12-sulfate|Sodium Laureth-12 Sulfate|||strong_cleanser|clarifying|sulfates|2
sodium-laureth-8-sulfate|Sodium Laureth-8 Sulfate|||strong_cleanser|clarifying|sulfates|31
sodium-laureth-sulfate|Sodium Laureth Sulfate||SLES;Sodium Lauryl Ether Sulfate;Lauril Éter Sulfato de Sódio;Laureth Sulfate de Sodium;Лауретсульфат Натрия|strong_cleanser|clarifying|sulfates|2500
sodium-lauryl-sulfate|Sodium Lauryl Sulfate||SLS;Sodium Dodecyl Sulfate;Lauril Sulfato de Sódio;Лаурилсульфат Натрия|strong_cleanser|clarifying|sulfates|570
sodium-myreth-sulfate|Sodium Myreth Sulfate|||strong_cleanser|clarifying|sulfates|42
sodium-myristyl-sulfate|Sodium Myristyl Sulfate|||strong_cleanser|clarifying|sulfates|1
sodium-oleth-sulfate|Sodium Oleth Sulfate|||strong_cleanser|clarifying|sulfates|34
sodium-stearyl-sulfate|Sodium Stearyl Sulfate|||strong_cleanser|clarifying|sulfates|3
sodium-trideceth-sulfate|Sodium Trideceth Sulfate|||strong_cleanser|clarifying|sulfates|3
tea-dodecylbenzenesulfonate|TEA-Dodecylbenzenesulfonate|||strong_cleanser|clarifying||260
tea-lauryl-sulfate|TEA-Lauryl Sulfate|||strong_cleanser|clarifying|sulfates|20
tipa-laureth-sulfate|TIPA-Laureth Sulfate|||strong_cleanser|clarifying|sulfates|1
zinc-coceth-sulfate|Zinc Coceth Sulfate|||strong_cleanser|clarifying|sulfates|6
zinc-coco-sulfate|Zinc Coco-Sulfate|||strong_cleanser|clarifying|sulfates|3
babassuamidopropyl-betaine|Babassuamidopropyl Betaine|||mild_cleanser|||14
babassuamidopropyl-hydroxysultaine|Babassuamidopropyl Hydroxysultaine|||mild_cleanser|||6
butyl-glucoside|Butyl Glucoside|||mild_cleanser|||1
capryl-capramidopropyl-betaine|Capryl/Capramidopropyl Betaine|||mild_cleanser|||1
capryloyl-caproyl-methyl-glucamide|Capryloyl/Caproyl Methyl Glucamide|||mild_cleanser|||20
caprylyl-capryl-glucoside|Caprylyl/Capryl Glucoside||Capryl/Caprylyl Glucoside|mild_cleanser|||200
caprylyl-glucoside|Caprylyl Glucoside|||mild_cleanser|||3
cetyl-betaine|Cetyl Betaine|||mild_cleanser|||6
cocamide-dea|Cocamide DEA|||mild_cleanser|||130
cocamide-dipa|Cocamide DIPA|||mild_cleanser|||14
cocamide-mea|Cocamide MEA|||mild_cleanser|||730
cocamide-methyl-mea|Cocamide Methyl MEA|||mild_cleanser|||1
cocamide-mipa|Cocamide MIPA|||mild_cleanser|||450
cocamidopropyl-betaine|Cocamidopropyl Betaine||Cocoamidopropyl Betaine;Cocomidopropyl Betaine;Cocamidopropyl Betain;Cocoamidopropil Betaína;CAPB|mild_cleanser|||3100
cocamidopropyl-hydroxysultaine|Cocamidopropyl Hydroxysultaine|||mild_cleanser|||240
cocamidopropylamine-oxide|Cocamidopropylamine Oxide|||mild_cleanser|||54
coco-betaine|Coco-Betaine|||mild_cleanser|||610
coco-glucoside|Coco-Glucoside|||mild_cleanser|||930
cocoyl-methyl-glucamide|Cocoyl Methyl Glucamide|||mild_cleanser|||3
decyl-glucoside|Decyl Glucoside||Decyl Polyglucose|mild_cleanser|||640
diethylhexyl-sodium-sulfosuccinate|Diethylhexyl Sodium Sulfosuccinate|||mild_cleanser|||3
disodium-2-sulfolaurate|Disodium 2-Sulfolaurate|||mild_cleanser|||25
disodium-capryloyl-glutamate|Disodium Capryloyl Glutamate|||mild_cleanser|||1
disodium-coco-glucoside-citrate|Disodium Coco-Glucoside Citrate|||mild_cleanser|||17
disodium-cocoamphodiacetate|Disodium Cocoamphodiacetate|||mild_cleanser|||370
disodium-cocoamphodipropionate|Disodium Cocoamphodipropionate|||mild_cleanser|||20
disodium-cocoyl-glutamate|Disodium Cocoyl Glutamate|||mild_cleanser|||200
disodium-deceth-6-sulfosuccinate|Disodium Deceth-6 Sulfosuccinate|||mild_cleanser|||1
disodium-laureth-sulfosuccinate|Disodium Laureth Sulfosuccinate|||mild_cleanser|||240
disodium-lauroamphodiacetate|Disodium Lauroamphodiacetate|||mild_cleanser|||6
disodium-lauroyl-glutamate|Disodium Lauroyl Glutamate|||mild_cleanser|||1
disodium-lauryl-phenyl-ether-disulfonate|Disodium Lauryl Phenyl Ether Disulfonate|||mild_cleanser|||1
disodium-lauryl-sulfosuccinate|Disodium Lauryl Sulfosuccinate|||mild_cleanser|||65
disodium-oleamido-mea-sulfosuccinate|Disodium Oleamido MEA-Sulfosuccinate|||mild_cleanser|||1
disodium-peg-5-laurylcitrate-sulfosuccinate|Disodium PEG-5 Laurylcitrate Sulfosuccinate|||mild_cleanser|||3
disodium-peg-8-palm-glycerides-sulfosuccinate|Disodium PEG-8 Palm Glycerides Sulfosuccinate|||mild_cleanser|||1
disodium-ricinoleamido-mea-sulfosuccinate|Disodium Ricinoleamido MEA-Sulfosuccinate|||mild_cleanser|||17
disodium-tetrapropenyl-succinate|Disodium Tetrapropenyl Succinate|||mild_cleanser|||8
heptyl-glucoside|Heptyl Glucoside|||mild_cleanser|||14
hippophae-rhamnoidesamidopropyl-betaine|Hippophae Rhamnoidesamidopropyl Betaine|||mild_cleanser|||3
isostearamide-mipa|Isostearamide MIPA|||mild_cleanser|||3
lauramide-dea|Lauramide DEA|||mild_cleanser|||1
lauramide-dipa|Lauramide DIPA|||mild_cleanser|||1
lauramide-mea|Lauramide MEA|||mild_cleanser|||6
lauramide-mipa|Lauramide MIPA|||mild_cleanser|||6
lauramidopropyl-betaine|Lauramidopropyl Betaine|||mild_cleanser|||71
lauramidopropyl-hydroxysultaine|Lauramidopropyl Hydroxysultaine|||mild_cleanser|||3
lauramidopropylamine-oxide|Lauramidopropylamine Oxide|||mild_cleanser|||1
lauramine-oxide|Lauramine Oxide|||mild_cleanser|||11
laureth-11-carboxylic-acid|Laureth-11 Carboxylic Acid|||mild_cleanser|||1
laureth-4-carboxylic-acid|Laureth-4 Carboxylic Acid|||mild_cleanser|||1
laureth-5-carboxylic-acid|Laureth-5 Carboxylic Acid|||mild_cleanser|||100
lauroyl-myristoyl-methyl-glucamide|Lauroyl/Myristoyl Methyl Glucamide|||mild_cleanser|||23
lauroyl-sarcosine|Lauroyl Sarcosine|||mild_cleanser|||6
lauryl-betaine|Lauryl Betaine|||mild_cleanser|||34
lauryl-glucoside|Lauryl Glucoside||Lauryl Polyglucose|mild_cleanser|||480
lauryl-hydroxysultaine|Lauryl Hydroxysultaine|||mild_cleanser|||11
linoleamide-dea|Linoleamide DEA|||mild_cleanser|||1
methoxycinnamidopropyl-hydroxysultaine|Methoxycinnamidopropyl Hydroxysultaine|||mild_cleanser|||8
myristamine-oxide|Myristamine Oxide|||mild_cleanser|||6
oleamide-dea|Oleamide DEA|||mild_cleanser|||1
oleamidopropyl-betaine|Oleamidopropyl Betaine|||mild_cleanser|||1
oleoyl-sarcosine|Oleoyl Sarcosine|||mild_cleanser|||1
olivamidopropyl-betaine|Olivamidopropyl Betaine|||mild_cleanser|||1
pineamidopropyl-betaine|Pineamidopropyl Betaine|||mild_cleanser|||3
potassium-cocoyl-glutamate|Potassium Cocoyl Glutamate|||mild_cleanser|||1
potassium-cocoyl-glycinate|Potassium Cocoyl Glycinate|||mild_cleanser|||6
potassium-laureth-4-carboxylate|Potassium Laureth-4 Carboxylate|||mild_cleanser|||3
potassium-lauroyl-wheat-amino-acids|Potassium Lauroyl Wheat Amino Acids|||mild_cleanser|||3
potassium-lauryl-phosphate|Potassium Lauryl Phosphate|||mild_cleanser|||1
ppg-2-hydroxyethyl-cocamide|PPG-2 Hydroxyethyl Cocamide|||mild_cleanser|||48
ppg-2-hydroxyethyl-coco-isostearamide|PPG-2 Hydroxyethyl Coco/Isostearamide|||mild_cleanser|||34
shea-butteramidopropyl-betaine|Shea Butteramidopropyl Betaine|||mild_cleanser|||1
sodium-arganamphoacetate|Sodium Arganamphoacetate|||mild_cleanser|||3
sodium-coco-glucoside-tartrate|Sodium Coco-Glucoside Tartrate|||mild_cleanser|||3
sodium-cocoamphoacetate|Sodium Cocoamphoacetate|||mild_cleanser|||130
sodium-cocoamphopropionate|Sodium Cocoamphopropionate|||mild_cleanser|||8
sodium-cocoyl-alaninate|Sodium Cocoyl Alaninate|||mild_cleanser|||8
sodium-cocoyl-amino-acids|Sodium Cocoyl Amino Acids|||mild_cleanser|||14
sodium-cocoyl-apple-amino-acids|Sodium Cocoyl Apple Amino Acids|||mild_cleanser|||2
sodium-cocoyl-glutamate|Sodium Cocoyl Glutamate|||mild_cleanser|||270
sodium-cocoyl-glycinate|Sodium Cocoyl Glycinate|||mild_cleanser|||42
sodium-cocoyl-isethionate|Sodium Cocoyl Isethionate||SCI|mild_cleanser|||480
sodium-cocoyl-sarcosinate|Sodium Cocoyl Sarcosinate|||mild_cleanser|||8
sodium-cocoyl-threoninate|Sodium Cocoyl Threoninate|||mild_cleanser|||6
sodium-cocoyl-wheat-amino-acids|Sodium Cocoyl Wheat Amino Acids|||mild_cleanser|||6
sodium-cottonseedamphoacetate|Sodium Cottonseedamphoacetate|||mild_cleanser|||1
sodium-diethylaminopropyl-cocoaspartamide|Sodium Diethylaminopropyl Cocoaspartamide|||mild_cleanser|||1
sodium-hydroxypropylsulfonate-laurylglucoside-crosspolymer|Sodium Hydroxypropylsulfonate Laurylglucoside Crosspolymer|||mild_cleanser|||6
sodium-laureth-11-carboxylate|Sodium Laureth-11 Carboxylate|||mild_cleanser|||6
sodium-laureth-5-carboxylate|Sodium Laureth-5 Carboxylate|||mild_cleanser|||3
sodium-laureth-6-carboxylate|Sodium Laureth-6 Carboxylate|||mild_cleanser|||8
sodium-lauriminodipropionate|Sodium Lauriminodipropionate|||mild_cleanser|||1
sodium-lauroampho-pg-acetate-phosphate|Sodium Lauroampho PG-Acetate Phosphate|||mild_cleanser|||1
sodium-lauroamphoacetate|Sodium Lauroamphoacetate|||mild_cleanser|||71
sodium-lauroyl-aspartate|Sodium Lauroyl Aspartate|||mild_cleanser|||1
sodium-lauroyl-glutamate|Sodium Lauroyl Glutamate|||mild_cleanser|||31
sodium-lauroyl-glycinate|Sodium Lauroyl Glycinate|||mild_cleanser|||28
sodium-lauroyl-isethionate|Sodium Lauroyl Isethionate|||mild_cleanser|||25
sodium-lauroyl-methyl-isethionate|Sodium Lauroyl Methyl Isethionate|||mild_cleanser|||250
sodium-lauroyl-oat-amino-acids|Sodium Lauroyl Oat Amino Acids|||mild_cleanser|||25
sodium-lauroyl-sarcosinate|Sodium Lauroyl Sarcosinate||Sodium Lauryl Sarcosinate|mild_cleanser|||270
sodium-lauryl-glucose-carboxylate|Sodium Lauryl Glucose Carboxylate|||mild_cleanser|||42
sodium-lauryl-sulfoacetate|Sodium Lauryl Sulfoacetate||SLSA|mild_cleanser|||150
sodium-laurylglucosides-hydroxypropylsulfonate|Sodium Laurylglucosides Hydroxypropylsulfonate|||mild_cleanser|||23
sodium-mangoamphoacetate|Sodium Mangoamphoacetate|||mild_cleanser|||3
sodium-methyl-2-sulfolaurate|Sodium Methyl 2-Sulfolaurate|||mild_cleanser|||31
sodium-methyl-cocoyl-taurate|Sodium Methyl Cocoyl Taurate|||mild_cleanser|||290
sodium-methyl-lauroyl-taurate|Sodium Methyl Lauroyl Taurate|||mild_cleanser|||14
sodium-methyl-oleoyl-taurate|Sodium Methyl Oleoyl Taurate|||mild_cleanser|||42
sodium-myristoyl-glutamate|Sodium Myristoyl Glutamate|||mild_cleanser|||20
sodium-myristoyl-sarcosinate|Sodium Myristoyl Sarcosinate|||mild_cleanser|||2
sodium-olivamphoacetate|Sodium Olivamphoacetate|||mild_cleanser|||3
sodium-olivoyl-glutamate|Sodium Olivoyl Glutamate|||mild_cleanser|||1
sodium-peg-7-olive-oil-carboxylate|Sodium PEG-7 Olive Oil Carboxylate|||mild_cleanser|||1
sodium-sheabutteramphoacetate|Sodium Sheabutteramphoacetate|||mild_cleanser|||3
soyamide-dea|Soyamide DEA|||mild_cleanser|||1
soyamidopropyl-betaine|Soyamidopropyl Betaine|||mild_cleanser|||1
soyamidopropylamine-oxide|Soyamidopropylamine Oxide|||mild_cleanser|||8
stearamine-oxide|Stearamine Oxide|||mild_cleanser|||20
sulfated-castor-oil|Sulfated Castor Oil|||mild_cleanser|||3
sunfloweroyl-methylglucamide|Sunfloweroyl Methylglucamide|||mild_cleanser|||11
tea-cocoyl-glutamate|TEA-Cocoyl Glutamate|||mild_cleanser|||3
trideceth-2-carboxamide-mea|Trideceth-2 Carboxamide MEA|||mild_cleanser|||11
undecylenamide-dea|Undecylenamide DEA|||mild_cleanser|||1
undecylenamidopropyl-betaine|Undecylenamidopropyl Betaine|||mild_cleanser|||17
african-black-soap|African Black Soap||Black Soap|soap|||1
potassium-behenate|Potassium Behenate|||soap|||1
potassium-castorate|Potassium Castorate|||soap|||1
potassium-cocoate|Potassium Cocoate|||soap|||8
potassium-laurate|Potassium Laurate|||soap|||2
potassium-laurus-nobilate|Potassium Laurus Nobilate|||soap|||1
potassium-myristate|Potassium Myristate|||soap|||1
potassium-oleate|Potassium Oleate|||soap|||2
potassium-olivate|Potassium Olivate|||soap|||3
potassium-palm-kernelate|Potassium Palm Kernelate|||soap|||3
potassium-palmate|Potassium Palmate|||soap|||1
potassium-palmitate|Potassium Palmitate|||soap|||1
potassium-rapeseedate|Potassium Rapeseedate|||soap|||1
potassium-ricinoleate|Potassium Ricinoleate|||soap|||1
potassium-shea-butterate|Potassium Shea Butterate|||soap||shea|1
potassium-stearate|Potassium Stearate|||soap|||17
potassium-sunflowerseedate|Potassium Sunflowerseedate|||soap|||1
potassium-tallowate|Potassium Tallowate|||soap|||1
soap|Soap||Savon;Seife|soap|||8
sodium-arachidate|Sodium Arachidate|||soap|||1
sodium-arganate|Sodium Arganate|||soap|||1
sodium-caprate|Sodium Caprate|||soap|||1
sodium-castorate|Sodium Castorate|||soap|||6
sodium-cocoa-butterate|Sodium Cocoa Butterate|||soap|||1
sodium-cocoate|Sodium Cocoate|||soap|||82
sodium-isostearate|Sodium Isostearate|||soap|||3
sodium-laurate|Sodium Laurate|||soap|||34
sodium-linoleate|Sodium Linoleate|||soap|||1
sodium-myristate|Sodium Myristate|||soap|||2
sodium-oleate|Sodium Oleate|||soap|||3
sodium-olivate|Sodium Olivate|||soap|||14
sodium-palm-kernelate|Sodium Palm Kernelate|||soap|||6
sodium-palmate|Sodium Palmate|||soap|||11
sodium-palmitate|Sodium Palmitate|||soap|||4
sodium-rapeseedate|Sodium Rapeseedate|||soap|||3
sodium-ricinoleate|Sodium Ricinoleate|||soap|||1
sodium-rosinate|Sodium Rosinate|||soap|||1
sodium-sesameseedate|Sodium Sesameseedate|||soap|||3
sodium-shea-butterate|Sodium Shea Butterate|||soap||shea|3
sodium-stearate|Sodium Stearate|||soap|||8
sodium-sunflowerseedate|Sodium Sunflowerseedate|||soap|||2
sodium-tallate|Sodium Tallate|||soap|||1
sodium-tallowate|Sodium Tallowate|||soap|||9
tea-cocoate|TEA-Cocoate|||soap|||1
tea-palmitate|TEA-Palmitate|||soap|||1
tea-stearate|TEA-Stearate|||soap|||1
`;
