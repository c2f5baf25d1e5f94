import { formatLongDate } from '../../domain/dateFormat';
import { useStoreState } from '../../hooks/useAppStore';
import { selectIsDataComplete, selectNeedsRecovery } from '../../store/selectors';
import { TabScreen } from '../../ui/TabScreen';
import { BalanceCard, BalanceUnavailableCard } from './BalanceCard';
import { FirstRunCard } from './FirstRunCard';
import { RecoveryCard } from './RecoveryCard';
import { StatusCard } from './StatusCard';
import { WeekCard } from './WeekCard';

function DayCards() {
  const settings = useStoreState(state => state.settings);
  if (!settings) {
    return <FirstRunCard />;
  }
  return (
    <>
      <StatusCard settings={settings} />
      <WeekCard settings={settings} />
    </>
  );
}

export function TodayScreen() {
  const today = useStoreState(state => state.today);
  const isDataComplete = useStoreState(selectIsDataComplete);
  const needsRecovery = useStoreState(selectNeedsRecovery);
  return (
    <TabScreen title="Today" subtitle={formatLongDate(today, today)}>
      {isDataComplete ? <BalanceCard /> : <BalanceUnavailableCard />}
      {needsRecovery ? <RecoveryCard /> : <DayCards />}
    </TabScreen>
  );
}
