import type { Ingredient, Tag } from './ingredient';

const SENTENCES = {
  water: 'The moisture itself, and the base that carries everything else.',
  aloe: 'Light, watery moisture from the aloe plant that softens hair without weighing it down.',
  humectant: 'A humectant: it draws water into your hair and helps hold it there.',
  oil: 'An oil that softens hair, adds shine and helps seal moisture in.',
  butter: 'A rich butter that softens hair and seals moisture in. A little goes a long way.',
  wax: 'A wax that thickens the product and coats hair. It can take a good shampoo to lift.',
  petroleum: 'A heavy sealant. It keeps moisture in, and keeps new moisture out until you wash.',
  fatty_alcohol:
    'A fatty alcohol, not the drying kind. It makes a product creamy and gives softness and slip.',
  emollient: 'An emollient: it smooths and softens hair and helps the product spread.',
  lipid: 'A fat like those in your hair’s own outer layer. It helps the cuticle lie smooth.',
  protein: 'A protein that patches and firms the strand. Protein-sensitive hair can turn stiff with it.',
  amino_acid: 'One of protein’s smaller cousins. It conditions without coating hair the way protein does.',
  silicone: 'A silicone that gives slip and shine. Water won’t rinse it away, so it can build up.',
  light_silicone: 'A light silicone that gives slip and then evaporates, so it doesn’t build up.',
  soluble_silicone: 'A water-soluble silicone. It gives slip and shine and rinses out easily.',
  drying_alcohol: 'A quick-drying alcohol. High on a label, it can leave curls and coils dry.',
  strong_cleanser: 'A strong cleanser that lifts oil and buildup. Good for clarifying, drying if used often.',
  mild_cleanser: 'A mild cleanser that lifts dirt and helps the lather without stripping much oil.',
  soap: 'A true soap. It cleans well, but can roughen the cuticle and leave a film in hard water.',
  detangler: 'A detangler. It clings to the strand to give slip and calm static.',
  conditioning_film: 'A conditioner that leaves a thin, smooth film for easier combing and less frizz.',
  fixative: 'A styling fixative. It dries into a film that holds your curls or style in place.',
  film_former: 'It leaves a thin film that smooths hair and helps the product stay put.',
  thickener: 'A thickener that gives the product its body and keeps it from separating.',
  emulsifier: 'An emulsifier: it keeps the oils and the water in the product mixed.',
  solvent: 'A solvent that keeps the other ingredients dissolved and easy to spread.',
  propellant: 'A gas that pushes the product out of the can and then evaporates.',
  preservative: 'A preservative, or a helper to one, that keeps mold and bacteria out of the product.',
  antioxidant: 'An antioxidant that keeps the oils and the color of the product fresh.',
  chelator: 'It binds the minerals in hard water, which helps the product work and keep.',
  ph_adjuster: 'It sets the product’s pH, or how acidic it is.',
  alkali: 'An alkali. A trace sets the product’s pH; in a relaxer or a color it opens up the strand.',
  fragrance: 'It gives the product its scent.',
  essential_oil: 'An essential oil. It adds scent, and doesn’t seal or soften the way a fatty oil does.',
  plant_extract: 'A plant extract, usually there in a small amount to condition hair or scalp.',
  ferment: 'A yeast or fermented extract, usually there in a small amount to condition hair or scalp.',
  vitamin: 'A vitamin, or a form of one, added to condition hair and scalp.',
  scalp_care: 'A scalp-care ingredient, often found in products made for flakes or oiliness.',
  soothing: 'It is added to help the scalp feel calm and comfortable.',
  cooling: 'It gives the scalp a cool, tingly feel.',
  uv_filter: 'A UV filter that keeps sunlight from fading the product or your color.',
  colorant: 'It gives the product its color or shimmer.',
  hair_dye: 'A dye, or one half of a dye, that colors hair.',
  processing: 'It works on the bonds or the pigment inside the strand, as in perms, relaxers and lighteners.',
  powder: 'A fine powder or clay that soaks up oil or gives the product texture.',
  mineral: 'A mineral or salt, mostly used to adjust how thick and stable the product is.',
  opacifier: 'It makes the product look creamy or pearly.',
  enzyme: 'An enzyme, there in a trace. It doesn’t coat hair the way a protein treatment does.',
  conditioner: 'A conditioning ingredient that helps hair or scalp feel smooth.',
  helper: 'A supporting ingredient. It does more for the formula than for your hair.',
} as const;

export type Role = keyof typeof SENTENCES;
export const ROLES = Object.keys(SENTENCES) as Role[];

const ROLE_OF_TAG: Record<Tag, Role> = {
  protein: 'protein',
  drying_alcohol: 'drying_alcohol',
  buildup_silicone: 'silicone',
  clarifying: 'strong_cleanser',
  humectant: 'humectant',
  emollient: 'emollient',
  moisture: 'humectant',
  hold: 'fixative',
};

/** A plain sentence on what it does. A label's item will do too, for a name known only by its class. */
export function describeIngredient({ role, tags: [tag] }: Pick<Ingredient, 'role' | 'tags'>): string {
  const job = role ?? (tag && ROLE_OF_TAG[tag]);
  return job ? SENTENCES[job] : 'We don’t have a note on what this one does yet.';
}
