// id | INCI name | everyday name | aliases | role | tags | families | hair labels in 10,000
export default `
actinidia-chinensis-seed-oil|Actinidia Chinensis Seed Oil|||oil|emollient||1
adansonia-digitata-oil|Adansonia Digitata Oil|||oil|emollient||17
adansonia-digitata-seed-oil|Adansonia Digitata Seed Oil|Baobab oil||oil|emollient||150
aleurites-moluccanus-seed-oil|Aleurites Moluccanus Seed Oil|Kukui oil||oil|emollient||45
amaranthus-hypochondriacus-seed-oil|Amaranthus Hypochondriacus Seed Oil|||oil|emollient||3
amaranthus-spinosus-seed-oil|Amaranthus Spinosus Seed Oil|||oil|emollient||1
arachis-hypogaea-oil|Arachis Hypogaea Oil|Peanut oil||oil|emollient||6
arctium-lappa-seed-oil|Arctium Lappa Seed Oil|Burdock oil||oil|emollient||3
argania-spinosa-kernel-oil|Argania Spinosa Kernel Oil|Argan oil|Huile d’Argan;Aceite de Argán|oil|emollient||1100
aristotelia-chilensis-seed-oil|Aristotelia Chilensis Seed Oil|||oil|emollient||3
astrocaryum-murumuru-seed-oil|Astrocaryum Murumuru Seed Oil|Murumuru oil||oil|emollient||3
astrocaryum-vulgare-kernel-oil|Astrocaryum Vulgare Kernel Oil|Tucuma oil||oil|emollient||3
avena-sativa-kernel-oil|Avena Sativa Kernel Oil|Oat oil||oil|emollient||37
avena-sativa-sprout-oil|Avena Sativa Sprout Oil|Oat sprout oil||oil|emollient||1
azadirachta-indica-seed-oil|Azadirachta Indica Seed Oil|Neem seed oil||oil|emollient||8
bacopa-monnieri-oil|Bacopa Monnieri Oil|Brahmi oil||oil|emollient||3
balanites-roxburghii-seed-oil|Balanites Roxburghii Seed Oil|||oil|emollient||3
bertholletia-excelsa-seed-oil|Bertholletia Excelsa Seed Oil|Brazil nut oil||oil|emollient||23
bixa-orellana-seed-oil|Bixa Orellana Seed Oil|Annatto oil||oil|emollient||3
borago-officinalis-seed-oil|Borago Officinalis Seed Oil|Borage oil||oil|emollient||42
brassica-alba-seed-oil|Brassica Alba Seed Oil|||oil|emollient||3
brassica-campestris-seed-oil|Brassica Campestris Seed Oil|Rapeseed oil||oil|emollient||73
brassica-napus-seed-oil|Brassica Napus Seed Oil|||oil|emollient||1
brassica-oleracea-italica-seed-oil|Brassica Oleracea Italica Seed Oil|Broccoli seed oil||oil|emollient||25
butyrospermum-parkii-oil|Butyrospermum Parkii Oil|Shea oil||oil|emollient|shea|31
calendula-officinalis-flower-oil|Calendula Officinalis Flower Oil|Calendula oil||oil|emollient||1
calendula-officinalis-seed-oil|Calendula Officinalis Seed Oil|||oil|emollient||1
calophyllum-inophyllum-seed-oil|Calophyllum Inophyllum Seed Oil|Tamanu oil||oil|emollient||17
camelina-sativa-seed-oil|Camelina Sativa Seed Oil|Camelina oil||oil|emollient||28
camellia-japonica-seed-oil|Camellia Japonica Seed Oil|Tsubaki oil||oil|emollient||48
camellia-kissi-seed-oil|Camellia Kissi Seed Oil|||oil|emollient||3
camellia-oleifera-seed-oil|Camellia Oleifera Seed Oil|Camellia oil||oil|emollient||85
camellia-seed-oil|Camellia Seed Oil|||oil|emollient||3
camellia-sinensis-seed-oil|Camellia Sinensis Seed Oil|Green tea seed oil||oil|emollient||17
canarium-indicum-seed-oil|Canarium Indicum Seed Oil|||oil|emollient||3
cannabis-sativa-seed-oil|Cannabis Sativa Seed Oil|Hemp seed oil||oil|emollient||65
canola-oil|Canola Oil||Huile de Colza|oil|emollient||34
carapa-guaianensis-seed-oil|Carapa Guaianensis Seed Oil|Andiroba oil||oil|emollient||37
carica-papaya-seed-oil|Carica Papaya Seed Oil|Papaya oil||oil|emollient||3
carthamus-tinctorius-seed-oil|Carthamus Tinctorius Seed Oil|Safflower oil|Hybrid Safflower Oil|oil|emollient||170
caryocar-brasiliense-fruit-oil|Caryocar Brasiliense Fruit Oil|Pequi oil||oil|emollient||45
caryodendron-orinocense-seed-oil|Caryodendron Orinocense Seed Oil|Cacay oil||oil|emollient||14
chenopodium-quinoa-seed-oil|Chenopodium Quinoa Seed Oil|Quinoa oil||oil|emollient||6
citrullus-lanatus-seed-oil|Citrullus Lanatus Seed Oil|Watermelon seed oil||oil|emollient||59
citrus-aurantifolia-seed-oil|Citrus Aurantifolia Seed Oil|Lime seed oil||oil|emollient||3
citrus-aurantium-dulcis-seed-oil|Citrus Aurantium Dulcis Seed Oil|Orange seed oil||oil|emollient||8
citrus-grandis-seed-oil|Citrus Grandis Seed Oil|Pomelo seed oil||oil|emollient||3
citrus-limon-seed-oil|Citrus Limon Seed Oil|Lemon seed oil||oil|emollient||3
citrus-paradisi-seed-oil|Citrus Paradisi Seed Oil|Grapefruit seed oil||oil|emollient||8
cocos-nucifera-oil|Cocos Nucifera Oil|Coconut oil|Huile de Coco;Aceite de Coco;Óleo de Coco;Kokosöl;Fractionated Coconut Oil;Huile de Noix de Coco|oil|emollient|coconut|1500
cod-liver-oil|Cod Liver Oil|||oil|emollient||1
coffea-arabica-seed-oil|Coffea Arabica Seed Oil|Coffee oil||oil|emollient||23
corylus-americana-seed-oil|Corylus Americana Seed Oil|||oil|emollient||6
corylus-avellana-seed-oil|Corylus Avellana Seed Oil|Hazelnut oil||oil|emollient||14
crambe-abyssinica-seed-oil|Crambe Abyssinica Seed Oil|Abyssinian oil||oil|emollient||82
cucumis-sativus-seed-oil|Cucumis Sativus Seed Oil|||oil|emollient||1
cucurbita-pepo-seed-oil|Cucurbita Pepo Seed Oil|Pumpkin seed oil||oil|emollient||31
cyperus-esculentus-root-oil|Cyperus Esculentus Root Oil|Tiger nut root oil||oil|emollient||23
daucus-carota-sativa-seed-oil|Daucus Carota Sativa Seed Oil|Carrot seed oil||oil|emollient||39
echium-plantagineum-seed-oil|Echium Plantagineum Seed Oil|||oil|emollient||3
egg-oil|Egg Oil|||oil|emollient||1
elaeis-guineensis-kernel-oil|Elaeis Guineensis Kernel Oil|Palm kernel oil||oil|emollient||6
elaeis-guineensis-oil|Elaeis Guineensis Oil|Palm oil||oil|emollient||62
elaeis-oleifera-kernel-oil|Elaeis Oleifera Kernel Oil|Batana oil||oil|emollient||8
emu-oil|Emu Oil||Dromiceius Oil|oil|emollient||1
euterpe-oleracea-fruit-oil|Euterpe Oleracea Fruit Oil|Acai oil||oil|emollient||31
fish-oil|Fish Oil|||oil|emollient||1
fragaria-ananassa-seed-oil|Fragaria Ananassa Seed Oil|Strawberry oil||oil|emollient||8
glycine-max-oil|Glycine Max Oil|||oil|emollient||3
glycine-soja-oil|Glycine Soja Oil|Soybean oil||oil|emollient||500
gossypium-herbaceum-seed-oil|Gossypium Herbaceum Seed Oil|Cotton seed oil||oil|emollient||25
helianthus-annuus-hybrid-oil|Helianthus Annuus Hybrid Oil|||oil|emollient||20
helianthus-annuus-seed-oil|Helianthus Annuus Seed Oil|Sunflower oil|Huile de Tournesol|oil|emollient||1000
hibiscus-sabdariffa-seed-oil|Hibiscus Sabdariffa Seed Oil|Hibiscus oil||oil|emollient||3
hippophae-rhamnoides-fruit-oil|Hippophae Rhamnoides Fruit Oil|Sea buckthorn oil||oil|emollient||25
hippophae-rhamnoides-fruit-seed-oil|Hippophae Rhamnoides Fruit/Seed Oil|||oil|emollient||59
hippophae-rhamnoides-oil|Hippophae Rhamnoides Oil|||oil|emollient||8
hippophae-rhamnoides-seed-oil|Hippophae Rhamnoides Seed Oil|Sea buckthorn seed oil||oil|emollient||8
hydrogenated-apricot-kernel-oil|Hydrogenated Apricot Kernel Oil|||oil|emollient||1
hydrogenated-argania-spinosa-kernel-oil|Hydrogenated Argania Spinosa Kernel Oil|||oil|emollient||1
hydrogenated-avocado-oil|Hydrogenated Avocado Oil|||oil|emollient||1
hydrogenated-castor-oil|Hydrogenated Castor Oil|||oil|emollient||170
hydrogenated-coconut-oil|Hydrogenated Coconut Oil|||oil|emollient|coconut|6
hydrogenated-cottonseed-oil|Hydrogenated Cottonseed Oil|||oil|emollient||1
hydrogenated-cranberry-seed-oil|Hydrogenated Cranberry Seed Oil|||oil|emollient||1
hydrogenated-jojoba-oil|Hydrogenated Jojoba Oil|||oil|emollient||6
hydrogenated-olive-oil|Hydrogenated Olive Oil|||oil|emollient||6
hydrogenated-palm-kernel-oil|Hydrogenated Palm Kernel Oil|||oil|emollient||1
hydrogenated-palm-oil|Hydrogenated Palm Oil|||oil|emollient||3
hydrogenated-rapeseed-oil|Hydrogenated Rapeseed Oil|||oil|emollient||8
hydrogenated-soybean-oil|Hydrogenated Soybean Oil|||oil|emollient||17
hydrogenated-sweet-almond-oil|Hydrogenated Sweet Almond Oil|||oil|emollient||1
hydrogenated-vegetable-oil|Hydrogenated Vegetable Oil|||oil|emollient||73
hydrolyzed-adansonia-digitata-seed-oil|Hydrolyzed Adansonia Digitata Seed Oil|||oil|emollient||11
juglans-regia-seed-oil|Juglans Regia Seed Oil|Walnut oil||oil|emollient||11
lagenaria-sphaerica-seed-oil|Lagenaria Sphaerica Seed Oil|||oil|emollient||3
lanolin-oil|Lanolin Oil|||oil|emollient||14
lecythis-minor-seed-oil|Lecythis Minor Seed Oil|||oil|emollient||3
limnanthes-alba-seed-oil|Limnanthes Alba Seed Oil|Meadowfoam oil||oil|emollient||96
linum-usitatissimum-seed-oil|Linum Usitatissimum Seed Oil|Flaxseed oil||oil|emollient||130
luffa-cylindrica-seed-oil|Luffa Cylindrica Seed Oil|||oil|emollient||1
lupinus-albus-seed-oil|Lupinus Albus Seed Oil|Lupine oil||oil|emollient||8
lycium-barbarum-seed-oil|Lycium Barbarum Seed Oil|Goji oil||oil|emollient||3
macadamia-integrifolia-seed-oil|Macadamia Integrifolia Seed Oil|Macadamia seed oil||oil|emollient||100
macadamia-integrifolia-tetraphylla-seed-oil|Macadamia Integrifolia/Tetraphylla Seed Oil|||oil|emollient||6
macadamia-ternifolia-seed-oil|Macadamia Ternifolia Seed Oil|Macadamia oil||oil|emollient||180
mangifera-indica-seed-oil|Mangifera Indica Seed Oil|Mango oil||oil|emollient||34
mauritia-flexuosa-fruit-oil|Mauritia Flexuosa Fruit Oil|Buriti oil||oil|emollient||76
melia-azadirachta-seed-oil|Melia Azadirachta Seed Oil|Neem oil||oil|emollient||62
mink-oil|Mink Oil|||oil|emollient||1
moringa-oleifera-seed-oil|Moringa Oleifera Seed Oil|Moringa oil||oil|emollient||160
nigella-sativa-seed-oil|Nigella Sativa Seed Oil|Black seed oil||oil|emollient||51
oenocarpus-bataua-fruit-oil|Oenocarpus Bataua Fruit Oil|Pataua oil||oil|emollient||31
oenothera-biennis-oil|Oenothera Biennis Oil|Evening primrose oil||oil|emollient||48
olea-europaea-fruit-oil|Olea Europaea Fruit Oil|Olive oil|Huile d’Olive;Aceite de Oliva;EVOO|oil|emollient||500
olea-europaea-husk-oil|Olea Europaea Husk Oil|Olive husk oil||oil|emollient||1
opuntia-ficus-indica-seed-oil|Opuntia Ficus-Indica Seed Oil|Prickly pear oil||oil|emollient||34
orbignya-oleifera-seed-oil|Orbignya Oleifera Seed Oil|Babassu oil||oil|emollient||93
orbignya-speciosa-kernel-oil|Orbignya Speciosa Kernel Oil|Babassu kernel oil||oil|emollient||37
oryza-sativa-bran-oil|Oryza Sativa Bran Oil|Rice bran oil||oil|emollient||100
oryza-sativa-germ-oil|Oryza Sativa Germ Oil|Rice germ oil||oil|emollient||6
oryza-sativa-seed-oil|Oryza Sativa Seed Oil|Rice oil||oil|emollient||6
ostrich-oil|Ostrich Oil|||oil|emollient||1
oxidized-corn-oil|Oxidized Corn Oil|||oil|emollient||1
oxycoccus-palustris-seed-oil|Oxycoccus Palustris Seed Oil|||oil|emollient||1
ozonized-olive-oil|Ozonized Olive Oil|||oil|emollient||1
paeonia-suffruticosa-seed-oil|Paeonia Suffruticosa Seed Oil|Tree peony oil||oil|emollient||1
panicum-miliaceum-seed-oil|Panicum Miliaceum Seed Oil|Millet oil||oil|emollient||3
papaver-orientale-seed-oil|Papaver Orientale Seed Oil|||oil|emollient||1
papaver-somniferum-seed-oil|Papaver Somniferum Seed Oil|||oil|emollient||3
passiflora-edulis-seed-oil|Passiflora Edulis Seed Oil|Passion fruit oil||oil|emollient||54
passiflora-incarnata-seed-oil|Passiflora Incarnata Seed Oil|Passionflower oil||oil|emollient||28
pentaclethra-macroloba-seed-oil|Pentaclethra Macroloba Seed Oil|Pracaxi oil||oil|emollient||25
perilla-ocymoides-seed-oil|Perilla Ocymoides Seed Oil|Perilla oil||oil|emollient||1
persea-gratissima-oil|Persea Gratissima Oil|Avocado oil|Huile d’Avocat;Aceite de Aguacate|oil|emollient||600
phyllanthus-emblica-fruit-oil|Phyllanthus Emblica Fruit Oil|Amla oil|Emblica Officinalis Fruit Oil;Emblica Officinalis Oil|oil|emollient||11
pinus-pentaphylla-seed-oil|Pinus Pentaphylla Seed Oil|||oil|emollient||1
pistacia-vera-seed-oil|Pistacia Vera Seed Oil|Pistachio oil||oil|emollient||3
plukenetia-volubilis-seed-oil|Plukenetia Volubilis Seed Oil|Sacha inchi oil||oil|emollient||48
pongamia-glabra-seed-oil|Pongamia Glabra Seed Oil|Karanja oil||oil|emollient||1
pouteria-sapota-seed-oil|Pouteria Sapota Seed Oil|||oil|emollient||3
prunus-amygdalus-amara-kernel-oil|Prunus Amygdalus Amara Kernel Oil|||oil|emollient||1
prunus-amygdalus-dulcis-oil|Prunus Amygdalus Dulcis Oil|Sweet almond oil|Huile d’Amande Douce;Aceite de Almendras|oil|emollient||520
prunus-armeniaca-kernel-oil|Prunus Armeniaca Kernel Oil|Apricot oil||oil|emollient||180
prunus-avium-seed-oil|Prunus Avium Seed Oil|Sweet cherry oil||oil|emollient||1
prunus-domestica-seed-oil|Prunus Domestica Seed Oil|Plum oil||oil|emollient||6
prunus-insititia-seed-oil|Prunus Insititia Seed Oil|||oil|emollient||34
prunus-persica-kernel-oil|Prunus Persica Kernel Oil|Peach oil||oil|emollient||3
psidium-guajava-seed-oil|Psidium Guajava Seed Oil|Guava oil||oil|emollient||6
punica-granatum-seed-oil|Punica Granatum Seed Oil|Pomegranate seed oil||oil|emollient||34
pyrus-malus-seed-oil|Pyrus Malus Seed Oil|Apple seed oil||oil|emollient||8
raphanus-sativus-seed-oil|Raphanus Sativus Seed Oil|Radish seed oil||oil|emollient||3
ribes-nigrum-seed-oil|Ribes Nigrum Seed Oil|Black currant seed oil||oil|emollient||20
ricinus-communis-seed-oil|Ricinus Communis Seed Oil|Castor oil|Huile de Ricin;Aceite de Ricino;JBCO;Óleo de Rícino|oil|emollient||360
rosa-canina-fruit-oil|Rosa Canina Fruit Oil|Rosehip oil||oil|emollient||100
rosa-canina-seed-oil|Rosa Canina Seed Oil|Rosehip seed oil||oil|emollient||20
rosa-moschata-oil|Rosa Moschata Oil|||oil|emollient||1
rosa-moschata-seed-oil|Rosa Moschata Seed Oil|Musk rose oil||oil|emollient||11
rosa-rubiginosa-seed-oil|Rosa Rubiginosa Seed Oil|||oil|emollient||6
rubus-chamaemorus-seed-oil|Rubus Chamaemorus Seed Oil|Cloudberry oil||oil|emollient||3
rubus-idaeus-seed-oil|Rubus Idaeus Seed Oil|Raspberry seed oil||oil|emollient||8
salvia-hispanica-seed-oil|Salvia Hispanica Seed Oil|Chia seed oil||oil|emollient||45
sambucus-nigra-seed-oil|Sambucus Nigra Seed Oil|Elder oil||oil|emollient||1
schinziophyton-rautanenii-kernel-oil|Schinziophyton Rautanenii Kernel Oil|Mongongo oil||oil|emollient||17
sclerocarya-birrea-seed-oil|Sclerocarya Birrea Seed Oil|Marula oil||oil|emollient||120
sesamum-indicum-seed-oil|Sesamum Indicum Seed Oil|Sesame oil||oil|emollient||120
silybum-marianum-seed-oil|Silybum Marianum Seed Oil|Milk thistle oil||oil|emollient||2
simmondsia-chinensis-seed-oil|Simmondsia Chinensis Seed Oil|Jojoba oil|Huile de Jojoba;Aceite de Jojoba|oil|emollient||720
sisymbrium-irio-seed-oil|Sisymbrium Irio Seed Oil|||oil|emollient||14
solanum-lycopersicum-seed-oil|Solanum Lycopersicum Seed Oil|Tomato seed oil||oil|emollient||6
taraktogenos-kurzii-seed-oil|Taraktogenos Kurzii Seed Oil|||oil|emollient||3
terminalia-ferdinandiana-seed-oil|Terminalia Ferdinandiana Seed Oil|Kakadu plum oil||oil|emollient||6
trichilia-emetica-seed-oil|Trichilia Emetica Seed Oil|Mafura oil||oil|emollient||11
trigonella-foenum-graecum-seed-oil|Trigonella Foenum-Graecum Seed Oil|Fenugreek oil||oil|emollient||3
triticum-vulgare-germ-oil|Triticum Vulgare Germ Oil|Wheat germ oil||oil|emollient||39
vaccinium-corymbosum-seed-oil|Vaccinium Corymbosum Seed Oil|||oil|emollient||1
vaccinium-macrocarpon-seed-oil|Vaccinium Macrocarpon Seed Oil|Cranberry seed oil||oil|emollient||11
vaccinium-myrtillus-seed-oil|Vaccinium Myrtillus Seed Oil|Bilberry oil||oil|emollient||3
vaccinium-vitis-idaea-seed-oil|Vaccinium Vitis-Idaea Seed Oil|||oil|emollient||1
vegetable-oil|Vegetable Oil||Olus Oil;Olus;Huile Végétale|oil|emollient||17
vitis-vinifera-seed-oil|Vitis Vinifera Seed Oil|Grapeseed oil||oil|emollient||210
ximenia-americana-seed-oil|Ximenia Americana Seed Oil|Ximenia oil||oil|emollient||14
zea-mays-germ-oil|Zea Mays Germ Oil|Corn germ oil||oil|emollient||8
zea-mays-oil|Zea Mays Oil|Corn oil||oil|emollient||25
adeps-bovis|Adeps Bovis|||butter|emollient||1
adeps-suillus|Adeps Suillus|||butter|emollient||1
astrocaryum-murumuru-seed-butter|Astrocaryum Murumuru Seed Butter|Murumuru butter||butter|emollient||120
astrocaryum-tucuma-seed-butter|Astrocaryum Tucuma Seed Butter|Tucuma butter||butter|emollient||3
bassia-butyracea-seed-butter|Bassia Butyracea Seed Butter|||butter|emollient||6
butyrospermum-parkii-butter|Butyrospermum Parkii Butter|Shea butter|Shea;Beurre de Karité;Manteca de Karité;Manteiga de Karité;Butyrospermum Parki Butter;Butyrospermum Parkii|butter|emollient|shea|1200
cocos-nucifera-seed-butter|Cocos Nucifera Seed Butter|Coconut butter||butter|emollient|coconut|8
elaeis-guineensis-butter|Elaeis Guineensis Butter|Palm butter||butter|emollient||3
garcinia-indica-seed-butter|Garcinia Indica Seed Butter|Kokum butter||butter|emollient||6
irvingia-gabonensis-kernel-butter|Irvingia Gabonensis Kernel Butter|||butter|emollient||6
mangifera-indica-seed-butter|Mangifera Indica Seed Butter|Mango butter|Beurre de Mangue;Manteca de Mango|butter|emollient||160
persea-gratissima-butter|Persea Gratissima Butter|Avocado butter||butter|emollient||17
platonia-insignis-seed-butter|Platonia Insignis Seed Butter|||butter|emollient||1
pouteria-sapota-seed-butter|Pouteria Sapota Seed Butter|||butter|emollient||1
sclerocarya-birrea-seed-butter|Sclerocarya Birrea Seed Butter|Marula butter||butter|emollient||6
shorea-robusta-seed-butter|Shorea Robusta Seed Butter|Sal butter||butter|emollient||6
shorea-stenoptera-seed-butter|Shorea Stenoptera Seed Butter|Illipe butter||butter|emollient||6
simmondsia-chinensis-butter|Simmondsia Chinensis Butter|Jojoba butter||butter|emollient||1
tallow|Tallow||Beef Tallow|butter|emollient||1
theobroma-cacao-seed-butter|Theobroma Cacao Seed Butter|Cocoa butter|Beurre de Cacao;Manteca de Cacao|butter|emollient||160
theobroma-grandiflorum-seed-butter|Theobroma Grandiflorum Seed Butter|Cupuaçu butter||butter|emollient||59
trichilia-emetica-seed-butter|Trichilia Emetica Seed Butter|Mafura butter||butter|emollient||39
acacia-decurrens-flower-wax|Acacia Decurrens Flower Wax||Acacia Decurrens Flower Cera|wax||waxes|3
beeswax|Beeswax||Cera Alba;Cire d’Abeille;Cera Flava;White Beeswax;Yellow Beeswax;Cera de Abelha;Cera de Abeja;Bienenwachs|wax||waxes|100
behenyl-beeswax|Behenyl Beeswax|||wax||waxes|2
ceresin|Ceresin|||wax||waxes|6
citrus-aurantium-dulcis-peel-wax|Citrus Aurantium Dulcis Peel Wax|Orange peel wax|Citrus Aurantium Dulcis Peel Cera|wax||waxes|1
copernicia-cerifera-wax|Copernicia Cerifera Wax|Carnauba wax|Copernicia Cerifera Cera;Cera Carnauba;Cire de Carnauba;Carnauba|wax||waxes|34
euphorbia-cerifera-wax|Euphorbia Cerifera Wax|Candelilla wax|Euphorbia Cerifera Cera;Candelilla Cera;Cire de Candelilla|wax||waxes|90
helianthus-annuus-seed-wax|Helianthus Annuus Seed Wax|Sunflower wax|Helianthus Annuus Seed Cera|wax||waxes|56
hydrogenated-microcrystalline-wax|Hydrogenated Microcrystalline Wax||Hydrogenated Microcrystalline Cera|wax||waxes|3
hydrogenated-rice-bran-wax|Hydrogenated Rice Bran Wax|||wax||waxes|1
hydrolyzed-beeswax|Hydrolyzed Beeswax|||wax||waxes|1
lanolin|Lanolin||Lanoline;Adeps Lanae|wax|emollient|waxes|17
lanolin-wax|Lanolin Wax||Lanolin Cera|wax||waxes|6
microcrystalline-wax|Microcrystalline Wax||Cera Microcristallina;Cire Microcristalline;Cera Microcrystalline|wax||waxes|25
montan-cera|Montan Cera|||wax||waxes|1
myrica-cerifera-fruit-wax|Myrica Cerifera Fruit Wax|Bayberry wax||wax||waxes|3
myrica-pubescens-fruit-wax|Myrica Pubescens Fruit Wax||Myrica Pubescens Fruit Cera|wax||waxes|6
oryza-sativa-bran-wax|Oryza Sativa Bran Wax|Rice bran wax|Oryza Sativa Bran Cera;Oryza Sativa Cera|wax||waxes|8
ozokerite|Ozokerite|||wax||waxes|25
paraffin|Paraffin||Paraffin Wax|wax||waxes mineral_oil|20
ppg-5-lanolin-wax|PPG-5 Lanolin Wax|||wax||waxes|1
propolis-wax|Propolis Wax||Propolis Cera|wax||waxes|3
rhus-succedanea-fruit-wax|Rhus Succedanea Fruit Wax||Rhus Succedanea Fruit Cera|wax||waxes|2
rhus-verniciflua-peel-wax|Rhus Verniciflua Peel Wax||Rhus Verniciflua Peel Cera|wax||waxes|3
rosa-centifolia-flower-cera|Rosa Centifolia Flower Cera|||wax||waxes|1
rosa-damascena-flower-cera|Rosa Damascena Flower Cera|||wax||waxes|3
rosa-multiflora-flower-cera|Rosa Multiflora Flower Cera|||wax||waxes|1
simmondsia-chinensis-seed-wax|Simmondsia Chinensis Seed Wax|Jojoba wax||wax||waxes|6
stearyl-beeswax|Stearyl Beeswax|||wax||waxes|2
synthetic-beeswax|Synthetic Beeswax|||wax||waxes|11
synthetic-japan-wax|Synthetic Japan Wax|||wax||waxes|1
synthetic-wax|Synthetic Wax|||wax||waxes|3
hydrogenated-mineral-oil|Hydrogenated Mineral Oil|||petroleum|emollient|mineral_oil|1
mineral-oil|Mineral Oil||Paraffinum Liquidum;Huile Minérale;Liquid Paraffin;Paraffin Oil;Parafina Líquida;Aceite Mineral;Óleo Mineral;White Mineral Oil;Light Liquid Paraffin|petroleum|emollient|mineral_oil|260
petrolatum|Petrolatum||Petroleum Jelly;White Petrolatum;Vaseline;Petrolato;Petroleum|petroleum|emollient|mineral_oil|73
`;
