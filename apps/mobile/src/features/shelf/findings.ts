import { isWaryOfProtein } from '@hair/core/fit';
import type { Profile } from '@hair/core/profile';
import type { FindingCode, Product, ShelfReport } from '@hair/core/shelf';
import { count } from '@hair/core/text';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import Layers from '@lucide/icons/icons/layers';
import ScanText from '@lucide/icons/icons/scan-text';
import Wind from '@lucide/icons/icons/wind';
import type { IconShape } from '../../ui';

interface FindingWords {
  title: string;
  icon: IconShape;
  summary: string;
  explain: (report: ShelfReport<Product>) => string;
  advise: (profile: Profile) => string;
}

export const FINDINGS: Record<FindingCode, FindingWords> = {
  protein_creep: {
    title: 'Protein creep',
    icon: Dumbbell,
    summary: 'A little protein in nearly everything',
    explain: ({ balance, inUse, unreadable }) =>
      `Protein is in ${balance.protein.length} of ${count(inUse.length - unreadable.length, 'product')}${
        unreadable.length > 0 ? ' with a list we can read' : ''
      }. Layered wash after wash, it can leave hair stiff.`,
    advise: (profile) =>
      isWaryOfProtein(profile)
        ? 'Swap what stays in your hair first: a protein-free leave-in and styler make the most difference.'
        : 'Keep one as your protein treatment, and pick a protein-free conditioner or leave-in next time.',
  },
  no_hold: {
    title: 'No hold',
    icon: Wind,
    summary: 'All moisture, and nothing to set a style',
    explain: ({ inUse }) =>
      `None of your ${inUse.length} products sets a style, so twist-outs and wash-and-gos may not last.`,
    advise: () =>
      'Add a gel or a foam over your leave-in. If one of these already holds for you, rate its hold 4 or 5 and we’ll count it.',
  },
  no_clarifier: {
    title: 'No clarifier',
    icon: Layers,
    summary: 'Buildup, and nothing that washes it out',
    explain: ({ balance }) =>
      `Silicones that build up are in ${count(balance.buildup.length, 'product')}, and nothing you use is strong enough to lift them.`,
    advise: ({ dislikedFamilies }) =>
      `Use a clarifying shampoo about once a month, then deep condition. Look for ${
        dislikedFamilies.includes('sulfates')
          ? 'olefin sulfonate, which isn’t a sulfate'
          : 'a sulfate or olefin sulfonate'
      }.`,
  },
};

export const UNREADABLE = {
  title: 'Labels we couldn’t read',
  icon: ScanText,
  text: 'With no list, or one that we mostly don’t recognize, we can’t tell what a product brings.',
  advice: 'Open each one and photograph its ingredients.',
};
