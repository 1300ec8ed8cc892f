// id | INCI name | everyday name | aliases | role | tags | families | hair labels in 10,000
export default `
acrylates-dimethicone-copolymer|Acrylates/Dimethicone Copolymer|||silicone|buildup_silicone|silicones|2
acrylates-polytrimethylsiloxymethacrylate-copolymer|Acrylates/Polytrimethylsiloxymethacrylate Copolymer|||silicone|buildup_silicone|silicones|1
acrylates-stearyl-acrylate-dimethicone-methacrylate-copolymer|Acrylates/Stearyl Acrylate/Dimethicone Methacrylate Copolymer|||silicone|buildup_silicone|silicones|1
aminopropyl-dimethicone|Aminopropyl Dimethicone|||silicone|buildup_silicone|silicones|14
aminopropyl-phenyl-trimethicone|Aminopropyl Phenyl Trimethicone|||silicone|buildup_silicone|silicones|3
amodimethicone|Amodimethicone|||silicone|buildup_silicone|silicones|960
amodimethicone-morpholinomethyl-silsesquioxane-copolymer|Amodimethicone/Morpholinomethyl Silsesquioxane Copolymer|||silicone|buildup_silicone|silicones|25
amodimethicone-silsesquioxane-copolymer|Amodimethicone/Silsesquioxane Copolymer|||silicone|buildup_silicone|silicones|3
bis-4-pca-dimethicone|Bis-4-PCA Dimethicone|||silicone|buildup_silicone|silicones|6
bis-aminopropyl-dimethicone|Bis-Aminopropyl Dimethicone|||silicone|buildup_silicone|silicones|99
bis-butyldimethicone-polyglyceryl-3|Bis-Butyldimethicone Polyglyceryl-3|||silicone|buildup_silicone|silicones|1
bis-c13-15-alkoxy-pg-amodimethicone|Bis(C13-15 Alkoxy) PG-Amodimethicone|||silicone|buildup_silicone|silicones|11
bis-cetearyl-amodimethicone|Bis-Cetearyl Amodimethicone|||silicone|buildup_silicone|silicones|39
bis-dimethicone|Bis-Dimethicone|||silicone|buildup_silicone|silicones|3
bis-hydroxy-methoxy-amodimethicone|Bis-Hydroxy/Methoxy Amodimethicone|||silicone|buildup_silicone|silicones|37
bis-hydroxyethoxypropyl-dimethicone|Bis-Hydroxyethoxypropyl Dimethicone|||silicone|buildup_silicone|silicones|3
bis-pca-dimethicone|Bis-PCA Dimethicone|||silicone|buildup_silicone|silicones|23
bis-phenylpropyl-dimethicone|Bis-Phenylpropyl Dimethicone|||silicone|buildup_silicone|silicones|1
bis-stearyl-dimethicone|Bis-Stearyl Dimethicone|||silicone|buildup_silicone|silicones|1
bis-vinyldimethicone|Bis-Vinyldimethicone|||silicone|buildup_silicone|silicones|6
butoxy-peg-4-pg-amodimethicone|Butoxy PEG-4 PG-Amodimethicone|||silicone|buildup_silicone|silicones|1
c20-24-alkyl-dimethicone|C20-24 Alkyl Dimethicone|||silicone|buildup_silicone|silicones|1
c26-28-alkyl-dimethicone|C26-28 Alkyl Dimethicone|||silicone|buildup_silicone|silicones|3
c30-45-alkyl-cetearyl-dimethicone-crosspolymer|C30-45 Alkyl Cetearyl Dimethicone Crosspolymer|||silicone|buildup_silicone|silicones|1
c30-45-alkyl-dimethicone|C30-45 Alkyl Dimethicone|||silicone|buildup_silicone|silicones|1
c30-45-alkyl-methicone|C30-45 Alkyl Methicone|||silicone|buildup_silicone|silicones|1
c30-45-alkyldimethylsilyl-polypropylsilsesquioxane|C30-45 Alkyldimethylsilyl Polypropylsilsesquioxane|||silicone|buildup_silicone|silicones|1
caprylyl-methicone|Caprylyl Methicone|||silicone|buildup_silicone|silicones|23
caprylyl-trimethicone|Caprylyl Trimethicone|||silicone|buildup_silicone|silicones|1
cetearyl-methicone|Cetearyl Methicone|||silicone|buildup_silicone|silicones|1
cetyl-dimethicone|Cetyl Dimethicone|||silicone|buildup_silicone|silicones|3
cetyl-dimethicone-bis-vinyldimethicone-crosspolymer|Cetyl Dimethicone/Bis-Vinyldimethicone Crosspolymer|||silicone|buildup_silicone|silicones|1
diisostearoyl-trimethylolpropane-siloxy-silicate|Diisostearoyl Trimethylolpropane Siloxy Silicate|||silicone|buildup_silicone|silicones|3
dimethicone|Dimethicone||Dimeticona;Dimeticone;Polydimethylsiloxane;聚二甲基硅氧烷;ジメチコン;Диметикон|silicone|buildup_silicone|silicones|1500
dimethicone-bis-isobutyl-ppg-20-crosspolymer|Dimethicone/Bis-Isobutyl PPG-20 Crosspolymer|||silicone|buildup_silicone|silicones|1
dimethicone-crosspolymer|Dimethicone Crosspolymer|||silicone|buildup_silicone|silicones|6
dimethicone-ethoxy-glucoside|Dimethicone Ethoxy Glucoside|||silicone|buildup_silicone|silicones|1
dimethicone-mercaptopropyl-methicone-copolymer|Dimethicone/Mercaptopropyl Methicone Copolymer|||silicone|buildup_silicone|silicones|3
dimethicone-methicone-copolymer|Dimethicone/Methicone Copolymer|||silicone|buildup_silicone|silicones|1
dimethicone-peg-7-cocoate|Dimethicone PEG-7 Cocoate|||silicone|buildup_silicone|silicones|3
dimethicone-peg-7-isostearate|Dimethicone PEG-7 Isostearate|||silicone|buildup_silicone|silicones|8
dimethicone-peg-7-phosphate|Dimethicone PEG-7 Phosphate|||silicone|buildup_silicone|silicones|8
dimethicone-pg-diethylmonium-chloride|Dimethicone PG-Diethylmonium Chloride|||silicone|buildup_silicone|silicones|3
dimethicone-polyglycerin-3-crosspolymer|Dimethicone/Polyglycerin-3 Crosspolymer|||silicone|buildup_silicone|silicones|1
dimethicone-propyl-pg-betaine|Dimethicone Propyl PG-Betaine|||silicone|buildup_silicone|silicones|37
dimethicone-silsesquioxane-copolymer|Dimethicone/Silsesquioxane Copolymer|||silicone|buildup_silicone|silicones|1
dimethicone-vinyl-dimethicone-crosspolymer|Dimethicone/Vinyl Dimethicone Crosspolymer|||silicone|buildup_silicone|silicones|11
dimethicone-vinyltrimethylsiloxysilicate-crosspolymer|Dimethicone/Vinyltrimethylsiloxysilicate Crosspolymer|||silicone|buildup_silicone|silicones|1
dimethiconol|Dimethiconol|||silicone|buildup_silicone|silicones|720
dimethiconol-behenate|Dimethiconol Behenate|||silicone|buildup_silicone|silicones|1
dimethiconol-cysteine|Dimethiconol Cysteine|||silicone|buildup_silicone|silicones|3
dimethiconol-meadowfoamate|Dimethiconol Meadowfoamate|||silicone|buildup_silicone|silicones|20
dimethiconol-panthenol|Dimethiconol Panthenol|||silicone|buildup_silicone|silicones|8
dimethiconol-silsesquioxane-copolymer|Dimethiconol/Silsesquioxane Copolymer|||silicone|buildup_silicone|silicones|14
dimethiconol-stearate|Dimethiconol Stearate|||silicone|buildup_silicone|silicones|1
diphenyl-dimethicone|Diphenyl Dimethicone|||silicone|buildup_silicone|silicones|6
diphenylsiloxy-phenyl-trimethicone|Diphenylsiloxy Phenyl Trimethicone|||silicone|buildup_silicone|silicones|11
divinyldimethicone-dimethicone-copolymer|Divinyldimethicone/Dimethicone Copolymer|||silicone|buildup_silicone|silicones|85
hydrogen-dimethicone|Hydrogen Dimethicone|||silicone|buildup_silicone|silicones|6
linoleamidopropyl-pg-dimonium-chloride-phosphate-dimethicone|Linoleamidopropyl PG-Dimonium Chloride Phosphate Dimethicone|||silicone|buildup_silicone|silicones|17
methicone|Methicone|||silicone|buildup_silicone|silicones|8
methoxy-peg-ppg-7-3-aminopropyl-dimethicone|Methoxy PEG/PPG-7/3 Aminopropyl Dimethicone|||silicone|buildup_silicone|silicones|39
nylon-611-dimethicone-copolymer|Nylon-611/Dimethicone Copolymer|||silicone|buildup_silicone|silicones|1
peg-6-methyl-ether-dimethicone|PEG-6 Methyl Ether Dimethicone|||silicone|buildup_silicone|silicones|3
peg-7-amodimethicone|PEG-7 Amodimethicone|||silicone|buildup_silicone|silicones|25
peg-7-dimethicone|PEG-7 Dimethicone|||silicone|buildup_silicone|silicones|3
peg-ppg-4-12-dimethicone|PEG/PPG-4/12 Dimethicone|||silicone|buildup_silicone|silicones|17
pentasiloxane|Pentasiloxane|||silicone|buildup_silicone|silicones|1
perfluorononyl-dimethicone|Perfluorononyl Dimethicone|||silicone|buildup_silicone|silicones|6
phenyl-dimethicone|Phenyl Dimethicone|||silicone|buildup_silicone|silicones|3
phenyl-methicone|Phenyl Methicone|||silicone|buildup_silicone|silicones|1
phenyl-trimethicone|Phenyl Trimethicone|||silicone|buildup_silicone|silicones|210
phenylisopropyl-dimethicone|Phenylisopropyl Dimethicone|||silicone|buildup_silicone|silicones|1
phenylpropyldimethylsiloxysilicate|Phenylpropyldimethylsiloxysilicate|||silicone|buildup_silicone|silicones|1
polyglyceryl-3-polydimethylsiloxyethyl-dimethicone|Polyglyceryl-3 Polydimethylsiloxyethyl Dimethicone|||silicone|buildup_silicone|silicones|1
polymethylsilsesquioxane|Polymethylsilsesquioxane|||silicone|buildup_silicone|silicones|25
polypropylsilsesquioxane|Polypropylsilsesquioxane|||silicone|buildup_silicone|silicones|1
polysilicone-1|Polysilicone-1|||silicone|buildup_silicone|silicones|1
polysilicone-11|Polysilicone-11|||silicone|buildup_silicone|silicones|3
polysilicone-15|Polysilicone-15|||silicone|buildup_silicone|silicones|150
polysilicone-18-cetyl-phosphate|Polysilicone-18 Cetyl Phosphate|||silicone|buildup_silicone|silicones|3
polysilicone-19|Polysilicone-19|||silicone|buildup_silicone|silicones|11
polysilicone-2|Polysilicone-2|||silicone|buildup_silicone|silicones|1
polysilicone-22|Polysilicone-22|||silicone|buildup_silicone|silicones|6
polysilicone-29|Polysilicone-29|||silicone|buildup_silicone|silicones|48
polysilicone-3|Polysilicone-3|||silicone|buildup_silicone|silicones|3
polysilicone-8|Polysilicone-8|||silicone|buildup_silicone|silicones|6
potassium-dimethicone-peg-7-panthenyl-phosphate|Potassium Dimethicone PEG-7 Panthenyl Phosphate|||silicone|buildup_silicone|silicones|8
ppg-12-dimethicone|PPG-12 Dimethicone|||silicone|buildup_silicone|silicones|20
ppg-2-dimethicone|PPG-2 Dimethicone|||silicone|buildup_silicone|silicones|1
propoxytetramethyl-piperidinyl-dimethicone|Propoxytetramethyl Piperidinyl Dimethicone|||silicone|buildup_silicone|silicones|56
quaternium-80|Quaternium-80|||silicone|buildup_silicone|silicones|190
silicone-quaternium-16|Silicone Quaternium-16|||silicone|buildup_silicone|silicones|48
silicone-quaternium-16-glycidoxy-dimethicone-crosspolymer|Silicone Quaternium-16/Glycidoxy Dimethicone Crosspolymer|||silicone|buildup_silicone|silicones|8
silicone-quaternium-17|Silicone Quaternium-17|||silicone|buildup_silicone|silicones|17
silicone-quaternium-18|Silicone Quaternium-18|||silicone|buildup_silicone|silicones|39
silicone-quaternium-22|Silicone Quaternium-22|||silicone|buildup_silicone|silicones|34
silicone-quaternium-26|Silicone Quaternium-26|||silicone|buildup_silicone|silicones|1
silicone-quaternium-3|Silicone Quaternium-3|||silicone|buildup_silicone|silicones|45
silicone-quaternium-8|Silicone Quaternium-8|||silicone|buildup_silicone|silicones|37
simethicone|Simethicone|||silicone|buildup_silicone|silicones|5
stearoxy-dimethicone|Stearoxy Dimethicone|||silicone|buildup_silicone|silicones|3
stearoxymethicone-dimethicone-copolymer|Stearoxymethicone/Dimethicone Copolymer|||silicone|buildup_silicone|silicones|1
stearoxytrimethylsilane|Stearoxytrimethylsilane|||silicone|buildup_silicone|silicones|1
stearyl-dimethicone|Stearyl Dimethicone|||silicone|buildup_silicone|silicones|6
tapioca-starch-polymethylsilsesquioxane|Tapioca Starch Polymethylsilsesquioxane|||silicone|buildup_silicone|silicones|1
trideceth-9-pg-amodimethicone|Trideceth-9 PG-Amodimethicone|||silicone|buildup_silicone|silicones|17
triethoxysilylethyl-polydimethylsiloxyethyl-dimethicone|Triethoxysilylethyl Polydimethylsiloxyethyl Dimethicone|||silicone|buildup_silicone|silicones|1
trimethyl-pentaphenyl-trisiloxane|Trimethyl Pentaphenyl Trisiloxane|||silicone|buildup_silicone|silicones|1
trimethylsiloxyamodimethicone|Trimethylsiloxyamodimethicone|||silicone|buildup_silicone|silicones|51
trimethylsiloxyphenyl-dimethicone|Trimethylsiloxyphenyl Dimethicone|||silicone|buildup_silicone|silicones|1
trimethylsiloxysilicate|Trimethylsiloxysilicate|||silicone|buildup_silicone|silicones|20
trimethylsiloxysilicate-dimethiconol-crosspolymer|Trimethylsiloxysilicate/Dimethiconol Crosspolymer|||silicone|buildup_silicone|silicones|3
trimethylsilylamodimethicone|Trimethylsilylamodimethicone|||silicone|buildup_silicone|silicones|11
vinyl-dimethicone|Vinyl Dimethicone|||silicone|buildup_silicone|silicones|1
vinyl-dimethicone-methicone-silsesquioxane-crosspolymer|Vinyl Dimethicone/Methicone Silsesquioxane Crosspolymer|||silicone|buildup_silicone|silicones|3
cyclohexasiloxane|Cyclohexasiloxane|||light_silicone||silicones|39
cyclomethicone|Cyclomethicone|||light_silicone||silicones|42
cyclopentasiloxane|Cyclopentasiloxane||Decamethylcyclopentasiloxane|light_silicone||silicones|370
cyclotetrasiloxane|Cyclotetrasiloxane|||light_silicone||silicones|34
disiloxane|Disiloxane|||light_silicone||silicones|11
ethyl-trisiloxane|Ethyl Trisiloxane|||light_silicone||silicones|6
methyl-trimethicone|Methyl Trimethicone|||light_silicone||silicones|6
trisiloxane|Trisiloxane|||light_silicone||silicones|37
bis-diisopropanolamino-pg-propyl-dimethicone-bis-isobutyl-peg-14-copolymer|Bis-Diisopropanolamino-PG-Propyl Dimethicone/Bis-Isobutyl PEG-14 Copolymer|||soluble_silicone||silicones|3
bis-isobutyl-peg-ppg-20-35-amodimethicone-copolymer|Bis-Isobutyl PEG/PPG-20/35/Amodimethicone Copolymer|||soluble_silicone||silicones|3
bis-peg-12-dimethicone|Bis-PEG-12 Dimethicone|||soluble_silicone||silicones|3
bis-peg-15-methyl-ether-dimethicone|Bis-PEG-15 Methyl Ether Dimethicone|||soluble_silicone||silicones|1
bis-peg-18-methyl-ether-dimethyl-silane|Bis-PEG-18 Methyl Ether Dimethyl Silane|||soluble_silicone||silicones|8
bis-peg-8-dimethicone|Bis-PEG-8 Dimethicone|||soluble_silicone||silicones|1
bis-peg-ppg-14-14-dimethicone|Bis-PEG/PPG-14/14 Dimethicone|||soluble_silicone||silicones|6
bis-peg-ppg-16-16-peg-ppg-16-16-dimethicone|Bis-PEG/PPG-16/16 PEG/PPG-16/16 Dimethicone|||soluble_silicone||silicones|3
bis-peg-ppg-20-5-peg-ppg-20-5-dimethicone|Bis-PEG/PPG-20/5 PEG/PPG-20/5 Dimethicone|||soluble_silicone||silicones|3
bisamino-peg-ppg-41-3-aminoethyl-pg-propyl-dimethicone|Bisamino PEG/PPG-41/3 Aminoethyl PG-Propyl Dimethicone|||soluble_silicone||silicones|28
cetyl-peg-ppg-10-1-dimethicone|Cetyl PEG/PPG-10/1 Dimethicone|||soluble_silicone||silicones|11
cetyl-triethylmonium-dimethicone-peg-8-succinate|Cetyl Triethylmonium Dimethicone PEG-8 Succinate|||soluble_silicone||silicones|17
dimethicone-copolyol|Dimethicone Copolyol|||soluble_silicone||silicones|6
dimethicone-peg-10-15-crosspolymer|Dimethicone/PEG-10/15 Crosspolymer|||soluble_silicone||silicones|3
dimethicone-peg-8-meadowfoamate|Dimethicone PEG-8 Meadowfoamate|||soluble_silicone||silicones|31
disodium-peg-12-dimethicone-sulfosuccinate|Disodium PEG-12 Dimethicone Sulfosuccinate|||soluble_silicone||silicones|28
lauryl-peg-10-tris-trimethylsiloxy-silylethyl-dimethicone|Lauryl PEG-10 Tris(Trimethylsiloxy)Silylethyl Dimethicone|||soluble_silicone||silicones|1
lauryl-peg-8-dimethicone|Lauryl PEG-8 Dimethicone|||soluble_silicone||silicones|1
lauryl-peg-9-polydimethylsiloxyethyl-dimethicone|Lauryl PEG-9 Polydimethylsiloxyethyl Dimethicone|||soluble_silicone||silicones|2
lauryl-peg-ppg-18-18-methicone|Lauryl PEG/PPG-18/18 Methicone|||soluble_silicone||silicones|17
methoxy-peg-ppg-25-4-dimethicone|Methoxy PEG/PPG-25/4 Dimethicone|||soluble_silicone||silicones|3
peg-10-dimethicone|PEG-10 Dimethicone|||soluble_silicone||silicones|6
peg-11-methyl-ether-dimethicone|PEG-11 Methyl Ether Dimethicone|||soluble_silicone||silicones|3
peg-12-dimethicone|PEG-12 Dimethicone|||soluble_silicone||silicones|240
peg-12-dimethicone-ppg-20-crosspolymer|PEG-12 Dimethicone/PPG-20 Crosspolymer|||soluble_silicone||silicones|1
peg-14-dimethicone|PEG-14 Dimethicone|||soluble_silicone||silicones|3
peg-40-ppg-8-methylaminopropyl-hydroxypropyl-dimethicone-copolymer|PEG-40/PPG-8 Methylaminopropyl/Hydroxypropyl Dimethicone Copolymer|||soluble_silicone||silicones|17
peg-8-dimethicone|PEG-8 Dimethicone|||soluble_silicone||silicones|23
peg-8-methicone|PEG-8 Methicone|||soluble_silicone||silicones|6
peg-9-polydimethylsiloxyethyl-dimethicone|PEG-9 Polydimethylsiloxyethyl Dimethicone|||soluble_silicone||silicones|1
peg-ppg-14-4-dimethicone|PEG/PPG-14/4 Dimethicone|||soluble_silicone||silicones|31
peg-ppg-15-15-dimethicone|PEG/PPG-15/15 Dimethicone|||soluble_silicone||silicones|3
peg-ppg-17-18-dimethicone|PEG/PPG-17/18 Dimethicone|||soluble_silicone||silicones|68
peg-ppg-18-18-dimethicone|PEG/PPG-18/18 Dimethicone|||soluble_silicone||silicones|37
peg-ppg-19-19-dimethicone|PEG/PPG-19/19 Dimethicone|||soluble_silicone||silicones|1
peg-ppg-20-15-dimethicone|PEG/PPG-20/15 Dimethicone|||soluble_silicone||silicones|1
peg-ppg-20-20-phenylisopropyl-caprylyl-dimethicone|PEG/PPG-20/20 Phenylisopropyl Caprylyl Dimethicone|||soluble_silicone||silicones|3
peg-ppg-20-6-dimethicone|PEG/PPG-20/6 Dimethicone|||soluble_silicone||silicones|3
peg-ppg-22-23-dimethicone|PEG/PPG-22/23 Dimethicone|||soluble_silicone||silicones|1
peg-ppg-25-25-dimethicone|PEG/PPG-25/25 Dimethicone|||soluble_silicone||silicones|3
`;
