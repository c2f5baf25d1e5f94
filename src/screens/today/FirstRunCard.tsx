import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { spacing } from '../../ui/tokens';

export function FirstRunCard() {
  const { openTab, openImport } = useAppNavigation();
  return (
    <>
      <Card>
        <EmptyState
          glyph={AlarmClockCheck}
          title="Set your usual hours"
          message="Tell Plusminute when you normally start and finish. After that, a day takes one tap."
        >
          <Button label="Set default hours" onPress={() => openTab('Settings')} />
          <Button label="Import backup" variant="plain" onPress={openImport} />
        </EmptyState>
      </Card>
      <View style={[layout.row, styles.privacy]}>
        <Icon glyph={ShieldCheck} color="textSecondary" size={16} />
        <AppText preset="secondary" color="textSecondary" style={layout.shrink}>
          No account. Your data stays on this device.
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  privacy: { justifyContent: 'center', paddingTop: spacing.xs },
});
