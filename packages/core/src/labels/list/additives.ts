// id | INCI name | everyday name | aliases | role | tags | families | hair labels in 10,000
export default `
1-2-hexanediol|1,2-Hexanediol|||preservative|||190
2-bromo-2-nitropropane-1-3-diol|2-Bromo-2-Nitropropane-1,3-Diol|Bronopol||preservative||formaldehyde_releasers|25
5-bromo-5-nitro-1-3-dioxane|5-Bromo-5-Nitro-1,3-Dioxane|||preservative||formaldehyde_releasers|17
ammonium-benzoate|Ammonium Benzoate|||preservative|||8
benzalkonium-chloride|Benzalkonium Chloride|||preservative|||45
benzethonium-chloride|Benzethonium Chloride|||preservative|||3
benzisothiazolinone|Benzisothiazolinone|||preservative|||3
benzoic-acid|Benzoic Acid|||preservative|||850
benzyl-alcohol|Benzyl Alcohol||Alcool Benzylique;Álcool Benzílico;Alcohol Bencílico;Benzylalkohol|preservative|||2700
benzylhemiformal|Benzylhemiformal|||preservative||formaldehyde_releasers|1
betaine-salicylate|Betaine Salicylate|||preservative|||1
bromochlorophene|Bromochlorophene|||preservative|||1
butylparaben|Butylparaben|||preservative||parabens|20
camphor-benzalkonium-methosulfate|Camphor Benzalkonium Methosulfate|||preservative|||3
caprylhydroxamic-acid|Caprylhydroxamic Acid|||preservative|||170
caprylyl-glyceryl-ether|Caprylyl Glyceryl Ether|||preservative|||3
caprylyl-glycol|Caprylyl Glycol||Capryl Glycol;1,2-Octanediol|preservative|||1400
chlorhexidine-diacetate|Chlorhexidine Diacetate|||preservative|||1
chlorhexidine-digluconate|Chlorhexidine Digluconate|||preservative|||160
chlorhexidine-dihydrochloride|Chlorhexidine Dihydrochloride||Chlorhexidine Hydrochloride|preservative|||87
chloroacetamide|Chloroacetamide|||preservative|||1
chloroxylenol|Chloroxylenol|||preservative|||3
chlorphenesin|Chlorphenesin|||preservative|||390
clotrimazole|Clotrimazole|||preservative|||1
colloidal-silver|Colloidal Silver|||preservative|||1
copper-usnate|Copper Usnate|||preservative|||1
decylene-glycol|Decylene Glycol|||preservative|||20
dehydroacetic-acid|Dehydroacetic Acid|||preservative|||390
diazolidinyl-urea|Diazolidinyl Urea|||preservative||formaldehyde_releasers|82
dichlorobenzyl-alcohol|Dichlorobenzyl Alcohol|||preservative|||1
dimethyl-oxazolidine|Dimethyl Oxazolidine|||preservative||formaldehyde_releasers|1
dmdm-hydantoin|DMDM Hydantoin|||preservative||formaldehyde_releasers|350
ethyl-benzoate|Ethyl Benzoate|||preservative|||1
ethyl-lauroyl-arginate-hcl|Ethyl Lauroyl Arginate HCl|||preservative|||25
ethylhexylglycerin|Ethylhexylglycerin|||preservative|||1400
ethylparaben|Ethylparaben|||preservative||parabens|90
formaldehyde|Formaldehyde||Formalin;Methylene Glycol|preservative||formaldehyde_releasers|3
formic-acid|Formic Acid|||preservative|||130
glutaral|Glutaral|||preservative|||1
glyceryl-undecylenate|Glyceryl Undecylenate|||preservative|||65
glyoxal|Glyoxal|||preservative|||28
hexamidine-diisethionate|Hexamidine Diisethionate|||preservative|||3
hexylglycerin|Hexylglycerin|||preservative|||1
hexylresorcinol|Hexylresorcinol|||preservative|||1
hydroxyacetophenone|Hydroxyacetophenone|||preservative|||140
hydroxyethoxyphenyl-butanone|Hydroxyethoxyphenyl Butanone|||preservative|||1
imidazolidinyl-urea|Imidazolidinyl Urea||Imidurea|preservative||formaldehyde_releasers|39
iodopropynyl-butylcarbamate|Iodopropynyl Butylcarbamate||Lodopropynyl Butylcarbamate|preservative|||180
isobutylparaben|Isobutylparaben|||preservative||parabens|11
isopropylparaben|Isopropylparaben|||preservative||parabens|1
lactobacillus-radish-root-ferment-filtrate|Lactobacillus/Radish Root Ferment Filtrate|||preservative|||6
leuconostoc-radish-root-ferment-filtrate|Leuconostoc/Radish Root Ferment Filtrate|||preservative|||290
levulinic-acid|Levulinic Acid|||preservative|||82
mandelic-acid|Mandelic Acid|||preservative|||6
mdm-hydantoin|MDM Hydantoin|||preservative||formaldehyde_releasers|6
methenamine|Methenamine|||preservative||formaldehyde_releasers|1
methyl-benzoate|Methyl Benzoate|||preservative|||3
methylchloroisothiazolinone|Methylchloroisothiazolinone|||preservative|||980
methylheptylglycerin|Methylheptylglycerin|||preservative|||1
methylisothiazolinone|Methylisothiazolinone|||preservative|||1100
methylparaben|Methylparaben|||preservative||parabens|240
o-cymen-5-ol|o-Cymen-5-Ol|||preservative|||3
octanediol|Octanediol|||preservative|||3
octenidine-hcl|Octenidine HCl|||preservative|||6
octylisothiazolinone|Octylisothiazolinone|||preservative|||2
p-anisic-acid|p-Anisic Acid|||preservative|||31
phenethyl-alcohol|Phenethyl Alcohol||Phenylethyl Alcohol|preservative|||56
phenoxyethanol|Phenoxyethanol||Fenoxietanol;2-Phenoxyethanol;苯氧乙醇;フェノキシエタノール|preservative|||3500
phenoxyisopropanol|Phenoxyisopropanol|||preservative|||3
phenylpropanol|Phenylpropanol|||preservative|||25
polyaminopropyl-biguanide|Polyaminopropyl Biguanide|||preservative|||6
polyaminopropyl-biguanide-stearate|Polyaminopropyl Biguanide Stearate|||preservative|||1
polyepsilon-lysine|Polyepsilon-Lysine|||preservative|||1
polyepsilon-lysine-hcl|Polyepsilon Lysine HCl|||preservative|||1
potassium-benzoate|Potassium Benzoate|||preservative|||71
potassium-iodide|Potassium Iodide|||preservative|||1
potassium-sorbate|Potassium Sorbate||Sorbato de Potássio;Sorbate de Potassium|preservative|||2600
propyl-benzoate|Propyl Benzoate|||preservative|||1
propylparaben|Propylparaben|||preservative||parabens|100
quaternium-15|Quaternium-15|||preservative||formaldehyde_releasers|1
raspberry-ketone|Raspberry Ketone|||preservative|||3
silver-chloride|Silver Chloride|||preservative|||1
silver-citrate|Silver Citrate|||preservative|||1
silver-oxide|Silver Oxide|||preservative|||1
sodium-anisate|Sodium Anisate|||preservative|||34
sodium-benzoate|Sodium Benzoate||Benzoato de Sódio;Benzoate de Sodium;Natriumbenzoat|preservative|||4800
sodium-butylparaben|Sodium Butylparaben|||preservative||parabens|1
sodium-dehydroacetate|Sodium Dehydroacetate|||preservative|||62
sodium-ethylparaben|Sodium Ethylparaben|||preservative||parabens|3
sodium-formate|Sodium Formate|||preservative|||25
sodium-hydroxymethylglycinate|Sodium Hydroxymethylglycinate|||preservative||formaldehyde_releasers|14
sodium-levulinate|Sodium Levulinate|||preservative|||140
sodium-methylparaben|Sodium Methylparaben|||preservative||parabens|100
sodium-propionate|Sodium Propionate|||preservative|||1
sodium-propylparaben|Sodium Propylparaben|||preservative||parabens|2
sodium-pyrithione|Sodium Pyrithione|||preservative|||1
sodium-salicylate|Sodium Salicylate|||preservative|||210
sodium-sorbate|Sodium Sorbate|||preservative|||8
sodium-usnate|Sodium Usnate|||preservative|||1
sorbic-acid|Sorbic Acid|||preservative|||350
triclocarban|Triclocarban|||preservative|||1
triclosan|Triclosan|||preservative|||6
tropolone|Tropolone|||preservative|||14
undecylenic-acid|Undecylenic Acid|||preservative|||1
usnic-acid|Usnic Acid|||preservative|||1
zinc-acetate|Zinc Acetate|||preservative|||1
zinc-citrate|Zinc Citrate|||preservative|||9
zinc-phenolsulfonate|Zinc Phenolsulfonate|||preservative|||1
zinc-undecylenate|Zinc Undecylenate|||preservative|||1
acetyl-zingerone|Acetyl Zingerone|||antioxidant|||1
alpha-arbutin|Alpha-Arbutin|||antioxidant|||1
apigenin|Apigenin|||antioxidant|||25
arbutin|Arbutin|||antioxidant|||1
astaxanthin|Astaxanthin|||antioxidant|||1
bha|BHA||Butylated Hydroxyanisole|antioxidant|||6
bht|BHT||Butylated Hydroxytoluene;Butylhydroxytoluene|antioxidant|||570
bis-ethylhexyl-hydroxydimethoxy-benzylmalonate|Bis-Ethylhexyl Hydroxydimethoxy Benzylmalonate|||antioxidant|||3
caffeic-acid|Caffeic Acid|||antioxidant|||3
caffeyl-glucoside|Caffeyl Glucoside|||antioxidant|||1
colloidal-platinum|Colloidal Platinum|||antioxidant|||1
diethylene-glycol-bis-t-butyl-o-cresolpropanoate|Diethylene Glycol Bis-(t-Butyl o-Cresolpropanoate)|||antioxidant|||1
diethylhexyl-syringylidenemalonate|Diethylhexyl Syringylidenemalonate|||antioxidant|||11
dilauryl-thiodipropionate|Dilauryl Thiodipropionate|||antioxidant|||17
dimethylmethoxy-chromanol|Dimethylmethoxy Chromanol|||antioxidant|||1
disodium-rutinyl-disulfate|Disodium Rutinyl Disulfate|||antioxidant|||1
dodecyl-gallate|Dodecyl Gallate|||antioxidant|||1
epigallocatechin-gallatyl-glucoside|Epigallocatechin Gallatyl Glucoside|||antioxidant|||1
ergothioneine|Ergothioneine|||antioxidant|||3
erythorbic-acid|Erythorbic Acid|||antioxidant|||11
ethyl-ferulate|Ethyl Ferulate|||antioxidant|||1
ferulic-acid|Ferulic Acid|||antioxidant|||3
gallic-acid|Gallic Acid|||antioxidant|||3
gallyl-glucoside|Gallyl Glucoside|||antioxidant|||1
glucosyl-hesperidin|Glucosyl Hesperidin|||antioxidant|||1
glucosylrutin|Glucosylrutin|||antioxidant|||1
hesperidin|Hesperidin|||antioxidant|||1
hesperidin-methyl-chalcone|Hesperidin Methyl Chalcone|||antioxidant|||1
honokiol|Honokiol|||antioxidant|||1
hydroxytyrosol|Hydroxytyrosol|||antioxidant|||1
isobutylamido-thiazolyl-resorcinol|Isobutylamido Thiazolyl Resorcinol|||antioxidant|||1
isoquercitrin|Isoquercitrin|||antioxidant|||1
kojic-acid|Kojic Acid|||antioxidant|||1
lycopene|Lycopene|||antioxidant|||1
manganese-dioxide|Manganese Dioxide|||antioxidant|||1
melatonin|Melatonin|||antioxidant|||3
methyl-di-t-butyl-hydroxyhydrocinnamate|Methyl Di-t-Butyl Hydroxyhydrocinnamate|||antioxidant|||1
nicotinamide-mononucleotide|Nicotinamide Mononucleotide|||antioxidant|||1
octadecyl-di-t-butyl-4-hydroxyhydrocinnamate|Octadecyl Di-t-Butyl-4-Hydroxyhydrocinnamate|||antioxidant|||25
oxidized-glutathione|Oxidized Glutathione|||antioxidant|||1
p-hydroxyanisole|p-Hydroxyanisole|||antioxidant|||1
paeonol|Paeonol|||antioxidant|||1
palmatine|Palmatine|||antioxidant|||1
pentaerythrityl-tetra-di-t-butyl-hydroxyhydrocinnamate|Pentaerythrityl Tetra-Di-t-Butyl Hydroxyhydrocinnamate|||antioxidant|||240
phenylethyl-resorcinol|Phenylethyl Resorcinol|||antioxidant|||1
platinum|Platinum|||antioxidant|||1
potassium-metabisulfite|Potassium Metabisulfite|||antioxidant|||1
potassium-octatrienoate|Potassium Octatrienoate|||antioxidant|||1
propyl-gallate|Propyl Gallate|||antioxidant|||6
quercetin|Quercetin|||antioxidant|||1
quercetin-caprylate|Quercetin Caprylate|||antioxidant|||1
resveratrol|Resveratrol|||antioxidant|||1
resveratrol-dimethyl-ether|Resveratrol Dimethyl Ether|||antioxidant|||1
rosmarinic-acid|Rosmarinic Acid|||antioxidant|||1
rutin|Rutin|||antioxidant|||1
s-stearoyl-glutathione|S-Stearoyl Glutathione|||antioxidant|||3
sodium-bisulfite|Sodium Bisulfite|||antioxidant|||25
sodium-erythorbate|Sodium Erythorbate|||antioxidant|||11
sodium-metabisulfite|Sodium Metabisulfite|||antioxidant|||120
sodium-selenate|Sodium Selenate|||antioxidant|||1
sodium-sulfite|Sodium Sulfite|||antioxidant|||100
sodium-tocopheryl-phosphate|Sodium Tocopheryl Phosphate|||antioxidant|||3
tbhq|TBHQ|||antioxidant|||8
tetrabutyl-phenyl-hydroxybenzoate|Tetrabutyl Phenyl Hydroxybenzoate|||antioxidant|||1
tetrahydrobisdemethoxydiferuloylmethane|Tetrahydrobisdemethoxydiferuloylmethane|||antioxidant|||1
tetrahydrodemethoxydiferuloylmethane|Tetrahydrodemethoxydiferuloylmethane|||antioxidant|||1
tetrahydrodiferuloylmethane|Tetrahydrodiferuloylmethane|||antioxidant|||1
thioctic-acid|Thioctic Acid|||antioxidant|||1
thiotaurine|Thiotaurine|||antioxidant|||1
tocopherol|Tocopherol|Vitamin E|Vitamina E;Vitamine E;Mixed Tocopherols;Alpha-Tocopherol;D-Alpha Tocopherol;Tocoferol;Vitamin E Oil;Vit. E|antioxidant|||1900
tocopheryl-acetate|Tocopheryl Acetate|Vitamin E acetate|Tocopherol Acetate;DL-Alpha Tocopheryl Acetate;Acetato de Tocoferila;Alpha-Tocopheryl Acetate;Tocopheryl Acetate (Vitamin E)|antioxidant|||1000
tocopheryl-glucoside|Tocopheryl Glucoside|||antioxidant|||3
tocopheryl-linoleate|Tocopheryl Linoleate|||antioxidant|||1
tocopheryl-linoleate-oleate|Tocopheryl Linoleate/Oleate|||antioxidant|||6
tocopheryl-nicotinate|Tocopheryl Nicotinate|||antioxidant|||1
tocopheryl-phosphate|Tocopheryl Phosphate|||antioxidant|||1
tocopheryl-succinate|Tocopheryl Succinate|||antioxidant|||1
tocotrienols|Tocotrienols|||antioxidant|||3
totarol|Totarol|||antioxidant|||1
trimethoxybenzylidene-pentanedione|Trimethoxybenzylidene Pentanedione|||antioxidant|||1
tris-bht-mesitylene|Tris-BHT Mesitylene|||antioxidant|||1
tris-di-t-butylphenyl-phosphite|Tris(Di-t-Butylphenyl) Phosphite|||antioxidant|||1
ubiquinone|Ubiquinone|Coenzyme Q10|CoQ10|antioxidant|||6
2-6-dicarboxypyridine|2,6-Dicarboxypyridine|||chelator|||28
calcium-disodium-edta|Calcium Disodium EDTA|||chelator|||1
diammonium-citrate|Diammonium Citrate|||chelator|||1
diammonium-edta|Diammonium EDTA|||chelator|||1
dipotassium-edta|Dipotassium EDTA|||chelator|||1
disodium-azacycloheptane-diphosphonate|Disodium Azacycloheptane Diphosphonate|||chelator|||1
disodium-edta|Disodium EDTA||Edetato Dissódico;EDTA Disodium;Edetate Disodium;EDTA Dissódico;Disodium Edetate|chelator|||1700
disodium-etidronate|Disodium Etidronate|||chelator|||3
disodium-pyrophosphate|Disodium Pyrophosphate|||chelator|||37
edta|EDTA|||chelator|||120
etidronic-acid|Etidronic Acid|||chelator|||87
gluconic-acid|Gluconic Acid|||chelator|||3
gluconolactone|Gluconolactone|||chelator|||360
glucuronic-acid|Glucuronic Acid|||chelator|||3
oxyquinoline-sulfate|Oxyquinoline Sulfate|||chelator|||8
pentapotassium-triphosphate|Pentapotassium Triphosphate|||chelator|||1
pentasodium-ethylenediamine-tetramethylene-phosphonate|Pentasodium Ethylenediamine Tetramethylene Phosphonate|||chelator|||1
pentasodium-pentetate|Pentasodium Pentetate|||chelator|||34
pentasodium-triphosphate|Pentasodium Triphosphate|||chelator|||11
phytic-acid|Phytic Acid|||chelator|||130
potassium-gluconate|Potassium Gluconate|||chelator|||1
sodium-gluceptate|Sodium Gluceptate|||chelator|||6
sodium-gluconate|Sodium Gluconate|||chelator|||180
sodium-hexametaphosphate|Sodium Hexametaphosphate|||chelator|||3
sodium-metaphosphate|Sodium Metaphosphate|||chelator|||1
sodium-phytate|Sodium Phytate|||chelator|||210
sodium-polyitaconate|Sodium Polyitaconate|||chelator|||14
sodium-polyphosphate|Sodium Polyphosphate|||chelator|||1
tetrahydroxypropyl-ethylenediamine|Tetrahydroxypropyl Ethylenediamine|||chelator|||17
tetrapotassium-pyrophosphate|Tetrapotassium Pyrophosphate|||chelator|||9
tetrasodium-edta|Tetrasodium EDTA|||chelator|||810
tetrasodium-etidronate|Tetrasodium Etidronate|||chelator|||17
tetrasodium-glutamate-diacetate|Tetrasodium Glutamate Diacetate|||chelator|||330
tetrasodium-iminodisuccinate|Tetrasodium Iminodisuccinate|||chelator|||11
tetrasodium-pyrophosphate|Tetrasodium Pyrophosphate|||chelator|||25
tripotassium-edta|Tripotassium EDTA|||chelator|||1
trisodium-dicarboxymethyl-alaninate|Trisodium Dicarboxymethyl Alaninate|||chelator|||1
trisodium-edta|Trisodium EDTA|||chelator|||6
trisodium-ethylenediamine-disuccinate|Trisodium Ethylenediamine Disuccinate|||chelator|||270
trisodium-hedta|Trisodium HEDTA|||chelator|||17
trisodium-nta|Trisodium NTA|||chelator|||1
2-aminobutanol|2-Aminobutanol|||ph_adjuster|||3
acetic-acid|Acetic Acid|||ph_adjuster|||280
adipic-acid|Adipic Acid|||ph_adjuster|||8
aluminum-glycinate|Aluminum Glycinate|||ph_adjuster|||1
aluminum-lactate|Aluminum Lactate|||ph_adjuster|||1
aminoethyl-propanediol|Aminoethyl Propanediol|||ph_adjuster|||3
aminomethyl-propanediol|Aminomethyl Propanediol|||ph_adjuster|||2
aminomethyl-propanol|Aminomethyl Propanol|||ph_adjuster|||510
ammonium-acetate|Ammonium Acetate|||ph_adjuster|||1
ammonium-bicarbonate|Ammonium Bicarbonate|||ph_adjuster|||1
ammonium-lactate|Ammonium Lactate|||ph_adjuster|||2
apple-cider-vinegar|Apple Cider Vinegar||Cider Vinegar;Apple Vinegar;ACV;Pyrus Malus Vinegar|ph_adjuster|||23
azelaic-acid|Azelaic Acid|||ph_adjuster|||6
boric-acid|Boric Acid|||ph_adjuster|||1
calcium-citrate|Calcium Citrate|||ph_adjuster|||1
calcium-phosphate|Calcium Phosphate|||ph_adjuster|||1
citric-acid|Citric Acid||Acide Citrique;Ácido Cítrico;Citronensäure;Zitronensäure;Лимонная Кислота;柠檬酸;Citric Acid Monohydrate|ph_adjuster|||6100
cyclohexylamine|Cyclohexylamine|||ph_adjuster|||6
diammonium-phosphate|Diammonium Phosphate|||ph_adjuster|||1
diethanolamine|Diethanolamine|||ph_adjuster|||1
diisopropanolamine|Diisopropanolamine|||ph_adjuster|||1
dimethyl-mea|Dimethyl MEA|||ph_adjuster|||1
dioleyl-phosphate|Dioleyl Phosphate|||ph_adjuster|||6
dipotassium-phosphate|Dipotassium Phosphate|||ph_adjuster|||6
disodium-phosphate|Disodium Phosphate|||ph_adjuster|||180
fumaric-acid|Fumaric Acid|||ph_adjuster|||190
glycolic-acid|Glycolic Acid|||ph_adjuster|||71
hydrochloric-acid|Hydrochloric Acid|||ph_adjuster|||110
hydroxyethylpiperazine-ethane-sulfonic-acid|Hydroxyethylpiperazine Ethane Sulfonic Acid|||ph_adjuster|||4
isopropanolamine|Isopropanolamine|||ph_adjuster|||25
lactic-acid|Lactic Acid||Acide Lactique;Ácido Láctico|ph_adjuster|||960
magnesium-acetate|Magnesium Acetate|||ph_adjuster|||6
magnesium-hydroxide|Magnesium Hydroxide|||ph_adjuster|||6
maleic-acid|Maleic Acid|||ph_adjuster|||6
malic-acid|Malic Acid|||ph_adjuster|||62
monosodium-citrate|Monosodium Citrate|||ph_adjuster|||11
nitric-acid|Nitric Acid|||ph_adjuster|||1
phosphoric-acid|Phosphoric Acid|||ph_adjuster|||68
potassium-bitartrate|Potassium Bitartrate|||ph_adjuster|||1
potassium-carbonate|Potassium Carbonate|||ph_adjuster|||1
potassium-citrate|Potassium Citrate|||ph_adjuster|||7
potassium-phosphate|Potassium Phosphate|||ph_adjuster|||17
sebacic-acid|Sebacic Acid|||ph_adjuster|||3
sodium-acetate|Sodium Acetate|||ph_adjuster|||320
sodium-bicarbonate|Sodium Bicarbonate|Baking soda||ph_adjuster|||79
sodium-borate|Sodium Borate|||ph_adjuster|||3
sodium-carbonate|Sodium Carbonate|||ph_adjuster|||6
sodium-citrate|Sodium Citrate|||ph_adjuster|||600
sodium-glycolate|Sodium Glycolate|||ph_adjuster|||62
sodium-phosphate|Sodium Phosphate|||ph_adjuster|||160
sodium-sesquicarbonate|Sodium Sesquicarbonate|||ph_adjuster|||1
sodium-succinate|Sodium Succinate|||ph_adjuster|||3
succinic-acid|Succinic Acid|||ph_adjuster|||8
sulfuric-acid|Sulfuric Acid|||ph_adjuster|||6
tartaric-acid|Tartaric Acid|||ph_adjuster|||210
tea-sulfate|TEA-Sulfate|||ph_adjuster|||82
triethanolamine|Triethanolamine||Trolamine;Trietanolamina|ph_adjuster|||220
triisopropanolamine|Triisopropanolamine|||ph_adjuster|||3
trisodium-phosphate|Trisodium Phosphate|||ph_adjuster|||6
tromethamine|Tromethamine|||ph_adjuster|||6
vinegar|Vinegar||Acetum;Vinaigre|ph_adjuster|||96
zinc-phosphate|Zinc Phosphate|||ph_adjuster|||1
ammonia|Ammonia|||alkali|||1
ammonium-hydroxide|Ammonium Hydroxide|||alkali|||79
calcium-hydroxide|Calcium Hydroxide|||alkali|||3
ethanolamine|Ethanolamine||Monoethanolamine|alkali|||82
lithium-hydroxide|Lithium Hydroxide|||alkali|||1
potassium-hydroxide|Potassium Hydroxide|||alkali|||190
sodium-hydroxide|Sodium Hydroxide||Lye;Sodium Hydroxyde;Hidróxido de Sódio;Hydroxyde de Sodium|alkali|||2700
4-methylbenzylidene-camphor|4-Methylbenzylidene Camphor|||uv_filter|||1
benzophenone-1|Benzophenone-1|||uv_filter|||3
benzophenone-2|Benzophenone-2|||uv_filter|||1
benzophenone-3|Benzophenone-3||Oxybenzone|uv_filter|||20
benzophenone-4|Benzophenone-4|||uv_filter|||300
benzophenone-5|Benzophenone-5|||uv_filter|||1
benzotriazolyl-dodecyl-p-cresol|Benzotriazolyl Dodecyl p-Cresol|||uv_filter|||45
bis-ethylhexyloxyphenol-methoxyphenyl-triazine|Bis-Ethylhexyloxyphenol Methoxyphenyl Triazine|||uv_filter|||3
bumetrizole|Bumetrizole|||uv_filter|||1
butyl-methoxydibenzoylmethane|Butyl Methoxydibenzoylmethane||Avobenzone|uv_filter|||150
diethylamino-hydroxybenzoyl-hexyl-benzoate|Diethylamino Hydroxybenzoyl Hexyl Benzoate|||uv_filter|||3
diethylhexyl-butamido-triazone|Diethylhexyl Butamido Triazone|||uv_filter|||9
dimorpholinopyridazinone|Dimorpholinopyridazinone|||uv_filter|||1
disodium-distyrylbiphenyl-disulfonate|Disodium Distyrylbiphenyl Disulfonate|||uv_filter|||3
disodium-phenyl-dibenzimidazole-tetrasulfonate|Disodium Phenyl Dibenzimidazole Tetrasulfonate|||uv_filter|||1
drometrizole|Drometrizole|||uv_filter|||1
drometrizole-trisiloxane|Drometrizole Trisiloxane|||uv_filter|||8
esculin|Esculin|||uv_filter|||1
ethylhexyl-dimethyl-paba|Ethylhexyl Dimethyl PABA|||uv_filter|||1
ethylhexyl-methoxycinnamate|Ethylhexyl Methoxycinnamate||Octinoxate;Octyl Methoxycinnamate|uv_filter|||370
ethylhexyl-salicylate|Ethylhexyl Salicylate||Octisalate;Octyl Salicylate|uv_filter|||190
ethylhexyl-triazone|Ethylhexyl Triazone|||uv_filter|||9
etocrylene|Etocrylene|||uv_filter|||2
homosalate|Homosalate|||uv_filter|||3
isoamyl-p-methoxycinnamate|Isoamyl p-Methoxycinnamate|||uv_filter|||6
methylene-bis-benzotriazolyl-tetramethylbutylphenol|Methylene Bis-Benzotriazolyl Tetramethylbutylphenol|||uv_filter|||6
octocrylene|Octocrylene|||uv_filter|||11
phenylbenzimidazole-sulfonic-acid|Phenylbenzimidazole Sulfonic Acid|||uv_filter|||9
phenylene-bis-diphenyltriazine|Phenylene Bis-Diphenyltriazine|||uv_filter|||1
sodium-benzotriazolyl-butylphenol-sulfonate|Sodium Benzotriazolyl Butylphenol Sulfonate|||uv_filter|||28
sodium-phenylbenzimidazole-sulfonate|Sodium Phenylbenzimidazole Sulfonate|||uv_filter|||3
terephthalylidene-dicamphor-sulfonic-acid|Terephthalylidene Dicamphor Sulfonic Acid|||uv_filter|||6
tris-biphenyl-triazine|Tris-Biphenyl Triazine|||uv_filter|||2
tris-tetramethylhydroxypiperidinol-citrate|Tris(Tetramethylhydroxypiperidinol) Citrate|||uv_filter|||14
zinc-oxide|Zinc Oxide||CI 77947|uv_filter|||11
acrylates-crosspolymer|Acrylates Crosspolymer|||powder|||3
alumina|Alumina|||powder|||6
aluminum-calcium-sodium-silicate|Aluminum Calcium Sodium Silicate|||powder|||1
aluminum-starch-octenylsuccinate|Aluminum Starch Octenylsuccinate|||powder|||100
aluminum-stearate|Aluminum Stearate|||powder|||2
amber-powder|Amber Powder|||powder|||3
argania-spinosa-shell-powder|Argania Spinosa Shell Powder|Argan shell powder||powder|||3
argilla|Argilla|||powder|||23
argilla-extract|Argilla Extract|||powder|||3
bentonite|Bentonite||Bentonite Clay|powder|||39
boron-nitride|Boron Nitride|||powder|||6
calamine|Calamine|||powder|||1
calcite|Calcite|||powder|||1
calcium-pyrophosphate|Calcium Pyrophosphate|||powder|||3
calcium-silicate|Calcium Silicate|||powder|||3
calcium-sodium-phosphosilicate|Calcium Sodium Phosphosilicate|||powder|||2
calcium-starch-octenylsuccinate|Calcium Starch Octenylsuccinate|||powder|||3
calcium-stearate|Calcium Stearate|||powder|||1
canadian-colloidal-clay|Canadian Colloidal Clay|||powder|||1
cellulose|Cellulose|||powder|||62
charcoal-extract|Charcoal Extract|||powder|||3
charcoal-powder|Charcoal Powder||Activated Charcoal;Charcoal|powder|||90
clay|Clay|||powder|||1
diamond-powder|Diamond Powder|||powder|||1
diatomaceous-earth|Diatomaceous Earth|||powder|||3
dicalcium-phosphate|Dicalcium Phosphate|||powder|||4
dicalcium-phosphate-dihydrate|Dicalcium Phosphate Dihydrate|||powder|||3
dimethylimidazolidinone-rice-starch|Dimethylimidazolidinone Rice Starch|||powder|||37
dolomite|Dolomite|||powder|||1
helianthus-annuus-seedcake|Helianthus Annuus Seedcake|||powder|||1
hydrated-silica|Hydrated Silica|||powder|||56
hydrolyzed-corn-starch-octenylsuccinate|Hydrolyzed Corn Starch Octenylsuccinate|||powder|||3
illite|Illite|||powder|||48
juglans-regia-shell-powder|Juglans Regia Shell Powder|Walnut shell powder||powder|||6
kaolin|Kaolin||Kaolin Clay;White Clay;China Clay;Kaolinite;Argile Blanche;Rose Clay|powder|||180
lithium-magnesium-sodium-silicate|Lithium Magnesium Sodium Silicate|||powder|||14
loess|Loess|||powder|||1
magnesium-aluminometasilicate|Magnesium Aluminometasilicate|||powder|||1
magnesium-potassium-fluorosilicate|Magnesium Potassium Fluorosilicate|||powder|||1
magnesium-silicate|Magnesium Silicate|||powder|||11
magnesium-stearate|Magnesium Stearate|||powder|||11
magnesium-trisilicate|Magnesium Trisilicate|||powder|||1
maranta-arundinacea-root-powder|Maranta Arundinacea Root Powder|Arrowroot powder||powder|||3
margarita-powder|Margarita Powder|||powder|||6
montmorillonite|Montmorillonite|||powder|||45
moroccan-lava-clay|Moroccan Lava Clay|Rhassoul clay|Rhassoul;Ghassoul|powder|||23
nacre-powder|Nacre Powder|||powder|||6
nylon-12|Nylon-12|||powder|||9
nylon-6|Nylon-6|||powder|||1
nylon-6-12|Nylon 6/12|||powder|||1
nylon-66|Nylon-66|||powder|||1
oryza-sativa-flour|Oryza Sativa Flour|Rice flour||powder|||6
oryza-sativa-starch|Oryza Sativa Starch|Rice starch||powder|||100
oxidized-starch-acetate|Oxidized Starch Acetate|||powder|||1
pearl-powder|Pearl Powder|||powder|||11
peg-400-1-4-butanediol-smdi-copolymer|PEG-400/1,4-Butanediol/SMDI Copolymer|||powder|||1
perlite|Perlite|||powder|||8
polylactic-acid|Polylactic Acid|||powder|||1
prunus-amygdalus-dulcis-shell-powder|Prunus Amygdalus Dulcis Shell Powder|Sweet almond shell powder||powder|||1
prunus-armeniaca-seed-powder|Prunus Armeniaca Seed Powder|Apricot seed powder||powder|||3
pumice|Pumice|||powder|||4
quartz|Quartz|||powder|||34
rayon|Rayon|||powder|||1
sea-silt|Sea Silt|||powder|||6
silica|Silica|||powder|||240
silica-dimethyl-silylate|Silica Dimethyl Silylate|||powder|||42
silica-silylate|Silica Silylate|||powder|||6
sodium-carboxymethyl-starch|Sodium Carboxymethyl Starch|||powder|||1
sodium-hydrolyzed-potato-starch-dodecenylsuccinate|Sodium Hydrolyzed Potato Starch Dodecenylsuccinate|||powder|||20
sodium-metasilicate|Sodium Metasilicate|||powder|||6
sodium-silicate|Sodium Silicate|||powder|||20
sodium-starch-octenylsuccinate|Sodium Starch Octenylsuccinate|||powder|||11
solanum-tuberosum-starch|Solanum Tuberosum Starch|Potato starch||powder|||11
solum-fullonum|Solum Fullonum|||powder|||1
starch-acetate|Starch Acetate|||powder|||3
talc|Talc|||powder|||20
tapioca-starch|Tapioca Starch|||powder|||82
titanium|Titanium|||powder|||1
tourmaline|Tourmaline|||powder|||6
tricalcium-phosphate|Tricalcium Phosphate|||powder|||3
triticum-vulgare-starch|Triticum Vulgare Starch|Wheat starch||powder|||45
volcanic-ash|Volcanic Ash|||powder|||6
volcanic-sand|Volcanic Sand|||powder|||1
wood-powder|Wood Powder|||powder|||1
zea-mays-starch|Zea Mays Starch|Corn starch||powder|||110
zeolite|Zeolite|||powder|||56
zinc-stearate|Zinc Stearate|||powder|||3
ammonium-chloride|Ammonium Chloride|||mineral|||37
ammonium-sulfate|Ammonium Sulfate|||mineral|||23
barium-sulfate|Barium Sulfate|||mineral|||3
calcium-carbonate|Calcium Carbonate||Carbonate de Calcium|mineral|||23
calcium-chloride|Calcium Chloride|||mineral|||14
calcium-gluconate|Calcium Gluconate|||mineral|||190
calcium-oxide|Calcium Oxide|||mineral|||1
calcium-sulfate|Calcium Sulfate|||mineral|||14
copper-aspartate|Copper Aspartate|||mineral|||1
copper-gluconate|Copper Gluconate|||mineral|||8
copper-sulfate|Copper Sulfate|||mineral|||3
magnesium-aspartate|Magnesium Aspartate|||mineral|||14
magnesium-carbonate|Magnesium Carbonate|||mineral|||37
magnesium-carbonate-hydroxide|Magnesium Carbonate Hydroxide|||mineral|||130
magnesium-chloride|Magnesium Chloride|||mineral|||450
magnesium-citrate|Magnesium Citrate|||mineral|||8
magnesium-gluconate|Magnesium Gluconate|||mineral|||14
magnesium-nitrate|Magnesium Nitrate|||mineral|||440
magnesium-oxide|Magnesium Oxide|||mineral|||6
magnesium-phosphate|Magnesium Phosphate|||mineral|||1
magnesium-sulfate|Magnesium Sulfate|Epsom salt||mineral|||96
manganese-aspartate|Manganese Aspartate|||mineral|||1
manganese-gluconate|Manganese Gluconate|||mineral|||1
manganese-sulfate|Manganese Sulfate|||mineral|||1
mineral-salts|Mineral Salts|||mineral|||1
potassium-aspartate|Potassium Aspartate|||mineral|||3
potassium-chloride|Potassium Chloride|||mineral|||28
potassium-nitrate|Potassium Nitrate|||mineral|||8
potassium-sulfate|Potassium Sulfate|||mineral|||11
sea-salt|Sea Salt||Maris Sal;Sel Marin;Dead Sea Salt|mineral|||240
sea-water|Sea Water||Maris Aqua;Eau de Mer|mineral|||20
sodium-chloride|Sodium Chloride|Salt|Chlorure de Sodium;Cloreto de Sódio;Cloruro de Sodio;Natriumchlorid;Хлорид Натрия|mineral|||4000
sodium-nitrate|Sodium Nitrate|||mineral|||23
sodium-oxide|Sodium Oxide|||mineral|||3
sodium-sulfate|Sodium Sulfate|||mineral|||270
zinc|Zinc|||mineral|||3
zinc-aspartate|Zinc Aspartate|||mineral|||1
zinc-carbonate|Zinc Carbonate|||mineral|||130
zinc-chloride|Zinc Chloride|||mineral|||34
zinc-gluconate|Zinc Gluconate|||mineral|||42
zinc-sulfate|Zinc Sulfate|||mineral|||37
acetyl-tributyl-citrate|Acetyl Tributyl Citrate|||helper|||7
acetyl-triethyl-citrate|Acetyl Triethyl Citrate|||helper|||28
acrylonitrile-methyl-methacrylate-vinylidene-chloride-copolymer|Acrylonitrile/Methyl Methacrylate/Vinylidene Chloride Copolymer|||helper|||2
aluminum-chloride|Aluminum Chloride|||helper|||1
aluminum-chlorohydrate|Aluminum Chlorohydrate|||helper|||9
aluminum-hydroxide|Aluminum Hydroxide|||helper|||6
aluminum-sesquichlorohydrate|Aluminum Sesquichlorohydrate|||helper|||9
aluminum-zirconium-octachlorohydrex-gly|Aluminum Zirconium Octachlorohydrex Gly|||helper|||1
aluminum-zirconium-pentachlorohydrate|Aluminum Zirconium Pentachlorohydrate|||helper|||1
aluminum-zirconium-tetrachlorohydrex-gly|Aluminum Zirconium Tetrachlorohydrex Gly|||helper|||5
aluminum-zirconium-trichlorohydrex-gly|Aluminum Zirconium Trichlorohydrex Gly|||helper|||1
aminopropanol|Aminopropanol|||helper|||3
ammonium-alum|Ammonium Alum|||helper|||1
ammonium-xylenesulfonate|Ammonium Xylenesulfonate|||helper|||3
arginine-bicarbonate|Arginine Bicarbonate|||helper|||1
aspartame|Aspartame|||helper|||2
benzoyl-peroxide|Benzoyl Peroxide|||helper|||1
butylphthalimide|Butylphthalimide|||helper|||1
calcium-fluoride|Calcium Fluoride|||helper|||1
calcium-glycerophosphate|Calcium Glycerophosphate|||helper|||6
calcium-magnesium-zinc-hydroxyapatite|Calcium/Magnesium/Zinc Hydroxyapatite|||helper|||1
calcium-peroxide|Calcium Peroxide|||helper|||1
calcium-zinc-pvm-ma-copolymer|Calcium/Zinc PVM/MA Copolymer|||helper|||1
caprylyl-capryl-xylosides|Caprylyl/Capryl Xylosides|||helper|||1
cocoyl-adipic-acid-trimethylolpropane-copolymer|Cocoyl Adipic Acid/Trimethylolpropane Copolymer|||helper|||3
cyclodextrin|Cyclodextrin|||helper|||25
denatonium-benzoate|Denatonium Benzoate|||helper|||11
diethyl-toluamide|Diethyl Toluamide|||helper|||1
diethylenetriamine|Diethylenetriamine|||helper|||1
dihydroxyacetone|Dihydroxyacetone|||helper|||3
disodium-succinate|Disodium Succinate|||helper|||3
erythrulose|Erythrulose|||helper|||1
escin|Escin|||helper|||1
ethyl-butylacetylaminopropionate|Ethyl Butylacetylaminopropionate|||helper|||1
ethyl-methacrylate|Ethyl Methacrylate|||helper|||1
hdi-trimethylol-hexyllactone-crosspolymer|HDI/Trimethylol Hexyllactone Crosspolymer|||helper|||5
hydrogenated-polycyclopentadiene|Hydrogenated Polycyclopentadiene|||helper|||1
hydroxypropyl-cyclodextrin|Hydroxypropyl Cyclodextrin|||helper|||14
ibuprofen|Ibuprofen|||helper|||1
isopropyl-titanium-triisostearate|Isopropyl Titanium Triisostearate|||helper|||2
ketoglutaric-acid|Ketoglutaric Acid|||helper|||1
maclura-cochinchinensis-leaf-prenylflavonoids|Maclura Cochinchinensis Leaf Prenylflavonoids|||helper|||1
methoxy-peg-114-polyepsilon-caprolactone|Methoxy PEG-114/Polyepsilon Caprolactone|||helper|||1
methyl-cyclodextrin|Methyl Cyclodextrin|||helper|||3
methyl-methacrylate|Methyl Methacrylate|||helper|||1
neohesperidin-dihydrochalcone|Neohesperidin Dihydrochalcone|||helper|||3
neotame|Neotame|||helper|||1
nicotinyl-alcohol|Nicotinyl Alcohol|||helper|||1
nicotinyl-alcohol-hf|Nicotinyl Alcohol HF|||helper|||1
olaflur|Olaflur|||helper|||5
peg-45-dodecyl-glycol-copolymer|PEG-45/Dodecyl Glycol Copolymer|||helper|||1
phenacetin|Phenacetin|||helper|||3
phthalimidoperoxycaproic-acid|Phthalimidoperoxycaproic Acid|||helper|||1
polycaprolactone|Polycaprolactone|||helper|||3
polyoxymethylene-urea|Polyoxymethylene Urea|||helper||formaldehyde_releasers|1
potassium-acesulfame|Potassium Acesulfame|||helper|||3
potassium-alum|Potassium Alum|||helper|||6
potassium-caroate|Potassium Caroate|||helper|||1
potassium-chlorate|Potassium Chlorate|||helper|||1
potassium-thiocyanate|Potassium Thiocyanate|||helper|||3
ptfe|PTFE|||helper|||2
rebaudioside-a|Rebaudioside A|||helper|||3
saccharin|Saccharin|||helper|||7
sodium-chlorite|Sodium Chlorite|||helper|||1
sodium-cumenesulfonate|Sodium Cumenesulfonate|||helper|||1
sodium-ferrocyanide|Sodium Ferrocyanide|||helper|||6
sodium-fluoride|Sodium Fluoride||Natriumfluorid;Fluorure de Sodium|helper|||3
sodium-hypochlorite|Sodium Hypochlorite|||helper|||6
sodium-isethionate|Sodium Isethionate|||helper|||140
sodium-lignosulfonate|Sodium Lignosulfonate|||helper|||3
sodium-methyl-isethionate|Sodium Methyl Isethionate|||helper|||20
sodium-methylesculetin-acetate|Sodium Methylesculetin Acetate|||helper|||1
sodium-methyltaurate|Sodium Methyltaurate|||helper|||6
sodium-molybdate|Sodium Molybdate|||helper|||1
sodium-monofluorophosphate|Sodium Monofluorophosphate|||helper|||9
sodium-nitrite|Sodium Nitrite|||helper|||1
sodium-oxymethylene-sulfoxylate|Sodium Oxymethylene Sulfoxylate|||helper|||3
sodium-perborate|Sodium Perborate|||helper|||3
sodium-polynaphthalenesulfonate|Sodium Polynaphthalenesulfonate|||helper|||160
sodium-propoxyhydroxypropyl-thiosulfate-silica|Sodium Propoxyhydroxypropyl Thiosulfate Silica|||helper|||3
sodium-saccharin|Sodium Saccharin||Saccharin Sodium|helper|||9
sodium-sarcosinate|Sodium Sarcosinate|||helper|||23
sodium-stannate|Sodium Stannate|||helper|||28
sodium-thiosulfate|Sodium Thiosulfate|||helper|||6
sodium-xylenesulfonate|Sodium Xylenesulfonate|||helper|||340
stannous-chloride|Stannous Chloride|||helper|||4
stannous-fluoride|Stannous Fluoride|||helper|||8
steviol-glycosides|Steviol Glycosides|||helper|||1
stevioside|Stevioside|||helper|||1
styrene-methylstyrene-copolymer|Styrene/Methylstyrene Copolymer|||helper|||1
sucralose|Sucralose|||helper|||9
tannic-acid|Tannic Acid|||helper|||1
thioglycerin|Thioglycerin|||helper|||17
tribenzoin|Tribenzoin|||helper|||1
tributyl-citrate|Tributyl Citrate|||helper|||14
triethoxycaprylylsilane|Triethoxycaprylylsilane|||helper|||20
triethylamine|Triethylamine|||helper|||1
trimethoxycaprylylsilane|Trimethoxycaprylylsilane|||helper|||1
trimethyl-pentanyl-diisobutyrate|Trimethyl Pentanyl Diisobutyrate|||helper|||1
trimethylolpropane|Trimethylolpropane|||helper|||3
trimethylpentanediyl-dibenzoate|Trimethylpentanediyl Dibenzoate|||helper|||2
triphenyl-phosphate|Triphenyl Phosphate|||helper|||1
trisodium-sulfosuccinate|Trisodium Sulfosuccinate|||helper|||1
xylityl-phosphate|Xylityl Phosphate|||helper|||3
zinc-chloride-hydroxide|Zinc Chloride Hydroxide|||helper|||1
zinc-hydroxyapatite|Zinc Hydroxyapatite|||helper|||1
zinc-lactate|Zinc Lactate|||helper|||3
zinc-neodecanoate|Zinc Neodecanoate|||helper|||5
zinc-ricinoleate|Zinc Ricinoleate|||helper|||3
zinc-talc-chloride-hydroxide|Zinc Talc Chloride Hydroxide|||helper|||1
`;
