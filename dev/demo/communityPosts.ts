import type { PostText, ReportReason } from '@hair/core/community';
import type { DEMO_MEMBERS } from './members';

export type Writer = keyof typeof DEMO_MEMBERS;

interface DemoPost extends PostText {
  by: Writer;
  hoursAgo: number;
  pictured?: boolean;
  replies: { by: Writer; body: string; helpful?: boolean }[];
  reports?: { by: Writer; reason: ReportReason; note?: string }[];
}

/** Oldest first. */
export const DEMO_POSTS: DemoPost[] = [
  {
    by: 'moderator',
    hoursAgo: 300,
    topic: 'question',
    title: 'What do you wish you had known in your first year?',
    body: 'A lot of new faces this month, so let’s help them out. Mine: shrinkage is not a setback. It is what springy hair does.',
    replies: [
      { by: 'imani', body: 'Water is the moisturizer. Everything else just helps it stay.' },
      { by: 'maya', body: 'Change one product at a time, or you will never know which one did it.' },
      { by: 'zuri', body: 'Never start a takedown at 10 PM.' },
    ],
  },
  {
    by: 'maya',
    hoursAgo: 150,
    topic: 'product_letdown',
    title: 'My gel and my leave-in are not on speaking terms',
    body: 'Each is lovely alone. Together they left little white flakes from root to tip, an hour before my cousin’s engagement dinner. I wore a headwrap and got more compliments than she did.',
    replies: [
      {
        by: 'editor',
        body: 'Rub a dab of each together on the back of your hand first. If it balls up there, it will on your head.',
        helpful: true,
      },
    ],
  },
  {
    by: 'nia',
    hoursAgo: 96,
    topic: 'question',
    title: 'Nine months into transitioning. How do I blend two textures?',
    body: 'I have about four inches of new growth and I’m not ready to chop. It tangles right where the relaxed ends begin. What got you through this part?',
    replies: [
      {
        by: 'moderator',
        body: 'Flat twists with a perm rod on each end. And only detangle with plenty of conditioner in, ends first. That line is the most delicate spot.',
        helpful: true,
      },
      { by: 'imani', body: 'I took fourteen months and trimmed a little each season. Go at your own pace.' },
      { by: 'nia', body: 'Rods are in the cart. Thank you both!' },
    ],
  },
  {
    by: 'maya',
    hoursAgo: 70,
    topic: 'wash_day_win',
    title: 'This steamer changed my deep condition',
    body: 'Twenty minutes and my curls were like butter. Message me for my code if you want 15% off.',
    replies: [],
    reports: [
      { by: 'nia', reason: 'spam', note: 'Sounds like a referral code.' },
      { by: 'zuri', reason: 'spam' },
    ],
  },
  {
    by: 'editor',
    hoursAgo: 30,
    topic: 'wash_day_win',
    title: 'Wash day in under two hours',
    body: 'Four sections, twisted, and they stay twisted from pre-poo to rinse. I only open the one I’m working on. Half the tangles, and I got my Sunday afternoon back.',
    replies: [{ by: 'zuri', body: 'Trying this on Saturday. I’ll need eight sections, but still.' }],
  },
  {
    by: 'imani',
    hoursAgo: 7,
    topic: 'question',
    title: 'Low porosity, and my ends are dry by day three',
    body: 'Everything seems to sit on top of my hair. I use a leave-in and a shea cream on wash day, and I sleep in a bonnet. What else should I try this winter?',
    replies: [
      {
        by: 'zuri',
        body: 'Same hair here. Warmth made the difference: I put my leave-in on while the bathroom is still steamy, and use half the cream I think I need.',
        helpful: true,
      },
      { by: 'nia', body: 'When did you last clarify? Mine takes in nothing once there is buildup.' },
    ],
  },
  {
    by: 'zuri',
    hoursAgo: 2,
    topic: 'length_check',
    title: 'One year since my big chop',
    body: 'I was sure it wasn’t growing until I put these side by side. Take the monthly photo, even when you don’t feel like it.',
    pictured: true,
    replies: [
      { by: 'maya', body: 'The shape! Happy anniversary.' },
      { by: 'nia', body: 'This might be the post that gets me to chop.' },
    ],
  },
];
