// id | INCI name | everyday name | aliases | role | tags | families | hair labels in 10,000
export default `
aluminum-powder|Aluminum Powder||CI 77000|colorant|||6
annatto|Annatto||CI 75120|colorant|||20
beta-carotene|Beta-Carotene||CI 40800;CI 75130|colorant|||73
bismuth-oxychloride|Bismuth Oxychloride||CI 77163|colorant|||14
bromocresol-green|Bromocresol Green|||colorant|||1
calcium-aluminum-borosilicate|Calcium Aluminum Borosilicate|||colorant|||9
calcium-sodium-borosilicate|Calcium Sodium Borosilicate|||colorant|||7
calcium-titanium-borosilicate|Calcium Titanium Borosilicate|||colorant|||1
capsanthin-capsorubin|Capsanthin/Capsorubin|||colorant|||1
caramel|Caramel||Caramel Color|colorant|||300
carmine|Carmine||CI 75470|colorant|||3
chlorophyllin-copper-complex|Chlorophyllin-Copper Complex|||colorant|||31
chromium-hydroxide-green|Chromium Hydroxide Green||CI 77289|colorant|||11
chromium-oxide-greens|Chromium Oxide Greens||CI 77288|colorant|||17
ci-10020|CI 10020|||colorant|||1
ci-10316|CI 10316|||colorant|||1
ci-11680|CI 11680|||colorant|||1
ci-11710|CI 11710|||colorant|||1
ci-12085|CI 12085|Red 36||colorant|||3
ci-12490|CI 12490|||colorant|||2
ci-13015|CI 13015|||colorant|||3
ci-14700|CI 14700|Red 4|FD&C Red No. 4|colorant|||230
ci-14720|CI 14720|||colorant|||23
ci-15510|CI 15510|Orange 4|D&C Orange No. 4|colorant|||37
ci-15850|CI 15850|Red 7|Red 7 Lake;Red 6;Red 6 Lake|colorant|||6
ci-15880|CI 15880|Red 34|Red 34 Lake|colorant|||4
ci-15985|CI 15985|Yellow 6|Yellow 6 Lake;Sunset Yellow;FD&C Yellow No. 6|colorant|||310
ci-16035|CI 16035|Red 40|Red 40 Lake;Curry Red;FD&C Red No. 40|colorant|||85
ci-16185|CI 16185|||colorant|||6
ci-16255|CI 16255|||colorant|||96
ci-17200|CI 17200|Red 33|Red 33 Lake;Acid Red 33;D&C Red No. 33|colorant|||450
ci-18050|CI 18050|||colorant|||1
ci-18965|CI 18965|||colorant|||14
ci-19140|CI 19140|Yellow 5|Yellow 5 Lake;Tartrazine;Acid Yellow 23;FD&C Yellow No. 5|colorant|||1000
ci-20170|CI 20170|Brown 1||colorant|||11
ci-20470|CI 20470|||colorant|||6
ci-21108|CI 21108|||colorant|||1
ci-26100|CI 26100|Red 17||colorant|||28
ci-27755|CI 27755|||colorant|||1
ci-28440|CI 28440|||colorant|||34
ci-42045|CI 42045|||colorant|||1
ci-42051|CI 42051|||colorant|||65
ci-42053|CI 42053|Green 3||colorant|||23
ci-42080|CI 42080|||colorant|||3
ci-42090|CI 42090|Blue 1|Blue 1 Lake;Acid Blue 9;FD&C Blue No. 1|colorant|||710
ci-42510|CI 42510|||colorant|||3
ci-42520|CI 42520|||colorant|||8
ci-44045|CI 44045|||colorant|||3
ci-45100|CI 45100|||colorant|||3
ci-45350|CI 45350|Yellow 8||colorant|||2
ci-45370|CI 45370|Orange 5||colorant|||1
ci-45380|CI 45380|Red 22|Red 22 Lake;Red 21|colorant|||5
ci-45410|CI 45410|Red 28|Red 28 Lake;Red 27;Red 27 Lake|colorant|||11
ci-45430|CI 45430|Red 3||colorant|||6
ci-47000|CI 47000|Yellow 11||colorant|||25
ci-47005|CI 47005|Yellow 10|Yellow 10 Lake;Acid Yellow 3;D&C Yellow No. 10|colorant|||200
ci-51319|CI 51319|||colorant|||1
ci-59040|CI 59040|Green 8||colorant|||1
ci-60725|CI 60725|Violet 2||colorant|||8
ci-60730|CI 60730|Ext. Violet 2|Acid Violet 43;External Violet 2;Ext. D&C Violet No. 2|colorant|||240
ci-61565|CI 61565|Green 6||colorant|||6
ci-61570|CI 61570|Green 5|D&C Green No. 5|colorant|||59
ci-73015|CI 73015|||colorant|||1
ci-73360|CI 73360|Red 30|Red 30 Lake|colorant|||9
ci-74160|CI 74160|||colorant|||3
ci-74180|CI 74180|||colorant|||3
ci-74260|CI 74260|||colorant|||9
ci-75125|CI 75125|||colorant|||1
ci-75810|CI 75810|||colorant|||20
ci-77120|CI 77120|||colorant|||1
ci-77266|CI 77266|Black 2|Carbon Black|colorant|||6
ci-77400|CI 77400|||colorant|||3
ci-77489|CI 77489|||colorant|||3
ci-77491|CI 77491|Red iron oxide||colorant|||76
ci-77492|CI 77492|Yellow iron oxide||colorant|||39
ci-77499|CI 77499|Black iron oxide||colorant|||42
ci-77820|CI 77820|||colorant|||1
copper|Copper|||colorant|||1
copper-powder|Copper Powder|||colorant|||1
fast-green-fcf|Fast Green FCF|||colorant|||1
ferric-ferrocyanide|Ferric Ferrocyanide||CI 77510;Ferric Ammonium Ferrocyanide|colorant|||17
gold|Gold|||colorant|||1
iron-oxides|Iron Oxides||Iron Oxide|colorant|||56
manganese-violet|Manganese Violet||CI 77742|colorant|||3
mica|Mica||CI 77019|colorant|||310
phenolsulfonphthalein|Phenolsulfonphthalein|||colorant|||1
synthetic-fluorphlogopite|Synthetic Fluorphlogopite|||colorant|||31
tin-oxide|Tin Oxide||CI 77861|colorant|||42
titanium-dioxide|Titanium Dioxide||CI 77891;Dióxido de Titânio;Dioxyde de Titane|colorant|||380
ultramarines|Ultramarines||CI 77007|colorant|||39
1-hydroxyethyl-4-5-diamino-pyrazole-sulfate|1-Hydroxyethyl 4,5-Diamino Pyrazole Sulfate|||hair_dye|||8
1-naphthol|1-Naphthol|||hair_dye|||11
2-3-diaminodihydropyrazolo-pyrazolone-dimethosulfonate|2,3-Diaminodihydropyrazolo Pyrazolone Dimethosulfonate|||hair_dye|||1
2-4-diaminophenoxyethanol-hcl|2,4-Diaminophenoxyethanol HCl|||hair_dye|||14
2-6-dihydroxyethylaminotoluene|2,6-Dihydroxyethylaminotoluene|||hair_dye|||3
2-7-naphthalenediol|2,7-Naphthalenediol|||hair_dye|||6
2-amino-3-hydroxypyridine|2-Amino-3-Hydroxypyridine|||hair_dye|||20
2-amino-4-hydroxyethylaminoanisole-sulfate|2-Amino-4-Hydroxyethylaminoanisole Sulfate|||hair_dye|||14
2-amino-6-chloro-4-nitrophenol|2-Amino-6-Chloro-4-Nitrophenol|||hair_dye|||3
2-methoxymethyl-p-phenylenediamine|2-Methoxymethyl-p-Phenylenediamine|||hair_dye|||1
2-methyl-5-hydroxyethylaminophenol|2-Methyl-5-Hydroxyethylaminophenol|||hair_dye|||6
2-methylresorcinol|2-Methylresorcinol|||hair_dye|||39
4-amino-2-hydroxytoluene|4-Amino-2-Hydroxytoluene|||hair_dye|||39
4-amino-3-nitrophenol|4-Amino-3-Nitrophenol|||hair_dye|||1
4-amino-m-cresol|4-Amino-m-Cresol|||hair_dye|||6
4-chlororesorcinol|4-Chlororesorcinol|||hair_dye|||20
4-hydroxypropylamino-3-nitrophenol|4-Hydroxypropylamino-3-Nitrophenol|||hair_dye|||3
5-amino-6-chloro-o-cresol|5-Amino-6-Chloro-o-Cresol|||hair_dye|||3
6-amino-m-cresol|6-Amino-m-Cresol|||hair_dye|||3
6-hydroxyindole|6-Hydroxyindole|||hair_dye|||6
acid-orange-7|Acid Orange 7|||hair_dye|||1
basic-blue-124|Basic Blue 124|||hair_dye|||3
basic-blue-7|Basic Blue 7|||hair_dye|||6
basic-blue-99|Basic Blue 99|||hair_dye|||17
basic-brown-16|Basic Brown 16|||hair_dye|||6
basic-brown-17|Basic Brown 17|||hair_dye|||23
basic-orange-31|Basic Orange 31|||hair_dye|||14
basic-red-51|Basic Red 51|||hair_dye|||14
basic-red-76|Basic Red 76|||hair_dye|||6
basic-violet-16|Basic Violet 16|||hair_dye|||6
basic-violet-2|Basic Violet 2|||hair_dye|||3
basic-yellow-40|Basic Yellow 40|||hair_dye|||6
basic-yellow-57|Basic Yellow 57|||hair_dye|||11
basic-yellow-87|Basic Yellow 87|||hair_dye|||11
disperse-violet-1|Disperse Violet 1|||hair_dye|||3
hc-blue-no-12|HC Blue No. 12||HC Blue 12|hair_dye|||6
hc-blue-no-15|HC Blue No. 15||HC Blue 15|hair_dye|||23
hc-blue-no-16|HC Blue No. 16||HC Blue 16|hair_dye|||3
hc-blue-no-2|HC Blue No. 2||HC Blue 2|hair_dye|||8
hc-yellow-no-2|HC Yellow No. 2||HC Yellow 2|hair_dye|||11
hc-yellow-no-4|HC Yellow No. 4||HC Yellow 4|hair_dye|||6
hydroxyanthraquinoneaminopropyl-methyl-morpholinium-methosulfate|Hydroxyanthraquinoneaminopropyl Methyl Morpholinium Methosulfate|||hair_dye|||3
hydroxybenzomorpholine|Hydroxybenzomorpholine|||hair_dye|||8
hydroxyethoxy-aminopyrazolopyridine-hcl|Hydroxyethoxy Aminopyrazolopyridine HCl|||hair_dye|||3
hydroxyethyl-3-4-methylenedioxyaniline-hcl|Hydroxyethyl-3,4-Methylenedioxyaniline HCl|||hair_dye|||6
hydroxypropyl-bis-n-hydroxyethyl-p-phenylenediamine-hcl|Hydroxypropyl Bis(N-Hydroxyethyl-p-Phenylenediamine) HCl|||hair_dye|||1
indigofera-tinctoria-leaf-powder|Indigofera Tinctoria Leaf Powder|Indigo leaf powder||hair_dye|||6
lawsonia-inermis-leaf-powder|Lawsonia Inermis Leaf Powder|Henna leaf powder|Henna|hair_dye|||11
m-aminophenol|m-Aminophenol|||hair_dye|||73
n-n-bis-2-hydroxyethyl-p-phenylenediamine-sulfate|N,N-Bis(2-Hydroxyethyl)-p-Phenylenediamine Sulfate|||hair_dye|||23
o-aminophenol|o-Aminophenol|||hair_dye|||3
p-aminophenol|p-Aminophenol|||hair_dye|||48
p-methylaminophenol-sulfate|p-Methylaminophenol Sulfate|||hair_dye|||3
p-phenylenediamine|p-Phenylenediamine|||hair_dye|||48
phenyl-methyl-pyrazolone|Phenyl Methyl Pyrazolone|||hair_dye|||6
phloroglucinol|Phloroglucinol|||hair_dye|||1
picramic-acid|Picramic Acid|||hair_dye|||3
resorcinol|Resorcinol|||hair_dye|||76
sodium-picramate|Sodium Picramate|||hair_dye|||3
toluene-2-5-diamine|Toluene-2,5-Diamine|||hair_dye|||17
toluene-2-5-diamine-sulfate|Toluene-2,5-Diamine Sulfate|||hair_dye|||51
ammonium-persulfate|Ammonium Persulfate|||processing|||6
ammonium-thioglycolate|Ammonium Thioglycolate|||processing|||1
ammonium-thiolactate|Ammonium Thiolactate|||processing|||6
calcium-thioglycolate|Calcium Thioglycolate|||processing|||1
cysteamine-hcl|Cysteamine HCl|||processing|||3
diammonium-dithiodiglycolate|Diammonium Dithiodiglycolate|||processing|||1
ethanolamine-thioglycolate|Ethanolamine Thioglycolate|||processing|||1
glyceryl-thioglycolate|Glyceryl Thioglycolate|||processing|||1
glyoxylic-acid|Glyoxylic Acid|||processing|||3
glyoxyloyl-carbocysteine|Glyoxyloyl Carbocysteine|||processing|||1
glyoxyloyl-keratin-amino-acids|Glyoxyloyl Keratin Amino Acids|||processing|||1
guanidine-carbonate|Guanidine Carbonate|||processing|||1
hydrogen-peroxide|Hydrogen Peroxide|||processing|||99
potassium-persulfate|Potassium Persulfate|||processing|||6
potassium-thioglycolate|Potassium Thioglycolate|||processing|||3
sodium-bromate|Sodium Bromate|||processing|||1
sodium-carbonate-peroxide|Sodium Carbonate Peroxide|||processing|||3
sodium-persulfate|Sodium Persulfate|||processing|||3
thioglycolic-acid|Thioglycolic Acid|||processing|||1
thiolactic-acid|Thiolactic Acid|||processing|||1
urea-peroxide|Urea Peroxide|||processing|||1
`;
