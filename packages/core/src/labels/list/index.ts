export const LIST = `
water|Water||Aqua;Eau|water|moisture||9000
glycerin|Glycerin||Glycerine|humectant|humectant moisture||5000
fragrance|Fragrance||Parfum|fragrance||fragrance|8000
panthenol|Panthenol|Provitamin B5||humectant|humectant moisture||3000
cetearyl-alcohol|Cetearyl Alcohol|||fatty_alcohol|emollient||3000
cetyl-alcohol|Cetyl Alcohol|||fatty_alcohol|emollient||2000
alcohol-denat|Alcohol Denat.|||drying_alcohol|drying_alcohol||600
isopropyl-alcohol|Isopropyl Alcohol|||drying_alcohol|drying_alcohol||900
dimethicone|Dimethicone|||silicone|buildup_silicone|silicones|2000
amodimethicone|Amodimethicone|||silicone|buildup_silicone|silicones|1500
hydrolyzed-wheat-protein|Hydrolyzed Wheat Protein|||protein|protein||700
hydrolyzed-keratin|Hydrolyzed Keratin|||protein|protein||500
butyrospermum-parkii-butter|Butyrospermum Parkii (Shea) Butter|Shea butter||butter|emollient|shea|1500
cocos-nucifera-oil|Cocos Nucifera (Coconut) Oil|Coconut oil||oil|emollient|coconut|1500
mineral-oil|Mineral Oil||Paraffinum Liquidum|petroleum|emollient|mineral_oil|300
sodium-laureth-sulfate|Sodium Laureth Sulfate|||strong_cleanser|clarifying|sulfates|2500
behentrimonium-chloride|Behentrimonium Chloride|||detangler|||1500
phenoxyethanol|Phenoxyethanol|||preservative|||4000
pvp|PVP|||fixative|hold||400
`;
