// id | INCI name | everyday name | aliases | role | tags | families | hair labels in 10,000
export default `
2-6-dimethyl-7-octen-2-ol|2,6-Dimethyl-7-Octen-2-ol|||fragrance||fragrance|1
2-benzylheptanol|2-Benzylheptanol|||fragrance||fragrance|1
2-t-butylcyclohexyloxybutanol|2-t-Butylcyclohexyloxybutanol|||fragrance||fragrance|1
4-terpineol|4-Terpineol|||fragrance||fragrance|1
4-tert-butyldihydrocinnamaldehyde|4-tert-Butyldihydrocinnamaldehyde|||fragrance||fragrance|1
acetyl-cedrene|Acetyl Cedrene|||fragrance||fragrance|5
alpha-ionone|Alpha-Ionone|||fragrance||fragrance|6
alpha-isomethyl-ionone|Alpha-Isomethyl Ionone||Alpha-Isomethyl Lonone;Alfa-Isometil Ionona;Isomethyl Ionone|fragrance||fragrance|910
alpha-terpinene|Alpha-Terpinene|||fragrance||fragrance|1
amyl-cinnamal|Amyl Cinnamal||Amyl Cinnamyl|fragrance||fragrance|320
amyl-salicylate|Amyl Salicylate|||fragrance||fragrance|6
amylcinnamyl-alcohol|Amylcinnamyl Alcohol|||fragrance||fragrance|1
androstadienone|Androstadienone|||fragrance||fragrance|1
anethole|Anethole|||fragrance||fragrance|9
anisaldehyde|Anisaldehyde|||fragrance||fragrance|11
anise-alcohol|Anise Alcohol|||fragrance||fragrance|28
aroma|Aroma|Flavor|Flavour|fragrance||fragrance|28
benzaldehyde|Benzaldehyde|||fragrance||fragrance|14
benzyl-acetate|Benzyl Acetate|||fragrance||fragrance|6
benzyl-benzoate|Benzyl Benzoate|||fragrance||fragrance|510
benzyl-cinnamate|Benzyl Cinnamate|||fragrance||fragrance|42
benzyl-salicylate|Benzyl Salicylate||Salicilato de Benzila|fragrance||fragrance|1700
beta-caryophyllene|Beta-Caryophyllene|||fragrance||fragrance|8
borneol|Borneol|||fragrance||fragrance|3
butylphenyl-methylpropional|Butylphenyl Methylpropional||Lilial|fragrance||fragrance|910
camphene|Camphene|||fragrance||fragrance|1
canarium-luzonicum-gum-nonvolatiles|Canarium Luzonicum Gum Nonvolatiles|||fragrance||fragrance|3
carvone|Carvone|||fragrance||fragrance|14
cedrol|Cedrol|||fragrance||fragrance|1
cedrol-methyl-ether|Cedrol Methyl Ether|||fragrance||fragrance|1
cineole|Cineole|||fragrance||fragrance|1
cinnamal|Cinnamal|||fragrance||fragrance|17
cinnamic-acid|Cinnamic Acid|||fragrance||fragrance|8
cinnamyl-alcohol|Cinnamyl Alcohol|||fragrance||fragrance|31
cis-3-hexenyl-salicylate|cis-3-Hexenyl Salicylate|||fragrance||fragrance|1
citral|Citral|||fragrance||fragrance|760
citronellal|Citronellal|||fragrance||fragrance|6
citronellol|Citronellol||Citronelol|fragrance||fragrance|1700
citronellyl-methylcrotonate|Citronellyl Methylcrotonate|||fragrance||fragrance|14
coumarin|Coumarin||Cumarina;Coumarine|fragrance||fragrance|1100
cyclohexylethanol|Cyclohexylethanol|||fragrance||fragrance|1
d-pulegone|D-Pulegone|||fragrance||fragrance|3
diethyl-malonate|Diethyl Malonate|||fragrance||fragrance|1
dimethyl-heptenal|Dimethyl Heptenal|||fragrance||fragrance|3
dimethyl-phenethyl-acetate|Dimethyl Phenethyl Acetate|||fragrance||fragrance|3
dimethyl-phenylbutanol|Dimethyl Phenylbutanol|||fragrance||fragrance|1
dimethyl-phenylpropanol|Dimethyl Phenylpropanol|||fragrance||fragrance|1
ethyl-cyclohexyl-propionate|Ethyl Cyclohexyl Propionate|||fragrance||fragrance|1
ethyl-linalool|Ethyl Linalool|||fragrance||fragrance|1
ethyl-trimethylcyclopentene-butenol|Ethyl Trimethylcyclopentene Butenol|||fragrance||fragrance|1
ethyl-vanillin|Ethyl Vanillin|||fragrance||fragrance|2
ethylene-brassylate|Ethylene Brassylate|||fragrance||fragrance|2
eucalyptol|Eucalyptol|||fragrance||fragrance|8
eugenol|Eugenol|||fragrance||fragrance|240
eugenyl-acetate|Eugenyl Acetate|||fragrance||fragrance|1
farnesol|Farnesol|||fragrance||fragrance|31
fragrance|Fragrance||Parfum;Perfume;Fragance;Fragancia;Perfum;Parfume;Profumo;Duftstoffe;Fragrance Oil;Fragrance Blend;Parfum Fragrance;Fragrance Parfum;عطر;Отдушка;Парфюмерная Композиция;香料;香精|fragrance||fragrance|8700
gamma-decalactone|Gamma-Decalactone|||fragrance||fragrance|6
gamma-nonalactone|Gamma-Nonalactone|||fragrance||fragrance|3
gamma-octalactone|Gamma-Octalactone|||fragrance||fragrance|1
geranial|Geranial|||fragrance||fragrance|3
geraniol|Geraniol|||fragrance||fragrance|1300
geranyl-acetate|Geranyl Acetate|||fragrance||fragrance|11
heliotropine|Heliotropine|||fragrance||fragrance|8
heptanol|Heptanol|||fragrance||fragrance|1
hexadecanolactone|Hexadecanolactone|||fragrance||fragrance|1
hexamethylindanopyran|Hexamethylindanopyran|||fragrance||fragrance|23
hexanal|Hexanal|||fragrance||fragrance|1
hexyl-acetate|Hexyl Acetate|||fragrance||fragrance|3
hexyl-benzoate|Hexyl Benzoate|||fragrance||fragrance|1
hexyl-cinnamal|Hexyl Cinnamal||Hexyl Cinnamyl;Hexyl Cinnamaldehyde;Hexyl Cinnamic Aldehyde;Hexil Cinamal|fragrance||fragrance|2600
hexyl-salicylate|Hexyl Salicylate|||fragrance||fragrance|20
hydroxycitronellal|Hydroxycitronellal|||fragrance||fragrance|660
hydroxycitronellol|Hydroxycitronellol|||fragrance||fragrance|1
hydroxyisohexyl-3-cyclohexene-carboxaldehyde|Hydroxyisohexyl 3-Cyclohexene Carboxaldehyde|||fragrance||fragrance|130
isoamyl-alcohol|Isoamyl Alcohol|||fragrance||fragrance|1
isoborneol|Isoborneol|||fragrance||fragrance|1
isobornyl-acetate|Isobornyl Acetate|||fragrance||fragrance|3
isobutyl-methyl-tetrahydropyranol|Isobutyl Methyl Tetrahydropyranol|||fragrance||fragrance|1
isoeugenol|Isoeugenol|||fragrance||fragrance|51
isoeugenyl-acetate|Isoeugenyl Acetate|||fragrance||fragrance|6
isopentanal|Isopentanal|||fragrance||fragrance|1
l-menthanone|L-Menthanone|||fragrance||fragrance|3
limonene|Limonene||D-Limonene;Limoneno|fragrance||fragrance|4100
linalool|Linalool||Linalol|fragrance||fragrance|4400
linalyl-acetate|Linalyl Acetate|||fragrance||fragrance|45
maltol|Maltol|||fragrance||fragrance|6
menthone|Menthone|||fragrance||fragrance|3
methyl-2-octynoate|Methyl 2-Octynoate|||fragrance||fragrance|3
methyl-ionones|Methyl Ionones|||fragrance||fragrance|8
methyl-phenylbutanol|Methyl Phenylbutanol|||fragrance||fragrance|1
methyl-salicylate|Methyl Salicylate|||fragrance||fragrance|3
methylbenzyl-alcohol|Methylbenzyl Alcohol|||fragrance||fragrance|1
methyldihydrojasmonate|Methyldihydrojasmonate|||fragrance||fragrance|3
neomenthol|Neomenthol|||fragrance||fragrance|3
nerol|Nerol|||fragrance||fragrance|3
olibanum|Olibanum|||fragrance||fragrance|6
pentadecalactone|Pentadecalactone|||fragrance||fragrance|3
phenethyl-acetate|Phenethyl Acetate|||fragrance||fragrance|1
phenyl-salicylate|Phenyl Salicylate|||fragrance||fragrance|3
pinene|Pinene|||fragrance||fragrance|25
rose-ketone-3|Rose Ketone-3|||fragrance||fragrance|1
rose-ketones|Rose Ketones|||fragrance||fragrance|2
salicylaldehyde|Salicylaldehyde|||fragrance||fragrance|1
santalol|Santalol|||fragrance||fragrance|6
sclareolide|Sclareolide|||fragrance||fragrance|6
terpineol|Terpineol|||fragrance||fragrance|20
terpinolene|Terpinolene|||fragrance||fragrance|3
tetrahydrolinalool|Tetrahydrolinalool|||fragrance||fragrance|1
tetramethyl-acetyloctahydronaphthalenes|Tetramethyl Acetyloctahydronaphthalenes|||fragrance||fragrance|42
thymol|Thymol|||fragrance||fragrance|9
trimethylbenzenepropanol|Trimethylbenzenepropanol|||fragrance||fragrance|1
trimethylbicyclo-2-heptanone|Trimethylbicyclo-2-Heptanone|||fragrance||fragrance|1
trimethylcyclopentenyl-methylisopentenol|Trimethylcyclopentenyl Methylisopentenol|||fragrance||fragrance|1
turpentine|Turpentine|||fragrance||fragrance|1
undecylenal|Undecylenal|||fragrance||fragrance|1
vanillin|Vanillin|||fragrance||fragrance|51
abies-balsamea-needle-oil|Abies Balsamea Needle Oil|||essential_oil|||3
abies-sibirica-needle-oil|Abies Sibirica Needle Oil|||essential_oil|||1
abies-sibirica-oil|Abies Sibirica Oil|||essential_oil|||6
achillea-millefolium-oil|Achillea Millefolium Oil|Yarrow oil||essential_oil|||3
amyris-balsamifera-bark-oil|Amyris Balsamifera Bark Oil|||essential_oil|||23
anethum-graveolens-seed-oil|Anethum Graveolens Seed Oil|||essential_oil|||1
aniba-rosaeodora-wood-oil|Aniba Rosaeodora Wood Oil|Rosewood oil||essential_oil|||3
aniba-rosodora-wood-oil|Aniba Rosodora Wood Oil|||essential_oil|||1
anthemis-nobilis-flower-oil|Anthemis Nobilis Flower Oil|Roman chamomile oil||essential_oil|||31
artemisia-herba-alba-oil|Artemisia Herba-Alba Oil|||essential_oil|||1
backhousia-citriodora-leaf-oil|Backhousia Citriodora Leaf Oil|||essential_oil|||1
barosma-betulina-leaf-oil|Barosma Betulina Leaf Oil|||essential_oil|||1
boswellia-carterii-oil|Boswellia Carterii Oil|Frankincense oil||essential_oil|||20
boswellia-serrata-oil|Boswellia Serrata Oil|||essential_oil|||1
bulnesia-sarmientoi-wood-oil|Bulnesia Sarmientoi Wood Oil|||essential_oil|||1
cananga-odorata-flower-oil|Cananga Odorata Flower Oil|Ylang ylang oil||essential_oil|||56
canarium-commune-gum-oil|Canarium Commune Gum Oil|||essential_oil|||6
carum-carvi-fruit-oil|Carum Carvi Fruit Oil|||essential_oil|||1
carum-carvi-seed-oil|Carum Carvi Seed Oil|||essential_oil|||3
carum-petroselinum-seed-oil|Carum Petroselinum Seed Oil|Parsley oil||essential_oil|||1
cedrus-atlantica-bark-oil|Cedrus Atlantica Bark Oil|Cedarwood bark oil||essential_oil|||39
cedrus-atlantica-wood-oil|Cedrus Atlantica Wood Oil|||essential_oil|||6
cedrus-deodara-wood-oil|Cedrus Deodara Wood Oil|||essential_oil|||1
chamomilla-recutita-flower-oil|Chamomilla Recutita Flower Oil|Chamomile oil||essential_oil|||11
cinnamomum-camphora-bark-oil|Cinnamomum Camphora Bark Oil|Camphor bark oil||essential_oil|||3
cinnamomum-camphora-leaf-oil|Cinnamomum Camphora Leaf Oil|Camphor oil||essential_oil|||1
cinnamomum-camphora-linalooliferum-leaf-oil|Cinnamomum Camphora Linalooliferum Leaf Oil|||essential_oil|||3
cinnamomum-camphora-linalooliferum-wood-oil|Cinnamomum Camphora Linalooliferum Wood Oil|||essential_oil|||3
cinnamomum-camphora-oil|Cinnamomum Camphora Oil|||essential_oil|||1
cinnamomum-camphora-wood-oil|Cinnamomum Camphora Wood Oil|Camphor wood oil||essential_oil|||1
cinnamomum-cassia-bark-oil|Cinnamomum Cassia Bark Oil|Cassia bark oil||essential_oil|||3
cinnamomum-cassia-leaf-oil|Cinnamomum Cassia Leaf Oil|Cassia leaf oil||essential_oil|||1
cinnamomum-cassia-oil|Cinnamomum Cassia Oil|Cassia oil||essential_oil|||3
cinnamomum-zeylanicum-bark-oil|Cinnamomum Zeylanicum Bark Oil|Cinnamon bark oil||essential_oil|||2
cinnamomum-zeylanicum-leaf-oil|Cinnamomum Zeylanicum Leaf Oil|Cinnamon oil||essential_oil|||11
cistus-ladaniferus-oil|Cistus Ladaniferus Oil|||essential_oil|||3
citrus-aurantifolia-oil|Citrus Aurantifolia Oil|Lime oil||essential_oil|||23
citrus-aurantifolia-peel-oil|Citrus Aurantifolia Peel Oil|Lime peel oil||essential_oil|||3
citrus-aurantifolia-peel-oil-distilled|Citrus Aurantifolia Peel Oil Distilled|||essential_oil|||3
citrus-aurantifolia-peel-oil-expressed|Citrus Aurantifolia Peel Oil Expressed|||essential_oil|||1
citrus-aurantium-amara-flower-oil|Citrus Aurantium Amara Flower Oil|Bitter orange flower oil||essential_oil|||3
citrus-aurantium-amara-leaf-twig-oil|Citrus Aurantium Amara Leaf/Twig Oil|||essential_oil|||11
citrus-aurantium-amara-peel-oil|Citrus Aurantium Amara Peel Oil|Bitter orange oil||essential_oil|||6
citrus-aurantium-bergamia-fruit-oil|Citrus Aurantium Bergamia Fruit Oil|Bergamot oil||essential_oil|||56
citrus-aurantium-bergamia-peel-oil|Citrus Aurantium Bergamia Peel Oil|Bergamot peel oil||essential_oil|||37
citrus-aurantium-dulcis-flower-oil|Citrus Aurantium Dulcis Flower Oil|Orange flower oil||essential_oil|||3
citrus-aurantium-dulcis-oil|Citrus Aurantium Dulcis Oil|||essential_oil|||14
citrus-aurantium-dulcis-peel-oil|Citrus Aurantium Dulcis Peel Oil|Orange oil||essential_oil|||140
citrus-aurantium-dulcis-peel-oil-expressed|Citrus Aurantium Dulcis Peel Oil Expressed|||essential_oil|||1
citrus-aurantium-flower-oil|Citrus Aurantium Flower Oil|||essential_oil|||1
citrus-aurantium-peel-oil|Citrus Aurantium Peel Oil|||essential_oil|||25
citrus-bergamia-peel-oil-expressed|Citrus Bergamia Peel Oil Expressed|||essential_oil|||8
citrus-grandis-peel-oil|Citrus Grandis Peel Oil|Pomelo oil||essential_oil|||17
citrus-junos-peel-oil|Citrus Junos Peel Oil|Yuzu oil||essential_oil|||6
citrus-latifolia-peel-oil|Citrus Latifolia Peel Oil|||essential_oil|||1
citrus-limon-flower-leaf-stem-oil|Citrus Limon Flower/Leaf/Stem Oil|||essential_oil|||1
citrus-limon-fruit-oil|Citrus Limon Fruit Oil|Lemon fruit oil||essential_oil|||2
citrus-limon-peel-oil|Citrus Limon Peel Oil|Lemon oil||essential_oil|||100
citrus-medica-limonum-fruit-oil|Citrus Medica Limonum Fruit Oil|||essential_oil|||1
citrus-medica-limonum-peel-oil|Citrus Medica Limonum Peel Oil|Lemon peel oil||essential_oil|||31
citrus-medica-vulgaris-peel-oil|Citrus Medica Vulgaris Peel Oil|||essential_oil|||1
citrus-nobilis-oil|Citrus Nobilis Oil|||essential_oil|||3
citrus-nobilis-peel-oil|Citrus Nobilis Peel Oil|Mandarin oil||essential_oil|||45
citrus-paradisi-peel-oil|Citrus Paradisi Peel Oil|Grapefruit oil||essential_oil|||62
citrus-reticulata-leaf-oil|Citrus Reticulata Leaf Oil|Tangerine leaf oil||essential_oil|||6
citrus-reticulata-peel-oil|Citrus Reticulata Peel Oil|Tangerine oil||essential_oil|||20
citrus-sinensis-peel-oil|Citrus Sinensis Peel Oil|Orange peel oil||essential_oil|||11
citrus-sinensis-peel-oil-expressed|Citrus Sinensis Peel Oil Expressed|||essential_oil|||6
citrus-tangerina-peel-oil|Citrus Tangerina Peel Oil|Tangerine peel oil||essential_oil|||11
commiphora-myrrha-gum-oil|Commiphora Myrrha Gum Oil|||essential_oil|||1
commiphora-myrrha-oil|Commiphora Myrrha Oil|Myrrh oil||essential_oil|||1
copaifera-officinalis-resin-oil|Copaifera Officinalis Resin Oil|||essential_oil|||1
coriandrum-sativum-fruit-oil|Coriandrum Sativum Fruit Oil|Coriander oil||essential_oil|||6
coriandrum-sativum-oil|Coriandrum Sativum Oil|||essential_oil|||1
coriandrum-sativum-seed-oil|Coriandrum Sativum Seed Oil|Coriander seed oil||essential_oil|||3
cupressus-funebris-wood-oil|Cupressus Funebris Wood Oil|||essential_oil|||1
cupressus-sempervirens-branch-leaf-oil|Cupressus Sempervirens Branch/Leaf Oil|||essential_oil|||1
cupressus-sempervirens-leaf-nut-stem-oil|Cupressus Sempervirens Leaf/Nut/Stem Oil|||essential_oil|||1
cupressus-sempervirens-oil|Cupressus Sempervirens Oil|Cypress oil||essential_oil|||6
curcuma-aromatica-root-oil|Curcuma Aromatica Root Oil|||essential_oil|||1
curcuma-longa-rhizome-oil|Curcuma Longa Rhizome Oil|Turmeric rhizome oil||essential_oil|||1
cyclized-eucalyptus-citriodora-leaf-twig-oil|Cyclized Eucalyptus Citriodora Leaf/Twig Oil|||essential_oil|||1
cymbopogon-citratus-leaf-oil|Cymbopogon Citratus Leaf Oil|Lemongrass leaf oil||essential_oil|||8
cymbopogon-flexuosus-herb-oil|Cymbopogon Flexuosus Herb Oil|Lemongrass herb oil||essential_oil|||1
cymbopogon-flexuosus-leaf-oil|Cymbopogon Flexuosus Leaf Oil|||essential_oil|||1
cymbopogon-flexuosus-oil|Cymbopogon Flexuosus Oil|||essential_oil|||8
cymbopogon-martini-herb-oil|Cymbopogon Martini Herb Oil|Palmarosa herb oil||essential_oil|||1
cymbopogon-martini-oil|Cymbopogon Martini Oil|Palmarosa oil||essential_oil|||6
cymbopogon-nardus-oil|Cymbopogon Nardus Oil|Citronella oil||essential_oil|||8
cymbopogon-schoenanthus-oil|Cymbopogon Schoenanthus Oil|Lemongrass oil||essential_oil|||14
cymbopogon-winterianus-herb-oil|Cymbopogon Winterianus Herb Oil|||essential_oil|||1
elettaria-cardamomum-seed-oil|Elettaria Cardamomum Seed Oil|Cardamom oil||essential_oil|||17
essential-oil-blend|Essential Oil Blend||Essential Oils|essential_oil|||28
eucalyptus-citriodora-oil|Eucalyptus Citriodora Oil|||essential_oil|||1
eucalyptus-globulus-leaf-oil|Eucalyptus Globulus Leaf Oil|Eucalyptus leaf oil||essential_oil|||65
eucalyptus-globulus-oil|Eucalyptus Globulus Oil|||essential_oil|||5
eucalyptus-oil|Eucalyptus Oil|||essential_oil|||1
eucalyptus-radiata-leaf-oil|Eucalyptus Radiata Leaf Oil|||essential_oil|||1
eucalyptus-radiata-leaf-stem-oil|Eucalyptus Radiata Leaf/Stem Oil|||essential_oil|||1
eucalyptus-staigeriana-branch-leaf-oil|Eucalyptus Staigeriana Branch/Leaf Oil|||essential_oil|||1
eugenia-caryophyllus-bud-oil|Eugenia Caryophyllus Bud Oil|Clove bud oil||essential_oil|||3
eugenia-caryophyllus-flower-oil|Eugenia Caryophyllus Flower Oil|Clove flower oil||essential_oil|||3
eugenia-caryophyllus-leaf-oil|Eugenia Caryophyllus Leaf Oil|Clove oil||essential_oil|||11
eugenia-caryophyllus-oil|Eugenia Caryophyllus Oil|||essential_oil|||6
ferula-galbaniflua-resin-oil|Ferula Galbaniflua Resin Oil|||essential_oil|||17
foeniculum-vulgare-oil|Foeniculum Vulgare Oil|Fennel oil||essential_oil|||8
fusanus-spicatus-wood-oil|Fusanus Spicatus Wood Oil|||essential_oil|||6
gaultheria-procumbens-leaf-oil|Gaultheria Procumbens Leaf Oil|Wintergreen oil||essential_oil|||8
geranium-maculatum-oil|Geranium Maculatum Oil|||essential_oil|||25
helichrysum-angustifolium-flower-oil|Helichrysum Angustifolium Flower Oil|||essential_oil|||1
illicium-verum-fruit-seed-oil|Illicium Verum Fruit/Seed Oil|||essential_oil|||8
jasminum-officinale-oil|Jasminum Officinale Oil|Jasmine oil||essential_oil|||20
juniperus-communis-fruit-oil|Juniperus Communis Fruit Oil|Juniper oil||essential_oil|||6
juniperus-communis-wood-oil|Juniperus Communis Wood Oil|Juniper wood oil||essential_oil|||1
juniperus-mexicana-oil|Juniperus Mexicana Oil|||essential_oil|||3
juniperus-mexicana-wood-oil|Juniperus Mexicana Wood Oil|||essential_oil|||3
juniperus-oxycedrus-wood-oil|Juniperus Oxycedrus Wood Oil|||essential_oil|||8
juniperus-virginiana-oil|Juniperus Virginiana Oil|Cedarwood oil||essential_oil|||25
juniperus-virginiana-wood-oil|Juniperus Virginiana Wood Oil|||essential_oil|||3
kunzea-ericoides-leaf-oil|Kunzea Ericoides Leaf Oil|||essential_oil|||1
laurus-nobilis-fruit-oil|Laurus Nobilis Fruit Oil|Bay laurel oil||essential_oil|||1
laurus-nobilis-oil|Laurus Nobilis Oil|||essential_oil|||1
lavandula-angustifolia-flower-oil|Lavandula Angustifolia Flower Oil|Lavender flower oil||essential_oil|||14
lavandula-angustifolia-herb-oil|Lavandula Angustifolia Herb Oil|Lavender herb oil||essential_oil|||1
lavandula-angustifolia-oil|Lavandula Angustifolia Oil|Lavender oil||essential_oil|||130
lavandula-hybrida-grosso-herb-oil|Lavandula Hybrida Grosso Herb Oil|||essential_oil|||1
lavandula-hybrida-oil|Lavandula Hybrida Oil|Lavandin oil||essential_oil|||59
lavandula-latifolia-herb-oil|Lavandula Latifolia Herb Oil|||essential_oil|||1
lavandula-officinalis-flower-oil|Lavandula Officinalis Flower Oil|||essential_oil|||1
leptospermum-petersonii-oil|Leptospermum Petersonii Oil|||essential_oil|||3
leptospermum-scoparium-branch-leaf-oil|Leptospermum Scoparium Branch/Leaf Oil|||essential_oil|||3
litsea-cubeba-fruit-oil|Litsea Cubeba Fruit Oil|||essential_oil|||8
matricaria-recutita-flower-oil|Matricaria Recutita Flower Oil|||essential_oil|||1
melaleuca-alternifolia-leaf-oil|Melaleuca Alternifolia Leaf Oil|Tea tree oil||essential_oil|||190
melaleuca-leucadendron-cajuputi-leaf-oil|Melaleuca Leucadendron Cajuputi Leaf Oil|||essential_oil|||1
melaleuca-viridiflora-leaf-oil|Melaleuca Viridiflora Leaf Oil|||essential_oil|||6
melissa-officinalis-leaf-oil|Melissa Officinalis Leaf Oil|Lemon balm oil||essential_oil|||8
mentha-arvensis-herb-oil|Mentha Arvensis Herb Oil|Wild mint herb oil||essential_oil|||1
mentha-arvensis-leaf-oil|Mentha Arvensis Leaf Oil|Wild mint oil||essential_oil|||51
mentha-arvensis-leaf-stem-oil|Mentha Arvensis Leaf/Stem Oil|||essential_oil|||6
mentha-citrata-herb-oil|Mentha Citrata Herb Oil|||essential_oil|||3
mentha-piperita-flower-leaf-stem-oil|Mentha Piperita Flower/Leaf/Stem Oil|||essential_oil|||6
mentha-piperita-oil|Mentha Piperita Oil|Peppermint oil|Mentha Piperita Leaf Oil|essential_oil|||280
mentha-spicata-crispa-herb-oil|Mentha Spicata Crispa Herb Oil|||essential_oil|||1
mentha-spicata-flower-leaf-stem-oil|Mentha Spicata Flower/Leaf/Stem Oil|||essential_oil|||1
mentha-spicata-herb-oil|Mentha Spicata Herb Oil|Spearmint herb oil||essential_oil|||6
mentha-spicata-leaf-stem-oil|Mentha Spicata Leaf/Stem Oil|||essential_oil|||3
mentha-viridis-leaf-oil|Mentha Viridis Leaf Oil|Spearmint oil||essential_oil|||42
michelia-alba-leaf-oil|Michelia Alba Leaf Oil|||essential_oil|||3
myristica-fragrans-kernel-oil|Myristica Fragrans Kernel Oil|Nutmeg oil||essential_oil|||3
myrtus-communis-oil|Myrtus Communis Oil|Myrtle oil||essential_oil|||1
nardostachys-jatamansi-oil|Nardostachys Jatamansi Oil|||essential_oil|||1
nelumbium-speciosum-flower-oil|Nelumbium Speciosum Flower Oil|||essential_oil|||1
ocimum-basilicum-oil|Ocimum Basilicum Oil|Basil oil||essential_oil|||17
origanum-majorana-leaf-oil|Origanum Majorana Leaf Oil|Marjoram oil||essential_oil|||6
origanum-vulgare-leaf-oil|Origanum Vulgare Leaf Oil|Oregano oil||essential_oil|||1
ormenis-multicaulis-oil|Ormenis Multicaulis Oil|||essential_oil|||1
pelargonium-graveolens-flower-oil|Pelargonium Graveolens Flower Oil|Geranium oil||essential_oil|||45
pelargonium-graveolens-leaf-oil|Pelargonium Graveolens Leaf Oil|Geranium leaf oil||essential_oil|||1
pelargonium-graveolens-oil|Pelargonium Graveolens Oil|||essential_oil|||20
pelargonium-graveolens-stem-leaf-oil|Pelargonium Graveolens Stem Leaf Oil|Geranium stem leaf oil||essential_oil|||1
picea-mariana-leaf-oil|Picea Mariana Leaf Oil|||essential_oil|||1
pinus-cembra-leaf-twig-oil|Pinus Cembra Leaf/Twig Oil|||essential_oil|||1
pinus-mugo-leaf-oil|Pinus Mugo Leaf Oil|||essential_oil|||1
pinus-palustris-oil|Pinus Palustris Oil|||essential_oil|||1
pinus-sylvestris-leaf-oil|Pinus Sylvestris Leaf Oil|Pine oil||essential_oil|||8
pinus-sylvestris-oil|Pinus Sylvestris Oil|||essential_oil|||1
piper-nigrum-fruit-oil|Piper Nigrum Fruit Oil|Black pepper oil||essential_oil|||6
pistacia-lentiscus-gum-oil|Pistacia Lentiscus Gum Oil|||essential_oil|||1
pogostemon-cablin-leaf-oil|Pogostemon Cablin Leaf Oil|Patchouli leaf oil||essential_oil|||17
pogostemon-cablin-oil|Pogostemon Cablin Oil|Patchouli oil||essential_oil|||51
pseudotsuga-menziesii-branch-leaf-oil|Pseudotsuga Menziesii Branch/Leaf Oil|||essential_oil|||1
rosa-canina-flower-oil|Rosa Canina Flower Oil|Dog rose flower oil||essential_oil|||1
rosa-centifolia-flower-oil|Rosa Centifolia Flower Oil|||essential_oil|||1
rosa-damascena-flower-oil|Rosa Damascena Flower Oil|Rose oil||essential_oil|||8
rose-flower-oil|Rose Flower Oil|||essential_oil|||8
rosmarinus-officinalis-flower-oil|Rosmarinus Officinalis Flower Oil|Rosemary flower oil||essential_oil|||3
rosmarinus-officinalis-leaf-oil|Rosmarinus Officinalis Leaf Oil|Rosemary oil||essential_oil|||160
salvia-lavandulifolia-herb-oil|Salvia Lavandulifolia Herb Oil|||essential_oil|||3
salvia-officinalis-leaf-oil|Salvia Officinalis Leaf Oil|Sage leaf oil||essential_oil|||3
salvia-officinalis-oil|Salvia Officinalis Oil|Sage oil||essential_oil|||23
salvia-sclarea-flower-oil|Salvia Sclarea Flower Oil|Clary sage flower oil||essential_oil|||1
salvia-sclarea-oil|Salvia Sclarea Oil|Clary sage oil||essential_oil|||39
santalum-album-oil|Santalum Album Oil|Sandalwood oil||essential_oil|||28
santalum-austrocaledonicum-wood-oil|Santalum Austrocaledonicum Wood Oil|||essential_oil|||1
santalum-spicata-wood-oil|Santalum Spicata Wood Oil|||essential_oil|||1
santalum-spicatum-wood-oil|Santalum Spicatum Wood Oil|||essential_oil|||1
tanacetum-annuum-flower-leaf-stem-oil|Tanacetum Annuum Flower/Leaf/Stem Oil|||essential_oil|||8
tanacetum-annuum-flower-oil|Tanacetum Annuum Flower Oil|Blue tansy oil||essential_oil|||17
thuja-occidentalis-leaf-oil|Thuja Occidentalis Leaf Oil|||essential_oil|||6
thymus-capitatus-herb-oil|Thymus Capitatus Herb Oil|||essential_oil|||3
thymus-mastichina-flower-oil|Thymus Mastichina Flower Oil|||essential_oil|||3
thymus-vulgaris-flower-leaf-oil|Thymus Vulgaris Flower/Leaf Oil|||essential_oil|||11
thymus-vulgaris-leaf-oil|Thymus Vulgaris Leaf Oil|Thyme leaf oil||essential_oil|||1
thymus-vulgaris-oil|Thymus Vulgaris Oil|Thyme oil||essential_oil|||3
thymus-zygis-oil|Thymus Zygis Oil|||essential_oil|||1
vanilla-planifolia-fruit-oil|Vanilla Planifolia Fruit Oil|Vanilla oil||essential_oil|||11
vetiveria-zizanoides-root-oil|Vetiveria Zizanoides Root Oil|Vetiver root oil||essential_oil|||14
zingiber-officinale-root-oil|Zingiber Officinale Root Oil|Ginger root oil||essential_oil|||37
`;
