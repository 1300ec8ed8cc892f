import { canBuy, premiumStanding, type Plan } from '@hair/core/premium';
import Hourglass from '@lucide/icons/icons/hourglass';
import Store from '@lucide/icons/icons/store';
import { useState } from 'react';
import { useMember, useService } from '../../services/account';
import { useObserved, usePlatform } from '../../services/app';
import { useClock, usePremium, useToday } from '../../services/time';
import {
  Button,
  FieldError,
  Loading,
  Notice,
  Screen,
  Text,
  TextButton,
  useGoBack,
  useLargeText,
} from '../../ui';
import { RemoteFailure } from '../../widgets/RemoteFailure';
import { PlanChoice } from './PlanChoice';
import { billingService } from './service';
import { StandingCard } from './StandingCard';
import { useCheckout } from './useCheckout';
import { describeOffer } from './words';

export default function PremiumScreen() {
  const today = useToday();
  const premium = usePremium();
  const { payments } = usePlatform();
  const goBack = useGoBack();
  const largeText = useLargeText();
  const status = useObserved(useService(billingService).status);
  const standing = premiumStanding(useMember(), status?.subscription ?? null, useClock().now());
  const { offers, working, failure, waiting, buy, restore } = useCheckout();
  const [picked, setPicked] = useState<Plan>();
  const [changing, setChanging] = useState(false);

  const others = offers.data?.filter(({ plan }) => canBuy(plan, standing)) ?? [];
  const shopping = (!premium || changing) && !waiting;
  const offer = shopping ? (others.find(({ plan }) => plan === picked) ?? others[0]) : undefined;
  const unavailable = !payments || offers.data?.length === 0;
  const paysTwice =
    standing.kind === 'lifetime' ? standing.alsoSubscribed : 'plan' in standing && offer?.plan === 'lifetime';
  // Beside the button that agrees to them, unless they would fill the screen there.
  const terms = offer && (
    <Text variant="small" color="quiet" center>
      {describeOffer(offer, today).terms}
    </Text>
  );

  return (
    <Screen
      title="Premium"
      action={!unavailable && <TextButton label="Restore purchases" onPress={restore} />}
      footer={
        <>
          <FieldError message={failure} />
          {!largeText && terms}
          {offer ? (
            <Button
              label={describeOffer(offer, today).action}
              busy={working}
              onPress={() => buy(offer).then(() => setChanging(false))}
            />
          ) : (
            premium && <Button label="Done" onPress={goBack} />
          )}
        </>
      }
    >
      <StandingCard standing={standing} today={today} />
      {waiting !== undefined && <Notice icon={Hourglass} title="Almost there" message={waiting} />}
      {offer && <PlanChoice offers={others} value={offer.plan} onChange={setPicked} />}
      {largeText && terms}
      {paysTwice && (
        <Notice
          tone="caution"
          icon={Store}
          message="Lifetime doesn’t end your subscription. Cancel that in the store, so you aren’t billed again."
        />
      )}
      {!shopping && !waiting && others.length > 0 && (
        <Button label="See other plans" variant="soft" onPress={() => setChanging(true)} />
      )}
      {shopping && unavailable && (
        <Notice
          icon={Store}
          title="Purchases are unavailable"
          message="Premium can’t be bought in this version of the app. If your account gets it another way, it works here too."
        />
      )}
      {shopping && !unavailable && offers.isPending && <Loading />}
      {shopping && !unavailable && offers.isLoadingError && (
        <RemoteFailure what="Choosing a plan" error={offers.error} onRetry={offers.refetch} />
      )}
    </Screen>
  );
}
