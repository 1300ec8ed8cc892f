import type { Subject } from '@hair/core/reminders';
import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useService } from '../../services/account';
import { usePlatform } from '../../services/app';
import type { Routes } from '../../services/navigation';
import { alertService } from '../../services/reminders';
import { useFeedback } from '../../ui';

type Destination = { [Name in keyof Routes]: [Name, Routes[Name]] }[keyof Routes];

function destinationOf({ topic, recordId = '' }: Subject): Destination {
  const destinations: Record<Subject['topic'], Destination> = {
    wash_day: ['StartWash', undefined],
    progress_photo: ['NewGrowthEntry', undefined],
    habit: ['Home', { screen: 'Today' }],
    takedown: ['Style', { id: recordId }],
    step_timer: ['WashRun', undefined],
  };
  return destinations[topic];
}

/** Opens the screen of a notification that she taps, and shows an alert that falls due while she is in the app. */
export function AlertListener() {
  const navigation = use(NavigationContainerRefContext);
  const { tapped } = usePlatform().notifier;
  const { due } = useService(alertService);
  const { toast } = useFeedback();

  useEffect(() => {
    if (!navigation) return;

    const open = (subject: Subject) => {
      const [name, params] = destinationOf(subject);
      navigation.dispatch(CommonActions.navigate(name, params, { pop: true }));
    };

    const followTap = () => {
      const subject = tapped.get();
      if (!subject || !navigation.isReady()) return;
      tapped.set(null);
      open(subject);
    };

    const show = () => {
      const alert = due.get();
      // The run screen says so itself.
      if (
        !alert ||
        (alert.subject.topic === 'step_timer' && navigation.getCurrentRoute()?.name === 'WashRun')
      )
        return;
      toast(alert.title, { label: 'Open', onPress: () => open(alert.subject) });
    };

    followTap();
    const subscriptions = [
      tapped.subscribe(followTap),
      navigation.addListener('ready', followTap),
      due.subscribe(show),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [navigation, tapped, due, toast]);

  return null;
}
