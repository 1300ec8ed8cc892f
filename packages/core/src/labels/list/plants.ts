// Latin name | other names, the everyday one first
// Each name stands for the plant in all of its ingredients: "Shea Butter", "Butyrospermum Parkii (Shea) Oil".
export default `
Acacia Concinna|shikakai
Acacia Senegal|acacia
Acer Saccharum|sugar maple
Achillea Millefolium|yarrow
Actinidia Chinensis|kiwi
Adansonia Digitata|baobab
Aesculus Hippocastanum|horse chestnut
Agave Americana|agave
Agave Tequilana|blue agave;agave
Aleurites Moluccanus|kukui;kukui nut;Aleurites Moluccana
Allium Cepa|onion
Allium Sativum|garlic
Aloe Barbadensis|aloe;aloe vera;Aloe Barbadensis Miller
Althaea Officinalis|marshmallow;Althea Officinalis
Amaranthus Caudatus|amaranth
Ananas Sativus|pineapple;Ananas Comosus
Angelica Archangelica|angelica
Aniba Rosaeodora|rosewood
Anthemis Nobilis|Roman chamomile;chamomile
Apium Graveolens|celery
Arachis Hypogaea|peanut
Arctium Lappa|burdock
Arctium Majus|burdock
Argania Spinosa|argan;Moroccan argan
Arnica Montana|arnica
Ascophyllum Nodosum|knotted wrack;seaweed
Aspalathus Linearis|rooibos
Astrocaryum Murumuru|murumuru
Astrocaryum Tucuma|tucuma
Astrocaryum Vulgare|tucuma
Avena Sativa|oat;oats
Azadirachta Indica|neem
Bacopa Monnieri|brahmi
Bambusa Arundinacea|bamboo
Bambusa Vulgaris|bamboo
Bellis Perennis|daisy
Bertholletia Excelsa|Brazil nut
Beta Vulgaris|beet
Betula Alba|birch
Bixa Orellana|annatto
Borago Officinalis|borage
Boswellia Carterii|frankincense;olibanum
Boswellia Serrata|frankincense
Brassica Campestris|rapeseed
Brassica Oleracea Acephala|kale
Brassica Oleracea Capitata|cabbage
Brassica Oleracea Italica|broccoli
Butyrospermum Parkii|shea;karite;Vitellaria Paradoxa
Caesalpinia Spinosa|tara
Calendula Officinalis|calendula;marigold
Calophyllum Inophyllum|tamanu
Camelina Sativa|camelina
Camellia Japonica|tsubaki;camellia
Camellia Oleifera|camellia;green tea
Camellia Sinensis|green tea;white tea;tea;black tea;matcha
Cananga Odorata|ylang ylang
Cannabis Sativa|hemp
Capsicum Annuum|chili pepper
Capsicum Frutescens|cayenne
Carapa Guaianensis|andiroba
Carica Papaya|papaya
Carthamus Tinctorius|safflower
Carum Petroselinum|parsley
Caryocar Brasiliense|pequi
Caryodendron Orinocense|cacay
Cedrus Atlantica|cedarwood
Cedrus Deodara|cedarwood
Centaurea Cyanus|cornflower
Centella Asiatica|gotu kola
Ceratonia Siliqua|carob
Cereus Grandiflorus|cactus
Chamomilla Recutita|chamomile;matricaria;Matricaria Chamomilla;Matricaria Recutita
Chenopodium Quinoa|quinoa
Chlorella Vulgaris|chlorella
Chondrus Crispus|Irish moss;carrageenan;sea moss
Chrysanthemum Parthenium|feverfew
Cicer Arietinum|chickpea
Cichorium Intybus|chicory
Cinnamomum Camphora|camphor
Cinnamomum Cassia|cassia;cinnamon
Cinnamomum Zeylanicum|cinnamon
Citrullus Lanatus|watermelon;Kalahari melon
Citrus Aurantifolia|lime
Citrus Aurantium Amara|bitter orange
Citrus Aurantium Bergamia|bergamot
Citrus Aurantium Dulcis|orange;sweet orange
Citrus Bergamia|bergamot
Citrus Grandis|pomelo;grapefruit
Citrus Junos|yuzu
Citrus Limon|lemon;Citrus Limonum
Citrus Medica Limonum|lemon
Citrus Nobilis|mandarin;mandarin orange
Citrus Paradisi|grapefruit
Citrus Reticulata|tangerine
Citrus Sinensis|orange
Citrus Tangerina|tangerine
Cocos Nucifera|coconut;coco;Coco Nucifera
Coffea Arabica|coffee
Commiphora Myrrha|myrrh
Copaifera Officinalis|copaiba;balsam copaiba
Copernicia Cerifera|carnauba
Coriandrum Sativum|coriander
Corylus Avellana|hazelnut;hazel
Crambe Abyssinica|Abyssinian
Crocus Sativus|saffron
Cucumis Melo|melon
Cucumis Sativus|cucumber
Cucurbita Pepo|pumpkin
Cupressus Sempervirens|cypress
Curcuma Longa|turmeric
Cyamopsis Tetragonoloba|guar
Cymbopogon Citratus|lemongrass
Cymbopogon Flexuosus|lemongrass
Cymbopogon Martini|palmarosa
Cymbopogon Nardus|citronella
Cymbopogon Schoenanthus|lemongrass
Cynara Scolymus|artichoke
Cyperus Esculentus|tiger nut
Daucus Carota Sativa|carrot;Daucus Carota
Dioscorea Villosa|wild yam
Echinacea Purpurea|echinacea;coneflower
Eclipta Prostrata|bhringraj;false daisy;Eclipta Alba
Elaeis Guineensis|palm
Elaeis Oleifera|batana
Elettaria Cardamomum|cardamom
Emblica Officinalis|amla
Epilobium Angustifolium|willowherb
Equisetum Arvense|horsetail;horsetail grass
Equisetum Hyemale|horsetail;Equisetum Hiemale
Eruca Sativa|arugula
Eucalyptus Globulus|eucalyptus
Eugenia Caryophyllus|clove;Syzygium Aromaticum
Euphorbia Cerifera|candelilla
Euterpe Oleracea|acai
Evernia Prunastri|oakmoss
Ficus Carica|fig
Foeniculum Vulgare|fennel
Fragaria Ananassa|strawberry
Fragaria Vesca|strawberry
Fucus Vesiculosus|bladderwrack
Furcellaria Lumbricalis|red algae
Ganoderma Lucidum|reishi;mushroom
Garcinia Indica|kokum
Garcinia Mangostana|mangosteen
Gardenia Florida|gardenia
Gardenia Taitensis|tiare;monoi;Gardenia Tahitensis
Gaultheria Procumbens|wintergreen
Gentiana Lutea|gentian
Ginkgo Biloba|ginkgo
Glycine Max|soybean;soy
Glycine Soja|soybean;soy
Glycyrrhiza Glabra|licorice
Gossypium Herbaceum|cotton
Hamamelis Virginiana|witch hazel
Hedera Helix|ivy
Hedychium Coronarium|white ginger;awapuhi
Helianthus Annuus|sunflower;Helianthus Annus
Hibiscus Esculentus|okra;Abelmoschus Esculentus
Hibiscus Rosa-Sinensis|hibiscus
Hibiscus Sabdariffa|hibiscus
Hippophae Rhamnoides|sea buckthorn
Hordeum Distichon|barley
Hordeum Vulgare|barley
Humulus Lupulus|hops
Hydrastis Canadensis|goldenseal
Hylocereus Undatus|dragon fruit
Hypericum Perforatum|St John’s wort
Ilex Paraguariensis|yerba mate
Illicium Verum|star anise;anise
Indigofera Tinctoria|indigo
Iris Florentina|orris
Jasminum Grandiflorum|jasmine
Jasminum Officinale|jasmine
Jasminum Sambac|jasmine
Juglans Nigra|black walnut
Juglans Regia|walnut
Juniperus Communis|juniper
Juniperus Virginiana|cedarwood
Laminaria Digitata|kelp
Laminaria Japonica|kombu;seaweed
Laminaria Saccharina|sugar kelp
Lamium Album|white nettle
Larix Europaea|larch
Laurus Nobilis|bay laurel;laurel
Lavandula Angustifolia|lavender;Lavandula Officinalis
Lavandula Hybrida|lavandin
Lawsonia Inermis|henna
Lens Esculenta|lentil
Lentinus Edodes|shiitake
Leontopodium Alpinum|edelweiss
Lepidium Meyenii|maca
Lilium Candidum|white lily
Limnanthes Alba|meadowfoam
Linum Usitatissimum|flaxseed;linseed;flax
Lippia Citriodora|lemon verbena
Litchi Chinensis|lychee
Lonicera Caprifolium|honeysuckle
Lonicera Japonica|honeysuckle;Japanese honeysuckle
Lupinus Albus|lupine
Lycium Barbarum|goji;goji berry
Macadamia Integrifolia|macadamia
Macadamia Ternifolia|macadamia;macadamia nut;Queensland nut
Macrocystis Pyrifera|kelp;sea kelp
Magnolia Officinalis|magnolia
Malpighia Glabra|acerola
Malpighia Punicifolia|acerola
Malus Domestica|apple
Malva Sylvestris|mallow
Mangifera Indica|mango
Manihot Esculenta|cassava
Maranta Arundinacea|arrowroot
Mauritia Flexuosa|buriti;morete
Medicago Sativa|alfalfa
Melaleuca Alternifolia|tea tree
Melia Azadirachta|neem
Melissa Officinalis|lemon balm;balm mint;melissa
Mentha Arvensis|wild mint;mint
Mentha Piperita|peppermint
Mentha Spicata|spearmint
Mentha Viridis|spearmint
Morinda Citrifolia|noni
Moringa Oleifera|moringa;Moringa Pterygosperma
Morus Alba|mulberry
Musa Paradisiaca|banana
Musa Sapientum|banana
Myrica Cerifera|bayberry
Myristica Fragrans|nutmeg
Myrtus Communis|myrtle
Nasturtium Officinale|watercress
Nelumbo Nucifera|lotus
Nephelium Lappaceum|rambutan
Nigella Sativa|black seed;black cumin
Ocimum Basilicum|basil
Ocimum Sanctum|tulsi;holy basil
Oenocarpus Bataua|pataua;ungurahua;rahua
Oenothera Biennis|evening primrose
Olea Europaea|olive;Olea Europea
Opuntia Ficus-Indica|prickly pear;cactus
Opuntia Tuna|prickly pear
Orbignya Oleifera|babassu
Orbignya Speciosa|babassu
Origanum Majorana|marjoram
Origanum Vulgare|oregano
Oryza Sativa|rice
Paeonia Albiflora|peony
Paeonia Lactiflora|peony
Paeonia Suffruticosa|tree peony
Palmaria Palmata|dulse
Panax Ginseng|ginseng
Panicum Miliaceum|millet
Passiflora Edulis|passion fruit;maracuja;passionflower
Passiflora Incarnata|passionflower;passion fruit;maracuja
Paullinia Cupana|guarana
Pelargonium Graveolens|geranium;rose geranium
Pentaclethra Macroloba|pracaxi
Perilla Ocymoides|perilla
Persea Gratissima|avocado;Persea Americana
Phoenix Dactylifera|date
Phyllanthus Emblica|amla
Pimpinella Anisum|anise
Pinus Sylvestris|pine
Piper Nigrum|black pepper;pepper
Pistacia Vera|pistachio
Pisum Sativum|pea
Plukenetia Volubilis|sacha inchi
Pogostemon Cablin|patchouli
Polygonum Multiflorum|fo-ti;he shou wu
Polymnia Sonchifolia|yacon
Polyporus Umbellatus|zhu ling;mushroom
Pongamia Glabra|karanja
Portulaca Oleracea|purslane
Prunus Amygdalus Dulcis|sweet almond;almond;Prunus Dulcis
Prunus Armeniaca|apricot
Prunus Avium|sweet cherry
Prunus Cerasus|cherry;bitter cherry
Prunus Domestica|plum
Prunus Persica|peach
Prunus Serotina|wild cherry
Psidium Guajava|guava
Psoralea Corylifolia|bakuchi
Punica Granatum|pomegranate
Pyrus Communis|pear
Pyrus Cydonia|quince
Pyrus Malus|apple
Quillaja Saponaria|soapbark
Raphanus Sativus|radish
Rhodiola Rosea|rhodiola
Ribes Nigrum|black currant
Ricinus Communis|castor;black castor;Jamaican black castor
Rosa Canina|rosehip;dog rose
Rosa Centifolia|rose
Rosa Damascena|rose;damask rose
Rosa Gallica|French rose
Rosa Moschata|musk rose;rosehip
Rosa Rubiginosa|rosehip
Rosmarinus Officinalis|rosemary;Salvia Rosmarinus
Rubus Chamaemorus|cloudberry
Rubus Fruticosus|blackberry
Rubus Idaeus|raspberry
Saccharum Officinarum|sugar cane
Salix Alba|willow;white willow
Salix Nigra|willow
Salvia Hispanica|chia
Salvia Officinalis|sage
Salvia Sclarea|clary sage;clary
Sambucus Nigra|elder;elderberry
Santalum Album|sandalwood
Sapindus Mukorossi|soapberry;reetha
Saponaria Officinalis|soapwort
Schinziophyton Rautanenii|mongongo;manketti
Sclerocarya Birrea|marula
Scutellaria Baicalensis|skullcap
Selaginella Lepidophylla|resurrection plant;resurrection flower
Serenoa Serrulata|saw palmetto;Serenoa Repens
Sesamum Indicum|sesame
Shorea Robusta|sal
Shorea Stenoptera|illipe
Silybum Marianum|milk thistle
Simmondsia Chinensis|jojoba;Buxus Chinensis
Solanum Lycopersicum|tomato
Solanum Melongena|eggplant
Solanum Tuberosum|potato
Spinacia Oleracea|spinach
Spiraea Ulmaria|meadowsweet
Spirulina Maxima|spirulina
Spirulina Platensis|spirulina;Arthrospira Platensis
Stevia Rebaudiana|stevia
Styrax Benzoin|benzoin
Symphytum Officinale|comfrey
Tamarindus Indica|tamarind
Tanacetum Annuum|blue tansy
Taraxacum Officinale|dandelion
Terminalia Ferdinandiana|Kakadu plum
Theobroma Cacao|cocoa;cacao
Theobroma Grandiflorum|cupuaçu
Thymus Vulgaris|thyme
Tilia Cordata|linden
Tilia Tomentosa|silver linden
Tremella Fuciformis|snow mushroom;mushroom
Trichilia Emetica|mafura
Trifolium Pratense|red clover;clover
Trigonella Foenum-Graecum|fenugreek
Triticum Aestivum|wheat
Triticum Vulgare|wheat
Tropaeolum Majus|nasturtium;Indian cress
Tussilago Farfara|coltsfoot
Ulmus Fulva|slippery elm;Ulmus Rubra
Undaria Pinnatifida|wakame
Urtica Dioica|nettle;stinging nettle
Vaccinium Angustifolium|blueberry
Vaccinium Macrocarpon|cranberry
Vaccinium Myrtillus|bilberry;blueberry
Vanilla Planifolia|vanilla
Vanilla Tahitensis|vanilla
Vetiveria Zizanoides|vetiver
Vigna Radiata|mung bean
Viola Odorata|violet
Vitis Vinifera|grape
Withania Somnifera|ashwagandha
Ximenia Americana|ximenia
Yucca Schidigera|yucca
Zea Mays|corn
Zingiber Officinale|ginger
`;
