import { useIsFocused } from '@react-navigation/native';
import { RecoveryNotice } from '../../components/RecoveryNotice';
import { useStoreState } from '../../hooks/useAppStore';
import { selectIsWriteProtected } from '../../store/selectors';
import { TabScreen } from '../../ui/TabScreen';
import { DataSection } from './DataSection';
import { FirstRunForm, StoredSettingsForm } from './SettingsForms';

function SettingsForm() {
  const settings = useStoreState(state => state.settings);
  const isWriteProtected = useStoreState(state => selectIsWriteProtected(state, 'settings'));
  const isFocused = useIsFocused();
  if (isWriteProtected) {
    return <RecoveryNotice consequence="Settings cannot be changed for now." />;
  }
  // The key resets the typed hours on each visit, since an import may have replaced the settings.
  return settings ? (
    <StoredSettingsForm key={String(isFocused)} settings={settings} />
  ) : (
    <FirstRunForm />
  );
}

export function SettingsScreen() {
  const hasSettings = useStoreState(state => state.settings !== null);
  return (
    <TabScreen
      title="Settings"
      subtitle={hasSettings ? 'Days you have logged keep their hours' : 'Start with your usual day'}
    >
      <SettingsForm />
      <DataSection />
    </TabScreen>
  );
}
