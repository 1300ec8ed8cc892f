import { PROFILE_ID, profileSchema } from '@hair/core/profile';
import { useAccount, useLocalValue, useSyncStatus } from '../../services/account';
import { useObserved } from '../../services/app';
import { useNav, type Routes } from '../../services/navigation';
import { useToday } from '../../services/time';
import { Screen, Segments, Text } from '../../ui';
import { EarlierOffer } from '../../widgets/EarlierOffer';
import { useSignOut } from '../../widgets/useSignOut';
import { noAnswers, type Answers } from './answers';
import { FirstPull } from './FirstPull';
import { QuestionPage } from './QuestionPage';
import { problemWith, QUESTIONS } from './questions';

/** Each question is its own entry in the stack, so the browser's and Android's Back step through them. */
export default function OnboardingScreen({ part }: NonNullable<Routes['Onboarding']>) {
  const nav = useNav();
  const account = useAccount();
  const earlier = useObserved(account.earlier);
  const signOut = useSignOut();
  const today = useToday();
  const { pulled } = useSyncStatus();
  const [answers = noAnswers(), saveAnswers] = useLocalValue<Answers>('onboarding');

  // Her profile may already exist on another device.
  if (!pulled) return <FirstPull />;
  if (earlier) {
    return (
      <Screen title="Welcome back" onBack={signOut}>
        <EarlierOffer earlier={earlier} />
      </Screen>
    );
  }

  // A link cannot skip past a question that is still open.
  const step = part
    ? Math.max(
        0,
        QUESTIONS.findIndex((asked) => asked.part === part || problemWith(asked, answers, today)),
      )
    : 0;
  const next = QUESTIONS[step + 1];

  async function finish() {
    await account.records.put('profile', PROFILE_ID, profileSchema.parse(answers));
    await saveAnswers(undefined);
  }

  async function back() {
    if (nav.canGoBack()) nav.goBack();
    else if (step > 0) nav.replace('Onboarding', { part: QUESTIONS[step - 1]?.part });
    else await signOut();
  }

  return (
    <QuestionPage
      question={QUESTIONS[step] ?? QUESTIONS[0]}
      answers={answers}
      onChange={(changes) => saveAnswers({ ...answers, ...changes })}
      submitLabel={next ? 'Continue' : 'Finish'}
      onSubmit={next ? () => nav.push('Onboarding', { part: next.part }) : finish}
      onBack={back}
      action={
        <Text variant="label" color="quiet">
          {step + 1} of {QUESTIONS.length}
        </Text>
      }
    >
      <Segments filled={QUESTIONS.map((_question, index) => index <= step)} />
    </QuestionPage>
  );
}
