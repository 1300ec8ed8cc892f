// id | INCI name | everyday name | aliases | role | tags | families | hair labels in 10,000
export default `
abies-balsamea-resin|Abies Balsamea Resin|||plant_extract|||6
abies-pectinata-leaf-extract|Abies Pectinata Leaf Extract|||plant_extract|||3
acacia-arabica-stem-bark-extract|Acacia Arabica Stem Bark Extract|||plant_extract|||1
acacia-concinna-fruit-extract|Acacia Concinna Fruit Extract|Shikakai fruit extract||plant_extract|||17
acacia-concinna-fruit-powder|Acacia Concinna Fruit Powder|Shikakai fruit powder||plant_extract|||8
acacia-decurrens-extract|Acacia Decurrens Extract|||plant_extract|||3
acacia-decurrens-flower-extract|Acacia Decurrens Flower Extract|||plant_extract|||6
acacia-farnesiana-flower-extract|Acacia Farnesiana Flower Extract|||plant_extract|||6
acacia-saligna-leaf-extract|Acacia Saligna Leaf Extract|||plant_extract|||3
acacia-senegal-gum-extract|Acacia Senegal Gum Extract|||plant_extract|||6
acacia-seyal-gum-extract|Acacia Seyal Gum Extract|||plant_extract|||11
acanthopanax-senticosus-root-extract|Acanthopanax Senticosus Root Extract|||plant_extract|||14
acanthus-mollis-leaf-extract|Acanthus Mollis Leaf Extract|||plant_extract|||3
acer-rubrum-extract|Acer Rubrum Extract|||plant_extract|||1
acer-saccharum-extract|Acer Saccharum Extract|Sugar maple extract||plant_extract|||25
achillea-asiatica-flower-leaf-stem-extract|Achillea Asiatica Flower/Leaf/Stem Extract|||plant_extract|||1
achillea-millefolium-extract|Achillea Millefolium Extract|Yarrow extract||plant_extract|||45
achillea-millefolium-flower-extract|Achillea Millefolium Flower Extract|Yarrow flower extract||plant_extract|||3
acmella-oleracea-extract|Acmella Oleracea Extract|||plant_extract|||1
acorus-calamus-root-extract|Acorus Calamus Root Extract|||plant_extract|||6
actinidia-chinensis-fruit-extract|Actinidia Chinensis Fruit Extract|Kiwi fruit extract||plant_extract|||31
actinidia-chinensis-fruit-juice|Actinidia Chinensis Fruit Juice|Kiwi fruit juice||plant_extract|||6
actinidia-chinensis-seed|Actinidia Chinensis Seed|Kiwi seed||plant_extract|||1
actinidia-chinensis-seed-extract|Actinidia Chinensis Seed Extract|Kiwi seed extract||plant_extract|||1
actinidia-deliciosa-fruit-extract|Actinidia Deliciosa Fruit Extract|||plant_extract|||6
adansonia-digitata-fruit-extract|Adansonia Digitata Fruit Extract|Baobab fruit extract||plant_extract|||8
adansonia-digitata-seed-extract|Adansonia Digitata Seed Extract|Baobab seed extract||plant_extract|||11
adenium-obesum-leaf-cell-extract|Adenium Obesum Leaf Cell Extract|||plant_extract|||1
adiantum-capillus-veneris-leaf-extract|Adiantum Capillus Veneris Leaf Extract|||plant_extract|||3
aegle-marmelos-root-extract|Aegle Marmelos Root Extract|||plant_extract|||11
aesculus-hippocastanum-bark-extract|Aesculus Hippocastanum Bark Extract|Horse chestnut bark extract||plant_extract|||1
aesculus-hippocastanum-extract|Aesculus Hippocastanum Extract|Horse chestnut extract||plant_extract|||1
aesculus-hippocastanum-seed-extract|Aesculus Hippocastanum Seed Extract|Horse chestnut seed extract||plant_extract|||14
aframomum-melegueta-seed-extract|Aframomum Melegueta Seed Extract|||plant_extract|||3
agave-americana-leaf-extract|Agave Americana Leaf Extract|Agave leaf extract||plant_extract|||6
agave-americana-stem-extract|Agave Americana Stem Extract|Agave stem extract||plant_extract|||3
agave-rigida-extract|Agave Rigida Extract|||plant_extract|||3
agave-tequilana-leaf-extract|Agave Tequilana Leaf Extract|Blue agave leaf extract||plant_extract|||37
agave-tequilana-stem-extract|Agave Tequilana Stem Extract||Agave Nectar;Agave Nectar Extract|plant_extract|||1
agrostis-stolonifera-extract|Agrostis Stolonifera Extract|||plant_extract|||1
ahnfeltiopsis-concinna-extract|Ahnfeltiopsis Concinna Extract|||plant_extract|||8
ajuga-reptans-leaf-extract|Ajuga Reptans Leaf Extract|||plant_extract|||1
akebia-quinata-stem-extract|Akebia Quinata Stem Extract|||plant_extract|||1
alaria-esculenta-extract|Alaria Esculenta Extract|||plant_extract|||28
albizia-julibrissin-bark-extract|Albizia Julibrissin Bark Extract|||plant_extract|||1
alchemilla-vulgaris-extract|Alchemilla Vulgaris Extract|||plant_extract|||11
aleurites-moluccanus-seed-extract|Aleurites Moluccanus Seed Extract|Kukui seed extract||plant_extract|||8
algae-extract|Algae Extract|||plant_extract|||71
alisma-plantago-aquatica-extract|Alisma Plantago-Aquatica Extract|||plant_extract|||3
alkanna-tinctoria-root-extract|Alkanna Tinctoria Root Extract|||plant_extract|||1
allium-cepa-bulb-extract|Allium Cepa Bulb Extract|Onion bulb extract||plant_extract|||6
allium-sativum-bulb-extract|Allium Sativum Bulb Extract|Garlic bulb extract||plant_extract|||1
alpinia-galanga-leaf-extract|Alpinia Galanga Leaf Extract|||plant_extract|||1
alpinia-officinarum-root-extract|Alpinia Officinarum Root Extract|||plant_extract|||3
alternanthera-sessilis-extract|Alternanthera Sessilis Extract|||plant_extract|||3
althaea-officinalis-flower-extract|Althaea Officinalis Flower Extract|Marshmallow flower extract||plant_extract|||3
althaea-officinalis-leaf-extract|Althaea Officinalis Leaf Extract|Marshmallow leaf extract||plant_extract|||1
althaea-officinalis-leaf-root-extract|Althaea Officinalis Leaf/Root Extract|Marshmallow extract||plant_extract|||6
althaea-officinalis-root|Althaea Officinalis Root|||plant_extract|||3
althaea-officinalis-root-extract|Althaea Officinalis Root Extract|Marshmallow root extract|Marshmallow Root|plant_extract|||90
althaea-rosea-flower-extract|Althaea Rosea Flower Extract|||plant_extract|||3
althaea-rosea-root-extract|Althaea Rosea Root Extract|||plant_extract|||1
amaranthus-caudatus-seed-extract|Amaranthus Caudatus Seed Extract|Amaranth seed extract||plant_extract|||85
amaranthus-hypochondriacus-leaf-extract|Amaranthus Hypochondriacus Leaf Extract|||plant_extract|||3
amorphophallus-konjac-root-extract|Amorphophallus Konjac Root Extract|||plant_extract|||1
amorphophallus-konjac-root-powder|Amorphophallus Konjac Root Powder|||plant_extract|||1
anacyclus-pyrethrum-root-extract|Anacyclus Pyrethrum Root Extract|||plant_extract|||1
anadenanthera-colubrina-bark-extract|Anadenanthera Colubrina Bark Extract|||plant_extract|||1
ananas-sativus-fruit-extract|Ananas Sativus Fruit Extract|Pineapple fruit extract||plant_extract|||51
ananas-sativus-fruit-juice|Ananas Sativus Fruit Juice|Pineapple fruit juice||plant_extract|||1
anastatica-hierochuntica-extract|Anastatica Hierochuntica Extract|||plant_extract|||6
anchusa-arvensis-extract|Anchusa Arvensis Extract|||plant_extract|||1
andrographis-paniculata-leaf-extract|Andrographis Paniculata Leaf Extract|||plant_extract|||1
anemarrhena-asphodeloides-root-extract|Anemarrhena Asphodeloides Root Extract|||plant_extract|||3
angelica-acutiloba-root-extract|Angelica Acutiloba Root Extract|||plant_extract|||1
angelica-archangelica-extract|Angelica Archangelica Extract|||plant_extract|||1
angelica-archangelica-root-extract|Angelica Archangelica Root Extract|||plant_extract|||3
angelica-archangelica-root-water|Angelica Archangelica Root Water|||plant_extract|||1
angelica-dahurica-root-extract|Angelica Dahurica Root Extract|||plant_extract|||1
angelica-gigas-root-extract|Angelica Gigas Root Extract|||plant_extract|||3
angelica-keiskei-leaf-stem-extract|Angelica Keiskei Leaf/Stem Extract|||plant_extract|||11
aniba-rosaeodora-wood-extract|Aniba Rosaeodora Wood Extract|Rosewood extract||plant_extract|||1
anigozanthos-flavidus-extract|Anigozanthos Flavidus Extract|||plant_extract|||1
anthemis-nobilis-flower-extract|Anthemis Nobilis Flower Extract|Roman chamomile flower extract||plant_extract|||48
anthemis-nobilis-flower-water|Anthemis Nobilis Flower Water|Roman chamomile flower water||plant_extract|||20
anthyllis-vulneraria-extract|Anthyllis Vulneraria Extract|||plant_extract|||1
aphanizomenon-flos-aquae-extract|Aphanizomenon Flos-Aquae Extract||Blue Green Algae|plant_extract|||8
aphloia-theiformis-leaf-extract|Aphloia Theiformis Leaf Extract|||plant_extract|||1
apium-graveolens-seed-extract|Apium Graveolens Seed Extract|Celery seed extract||plant_extract|||25
aquaphilus-dolomiae-extract|Aquaphilus Dolomiae Extract|||plant_extract|||1
arabidopsis-thaliana-extract|Arabidopsis Thaliana Extract|||plant_extract|||3
araucaria-angustifolia-seed-extract|Araucaria Angustifolia Seed Extract|||plant_extract|||1
arctium-lappa-fruit-extract|Arctium Lappa Fruit Extract|Burdock fruit extract||plant_extract|||1
arctium-lappa-root-extract|Arctium Lappa Root Extract|Burdock root extract||plant_extract|||54
arctium-lappa-root-powder|Arctium Lappa Root Powder|Burdock root powder||plant_extract|||1
arctium-majus-root-extract|Arctium Majus Root Extract|||plant_extract|||14
arctostaphylos-uva-ursi-leaf-extract|Arctostaphylos Uva Ursi Leaf Extract|||plant_extract|||6
ardisia-crispa-extract|Ardisia Crispa Extract|||plant_extract|||1
argania-spinosa-callus-culture-extract|Argania Spinosa Callus Culture Extract|||plant_extract|||8
argania-spinosa-extract|Argania Spinosa Extract|Argan extract||plant_extract|||1
argania-spinosa-kernel-extract|Argania Spinosa Kernel Extract|Argan kernel extract||plant_extract|||3
argania-spinosa-leaf-extract|Argania Spinosa Leaf Extract|Argan leaf extract||plant_extract|||3
aristotelia-chilensis-fruit-extract|Aristotelia Chilensis Fruit Extract|||plant_extract|||1
arnica-chamissonis-flower-extract|Arnica Chamissonis Flower Extract|||plant_extract|||1
arnica-montana-extract|Arnica Montana Extract|Arnica extract||plant_extract|||1
arnica-montana-flower-extract|Arnica Montana Flower Extract|Arnica flower extract||plant_extract|||25
artemisia-absinthium-extract|Artemisia Absinthium Extract|||plant_extract|||1
artemisia-annua-extract|Artemisia Annua Extract|||plant_extract|||11
artemisia-capillaris-flower-extract|Artemisia Capillaris Flower Extract|||plant_extract|||1
artemisia-montana-leaf-extract|Artemisia Montana Leaf Extract|||plant_extract|||1
artemisia-princeps-leaf-extract|Artemisia Princeps Leaf Extract|||plant_extract|||1
artemisia-princeps-leaf-powder|Artemisia Princeps Leaf Powder|||plant_extract|||1
artemisia-umbelliformis-flower-extract|Artemisia Umbelliformis Flower Extract|||plant_extract|||11
artemisia-vulgaris-extract|Artemisia Vulgaris Extract|||plant_extract|||3
arthrospira-platensis-extract|Arthrospira Platensis Extract|||plant_extract|||1
artocarpus-heterophyllus-fruit-extract|Artocarpus Heterophyllus Fruit Extract|||plant_extract|||6
asarum-sieboldii-root-extract|Asarum Sieboldii Root Extract|||plant_extract|||1
ascophyllum-nodosum-extract|Ascophyllum Nodosum Extract|Knotted wrack extract||plant_extract|||62
ascophyllum-nodosum-powder|Ascophyllum Nodosum Powder|Knotted wrack powder||plant_extract|||1
aspalathus-linearis-extract|Aspalathus Linearis Extract|Rooibos extract||plant_extract|||1
aspalathus-linearis-leaf-extract|Aspalathus Linearis Leaf Extract|Rooibos leaf extract||plant_extract|||28
asparagopsis-armata-extract|Asparagopsis Armata Extract|||plant_extract|||1
astragalus-gummifer-root-extract|Astragalus Gummifer Root Extract|||plant_extract|||3
avena-sativa-bran|Avena Sativa Bran|Oat bran||plant_extract|||1
avena-sativa-bran-extract|Avena Sativa Bran Extract|Oat bran extract||plant_extract|||6
avena-sativa-extract|Avena Sativa Extract|Oat extract||plant_extract|||6
avena-sativa-kernel-extract|Avena Sativa Kernel Extract|Oat kernel extract||plant_extract|||82
avena-sativa-kernel-flour|Avena Sativa Kernel Flour|Oat kernel flour||plant_extract|||8
avena-sativa-leaf-extract|Avena Sativa Leaf Extract|Oat leaf extract||plant_extract|||1
avena-sativa-leaf-stem-extract|Avena Sativa Leaf/Stem Extract|||plant_extract|||1
avena-sativa-meal-extract|Avena Sativa Meal Extract|Oat meal extract||plant_extract|||3
avena-sativa-straw-extract|Avena Sativa Straw Extract|||plant_extract|||23
avena-strigosa-seed-extract|Avena Strigosa Seed Extract|||plant_extract|||14
averrhoa-carambola-fruit-extract|Averrhoa Carambola Fruit Extract|||plant_extract|||3
azadirachta-indica-bark-extract|Azadirachta Indica Bark Extract|||plant_extract|||1
azadirachta-indica-leaf-extract|Azadirachta Indica Leaf Extract|||plant_extract|||14
azadirachta-indica-leaf-powder|Azadirachta Indica Leaf Powder|Neem leaf powder||plant_extract|||6
baccharis-genistelloides-extract|Baccharis Genistelloides Extract|||plant_extract|||1
backhousia-anisata-leaf-extract|Backhousia Anisata Leaf Extract|||plant_extract|||6
backhousia-citriodora-leaf-extract|Backhousia Citriodora Leaf Extract|||plant_extract|||1
bacopa-monnieri-extract|Bacopa Monnieri Extract|Brahmi extract||plant_extract|||11
bactris-gasipaes-fruit-juice|Bactris Gasipaes Fruit Juice|||plant_extract|||3
balanites-aegyptiaca-seed-extract|Balanites Aegyptiaca Seed Extract|||plant_extract|||3
bambusa-arundinacea-juice|Bambusa Arundinacea Juice|Bamboo juice||plant_extract|||3
bambusa-arundinacea-leaf-extract|Bambusa Arundinacea Leaf Extract|Bamboo leaf extract||plant_extract|||14
bambusa-arundinacea-stem-extract|Bambusa Arundinacea Stem Extract|Bamboo stem extract||plant_extract|||28
bambusa-arundinacea-stem-powder|Bambusa Arundinacea Stem Powder|Bamboo stem powder||plant_extract|||2
bambusa-vulgaris-extract|Bambusa Vulgaris Extract|Bamboo extract||plant_extract|||39
bambusa-vulgaris-leaf-extract|Bambusa Vulgaris Leaf Extract|||plant_extract|||3
bambusa-vulgaris-leaf-stem-extract|Bambusa Vulgaris Leaf/Stem Extract|||plant_extract|||14
bambusa-vulgaris-sap-extract|Bambusa Vulgaris Sap Extract|||plant_extract|||17
bambusa-vulgaris-shoot-extract|Bambusa Vulgaris Shoot Extract|Bamboo shoot extract||plant_extract|||20
bambusa-vulgaris-stem-extract|Bambusa Vulgaris Stem Extract|||plant_extract|||1
bambusa-vulgaris-water|Bambusa Vulgaris Water|Bamboo water||plant_extract|||1
baptisia-tinctoria-root-extract|Baptisia Tinctoria Root Extract|||plant_extract|||1
barleria-prionitis-extract|Barleria Prionitis Extract|||plant_extract|||1
bellis-perennis-flower-extract|Bellis Perennis Flower Extract|Daisy flower extract||plant_extract|||1
benincasa-cerifera-seed-extract|Benincasa Cerifera Seed Extract|||plant_extract|||1
berberis-aquifolium-extract|Berberis Aquifolium Extract|||plant_extract|||3
berberis-vulgaris-bark-extract|Berberis Vulgaris Bark Extract|||plant_extract|||1
berberis-vulgaris-rhizome-root-powder|Berberis Vulgaris Rhizome/Root Powder|||plant_extract|||1
bergenia-crassifolia-leaf-extract|Bergenia Crassifolia Leaf Extract|||plant_extract|||1
bertholletia-excelsa-seed-extract|Bertholletia Excelsa Seed Extract|Brazil nut seed extract||plant_extract|||6
bertholletia-excelsa-seed-powder|Bertholletia Excelsa Seed Powder|Brazil nut seed powder||plant_extract|||3
beta-vulgaris-extract|Beta Vulgaris Extract|Beet extract||plant_extract|||1
beta-vulgaris-root-extract|Beta Vulgaris Root Extract|Beet root extract||plant_extract|||31
betula-alba-bark-extract|Betula Alba Bark Extract|Birch bark extract||plant_extract|||6
betula-alba-juice|Betula Alba Juice|Birch juice||plant_extract|||3
betula-alba-leaf-extract|Betula Alba Leaf Extract|Birch leaf extract||plant_extract|||25
betula-platyphylla-japonica-juice|Betula Platyphylla Japonica Juice|||plant_extract|||1
bidens-pilosa-extract|Bidens Pilosa Extract|||plant_extract|||1
bixa-orellana-seed|Bixa Orellana Seed|Annatto seed||plant_extract|||3
bixa-orellana-seed-extract|Bixa Orellana Seed Extract|Annatto seed extract||plant_extract|||6
boerhavia-diffusa-root-extract|Boerhavia Diffusa Root Extract|||plant_extract|||1
bombax-malabaricum-flower-extract|Bombax Malabaricum Flower Extract|||plant_extract|||1
boswellia-serrata-extract|Boswellia Serrata Extract|Frankincense extract||plant_extract|||3
boswellia-serrata-resin-extract|Boswellia Serrata Resin Extract|||plant_extract|||1
brassica-alba-seed-extract|Brassica Alba Seed Extract|||plant_extract|||3
brassica-napus-extract|Brassica Napus Extract|||plant_extract|||1
brassica-oleracea-acephala-leaf-extract|Brassica Oleracea Acephala Leaf Extract|Kale leaf extract||plant_extract|||28
brassica-oleracea-capitata-leaf-extract|Brassica Oleracea Capitata Leaf Extract|Cabbage leaf extract||plant_extract|||1
brassica-oleracea-italica-extract|Brassica Oleracea Italica Extract|Broccoli extract||plant_extract|||11
brassica-oleracea-italica-sprout-extract|Brassica Oleracea Italica Sprout Extract|Broccoli sprout extract||plant_extract|||6
brassica-rapa-root-extract|Brassica Rapa Root Extract|||plant_extract|||6
buddleja-davidii-extract|Buddleja Davidii Extract|||plant_extract|||1
buddleja-davidii-leaf-extract|Buddleja Davidii Leaf Extract|||plant_extract|||1
buddleja-davidii-meristem-cell-culture|Buddleja Davidii Meristem Cell Culture|||plant_extract|||3
bupleurum-falcatum-root-extract|Bupleurum Falcatum Root Extract|||plant_extract|||1
butyrospermum-parkii-butter-extract|Butyrospermum Parkii Butter Extract|||plant_extract||shea|34
butyrospermum-parkii-nut-extract|Butyrospermum Parkii Nut Extract|Shea nut extract||plant_extract||shea|1
butyrospermum-parkii-seedcake-extract|Butyrospermum Parkii Seedcake Extract|Shea seedcake extract||plant_extract||shea|1
buxus-sempervirens-leaf-extract|Buxus Sempervirens Leaf Extract|||plant_extract|||3
caesalpinia-spinosa-fruit-extract|Caesalpinia Spinosa Fruit Extract|Tara fruit extract||plant_extract|||28
caesalpinia-spinosa-fruit-pod-extract|Caesalpinia Spinosa Fruit Pod Extract|||plant_extract|||6
calanthe-discolor-extract|Calanthe Discolor Extract|||plant_extract|||1
calendula-officinalis-extract|Calendula Officinalis Extract|Calendula extract||plant_extract|||3
calendula-officinalis-flower|Calendula Officinalis Flower|Calendula flower||plant_extract|||6
calendula-officinalis-flower-extract|Calendula Officinalis Flower Extract|Calendula flower extract||plant_extract|||160
calendula-officinalis-flower-water|Calendula Officinalis Flower Water|Calendula flower water||plant_extract|||1
callicarpa-japonica-fruit-extract|Callicarpa Japonica Fruit Extract|||plant_extract|||1
calluna-vulgaris-extract|Calluna Vulgaris Extract|||plant_extract|||3
calluna-vulgaris-flower-extract|Calluna Vulgaris Flower Extract|||plant_extract|||1
calophyllum-inophyllum-shell-powder|Calophyllum Inophyllum Shell Powder|Tamanu shell powder||plant_extract|||1
camellia-japonica-flower-extract|Camellia Japonica Flower Extract|Tsubaki flower extract||plant_extract|||11
camellia-japonica-leaf-extract|Camellia Japonica Leaf Extract|Tsubaki leaf extract||plant_extract|||1
camellia-oleifera-leaf-extract|Camellia Oleifera Leaf Extract|Camellia leaf extract||plant_extract|||17
camellia-sinensis-extract|Camellia Sinensis Extract|Green tea extract||plant_extract|||20
camellia-sinensis-leaf|Camellia Sinensis Leaf|Green tea leaf||plant_extract|||3
camellia-sinensis-leaf-extract|Camellia Sinensis Leaf Extract|Green tea leaf extract||plant_extract|||510
camellia-sinensis-leaf-powder|Camellia Sinensis Leaf Powder|Green tea leaf powder||plant_extract|||3
camellia-sinensis-leaf-stalk-extract|Camellia Sinensis Leaf/Stalk Extract|||plant_extract|||1
camellia-sinensis-leaf-water|Camellia Sinensis Leaf Water|Green tea leaf water||plant_extract|||1
camellia-sinensis-root-extract|Camellia Sinensis Root Extract|Green tea root extract||plant_extract|||1
cananga-odorata-flower-extract|Cananga Odorata Flower Extract|Ylang ylang flower extract||plant_extract|||3
cananga-odorata-flower-powder|Cananga Odorata Flower Powder|Ylang ylang flower powder||plant_extract|||1
cananga-odorata-oil-extract|Cananga Odorata Oil/Extract|||plant_extract|||1
canarium-luzonicum-gum-extract|Canarium Luzonicum Gum Extract|||plant_extract|||1
cannabis-sativa-extract|Cannabis Sativa Extract|Hemp extract||plant_extract|||1
cannabis-sativa-flower-leaf-stem-extract|Cannabis Sativa Flower/Leaf/Stem Extract|||plant_extract|||1
cannabis-sativa-seed-extract|Cannabis Sativa Seed Extract|Hemp seed extract||plant_extract|||3
capparis-spinosa-fruit-extract|Capparis Spinosa Fruit Extract|||plant_extract|||1
capsicum-annuum-extract|Capsicum Annuum Extract|Chili pepper extract||plant_extract|||3
capsicum-annuum-fruit-extract|Capsicum Annuum Fruit Extract|Chili pepper fruit extract||plant_extract|||1
capsicum-frutescens-fruit|Capsicum Frutescens Fruit|Cayenne fruit||plant_extract|||3
capsicum-frutescens-fruit-extract|Capsicum Frutescens Fruit Extract|Cayenne fruit extract||plant_extract|||3
cardiospermum-halicacabum-flower-leaf-vine-extract|Cardiospermum Halicacabum Flower/Leaf/Vine Extract|||plant_extract|||3
carica-papaya-fruit-extract|Carica Papaya Fruit Extract|Papaya fruit extract||plant_extract|||65
carica-papaya-fruit-juice|Carica Papaya Fruit Juice|Papaya fruit juice||plant_extract|||1
carpinus-betulus-bud-extract|Carpinus Betulus Bud Extract|||plant_extract|||3
carpobrotus-edulis-extract|Carpobrotus Edulis Extract|||plant_extract|||1
carthamus-tinctorius-flower-extract|Carthamus Tinctorius Flower Extract|Safflower extract||plant_extract|||1
carthamus-tinctorius-flower-powder|Carthamus Tinctorius Flower Powder|Safflower powder||plant_extract|||1
carthamus-tinctorius-seed-extract|Carthamus Tinctorius Seed Extract|Safflower seed extract||plant_extract|||8
carya-illinoensis-shell-powder|Carya Illinoensis Shell Powder|||plant_extract|||1
carya-illinoinensis-shell-extract|Carya Illinoinensis Shell Extract|||plant_extract|||1
cassia-alata-leaf-extract|Cassia Alata Leaf Extract|||plant_extract|||3
cassia-angustifolia-leaf|Cassia Angustifolia Leaf|||plant_extract|||3
cassia-obovata-leaf-powder|Cassia Obovata Leaf Powder|Neutral henna||plant_extract|||3
castanea-sativa-seed-extract|Castanea Sativa Seed Extract|||plant_extract|||1
caulerpa-lentillifera-extract|Caulerpa Lentillifera Extract|||plant_extract|||34
cedrus-atlantica-bark-extract|Cedrus Atlantica Bark Extract|Cedarwood bark extract||plant_extract|||3
cedrus-atlantica-oil-extract|Cedrus Atlantica Oil/Extract|||plant_extract|||3
cedrus-atlantica-wood-extract|Cedrus Atlantica Wood Extract|Cedarwood extract||plant_extract|||1
cedrus-libani-bark-extract|Cedrus Libani Bark Extract|||plant_extract|||1
celosia-cristata-flower-extract|Celosia Cristata Flower Extract|||plant_extract|||1
centaurea-cyanus-flower|Centaurea Cyanus Flower|||plant_extract|||1
centaurea-cyanus-flower-extract|Centaurea Cyanus Flower Extract|Cornflower extract||plant_extract|||17
centaurea-cyanus-flower-water|Centaurea Cyanus Flower Water|Cornflower water||plant_extract|||23
centaurium-erythraea-extract|Centaurium Erythraea Extract|||plant_extract|||3
centella-asiatica-extract|Centella Asiatica Extract|Gotu kola extract||plant_extract|||51
centella-asiatica-leaf-extract|Centella Asiatica Leaf Extract|Gotu kola leaf extract||plant_extract|||17
centella-asiatica-meristem-cell-culture|Centella Asiatica Meristem Cell Culture|||plant_extract|||3
centipeda-cunninghamii-extract|Centipeda Cunninghamii Extract|||plant_extract|||1
ceratonia-siliqua-seed-extract|Ceratonia Siliqua Seed Extract|Carob seed extract||plant_extract|||3
cereus-grandiflorus-extract|Cereus Grandiflorus Extract|Cactus extract||plant_extract|||20
cereus-grandiflorus-flower-extract|Cereus Grandiflorus Flower Extract|Cactus flower extract||plant_extract|||20
cetraria-islandica-extract|Cetraria Islandica Extract|||plant_extract|||1
chaenomeles-sinensis-fruit-extract|Chaenomeles Sinensis Fruit Extract|||plant_extract|||1
chamaecyparis-obtusa-leaf-extract|Chamaecyparis Obtusa Leaf Extract|||plant_extract|||14
chamomilla-recutita-extract|Chamomilla Recutita Extract|Chamomile extract||plant_extract|||62
chamomilla-recutita-flower|Chamomilla Recutita Flower|Chamomile flower||plant_extract|||3
chamomilla-recutita-flower-extract|Chamomilla Recutita Flower Extract|Chamomile flower extract||plant_extract|||400
chamomilla-recutita-flower-leaf-extract|Chamomilla Recutita Flower/Leaf Extract|||plant_extract|||6
chamomilla-recutita-flower-leaf-stem-water|Chamomilla Recutita Flower/Leaf/Stem Water|Chamomile water||plant_extract|||3
chamomilla-recutita-flower-powder|Chamomilla Recutita Flower Powder|Chamomile flower powder||plant_extract|||6
chamomilla-recutita-flower-water|Chamomilla Recutita Flower Water|Chamomile flower water||plant_extract|||3
chamomilla-recutita-leaf-extract|Chamomilla Recutita Leaf Extract|Chamomile leaf extract||plant_extract|||3
chelidonium-majus-extract|Chelidonium Majus Extract|||plant_extract|||1
chenopodium-quinoa-extract|Chenopodium Quinoa Extract|Quinoa extract||plant_extract|||6
chenopodium-quinoa-seed-extract|Chenopodium Quinoa Seed Extract|Quinoa seed extract||plant_extract|||31
chlorella-pyrenoidosa-extract|Chlorella Pyrenoidosa Extract|||plant_extract|||8
chlorella-vulgaris-extract|Chlorella Vulgaris Extract|Chlorella extract||plant_extract|||25
chlorella-vulgaris-powder|Chlorella Vulgaris Powder|Chlorella powder||plant_extract|||1
chondrus-crispus-extract|Chondrus Crispus Extract|Irish moss extract||plant_extract|||51
chondrus-crispus-powder|Chondrus Crispus Powder|Irish moss powder||plant_extract|||3
chrysanthellum-indicum-extract|Chrysanthellum Indicum Extract|||plant_extract|||1
chrysanthemum-indicum-flower-extract|Chrysanthemum Indicum Flower Extract|||plant_extract|||1
chrysanthemum-morifolium-flower-extract|Chrysanthemum Morifolium Flower Extract|||plant_extract|||1
chrysanthemum-parthenium-extract|Chrysanthemum Parthenium Extract|Feverfew extract||plant_extract|||11
chrysanthemum-parthenium-flower-extract|Chrysanthemum Parthenium Flower Extract|Feverfew flower extract||plant_extract|||1
chrysanthemum-parthenium-flower-leaf-stem-juice|Chrysanthemum Parthenium Flower/Leaf/Stem Juice|Feverfew juice||plant_extract|||1
cicer-arietinum-seed-extract|Cicer Arietinum Seed Extract|Chickpea seed extract||plant_extract|||6
cichorium-intybus-root-extract|Cichorium Intybus Root Extract|Chicory root extract||plant_extract|||1
cimicifuga-racemosa-root-extract|Cimicifuga Racemosa Root Extract|||plant_extract|||6
cinchona-calisaya-bark-extract|Cinchona Calisaya Bark Extract|||plant_extract|||3
cinchona-pubescens-bark-extract|Cinchona Pubescens Bark Extract|||plant_extract|||3
cinchona-succirubra-bark-extract|Cinchona Succirubra Bark Extract|||plant_extract|||8
cinnamomum-camphora-leaf-extract|Cinnamomum Camphora Leaf Extract|Camphor leaf extract||plant_extract|||1
cinnamomum-cassia-bark-extract|Cinnamomum Cassia Bark Extract|Cassia bark extract||plant_extract|||6
cinnamomum-cassia-extract|Cinnamomum Cassia Extract|Cassia extract||plant_extract|||1
cinnamomum-zeylanicum-bark-extract|Cinnamomum Zeylanicum Bark Extract|Cinnamon bark extract||plant_extract|||8
cinnamomum-zeylanicum-bark-powder|Cinnamomum Zeylanicum Bark Powder|Cinnamon bark powder||plant_extract|||3
cinnamomum-zeylanicum-leaf-extract|Cinnamomum Zeylanicum Leaf Extract|Cinnamon leaf extract||plant_extract|||1
cistus-incanus-flower-leaf-stem-extract|Cistus Incanus Flower/Leaf/Stem Extract|||plant_extract|||1
cistus-ladaniferus-leaf-stem-water|Cistus Ladaniferus Leaf/Stem Water|||plant_extract|||1
cistus-ladaniferus-resin|Cistus Ladaniferus Resin|||plant_extract|||3
cistus-monspeliensis-extract|Cistus Monspeliensis Extract|||plant_extract|||1
citrullus-lanatus-fruit-extract|Citrullus Lanatus Fruit Extract|Watermelon fruit extract||plant_extract|||120
citrullus-lanatus-seed-extract|Citrullus Lanatus Seed Extract|Watermelon seed extract||plant_extract|||3
citrullus-vulgaris-fruit-extract|Citrullus Vulgaris Fruit Extract|||plant_extract|||1
citrus-aurantifolia-flower-extract|Citrus Aurantifolia Flower Extract|Lime flower extract||plant_extract|||3
citrus-aurantifolia-fruit-extract|Citrus Aurantifolia Fruit Extract|Lime fruit extract||plant_extract|||23
citrus-aurantifolia-juice|Citrus Aurantifolia Juice|Lime juice||plant_extract|||11
citrus-aurantifolia-peel-extract|Citrus Aurantifolia Peel Extract|Lime peel extract||plant_extract|||1
citrus-aurantifolia-peel-powder|Citrus Aurantifolia Peel Powder|Lime peel powder||plant_extract|||3
citrus-aurantium-amara-flower-extract|Citrus Aurantium Amara Flower Extract|Bitter orange flower extract||plant_extract|||6
citrus-aurantium-amara-flower-water|Citrus Aurantium Amara Flower Water|Bitter orange flower water||plant_extract|||14
citrus-aurantium-bergamia-fruit-extract|Citrus Aurantium Bergamia Fruit Extract|Bergamot fruit extract||plant_extract|||6
citrus-aurantium-bergamia-leaf-extract|Citrus Aurantium Bergamia Leaf Extract|Bergamot leaf extract||plant_extract|||11
citrus-aurantium-bergamia-peel-water|Citrus Aurantium Bergamia Peel Water|Bergamot peel water||plant_extract|||1
citrus-aurantium-dulcis-flower|Citrus Aurantium Dulcis Flower|Orange flower||plant_extract|||1
citrus-aurantium-dulcis-flower-extract|Citrus Aurantium Dulcis Flower Extract|Orange flower extract||plant_extract|||6
citrus-aurantium-dulcis-flower-water|Citrus Aurantium Dulcis Flower Water|Orange flower water||plant_extract|||1
citrus-aurantium-dulcis-fruit-extract|Citrus Aurantium Dulcis Fruit Extract|Orange fruit extract||plant_extract|||56
citrus-aurantium-dulcis-fruit-water|Citrus Aurantium Dulcis Fruit Water|Orange fruit water||plant_extract|||1
citrus-aurantium-dulcis-juice|Citrus Aurantium Dulcis Juice|Orange juice||plant_extract|||3
citrus-aurantium-dulcis-leaf-extract|Citrus Aurantium Dulcis Leaf Extract|Orange leaf extract||plant_extract|||3
citrus-aurantium-dulcis-peel-extract|Citrus Aurantium Dulcis Peel Extract|Orange peel extract||plant_extract|||11
citrus-aurantium-dulcis-peel-powder|Citrus Aurantium Dulcis Peel Powder|Orange peel powder||plant_extract|||1
citrus-aurantium-tachibana-peel-extract|Citrus Aurantium Tachibana Peel Extract|||plant_extract|||1
citrus-clementina-fruit-extract|Citrus Clementina Fruit Extract|||plant_extract|||1
citrus-grandis-extract|Citrus Grandis Extract|Pomelo extract||plant_extract|||3
citrus-grandis-fruit-extract|Citrus Grandis Fruit Extract|Pomelo fruit extract||plant_extract|||28
citrus-grandis-juice|Citrus Grandis Juice|Pomelo juice||plant_extract|||1
citrus-grandis-peel-extract|Citrus Grandis Peel Extract|Pomelo peel extract||plant_extract|||3
citrus-grandis-seed-extract|Citrus Grandis Seed Extract|Pomelo seed extract||plant_extract|||11
citrus-japonica-fruit-extract|Citrus Japonica Fruit Extract|||plant_extract|||6
citrus-junos-fruit-extract|Citrus Junos Fruit Extract|Yuzu fruit extract||plant_extract|||8
citrus-junos-peel-extract|Citrus Junos Peel Extract|Yuzu peel extract||plant_extract|||8
citrus-junos-seed-extract|Citrus Junos Seed Extract|Yuzu seed extract||plant_extract|||14
citrus-limon-flower-extract|Citrus Limon Flower Extract|Lemon flower extract||plant_extract|||1
citrus-limon-flower-leaf-stem-extract|Citrus Limon Flower/Leaf/Stem Extract|Lemon extract||plant_extract|||1
citrus-limon-fruit-extract|Citrus Limon Fruit Extract|Lemon fruit extract||plant_extract|||160
citrus-limon-fruit-water|Citrus Limon Fruit Water|Lemon fruit water||plant_extract|||6
citrus-limon-juice|Citrus Limon Juice|Lemon juice||plant_extract|||11
citrus-limon-juice-extract|Citrus Limon Juice Extract|Lemon juice extract||plant_extract|||1
citrus-limon-peel|Citrus Limon Peel|||plant_extract|||8
citrus-limon-peel-extract|Citrus Limon Peel Extract|Lemon peel extract||plant_extract|||120
citrus-limon-peel-powder|Citrus Limon Peel Powder|Lemon peel powder||plant_extract|||6
citrus-medica-limonum-fruit-extract|Citrus Medica Limonum Fruit Extract|||plant_extract|||8
citrus-medica-limonum-juice|Citrus Medica Limonum Juice|||plant_extract|||3
citrus-medica-limonum-peel-extract|Citrus Medica Limonum Peel Extract|||plant_extract|||51
citrus-medica-limonum-peel-water|Citrus Medica Limonum Peel Water|Lemon peel water||plant_extract|||1
citrus-medica-vulgaris-fruit-extract|Citrus Medica Vulgaris Fruit Extract|||plant_extract|||14
citrus-nobilis-fruit-extract|Citrus Nobilis Fruit Extract|Mandarin fruit extract||plant_extract|||6
citrus-paradisi-fruit-extract|Citrus Paradisi Fruit Extract|Grapefruit extract||plant_extract|||45
citrus-paradisi-juice|Citrus Paradisi Juice|Grapefruit juice||plant_extract|||11
citrus-paradisi-peel-extract|Citrus Paradisi Peel Extract|Grapefruit peel extract||plant_extract|||1
citrus-paradisi-seed-extract|Citrus Paradisi Seed Extract|Grapefruit seed extract||plant_extract|||1
citrus-reticulata-fruit-extract|Citrus Reticulata Fruit Extract|Tangerine fruit extract||plant_extract|||6
citrus-reticulata-peel-extract|Citrus Reticulata Peel Extract|||plant_extract|||3
citrus-sinensis-fruit-extract|Citrus Sinensis Fruit Extract|||plant_extract|||6
citrus-sinensis-peel-extract|Citrus Sinensis Peel Extract|||plant_extract|||3
citrus-tangerina-extract|Citrus Tangerina Extract|Tangerine extract||plant_extract|||1
citrus-tangerina-peel-extract|Citrus Tangerina Peel Extract|Tangerine peel extract||plant_extract|||6
citrus-unshiu-peel-extract|Citrus Unshiu Peel Extract|||plant_extract|||1
cladosiphon-okamuranus-extract|Cladosiphon Okamuranus Extract|||plant_extract|||1
clematis-vitalba-flower-extract|Clematis Vitalba Flower Extract|||plant_extract|||1
clematis-vitalba-leaf-extract|Clematis Vitalba Leaf Extract|||plant_extract|||1
clitoria-ternatea-flower-extract|Clitoria Ternatea Flower Extract|||plant_extract|||3
cnidium-officinale-root-extract|Cnidium Officinale Root Extract|||plant_extract|||1
coccinia-indica-fruit-extract|Coccinia Indica Fruit Extract|||plant_extract|||14
cochlearia-armoracia-root-extract|Cochlearia Armoracia Root Extract|||plant_extract|||1
cocos-nucifera-flower-extract|Cocos Nucifera Flower Extract|Coconut flower extract||plant_extract||coconut|1
cocos-nucifera-fruit|Cocos Nucifera Fruit|Coconut fruit||plant_extract||coconut|1
cocos-nucifera-fruit-extract|Cocos Nucifera Fruit Extract|Coconut fruit extract||plant_extract||coconut|210
cocos-nucifera-fruit-juice|Cocos Nucifera Fruit Juice|Coconut milk|Cocos Nucifera Milk;Coconut Cream;Lait de Coco;Leche de Coco|plant_extract||coconut|56
cocos-nucifera-fruit-powder|Cocos Nucifera Fruit Powder|Coconut fruit powder||plant_extract||coconut|11
cocos-nucifera-fruit-water|Cocos Nucifera Fruit Water|Coconut fruit water||plant_extract||coconut|8
cocos-nucifera-liquid-endosperm|Cocos Nucifera Liquid Endosperm|||plant_extract||coconut|17
cocos-nucifera-shell-powder|Cocos Nucifera Shell Powder|Coconut shell powder||plant_extract||coconut|3
cocos-nucifera-water|Cocos Nucifera Water|Coconut water||plant_extract||coconut|90
coenochloris-signiensis-extract|Coenochloris Signiensis Extract|||plant_extract|||3
coffea-arabica-fruit-extract|Coffea Arabica Fruit Extract|Coffee fruit extract||plant_extract|||1
coffea-arabica-leaf-seed-extract|Coffea Arabica Leaf/Seed Extract|Coffee extract||plant_extract|||3
coffea-arabica-seed-extract|Coffea Arabica Seed Extract|Coffee seed extract||plant_extract|||14
coffea-arabica-seed-powder|Coffea Arabica Seed Powder|Coffee seed powder||plant_extract|||1
coffea-robusta-seed-extract|Coffea Robusta Seed Extract|||plant_extract|||6
coffea-robusta-seed-powder|Coffea Robusta Seed Powder|||plant_extract|||1
coix-lacryma-jobi-ma-yuen-seed-extract|Coix Lacryma-Jobi Ma-Yuen Seed Extract|||plant_extract|||1
coleus-barbatus-root-extract|Coleus Barbatus Root Extract|||plant_extract|||1
coleus-forskohlii-root-extract|Coleus Forskohlii Root Extract|||plant_extract|||1
colloidal-oatmeal-extract|Colloidal Oatmeal Extract|||plant_extract|||14
colocasia-antiquorum-root-extract|Colocasia Antiquorum Root Extract|||plant_extract|||1
combretum-farinosum-flower-nectar|Combretum Farinosum Flower Nectar|||plant_extract|||1
commiphora-abyssinica-resin-extract|Commiphora Abyssinica Resin Extract|||plant_extract|||6
commiphora-mukul-resin-extract|Commiphora Mukul Resin Extract|||plant_extract|||1
commiphora-myrrha-resin-extract|Commiphora Myrrha Resin Extract|||plant_extract|||14
copaifera-officinalis-resin|Copaifera Officinalis Resin|Copaiba resin||plant_extract|||28
coptis-japonica-root-extract|Coptis Japonica Root Extract|||plant_extract|||1
corallina-officinalis-extract|Corallina Officinalis Extract|||plant_extract|||31
cordyceps-sinensis-extract|Cordyceps Sinensis Extract|||plant_extract|||3
coriandrum-sativum-fruit-extract|Coriandrum Sativum Fruit Extract|Coriander fruit extract||plant_extract|||1
corthellus-shiitake-extract|Corthellus Shiitake Extract|||plant_extract|||1
corylus-avellana-leaf-extract|Corylus Avellana Leaf Extract|Hazelnut leaf extract||plant_extract|||3
corylus-avellana-seed-extract|Corylus Avellana Seed Extract|Hazelnut seed extract||plant_extract|||1
cota-tinctoria-flower-leaf-stem-extract|Cota Tinctoria Flower/Leaf/Stem Extract|||plant_extract|||3
crambe-maritima-extract|Crambe Maritima Extract|||plant_extract|||1
crambe-maritima-leaf-extract|Crambe Maritima Leaf Extract|||plant_extract|||8
crataegus-monogyna-flower-extract|Crataegus Monogyna Flower Extract|||plant_extract|||3
crataegus-oxyacantha-extract|Crataegus Oxyacantha Extract|||plant_extract|||1
crithmum-maritimum-extract|Crithmum Maritimum Extract|||plant_extract|||2
crocus-sativus-flower-extract|Crocus Sativus Flower Extract|Saffron flower extract||plant_extract|||8
croton-lechleri-resin-extract|Croton Lechleri Resin Extract|||plant_extract|||3
croton-lechleri-resin-powder|Croton Lechleri Resin Powder|||plant_extract|||1
croton-zambesicus-powder|Croton Zambesicus Powder|Chebe powder|Chebe|plant_extract|||1
cryptomeria-japonica-bud-extract|Cryptomeria Japonica Bud Extract|||plant_extract|||3
cucumis-melo-cantalupensis-fruit-extract|Cucumis Melo Cantalupensis Fruit Extract|||plant_extract|||1
cucumis-melo-fruit-extract|Cucumis Melo Fruit Extract|Melon fruit extract||plant_extract|||6
cucumis-sativus-fruit-extract|Cucumis Sativus Fruit Extract|Cucumber fruit extract||plant_extract|||65
cucumis-sativus-fruit-water|Cucumis Sativus Fruit Water|Cucumber fruit water||plant_extract|||6
cucumis-sativus-juice|Cucumis Sativus Juice|Cucumber juice||plant_extract|||1
cucurbita-pepo-fruit-extract|Cucurbita Pepo Fruit Extract|Pumpkin fruit extract||plant_extract|||1
cucurbita-pepo-seed-extract|Cucurbita Pepo Seed Extract|Pumpkin seed extract||plant_extract|||25
cupressus-sempervirens-bark-extract|Cupressus Sempervirens Bark Extract|Cypress bark extract||plant_extract|||3
cupressus-sempervirens-cone-extract|Cupressus Sempervirens Cone Extract|||plant_extract|||3
cupressus-sempervirens-leaf-stem-extract|Cupressus Sempervirens Leaf/Stem Extract|Cypress extract||plant_extract|||8
cupressus-sempervirens-seed-extract|Cupressus Sempervirens Seed Extract|Cypress seed extract||plant_extract|||6
curcuma-longa-rhizome-extract|Curcuma Longa Rhizome Extract|Turmeric rhizome extract||plant_extract|||1
curcuma-longa-rhizome-juice|Curcuma Longa Rhizome Juice|Turmeric rhizome juice||plant_extract|||1
curcuma-longa-root-extract|Curcuma Longa Root Extract|Turmeric root extract||plant_extract|||56
curcuma-longa-root-powder|Curcuma Longa Root Powder|Turmeric root powder||plant_extract|||3
curcuma-xanthorrhiza-root-extract|Curcuma Xanthorrhiza Root Extract|||plant_extract|||1
curcuma-zedoaria-root-extract|Curcuma Zedoaria Root Extract|||plant_extract|||3
cyclopia-intermedia-leaf-extract|Cyclopia Intermedia Leaf Extract|||plant_extract|||6
cycnoches-cooperi-extract|Cycnoches Cooperi Extract|||plant_extract|||1
cydonia-oblonga-leaf-extract|Cydonia Oblonga Leaf Extract|||plant_extract|||1
cymbidium-grandiflorum-flower-extract|Cymbidium Grandiflorum Flower Extract|||plant_extract|||8
cymbidium-great-flower-extract|Cymbidium Great Flower Extract|||plant_extract|||1
cymbopogon-citratus-extract|Cymbopogon Citratus Extract|||plant_extract|||11
cymbopogon-flexuosus-herb-extract|Cymbopogon Flexuosus Herb Extract|Lemongrass herb extract||plant_extract|||1
cymbopogon-schoenanthus-extract|Cymbopogon Schoenanthus Extract|Lemongrass extract||plant_extract|||17
cymbopogon-schoenanthus-leaf-extract|Cymbopogon Schoenanthus Leaf Extract|Lemongrass leaf extract||plant_extract|||8
cynara-scolymus-leaf-extract|Cynara Scolymus Leaf Extract|Artichoke leaf extract||plant_extract|||31
cyperus-rotundus-root-extract|Cyperus Rotundus Root Extract|||plant_extract|||3
cystoseira-compressa-extract|Cystoseira Compressa Extract|||plant_extract|||23
cytisus-scoparius-branch-flower-leaf-extract|Cytisus Scoparius Branch/Flower/Leaf Extract|||plant_extract|||1
daemonorops-draco-extract|Daemonorops Draco Extract|||plant_extract|||1
daphne-odora-callus-extract|Daphne Odora Callus Extract|||plant_extract|||1
daucus-carota-sativa-extract|Daucus Carota Sativa Extract|Carrot extract||plant_extract|||6
daucus-carota-sativa-juice|Daucus Carota Sativa Juice|Carrot juice||plant_extract|||1
daucus-carota-sativa-root-extract|Daucus Carota Sativa Root Extract|Carrot root extract||plant_extract|||56
daucus-carota-sativa-root-protoplasts|Daucus Carota Sativa Root Protoplasts|||plant_extract|||1
daucus-carota-sativa-root-water|Daucus Carota Sativa Root Water|Carrot root water||plant_extract|||1
daucus-carota-sativa-seed-extract|Daucus Carota Sativa Seed Extract|Carrot seed extract||plant_extract|||1
davidsonia-jerseyana-fruit-extract|Davidsonia Jerseyana Fruit Extract|||plant_extract|||11
desmodium-gangeticum-root-extract|Desmodium Gangeticum Root Extract|||plant_extract|||11
dictyopteris-membranacea-extract|Dictyopteris Membranacea Extract|||plant_extract|||1
dioscorea-japonica-root-extract|Dioscorea Japonica Root Extract|||plant_extract|||3
dioscorea-villosa-root-extract|Dioscorea Villosa Root Extract|Wild yam root extract||plant_extract|||1
diospyros-kaki-leaf-extract|Diospyros Kaki Leaf Extract|||plant_extract|||1
diospyros-mespiliformis-leaf-extract|Diospyros Mespiliformis Leaf Extract|||plant_extract|||1
dipteryx-odorata-seed-extract|Dipteryx Odorata Seed Extract|||plant_extract|||3
dryopteris-filix-mas-root-extract|Dryopteris Filix-Mas Root Extract|||plant_extract|||1
dunaliella-salina-extract|Dunaliella Salina Extract|||plant_extract|||1
echinacea-angustifolia-extract|Echinacea Angustifolia Extract|||plant_extract|||11
echinacea-angustifolia-meristem-cell-culture|Echinacea Angustifolia Meristem Cell Culture|||plant_extract|||1
echinacea-angustifolia-root-extract|Echinacea Angustifolia Root Extract|||plant_extract|||1
echinacea-purpurea-extract|Echinacea Purpurea Extract|Echinacea extract||plant_extract|||8
echinacea-purpurea-flower-leaf-stem-extract|Echinacea Purpurea Flower/Leaf/Stem Extract|||plant_extract|||1
echinacea-purpurea-flower-leaf-stem-juice|Echinacea Purpurea Flower/Leaf/Stem Juice|Echinacea juice||plant_extract|||1
echinacea-purpurea-root-extract|Echinacea Purpurea Root Extract|Echinacea root extract||plant_extract|||1
ecklonia-cava-extract|Ecklonia Cava Extract|||plant_extract|||1
ecklonia-radiata-extract|Ecklonia Radiata Extract|||plant_extract|||14
eclipta-prostrata-extract|Eclipta Prostrata Extract|Bhringraj extract||plant_extract|||42
eclipta-prostrata-leaf-extract|Eclipta Prostrata Leaf Extract|Bhringraj leaf extract||plant_extract|||1
eichhornia-crassipes-extract|Eichhornia Crassipes Extract|||plant_extract|||1
elettaria-cardamomum-seed-extract|Elettaria Cardamomum Seed Extract|Cardamom seed extract||plant_extract|||6
eleutherococcus-senticosus-root-extract|Eleutherococcus Senticosus Root Extract|||plant_extract|||3
embelia-ribes-fruit-extract|Embelia Ribes Fruit Extract|||plant_extract|||1
emblica-officinalis-fruit|Emblica Officinalis Fruit|Amla fruit||plant_extract|||11
emblica-officinalis-fruit-extract|Emblica Officinalis Fruit Extract|||plant_extract|||54
emblica-officinalis-fruit-powder|Emblica Officinalis Fruit Powder|Amla fruit powder||plant_extract|||8
empetrum-nigrum-fruit-juice|Empetrum Nigrum Fruit Juice|||plant_extract|||1
enantia-chlorantha-bark-extract|Enantia Chlorantha Bark Extract|||plant_extract|||3
enteromorpha-compressa-extract|Enteromorpha Compressa Extract|||plant_extract|||1
eperua-falcata-bark-extract|Eperua Falcata Bark Extract|||plant_extract|||1
epilobium-angustifolium-extract|Epilobium Angustifolium Extract|||plant_extract|||3
epilobium-angustifolium-flower-leaf-stem-extract|Epilobium Angustifolium Flower/Leaf/Stem Extract|Willowherb extract||plant_extract|||31
equisetum-arvense-extract|Equisetum Arvense Extract|Horsetail extract||plant_extract|||150
equisetum-arvense-leaf-extract|Equisetum Arvense Leaf Extract|Horsetail leaf extract||plant_extract|||54
equisetum-arvense-leaf-powder|Equisetum Arvense Leaf Powder|||plant_extract|||1
equisetum-giganteum-extract|Equisetum Giganteum Extract|||plant_extract|||1
equisetum-hyemale-extract|Equisetum Hyemale Extract|||plant_extract|||14
equisetum-hyemale-leaf-stem-extract|Equisetum Hyemale Leaf/Stem Extract|||plant_extract|||1
eriobotrya-japonica-leaf-extract|Eriobotrya Japonica Leaf Extract|||plant_extract|||3
eriodictyon-californicum-flower-leaf-stem-extract|Eriodictyon Californicum Flower/Leaf/Stem Extract|||plant_extract|||11
eriophorum-spissum-flower-stem-extract|Eriophorum Spissum Flower/Stem Extract|||plant_extract|||11
eruca-sativa-leaf-extract|Eruca Sativa Leaf Extract|Arugula leaf extract||plant_extract|||11
eryngium-alpinum-flower-extract|Eryngium Alpinum Flower Extract|||plant_extract|||1
eucalyptus-citriodora-leaf-extract|Eucalyptus Citriodora Leaf Extract|||plant_extract|||1
eucalyptus-globulus-leaf-extract|Eucalyptus Globulus Leaf Extract|Eucalyptus leaf extract||plant_extract|||42
eucalyptus-globulus-leaf-powder|Eucalyptus Globulus Leaf Powder|Eucalyptus leaf powder||plant_extract|||3
eugenia-caryophyllus-bud-extract|Eugenia Caryophyllus Bud Extract|Clove bud extract||plant_extract|||3
eugenia-caryophyllus-flower-extract|Eugenia Caryophyllus Flower Extract|Clove flower extract||plant_extract|||1
eugenia-cumini-fruit-extract|Eugenia Cumini Fruit Extract|||plant_extract|||1
euphrasia-officinalis-extract|Euphrasia Officinalis Extract|||plant_extract|||1
euterpe-oleracea-fruit-extract|Euterpe Oleracea Fruit Extract|Acai fruit extract||plant_extract|||65
euterpe-oleracea-pulp-powder|Euterpe Oleracea Pulp Powder|Acai pulp powder||plant_extract|||1
evernia-prunastri-extract|Evernia Prunastri Extract|Oakmoss extract||plant_extract|||6
evodia-rutaecarpa-fruit-extract|Evodia Rutaecarpa Fruit Extract|||plant_extract|||3
fagraea-berteroana-flower-extract|Fagraea Berteroana Flower Extract|||plant_extract|||1
fagus-sylvatica-bud-extract|Fagus Sylvatica Bud Extract|||plant_extract|||1
ficus-carica-extract|Ficus Carica Extract|||plant_extract|||3
ficus-carica-fruit-extract|Ficus Carica Fruit Extract|Fig fruit extract||plant_extract|||11
ficus-carica-fruit-leaf-extract|Ficus Carica Fruit/Leaf Extract|Fig extract||plant_extract|||14
flavocetraria-nivalis-extract|Flavocetraria Nivalis Extract|||plant_extract|||1
foeniculum-vulgare-fruit-extract|Foeniculum Vulgare Fruit Extract|Fennel fruit extract||plant_extract|||3
foeniculum-vulgare-seed-extract|Foeniculum Vulgare Seed Extract|Fennel seed extract||plant_extract|||8
fomes-officinalis-extract|Fomes Officinalis Extract|||plant_extract|||6
fragaria-ananassa-fruit-extract|Fragaria Ananassa Fruit Extract|||plant_extract|||1
fragaria-ananassa-fruit-juice|Fragaria Ananassa Fruit Juice|Strawberry fruit juice||plant_extract|||1
fragaria-chiloensis-fruit-extract|Fragaria Chiloensis Fruit Extract|||plant_extract|||6
fragaria-vesca-fruit|Fragaria Vesca Fruit|Strawberry fruit||plant_extract|||3
fragaria-vesca-fruit-extract|Fragaria Vesca Fruit Extract|Strawberry fruit extract||plant_extract|||14
fragaria-vesca-juice|Fragaria Vesca Juice|Strawberry juice||plant_extract|||3
fraxinus-excelsior-bark-extract|Fraxinus Excelsior Bark Extract|||plant_extract|||1
fraxinus-ornus-sap-extract|Fraxinus Ornus Sap Extract|||plant_extract|||1
freesia-alba-flower-extract|Freesia Alba Flower Extract|||plant_extract|||1
fucus-serratus-extract|Fucus Serratus Extract|||plant_extract|||3
fucus-spiralis-extract|Fucus Spiralis Extract|||plant_extract|||1
fucus-vesiculosus-extract|Fucus Vesiculosus Extract|Bladderwrack extract||plant_extract|||34
fumaria-officinalis-flower-leaf-stem-extract|Fumaria Officinalis Flower/Leaf/Stem Extract|||plant_extract|||3
furcellaria-lumbricalis-extract|Furcellaria Lumbricalis Extract|||plant_extract|||8
ganoderma-lucidum-extract|Ganoderma Lucidum Extract|Reishi extract||plant_extract|||11
ganoderma-lucidum-stem-extract|Ganoderma Lucidum Stem Extract|Reishi stem extract||plant_extract|||3
garcinia-mangostana-fruit-extract|Garcinia Mangostana Fruit Extract|Mangosteen fruit extract||plant_extract|||3
garcinia-mangostana-peel-extract|Garcinia Mangostana Peel Extract|Mangosteen peel extract||plant_extract|||1
gardenia-florida-flower-extract|Gardenia Florida Flower Extract|Gardenia flower extract||plant_extract|||3
gardenia-florida-fruit-extract|Gardenia Florida Fruit Extract|Gardenia fruit extract||plant_extract|||6
gardenia-jasminoides-fruit-extract|Gardenia Jasminoides Fruit Extract|||plant_extract|||8
gardenia-taitensis-flower|Gardenia Taitensis Flower|Tiare flower||plant_extract|||28
gardenia-taitensis-flower-extract|Gardenia Taitensis Flower Extract|Tiare flower extract||plant_extract|||120
gelidiella-acerosa-extract|Gelidiella Acerosa Extract||Gellidiela Acerosa Extract|plant_extract|||17
gelidium-sesquipedale-extract|Gelidium Sesquipedale Extract|||plant_extract|||1
gentiana-lutea-extract|Gentiana Lutea Extract|Gentian extract||plant_extract|||3
gentiana-lutea-root-extract|Gentiana Lutea Root Extract|Gentian root extract||plant_extract|||34
gentiana-scabra-root-extract|Gentiana Scabra Root Extract|||plant_extract|||1
geranium-maculatum-extract|Geranium Maculatum Extract|||plant_extract|||25
geranium-robertianum-extract|Geranium Robertianum Extract|||plant_extract|||3
geranium-sibiricum-extract|Geranium Sibiricum Extract|||plant_extract|||1
gigartina-stellata-extract|Gigartina Stellata Extract|||plant_extract|||3
ginkgo-biloba-leaf-extract|Ginkgo Biloba Leaf Extract|Ginkgo leaf extract||plant_extract|||25
ginkgo-biloba-nut-extract|Ginkgo Biloba Nut Extract|Ginkgo nut extract||plant_extract|||1
globularia-cordifolia-callus-culture-extract|Globularia Cordifolia Callus Culture Extract|||plant_extract|||1
glycine-max-seed-extract|Glycine Max Seed Extract|||plant_extract|||6
glycine-soja-extract|Glycine Soja Extract|Soybean extract||plant_extract|||1
glycine-soja-germ-extract|Glycine Soja Germ Extract|Soybean germ extract||plant_extract|||51
glycine-soja-seed-extract|Glycine Soja Seed Extract|Soybean seed extract||plant_extract|||17
glycine-soja-sprout-extract|Glycine Soja Sprout Extract|Soybean sprout extract||plant_extract|||1
glycyrrhiza-glabra-root-extract|Glycyrrhiza Glabra Root Extract|Licorice root extract||plant_extract|||37
glycyrrhiza-inflata-root-extract|Glycyrrhiza Inflata Root Extract|||plant_extract|||5
glycyrrhiza-uralensis-root-extract|Glycyrrhiza Uralensis Root Extract|||plant_extract|||1
gmelina-arborea-root-extract|Gmelina Arborea Root Extract|||plant_extract|||11
gossypium-herbaceum-extract|Gossypium Herbaceum Extract|Cotton extract||plant_extract|||8
gossypium-herbaceum-flower-extract|Gossypium Herbaceum Flower Extract|Cotton flower extract||plant_extract|||11
gossypium-herbaceum-powder|Gossypium Herbaceum Powder|Cotton powder||plant_extract|||1
gossypium-herbaceum-root-extract|Gossypium Herbaceum Root Extract|Cotton root extract||plant_extract|||1
gossypium-herbaceum-seed-extract|Gossypium Herbaceum Seed Extract|Cotton seed extract||plant_extract|||8
gossypium-hirsutum-extract|Gossypium Hirsutum Extract|||plant_extract|||1
grateloupia-elliptica-extract|Grateloupia Elliptica Extract|||plant_extract|||3
gymnema-sylvestre-leaf-extract|Gymnema Sylvestre Leaf Extract|||plant_extract|||1
gypsophila-paniculata-root-extract|Gypsophila Paniculata Root Extract|||plant_extract|||1
haberlea-rhodopensis-leaf-extract|Haberlea Rhodopensis Leaf Extract|||plant_extract|||3
haematococcus-pluvialis-extract|Haematococcus Pluvialis Extract|||plant_extract|||3
hamamelis-virginiana-bark-leaf-extract|Hamamelis Virginiana Bark/Leaf Extract|||plant_extract|||1
hamamelis-virginiana-bark-leaf-twig-extract|Hamamelis Virginiana Bark/Leaf/Twig Extract|Witch hazel extract||plant_extract|||8
hamamelis-virginiana-extract|Hamamelis Virginiana Extract|||plant_extract|||6
hamamelis-virginiana-flower-water|Hamamelis Virginiana Flower Water|Witch hazel flower water||plant_extract|||2
hamamelis-virginiana-leaf-extract|Hamamelis Virginiana Leaf Extract|Witch hazel leaf extract||plant_extract|||34
hamamelis-virginiana-leaf-water|Hamamelis Virginiana Leaf Water|Witch hazel leaf water||plant_extract|||3
hamamelis-virginiana-water|Hamamelis Virginiana Water|Witch hazel water|Witch Hazel|plant_extract|||28
harpagophytum-procumbens-root-extract|Harpagophytum Procumbens Root Extract|||plant_extract|||3
harungana-madagascariensis-extract|Harungana Madagascariensis Extract|||plant_extract|||1
hedera-helix-extract|Hedera Helix Extract|Ivy extract||plant_extract|||14
hedera-helix-leaf-extract|Hedera Helix Leaf Extract|Ivy leaf extract||plant_extract|||8
hedera-helix-leaf-stem-extract|Hedera Helix Leaf/Stem Extract|||plant_extract|||11
hedychium-coronarium-flower-leaf-stem-extract|Hedychium Coronarium Flower/Leaf/Stem Extract|White ginger extract||plant_extract|||6
hedychium-coronarium-root-extract|Hedychium Coronarium Root Extract|White ginger root extract||plant_extract|||37
helianthus-annuus-extract|Helianthus Annuus Extract|Sunflower extract||plant_extract|||96
helianthus-annuus-flower-extract|Helianthus Annuus Flower Extract|||plant_extract|||11
helianthus-annuus-petal-extract|Helianthus Annuus Petal Extract|||plant_extract|||1
helianthus-annuus-seed|Helianthus Annuus Seed|Sunflower seed||plant_extract|||8
helianthus-annuus-seed-extract|Helianthus Annuus Seed Extract|Sunflower seed extract||plant_extract|||200
helianthus-annuus-sprout-extract|Helianthus Annuus Sprout Extract|Sunflower sprout extract||plant_extract|||45
helichrysum-italicum-extract|Helichrysum Italicum Extract|||plant_extract|||3
helichrysum-italicum-flower-water|Helichrysum Italicum Flower Water|||plant_extract|||1
hibiscus-abelmoschus-extract|Hibiscus Abelmoschus Extract|||plant_extract|||1
hibiscus-abelmoschus-seed-extract|Hibiscus Abelmoschus Seed Extract|||plant_extract|||1
hibiscus-esculentus-fruit-extract|Hibiscus Esculentus Fruit Extract|Okra fruit extract||plant_extract|||1
hibiscus-esculentus-seed-extract|Hibiscus Esculentus Seed Extract|Okra seed extract||plant_extract|||6
hibiscus-rosa-sinensis-flower-extract|Hibiscus Rosa-Sinensis Flower Extract|||plant_extract|||59
hibiscus-sabdariffa-flower-extract|Hibiscus Sabdariffa Flower Extract|Hibiscus flower extract||plant_extract|||90
hibiscus-sabdariffa-flower-powder|Hibiscus Sabdariffa Flower Powder|Hibiscus flower powder||plant_extract|||3
hierochloe-odorata-extract|Hierochloe Odorata Extract|||plant_extract|||3
himanthalia-elongata-extract|Himanthalia Elongata Extract|||plant_extract|||1
hippophae-rhamnoides-extract|Hippophae Rhamnoides Extract|Sea buckthorn extract||plant_extract|||20
hippophae-rhamnoides-fruit-extract|Hippophae Rhamnoides Fruit Extract|Sea buckthorn fruit extract||plant_extract|||8
hippophae-rhamnoides-kernel-extract|Hippophae Rhamnoides Kernel Extract|Sea buckthorn kernel extract||plant_extract|||1
hordeum-distichon-extract|Hordeum Distichon Extract|Barley extract||plant_extract|||3
hordeum-vulgare-extract|Hordeum Vulgare Extract|||plant_extract|||2
hordeum-vulgare-juice|Hordeum Vulgare Juice|Barley juice||plant_extract|||1
hordeum-vulgare-powder|Hordeum Vulgare Powder|Barley powder||plant_extract|||1
hordeum-vulgare-seed-extract|Hordeum Vulgare Seed Extract|Barley seed extract||plant_extract|||1
hordeum-vulgare-stem-water|Hordeum Vulgare Stem Water|Barley stem water||plant_extract|||3
houttuynia-cordata-extract|Houttuynia Cordata Extract|||plant_extract|||14
humulus-lupulus-extract|Humulus Lupulus Extract|Hops extract|Humulus Lupulus Cone Extract;Humulus Lupulus Flower Extract|plant_extract|||120
hydrastis-canadensis-extract|Hydrastis Canadensis Extract|Goldenseal extract||plant_extract|||3
hydrolyzed-algae-extract|Hydrolyzed Algae Extract|||plant_extract|||8
hydrolyzed-celosia-cristata-flower-seed-extract|Hydrolyzed Celosia Cristata Flower/Seed Extract|||plant_extract|||1
hydrolyzed-ceratonia-siliqua-seed-extract|Hydrolyzed Ceratonia Siliqua Seed Extract|||plant_extract|||20
hydrolyzed-chestnut-extract|Hydrolyzed Chestnut Extract|||plant_extract|||3
hydrolyzed-citrus-aurantium-dulcis-fruit-extract|Hydrolyzed Citrus Aurantium Dulcis Fruit Extract|||plant_extract|||1
hydrolyzed-coix-lacryma-jobi-ma-yuen-seed|Hydrolyzed Coix Lacryma-Jobi Ma-Yuen Seed|||plant_extract|||8
hydrolyzed-eruca-sativa-leaf|Hydrolyzed Eruca Sativa Leaf|||plant_extract|||3
hydrolyzed-gardenia-florida-extract|Hydrolyzed Gardenia Florida Extract|||plant_extract|||1
hydrolyzed-hemp-seed-extract|Hydrolyzed Hemp Seed Extract|||plant_extract|||17
hydrolyzed-hibiscus-esculentus-extract|Hydrolyzed Hibiscus Esculentus Extract|||plant_extract|||25
hydrolyzed-linseed-extract|Hydrolyzed Linseed Extract|||plant_extract|||34
hydrolyzed-linseed-seed|Hydrolyzed Linseed Seed|||plant_extract|||3
hydrolyzed-malt-extract|Hydrolyzed Malt Extract|||plant_extract|||3
hydrolyzed-prunella-vulgaris-extract|Hydrolyzed Prunella Vulgaris Extract|||plant_extract|||1
hydrolyzed-rhodophyceae-extract|Hydrolyzed Rhodophyceae Extract|||plant_extract|||6
hydrolyzed-rice-extract|Hydrolyzed Rice Extract|||plant_extract|||14
hydrolyzed-ulva-lactuca-extract|Hydrolyzed Ulva Lactuca Extract|||plant_extract|||1
hydrolyzed-verbascum-thapsus-flower|Hydrolyzed Verbascum Thapsus Flower|||plant_extract|||11
hydrolyzed-walnut-extract|Hydrolyzed Walnut Extract|||plant_extract|||3
hydrolyzed-yeast-extract|Hydrolyzed Yeast Extract|||plant_extract|||1
hylocereus-undatus-fruit-extract|Hylocereus Undatus Fruit Extract|Dragon fruit extract||plant_extract|||28
hylocereus-undatus-fruit-juice|Hylocereus Undatus Fruit Juice|Dragon fruit juice||plant_extract|||1
hypericum-perforatum-extract|Hypericum Perforatum Extract|||plant_extract|||1
hypericum-perforatum-flower-extract|Hypericum Perforatum Flower Extract|St John’s wort flower extract||plant_extract|||3
hypericum-perforatum-flower-leaf-stem-extract|Hypericum Perforatum Flower/Leaf/Stem Extract|St John’s wort extract||plant_extract|||1
hypericum-perforatum-flower-twig-extract|Hypericum Perforatum Flower/Twig Extract|||plant_extract|||1
hypnea-musciformis-extract|Hypnea Musciformis Extract|||plant_extract|||25
hyssopus-officinalis-extract|Hyssopus Officinalis Extract|||plant_extract|||6
ilex-guayusa-leaf-extract|Ilex Guayusa Leaf Extract|||plant_extract|||3
ilex-paraguariensis-leaf-extract|Ilex Paraguariensis Leaf Extract|Yerba mate leaf extract||plant_extract|||14
illicium-verum-fruit-extract|Illicium Verum Fruit Extract|Star anise fruit extract||plant_extract|||3
impatiens-glandulifera-flower-extract|Impatiens Glandulifera Flower Extract|||plant_extract|||1
imperata-cylindrica-root-extract|Imperata Cylindrica Root Extract|||plant_extract|||1
indigofera-tinctoria-extract|Indigofera Tinctoria Extract|Indigo extract||plant_extract|||1
indigofera-tinctoria-leaf-extract|Indigofera Tinctoria Leaf Extract|Indigo leaf extract||plant_extract|||6
inga-alba-bark-extract|Inga Alba Bark Extract|||plant_extract|||3
inonotus-obliquus-extract|Inonotus Obliquus Extract|||plant_extract|||3
inula-crithmoide-flower-leaf-extract|Inula Crithmoide Flower/Leaf Extract|||plant_extract|||3
ipomoea-batatas-extract|Ipomoea Batatas Extract|||plant_extract|||1
ipomoea-batatas-root-extract|Ipomoea Batatas Root Extract|||plant_extract|||1
iris-florentina-root-extract|Iris Florentina Root Extract|Orris root extract||plant_extract|||23
iris-florentina-root-powder|Iris Florentina Root Powder|Orris root powder||plant_extract|||1
iris-germanica-root-extract|Iris Germanica Root Extract|||plant_extract|||1
iris-pallida-root-extract|Iris Pallida Root Extract|||plant_extract|||1
isatis-tinctoria-leaf-extract|Isatis Tinctoria Leaf Extract|||plant_extract|||1
isochrysis-galbana-extract|Isochrysis Galbana Extract|||plant_extract|||8
isodonis-japonicus-leaf-stalk-extract|Isodonis Japonicus Leaf/Stalk Extract|||plant_extract|||1
jania-rubens-extract|Jania Rubens Extract|||plant_extract|||1
jasmine-oil-extract|Jasmine Oil/Extract|||plant_extract|||1
jasminum-grandiflorum-flower-extract|Jasminum Grandiflorum Flower Extract|||plant_extract|||14
jasminum-officinale-extract|Jasminum Officinale Extract|Jasmine extract||plant_extract|||17
jasminum-officinale-flower-extract|Jasminum Officinale Flower Extract|Jasmine flower extract||plant_extract|||56
jasminum-officinale-flower-leaf-extract|Jasminum Officinale Flower/Leaf Extract|||plant_extract|||6
jasminum-sambac-flower-extract|Jasminum Sambac Flower Extract|||plant_extract|||3
juglans-nigra-leaf-extract|Juglans Nigra Leaf Extract|Black walnut leaf extract||plant_extract|||1
juglans-nigra-shell-extract|Juglans Nigra Shell Extract|Black walnut shell extract||plant_extract|||6
juglans-regia-flower-extract|Juglans Regia Flower Extract|Walnut flower extract||plant_extract|||1
juglans-regia-seed-extract|Juglans Regia Seed Extract|Walnut seed extract||plant_extract|||3
juglans-regia-shell-extract|Juglans Regia Shell Extract|Walnut shell extract||plant_extract|||3
juniperus-communis-fruit-extract|Juniperus Communis Fruit Extract|Juniper fruit extract||plant_extract|||8
juniperus-oxycedrus-wood-extract|Juniperus Oxycedrus Wood Extract|||plant_extract|||1
juniperus-sibirica-needle-extract|Juniperus Sibirica Needle Extract|||plant_extract|||1
kaempferia-galanga-root-extract|Kaempferia Galanga Root Extract|||plant_extract|||28
kalanchoe-daigremontiana-leaf-extract|Kalanchoe Daigremontiana Leaf Extract|||plant_extract|||1
kalanchoe-pinnata-leaf-extract|Kalanchoe Pinnata Leaf Extract|||plant_extract|||1
kappaphycus-alvarezii-extract|Kappaphycus Alvarezii Extract|||plant_extract|||11
kigelia-africana-fruit-extract|Kigelia Africana Fruit Extract|||plant_extract|||6
krameria-triandra-root-extract|Krameria Triandra Root Extract|||plant_extract|||1
lactuca-scariola-sativa-leaf-extract|Lactuca Scariola Sativa Leaf Extract|||plant_extract|||1
laminaria-digitata-extract|Laminaria Digitata Extract|||plant_extract|||37
laminaria-digitata-powder|Laminaria Digitata Powder|Kelp powder||plant_extract|||1
laminaria-hyperborea-extract|Laminaria Hyperborea Extract|||plant_extract|||1
laminaria-japonica-extract|Laminaria Japonica Extract|||plant_extract|||3
laminaria-ochroleuca-extract|Laminaria Ochroleuca Extract|||plant_extract|||4
laminaria-saccharina-extract|Laminaria Saccharina Extract|Sugar kelp extract||plant_extract|||39
lamium-album-extract|Lamium Album Extract|White nettle extract||plant_extract|||17
lamium-album-flower-leaf-stem-extract|Lamium Album Flower/Leaf/Stem Extract|||plant_extract|||6
lapsana-communis-flower-leaf-stem-extract|Lapsana Communis Flower/Leaf/Stem Extract|||plant_extract|||1
larix-europaea-wood-extract|Larix Europaea Wood Extract|Larch wood extract||plant_extract|||31
larrea-divaricata-extract|Larrea Divaricata Extract|||plant_extract|||6
lathyrus-odoratus-flower-extract|Lathyrus Odoratus Flower Extract|||plant_extract|||1
laurus-nobilis-leaf-extract|Laurus Nobilis Leaf Extract|Bay laurel leaf extract||plant_extract|||3
laurus-nobilis-leaf-stem-water|Laurus Nobilis Leaf/Stem Water|Bay laurel water||plant_extract|||1
lavandula-angustifolia-extract|Lavandula Angustifolia Extract|Lavender extract||plant_extract|||14
lavandula-angustifolia-flower-extract|Lavandula Angustifolia Flower Extract|Lavender flower extract||plant_extract|||99
lavandula-angustifolia-flower-leaf-stem-extract|Lavandula Angustifolia Flower/Leaf/Stem Extract|||plant_extract|||8
lavandula-angustifolia-flower-water|Lavandula Angustifolia Flower Water|Lavender flower water||plant_extract|||14
lavandula-angustifolia-water|Lavandula Angustifolia Water|Lavender water||plant_extract|||20
lavandula-hybrida-extract|Lavandula Hybrida Extract|Lavandin extract||plant_extract|||3
lavandula-hybrida-flower-extract|Lavandula Hybrida Flower Extract|Lavandin flower extract||plant_extract|||1
lavandula-hybrida-flower-water|Lavandula Hybrida Flower Water|Lavandin flower water||plant_extract|||6
lavandula-oil-extract|Lavandula Oil/Extract|||plant_extract|||8
lawsonia-inermis-extract|Lawsonia Inermis Extract|Henna extract||plant_extract|||23
lawsonia-inermis-flower-fruit-leaf-extract|Lawsonia Inermis Flower/Fruit/Leaf Extract|||plant_extract|||3
lawsonia-inermis-leaf-extract|Lawsonia Inermis Leaf Extract|Henna leaf extract||plant_extract|||14
lens-esculenta-fruit-extract|Lens Esculenta Fruit Extract|Lentil fruit extract||plant_extract|||6
lens-esculenta-seed-extract|Lens Esculenta Seed Extract|Lentil seed extract||plant_extract|||6
lentinus-edodes-extract|Lentinus Edodes Extract|Shiitake extract||plant_extract|||28
leontopodium-alpinum-callus-culture-extract|Leontopodium Alpinum Callus Culture Extract|||plant_extract|||11
leontopodium-alpinum-extract|Leontopodium Alpinum Extract|Edelweiss extract||plant_extract|||100
leontopodium-alpinum-flower-extract|Leontopodium Alpinum Flower Extract|Edelweiss flower extract||plant_extract|||1
leontopodium-alpinum-flower-leaf-extract|Leontopodium Alpinum Flower/Leaf Extract|||plant_extract|||56
lepidium-meyenii-root-extract|Lepidium Meyenii Root Extract|Maca root extract||plant_extract|||23
lepidium-sativum-sprout-extract|Lepidium Sativum Sprout Extract|||plant_extract|||17
lespedeza-capitata-leaf-stem-extract|Lespedeza Capitata Leaf/Stem Extract|||plant_extract|||1
lilium-candidum-bulb-extract|Lilium Candidum Bulb Extract|White lily bulb extract||plant_extract|||2
lilium-candidum-flower-extract|Lilium Candidum Flower Extract|White lily flower extract||plant_extract|||17
lilium-tigrinum-bulb-extract|Lilium Tigrinum Bulb Extract|||plant_extract|||1
lilium-tigrinum-extract|Lilium Tigrinum Extract|||plant_extract|||1
limonium-gerberi-extract|Limonium Gerberi Extract|||plant_extract|||3
limonium-vulgare-flower-leaf-stem-extract|Limonium Vulgare Flower/Leaf/Stem Extract|||plant_extract|||3
lindera-strychnifolia-root-extract|Lindera Strychnifolia Root Extract|||plant_extract|||3
linum-usitatissimum-flower-extract|Linum Usitatissimum Flower Extract|Flax flower extract||plant_extract|||23
linum-usitatissimum-seed-extract|Linum Usitatissimum Seed Extract|Flaxseed extract|Flaxseed Gel|plant_extract|||93
lippia-citriodora-leaf-extract|Lippia Citriodora Leaf Extract|Lemon verbena leaf extract||plant_extract|||6
lippia-citriodora-leaf-water|Lippia Citriodora Leaf Water|Lemon verbena leaf water||plant_extract|||6
lippia-citriodora-water|Lippia Citriodora Water|Lemon verbena water||plant_extract|||1
lippia-citrodora-leaf-water|Lippia Citrodora Leaf Water|||plant_extract|||1
litchi-chinensis-fruit-extract|Litchi Chinensis Fruit Extract|Lychee fruit extract||plant_extract|||71
litchi-chinensis-pericarp-extract|Litchi Chinensis Pericarp Extract|||plant_extract|||71
litchi-chinensis-seed-powder|Litchi Chinensis Seed Powder|Lychee seed powder||plant_extract|||1
lithospermum-erythrorhizon-root-extract|Lithospermum Erythrorhizon Root Extract|||plant_extract|||3
lithothamnion-calcareum-extract|Lithothamnion Calcareum Extract|||plant_extract|||6
lonicera-caprifolium-extract|Lonicera Caprifolium Extract|Honeysuckle extract||plant_extract|||3
lonicera-caprifolium-flower-extract|Lonicera Caprifolium Flower Extract|Honeysuckle flower extract||plant_extract|||20
lonicera-japonica-flower-extract|Lonicera Japonica Flower Extract|||plant_extract|||17
lotus-corniculatus-flower-extract|Lotus Corniculatus Flower Extract|||plant_extract|||1
luffa-cylindrica-fruit|Luffa Cylindrica Fruit|||plant_extract|||1
lupinus-albus-seed-extract|Lupinus Albus Seed Extract|Lupine seed extract||plant_extract|||3
lycium-barbarum-fruit-extract|Lycium Barbarum Fruit Extract|Goji fruit extract||plant_extract|||28
lycium-chinense-fruit-extract|Lycium Chinense Fruit Extract|||plant_extract|||1
macadamia-ternifolia-seed-extract|Macadamia Ternifolia Seed Extract|Macadamia seed extract||plant_extract|||3
macrocystis-pyrifera-extract|Macrocystis Pyrifera Extract|Kelp extract||plant_extract|||96
magnolia-acuminata-bark-extract|Magnolia Acuminata Bark Extract|||plant_extract|||1
magnolia-biondii-bark-extract|Magnolia Biondii Bark Extract|||plant_extract|||1
magnolia-biondii-bud-flower-extract|Magnolia Biondii Bud/Flower Extract|||plant_extract|||1
magnolia-biondii-flower-extract|Magnolia Biondii Flower Extract|||plant_extract|||1
magnolia-grandiflora-flower-extract|Magnolia Grandiflora Flower Extract|||plant_extract|||1
magnolia-kobus-bark-extract|Magnolia Kobus Bark Extract|||plant_extract|||1
magnolia-liliflora-flower-extract|Magnolia Liliflora Flower Extract|||plant_extract|||1
magnolia-officinalis-bark-extract|Magnolia Officinalis Bark Extract|Magnolia bark extract||plant_extract|||8
magnolia-officinalis-flower-extract|Magnolia Officinalis Flower Extract|Magnolia flower extract||plant_extract|||3
malpighia-emarginata-seed-extract|Malpighia Emarginata Seed Extract|||plant_extract|||1
malpighia-glabra-fruit-extract|Malpighia Glabra Fruit Extract|Acerola fruit extract||plant_extract|||6
malpighia-punicifolia-fruit-extract|Malpighia Punicifolia Fruit Extract|||plant_extract|||3
malt-extract|Malt Extract|||plant_extract|||1
malus-domestica-fruit-cell-culture-extract|Malus Domestica Fruit Cell Culture Extract|||plant_extract|||17
malus-domestica-fruit-extract|Malus Domestica Fruit Extract|||plant_extract|||3
malus-domestica-fruit-water|Malus Domestica Fruit Water|||plant_extract|||1
malva-sylvestris-extract|Malva Sylvestris Extract|Mallow extract||plant_extract|||8
malva-sylvestris-flower-extract|Malva Sylvestris Flower Extract|Mallow flower extract||plant_extract|||34
malva-sylvestris-flower-leaf-extract|Malva Sylvestris Flower/Leaf Extract|||plant_extract|||3
malva-sylvestris-flower-leaf-stem-extract|Malva Sylvestris Flower/Leaf/Stem Extract|||plant_extract|||3
malva-sylvestris-leaf-extract|Malva Sylvestris Leaf Extract|Mallow leaf extract||plant_extract|||3
mangifera-indica-fruit|Mangifera Indica Fruit|Mango fruit||plant_extract|||1
mangifera-indica-fruit-extract|Mangifera Indica Fruit Extract|Mango fruit extract||plant_extract|||56
mangifera-indica-juice|Mangifera Indica Juice|Mango juice||plant_extract|||8
mangifera-indica-leaf-extract|Mangifera Indica Leaf Extract|Mango leaf extract||plant_extract|||3
mangifera-indica-pulp-extract|Mangifera Indica Pulp Extract|Mango pulp extract||plant_extract|||1
mangifera-indica-seed-extract|Mangifera Indica Seed Extract|Mango seed extract||plant_extract|||1
maranta-arundinacea-root-extract|Maranta Arundinacea Root Extract|Arrowroot extract||plant_extract|||1
marrubium-vulgare-extract|Marrubium Vulgare Extract|||plant_extract|||1
medicago-sativa-extract|Medicago Sativa Extract|Alfalfa extract||plant_extract|||11
medicago-sativa-leaf-powder|Medicago Sativa Leaf Powder|Alfalfa leaf powder||plant_extract|||1
medicago-sativa-seed-powder|Medicago Sativa Seed Powder|Alfalfa seed powder||plant_extract|||1
melaleuca-alternifolia-extract|Melaleuca Alternifolia Extract|Tea tree extract||plant_extract|||3
melaleuca-alternifolia-flower-leaf-stem-extract|Melaleuca Alternifolia Flower/Leaf/Stem Extract|||plant_extract|||1
melaleuca-alternifolia-leaf|Melaleuca Alternifolia Leaf|Tea tree leaf||plant_extract|||1
melaleuca-alternifolia-leaf-extract|Melaleuca Alternifolia Leaf Extract|Tea tree leaf extract||plant_extract|||3
melaleuca-alternifolia-leaf-water|Melaleuca Alternifolia Leaf Water|Tea tree leaf water||plant_extract|||3
melia-azadirachta-bark-extract|Melia Azadirachta Bark Extract|Neem bark extract||plant_extract|||6
melia-azadirachta-extract|Melia Azadirachta Extract|Neem extract||plant_extract|||17
melia-azadirachta-flower-extract|Melia Azadirachta Flower Extract|Neem flower extract||plant_extract|||28
melia-azadirachta-leaf-extract|Melia Azadirachta Leaf Extract|Neem leaf extract||plant_extract|||85
melia-azadirachta-seed-extract|Melia Azadirachta Seed Extract|Neem seed extract||plant_extract|||1
melilotus-officinalis-extract|Melilotus Officinalis Extract|||plant_extract|||6
melissa-officinalis-extract|Melissa Officinalis Extract|Lemon balm extract||plant_extract|||8
melissa-officinalis-flower-leaf-stem-water|Melissa Officinalis Flower/Leaf/Stem Water|Lemon balm water||plant_extract|||14
melissa-officinalis-flower-water|Melissa Officinalis Flower Water|Lemon balm flower water||plant_extract|||11
melissa-officinalis-leaf-extract|Melissa Officinalis Leaf Extract|Lemon balm leaf extract||plant_extract|||62
melissa-officinalis-leaf-powder|Melissa Officinalis Leaf Powder|Lemon balm leaf powder||plant_extract|||1
melissa-officinalis-leaf-water|Melissa Officinalis Leaf Water|Lemon balm leaf water||plant_extract|||1
mentha-aquatica-extract|Mentha Aquatica Extract|||plant_extract|||1
mentha-aquatica-flower-leaf-stem-extract|Mentha Aquatica Flower/Leaf/Stem Extract|||plant_extract|||1
mentha-aquatica-leaf-extract|Mentha Aquatica Leaf Extract|||plant_extract|||8
mentha-arvensis-branch-leaf-extract|Mentha Arvensis Branch/Leaf Extract|||plant_extract|||1
mentha-arvensis-extract|Mentha Arvensis Extract|Wild mint extract||plant_extract|||1
mentha-arvensis-leaf-extract|Mentha Arvensis Leaf Extract|Wild mint leaf extract||plant_extract|||11
mentha-piperita-extract|Mentha Piperita Extract|Peppermint extract||plant_extract|||11
mentha-piperita-flower-leaf-stem-extract|Mentha Piperita Flower/Leaf/Stem Extract|||plant_extract|||1
mentha-piperita-herb-extract|Mentha Piperita Herb Extract|Peppermint herb extract||plant_extract|||1
mentha-piperita-leaf-extract|Mentha Piperita Leaf Extract|Peppermint leaf extract||plant_extract|||87
mentha-piperita-leaf-water|Mentha Piperita Leaf Water|Peppermint leaf water||plant_extract|||3
mentha-piperita-water|Mentha Piperita Water|Peppermint water||plant_extract|||3
mentha-rotundifolia-leaf-extract|Mentha Rotundifolia Leaf Extract|||plant_extract|||1
mentha-spicata-flower-leaf-stem-extract|Mentha Spicata Flower/Leaf/Stem Extract|Spearmint extract||plant_extract|||3
mentha-spicata-leaf-extract|Mentha Spicata Leaf Extract|||plant_extract|||1
mentha-suaveolens-leaf-extract|Mentha Suaveolens Leaf Extract|||plant_extract|||11
mentha-viridis-extract|Mentha Viridis Extract|||plant_extract|||1
mentha-viridis-leaf-extract|Mentha Viridis Leaf Extract|Spearmint leaf extract||plant_extract|||3
mentha-viridis-leaf-stem-water|Mentha Viridis Leaf/Stem Water|Spearmint water||plant_extract|||1
menyanthes-trifoliata-leaf-extract|Menyanthes Trifoliata Leaf Extract|||plant_extract|||1
michelia-alba-flower-extract|Michelia Alba Flower Extract|||plant_extract|||1
mimosa-tenuiflora-bark-extract|Mimosa Tenuiflora Bark Extract|||plant_extract|||3
mimusops-elengi-flower-extract|Mimusops Elengi Flower Extract|||plant_extract|||1
mirabilis-jalapa-extract|Mirabilis Jalapa Extract|||plant_extract|||1
mitracarpus-scaber-extract|Mitracarpus Scaber Extract|||plant_extract|||1
molasses-extract|Molasses Extract|||plant_extract|||1
morinda-citrifolia-extract|Morinda Citrifolia Extract|Noni extract||plant_extract|||3
morinda-citrifolia-fruit-extract|Morinda Citrifolia Fruit Extract|Noni fruit extract||plant_extract|||17
morinda-citrifolia-fruit-juice|Morinda Citrifolia Fruit Juice|Noni fruit juice||plant_extract|||1
morinda-citrifolia-fruit-powder|Morinda Citrifolia Fruit Powder|Noni fruit powder||plant_extract|||3
morinda-citrifolia-leaf-extract|Morinda Citrifolia Leaf Extract|Noni leaf extract||plant_extract|||1
moringa-oleifera-leaf-extract|Moringa Oleifera Leaf Extract|Moringa leaf extract||plant_extract|||23
moringa-oleifera-seed-extract|Moringa Oleifera Seed Extract|Moringa seed extract||plant_extract|||87
morus-alba-bark-extract|Morus Alba Bark Extract|Mulberry bark extract||plant_extract|||3
morus-alba-extract|Morus Alba Extract|Mulberry extract||plant_extract|||1
morus-alba-fruit-extract|Morus Alba Fruit Extract|Mulberry fruit extract||plant_extract|||1
morus-alba-leaf-extract|Morus Alba Leaf Extract|Mulberry leaf extract||plant_extract|||6
morus-alba-root-extract|Morus Alba Root Extract|Mulberry root extract||plant_extract|||8
morus-bombycis-root-extract|Morus Bombycis Root Extract|||plant_extract|||1
morus-nigra-fruit-extract|Morus Nigra Fruit Extract|||plant_extract|||3
morus-nigra-leaf-extract|Morus Nigra Leaf Extract|||plant_extract|||1
mucor-miehei-extract|Mucor Miehei Extract|||plant_extract|||3
mucuna-pruriens-seed-extract|Mucuna Pruriens Seed Extract|||plant_extract|||1
musa-paradisiaca-fruit-juice|Musa Paradisiaca Fruit Juice|Banana fruit juice||plant_extract|||37
musa-sapientum-flower-extract|Musa Sapientum Flower Extract|Banana flower extract||plant_extract|||6
musa-sapientum-fruit-extract|Musa Sapientum Fruit Extract|Banana fruit extract||plant_extract|||23
musa-sapientum-leaf-extract|Musa Sapientum Leaf Extract|Banana leaf extract||plant_extract|||6
musa-sapientum-peel-extract|Musa Sapientum Peel Extract|Banana peel extract||plant_extract|||8
musa-sapientum-pulp-extract|Musa Sapientum Pulp Extract|Banana pulp extract||plant_extract|||6
myrica-cerifera-fruit-extract|Myrica Cerifera Fruit Extract|Bayberry fruit extract||plant_extract|||1
myristica-fragrans-extract|Myristica Fragrans Extract|Nutmeg extract||plant_extract|||1
myristica-fragrans-fruit-extract|Myristica Fragrans Fruit Extract|Nutmeg fruit extract||plant_extract|||3
myrothamnus-flabellifolia-callus-culture-extract|Myrothamnus Flabellifolia Callus Culture Extract|||plant_extract|||1
myrothamnus-flabellifolia-leaf-extract|Myrothamnus Flabellifolia Leaf Extract|||plant_extract|||17
myroxylon-balsamum-pereirae-balsam-extract|Myroxylon Balsamum Pereirae Balsam Extract|||plant_extract|||1
myrtus-communis-leaf-extract|Myrtus Communis Leaf Extract|Myrtle leaf extract||plant_extract|||3
myrtus-communis-leaf-water|Myrtus Communis Leaf Water|Myrtle leaf water||plant_extract|||1
nannochloropsis-oculata-extract|Nannochloropsis Oculata Extract|||plant_extract|||1
nasturtium-officinale-extract|Nasturtium Officinale Extract|Watercress extract||plant_extract|||42
nasturtium-officinale-flower-leaf-extract|Nasturtium Officinale Flower/Leaf Extract|||plant_extract|||14
nasturtium-officinale-leaf-extract|Nasturtium Officinale Leaf Extract|Watercress leaf extract||plant_extract|||1
nelumbium-speciosum-flower-extract|Nelumbium Speciosum Flower Extract|||plant_extract|||11
nelumbo-nucifera-callus-culture-extract|Nelumbo Nucifera Callus Culture Extract|||plant_extract|||3
nelumbo-nucifera-flower-extract|Nelumbo Nucifera Flower Extract|Lotus flower extract||plant_extract|||20
nelumbo-nucifera-flower-water|Nelumbo Nucifera Flower Water|Lotus flower water||plant_extract|||6
nelumbo-nucifera-leaf-cell-extract|Nelumbo Nucifera Leaf Cell Extract|||plant_extract|||1
nelumbo-nucifera-leaf-extract|Nelumbo Nucifera Leaf Extract|Lotus leaf extract||plant_extract|||1
nelumbo-nucifera-root-extract|Nelumbo Nucifera Root Extract|Lotus root extract||plant_extract|||1
nelumbo-nucifera-root-water|Nelumbo Nucifera Root Water|Lotus root water||plant_extract|||1
nelumbo-nucifera-seed-powder|Nelumbo Nucifera Seed Powder|Lotus seed powder||plant_extract|||1
neochloris-oleoabundans-extract|Neochloris Oleoabundans Extract|||plant_extract|||1
nepeta-cataria|Nepeta Cataria|||plant_extract|||1
nepeta-cataria-extract|Nepeta Cataria Extract|||plant_extract|||1
nephelium-lappaceum-seed-extract|Nephelium Lappaceum Seed Extract|Rambutan seed extract||plant_extract|||11
nicotiana-sylvestris-leaf-cell-culture|Nicotiana Sylvestris Leaf Cell Culture|||plant_extract|||1
nigella-sativa-seed-extract|Nigella Sativa Seed Extract|Black seed extract||plant_extract|||3
nymphaea-alba-flower-extract|Nymphaea Alba Flower Extract|||plant_extract|||6
nymphaea-alba-root-extract|Nymphaea Alba Root Extract|||plant_extract|||6
nymphaea-caerulea-flower-extract|Nymphaea Caerulea Flower Extract|||plant_extract|||8
nymphaea-caerulea-flower-water|Nymphaea Caerulea Flower Water|||plant_extract|||1
nymphaea-odorata-root-extract|Nymphaea Odorata Root Extract|||plant_extract|||3
ocimum-basilicum-extract|Ocimum Basilicum Extract|||plant_extract|||3
ocimum-basilicum-flower-leaf-extract|Ocimum Basilicum Flower/Leaf Extract|Basil extract||plant_extract|||14
ocimum-basilicum-hairy-root-culture-extract|Ocimum Basilicum Hairy Root Culture Extract|||plant_extract|||17
ocimum-basilicum-leaf-extract|Ocimum Basilicum Leaf Extract|Basil leaf extract||plant_extract|||34
ocimum-sanctum-leaf-extract|Ocimum Sanctum Leaf Extract|Tulsi leaf extract||plant_extract|||23
oenothera-biennis-extract|Oenothera Biennis Extract|Evening primrose extract||plant_extract|||1
oenothera-biennis-flower-extract|Oenothera Biennis Flower Extract|Evening primrose flower extract||plant_extract|||1
oenothera-biennis-root-extract|Oenothera Biennis Root Extract|Evening primrose root extract||plant_extract|||3
oenothera-biennis-seed-extract|Oenothera Biennis Seed Extract|Evening primrose seed extract||plant_extract|||1
olea-europaea-fruit-extract|Olea Europaea Fruit Extract|Olive fruit extract||plant_extract|||25
olea-europaea-leaf-extract|Olea Europaea Leaf Extract|Olive leaf extract||plant_extract|||45
olea-europaea-sap-extract|Olea Europaea Sap Extract|||plant_extract|||3
olea-europaea-seed-powder|Olea Europaea Seed Powder|Olive seed powder||plant_extract|||1
ononis-spinosa-root-extract|Ononis Spinosa Root Extract|||plant_extract|||3
onopordum-acanthium-flower-leaf-stem-extract|Onopordum Acanthium Flower/Leaf/Stem Extract|||plant_extract|||1
ophiopogon-japonicus-root-extract|Ophiopogon Japonicus Root Extract|||plant_extract|||1
opuntia-ficus-indica-extract|Opuntia Ficus-Indica Extract|Prickly pear extract||plant_extract|||3
opuntia-ficus-indica-fruit-extract|Opuntia Ficus-Indica Fruit Extract|||plant_extract|||17
opuntia-ficus-indica-fruit-water|Opuntia Ficus-Indica Fruit Water|Prickly pear fruit water||plant_extract|||1
opuntia-ficus-indica-leaf-cell-extract|Opuntia Ficus-Indica Leaf Cell Extract|||plant_extract|||1
opuntia-ficus-indica-stem-extract|Opuntia Ficus-Indica Stem Extract|Prickly pear stem extract||plant_extract|||14
opuntia-streptacantha-flower-extract|Opuntia Streptacantha Flower Extract|||plant_extract|||1
opuntia-tuna-flower-stem-extract|Opuntia Tuna Flower/Stem Extract|||plant_extract|||1
opuntia-tuna-fruit-extract|Opuntia Tuna Fruit Extract|Prickly pear fruit extract||plant_extract|||28
opuntia-vulgaris-extract|Opuntia Vulgaris Extract|||plant_extract|||6
opuntia-vulgaris-leaf-extract|Opuntia Vulgaris Leaf Extract|||plant_extract|||3
orchid-extract|Orchid Extract|||plant_extract|||1
orchis-mascula-extract|Orchis Mascula Extract|||plant_extract|||3
orchis-mascula-flower-extract|Orchis Mascula Flower Extract|||plant_extract|||11
orchis-morio-flower-extract|Orchis Morio Flower Extract|||plant_extract|||1
origanum-vulgare-leaf-extract|Origanum Vulgare Leaf Extract|Oregano leaf extract||plant_extract|||6
ormenis-mixta-flower-water|Ormenis Mixta Flower Water|||plant_extract|||1
ormenis-multicaulis-extract|Ormenis Multicaulis Extract|||plant_extract|||1
oroxylum-indicum-root-extract|Oroxylum Indicum Root Extract|||plant_extract|||11
orthosiphon-stamineus-extract|Orthosiphon Stamineus Extract|||plant_extract|||1
oryza-sativa-bran-extract|Oryza Sativa Bran Extract|Rice bran extract||plant_extract|||120
oryza-sativa-bran-water|Oryza Sativa Bran Water|Rice bran water||plant_extract|||11
oryza-sativa-extract|Oryza Sativa Extract|Rice extract|Rice Water;Oryza Sativa Water|plant_extract|||140
oryza-sativa-germ-extract|Oryza Sativa Germ Extract|Rice germ extract||plant_extract|||3
oryza-sativa-hull-powder|Oryza Sativa Hull Powder|||plant_extract|||6
oryza-sativa-lees-extract|Oryza Sativa Lees Extract|||plant_extract|||1
oryza-sativa-powder|Oryza Sativa Powder|Rice powder||plant_extract|||8
osmanthus-fragrans-flower-extract|Osmanthus Fragrans Flower Extract|||plant_extract|||1
oxalis-tetraphylla-extract|Oxalis Tetraphylla Extract|||plant_extract|||1
padina-pavonica-thallus-extract|Padina Pavonica Thallus Extract|||plant_extract|||1
paeonia-albiflora-flower-extract|Paeonia Albiflora Flower Extract|Peony flower extract||plant_extract|||8
paeonia-albiflora-root-extract|Paeonia Albiflora Root Extract|Peony root extract||plant_extract|||8
paeonia-lactiflora-extract|Paeonia Lactiflora Extract|Peony extract||plant_extract|||1
paeonia-lactiflora-root-extract|Paeonia Lactiflora Root Extract|||plant_extract|||8
paeonia-officinalis-flower-extract|Paeonia Officinalis Flower Extract|||plant_extract|||17
paeonia-suffruticosa-branch-flower-leaf-extract|Paeonia Suffruticosa Branch/Flower/Leaf Extract|||plant_extract|||11
paeonia-suffruticosa-root-extract|Paeonia Suffruticosa Root Extract|Tree peony root extract||plant_extract|||11
palmaria-palmata-extract|Palmaria Palmata Extract|Dulse extract||plant_extract|||17
palmitoyl-grape-seed-extract|Palmitoyl Grape Seed Extract|||plant_extract|||3
palmitoyl-grapevine-shoot-extract|Palmitoyl Grapevine Shoot Extract|||plant_extract|||1
panax-ginseng-extract|Panax Ginseng Extract|||plant_extract|||3
panax-ginseng-flower-extract|Panax Ginseng Flower Extract|Ginseng flower extract||plant_extract|||1
panax-ginseng-leaf-stem-extract|Panax Ginseng Leaf/Stem Extract|Ginseng extract||plant_extract|||11
panax-ginseng-root-extract|Panax Ginseng Root Extract|Ginseng root extract||plant_extract|||140
panax-notoginseng-root-extract|Panax Notoginseng Root Extract|||plant_extract|||1
panax-quinquefolius-root-extract|Panax Quinquefolius Root Extract|||plant_extract|||3
pancratium-maritimum-extract|Pancratium Maritimum Extract|||plant_extract|||1
panicum-miliaceum-extract|Panicum Miliaceum Extract|Millet extract||plant_extract|||1
panicum-miliaceum-seed-extract|Panicum Miliaceum Seed Extract|Millet seed extract||plant_extract|||6
papaver-rhoeas-flower-extract|Papaver Rhoeas Flower Extract|||plant_extract|||1
papaver-rhoeas-petal-extract|Papaver Rhoeas Petal Extract|||plant_extract|||1
papaver-somniferum-seed|Papaver Somniferum Seed|||plant_extract|||1
passiflora-edulis-fruit-extract|Passiflora Edulis Fruit Extract|Passion fruit extract||plant_extract|||6
passiflora-edulis-fruit-juice|Passiflora Edulis Fruit Juice|Passion fruit juice||plant_extract|||3
passiflora-incarnata-extract|Passiflora Incarnata Extract|Passionflower extract||plant_extract|||31
passiflora-incarnata-flower-extract|Passiflora Incarnata Flower Extract|||plant_extract|||25
passiflora-incarnata-fruit-extract|Passiflora Incarnata Fruit Extract|Passionflower fruit extract||plant_extract|||14
paullinia-cupana-seed-extract|Paullinia Cupana Seed Extract|Guarana seed extract||plant_extract|||25
pelvetia-canaliculata-extract|Pelvetia Canaliculata Extract|||plant_extract|||20
perilla-ocymoides-seed-extract|Perilla Ocymoides Seed Extract|Perilla seed extract||plant_extract|||8
persea-gratissima-fruit-extract|Persea Gratissima Fruit Extract|Avocado fruit extract||plant_extract|||68
persea-gratissima-fruit-powder|Persea Gratissima Fruit Powder|Avocado fruit powder||plant_extract|||3
persea-gratissima-leaf-extract|Persea Gratissima Leaf Extract|Avocado leaf extract||plant_extract|||1
peucedanum-graveolens-extract|Peucedanum Graveolens Extract|||plant_extract|||1
peucedanum-ostruthium-leaf-extract|Peucedanum Ostruthium Leaf Extract|||plant_extract|||1
peumus-boldus-leaf-extract|Peumus Boldus Leaf Extract|||plant_extract|||1
phalaenopsis-amabilis-extract|Phalaenopsis Amabilis Extract|||plant_extract|||1
phalaenopsis-amabilis-flower-extract|Phalaenopsis Amabilis Flower Extract|||plant_extract|||11
phaseolus-lunatus-seed-extract|Phaseolus Lunatus Seed Extract|||plant_extract|||1
phaseolus-radiatus-seed-extract|Phaseolus Radiatus Seed Extract|||plant_extract|||1
phaseolus-radiatus-sprout-extract|Phaseolus Radiatus Sprout Extract|||plant_extract|||1
phellinus-linteus-extract|Phellinus Linteus Extract|||plant_extract|||14
phellodendron-amurense-bark|Phellodendron Amurense Bark|||plant_extract|||1
phellodendron-amurense-bark-extract|Phellodendron Amurense Bark Extract|||plant_extract|||3
phoenix-dactylifera-fruit-extract|Phoenix Dactylifera Fruit Extract|Date fruit extract||plant_extract|||1
phormidium-persicinum-extract|Phormidium Persicinum Extract|||plant_extract|||1
phormium-tenax-extract|Phormium Tenax Extract|||plant_extract|||1
phyllanthus-emblica-extract|Phyllanthus Emblica Extract|Amla extract||plant_extract|||6
phyllanthus-emblica-fruit-extract|Phyllanthus Emblica Fruit Extract|Amla fruit extract||plant_extract|||59
phyllanthus-emblica-fruit-powder|Phyllanthus Emblica Fruit Powder|||plant_extract|||3
phyllostachys-bambusoides-extract|Phyllostachys Bambusoides Extract|||plant_extract|||3
phyllostachys-bambusoides-juice|Phyllostachys Bambusoides Juice|||plant_extract|||6
physalis-alkekengi-calyx-extract|Physalis Alkekengi Calyx Extract|||plant_extract|||1
physalis-angulata-extract|Physalis Angulata Extract|||plant_extract|||1
picea-abies-leaf-extract|Picea Abies Leaf Extract|||plant_extract|||1
picea-abies-wood-extract|Picea Abies Wood Extract|||plant_extract|||1
picea-mariana-bark-extract|Picea Mariana Bark Extract|||plant_extract|||3
picea-obovata-needle-extract|Picea Obovata Needle Extract|||plant_extract|||1
pikea-robusta-extract|Pikea Robusta Extract|||plant_extract|||3
pimpinella-anisum-fruit-extract|Pimpinella Anisum Fruit Extract|Anise fruit extract||plant_extract|||3
pimpinella-anisum-seed-extract|Pimpinella Anisum Seed Extract|Anise seed extract||plant_extract|||3
pinus-densiflora-bark-extract|Pinus Densiflora Bark Extract|||plant_extract|||3
pinus-densiflora-leaf-extract|Pinus Densiflora Leaf Extract|||plant_extract|||3
pinus-palustris-leaf-extract|Pinus Palustris Leaf Extract|||plant_extract|||1
pinus-pinaster-bark-bud-extract|Pinus Pinaster Bark/Bud Extract|||plant_extract|||1
pinus-pinaster-bark-extract|Pinus Pinaster Bark Extract|||plant_extract|||3
pinus-pumila-needle-extract|Pinus Pumila Needle Extract|||plant_extract|||1
pinus-pumilio-leaf-extract|Pinus Pumilio Leaf Extract|||plant_extract|||1
pinus-sylvestris-bark-extract|Pinus Sylvestris Bark Extract|Pine bark extract||plant_extract|||6
pinus-sylvestris-bud-extract|Pinus Sylvestris Bud Extract|Pine bud extract||plant_extract|||11
pinus-sylvestris-leaf-extract|Pinus Sylvestris Leaf Extract|Pine leaf extract||plant_extract|||1
piper-longum-fruit-extract|Piper Longum Fruit Extract|||plant_extract|||1
piper-nigrum-fruit-extract|Piper Nigrum Fruit Extract|Black pepper fruit extract||plant_extract|||6
piper-nigrum-seed-extract|Piper Nigrum Seed Extract|Black pepper seed extract||plant_extract|||25
pistacia-vera-seed-extract|Pistacia Vera Seed Extract|Pistachio seed extract||plant_extract|||1
pisum-sativum-extract|Pisum Sativum Extract|Pea extract||plant_extract|||42
pisum-sativum-seed-extract|Pisum Sativum Seed Extract|Pea seed extract||plant_extract|||6
pisum-sativum-sprout-extract|Pisum Sativum Sprout Extract|Pea sprout extract||plant_extract|||17
plankton-extract|Plankton Extract|||plant_extract|||6
plantago-asiatica-extract|Plantago Asiatica Extract|||plant_extract|||1
plantago-lanceolata-leaf-extract|Plantago Lanceolata Leaf Extract|||plant_extract|||3
plantago-major-leaf-extract|Plantago Major Leaf Extract|||plant_extract|||1
plantago-ovata-seed-extract|Plantago Ovata Seed Extract|||plant_extract|||1
platanus-occidentalis-bark-extract|Platanus Occidentalis Bark Extract|||plant_extract|||1
plectranthus-barbatus-root-extract|Plectranthus Barbatus Root Extract|||plant_extract|||1
pleiogynium-timoriense-fruit-extract|Pleiogynium Timoriense Fruit Extract|||plant_extract|||1
plumeria-acutifolia-flower-extract|Plumeria Acutifolia Flower Extract|||plant_extract|||11
plumeria-alba-flower-extract|Plumeria Alba Flower Extract|||plant_extract|||3
plumeria-rubra-flower-extract|Plumeria Rubra Flower Extract|||plant_extract|||1
podocarpus-elatus-fruit-extract|Podocarpus Elatus Fruit Extract|||plant_extract|||3
pogostemon-cablin-leaf-extract|Pogostemon Cablin Leaf Extract|Patchouli leaf extract||plant_extract|||1
pogostemon-cablin-leaf-stem-extract|Pogostemon Cablin Leaf/Stem Extract|Patchouli extract||plant_extract|||3
pollen-extract|Pollen Extract|||plant_extract|||1
polygonatum-odoratum-rhizome-extract|Polygonatum Odoratum Rhizome Extract|||plant_extract|||1
polygonum-cuspidatum-root-extract|Polygonum Cuspidatum Root Extract|||plant_extract|||6
polygonum-fagopyrum-seed-extract|Polygonum Fagopyrum Seed Extract|||plant_extract|||1
polygonum-multiflorum-root-extract|Polygonum Multiflorum Root Extract|Fo-ti root extract||plant_extract|||25
polymnia-sonchifolia-root-juice|Polymnia Sonchifolia Root Juice|Yacon root juice||plant_extract|||11
polypodium-vulgare-rhizome-extract|Polypodium Vulgare Rhizome Extract|||plant_extract|||1
polyporus-umbellatus-extract|Polyporus Umbellatus Extract|||plant_extract|||1
poncirus-trifoliata-fruit-extract|Poncirus Trifoliata Fruit Extract|||plant_extract|||1
pongamia-pinnata-seed-extract|Pongamia Pinnata Seed Extract|||plant_extract|||1
populus-nigra-bud-extract|Populus Nigra Bud Extract|||plant_extract|||3
populus-tremuloides-bark-extract|Populus Tremuloides Bark Extract|||plant_extract|||6
poria-cocos-extract|Poria Cocos Extract|||plant_extract|||8
poria-cocos-sclerotium-extract|Poria Cocos Sclerotium Extract|||plant_extract|||1
porphyra-umbilicalis-extract|Porphyra Umbilicalis Extract|||plant_extract|||6
porphyra-yezoensis-extract|Porphyra Yezoensis Extract|||plant_extract|||1
porphyridium-cruentum-extract|Porphyridium Cruentum Extract|||plant_extract|||3
porphyridium-purpureum-extract|Porphyridium Purpureum Extract|||plant_extract|||1
portulaca-oleracea-extract|Portulaca Oleracea Extract|Purslane extract||plant_extract|||6
potentilla-erecta-root-extract|Potentilla Erecta Root Extract|||plant_extract|||1
poterium-officinale-root-extract|Poterium Officinale Root Extract|||plant_extract|||1
premna-serratifolia-root-extract|Premna Serratifolia Root Extract|||plant_extract|||11
primula-veris-extract|Primula Veris Extract|||plant_extract|||1
prunus-africana-bark-extract|Prunus Africana Bark Extract|||plant_extract|||3
prunus-amygdalus-amara-seed-extract|Prunus Amygdalus Amara Seed Extract|||plant_extract|||1
prunus-amygdalus-dulcis-flower-extract|Prunus Amygdalus Dulcis Flower Extract|Sweet almond flower extract||plant_extract|||3
prunus-amygdalus-dulcis-fruit-extract|Prunus Amygdalus Dulcis Fruit Extract|Sweet almond fruit extract||plant_extract|||54
prunus-amygdalus-dulcis-seed-extract|Prunus Amygdalus Dulcis Seed Extract|Sweet almond seed extract||plant_extract|||73
prunus-amygdalus-dulcis-seed-meal|Prunus Amygdalus Dulcis Seed Meal|Sweet almond seed meal||plant_extract|||1
prunus-amygdalus-dulcis-seedcake-extract|Prunus Amygdalus Dulcis Seedcake Extract|Sweet almond seedcake extract||plant_extract|||8
prunus-amygdalus-dulcis-shell-extract|Prunus Amygdalus Dulcis Shell Extract|Sweet almond shell extract||plant_extract|||1
prunus-armeniaca-flower-extract|Prunus Armeniaca Flower Extract|Apricot flower extract||plant_extract|||1
prunus-armeniaca-fruit-extract|Prunus Armeniaca Fruit Extract|Apricot fruit extract||plant_extract|||25
prunus-armeniaca-kernel-extract|Prunus Armeniaca Kernel Extract|Apricot kernel extract||plant_extract|||3
prunus-avium-fruit-extract|Prunus Avium Fruit Extract|Sweet cherry fruit extract||plant_extract|||1
prunus-cerasifera-flower-extract|Prunus Cerasifera Flower Extract|||plant_extract|||1
prunus-cerasus-extract|Prunus Cerasus Extract|Cherry extract||plant_extract|||3
prunus-cerasus-flower-extract|Prunus Cerasus Flower Extract|Cherry flower extract||plant_extract|||1
prunus-cerasus-fruit-extract|Prunus Cerasus Fruit Extract|Cherry fruit extract||plant_extract|||14
prunus-cerasus-fruit-water|Prunus Cerasus Fruit Water|Cherry fruit water||plant_extract|||3
prunus-cerasus-juice|Prunus Cerasus Juice|Cherry juice||plant_extract|||1
prunus-cerasus-stalk-extract|Prunus Cerasus Stalk Extract|||plant_extract|||1
prunus-domestica-fruit-extract|Prunus Domestica Fruit Extract|Plum fruit extract||plant_extract|||6
prunus-domestica-fruit-juice|Prunus Domestica Fruit Juice|Plum fruit juice||plant_extract|||1
prunus-domestica-seed-extract|Prunus Domestica Seed Extract|Plum seed extract||plant_extract|||11
prunus-lannesiana-flower-extract|Prunus Lannesiana Flower Extract|||plant_extract|||1
prunus-mume-fruit-extract|Prunus Mume Fruit Extract|||plant_extract|||1
prunus-persica-flower-extract|Prunus Persica Flower Extract|Peach flower extract||plant_extract|||1
prunus-persica-fruit-extract|Prunus Persica Fruit Extract|Peach fruit extract||plant_extract|||25
prunus-persica-fruit-water|Prunus Persica Fruit Water|Peach fruit water||plant_extract|||1
prunus-persica-juice|Prunus Persica Juice|Peach juice||plant_extract|||8
prunus-persica-nectarina-fruit-extract|Prunus Persica Nectarina Fruit Extract|||plant_extract|||1
prunus-salicina-fruit-extract|Prunus Salicina Fruit Extract|||plant_extract|||3
prunus-serotina-bark-extract|Prunus Serotina Bark Extract|Wild cherry bark extract||plant_extract|||6
prunus-serotina-fruit-extract|Prunus Serotina Fruit Extract|Wild cherry fruit extract||plant_extract|||1
prunus-serrulata-flower-extract|Prunus Serrulata Flower Extract|||plant_extract|||8
prunus-speciosa-leaf-extract|Prunus Speciosa Leaf Extract|||plant_extract|||1
prunus-spinosa-flower-extract|Prunus Spinosa Flower Extract|||plant_extract|||1
prunus-spinosa-fruit-juice|Prunus Spinosa Fruit Juice|||plant_extract|||1
prunus-yedoensis-leaf-extract|Prunus Yedoensis Leaf Extract|||plant_extract|||1
psidium-guajava-fruit-extract|Psidium Guajava Fruit Extract|Guava fruit extract||plant_extract|||37
psidium-guajava-leaf-extract|Psidium Guajava Leaf Extract|Guava leaf extract||plant_extract|||6
psoralea-corylifolia-seed-extract|Psoralea Corylifolia Seed Extract|||plant_extract|||3
pterocarpus-marsupium-bark-wood-extract|Pterocarpus Marsupium Bark/Wood Extract|||plant_extract|||1
pterocarpus-soyauxii-wood-extract|Pterocarpus Soyauxii Wood Extract|||plant_extract|||3
pueraria-lobata-root-extract|Pueraria Lobata Root Extract|||plant_extract|||3
punica-granatum-bark-extract|Punica Granatum Bark Extract|Pomegranate bark extract||plant_extract|||8
punica-granatum-extract|Punica Granatum Extract|Pomegranate extract||plant_extract|||56
punica-granatum-flower-extract|Punica Granatum Flower Extract|Pomegranate flower extract||plant_extract|||1
punica-granatum-fruit-extract|Punica Granatum Fruit Extract|Pomegranate fruit extract||plant_extract|||59
punica-granatum-fruit-juice|Punica Granatum Fruit Juice|Pomegranate fruit juice||plant_extract|||6
punica-granatum-fruit-water|Punica Granatum Fruit Water|Pomegranate fruit water||plant_extract|||1
punica-granatum-pericarp-extract|Punica Granatum Pericarp Extract|||plant_extract|||3
punica-granatum-seed-extract|Punica Granatum Seed Extract|Pomegranate seed extract||plant_extract|||6
pyrus-communis-fruit-extract|Pyrus Communis Fruit Extract|Pear fruit extract||plant_extract|||1
pyrus-cydonia-fruit-extract|Pyrus Cydonia Fruit Extract|Quince fruit extract||plant_extract|||1
pyrus-cydonia-seed-extract|Pyrus Cydonia Seed Extract|Quince seed extract||plant_extract|||1
pyrus-malus-flower-extract|Pyrus Malus Flower Extract|Apple flower extract||plant_extract|||1
pyrus-malus-fruit-extract|Pyrus Malus Fruit Extract|Apple fruit extract||plant_extract|||210
pyrus-malus-fruit-water|Pyrus Malus Fruit Water|Apple fruit water||plant_extract|||6
pyrus-malus-juice|Pyrus Malus Juice|Apple juice||plant_extract|||6
pyrus-malus-seed-extract|Pyrus Malus Seed Extract|Apple seed extract||plant_extract|||1
quassia-amara-wood-extract|Quassia Amara Wood Extract|||plant_extract|||3
quercus-alba-bark-extract|Quercus Alba Bark Extract|||plant_extract|||6
quercus-infectoria-gall-extract|Quercus Infectoria Gall Extract|||plant_extract|||1
quercus-petraea-fruit-extract|Quercus Petraea Fruit Extract|||plant_extract|||11
quercus-robur-bark-extract|Quercus Robur Bark Extract|||plant_extract|||6
quercus-robur-bud-extract|Quercus Robur Bud Extract|||plant_extract|||3
quillaja-saponaria-bark-extract|Quillaja Saponaria Bark Extract|Soapbark extract||plant_extract|||8
quillaja-saponaria-root-extract|Quillaja Saponaria Root Extract|Soapbark root extract||plant_extract|||1
quillaja-saponaria-wood-extract|Quillaja Saponaria Wood Extract|Soapbark wood extract||plant_extract|||6
raphanus-sativus-root-extract|Raphanus Sativus Root Extract|Radish root extract||plant_extract|||8
raphanus-sativus-seed-extract|Raphanus Sativus Seed Extract|Radish seed extract||plant_extract|||6
rehmannia-chinensis-root-extract|Rehmannia Chinensis Root Extract|||plant_extract|||3
rehmannia-glutinosa-root-extract|Rehmannia Glutinosa Root Extract|||plant_extract|||1
rhaponticum-carthamoides-root-extract|Rhaponticum Carthamoides Root Extract|||plant_extract|||3
rheum-rhaponticum-root-extract|Rheum Rhaponticum Root Extract|||plant_extract|||3
rhodiola-rosea-extract|Rhodiola Rosea Extract|Rhodiola extract||plant_extract|||11
rhodiola-rosea-root-extract|Rhodiola Rosea Root Extract|Rhodiola root extract||plant_extract|||37
rhododendron-ferrugineum-extract|Rhododendron Ferrugineum Extract|||plant_extract|||1
rhododendron-ferrugineum-leaf-cell-culture-extract|Rhododendron Ferrugineum Leaf Cell Culture Extract|||plant_extract|||1
rhus-semialata-gall-extract|Rhus Semialata Gall Extract|||plant_extract|||1
ribes-nigrum-bud-extract|Ribes Nigrum Bud Extract|Black currant bud extract||plant_extract|||3
ribes-nigrum-fruit-extract|Ribes Nigrum Fruit Extract|Black currant fruit extract||plant_extract|||37
ribes-nigrum-leaf-extract|Ribes Nigrum Leaf Extract|Black currant leaf extract||plant_extract|||8
ribes-nigrum-leaf-water|Ribes Nigrum Leaf Water|Black currant leaf water||plant_extract|||1
ribes-rubrum-fruit-extract|Ribes Rubrum Fruit Extract|||plant_extract|||1
rosa-alba-flower-extract|Rosa Alba Flower Extract|||plant_extract|||1
rosa-canina-flower-extract|Rosa Canina Flower Extract|Dog rose flower extract||plant_extract|||48
rosa-canina-fruit-extract|Rosa Canina Fruit Extract|Rosehip fruit extract||plant_extract|||31
rosa-canina-leaf-extract|Rosa Canina Leaf Extract|Dog rose leaf extract||plant_extract|||1
rosa-canina-seed-extract|Rosa Canina Seed Extract|Rosehip seed extract||plant_extract|||3
rosa-canina-seed-powder|Rosa Canina Seed Powder|Rosehip seed powder||plant_extract|||1
rosa-centifolia-flower-extract|Rosa Centifolia Flower Extract|Rose flower extract||plant_extract|||23
rosa-centifolia-flower-water|Rosa Centifolia Flower Water|Rose flower water||plant_extract|||8
rosa-damascena-extract|Rosa Damascena Extract|||plant_extract|||3
rosa-damascena-flower|Rosa Damascena Flower|Rose flower||plant_extract|||1
rosa-damascena-flower-extract|Rosa Damascena Flower Extract|||plant_extract|||11
rosa-damascena-flower-powder|Rosa Damascena Flower Powder|Rose flower powder||plant_extract|||1
rosa-damascena-flower-water|Rosa Damascena Flower Water|||plant_extract|||8
rosa-gallica-flower-extract|Rosa Gallica Flower Extract|French rose flower extract||plant_extract|||8
rosa-gallica-flower-water|Rosa Gallica Flower Water|French rose flower water||plant_extract|||1
rosa-hybrid-flower-extract|Rosa Hybrid Flower Extract|||plant_extract|||1
rosa-rugosa-flower-water|Rosa Rugosa Flower Water|||plant_extract|||1
rose-extract|Rose Extract|||plant_extract|||8
rosmarinus-officinalis-extract|Rosmarinus Officinalis Extract|Rosemary extract||plant_extract|||56
rosmarinus-officinalis-flower-extract|Rosmarinus Officinalis Flower Extract|Rosemary flower extract||plant_extract|||3
rosmarinus-officinalis-flower-leaf-stem-extract|Rosmarinus Officinalis Flower/Leaf/Stem Extract|||plant_extract|||3
rosmarinus-officinalis-flower-water|Rosmarinus Officinalis Flower Water|Rosemary flower water||plant_extract|||14
rosmarinus-officinalis-leaf|Rosmarinus Officinalis Leaf|Rosemary leaf||plant_extract|||20
rosmarinus-officinalis-leaf-extract|Rosmarinus Officinalis Leaf Extract|Rosemary leaf extract||plant_extract|||550
rosmarinus-officinalis-leaf-water|Rosmarinus Officinalis Leaf Water|Rosemary leaf water||plant_extract|||6
rubia-cordifolia-root-powder|Rubia Cordifolia Root Powder|||plant_extract|||3
rubia-tinctorum-root-extract|Rubia Tinctorum Root Extract|||plant_extract|||1
rubus-chamaemorus-fruit-extract|Rubus Chamaemorus Fruit Extract|Cloudberry fruit extract||plant_extract|||3
rubus-coreanus-fruit-extract|Rubus Coreanus Fruit Extract|||plant_extract|||3
rubus-fruticosus-fruit-extract|Rubus Fruticosus Fruit Extract|Blackberry fruit extract||plant_extract|||20
rubus-fruticosus-juice|Rubus Fruticosus Juice|Blackberry juice||plant_extract|||1
rubus-fruticosus-leaf-extract|Rubus Fruticosus Leaf Extract|Blackberry leaf extract||plant_extract|||1
rubus-idaeus-extract|Rubus Idaeus Extract|Raspberry extract||plant_extract|||1
rubus-idaeus-fruit-extract|Rubus Idaeus Fruit Extract|Raspberry fruit extract||plant_extract|||23
rubus-idaeus-fruit-water|Rubus Idaeus Fruit Water|Raspberry fruit water||plant_extract|||3
rubus-idaeus-juice|Rubus Idaeus Juice|Raspberry juice||plant_extract|||3
rubus-idaeus-leaf-cell-culture|Rubus Idaeus Leaf Cell Culture|||plant_extract|||1
rubus-idaeus-leaf-extract|Rubus Idaeus Leaf Extract|Raspberry leaf extract||plant_extract|||14
rubus-idaeus-seed|Rubus Idaeus Seed|Raspberry seed||plant_extract|||1
rubus-idaeus-seed-powder|Rubus Idaeus Seed Powder|Raspberry seed powder||plant_extract|||1
rubus-suavissimus-leaf-extract|Rubus Suavissimus Leaf Extract|||plant_extract|||1
rumex-acetosella-extract|Rumex Acetosella Extract|||plant_extract|||1
ruscus-aculeatus-root-extract|Ruscus Aculeatus Root Extract|||plant_extract|||1
saccharum-officinarum-extract|Saccharum Officinarum Extract|Sugar cane extract||plant_extract|||130
salicornia-herbacea-extract|Salicornia Herbacea Extract|||plant_extract|||1
salix-alba-bark-extract|Salix Alba Bark Extract|Willow bark extract||plant_extract|||37
salix-alba-bark-powder|Salix Alba Bark Powder|Willow bark powder||plant_extract|||1
salix-alba-daphnoides-fragilis-purpurea-bark-extract|Salix Alba/Daphnoides/Fragilis/Purpurea Bark Extract|||plant_extract|||1
salix-alba-extract|Salix Alba Extract|Willow extract||plant_extract|||1
salix-alba-leaf-extract|Salix Alba Leaf Extract|Willow leaf extract||plant_extract|||1
salix-nigra-bark-extract|Salix Nigra Bark Extract|||plant_extract|||11
salvadora-persica-bark-root-extract|Salvadora Persica Bark/Root Extract|||plant_extract|||1
salvadora-persica-stem-extract|Salvadora Persica Stem Extract|||plant_extract|||1
salvia-hispanica-seed|Salvia Hispanica Seed|||plant_extract|||1
salvia-hispanica-seed-extract|Salvia Hispanica Seed Extract|Chia seed extract||plant_extract|||93
salvia-miltiorrhiza-flower-leaf-root-extract|Salvia Miltiorrhiza Flower/Leaf/Root Extract|||plant_extract|||1
salvia-miltiorrhiza-root-extract|Salvia Miltiorrhiza Root Extract|||plant_extract|||1
salvia-officinalis-extract|Salvia Officinalis Extract|Sage extract||plant_extract|||28
salvia-officinalis-flower-leaf-stem-extract|Salvia Officinalis Flower/Leaf/Stem Extract|||plant_extract|||6
salvia-officinalis-flower-water|Salvia Officinalis Flower Water|Sage flower water||plant_extract|||11
salvia-officinalis-leaf|Salvia Officinalis Leaf|Sage leaf||plant_extract|||3
salvia-officinalis-leaf-extract|Salvia Officinalis Leaf Extract|Sage leaf extract||plant_extract|||170
salvia-officinalis-leaf-powder|Salvia Officinalis Leaf Powder|Sage leaf powder||plant_extract|||1
salvia-officinalis-leaf-water|Salvia Officinalis Leaf Water|Sage leaf water||plant_extract|||6
salvia-officinalis-water|Salvia Officinalis Water|Sage water||plant_extract|||3
salvia-sclarea-extract|Salvia Sclarea Extract|Clary sage extract||plant_extract|||14
salvia-triloba-leaf-extract|Salvia Triloba Leaf Extract|||plant_extract|||1
sambucus-nigra-flower-extract|Sambucus Nigra Flower Extract|Elder flower extract||plant_extract|||6
sambucus-nigra-flower-water|Sambucus Nigra Flower Water|Elder flower water||plant_extract|||3
sambucus-nigra-fruit-extract|Sambucus Nigra Fruit Extract|Elder fruit extract||plant_extract|||1
sanguisorba-officinalis-root-extract|Sanguisorba Officinalis Root Extract|||plant_extract|||1
sanicula-europaea-extract|Sanicula Europaea Extract|||plant_extract|||1
santalum-acuminatum-fruit-extract|Santalum Acuminatum Fruit Extract|||plant_extract|||11
santalum-album-extract|Santalum Album Extract|Sandalwood extract||plant_extract|||14
santalum-album-wood-extract|Santalum Album Wood Extract|||plant_extract|||6
sapindus-mukorossi-fruit-extract|Sapindus Mukorossi Fruit Extract|Soapberry fruit extract||plant_extract|||3
sapindus-mukorossi-peel-extract|Sapindus Mukorossi Peel Extract|Soapberry peel extract||plant_extract|||1
sapindus-trifoliatus-fruit-extract|Sapindus Trifoliatus Fruit Extract|||plant_extract|||6
saponaria-officinalis-extract|Saponaria Officinalis Extract|Soapwort extract||plant_extract|||3
saponaria-officinalis-leaf-extract|Saponaria Officinalis Leaf Extract|Soapwort leaf extract||plant_extract|||1
saponaria-officinalis-leaf-root-extract|Saponaria Officinalis Leaf/Root Extract|||plant_extract|||1
saponaria-officinalis-root-extract|Saponaria Officinalis Root Extract|Soapwort root extract||plant_extract|||3
saponaria-pumila-callus-culture-extract|Saponaria Pumila Callus Culture Extract|||plant_extract|||1
sarcodon-aspratus-extract|Sarcodon Aspratus Extract|||plant_extract|||1
sargassum-filipendula-extract|Sargassum Filipendula Extract|||plant_extract|||23
sarothamnus-scoparius-extract|Sarothamnus Scoparius Extract|||plant_extract|||1
sasa-kurilensis-leaf-stem-extract|Sasa Kurilensis Leaf/Stem Extract|||plant_extract|||8
saussurea-involucrata-extract|Saussurea Involucrata Extract|||plant_extract|||1
saxifraga-sarmentosa-extract|Saxifraga Sarmentosa Extract|||plant_extract|||1
scabiosa-arvensis-extract|Scabiosa Arvensis Extract|||plant_extract|||1
schinus-molle-seed-extract|Schinus Molle Seed Extract|||plant_extract|||1
schinus-terebinthifolia-seed-extract|Schinus Terebinthifolia Seed Extract|||plant_extract|||3
scutellaria-baicalensis-root-extract|Scutellaria Baicalensis Root Extract|Skullcap root extract||plant_extract|||28
secale-cereale-seed-extract|Secale Cereale Seed Extract|||plant_extract|||1
selaginella-lepidophylla-extract|Selaginella Lepidophylla Extract|Resurrection plant extract|Selaginella Lepidophylla Aerial Extract|plant_extract|||59
sempervivum-tectorum-extract|Sempervivum Tectorum Extract|||plant_extract|||1
serenoa-serrulata-fruit-extract|Serenoa Serrulata Fruit Extract|Saw palmetto fruit extract||plant_extract|||85
sesamum-indicum-seed-extract|Sesamum Indicum Seed Extract|Sesame seed extract||plant_extract|||6
sesamum-indicum-seed-powder|Sesamum Indicum Seed Powder|Sesame seed powder||plant_extract|||1
shorea-robusta-resin|Shorea Robusta Resin|Sal resin||plant_extract|||1
sigesbeckia-orientalis-extract|Sigesbeckia Orientalis Extract|||plant_extract|||1
silybum-marianum-extract|Silybum Marianum Extract|Milk thistle extract||plant_extract|||6
silybum-marianum-fruit-extract|Silybum Marianum Fruit Extract|Milk thistle fruit extract||plant_extract|||1
silybum-marianum-seed-extract|Silybum Marianum Seed Extract|Milk thistle seed extract||plant_extract|||6
simmondsia-chinensis-leaf-extract|Simmondsia Chinensis Leaf Extract|Jojoba leaf extract||plant_extract|||11
simmondsia-chinensis-seed-extract|Simmondsia Chinensis Seed Extract|Jojoba seed extract||plant_extract|||23
simmondsia-chinensis-seed-powder|Simmondsia Chinensis Seed Powder|Jojoba seed powder||plant_extract|||1
smilax-aristolochiifolia-root-extract|Smilax Aristolochiifolia Root Extract|||plant_extract|||1
solanum-indicum-root-extract|Solanum Indicum Root Extract|||plant_extract|||11
solanum-lycopersicum-fruit-extract|Solanum Lycopersicum Fruit Extract|Tomato fruit extract||plant_extract|||3
solanum-melongena-fruit-extract|Solanum Melongena Fruit Extract|Eggplant fruit extract||plant_extract|||11
solanum-tuberosum-pulp-extract|Solanum Tuberosum Pulp Extract|Potato pulp extract||plant_extract|||1
solanum-xanthocarpum-root-extract|Solanum Xanthocarpum Root Extract|||plant_extract|||11
solidago-virgaurea-extract|Solidago Virgaurea Extract|||plant_extract|||3
sophora-angustifolia-root-extract|Sophora Angustifolia Root Extract|||plant_extract|||1
sophora-flavescens-root-extract|Sophora Flavescens Root Extract|||plant_extract|||3
sophora-japonica-flower-extract|Sophora Japonica Flower Extract|||plant_extract|||1
sophora-japonica-fruit-extract|Sophora Japonica Fruit Extract|||plant_extract|||1
sorghum-bicolor-bran-extract|Sorghum Bicolor Bran Extract|||plant_extract|||3
spergularia-rubra-extract|Spergularia Rubra Extract|||plant_extract|||1
sphagnum-magellanicum-extract|Sphagnum Magellanicum Extract|||plant_extract|||1
spilanthes-acmella-flower-extract|Spilanthes Acmella Flower Extract|||plant_extract|||1
spinacia-oleracea-leaf-extract|Spinacia Oleracea Leaf Extract|Spinach leaf extract||plant_extract|||11
spinacia-oleracea-leaf-powder|Spinacia Oleracea Leaf Powder|Spinach leaf powder||plant_extract|||3
spiraea-ulmaria-extract|Spiraea Ulmaria Extract|Meadowsweet extract||plant_extract|||6
spiraea-ulmaria-flower-extract|Spiraea Ulmaria Flower Extract|Meadowsweet flower extract||plant_extract|||14
spiraea-ulmaria-flower-water|Spiraea Ulmaria Flower Water|Meadowsweet flower water||plant_extract|||14
spirulina-maxima-extract|Spirulina Maxima Extract|Spirulina extract||plant_extract|||28
spirulina-maxima-powder|Spirulina Maxima Powder|||plant_extract|||1
spirulina-platensis-extract|Spirulina Platensis Extract|||plant_extract|||11
spirulina-platensis-powder|Spirulina Platensis Powder|Spirulina powder||plant_extract|||6
spondias-mombin-pulp-extract|Spondias Mombin Pulp Extract|||plant_extract|||1
stellaria-media-extract|Stellaria Media Extract|||plant_extract|||1
stereospermum-suaveolens-root-extract|Stereospermum Suaveolens Root Extract|||plant_extract|||11
stevia-rebaudiana-extract|Stevia Rebaudiana Extract|Stevia extract||plant_extract|||9
stevia-rebaudiana-leaf-extract|Stevia Rebaudiana Leaf Extract|Stevia leaf extract||plant_extract|||3
stevia-rebaudiana-leaf-stem-extract|Stevia Rebaudiana Leaf/Stem Extract|||plant_extract|||3
stevia-rebaudiana-leaf-stem-powder|Stevia Rebaudiana Leaf/Stem Powder|Stevia powder||plant_extract|||1
styrax-benzoin-resin-extract|Styrax Benzoin Resin Extract|||plant_extract|||42
styrax-tonkinensis-resin-extract|Styrax Tonkinensis Resin Extract|||plant_extract|||1
symphytum-officinale-callus-culture-extract|Symphytum Officinale Callus Culture Extract|||plant_extract|||1
symphytum-officinale-extract|Symphytum Officinale Extract|Comfrey extract||plant_extract|||6
symphytum-officinale-leaf-extract|Symphytum Officinale Leaf Extract|Comfrey leaf extract||plant_extract|||34
symphytum-officinale-root-extract|Symphytum Officinale Root Extract|Comfrey root extract||plant_extract|||1
symplocos-racemosa-bark-extract|Symplocos Racemosa Bark Extract|||plant_extract|||3
syringa-vulgaris-flower-extract|Syringa Vulgaris Flower Extract|||plant_extract|||1
syzygium-luehmannii-fruit-extract|Syzygium Luehmannii Fruit Extract|||plant_extract|||6
tamarindus-indica-extract|Tamarindus Indica Extract|Tamarind extract||plant_extract|||8
tamarindus-indica-fruit-extract|Tamarindus Indica Fruit Extract|Tamarind fruit extract||plant_extract|||8
taraxacum-officinale-extract|Taraxacum Officinale Extract|Dandelion extract||plant_extract|||8
taraxacum-officinale-leaf-extract|Taraxacum Officinale Leaf Extract|Dandelion leaf extract||plant_extract|||6
taraxacum-officinale-rhizome-root-extract|Taraxacum Officinale Rhizome/Root Extract|||plant_extract|||1
tasmannia-lanceolata-fruit-extract|Tasmannia Lanceolata Fruit Extract|||plant_extract|||6
tasmannia-lanceolata-fruit-leaf-extract|Tasmannia Lanceolata Fruit/Leaf Extract|||plant_extract|||1
tephrosia-purpurea-seed-extract|Tephrosia Purpurea Seed Extract|||plant_extract|||1
terminalia-bellerica-fruit-extract|Terminalia Bellerica Fruit Extract|||plant_extract|||1
terminalia-chebula-fruit-extract|Terminalia Chebula Fruit Extract|||plant_extract|||1
terminalia-ferdinandiana-fruit-extract|Terminalia Ferdinandiana Fruit Extract|Kakadu plum fruit extract||plant_extract|||28
tetraselmis-chui-extract|Tetraselmis Chui Extract|||plant_extract|||1
tetraselmis-suecica-extract|Tetraselmis Suecica Extract|||plant_extract|||6
thaumatococcus-danielli-fruit-extract|Thaumatococcus Danielli Fruit Extract|||plant_extract|||1
theobroma-cacao-extract|Theobroma Cacao Extract|Cocoa extract||plant_extract|||8
theobroma-cacao-leaf-cell-extract|Theobroma Cacao Leaf Cell Extract|||plant_extract|||1
theobroma-cacao-seed-extract|Theobroma Cacao Seed Extract|Cocoa seed extract||plant_extract|||1
theobroma-cacao-seed-powder|Theobroma Cacao Seed Powder|Cocoa seed powder||plant_extract|||1
theobroma-grandiflorum-fruit-extract|Theobroma Grandiflorum Fruit Extract|Cupuaçu fruit extract||plant_extract|||6
theobroma-grandiflorum-seed-powder|Theobroma Grandiflorum Seed Powder|Cupuaçu seed powder||plant_extract|||1
thuja-occidentalis-leaf-extract|Thuja Occidentalis Leaf Extract|||plant_extract|||6
thuja-orientalis-extract|Thuja Orientalis Extract|||plant_extract|||3
thymus-vulgaris-extract|Thymus Vulgaris Extract|Thyme extract||plant_extract|||14
thymus-vulgaris-flower-leaf-extract|Thymus Vulgaris Flower/Leaf Extract|||plant_extract|||1
thymus-vulgaris-flower-water|Thymus Vulgaris Flower Water|Thyme flower water||plant_extract|||14
thymus-vulgaris-leaf-extract|Thymus Vulgaris Leaf Extract|Thyme leaf extract||plant_extract|||14
thymus-vulgaris-leaf-water|Thymus Vulgaris Leaf Water|Thyme leaf water||plant_extract|||1
tilia-cordata-flower-extract|Tilia Cordata Flower Extract|Linden flower extract||plant_extract|||14
tilia-platyphyllos-extract|Tilia Platyphyllos Extract|||plant_extract|||1
tilia-platyphyllos-flower-extract|Tilia Platyphyllos Flower Extract|||plant_extract|||3
tilia-platyphyllos-flower-water|Tilia Platyphyllos Flower Water|||plant_extract|||1
tilia-tomentosa-bud-extract|Tilia Tomentosa Bud Extract|Silver linden bud extract||plant_extract|||17
tilia-tomentosa-extract|Tilia Tomentosa Extract|Silver linden extract||plant_extract|||8
tilia-vulgaris-flower-water|Tilia Vulgaris Flower Water|||plant_extract|||3
trametes-versicolor-extract|Trametes Versicolor Extract|||plant_extract|||17
tremella-fuciformis-extract|Tremella Fuciformis Extract|Snow mushroom extract||plant_extract|||3
tremella-fuciformis-sporocarp-extract|Tremella Fuciformis Sporocarp Extract|||plant_extract|||6
tribulus-terrestris-root-extract|Tribulus Terrestris Root Extract|||plant_extract|||11
tricholoma-matsutake-extract|Tricholoma Matsutake Extract|||plant_extract|||3
trifolium-pratense-extract|Trifolium Pratense Extract|Red clover extract||plant_extract|||3
trifolium-pratense-flower-extract|Trifolium Pratense Flower Extract|Red clover flower extract||plant_extract|||59
trifolium-pratense-sprout-extract|Trifolium Pratense Sprout Extract|Red clover sprout extract||plant_extract|||6
trifolium-repens-extract|Trifolium Repens Extract|||plant_extract|||1
trigonella-foenum-graecum-seed-extract|Trigonella Foenum-Graecum Seed Extract|Fenugreek seed extract||plant_extract|||34
trigonella-foenum-graecum-seed-powder|Trigonella Foenum-Graecum Seed Powder|Fenugreek seed powder||plant_extract|||3
triticum-aestivum-germ-extract|Triticum Aestivum Germ Extract|||plant_extract|||3
triticum-aestivum-seed-extract|Triticum Aestivum Seed Extract|Wheat seed extract||plant_extract|||1
triticum-monococcum-seed-extract|Triticum Monococcum Seed Extract|||plant_extract|||1
triticum-spelta-seed-water|Triticum Spelta Seed Water|||plant_extract|||3
triticum-vulgare-bran|Triticum Vulgare Bran|Wheat bran||plant_extract|||1
triticum-vulgare-bran-extract|Triticum Vulgare Bran Extract|Wheat bran extract||plant_extract|||25
triticum-vulgare-germ-extract|Triticum Vulgare Germ Extract|Wheat germ extract||plant_extract|||51
triticum-vulgare-germ-powder|Triticum Vulgare Germ Powder|Wheat germ powder||plant_extract|||1
triticum-vulgare-seed-extract|Triticum Vulgare Seed Extract|||plant_extract|||1
triticum-vulgare-sprout-extract|Triticum Vulgare Sprout Extract|Wheat sprout extract||plant_extract|||1
triticum-vulgare-straw-water|Triticum Vulgare Straw Water|||plant_extract|||3
tropaeolum-majus-extract|Tropaeolum Majus Extract|Nasturtium extract||plant_extract|||17
tropaeolum-majus-flower-extract|Tropaeolum Majus Flower Extract|Nasturtium flower extract||plant_extract|||6
tropaeolum-majus-flower-leaf-extract|Tropaeolum Majus Flower/Leaf Extract|||plant_extract|||8
tropaeolum-majus-flower-leaf-stem-extract|Tropaeolum Majus Flower/Leaf/Stem Extract|||plant_extract|||3
tuber-melanosporum-extract|Tuber Melanosporum Extract|||plant_extract|||1
tussilago-farfara-flower-extract|Tussilago Farfara Flower Extract|Coltsfoot flower extract||plant_extract|||3
tussilago-farfara-leaf-extract|Tussilago Farfara Leaf Extract|Coltsfoot leaf extract||plant_extract|||6
ulmus-davidiana-root-extract|Ulmus Davidiana Root Extract|||plant_extract|||1
ulmus-fulva-bark|Ulmus Fulva Bark|||plant_extract|||3
ulmus-fulva-bark-extract|Ulmus Fulva Bark Extract|Slippery elm bark extract|Slippery Elm;Slippery Elm Bark|plant_extract|||39
ulva-lactuca-extract|Ulva Lactuca Extract|||plant_extract|||1
undaria-pinnatifida-cell-culture-extract|Undaria Pinnatifida Cell Culture Extract|||plant_extract|||1
undaria-pinnatifida-extract|Undaria Pinnatifida Extract|Wakame extract||plant_extract|||17
uraria-picta-root-extract|Uraria Picta Root Extract|||plant_extract|||11
urtica-dioica-extract|Urtica Dioica Extract|Nettle extract||plant_extract|||140
urtica-dioica-juice|Urtica Dioica Juice|Nettle juice||plant_extract|||3
urtica-dioica-leaf-extract|Urtica Dioica Leaf Extract|Nettle leaf extract||plant_extract|||130
urtica-dioica-leaf-powder|Urtica Dioica Leaf Powder|Nettle leaf powder||plant_extract|||6
urtica-dioica-root-extract|Urtica Dioica Root Extract|Nettle root extract||plant_extract|||3
urtica-urens-leaf-extract|Urtica Urens Leaf Extract|||plant_extract|||1
usnea-barbata-extract|Usnea Barbata Extract|||plant_extract|||1
vaccinium-angustifolium-fruit-extract|Vaccinium Angustifolium Fruit Extract|Blueberry fruit extract||plant_extract|||11
vaccinium-corymbosum-fruit-extract|Vaccinium Corymbosum Fruit Extract|||plant_extract|||1
vaccinium-macrocarpon-fruit-extract|Vaccinium Macrocarpon Fruit Extract|Cranberry fruit extract||plant_extract|||11
vaccinium-macrocarpon-fruit-juice|Vaccinium Macrocarpon Fruit Juice|Cranberry fruit juice||plant_extract|||1
vaccinium-macrocarpon-fruit-water|Vaccinium Macrocarpon Fruit Water|Cranberry fruit water||plant_extract|||1
vaccinium-myrtillus-fruit-extract|Vaccinium Myrtillus Fruit Extract|Bilberry fruit extract||plant_extract|||39
vaccinium-myrtillus-fruit-juice|Vaccinium Myrtillus Fruit Juice|Bilberry fruit juice||plant_extract|||1
vaccinium-myrtillus-fruit-leaf-extract|Vaccinium Myrtillus Fruit/Leaf Extract|Bilberry extract||plant_extract|||6
vaccinium-myrtillus-fruit-water|Vaccinium Myrtillus Fruit Water|Bilberry fruit water||plant_extract|||1
vaccinium-myrtillus-leaf-extract|Vaccinium Myrtillus Leaf Extract|Bilberry leaf extract||plant_extract|||1
vaccinium-oxycoccos-fruit-extract|Vaccinium Oxycoccos Fruit Extract|||plant_extract|||1
valeriana-celtica-extract|Valeriana Celtica Extract|||plant_extract|||1
vanilla-planifolia-extract|Vanilla Planifolia Extract|Vanilla extract||plant_extract|||11
vanilla-planifolia-fruit|Vanilla Planifolia Fruit|Vanilla fruit||plant_extract|||1
vanilla-planifolia-fruit-extract|Vanilla Planifolia Fruit Extract|Vanilla fruit extract||plant_extract|||59
vanilla-planifolia-fruit-water|Vanilla Planifolia Fruit Water|Vanilla fruit water||plant_extract|||1
vanilla-tahitensis-fruit-extract|Vanilla Tahitensis Fruit Extract|||plant_extract|||1
verbascum-densiflorum-flower-stem-extract|Verbascum Densiflorum Flower/Stem Extract|||plant_extract|||3
verbena-officinalis-extract|Verbena Officinalis Extract|||plant_extract|||3
verbena-officinalis-flower-leaf-extract|Verbena Officinalis Flower/Leaf Extract|||plant_extract|||1
verbena-officinalis-leaf-extract|Verbena Officinalis Leaf Extract|||plant_extract|||6
vernonia-appendiculata-leaf-extract|Vernonia Appendiculata Leaf Extract|||plant_extract|||1
vigna-aconitifolia-seed-extract|Vigna Aconitifolia Seed Extract|||plant_extract|||1
vigna-radiata-sprout-extract|Vigna Radiata Sprout Extract|Mung bean sprout extract||plant_extract|||6
viola-mandshurica-flower-extract|Viola Mandshurica Flower Extract|||plant_extract|||1
viola-odorata-extract|Viola Odorata Extract|||plant_extract|||1
viola-odorata-flower-extract|Viola Odorata Flower Extract|Violet flower extract||plant_extract|||3
viola-odorata-flower-leaf-extract|Viola Odorata Flower/Leaf Extract|Violet extract||plant_extract|||1
viola-tricolor-extract|Viola Tricolor Extract|||plant_extract|||2
viola-yedoensis-extract|Viola Yedoensis Extract|||plant_extract|||1
vitex-agnus-castus-fruit-extract|Vitex Agnus-Castus Fruit Extract|||plant_extract|||1
vitex-trifolia-fruit-extract|Vitex Trifolia Fruit Extract|||plant_extract|||1
vitis-vinifera-bud-extract|Vitis Vinifera Bud Extract|Grape bud extract||plant_extract|||1
vitis-vinifera-extract|Vitis Vinifera Extract|Grape extract||plant_extract|||1
vitis-vinifera-flower-extract|Vitis Vinifera Flower Extract|Grape flower extract||plant_extract|||3
vitis-vinifera-fruit-cell-extract|Vitis Vinifera Fruit Cell Extract|||plant_extract|||6
vitis-vinifera-fruit-extract|Vitis Vinifera Fruit Extract|||plant_extract|||25
vitis-vinifera-fruit-meristem-cell-culture|Vitis Vinifera Fruit Meristem Cell Culture|||plant_extract|||3
vitis-vinifera-fruit-water|Vitis Vinifera Fruit Water|Grape fruit water||plant_extract|||2
vitis-vinifera-juice|Vitis Vinifera Juice|Grape juice||plant_extract|||1
vitis-vinifera-juice-extract|Vitis Vinifera Juice Extract|Grape juice extract||plant_extract|||3
vitis-vinifera-leaf-extract|Vitis Vinifera Leaf Extract|Grape leaf extract||plant_extract|||14
vitis-vinifera-leaf-water|Vitis Vinifera Leaf Water|Grape leaf water||plant_extract|||1
vitis-vinifera-seed-extract|Vitis Vinifera Seed Extract|Grape seed extract||plant_extract|||28
vitis-vinifera-seed-powder|Vitis Vinifera Seed Powder|Grape seed powder||plant_extract|||1
vitis-vinifera-vine-extract|Vitis Vinifera Vine Extract|||plant_extract|||1
vitis-vinifera-vine-sap|Vitis Vinifera Vine Sap|||plant_extract|||1
wasabia-japonica-root-extract|Wasabia Japonica Root Extract|||plant_extract|||6
withania-somnifera-root-extract|Withania Somnifera Root Extract|Ashwagandha root extract||plant_extract|||14
withania-somnifera-root-powder|Withania Somnifera Root Powder|Ashwagandha root powder||plant_extract|||1
xerochrysum-bracteatum-flower|Xerochrysum Bracteatum Flower|||plant_extract|||3
yucca-brevifolia-root-extract|Yucca Brevifolia Root Extract|||plant_extract|||3
yucca-filamentosa-extract|Yucca Filamentosa Extract|||plant_extract|||1
yucca-schidigera-leaf-root-stem-extract|Yucca Schidigera Leaf/Root/Stem Extract|Yucca extract||plant_extract|||8
yucca-schidigera-root-extract|Yucca Schidigera Root Extract|Yucca root extract||plant_extract|||8
yucca-schidigera-stem-extract|Yucca Schidigera Stem Extract|Yucca stem extract||plant_extract|||6
yucca-vera-leaf-extract|Yucca Vera Leaf Extract|||plant_extract|||8
yucca-vera-leaf-root-extract|Yucca Vera Leaf/Root Extract|||plant_extract|||1
zanthoxylum-americanum-bark-extract|Zanthoxylum Americanum Bark Extract|||plant_extract|||1
zanthoxylum-bungeanum-fruit-extract|Zanthoxylum Bungeanum Fruit Extract|||plant_extract|||6
zanthoxylum-bungeanum-pericarp-extract|Zanthoxylum Bungeanum Pericarp Extract|||plant_extract|||1
zanthoxylum-piperitum-fruit-extract|Zanthoxylum Piperitum Fruit Extract|||plant_extract|||1
zanthoxylum-zanthoxyloides-bark-extract|Zanthoxylum Zanthoxyloides Bark Extract|||plant_extract|||3
zea-mays-kernel-extract|Zea Mays Kernel Extract|Corn kernel extract||plant_extract|||1
zea-mays-kernel-meal|Zea Mays Kernel Meal|Corn kernel meal||plant_extract|||1
zea-mays-silk-extract|Zea Mays Silk Extract||Corn Silk|plant_extract|||23
zingiber-officinale-extract|Zingiber Officinale Extract|Ginger extract||plant_extract|||6
zingiber-officinale-leaf-cell-extract|Zingiber Officinale Leaf Cell Extract|||plant_extract|||3
zingiber-officinale-rhizome-extract|Zingiber Officinale Rhizome Extract|Ginger rhizome extract||plant_extract|||6
zingiber-officinale-root-extract|Zingiber Officinale Root Extract|Ginger root extract||plant_extract|||140
zingiber-officinale-root-juice|Zingiber Officinale Root Juice|Ginger root juice||plant_extract|||1
ziziphus-joazeiro-bark-extract|Ziziphus Joazeiro Bark Extract|||plant_extract|||11
ziziphus-spina-christi-leaf|Ziziphus Spina-Christi Leaf|||plant_extract|||3
alteromonas-ferment-extract|Alteromonas Ferment Extract|||ferment|||11
aquaphilus-dolomiae-ferment-filtrate|Aquaphilus Dolomiae Ferment Filtrate|||ferment|||1
aspergillus-ferment|Aspergillus Ferment|||ferment|||17
aspergillus-tannic-acid-ferment-extract|Aspergillus/Tannic Acid Ferment Extract|||ferment|||1
bacillus-ferment|Bacillus Ferment|||ferment|||1
bacillus-ferment-filtrate-extract|Bacillus Ferment Filtrate Extract|||ferment|||3
bifida-ferment-extract-filtrate|Bifida Ferment Extract Filtrate|||ferment|||1
bifida-ferment-lysate|Bifida Ferment Lysate|||ferment|||23
candida-bombicola-glucose-methyl-rapeseedate-ferment|Candida Bombicola/Glucose/Methyl Rapeseedate Ferment|||ferment|||3
lactobacillus|Lactobacillus|||ferment|||11
lactobacillus-arundinaria-gigantea-ferment-filtrate|Lactobacillus/Arundinaria Gigantea Ferment Filtrate|||ferment|||8
lactobacillus-arundinaria-gigantea-leaf-ferment-filtrate|Lactobacillus/Arundinaria Gigantea Leaf Ferment Filtrate|||ferment|||11
lactobacillus-eriodictyon-californicum-ferment-extract|Lactobacillus/Eriodictyon Californicum Ferment Extract|||ferment|||3
lactobacillus-ferment|Lactobacillus Ferment|||ferment|||71
lactobacillus-ferment-lysate|Lactobacillus Ferment Lysate|||ferment|||20
lactobacillus-ferment-lysate-filtrate|Lactobacillus Ferment Lysate Filtrate|||ferment|||1
lactobacillus-kelp-ferment-filtrate|Lactobacillus/Kelp Ferment Filtrate|||ferment|||3
lactobacillus-papaya-fruit-ferment-extract|Lactobacillus/Papaya Fruit Ferment Extract|||ferment|||3
lactobacillus-pumpkin-ferment-extract|Lactobacillus/Pumpkin Ferment Extract|||ferment|||3
lactobacillus-pumpkin-fruit-ferment-filtrate|Lactobacillus/Pumpkin Fruit Ferment Filtrate|||ferment|||1
lactobacillus-punica-granatum-fruit-ferment-extract|Lactobacillus/Punica Granatum Fruit Ferment Extract|||ferment|||3
lactobacillus-rice-ferment|Lactobacillus/Rice Ferment|||ferment|||1
lactobacillus-soymilk-ferment-filtrate|Lactobacillus/Soymilk Ferment Filtrate|||ferment|||1
lactobacillus-tomato-fruit-ferment-extract|Lactobacillus/Tomato Fruit Ferment Extract|||ferment|||14
lactobacillus-turmeric-ferment-filtrate|Lactobacillus/Turmeric Ferment Filtrate|||ferment|||3
lactobacillus-wasabia-japonica-root-ferment-extract|Lactobacillus/Wasabia Japonica Root Ferment Extract|||ferment|||1
lactobacillus-watermelon-fruit-ferment-extract|Lactobacillus/Watermelon Fruit Ferment Extract|||ferment|||1
lactococcus-ferment|Lactococcus Ferment|||ferment|||1
lactococcus-ferment-extract|Lactococcus Ferment Extract|||ferment|||1
lactococcus-ferment-lysate|Lactococcus Ferment Lysate|||ferment|||3
leuconostoc-ferment-filtrate|Leuconostoc Ferment Filtrate|||ferment|||1
leuconostoc-sorbus-aucuparia-fruit-ferment-filtrate|Leuconostoc/Sorbus Aucuparia Fruit Ferment Filtrate|||ferment|||3
micrococcus-lysate|Micrococcus Lysate|||ferment|||1
phyllostachys-pubescens-meristem-cell-lysate|Phyllostachys Pubescens Meristem Cell Lysate|||ferment|||3
pichia-ferment-lysate-filtrate|Pichia Ferment Lysate Filtrate|||ferment|||1
pseudoalteromonas-ferment-extract|Pseudoalteromonas Ferment Extract|||ferment|||6
pseudozyma-epicola-argania-spinosa-kernel-oil-ferment-filtrate|Pseudozyma Epicola/Argania Spinosa Kernel Oil Ferment Filtrate|||ferment|||8
pseudozyma-epicola-camellia-japonica-seed-oil-ferment-extract-filtrate|Pseudozyma Epicola/Camellia Japonica Seed Oil Ferment Extract Filtrate|||ferment|||1
pseudozyma-epicola-camellia-sinensis-seed-oil-ferment-extract-filtrate|Pseudozyma Epicola/Camellia Sinensis Seed Oil Ferment Extract Filtrate|||ferment|||17
pseudozyma-epicola-camellia-sinensis-seed-oil-glucose-malt-extract-soybean-flour-yeast-extract-ferme|Pseudozyma Epicola/Camellia Sinensis Seed Oil/Glucose/Malt Extract/Soybean Flour/Yeast Extract Ferment Filtrate|||ferment|||1
rice-ferment-filtrate|Rice Ferment Filtrate||Fermented Rice Water|ferment|||1
saccharomyces|Saccharomyces|||ferment|||6
saccharomyces-barley-seed-ferment-extract|Saccharomyces/Barley Seed Ferment Extract|||ferment|||3
saccharomyces-cerevisiae-extract|Saccharomyces Cerevisiae Extract|||ferment|||28
saccharomyces-copper-ferment|Saccharomyces/Copper Ferment|||ferment|||93
saccharomyces-ferment|Saccharomyces Ferment|||ferment|||6
saccharomyces-ferment-filtrate|Saccharomyces Ferment Filtrate|||ferment|||3
saccharomyces-grape-ferment-extract|Saccharomyces/Grape Ferment Extract|||ferment|||1
saccharomyces-iron-ferment|Saccharomyces/Iron Ferment|||ferment|||87
saccharomyces-lysate|Saccharomyces Lysate|||ferment|||3
saccharomyces-lysate-extract|Saccharomyces Lysate Extract|||ferment|||11
saccharomyces-magnesium-ferment|Saccharomyces/Magnesium Ferment|||ferment|||87
saccharomyces-magnesium-ferment-hydrolysate|Saccharomyces/Magnesium Ferment Hydrolysate|||ferment|||1
saccharomyces-platinum-ferment|Saccharomyces/Platinum Ferment|||ferment|||1
saccharomyces-rice-ferment-filtrate|Saccharomyces/Rice Ferment Filtrate|||ferment|||23
saccharomyces-silicon-ferment|Saccharomyces/Silicon Ferment|||ferment|||85
saccharomyces-silver-ferment|Saccharomyces/Silver Ferment|||ferment|||1
saccharomyces-xylinum-black-tea-ferment|Saccharomyces/Xylinum/Black Tea Ferment|||ferment|||3
saccharomyces-zinc-ferment|Saccharomyces/Zinc Ferment|||ferment|||90
sphingomonas-ferment-extract|Sphingomonas Ferment Extract|||ferment|||1
thermus-thermophillus-ferment|Thermus Thermophillus Ferment|||ferment|||8
vibrio-alginolyticus-ferment-filtrate|Vibrio Alginolyticus Ferment Filtrate|||ferment|||1
vitreoscilla-ferment|Vitreoscilla Ferment|||ferment|||3
yeast|Yeast|||ferment|||1
yeast-extract|Yeast Extract||Faex Extract;Faex;Extrait de Levure|ferment|||73
yeast-ferment-extract|Yeast Ferment Extract|||ferment|||1
`;
