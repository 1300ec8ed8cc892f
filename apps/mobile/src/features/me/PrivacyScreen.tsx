import { OPEN_BEAUTY_FACTS_CREDIT } from '@hair/core/catalogue';
import BookOpen from '@lucide/icons/icons/book-open';
import Camera from '@lucide/icons/icons/camera';
import DoorOpen from '@lucide/icons/icons/door-open';
import Server from '@lucide/icons/icons/server';
import Smartphone from '@lucide/icons/icons/smartphone';
import Users from '@lucide/icons/icons/users';
import { Card, Icon, Row, Screen, Text } from '../../ui';

const TOPICS = [
  {
    icon: Smartphone,
    title: 'On your device',
    paragraphs: [
      'Your hair profile, shelf, checks, routines, wash days, habits, growth entries, styles and photos are kept on your device, so they work with no signal. Signing out removes them from it.',
    ],
  },
  {
    icon: Server,
    title: 'On our server',
    paragraphs: [
      'A copy of those records and photos, so your devices agree and a lost phone loses nothing. No other member, moderator or editor can open them. They aren’t end-to-end encrypted, so the people who run the server can reach them.',
      'Also your email, display name, a one-way hash of your password, what you write in the community, who you’ve blocked, and your Premium purchases. The store handles payment, and we never see your card.',
      'We use your email only to sign you in and to send you codes and notices about your account.',
    ],
  },
  {
    icon: Users,
    title: 'What others see',
    paragraphs: [
      'Members see your posts and replies, with your display name, your curl pattern and any images you add. Moderators see what you report, and what your post or reply said when someone reported it. Editors see products you share with the catalogue.',
    ],
  },
  {
    icon: Camera,
    title: 'Your camera and photos',
    paragraphs: [
      'Barcodes, labels and faces are read on your device. A photo’s location and camera details are removed before it’s saved. When you blur a face, only the blurred photo is uploaded.',
      'On phones, that reading uses Google’s ML Kit. Your pictures stay on the phone, but ML Kit sends Google usage metrics about how it’s used and how well it runs. In a browser, nothing goes to Google.',
    ],
  },
  {
    icon: DoorOpen,
    title: 'Taking it with you, or leaving',
    paragraphs: [
      'You can export everything or delete your account from Me, with or without Premium.',
      'After you delete it, your posts and replies stay under “deleted member” unless you erase them too, and products that joined the catalogue stay there. We also keep the ids of used receipts, and an anonymous marker that tells your other devices to clear. None of these carries your name or email. Backups made earlier hold your data until they’re replaced.',
    ],
  },
  {
    icon: BookOpen,
    title: 'Where our facts come from',
    paragraphs: [
      OPEN_BEAUTY_FACTS_CREDIT,
      'Official ingredient names and functions from CosIng, © European Union, under CC BY 4.0.',
      'Ingredient tags were assigned by an AI model. A verdict describes fit for your hair, and isn’t medical advice.',
    ],
  },
];

export default function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <Card hero>
        <Text variant="heading" color="gold" level={2}>
          Your data is not sold
        </Text>
        <Text color="onHero">
          We add no analytics and no advertising. What you keep here is used to run the app for you.
        </Text>
      </Card>
      {TOPICS.map(({ icon, title, paragraphs }) => (
        <Card key={title}>
          <Row gap={8}>
            <Icon shape={icon} color="primary" />
            <Text variant="strong" level={2}>
              {title}
            </Text>
          </Row>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="quiet">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
