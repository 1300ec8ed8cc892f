// id | INCI name | everyday name | aliases | role | tags | families | hair labels in 10,000
export default `
acrylates-acrylamide-copolymer|Acrylates/Acrylamide Copolymer|||fixative|hold||1
acrylates-crosspolymer-3|Acrylates Crosspolymer-3|||fixative|hold||6
acrylates-hydroxyesters-acrylates-copolymer|Acrylates/Hydroxyesters Acrylates Copolymer|||fixative|hold||20
acrylates-methacrylamide-copolymer|Acrylates/Methacrylamide Copolymer|||fixative|hold||3
acrylates-octylacrylamide-copolymer|Acrylates/Octylacrylamide Copolymer|||fixative|hold||11
acrylates-t-butylacrylamide-copolymer|Acrylates/t-Butylacrylamide Copolymer|||fixative|hold||8
amp-acrylates-allyl-methacrylate-copolymer|AMP-Acrylates/Allyl Methacrylate Copolymer|||fixative|hold||20
amp-acrylates-copolymer|AMP-Acrylates Copolymer|||fixative|hold||31
amp-acrylates-diacetoneacrylamide-copolymer|AMP-Acrylates/Diacetoneacrylamide Copolymer|||fixative|hold||3
butyl-ester-of-pvm-ma-copolymer|Butyl Ester of PVM/MA Copolymer|||fixative|hold||31
butylated-pvp|Butylated PVP|||fixative|hold||8
ethyl-ester-of-pvm-ma-copolymer|Ethyl Ester of PVM/MA Copolymer|||fixative|hold||3
isobutylene-ethylmaleimide-hydroxyethylmaleimide-copolymer|Isobutylene/Ethylmaleimide/Hydroxyethylmaleimide Copolymer|||fixative|hold||11
maltodextrin-vp-copolymer|Maltodextrin/VP Copolymer|||fixative|hold||56
methacryloyl-ethyl-betaine-acrylates-copolymer|Methacryloyl Ethyl Betaine/Acrylates Copolymer|||fixative|hold||6
octylacrylamide-acrylates-butylaminoethyl-methacrylate-copolymer|Octylacrylamide/Acrylates/Butylaminoethyl Methacrylate Copolymer|||fixative|hold||120
polyacrylate-2-crosspolymer|Polyacrylate-2 Crosspolymer|||fixative|hold||11
polyacrylate-32|Polyacrylate-32|||fixative|hold||8
polyester-1|Polyester-1|||fixative|hold||1
polyester-5|Polyester-5|||fixative|hold||3
polyimide-1|Polyimide-1|||fixative|hold||39
polyquaternium-11|Polyquaternium-11||Polyquat-11|fixative|hold||250
polyquaternium-16|Polyquaternium-16|||fixative|hold||62
polyquaternium-28|Polyquaternium-28|||fixative|hold||14
polyquaternium-4|Polyquaternium-4||Polyquat-4|fixative|hold||110
polyquaternium-46|Polyquaternium-46|||fixative|hold||6
polyquaternium-55|Polyquaternium-55|||fixative|hold||56
polyquaternium-68|Polyquaternium-68|||fixative|hold||23
polyquaternium-69|Polyquaternium-69||Polyquat-69|fixative|hold||25
polyquaternium-72|Polyquaternium-72|||fixative|hold||23
polyurethane-1|Polyurethane-1|||fixative|hold||1
polyurethane-10|Polyurethane-10|||fixative|hold||6
polyurethane-14|Polyurethane-14|||fixative|hold||31
polyurethane-34|Polyurethane-34|||fixative|hold||6
polyurethane-48|Polyurethane-48|||fixative|hold||3
polyurethane-6|Polyurethane-6|||fixative|hold||3
polyvinylcaprolactam|Polyvinylcaprolactam|||fixative|hold||17
pvm-ma-copolymer|PVM/MA Copolymer|||fixative|hold||8
pvp|PVP||Polyvinylpyrrolidone;Povidone|fixative|hold||240
shellac|Shellac|||fixative|hold||1
sodium-polystyrene-sulfonate|Sodium Polystyrene Sulfonate|||fixative|hold||28
va-crotonates-copolymer|VA/Crotonates Copolymer|||fixative|hold||3
va-crotonates-vinyl-neodecanoate-copolymer|VA/Crotonates/Vinyl Neodecanoate Copolymer|||fixative|hold||37
va-vinyl-butyl-benzoate-crotonates-copolymer|VA/Vinyl Butyl Benzoate/Crotonates Copolymer|||fixative|hold||1
vinyl-caprolactam-vp-dimethylaminoethyl-methacrylate-copolymer|Vinyl Caprolactam/VP/Dimethylaminoethyl Methacrylate Copolymer|||fixative|hold||37
vinylamine-vinylformamide-copolymer|Vinylamine/Vinylformamide Copolymer|||fixative|hold||6
vp-acrylates-lauryl-methacrylate-copolymer|VP/Acrylates/Lauryl Methacrylate Copolymer|||fixative|hold||8
vp-dimethylaminoethylmethacrylate-copolymer|VP/Dimethylaminoethylmethacrylate Copolymer|||fixative|hold||14
vp-dmapa-acrylates-copolymer|VP/DMAPA Acrylates Copolymer|||fixative|hold||54
vp-methacrylamide-vinyl-imidazole-copolymer|VP/Methacrylamide/Vinyl Imidazole Copolymer|||fixative|hold||45
vp-va-copolymer|VP/VA Copolymer||PVP/VA Copolymer;PVP/VA|fixative|hold||330
acrylates-ammonium-methacrylate-copolymer|Acrylates/Ammonium Methacrylate Copolymer|||film_former|||1
acrylates-c12-22-alkyl-methacrylate-copolymer|Acrylates/C12-22 Alkyl Methacrylate Copolymer|||film_former|||3
acrylates-ethylhexyl-acrylate-copolymer|Acrylates/Ethylhexyl Acrylate Copolymer|||film_former|||1
acrylates-isobornyl-acrylate-copolymer|Acrylates/Isobornyl Acrylate Copolymer|||film_former|||1
acrylic-acid-isobutyl-acrylate-isobornyl-acrylate-copolymer|Acrylic Acid/Isobutyl Acrylate/Isobornyl Acrylate Copolymer|||film_former|||1
adipic-acid-diglycol-crosspolymer|Adipic Acid/Diglycol Crosspolymer|||film_former|||1
adipic-acid-fumaric-acid-phthalic-acid-tricyclodecane-dimethanol-copolymer|Adipic Acid/Fumaric Acid/Phthalic Acid/Tricyclodecane Dimethanol Copolymer|||film_former|||1
adipic-acid-neopentyl-glycol-trimellitic-anhydride-copolymer|Adipic Acid/Neopentyl Glycol/Trimellitic Anhydride Copolymer|||film_former|||6
allyl-stearate-va-copolymer|Allyl Stearate/VA Copolymer|||film_former|||1
aminopropyl-triethoxysilane|Aminopropyl Triethoxysilane|||film_former|||20
ammonium-acrylates-copolymer|Ammonium Acrylates Copolymer|||film_former|||1
ammonium-polyacrylate|Ammonium Polyacrylate|||film_former|||1
bis-glycidoxyphenyl-propane-bisaminomethylnorbornane-copolymer|Bis(Glycidoxyphenyl)Propane/Bisaminomethylnorbornane Copolymer|||film_former|||1
brassica-campestris-aleurites-fordi-oil-copolymer|Brassica Campestris/Aleurites Fordi Oil Copolymer|||film_former|||37
c8-22-alkyl-acrylates-methacrylic-acid-crosspolymer|C8-22 Alkyl Acrylates/Methacrylic Acid Crosspolymer|||film_former|||3
castor-oil-ipdi-copolymer|Castor Oil/IPDI Copolymer|||film_former|||1
cellulose-acetate|Cellulose Acetate|||film_former|||3
cellulose-acetate-butyrate|Cellulose Acetate Butyrate|||film_former|||1
chitosan|Chitosan|||film_former|||68
chitosan-glycolate|Chitosan Glycolate|||film_former|||1
chitosan-pca|Chitosan PCA|||film_former|||1
chitosan-succinamide|Chitosan Succinamide|||film_former|||1
colophonium|Colophonium|||film_former|||1
dimethylaminoethyl-methacrylate|Dimethylaminoethyl Methacrylate|||film_former|||3
ethyl-tosylamide|Ethyl Tosylamide|||film_former|||1
ethylene-acrylic-acid-copolymer|Ethylene/Acrylic Acid Copolymer|||film_former|||1
ethylene-methacrylate-copolymer|Ethylene/Methacrylate Copolymer|||film_former|||1
ethylene-propylene-copolymer|Ethylene/Propylene Copolymer|||film_former|||1
ethylene-va-copolymer|Ethylene/VA Copolymer|||film_former|||2
formaldehyde-melamine-tosylamide-copolymer|Formaldehyde/Melamine/Tosylamide Copolymer|||film_former|||3
galactoarabinan|Galactoarabinan|||film_former|||48
glyceryl-hydrogenated-rosinate|Glyceryl Hydrogenated Rosinate|||film_former|||1
glyceryl-polyacrylate|Glyceryl Polyacrylate|||film_former|||14
glyceryl-rosinate|Glyceryl Rosinate|||film_former|||2
hydrogenated-rosin|Hydrogenated Rosin|||film_former|||3
hydrogenated-styrene-butadiene-copolymer|Hydrogenated Styrene/Butadiene Copolymer|||film_former|||8
hydrogenated-styrene-methylstyrene-indene-copolymer|Hydrogenated Styrene/Methylstyrene/Indene Copolymer|||film_former|||1
hydroxypropyl-methacrylate|Hydroxypropyl Methacrylate|||film_former|||3
isobutylphenoxy-epoxy-resin|Isobutylphenoxy Epoxy Resin|||film_former|||1
lauryl-methacrylate-glycol-dimethacrylate-crosspolymer|Lauryl Methacrylate/Glycol Dimethacrylate Crosspolymer|||film_former|||1
mannan|Mannan|||film_former|||3
methyl-hydrogenated-rosinate|Methyl Hydrogenated Rosinate|||film_former|||6
methyl-methacrylate-crosspolymer|Methyl Methacrylate Crosspolymer|||film_former|||6
neopentyl-glycol-phthalic-anhydride-trimethylolpropane-isononanoate-copolymer|Neopentyl Glycol/Phthalic Anhydride/Trimethylolpropane Isononanoate Copolymer|||film_former|||1
nitrocellulose|Nitrocellulose|||film_former|||9
octafluoropentyl-methacrylate|Octafluoropentyl Methacrylate|||film_former|||23
peg-8-smdi-copolymer|PEG-8/SMDI Copolymer|||film_former|||28
phthalic-anhydride-glycerin-glycidyl-decanoate-copolymer|Phthalic Anhydride/Glycerin/Glycidyl Decanoate Copolymer|||film_former|||1
phthalic-anhydride-trimellitic-anhydride-glycols-copolymer|Phthalic Anhydride/Trimellitic Anhydride/Glycols Copolymer|||film_former|||3
poly-c20-28-olefin|Poly(C20-28 Olefin)|||film_former|||3
poly-linseed-oil|Poly(Linseed Oil)|||film_former|||28
polyacrylamidomethylpropane-sulfonic-acid|Polyacrylamidomethylpropane Sulfonic Acid|||film_former|||6
polyalkylaminoester-1|Polyalkylaminoester-1|||film_former|||14
polyamide-2|Polyamide-2|||film_former|||8
polybutylene-terephthalate|Polybutylene Terephthalate|||film_former|||1
polyester-11|Polyester-11|||film_former|||14
polyester-36|Polyester-36|||film_former|||1
polyester-37|Polyester-37|||film_former|||23
polyester-39|Polyester-39|||film_former|||3
polyester-4|Polyester-4|||film_former|||1
polyester-7|Polyester-7|||film_former|||1
polyethylene-terephthalate|Polyethylene Terephthalate|||film_former|||6
polymethyl-methacrylate|Polymethyl Methacrylate|||film_former|||3
polyphosphorylcholine-glycol-acrylate|Polyphosphorylcholine Glycol Acrylate|||film_former|||1
polystyrene|Polystyrene|||film_former|||1
polyurethane-100|Polyurethane-100|||film_former|||1
polyurethane-11|Polyurethane-11|||film_former|||6
polyurethane-33|Polyurethane-33|||film_former|||1
polyurethane-35|Polyurethane-35|||film_former|||1
polyurethane-64|Polyurethane-64|||film_former|||1
polyurethane-79|Polyurethane-79|||film_former|||3
polyurethane-crosspolymer-2|Polyurethane Crosspolymer-2|||film_former|||1
polyvinyl-alcohol|Polyvinyl Alcohol|||film_former|||6
polyvinyl-butyral|Polyvinyl Butyral|||film_former|||1
potassium-acrylates-copolymer|Potassium Acrylates Copolymer|||film_former|||1
ppg-51-smdi-copolymer|PPG-51/SMDI Copolymer|||film_former|||1
pullulan|Pullulan|||film_former|||23
sodium-laneth-40-maleate-styrene-sulfonate-copolymer|Sodium Laneth-40 Maleate/Styrene Sulfonate Copolymer|||film_former|||14
sodium-polymethacrylate|Sodium Polymethacrylate|||film_former|||1
styrene-acrylates-ammonium-methacrylate-copolymer|Styrene/Acrylates/Ammonium Methacrylate Copolymer|||film_former|||4
styrene-isoprene-copolymer|Styrene/Isoprene Copolymer|||film_former|||1
sucrose-acetate-isobutyrate|Sucrose Acetate Isobutyrate|||film_former|||1
sucrose-benzoate|Sucrose Benzoate|||film_former|||1
tosylamide-epoxy-resin|Tosylamide/Epoxy Resin|||film_former|||1
triacontanyl-pvp|Triacontanyl PVP|||film_former|||3
triethylene-glycol-rosinate|Triethylene Glycol Rosinate|||film_former|||1
vp-eicosene-copolymer|VP/Eicosene Copolymer|||film_former|||9
vp-hexadecene-copolymer|VP/Hexadecene Copolymer|||film_former|||3
vp-polycarbamyl-polyglycol-ester|VP/Polycarbamyl Polyglycol Ester|||film_former|||1
acacia-senegal-gum|Acacia Senegal Gum|Acacia gum|Gum Arabic|thickener|||54
acrylamide-sodium-acrylate-copolymer|Acrylamide/Sodium Acrylate Copolymer|||thickener|||1
acrylamide-sodium-acryloyldimethyltaurate-acrylic-acid-copolymer|Acrylamide/Sodium Acryloyldimethyltaurate/Acrylic Acid Copolymer|||thickener|||1
acrylamide-sodium-acryloyldimethyltaurate-copolymer|Acrylamide/Sodium Acryloyldimethyltaurate Copolymer|||thickener|||8
acrylates-aminoacrylates-c10-30-alkyl-peg-20-itaconate-copolymer|Acrylates/Aminoacrylates/C10-30 Alkyl PEG-20 Itaconate Copolymer|||thickener|||3
acrylates-beheneth-25-methacrylate-copolymer|Acrylates/Beheneth-25 Methacrylate Copolymer|||thickener|||68
acrylates-c10-30-alkyl-acrylate-crosspolymer|Acrylates/C10-30 Alkyl Acrylate Crosspolymer||Acrylates/C10-C30 Alkyl Acrylate Crosspolymer|thickener|||180
acrylates-copolymer|Acrylates Copolymer||Acrylate Copolymer|thickener|||390
acrylates-crosspolymer-4|Acrylates Crosspolymer-4|||thickener|||28
acrylates-palmeth-25-acrylate-copolymer|Acrylates/Palmeth-25 Acrylate Copolymer|||thickener|||17
acrylates-steareth-20-itaconate-copolymer|Acrylates/Steareth-20 Itaconate Copolymer|||thickener|||1
acrylates-steareth-20-methacrylate-copolymer|Acrylates/Steareth-20 Methacrylate Copolymer|||thickener|||8
acrylates-steareth-20-methacrylate-crosspolymer|Acrylates/Steareth-20 Methacrylate Crosspolymer|||thickener|||25
acrylates-stearyl-methacrylate-copolymer|Acrylates/Stearyl Methacrylate Copolymer|||thickener|||14
acrylates-vinyl-isodecanoate-crosspolymer|Acrylates/Vinyl Isodecanoate Crosspolymer|||thickener|||2
acrylates-vinyl-neodecanoate-crosspolymer|Acrylates/Vinyl Neodecanoate Crosspolymer|||thickener|||3
acrylic-acid-vp-crosspolymer|Acrylic Acid/VP Crosspolymer|||thickener|||3
adipic-acid-fumaric-acid-tricyclodecane-dimethanol-copolymer|Adipic Acid/Fumaric Acid/Tricyclodecane Dimethanol Copolymer|||thickener|||1
agar|Agar|||thickener|||1
alcaligenes-polysaccharides|Alcaligenes Polysaccharides|||thickener|||1
algin|Algin|||thickener|||62
alginic-acid|Alginic Acid|||thickener|||1
allyl-methacrylates-crosspolymer|Allyl Methacrylates Crosspolymer|||thickener|||1
aluminum-dimyristate|Aluminum Dimyristate|||thickener|||1
aluminum-stearates|Aluminum Stearates|||thickener|||2
ammonium-acryloyl-dimethyltaurate-carboxyethyl-acrylate-crosspolymer|Ammonium Acryloyl Dimethyltaurate/Carboxyethyl Acrylate Crosspolymer|||thickener|||3
ammonium-acryloyldimethyltaurate-beheneth-25-methacrylate-crosspolymer|Ammonium Acryloyldimethyltaurate/Beheneth-25 Methacrylate Crosspolymer|||thickener|||3
ammonium-acryloyldimethyltaurate-steareth-25-methacrylate-crosspolymer|Ammonium Acryloyldimethyltaurate/Steareth-25 Methacrylate Crosspolymer|||thickener|||1
ammonium-acryloyldimethyltaurate-vp-copolymer|Ammonium Acryloyldimethyltaurate/VP Copolymer|||thickener|||6
ammonium-polyacryloyldimethyl-taurate|Ammonium Polyacryloyldimethyl Taurate|||thickener|||8
amylopectin|Amylopectin|||thickener|||6
boswellia-serrata-gum|Boswellia Serrata Gum|Frankincense gum||thickener|||3
butylene-ethylene-styrene-copolymer|Butylene/Ethylene/Styrene Copolymer|||thickener|||8
c12-22-alkyl-acrylate-hydroxyethylacrylate-copolymer|C12-22 Alkyl Acrylate/Hydroxyethylacrylate Copolymer|||thickener|||2
c18-22-hydroxyalkyl-hydroxypropyl-guar|C18-22 Hydroxyalkyl Hydroxypropyl Guar|||thickener|||2
caesalpinia-spinosa-gum|Caesalpinia Spinosa Gum|Tara gum||thickener|||54
calcium-alginate|Calcium Alginate|||thickener|||1
carbomer|Carbomer||Carbopol|thickener|||860
carboxymethyl-hydroxyethylcellulose|Carboxymethyl Hydroxyethylcellulose|||thickener|||1
carrageenan|Carrageenan|||thickener|||42
cellulose-gum|Cellulose Gum||Sodium Carboxymethylcellulose;Carboxymethylcellulose|thickener|||62
ceratonia-siliqua-gum|Ceratonia Siliqua Gum|Carob gum||thickener|||1
cetyl-hydroxyethylcellulose|Cetyl Hydroxyethylcellulose|||thickener|||56
chondrus-crispus|Chondrus Crispus|||thickener|||20
corn-starch-modified|Corn Starch Modified|||thickener|||11
cyamopsis-tetragonoloba-gum|Cyamopsis Tetragonoloba Gum|Guar gum||thickener|||25
dehydroxanthan-gum|Dehydroxanthan Gum|||thickener|||17
dextran|Dextran|||thickener|||37
dextrin|Dextrin|||thickener|||28
dibutyl-ethylhexanoyl-glutamide|Dibutyl Ethylhexanoyl Glutamide|||thickener|||1
dibutyl-lauroyl-glutamide|Dibutyl Lauroyl Glutamide|||thickener|||1
dimethylacrylamide-sodium-acryloyldimethyltaurate-crosspolymer|Dimethylacrylamide/Sodium Acryloyldimethyltaurate Crosspolymer|||thickener|||1
distarch-phosphate|Distarch Phosphate|||thickener|||3
disteardimonium-hectorite|Disteardimonium Hectorite|||thickener|||34
diutan-gum|Diutan Gum|||thickener|||3
ethylcellulose|Ethylcellulose|||thickener|||3
ethylene-distearamide|Ethylene Distearamide|||thickener|||1
ethylene-propylene-styrene-copolymer|Ethylene/Propylene/Styrene Copolymer|||thickener|||8
euglena-gracilis-polysaccharide|Euglena Gracilis Polysaccharide|||thickener|||1
gellan-gum|Gellan Gum|||thickener|||3
glucomannan|Glucomannan|||thickener|||1
glyceryl-polymethacrylate|Glyceryl Polymethacrylate|||thickener|||2
hectorite|Hectorite|||thickener|||8
hydrogenated-styrene-isoprene-copolymer|Hydrogenated Styrene/Isoprene Copolymer|||thickener|||1
hydrolyzed-caesalpinia-spinosa-gum|Hydrolyzed Caesalpinia Spinosa Gum|||thickener|||1
hydrolyzed-rhizobian-gum|Hydrolyzed Rhizobian Gum|||thickener|||1
hydrolyzed-sclerotium-gum|Hydrolyzed Sclerotium Gum|||thickener|||1
hydroxyethyl-acrylate-sodium-acryloyldimethyl-taurate-copolymer|Hydroxyethyl Acrylate/Sodium Acryloyldimethyl Taurate Copolymer|||thickener|||20
hydroxyethyl-ethylcellulose|Hydroxyethyl Ethylcellulose|||thickener|||6
hydroxyethylcellulose|Hydroxyethylcellulose|||thickener|||650
hydroxypropyl-guar|Hydroxypropyl Guar|||thickener|||130
hydroxypropyl-methylcellulose|Hydroxypropyl Methylcellulose||Hypromellose|thickener|||120
hydroxypropyl-methylcellulose-stearoxy-ether|Hydroxypropyl Methylcellulose Stearoxy Ether|||thickener|||3
hydroxypropyl-starch-phosphate|Hydroxypropyl Starch Phosphate|||thickener|||150
hydroxypropylcellulose|Hydroxypropylcellulose|||thickener|||8
lauryl-lactyl-lactate|Lauryl Lactyl Lactate|||thickener|||20
magnesium-aluminum-silicate|Magnesium Aluminum Silicate|||thickener|||45
magnesium-myristate|Magnesium Myristate|||thickener|||2
magnesium-palmitate|Magnesium Palmitate|||thickener|||1
maltodextrin|Maltodextrin|||thickener|||310
methoxy-peg-22-dodecyl-glycol-copolymer|Methoxy PEG-22/Dodecyl Glycol Copolymer|||thickener|||1
methyl-dihydroabietate|Methyl Dihydroabietate|||thickener|||1
methylcellulose|Methylcellulose|||thickener|||3
methylstyrene-vinyltoluene-copolymer|Methylstyrene/Vinyltoluene Copolymer|||thickener|||1
microcrystalline-cellulose|Microcrystalline Cellulose|||thickener|||23
natto-gum|Natto Gum|||thickener|||1
oxidized-polyethylene|Oxidized Polyethylene|||thickener|||1
pectin|Pectin|||thickener|||20
peg-115m|PEG-115M|||thickener|||4
peg-120-methyl-glucose-dioleate|PEG-120 Methyl Glucose Dioleate|||thickener|||190
peg-120-methyl-glucose-trioleate|PEG-120 Methyl Glucose Trioleate|||thickener|||28
peg-14m|PEG-14M|||thickener|||20
peg-150-decyl-alcohol-smdi-copolymer|PEG-150/Decyl Alcohol/SMDI Copolymer|||thickener|||3
peg-150-distearate|PEG-150 Distearate|||thickener|||170
peg-150-pentaerythrityl-tetrastearate|PEG-150 Pentaerythrityl Tetrastearate|||thickener|||110
peg-150-stearate|PEG-150 Stearate|||thickener|||11
peg-150-stearyl-alcohol-smdi-copolymer|PEG-150/Stearyl Alcohol/SMDI Copolymer|||thickener|||6
peg-160m|PEG-160M|||thickener|||1
peg-180m|PEG-180M|||thickener|||6
peg-200-glyceryl-stearate|PEG-200 Glyceryl Stearate|||thickener|||1
peg-200-hydrogenated-glyceryl-palmate|PEG-200 Hydrogenated Glyceryl Palmate|||thickener|||220
peg-20m|PEG-20M|||thickener|||1
peg-23m|PEG-23M|||thickener|||1
peg-2m|PEG-2M|||thickener|||14
peg-45m|PEG-45M|||thickener|||160
peg-55-propylene-glycol-oleate|PEG-55 Propylene Glycol Oleate|||thickener|||180
peg-7m|PEG-7M|||thickener|||3
peg-90m|PEG-90M|||thickener|||31
peg-9m|PEG-9M|||thickener|||1
peg-crosspolymer|PEG-Crosspolymer|||thickener|||11
pistacia-lentiscus-gum|Pistacia Lentiscus Gum|||thickener|||1
poly-c10-30-alkyl-acrylate|Poly C10-30 Alkyl Acrylate|||thickener|||2
polyacrylamide|Polyacrylamide|||thickener|||56
polyacrylate-1-crosspolymer|Polyacrylate-1 Crosspolymer|||thickener|||20
polyacrylate-13|Polyacrylate-13|||thickener|||17
polyacrylate-3|Polyacrylate-3|||thickener|||6
polyacrylate-33|Polyacrylate-33|||thickener|||3
polyacrylate-crosspolymer-6|Polyacrylate Crosspolymer-6|||thickener|||11
polyacrylate-crosspolymer-9|Polyacrylate Crosspolymer-9|||thickener|||3
polyacrylic-acid|Polyacrylic Acid|||thickener|||3
polycyclopentadiene|Polycyclopentadiene|||thickener|||1
polyether-1|Polyether-1|||thickener|||3
polyethylene|Polyethylene|||thickener|||3
polypropylene|Polypropylene|||thickener|||5
polyricinoleic-acid|Polyricinoleic Acid|||thickener|||6
polyurethane-39|Polyurethane-39|||thickener|||6
polyurethane-62|Polyurethane-62|||thickener|||1
potassium-carbomer|Potassium Carbomer|||thickener|||1
potato-starch-modified|Potato Starch Modified|||thickener|||39
prunus-persica-gum|Prunus Persica Gum|Peach gum||thickener|||3
pvm-ma-decadiene-crosspolymer|PVM/MA Decadiene Crosspolymer|||thickener|||1
quaternium-90-bentonite|Quaternium-90 Bentonite|||thickener|||1
sclerotium-gum|Sclerotium Gum|||thickener|||48
sodium-acrylate-acryloyldimethyltaurate-dimethylacrylamide-crosspolymer|Sodium Acrylate/Acryloyldimethyltaurate/Dimethylacrylamide Crosspolymer|||thickener|||1
sodium-acrylate-sodium-acryloyldimethyl-taurate-copolymer|Sodium Acrylate/Sodium Acryloyldimethyl Taurate Copolymer|||thickener|||6
sodium-acrylates-c10-30-alkyl-acrylate-crosspolymer|Sodium Acrylates/C10-30 Alkyl Acrylate Crosspolymer|||thickener|||3
sodium-acrylates-copolymer|Sodium Acrylates Copolymer|||thickener|||14
sodium-acrylates-crosspolymer-2|Sodium Acrylates Crosspolymer-2|||thickener|||1
sodium-acrylic-acid-ma-copolymer|Sodium Acrylic Acid/MA Copolymer|||thickener|||1
sodium-acryloyldimethyltaurate-vp-crosspolymer|Sodium Acryloyldimethyltaurate/VP Crosspolymer|||thickener|||1
sodium-carbomer|Sodium Carbomer|||thickener|||9
sodium-carrageenan|Sodium Carrageenan|||thickener|||1
sodium-dextran-sulfate|Sodium Dextran Sulfate|||thickener|||1
sodium-hydroxypropyl-starch-phosphate|Sodium Hydroxypropyl Starch Phosphate|||thickener|||4
sodium-polyacrylate|Sodium Polyacrylate|||thickener|||45
sodium-polyacrylate-starch|Sodium Polyacrylate Starch|||thickener|||1
sodium-polyacryloyldimethyl-taurate|Sodium Polyacryloyldimethyl Taurate|||thickener|||3
sodium-potassium-aluminum-silicate|Sodium Potassium Aluminum Silicate|||thickener|||1
sorbitol-sebacic-acid-copolymer-behenate|Sorbitol/Sebacic Acid Copolymer Behenate|||thickener|||1
stearalkonium-bentonite|Stearalkonium Bentonite|||thickener|||5
stearalkonium-hectorite|Stearalkonium Hectorite|||thickener|||14
stearamide-amp|Stearamide AMP|||thickener|||8
stearamide-mea|Stearamide MEA|||thickener|||1
steareth-10-allyl-ether-acrylates-copolymer|Steareth-10 Allyl Ether/Acrylates Copolymer|||thickener|||1
steareth-100-peg-136-hdi-copolymer|Steareth-100/PEG-136/HDI Copolymer|||thickener|||3
styrax-benzoin-gum|Styrax Benzoin Gum|Benzoin gum||thickener|||6
succinoglycan|Succinoglycan|||thickener|||3
tamarindus-indica-seed-gum|Tamarindus Indica Seed Gum|Tamarind seed gum||thickener|||6
trihydroxystearin|Trihydroxystearin|||thickener|||25
xanthan-gum|Xanthan Gum||Xantham Gum;Xanthan;Gomme Xanthane;Goma Xantana|thickener|||580
zinc-laurate|Zinc Laurate|||thickener|||6
`;
