import { useNavigation } from '@react-navigation/native';
import { InfoCard, type InfoCardProps } from '../../components/layout/InfoCard';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';

/** Each sentence describes the behaviour of the app or the server, and must change with it. */
const SECTIONS: InfoCardProps[] = [
  {
    icon: 'shield-checkmark',
    hue: 'green',
    title: 'Just for your family',
    paragraphs: [
      'Tallyberry has no ads, tracking, purchases, chat or links out. The app contacts its own server and nothing else.',
      'Other families never see your data. Children have no account: a parent sets up their profile.',
    ],
  },
  {
    icon: 'server',
    hue: 'blue',
    title: 'What the server keeps',
    paragraphs: [
      'For each parent: an email address, a name if you give one, and one-way scrambled forms of the password and recovery code.',
      'For each child: the name that you type, a birth year, an avatar, a scrambled PIN, and their goal, badges and pauses.',
      'For the family: its settings, tasks, rewards and house rules, and a history of who earned or spent what, when, and on which device.',
      'To stop password guessing, it counts recent tries from each internet address. Its logs hold no names or emails.',
    ],
  },
  {
    icon: 'phone-portrait',
    hue: 'violet',
    title: 'On this device',
    paragraphs: [
      "The app keeps a copy of your family's data so that it works offline. Signing out erases the copy, unless some changes haven't synced yet.",
      'It never asks for your location, contacts, photos, camera or microphone.',
    ],
  },
  {
    icon: 'hand-left',
    hue: 'orange',
    title: 'You stay in control',
    paragraphs: [
      'You can export the history from Settings at any time. The app erases its own copy of the file when you sign out, or leave or delete the family.',
      'Deleting the family removes it from the server at once, and from each device when it next syncs. Server backups keep it until they expire.',
      "Deleting your account removes your email, name and password. The entries that you made stay in the family's history, without your name.",
    ],
  },
];

export function PrivacyScreen() {
  const navigation = useNavigation();
  return (
    <Page header={<PageHeader title="Privacy" onBack={() => navigation.goBack()} />}>
      {SECTIONS.map((section) => (
        <InfoCard key={section.title} {...section} />
      ))}
    </Page>
  );
}
