// id | INCI name | everyday name | aliases | role | tags | families | hair labels in 10,000
export default `
alcohol|Alcohol||Ethanol;Ethyl Alcohol;Alcool;Alkohol;Grain Alcohol;Alcohol Etílico;Álcool Etílico;Dehydrated Alcohol;Alcool Éthylique;Sugar Cane Alcohol;Cane Alcohol;Corn Alcohol|drying_alcohol|drying_alcohol||460
alcohol-denat|Alcohol Denat.||Denatured Alcohol;Alcohol Denatured;Alcool Dénaturé;SD Alcohol;Denatured Ethanol;Ethanol Denat.;Alc. Denat.;Alcohol Desnaturalizado;Specially Denatured Alcohol|drying_alcohol|drying_alcohol||710
isopropyl-alcohol|Isopropyl Alcohol||Isopropanol;2-Propanol;Propan-2-ol;Rubbing Alcohol;Alcool Isopropylique;Álcool Isopropílico;Alcohol Isopropílico|drying_alcohol|drying_alcohol||1200
methyl-alcohol|Methyl Alcohol||Methanol|drying_alcohol|drying_alcohol||1
n-butyl-alcohol|n-Butyl Alcohol||Butyl Alcohol;Butanol|drying_alcohol|drying_alcohol||14
propyl-alcohol|Propyl Alcohol||Propanol;1-Propanol;n-Propanol|drying_alcohol|drying_alcohol||3
sd-alcohol-3-a|SD Alcohol 3-A|||drying_alcohol|drying_alcohol||1
sd-alcohol-38-b|SD Alcohol 38-B|||drying_alcohol|drying_alcohol||1
sd-alcohol-39-c|SD Alcohol 39-C|||drying_alcohol|drying_alcohol||3
sd-alcohol-40|SD Alcohol 40||SDA 40 Alcohol;SD 40 Alcohol|drying_alcohol|drying_alcohol||6
sd-alcohol-40-a|SD Alcohol 40-A|||drying_alcohol|drying_alcohol||1
sd-alcohol-40-b|SD Alcohol 40-B||SDA 40-B|drying_alcohol|drying_alcohol||48
sd-alcohol-40-c|SD Alcohol 40-C|||drying_alcohol|drying_alcohol||1
t-butyl-alcohol|t-Butyl Alcohol||tert-Butyl Alcohol;tert-Butanol|drying_alcohol|drying_alcohol||14
acetone|Acetone|||solvent|||3
amyl-acetate|Amyl Acetate|||solvent|||1
benzyl-glycol|Benzyl Glycol|||solvent|||1
butyl-acetate|Butyl Acetate|||solvent|||9
decane|Decane|||solvent|||1
decene|Decene|||solvent|||1
diacetone-alcohol|Diacetone Alcohol|||solvent|||2
diethoxyethyl-succinate|Diethoxyethyl Succinate|||solvent|||1
diethyl-phthalate|Diethyl Phthalate|||solvent|||3
diethyl-succinate|Diethyl Succinate|||solvent|||1
dimethyl-adipate|Dimethyl Adipate|||solvent|||1
dimethyl-glutarate|Dimethyl Glutarate|||solvent|||1
dimethyl-isosorbide|Dimethyl Isosorbide|||solvent|||11
dimethyl-succinate|Dimethyl Succinate|||solvent|||1
dodecene|Dodecene|||solvent|||14
ethoxydiglycol|Ethoxydiglycol|||solvent|||39
ethyl-acetate|Ethyl Acetate|||solvent|||9
ethyl-ether|Ethyl Ether|||solvent|||3
ethyl-hexanediol|Ethyl Hexanediol|||solvent|||1
glycol|Glycol||Ethylene Glycol|solvent|||23
hexadecene|Hexadecene|||solvent|||1
hexanediol|Hexanediol|||solvent|||3
hexylene-glycol|Hexylene Glycol|||solvent|||640
isobutyl-acetate|Isobutyl Acetate|||solvent|||3
isopropylphthalimide|Isopropylphthalimide|||solvent|||1
methoxyisopropanol|Methoxyisopropanol|||solvent|||1
methyl-lactate|Methyl Lactate|||solvent|||3
methyl-perfluorobutyl-ether|Methyl Perfluorobutyl Ether|||solvent|||1
methyl-perfluoroisobutyl-ether|Methyl Perfluoroisobutyl Ether|||solvent|||1
methylal|Methylal|||solvent|||1
neopentyl-glycol|Neopentyl Glycol|||solvent|||1
octadecene|Octadecene|||solvent|||8
peg-ppg-116-66-copolymer|PEG/PPG-116/66 Copolymer|||solvent|||1
peg-ppg-17-6-copolymer|PEG/PPG-17/6 Copolymer|||solvent|||1
perfluorodecalin|Perfluorodecalin|||solvent|||3
perfluorodimethylcyclohexane|Perfluorodimethylcyclohexane|||solvent|||1
perfluorohexane|Perfluorohexane|||solvent|||1
perfluoromethylcyclopentane|Perfluoromethylcyclopentane|||solvent|||1
perfluoroperhydrophenanthrene|Perfluoroperhydrophenanthrene|||solvent|||1
phosphate-buffered-saline|Phosphate Buffered Saline|||solvent|||3
ppg-12|PPG-12|||solvent|||48
ppg-2-methyl-ether|PPG-2 Methyl Ether|||solvent|||6
ppg-3|PPG-3|||solvent|||3
ppg-3-caprylyl-ether|PPG-3 Caprylyl Ether|||solvent|||14
ppg-3-methyl-ether|PPG-3 Methyl Ether|||solvent|||8
ppg-6|PPG-6|||solvent|||73
ppg-9|PPG-9|||solvent|||160
propyl-acetate|Propyl Acetate|||solvent|||1
propylene-carbonate|Propylene Carbonate|||solvent|||8
propylene-glycol-butyl-ether|Propylene Glycol Butyl Ether|||solvent|||1
styrene|Styrene|||solvent|||8
tetrahydrofurfuryl-alcohol|Tetrahydrofurfuryl Alcohol|||solvent|||1
toluene|Toluene|||solvent|||1
triacetin|Triacetin|||solvent|||3
triethyl-citrate|Triethyl Citrate|||solvent|||230
triethylene-glycol|Triethylene Glycol|||solvent|||93
butane|Butane||n-Butane|propellant|||240
dimethyl-ether|Dimethyl Ether|||propellant|||100
hydrofluorocarbon-152a|Hydrofluorocarbon 152a||1,1-Difluoroethane|propellant|||200
isobutane|Isobutane|||propellant|||220
isopentane|Isopentane|||propellant|||6
nitrogen|Nitrogen|||propellant|||3
pentane|Pentane|||propellant|||1
propane|Propane|||propellant|||250
tetrafluoropropene|Tetrafluoropropene|||propellant|||3
`;
