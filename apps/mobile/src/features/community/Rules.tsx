import Ban from '@lucide/icons/icons/ban';
import Camera from '@lucide/icons/icons/camera';
import Flag from '@lucide/icons/icons/flag';
import Heart from '@lucide/icons/icons/heart';
import MegaphoneOff from '@lucide/icons/icons/megaphone-off';
import Sprout from '@lucide/icons/icons/sprout';
import { ListRow, RowGroup } from '../../ui';

const RULES = [
  {
    icon: Heart,
    title: 'Every texture belongs',
    detail:
      'No ranking curl patterns or skin tones, and no shaming anyone for a relaxer, a wig or a big chop.',
  },
  {
    icon: Ban,
    title: 'No abuse of any kind',
    detail: 'Hate, threats, bullying and sexual or graphic content are never allowed.',
  },
  {
    icon: Sprout,
    title: 'Share what worked for you',
    detail: 'Promise no cures. Hair loss or a sore scalp is a question for a dermatologist.',
  },
  {
    icon: Camera,
    title: 'Post only what is yours',
    detail: 'Use your own photos and words, and keep other people’s details private.',
  },
  {
    icon: MegaphoneOff,
    title: 'No selling',
    detail: 'Honest reviews are welcome. Ads, referral codes and spam are not.',
  },
  {
    icon: Flag,
    title: 'Look out for each other',
    detail: 'Report what breaks these rules. Moderators can hide it and suspend its author.',
  },
];

export const Rules = () => (
  <RowGroup>
    {RULES.map((rule) => (
      <ListRow key={rule.title} {...rule} />
    ))}
  </RowGroup>
);
