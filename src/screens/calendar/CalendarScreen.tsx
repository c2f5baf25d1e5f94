import { RecoveryNotice } from '../../components/RecoveryNotice';
import { useStoreState } from '../../hooks/useAppStore';
import { selectHasEntriesFault, selectIsPro } from '../../store/selectors';
import { TabScreen } from '../../ui/TabScreen';
import { LockedCalendar } from './LockedCalendar';
import { MonthView } from './MonthView';

export function CalendarScreen() {
  const isPro = useStoreState(selectIsPro);
  const hasFault = useStoreState(selectHasEntriesFault);
  if (isPro && !hasFault) {
    return <MonthView />;
  }
  return (
    <TabScreen title="Calendar" subtitle="Your months at a glance">
      {isPro ? <RecoveryNotice consequence="Your calendar cannot be shown." /> : <LockedCalendar />}
    </TabScreen>
  );
}
